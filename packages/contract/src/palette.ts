import { mix, readableShade } from './shades';

export type Scheme = 'light' | 'dark';

/** Each tone has a text colour of its name and a ground, `{tone}Tint`. */
export type Tone = 'brand' | 'good' | 'warning' | 'bad' | 'quiet';

export const DEFAULT_COLOUR = '#1a73e8';

const WHITE = '#ffffff';
const BLACK = '#000000';

const NEUTRALS = {
  light: {
    page: '#f8f9fa',
    surface: WHITE,
    card: WHITE,
    text: '#333333',
    quiet: '#666666',
    quietTint: '#eef0f3',
    line: '#e1e5e9',
    onFill: WHITE,
    good: '#1e7e34',
    goodTint: '#f0fff4',
    warning: '#8a5a00',
    warningTint: '#fff8e1',
    bad: '#c82333',
    badTint: '#fff5f5',
    scrim: '#00000073',
    shadow: '#00000014',
  },
  dark: {
    page: '#121212',
    surface: '#1e1e1e',
    card: '#2d2d2d',
    text: WHITE,
    quiet: '#b0b0b0',
    quietTint: '#383838',
    line: '#404040',
    onFill: '#121212',
    good: '#81c784',
    goodTint: '#1a3a1a',
    warning: '#ffb74d',
    warningTint: '#3a2a10',
    bad: '#ff8a80',
    badTint: '#3a1a1a',
    scrim: '#000000a6',
    shadow: '#00000040',
  },
};

interface BrandShades {
  /** The ground of a main button, under `onFill`. */
  fill: string;
  brand: string;
  brandTint: string;
}

export type Palette = typeof NEUTRALS.light & BrandShades;

/** Shades chosen by eye for the default colour. */
const TUNED: Record<string, Record<Scheme, BrandShades>> = {
  [DEFAULT_COLOUR]: {
    light: { fill: '#1a73e8', brand: '#1765cc', brandTint: '#e8f0fe' },
    dark: { fill: '#4a9eff', brand: '#8ab9ff', brandTint: '#1a3a5a' },
  },
};

function deriveShades(scheme: Scheme, colour: string): BrandShades {
  const { page, card, onFill, quietTint } = NEUTRALS[scheme];
  const [limit, tintShare] = scheme === 'light' ? [BLACK, 0.92] : [WHITE, 0.84];
  const brandTint = mix(colour, scheme === 'light' ? card : page, tintShare);
  return {
    fill: readableShade(colour, limit, [onFill]),
    brand: readableShade(colour, limit, [page, card, brandTint, quietTint]),
    brandTint,
  };
}

/** `colour` is the provider's, as `#rrggbb`. */
export function paletteFor(scheme: Scheme, colour: string): Palette {
  const shades = TUNED[colour.toLowerCase()]?.[scheme] ?? deriveShades(scheme, colour);
  return { ...NEUTRALS[scheme], ...shades };
}
