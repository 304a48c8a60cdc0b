import { getLocales } from 'react-native-localize';
import type { DeviceLocales } from './types';

// The library calls Latin America UN, which Intl does not know, and so formats as Spain.
export const deviceLocales: DeviceLocales = () =>
  getLocales().map(({ languageTag }) => languageTag.replace(/-UN$/, '-419'));
