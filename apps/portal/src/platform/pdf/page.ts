/** A page that draws the PDF with `script`, and can load nothing from the network. */
export function pdfPage(bytes: ArrayBuffer, script: string, mostPages: number = Infinity): string {
  const pdf = btoa(Array.from(new Uint8Array(bytes), byte => String.fromCharCode(byte)).join(''));
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:">
<body style="margin:0" data-pages="${mostPages}" data-pdf="${pdf}"><script>${script}</script></body>`;
}
