import type * as Phone from '.';

/** The library's web version doesn't report a refusal, and "Copied" must be true of a one-time PIN. */
export const copyText: typeof Phone.copyText = async text => {
  try {
    await navigator.clipboard.writeText(text);
    return true;
  } catch {
    return false;
  }
};
