/** Opens the system's print dialog for PDFs whose pages are this wide. Rejects if it cannot. */
export type PrintPdfs = (files: ArrayBuffer[], widthMm: number) => Promise<void>;
