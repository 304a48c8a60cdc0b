import { addDays, type Day, type Instant, MATCHING } from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import type { DepositRow, StatementRow } from '../../db/tables/statements';
import { transact } from '../../db/transact';
import type { Db, Trx } from '../../db/types';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { audit } from '../audit/record';
import { findBranch } from '../branches/queries';
import { covers, type StaffCaller } from '../caller';
import { branchesOfAccount } from '../deposits/accounts';
import { alertToReturn, raiseBankAlert } from '../deposits/alerts';
import { BY_DAY, findDeposit } from '../deposits/queries';
import { textKeyOf } from '../deposits/references';
import { scanAll } from '../scan';
import { findReturns, type Withdrawal } from './returns';

const CHANGES_PER_TRANSACTION = 50;

type Line = Pick<DepositRow, 'id' | 'accountId' | 'day' | 'amount' | 'text'>;

/** Marks a deposit as taken back, or not, and alerts staff to each payment that it backs. */
async function setReturned(
  trx: Trx,
  now: Instant,
  deposit: Line,
  change: Pick<DepositRow, 'returnedOn'> & Partial<DepositRow>,
): Promise<void> {
  await trx.updateTable('deposits').set(change).where('id', '=', deposit.id).execute();
  if (!change.returnedOn) return;
  const shares = await trx
    .selectFrom('deposit_shares')
    .select('paymentId')
    .where('depositId', '=', deposit.id)
    .where('freedAt', 'is', null)
    .execute();
  for (const { paymentId } of shares) await alertToReturn(trx, now, deposit, paymentId);
}

/** Each line once, however many uploads have it. */
async function withdrawalsOf(
  db: Db,
  accountId: string,
  from: Day,
): Promise<(Withdrawal & { key: string })[]> {
  const rows = await scanAll(
    db
      .selectFrom('withdrawals')
      .innerJoin('statements', 'statements.id', 'statementId')
      .select(['withdrawals.id', 'day', 'amount', 'text', 'twin', 'kind'])
      .where('accountId', '=', accountId)
      .where('withdrawnAt', 'is', null)
      .where('day', '>=', from),
    { table: 'withdrawals', by: 'day' },
  );
  const keyed = rows.map(row => {
    const key = [row.day, row.amount, textKeyOf(row.text), row.twin, row.kind].join(' ');
    return [key, { ...row, key }] as const;
  });
  return [...new Map(keyed).values()];
}

/** Works out afresh which deposits around a statement's days were taken back, across all uploads. */
export async function markReturns(
  { db, clock }: Context,
  { accountId, firstDay }: Pick<StatementRow, 'accountId' | 'firstDay'>,
): Promise<void> {
  const from = addDays(firstDay, -MATCHING.returnDays);
  const withdrawals = await withdrawalsOf(db, accountId, from);
  const amounts = new Set(withdrawals.map(({ amount }) => amount));
  // Earlier deposits are read too, so that their own returns are not taken for later ones'.
  const stored = await scanAll(
    db
      .selectFrom('deposits')
      .select(['id', 'accountId', 'day', 'amount', 'text', 'returnedOn', 'returnRuledBy'])
      .where('accountId', '=', accountId)
      .where('day', '>=', addDays(from, -MATCHING.returnDays))
      .where(eb => eb('state', '<>', 'withdrawn').or('remaining', '<', eb.ref('amount')))
      .$if(amounts.size === 0, query => query.where('returnedOn', 'is not', null)),
    BY_DAY,
  );
  const { returned, unplaced } = await findReturns(stored, withdrawals);
  const changes = stored
    .filter(deposit => deposit.day >= from && !deposit.returnRuledBy)
    .map(deposit => ({ deposit, returnedOn: returned.get(deposit)?.day ?? null }))
    .filter(({ deposit, returnedOn }) => deposit.returnedOn !== returnedOn);

  for await (const slice of slicesOf(changes, CHANGES_PER_TRANSACTION)) {
    await transact(db, async trx => {
      for (const { deposit, returnedOn } of slice)
        await setReturned(trx, clock.now(), deposit, { returnedOn });
    });
  }
  for await (const slice of slicesOf(unplaced, CHANGES_PER_TRANSACTION)) {
    await transact(db, async trx => {
      for (const { key, day, amount, text } of slice) {
        const about = `unknown_return ${accountId} ${key}`;
        const line = { accountId, day, amount, text, depositId: null, paymentId: null };
        await raiseBankAlert(trx, clock.now(), { kind: 'unknown_return', about, ...line });
      }
    });
  }
}

/** Staff say that the bank took a deposit back, or that it did not. Statements no longer decide it. */
export async function ruleOnReturn(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  id: string,
  returned: boolean,
): Promise<void> {
  const deposit = await findDeposit(trx, staff.scope, id);
  const branchIds = await branchesOfAccount(trx, deposit.accountId);
  const branchId = branchIds.find(each => covers(staff.scope, each)) ?? '';
  const { today } = branchTime(now, (await findBranch(trx, staff.scope, branchId)).timezone);
  const returnedOn = returned ? (deposit.returnedOn ?? today) : null;
  await setReturned(trx, now, deposit, { returnedOn, returnRuledBy: staff.id });
  await audit(trx, now, {
    actorId: staff.id,
    action: 'deposit.return',
    entityId: id,
    before: { returned: deposit.returnedOn !== null },
    after: { returned, day: deposit.day, text: deposit.text },
  });
}
