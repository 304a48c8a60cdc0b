/** Resolves to whether the text was copied. */
export type CopyText = (text: string) => Promise<boolean>;
