import { Appearance } from 'react-native';

export interface Chrome {
  choice: 'system' | 'light' | 'dark';
  scheme: 'light' | 'dark';
  language: string;
  colours: { page: string; surface: string; brand: string };
}

/** Dresses what the system draws around the app: keyboards, pickers, scroll bars. */
export function applyChrome({ choice }: Chrome): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
