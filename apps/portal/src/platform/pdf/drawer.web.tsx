import type { ReactNode } from 'react';

/** A browser draws a PDF on a canvas, which need not be in the page. */
export function PdfDrawer(): ReactNode {
  return null;
}
