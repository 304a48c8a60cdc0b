import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** A PDF's text, page by page and whole, its links, and any text that runs off a page. */
export async function readPdf(bytes: Buffer) {
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const pages: string[] = [];
  const links: string[] = [];
  const overflowing: string[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const [, , right = 0, top = 0] = page.view;
    const items = (await page.getTextContent()).items.filter(item => 'str' in item);
    for (const { str, width, transform } of items) {
      const [, slant, , , x, y] = transform;
      if (!slant && (x < 0 || x + width > right || y < 0 || y > top)) overflowing.push(str);
    }
    pages.push(
      items
        .map(item => item.str)
        .join(' ')
        .replace(/\s+/g, ' '),
    );
    links.push(...(await page.getAnnotations()).map(annotation => annotation.url));
  }
  await pdf.destroy();
  return { text: pages.join(' '), pages, links, overflowing };
}
