import type { Instant } from '@portal/contract';
import type { Db } from '../db/types';
import { inTurn } from '../jobs/in-turn';
import { auditMany } from '../modules/audit/record';
import { rebuildFigures } from '../modules/ledger/rebuild';

/** Safe while serving. Gives the customers whose stored figures were wrong. */
export async function rebuildBalances(db: Db, now: Instant): Promise<string[]> {
  const mended: string[] = [];
  const customers = await db.selectFrom('customers').select('id').execute();
  await inTurn(db, customers, undefined, async (trx, ids) => {
    const changed = await rebuildFigures(trx, now, ids);
    const action = 'customer.rebuild_balance';
    await auditMany(
      trx,
      now,
      changed.map(id => ({ actorId: null, action, entityId: id, customerId: id })),
    );
    mended.push(...changed);
  });
  return mended;
}
