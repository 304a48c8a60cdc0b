// Runs inside the phones' WebView. With its worker imported here, pdf.js needs no second file.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import { drawPages } from './draw.web';
import type { PdfState } from './types';

declare const ReactNativeWebView: { postMessage(state: PdfState): void };

const data = Uint8Array.from(atob(document.body.dataset.pdf ?? ''), char => char.charCodeAt(0));

drawPages(data, undefined, Number(document.body.dataset.pages)).then(
  pages => {
    document.body.append(...pages);
    ReactNativeWebView.postMessage('drawn');
  },
  () => ReactNativeWebView.postMessage('failed'),
);
