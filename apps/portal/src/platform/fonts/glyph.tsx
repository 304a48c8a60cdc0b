import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactNode } from 'react';

export interface GlyphProps {
  name: FeatherIconName;
  size: number;
  colour: string;
}

export function Glyph({ name, size, colour }: GlyphProps): ReactNode {
  return <Feather aria-hidden name={name} size={size} color={colour} />;
}
