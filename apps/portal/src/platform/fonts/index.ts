import type { Fonts } from './types';

/** Android finds a bundled font by its file name and iOS by its PostScript name; these are both. */
export const fonts: Fonts = {
  regular: { fontFamily: 'Inter-Regular' },
  semibold: { fontFamily: 'Inter-SemiBold' },
  bold: { fontFamily: 'Inter-Bold' },
};
