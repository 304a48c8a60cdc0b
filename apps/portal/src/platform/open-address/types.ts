/** Hands a page or a `tel:` number to the system. */
export type OpenAddress = (url: string) => void;
