import type { FastifyRequest } from 'fastify';

/** Generous, since many subscribers share one address. A code's 60 bits are what stops guessing. */
export const CHECKS_PER_MINUTE = 120;

/** Counts a check against its address, for the page and the API together. Gives 0 or the wait. */
export function secondsToWait(request: FastifyRequest): number {
  return request.server.countByAddress(request, CHECKS_PER_MINUTE);
}
