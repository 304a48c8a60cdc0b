import type { Fonts } from './types';

const fontFamily = 'Inter, system-ui, sans-serif';

export const fonts: Fonts = {
  regular: { fontFamily, fontWeight: '400' },
  semibold: { fontFamily, fontWeight: '600' },
  bold: { fontFamily, fontWeight: '700' },
};
