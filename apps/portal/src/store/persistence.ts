import { Platform } from 'react-native';
import { READS_FORMAT, storageKey } from '../config/storage-keys';
import { readStored, writeStored } from '../platform/storage';
import { tabStorage } from '../platform/tab-storage';
import { noReads, type SavedReads } from './saved-reads';
import type { Session } from './session';
import type { SlipRun } from './slip-run';
import type { AppStore, RootState } from './store';

/** Replies to writes, which carry one-time PINs, live in the `api` slice and are never saved. */
const SAVED_SLICES = [
  'session',
  'preferences',
  'portal',
  'savedReceipts',
  'transferDraft',
  'staffChoices',
] as const;

const READS = storageKey('savedReads');
const SLIP_RUN = storageKey('slipRun');

/** Its one-time PINs outlive a reload, but never the tab or the sign-in. */
function loadSlipRun(session: Session | null | undefined): SlipRun | null {
  const run = tabStorage.read<SlipRun>(SLIP_RUN);
  if (run && run.staffId === session?.account?.id) return run;
  tabStorage.write(SLIP_RUN, null);
  return null;
}

/** Staff read about other people, often on a shared computer, so a browser keeps that per tab. */
function readsGoWithTab(session: Session | null): boolean {
  return Platform.OS === 'web' && session?.account.role !== 'customer';
}

/** Writes one place and empties the other, which may hold an earlier account's. */
function saveReads(session: Session | null, reads: SavedReads | null): void {
  const inTab = readsGoWithTab(session);
  tabStorage.write(READS, inTab ? reads : null);
  void writeStored(READS, inTab ? null : reads);
}

async function loadReads(session: Session): Promise<SavedReads> {
  const ownerId = session.account.id;
  const reads = readsGoWithTab(session)
    ? tabStorage.read<SavedReads>(READS)
    : await readStored<SavedReads>(READS);
  if (reads?.ownerId === ownerId && reads.format === READS_FORMAT) return reads;
  saveReads(session, null);
  return noReads(ownerId);
}

export async function loadSavedState(): Promise<Partial<RootState>> {
  const slices = await Promise.all(
    SAVED_SLICES.map(async name => [name, await readStored(storageKey(name))] as const),
  );
  const state: Partial<RootState> = Object.fromEntries(slices.filter(([, value]) => value));
  state.slipRun = loadSlipRun(state.session);
  if (state.session?.account?.id) return { ...state, savedReads: await loadReads(state.session) };
  saveReads(null, null);
  return { ...state, session: null, savedReads: null };
}

export function keepStateSaved(store: AppStore): void {
  let saved = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const name of SAVED_SLICES)
      if (state[name] !== saved[name]) void writeStored(storageKey(name), state[name]);
    if (state.savedReads !== saved.savedReads) saveReads(state.session, state.savedReads);
    if (state.slipRun !== saved.slipRun) tabStorage.write(SLIP_RUN, state.slipRun);
    saved = state;
  });
}
