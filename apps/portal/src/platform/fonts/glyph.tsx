import { Feather } from '@react-native-vector-icons/feather/static';
import type { ReactNode } from 'react';
import type { GlyphProps } from './types';

export function Glyph({ name, size, colour }: GlyphProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={colour} />;
}
