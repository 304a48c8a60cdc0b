import { readStored, writeStored } from '../platform/storage';
import { storageKey } from '../config/storage-keys';
import type { AppStore, RootState } from './store';

/** Replies to writes, which carry one-time PINs, live in the `api` slice and are never saved. */
const SAVED_SLICES = [
  'session',
  'preferences',
  'portal',
  'savedReads',
  'transferDraft',
  'staffChoices',
] as const;

export async function loadSavedState(): Promise<Partial<RootState>> {
  const slices = await Promise.all(
    SAVED_SLICES.map(async name => [name, await readStored(storageKey(name))] as const),
  );
  const state: Partial<RootState> = Object.fromEntries(slices.filter(([, value]) => value));
  const ownerId = state.session?.account?.id;
  if (!ownerId) return { ...state, session: null, savedReads: null };
  const ownReads = state.savedReads?.ownerId === ownerId;
  return ownReads ? state : { ...state, savedReads: { ownerId, entries: [] } };
}

export function keepStateSaved(store: AppStore): void {
  let saved = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const name of SAVED_SLICES)
      if (state[name] !== saved[name]) void writeStored(storageKey(name), state[name]);
    saved = state;
  });
}
