import type { FastifyRequest } from 'fastify';
import type { Waiter } from '../../adapters/secrets';

/** Whoever is at the other end of a request. */
export interface Visitor extends Waiter {
  address: string;
}

export function visitorOf({ ip, socket }: FastifyRequest): Visitor {
  return { address: ip, hasLeft: () => socket.destroyed };
}
