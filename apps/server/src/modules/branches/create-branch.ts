import type { Branch, branchCreateRequest } from '@portal/contract';
import type { z } from 'zod';
import { newId } from '../../db/ids';
import { transact } from '../../db/transact';
import { flag, type Trx } from '../../db/types';
import { fold } from '../../fold';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { lockInstallation } from '../installation/queries';
import { checkedCurrency, checkedTimezone } from './locale-fields';
import { presentBranch } from './queries';
import { refuseTakenBranchName } from './unique-names';

/** The name's first Latin letter, numbered if another branch has it: N, then N2. */
async function freePrefix(trx: Trx, name: string): Promise<string> {
  const letter = (/[a-z]/.exec(fold(name))?.[0] ?? 'b').toUpperCase();
  const rows = await trx.selectFrom('branches').select('numberPrefix').execute();
  const taken = rows.filter(row => row.numberPrefix.startsWith(letter)).length;
  return taken ? `${letter}${taken + 1}` : letter;
}

export function createBranch(
  ctx: Context,
  owner: StaffCaller,
  request: z.output<typeof branchCreateRequest>,
): Promise<Branch> {
  const fields = {
    ...request,
    ...checkedCurrency(request.currency),
    timezone: checkedTimezone(request.timezone),
    cardEnabled: flag(request.cardEnabled),
  };
  return transact(ctx.db, async trx => {
    await lockInstallation(trx);
    await refuseTakenBranchName(trx, request.name);
    const now = ctx.clock.now();
    const row = await trx
      .insertInto('branches')
      .values({
        id: newId(),
        ...fields,
        numberPrefix: await freePrefix(trx, request.name),
        active: 1,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    const kinds = ['invoice', 'receipt'] as const;
    await trx
      .insertInto('counters')
      .values(kinds.map(kind => ({ branchId: row.id, kind, lastNumber: 0 })))
      .execute();
    const branch = presentBranch(row, now);
    await audit(trx, now, {
      actorId: owner.id,
      action: 'branch.create',
      entityId: row.id,
      after: branch,
    });
    return branch;
  });
}
