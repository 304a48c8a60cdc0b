import type { FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { TextStyle } from 'react-native';

export type Fonts = Record<
  'regular' | 'semibold' | 'bold',
  Pick<TextStyle, 'fontFamily' | 'fontWeight'>
>;

export interface GlyphProps {
  name: FeatherIconName;
  size: number;
  colour: string;
}
