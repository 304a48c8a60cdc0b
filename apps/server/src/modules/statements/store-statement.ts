import { addDays, MATCHING, type Statement } from '@portal/contract';
import { newId } from '../../db/ids';
import type { StatementRow } from '../../db/tables/statements';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import type { Text } from '../../i18n/reader';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { noRows } from '../../spreadsheets/refusals';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { linkDeposit, lockDeposits } from '../deposits/link';
import { scanAll } from '../scan';
import { BY_DAY, BY_TRANSFER_DATE, claimsOf, depositsOf } from './queries';
import type { Line } from './read-lines';
import type { ReadStatement } from './read-statement';
import { pairApproved } from './reconcile';

const LINES_PER_TRANSACTION = 250;
const LINKS_PER_TRANSACTION = 25;

function needsPreview(text: Text): Refusal {
  return new Refusal('invalid', 'needs_preview', text);
}

function refuseIfUnsettled({ preview, missing }: ReadStatement, skipProblems: boolean): void {
  if (missing) throw needsPreview(missing);
  const question = preview.questions.find(({ answer }) => answer === null);
  if (question) {
    const { row, column, value, choices } = question;
    const [one, other] = choices.map(choice => choice.reading);
    throw needsPreview({
      en: `Row ${row}, ${column}: ${value} could be ${one} or ${other}. Say which in the preview.`,
      es: `Fila ${row}, ${column}: ${value} puede ser ${one} o ${other}. Indica cuál en la vista previa.`,
    });
  }
  const [problem] = preview.problems;
  if (problem && !skipProblems) {
    const detail = `${problem.row}, ${problem.column}: ${problem.message}`;
    throw needsPreview({ en: `Row ${detail}`, es: `Fila ${detail}` });
  }
}

/** Gives how many were new. A line of a withdrawn statement comes back. */
async function addDeposits(trx: Trx, statement: StatementRow, lines: Line[]): Promise<number> {
  const { id: statementId, branchId } = statement;
  await lockDeposits(trx, branchId);
  const fixed = { branchId, statementId, state: 'open' } as const;
  const added = await trx
    .insertInto('deposits')
    .values(lines.map(({ row, ...line }) => ({ id: newId(), ...line, ...fixed })))
    .onConflict(conflict =>
      conflict
        .columns(['branchId', 'amount', 'day', 'textKey', 'twin'])
        .doUpdateSet(eb => ({
          state: eb.ref('excluded.state'),
          statementId: eb.ref('excluded.statementId'),
        }))
        .where('deposits.state', '=', 'withdrawn'),
    )
    .returning('id')
    .execute();
  await trx
    .updateTable('statements')
    .set(eb => ({ added: eb('added', '+', added.length) }))
    .where('id', '=', statementId)
    .execute();
  return added.length;
}

/** Transfers that staff approved before this statement came take their deposits now. */
async function backApproved(
  { db, clock }: Context,
  staff: StaffCaller,
  { branchId, firstDay, lastDay }: StatementRow,
): Promise<void> {
  const approved = claimsOf(db, branchId)
    .where('status', '=', 'approved')
    .where('transferDate', '>=', addDays(firstDay, -MATCHING.daysAfter))
    .where('transferDate', '<=', addDays(lastDay, MATCHING.daysBefore));
  const claims = await scanAll(approved, BY_TRANSFER_DATE);
  if (claims.length === 0) return;
  const covered = depositsOf(db, branchId).where('day', '>=', firstDay).where('day', '<=', lastDay);
  const pairs = await pairApproved({ claims, deposits: await scanAll(covered, BY_DAY) });
  for await (const slice of slicesOf([...pairs], LINKS_PER_TRANSACTION)) {
    await transact(db, async trx => {
      await lockDeposits(trx, branchId);
      for (const [deposit, claim] of slice)
        await linkDeposit(trx, clock.now(), staff.id, {
          depositId: deposit.id,
          paymentId: claim.id,
        });
    });
  }
}

/** Stores a statement in short transactions. If it is interrupted, the same upload finishes it. */
export async function storeStatement(
  ctx: Context,
  staff: StaffCaller,
  branchId: string,
  read: ReadStatement,
  skipProblems: boolean,
): Promise<Statement> {
  refuseIfUnsettled(read, skipProblems);
  const { firstDay, lastDay, deposits, headingsHash } = read;
  if (!firstDay || !lastDay) throw noRows();
  const now = ctx.clock.now();
  const facts = { branchId, firstDay, lastDay, deposits: deposits.length };
  const statement = { id: newId(), ...facts, added: 0, uploadedAt: now, withdrawnAt: null };
  const layout = JSON.stringify(read.layout);
  await transact(ctx.db, async trx => {
    await trx.insertInto('statements').values(statement).execute();
    await trx
      .insertInto('statement_layouts')
      .values({ branchId, headingsHash, layout })
      .onConflict(conflict =>
        conflict.columns(['branchId', 'headingsHash']).doUpdateSet({ layout }),
      )
      .execute();
    await audit(trx, now, {
      actorId: staff.id,
      action: 'statement.upload',
      entityId: statement.id,
      after: { ...facts, skippedRows: read.preview.problemRows },
    });
  });
  for await (const lines of slicesOf(deposits, LINES_PER_TRANSACTION))
    statement.added += await transact(ctx.db, trx => addDeposits(trx, statement, lines));
  await backApproved(ctx, staff, statement);
  return statement;
}
