import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Generous, since many subscribers share one address. A code's 60 bits are what stops guessing. */
export const CHECKS_PER_MINUTE = 120;

const limiters = new WeakMap<FastifyInstance, ReturnType<FastifyInstance['createRateLimit']>>();

/** Counts a check against its address, for the page and the API together. Gives 0 or the wait. */
export async function secondsToWait(request: FastifyRequest): Promise<number> {
  const { server } = request;
  const limiter =
    limiters.get(server) ?? server.createRateLimit({ max: CHECKS_PER_MINUTE, timeWindow: 60_000 });
  limiters.set(server, limiter);
  const count = await limiter(request);
  return !count.isAllowed && count.isExceeded ? Math.max(count.ttlInSeconds, 1) : 0;
}
