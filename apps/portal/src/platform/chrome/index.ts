import { Appearance } from 'react-native';
import type { ApplyChrome } from './types';

export const applyChrome: ApplyChrome = ({ choice }) =>
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
