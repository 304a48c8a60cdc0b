import { readFileSync } from 'node:fs';
import { brotliDecompressSync } from 'node:zlib';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { besideCode } from '../../paths';

export type Weight = 'regular' | 'bold';

const WORDS_KEPT = 2000;

const INTER = { regular: 'Inter-Regular.ttf', bold: 'Inter-Bold.ttf' };

const noto = (script: string): Record<Weight, string> => ({
  regular: `NotoSans${script}-Regular.woff`,
  bold: `NotoSans${script}-Bold.woff`,
});

/** One weight serves for both, since each is 10 MB once unpacked. */
const CHINESE = 'NotoSansSC-Regular.ttf.br';

const FALLBACKS: [script: RegExp, files: Record<Weight, string>][] = [
  [/^\p{scx=Arabic}/u, noto('Arabic')],
  [/^\p{scx=Devanagari}/u, noto('Devanagari')],
  [/^\p{scx=Thai}/u, noto('Thai')],
  [
    /^[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{scx=Bopomofo}\u3000-\u303f\uff01-\uff65]/u,
    { regular: CHINESE, bold: CHINESE },
  ],
];

/** Numbers run left to right in Arabic too, though fontkit would turn them with the letters. */
const RIGHT_TO_LEFT = /^(?!\p{N})\p{sc=Arabic}/u;

/**
 * Parsing a font and shaping its words cost far more than the rest of a PDF, so every document
 * shares one parsed font and the words that it has shaped.
 */
function openFont(file: string): Font {
  const bytes = readFileSync(besideCode(`assets/fonts/${file}`));
  const font = create(file.endsWith('.br') ? brotliDecompressSync(bytes) : bytes) as Font;
  const shape = font.layout.bind(font);
  const words = new LRUCache<string, GlyphRun>({
    max: WORDS_KEPT,
    memoMethod(word) {
      // Inter's contextual forms would print the X of a code such as 2X4 as a multiplication sign.
      const features = { calt: !Object.values(INTER).includes(file) };
      const direction = [...word].some(letter => RIGHT_TO_LEFT.test(letter)) ? 'rtl' : 'ltr';
      return shape(word, features, undefined, undefined, direction);
    },
  });
  font.layout = word => {
    const run = words.memo(String(word));
    // pdfkit scales the positions in place, so each document gets its own.
    const positions = run.positions.map(position => ({ ...position }));
    return Object.assign(Object.create(run) as GlyphRun, { positions });
  };
  return font;
}

const opened = new Map<string, Font>();

/** A font is read when a document first needs it. */
export function fontIn(file: string): Font {
  const font = opened.get(file) ?? openFont(file);
  opened.set(file, font);
  return font;
}

export const FONTS = { regular: fontIn(INTER.regular), bold: fontIn(INTER.bold) };

/** Inter covers extended Latin, Greek, Cyrillic and most currency signs. */
export function interPrints(character: string): boolean {
  return FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/** The file of the font that prints the first character of `text` in Inter's place, if any. */
export function fallbackFor(text: string, weight: Weight): string | undefined {
  if (interPrints(text)) return undefined;
  return FALLBACKS.find(([script]) => script.test(text))?.[1][weight];
}
