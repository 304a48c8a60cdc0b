/** Letters and digits without 0, O, 1 and I. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** Customer and verification codes are matched ignoring case, spaces and hyphens. */
export function normalizeCode(text: string): string {
  return text.replace(/[\s\-‐-―]/g, '').toUpperCase();
}

/** A code in groups of four for reading aloud, such as `7KQ4-MX92-TBHD`. */
export function groupCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
