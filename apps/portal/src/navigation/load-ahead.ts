import i18next from 'i18next';
import { useEffect } from 'react';
import { partsToLoad } from '../components/on-demand';
import type { Namespace } from '../i18n/catalogues';
import { releaseOnDevice } from '../platform/release';

/** Leaves room for a tap, and for the screen in view to finish its own work. */
const PAUSE_MS = 40;

/** Loads an area's text and its other screens, one at a time, while the user reads the first. */
export function useLoadAhead(namespaces: readonly Namespace[]): void {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let open = true;
    function after(work: Promise<unknown>): void {
      // A part that fails to load is tried again by the screen that needs it, which says so.
      void work
        .catch(() => undefined)
        .then(() => {
          if (open && partsToLoad.length > 0) timer = setTimeout(next, PAUSE_MS);
        });
    }
    const next = (): void => after(partsToLoad.shift()?.() ?? Promise.resolve());
    after(releaseOnDevice().then(() => (open ? i18next.loadNamespaces(namespaces) : undefined)));
    return () => {
      open = false;
      clearTimeout(timer);
    };
  }, [namespaces]);
}
