import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Glyph } from '../platform/fonts/glyph';
import type { GlyphProps } from '../platform/fonts/types';
import type { Tone } from '../theme/palette';
import { useTheme } from '../theme/theme';
import type { TextTone } from './text';

export type IconName = GlyphProps['name'];

interface IconProps<Colour> {
  name: IconName;
  size?: number;
  tone?: Colour;
}

export function Icon({ name, size = 20, tone = 'text' }: IconProps<TextTone>): ReactNode {
  return <Glyph name={name} size={size} colour={useTheme().colours[tone]} />;
}

/** An icon in a tinted circle. */
export function IconDisc({ name, size = 40, tone = 'brand' }: IconProps<Tone>): ReactNode {
  const backgroundColor = useTheme().colours[`${tone}Tint`];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={Math.round(size * 0.46)} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
});
