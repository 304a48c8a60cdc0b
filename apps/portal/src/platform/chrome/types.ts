interface Chrome {
  choice: 'system' | 'light' | 'dark';
  scheme: 'light' | 'dark';
  language: string;
  colours: { page: string; surface: string; brand: string };
}

/** Dresses what the system draws around the app: keyboards, pickers, scroll bars. */
export type ApplyChrome = (chrome: Chrome) => void;
