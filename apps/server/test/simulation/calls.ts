import { ok } from '../support/client';

/** A 4xx is a rule at work. Anything else that is not a success is a fault. */
export function attempt(reply) {
  return reply.status >= 400 && reply.status < 500 ? null : ok(reply);
}

/** One of the latest records of this step's customer. */
export async function oneOf(world, path) {
  const { items } = await world.owner.read(`${path}&customerId=${world.customer.id}&limit=8`);
  return world.pick(items);
}
