// Runs inside the phones' WebView. With its worker imported here, pdf.js needs no second file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { drawPages } from './pdf-draw.web';
import type { PdfState } from './pdf-types';

declare const ReactNativeWebView: { postMessage(state: PdfState): void };

const data = Uint8Array.from(atob(document.body.dataset.pdf ?? ''), char => char.charCodeAt(0));

drawPages(data).then(
  pages => {
    document.body.append(...pages);
    ReactNativeWebView.postMessage('drawn');
  },
  () => ReactNativeWebView.postMessage('failed'),
);
