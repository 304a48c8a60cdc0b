import type { FastifyInstance } from 'fastify';
import { networkOf } from '../adapters/network';
import { tooMany } from '../refusal';

const WINDOW_MS = 60_000;
const STAFF_FACTOR = 10;

/** Counts a call. Gives 0, or the seconds to wait once `key` has made more than `allowed`. */
type Counter = (key: string, allowed: number) => number;

declare module 'fastify' {
  interface FastifyInstance {
    /** Counts a call against its address. Gives 0, or the seconds to wait. */
    countByAddress(request: { ip: string }, perMinute: number): number;
  }
}

/** Each process counts alone and in memory, so a call pays one map look-up for it. */
function windowCounter(): Counter {
  const calls = new Map<string, number>();
  let windowEnd = 0;
  return (key, allowed) => {
    const now = performance.now();
    if (now >= windowEnd) {
      calls.clear();
      windowEnd = now + WINDOW_MS;
    }
    const count = (calls.get(key) ?? 0) + 1;
    calls.set(key, count);
    return count > allowed ? Math.ceil((windowEnd - now) / 1000) : 0;
  };
}

/** Limits signed-in calls by account, never by address, since many subscribers share one. */
export function limitCalls(app: FastifyInstance, perMinute: number): void {
  const count = windowCounter();
  app.addHook('preParsing', ({ caller }, _reply, _body, done) => {
    if (!caller) return done();
    const wait = count(
      caller.id,
      caller.role === 'customer' ? perMinute : perMinute * STAFF_FACTOR,
    );
    if (wait) throw tooMany(wait);
    done();
  });
  const countAddress = windowCounter();
  app.decorate('countByAddress', ({ ip }, allowed) => countAddress(networkOf(ip), allowed));
}
