import type { FastifyInstance } from 'fastify';
import { tooMany } from '../refusal';

const WINDOW_MS = 60_000;
const STAFF_FACTOR = 10;

/**
 * Limits signed-in calls by account, never by address, since many subscribers share one.
 * Each process counts alone and in memory, so a call pays one map look-up for it.
 */
export function limitCalls(app: FastifyInstance, perMinute: number): void {
  const calls = new Map<string, number>();
  let windowEnd = 0;
  app.addHook('preParsing', ({ caller }, _reply, _body, done) => {
    if (!caller) return done();
    const now = performance.now();
    if (now >= windowEnd) {
      calls.clear();
      windowEnd = now + WINDOW_MS;
    }
    const count = (calls.get(caller.id) ?? 0) + 1;
    calls.set(caller.id, count);
    const allowed = caller.role === 'customer' ? perMinute : perMinute * STAFF_FACTOR;
    if (count > allowed) throw tooMany(Math.ceil((windowEnd - now) / 1000));
    done();
  });
}
