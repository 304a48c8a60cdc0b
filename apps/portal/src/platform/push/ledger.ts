import { storageKey } from '../../config/storage-keys';
import { readStored, writeStored } from '../storage';
import { tray } from './tray';

/** What this device has told the customer, so that a notice or a reminder step shows once. */
export interface Ledger {
  /** Ids of inbox entries already delivered. Null before the first poll. */
  delivered: string[] | null;
  /** The reminders that the system holds, by key. */
  alarms: Record<string, { time: number; body: string }>;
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
  const saved = await readStored<Partial<Ledger>>(KEY);
  const { delivered, alarms = {}, reminded = [] } = saved ?? {};
  const waiting = (await tray.alarms?.waiting()) ?? [];
  // The clock alone can't say that an alarm has fired, since alarms run late. Nor can its absence,
  // since the system also drops them. One that is gone before its time is set again.
  const handed = Object.entries(alarms);
  const fired = handed.filter(([key, { time }]) => !waiting.includes(key) && time <= Date.now());
  return {
    delivered: delivered?.slice(-KEPT) ?? null,
    alarms: Object.fromEntries(handed.filter(([key]) => waiting.includes(key))),
    reminded: [...reminded, ...fired.map(([key]) => key)].slice(-KEPT),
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
  delete ledger.alarms[key];
}

export function forgetNotices(): Promise<void> {
  return inTurn(async () => {
    await writeStored(KEY, null);
    await tray.clear();
  });
}
