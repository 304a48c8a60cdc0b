import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { networkOf } from '../adapters/network';
import { tooMany } from '../refusal';

const STAFF_FACTOR = 10;
/** Generous, since many subscribers share one address. */
export const PUBLIC_CALLS_PER_MINUTE = 120;

/** Counts a call. Gives 0, or the seconds to wait once there have been too many. */
type Counter = (request: FastifyRequest) => Promise<number>;

declare module 'fastify' {
  interface FastifyInstance {
    /** For a public call that is worth limiting. */
    countByAddress: Counter;
  }
}

function counter(app: FastifyInstance, options: CreateRateLimitOptions): Counter {
  const count = app.createRateLimit(options);
  return async request => {
    const result = await count(request);
    return !result.isAllowed && result.isExceeded ? result.ttlInSeconds : 0;
  };
}

/** Limits signed-in calls by account, never by address. Each process counts alone, in memory. */
export async function limitCalls(app: FastifyInstance, perMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false, timeWindow: 60_000 });
  const countByAccount = counter(app, {
    keyGenerator: ({ caller }) => caller?.id ?? '',
    max: ({ caller }) => (caller?.role === 'customer' ? perMinute : perMinute * STAFF_FACTOR),
  });
  app.addHook('preParsing', async request => {
    const wait = request.caller && (await countByAccount(request));
    if (wait) throw tooMany(wait);
  });
  app.decorate(
    'countByAddress',
    counter(app, { keyGenerator: ({ ip }) => networkOf(ip), max: PUBLIC_CALLS_PER_MINUTE }),
  );
}
