/** `copied` means that there is no share sheet, so the text went to the clipboard. */
export type ShareText = (text: string) => Promise<'shared' | 'copied' | 'cancelled' | 'failed'>;
