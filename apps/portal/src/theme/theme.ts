import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { brand } from '../config/brand';
import { CRAMPED_BELOW, WIDE_FROM } from '../config/breakpoints';
import { fonts } from '../platform/fonts';
import { type Palette, paletteFor, type Scheme } from './palette';

export const space = { xs: 4, s: 8, m: 12, l: 16, gutter: 20, xl: 24 } as const;
export const radius = { control: 12, card: 16 } as const;
export const size = { touch: 44, control: 48, column: 600, wide: 960, rail: 220 } as const;

export const typography = {
  amount: { ...fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { ...fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { ...fonts.bold, fontSize: 18, lineHeight: 24 },
  body: { ...fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { ...fonts.semibold, fontSize: 16, lineHeight: 22 },
  detail: { ...fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { ...fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 12, lineHeight: 16 },
  badge: { ...fonts.semibold, fontSize: 12, lineHeight: 16 },
};

export interface Theme {
  scheme: Scheme;
  colours: Palette;
}

export const themes: Record<Scheme, Theme> = {
  light: { scheme: 'light', colours: paletteFor('light', brand.colour) },
  dark: { scheme: 'dark', colours: paletteFor('dark', brand.colour) },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM;
}

/** Whether a line holds less text than one `below` points wide does at the usual text size. */
export function useIsCramped(below: number = CRAMPED_BELOW): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < below;
}

/** Makes a hook that gives a style sheet in the current colours, built once for each scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  return function useStyles() {
    const { scheme, colours } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create(build(colours)));
  };
}
