import { getDocument, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Wide enough for the QR code to scan from a zoomed screen. */
const MOST_PIXELS = 1600;
const WIDEST_PAGE = 720;

/** Twice the screen's pixels, since a browser shrinks a canvas any further with jagged edges. */
export function pixelsFor(holder: HTMLElement | null): number {
  const shown = Math.min(holder?.clientWidth || WIDEST_PAGE, WIDEST_PAGE);
  return Math.min(2 * shown * devicePixelRatio, MOST_PIXELS);
}

/** Kept between documents, since starting it takes longer than drawing a receipt. */
let worker: PDFWorker | undefined;

/** Draws each page on a canvas that takes its container's width. pdf.js consumes `data`. */
export async function drawPages(
  data: Uint8Array,
  pixels: number = MOST_PIXELS,
  mostPages: number = Infinity,
): Promise<HTMLCanvasElement[]> {
  worker ??= new PDFWorker();
  const task = getDocument({ data, worker, isEvalSupported: false });
  try {
    const pdf = await task.promise;
    const canvases = [];
    for (let number = 1; number <= Math.min(pdf.numPages, mostPages); number++) {
      const page = await pdf.getPage(number);
      const scale = pixels / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      const canvas = document.createElement('canvas');
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      canvas.style.cssText = `display:block;width:100%;max-width:${WIDEST_PAGE}px;margin:0 auto 12px`;
      await page.render({ canvasContext: canvas.getContext('2d')!, viewport }).promise;
      canvases.push(canvas);
    }
    return canvases;
  } finally {
    await task.destroy();
  }
}
