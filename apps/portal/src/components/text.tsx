import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import type { Tone } from '../theme/palette';
import { makeStyles, typography } from '../theme/theme';

export type TextTone = Tone | 'text' | 'onFill';

export interface TextProps extends NativeProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  align?: 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const tones = useTones();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      style={[variants[variant], tones[tone], align && aligns[align], style]}
      {...rest}
    />
  );
}

const variants = StyleSheet.create(typography);

const aligns = StyleSheet.create({
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useTones = makeStyles(colours => ({
  text: { color: colours.text },
  quiet: { color: colours.quiet },
  brand: { color: colours.brand },
  good: { color: colours.good },
  warning: { color: colours.warning },
  bad: { color: colours.bad },
  onFill: { color: colours.onFill },
}));
