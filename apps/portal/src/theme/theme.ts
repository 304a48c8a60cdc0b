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

const themes = new Map<string, Theme>();

/** The same object for the same look. Until an owner chooses a colour, the build's is used. */
export function themeFor(scheme: Scheme, chosen?: string | null): Theme {
  const colour = chosen ?? brand.colour;
  const theme = themes.get(scheme + colour) ?? { scheme, colours: paletteFor(scheme, colour) };
  themes.set(scheme + colour, theme);
  return theme;
}

export const ThemeContext = createContext(themeFor('light'));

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

/** Makes a hook that gives a style sheet in the current colours, built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new WeakMap<Palette, Styles>();
  return function useStyles() {
    const { colours } = useTheme();
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
