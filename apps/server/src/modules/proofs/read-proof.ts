import type { ProofReading, readProofRequest } from '@portal/contract';
import type { z } from 'zod';
import type { Waiter } from '../../adapters/secrets';
import { branchTime } from '../../billing/branch-time';
import type { BranchRow } from '../../db/tables/branches';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { branchesToday, branchOf, findBranch } from '../branches/queries';
import type { Caller } from '../caller';
import { customerRow } from '../customers/row';
import { takeProof } from './proof';
import type { PhotoSource } from './read-upload';
import { readPicture, storedFields, suggestionFrom } from './readings';

type Request = z.output<typeof readProofRequest> & PhotoSource;

/** Staff need name no customer or branch if all of theirs have one currency. */
async function branchFor(
  { db, clock }: Context,
  caller: Caller,
  request: Request,
): Promise<BranchRow> {
  if (caller.role === 'customer') return branchOf(db, await customerRow(db, 'all', caller.id));
  const { customerId, branchId } = request;
  if (customerId) return branchOf(db, await customerRow(db, caller.scope, customerId));
  if (branchId) return findBranch(db, caller.scope, branchId);
  const [first, ...others] = await branchesToday(db, caller.scope, clock.now());
  if (first && others.every(other => other.currency === first.currency)) return first;
  throw invalid('customerId', 'required');
}

export async function readProof(
  ctx: Context,
  caller: Caller,
  request: Request,
  waiter: Waiter,
): Promise<ProofReading> {
  const branch = await branchFor(ctx, caller, request);
  const proof = await takeProof(ctx, caller.id, request);
  if (!proof) throw invalid('photo', 'photoRequired');
  const now = ctx.clock.now();
  const fields =
    (await storedFields(ctx, proof.hash, branch.id)) ??
    (await readPicture(ctx, proof, branch, now, waiter));
  return suggestionFrom(fields, branchTime(now, branch.timezone).today);
}
