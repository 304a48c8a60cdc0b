import { createContext } from 'react';

export const ProviderContext = createContext<{ name: string; sandbox: boolean; logo?: string }>({
  name: '',
  sandbox: false,
});

/** What a page inside the tabs knows of them. Null before sign-in. */
export const TabsContext = createContext<{
  accountName: string;
  openAccount: () => void;
  openPath: (path: string) => void;
} | null>(null);
