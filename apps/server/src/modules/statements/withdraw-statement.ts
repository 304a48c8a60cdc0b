import type { Statement } from '@portal/contract';
import { transact } from '../../db/transact';
import { found } from '../../refusal';
import type { Context } from '../../runtime/context';
import { audit } from '../audit/record';
import { inScope, type StaffCaller } from '../caller';
import { lockAccount } from '../deposits/accounts';
import { markReturns } from './mark-returns';

/** Undoes a mistaken upload. A line stays while another upload has it, or while it backs a payment. */
export async function withdrawStatement(
  ctx: Context,
  staff: StaffCaller,
  id: string,
): Promise<Statement> {
  const withdrawn = await transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const statement = found(
      await trx
        .selectFrom('statements')
        .selectAll()
        .where('id', '=', id)
        .where(inScope(staff.scope, 'branchId'))
        .executeTakeFirst(),
    );
    if (statement.withdrawnAt) return statement;
    await lockAccount(trx, statement.accountId);
    await trx.updateTable('statements').set({ withdrawnAt: now }).where('id', '=', id).execute();
    const lines = trx.selectFrom('statement_deposits').select('depositId');
    const { numUpdatedRows } = await trx
      .updateTable('deposits')
      .set({ state: 'withdrawn' })
      .where('id', 'in', lines.where('statementId', '=', id))
      .where(({ not, exists, selectFrom }) =>
        not(
          exists(
            selectFrom('statement_deposits')
              .innerJoin('statements', 'statements.id', 'statementId')
              .select('depositId')
              .whereRef('depositId', '=', 'deposits.id')
              .where('withdrawnAt', 'is', null),
          ),
        ),
      )
      .executeTakeFirstOrThrow();
    const after = { deposits: Number(numUpdatedRows) };
    await audit(trx, now, { actorId: staff.id, action: 'statement.withdraw', entityId: id, after });
    return { ...statement, withdrawnAt: now };
  });
  await markReturns(ctx, withdrawn);
  return withdrawn;
}
