import { storageKey } from '../../config/storage-keys';
import { readStored, writeStored } from '../storage';
import { tray } from './tray';

/** What this device has told the customer, so that a notice or a reminder step shows once. */
export interface Ledger {
  /** Ids of inbox entries already delivered. Null before the first poll. */
  delivered: string[] | null;
  /** Keys of the reminders handed to the system. */
  scheduled: string[];
  /** Keys of the reminders that have appeared, from either source. */
  reminded: string[];
}

const KEY = storageKey('noticeLedger');
const KEPT = 300;

let queue: Promise<unknown> = Promise.resolve();

/** A poll, a sync and a sign-out often overlap, and each reads before it writes. */
function inTurn<T>(work: () => Promise<T>): Promise<T> {
  const result = queue.then(work);
  queue = result.catch(() => {});
  return result;
}

async function readLedger(): Promise<Ledger> {
  const saved = await readStored<Ledger>(KEY);
  if (!saved) return { delivered: null, scheduled: [], reminded: [] };
  const { delivered, scheduled, reminded } = saved;
  // An alarm that the system no longer holds has fired. The clock can't say: alarms run late.
  const waiting = (await tray.alarms?.waiting()) ?? [];
  const fired = scheduled.filter(key => !waiting.includes(key));
  return {
    delivered: delivered?.slice(-KEPT) ?? null,
    scheduled: waiting,
    reminded: [...reminded, ...fired].slice(-KEPT),
  };
}

/** Saves what `change` did to the ledger, even when it fails halfway. */
export function withLedger<T>(change: (ledger: Ledger) => Promise<T>): Promise<T> {
  return inTurn(async () => {
    const ledger = await readLedger();
    return change(ledger).finally(() => writeStored(KEY, ledger));
  });
}

export async function unschedule(ledger: Ledger, key: string): Promise<void> {
  await tray.alarms?.cancel(key);
  ledger.scheduled = ledger.scheduled.filter(other => other !== key);
}

export function forgetNotices(): Promise<void> {
  return inTurn(async () => {
    await writeStored(KEY, null);
    await tray.clear();
  });
}
