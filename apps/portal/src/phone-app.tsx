import { type ReactNode, useEffect, useState } from 'react';
import { App } from './app';
import { start } from './start';
import type { AppStore } from './store/store';

/** Draws nothing until the saved theme, language and sign-in are known. */
export function PhoneApp(): ReactNode {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    void start().then(setStore);
  }, []);
  return store && <App store={store} />;
}
