import { useColorScheme } from 'react-native';
import type { UseSystemScheme } from './types';

export const useSystemScheme: UseSystemScheme = () =>
  useColorScheme() === 'dark' ? 'dark' : 'light';
