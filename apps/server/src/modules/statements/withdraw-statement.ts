import type { Instant, Statement } from '@portal/contract';
import type { Trx } from '../../db/types';
import { found } from '../../refusal';
import { audit } from '../audit/record';
import { inScope, type StaffCaller } from '../caller';
import { lockDeposits } from '../deposits/link';

/** Undoes a mistaken upload. The deposits that it added go, except those that back a payment. */
export async function withdrawStatement(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
): Promise<Statement> {
  const statement = found(
    await trx
      .selectFrom('statements')
      .selectAll()
      .where('id', '=', id)
      .where(inScope(staff.scope, 'branchId'))
      .executeTakeFirst(),
  );
  if (statement.withdrawnAt) return statement;
  await lockDeposits(trx, statement.branchId);
  await trx.updateTable('statements').set({ withdrawnAt: now }).where('id', '=', id).execute();
  const { numUpdatedRows } = await trx
    .updateTable('deposits')
    .set({ state: 'withdrawn' })
    .where('statementId', '=', id)
    .where('state', 'in', ['open', 'aside'])
    .executeTakeFirstOrThrow();
  const after = { deposits: Number(numUpdatedRows) };
  await audit(trx, now, { actorId: staff.id, action: 'statement.withdraw', entityId: id, after });
  return { ...statement, withdrawnAt: now };
}
