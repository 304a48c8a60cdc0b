import type { CopyText } from './types';

/** The library's web version doesn't report a refusal, and "Copied" must be true of a one-time PIN. */
export const copyText: CopyText = async text => {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
};
