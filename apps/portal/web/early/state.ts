import { READS_FORMAT, storageKey } from '../../src/config/storage-keys';
import { headStart, readNow, storedSession } from '../../src/platform/early-reply/head-start.web';
import type { RootState } from '../../src/store/store';

type EarlyState = Pick<RootState, 'session' | 'preferences' | 'portal' | 'savedReads'>;

const session = storedSession();
const savedReads = readNow<EarlyState['savedReads']>(storageKey('savedReads'));
const usable = savedReads?.format === READS_FORMAT && savedReads.ownerId === session?.account?.id;

/** The slices of the app's store that the early screens read. Only the app ever saves them. */
export const state: EarlyState = {
  session,
  preferences: readNow(storageKey('preferences')) ?? { theme: 'system', language: 'system' },
  portal: readNow(storageKey('portal')),
  savedReads: usable ? savedReads : null,
};

const darkScheme = matchMedia('(prefers-color-scheme: dark)');

export const useSystemScheme = (): string => (darkScheme.matches ? 'dark' : 'light');

const CHANGED = 'early-change';

export function redraw(): void {
  dispatchEvent(new Event(CHANGED));
}

export function onChange(listener: () => void, signal: AbortSignal): void {
  for (const type of [CHANGED, 'resize', 'popstate']) addEventListener(type, listener, { signal });
  darkScheme.addEventListener('change', listener, { signal });
}

/** Moves to an address of the app. The early view draws it if it can, and the app starts there. */
export function go(path: string, how: 'pushState' | 'replaceState' = 'pushState'): void {
  if (path === location.pathname) return;
  history[how](null, '', path);
  headStart().input = {};
  headStart().reopen?.();
  redraw();
}
