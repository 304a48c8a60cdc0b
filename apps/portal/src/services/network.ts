import { onReconnect } from '../platform/connectivity';

/** A reply sooner than this after a failure shows that one reply was lost, not that the line was down. */
const OUTAGE_MS = 5000;

const handlers = new Set<() => void>();
let failedAt: number | undefined;

function backOnline(): void {
  failedAt = undefined;
  [...handlers].forEach(handler => handler());
}

onReconnect(backOnline);

/** Told how every call ended. A phone, or a browser behind a captive portal, has no other sign. */
export function noteReach(reached: boolean): void {
  if (!reached) failedAt = Date.now();
  else if (failedAt !== undefined && Date.now() - failedAt >= OUTAGE_MS) backOnline();
}

/** Returns the function that stops listening. */
export function onBackOnline(handler: () => void): () => void {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}
