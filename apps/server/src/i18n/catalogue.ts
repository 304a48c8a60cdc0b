import type { Language } from '@portal/contract';
import en from './en';
import es from './es';

/** Everything that the server says, in one language. A message with values is a function. */
export type Catalogue = typeof en;

export const CATALOGUES: Record<Language, Catalogue> = { en, es };

/** A message that is chosen now, and worded once its reader is known. */
export type Message = (words: Catalogue) => string;
