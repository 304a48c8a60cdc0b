import glyphs from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import type { ReactNode } from 'react';
import type { GlyphProps } from './types';

/** Drawn by a rule in page.css, so that the glyph is no part of the text that people copy. */
export function Glyph({ name, size, colour }: GlyphProps): ReactNode {
  return (
    <span
      aria-hidden
      data-glyph={String.fromCodePoint(glyphs[name])}
      style={{ fontSize: size, color: colour }}
    />
  );
}
