/** Letters with a stroke or ligature, which Unicode does not decompose. */
const PLAIN: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '’': "'",
};

/** Text without case, accents or extra spaces. Folded here, since the engines' `lower()` differ. */
export function fold(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(/[ßæœøđðłıς’]/g, letter => PLAIN[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}
