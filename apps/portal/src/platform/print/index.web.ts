import type { PrintPdfs } from './types';

const DOTS_PER_MM = 300 / 25.4;
const ID = 'printed-pages';

function rulesFor(widthMm: number, heightMm: number): string {
  return `#${ID} { display: none }
    @page { size: ${widthMm}mm ${heightMm}mm; margin: 0 }
    @media print {
      html, body { height: auto; overflow: visible !important; background: none !important }
      body > :not(#${ID}) { display: none !important }
      #${ID} { display: block }
      #${ID} canvas { display: block; width: 99.5% }
      #${ID} canvas + canvas { break-before: page }
    }`;
}

/** Prints the pages as pictures in the app's own document, since phones cannot print a framed PDF. */
export const printPdfs: PrintPdfs = async (files, widthMm) => {
  const { drawPages } = await import('../pdf/worker.web');
  const pixels = Math.round(widthMm * DOTS_PER_MM);
  const pages: HTMLCanvasElement[] = [];
  for (const file of files) pages.push(...(await drawPages(new Uint8Array(file), pixels)));
  for (const page of pages) page.removeAttribute('style');

  const style = document.createElement('style');
  const longest = Math.max(...pages.map(page => page.height));
  style.textContent = rulesFor(widthMm, Math.round(longest / DOTS_PER_MM));
  const holder = Object.assign(document.createElement('div'), { id: ID });
  holder.append(style, ...pages);
  document.getElementById(ID)?.remove();
  document.body.append(holder);
  window.print();
  // Not on `afterprint`, which a phone can send before it has drawn the pages.
  for (const event of ['pointerdown', 'keydown'])
    addEventListener(event, () => holder.remove(), { once: true, capture: true });
};
