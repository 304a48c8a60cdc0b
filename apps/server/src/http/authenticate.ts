import { findCaller } from '../modules/auth/sessions';
import type { Caller } from '../modules/caller';
import type { Access } from '../modules/route';
import { Refusal } from '../refusal';
import type { Context } from '../runtime/context';

const ROLES: Record<Exclude<Access, 'public' | 'feedKey'>, Caller['role'][]> = {
  anyToken: ['customer', 'branch_admin', 'owner'],
  signedIn: ['customer', 'branch_admin', 'owner'],
  anyCustomer: ['customer'],
  customer: ['customer'],
  staff: ['branch_admin', 'owner'],
  owner: ['owner'],
};

/** Finds who is calling, and refuses them unless the route's access rule lets them in. */
export async function authenticate(
  ctx: Context,
  access: Access,
  authorization = '',
): Promise<Caller | null> {
  if (access === 'public' || access === 'feedKey') return null;
  const token = /^bearer (\S+)$/i.exec(authorization)?.[1];
  const caller = token ? await findCaller(ctx.db, ctx.clock.now(), token) : null;
  if (!caller) {
    throw new Refusal('unauthenticated', 'not_signed_in', words => words.operations.notSignedIn);
  }
  if (
    caller.role === 'customer' &&
    caller.mustChangePin &&
    access !== 'anyToken' &&
    access !== 'anyCustomer'
  ) {
    throw new Refusal(
      'forbidden',
      'pin_change_required',
      words => words.operations.pinChangeRequired,
    );
  }
  if (!ROLES[access].includes(caller.role)) {
    throw new Refusal('forbidden', 'wrong_role', words => words.operations.wrongRole);
  }
  return caller;
}
