export type PdfState = 'drawing' | 'drawn' | 'failed';

export interface PdfPagesProps {
  bytes: ArrayBuffer;
  /** What a screen reader says of the pages. */
  label: string;
  onState(state: PdfState): void;
}
