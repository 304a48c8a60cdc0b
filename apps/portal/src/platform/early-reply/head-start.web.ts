import type { SignIn } from '@portal/contract';
import { SHORT_BELOW, WIDE_FROM } from '../../config/breakpoints';
import { storageKey } from '../../config/storage-keys';
import type { ViewLifetime } from '../saved-view';

// What the page's inline script and the app's bundle share. Each holds its own copy of this file.

export interface HeadStart {
  /** `GET /home`, sent before the bundle had loaded. `reply` is undefined after a refusal. */
  home?: { token: string; reply: Promise<unknown>; arrived?: boolean };
  handOver?: () => void;
  discard?: () => void;
}

export function headStart(): HeadStart {
  return ((window as { headStart?: HeadStart }).headStart ??= {});
}

export const VIEW_KEY = storageKey('homeView');

/** Home's markup and styles as the real components last drew them. */
export interface SavedView extends ViewLifetime {
  conditions: string;
  html: string;
  css: string;
}

export function readNow<Value>(key: string): Value | null {
  try {
    return JSON.parse(localStorage.getItem(key) ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export function storedSession(): SignIn | null {
  return readNow(storageKey('session'));
}

function storedPreferences(): { theme?: string; language?: string } | null {
  return readNow(storageKey('preferences'));
}

export function storedScheme(): 'light' | 'dark' {
  const theme = storedPreferences()?.theme;
  if (theme === 'light' || theme === 'dark') return theme;
  return matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';
}

/** Everything besides its data that decides how Home looks. A view is painted only on a match. */
export function viewConditions(): string {
  return [
    storedSession()?.account?.id,
    storedScheme(),
    storedPreferences()?.language,
    navigator.languages,
    innerWidth >= WIDE_FROM,
    innerHeight < SHORT_BELOW,
  ].join(' ');
}
