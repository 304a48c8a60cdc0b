import { readFileSync } from 'node:fs';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { besideCode } from '../../paths';

const WORDS_KEPT = 2000;

/**
 * Parsing Inter and shaping its words cost far more than the rest of a PDF, so every document
 * shares one parsed font and the words that it has shaped.
 */
function openFont(file: string): Font {
  const font = create(readFileSync(besideCode(`assets/fonts/${file}`))) as Font;
  const shape = font.layout.bind(font);
  const words = new LRUCache<string, GlyphRun>({
    max: WORDS_KEPT,
    // Inter's contextual forms would print the X of a code such as 2X4 as a multiplication sign.
    memoMethod: word => shape(word, { calt: false }),
  });
  font.layout = word => {
    const run = words.memo(String(word));
    // pdfkit scales the positions in place, so each document gets its own.
    const positions = run.positions.map(position => ({ ...position }));
    return Object.assign(Object.create(run) as GlyphRun, { positions });
  };
  return font;
}

export const FONTS = { regular: openFont('Inter-Regular.ttf'), bold: openFont('Inter-Bold.ttf') };

/** Inter covers extended Latin, Greek, Cyrillic and most currency signs. */
export function canPrint(character: string): boolean {
  return FONTS.regular.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}
