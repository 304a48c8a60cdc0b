import type { Statement } from '@portal/contract';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import { transact } from '../../db/transact';
import type { Message } from '../../i18n/catalogue';
import { Refusal } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { noRows } from '../../spreadsheets/refusals';
import { audit } from '../audit/record';
import type { SpreadsheetUpload } from '../branches/spreadsheet-upload';
import type { StaffCaller } from '../caller';
import { addDeposits } from './add-deposits';
import { backApproved } from './back-approved';
import { openAccountForUpload } from './bank-accounts';
import { markReturns } from './mark-returns';
import type { ReadStatement } from './read-statement';

const WITHDRAWALS_PER_TRANSACTION = 512;

function needsPreview(text: Message): Refusal {
  return new Refusal('invalid', 'needs_preview', text);
}

function refuseIfUnsettled({ preview }: ReadStatement, skipProblems: boolean): void {
  const { missingColumns } = preview;
  if (missingColumns) throw needsPreview(() => missingColumns);
  const question = preview.questions.find(({ answer }) => answer === null);
  if (question) {
    const readings = question.choices.map(choice => choice.reading);
    throw needsPreview(words => words.statements.unanswered(question, readings));
  }
  const [problem] = preview.problems;
  if (problem && !skipProblems) throw needsPreview(words => words.statements.rowProblem(problem));
}

/** Stores a statement in short transactions. If it is interrupted, the same upload finishes it. */
export async function storeStatement(
  ctx: Context,
  staff: StaffCaller,
  { branch, fields }: Pick<SpreadsheetUpload, 'branch' | 'fields'>,
  read: ReadStatement,
): Promise<Statement> {
  refuseIfUnsettled(read, fields.get('skipProblems') === 'true');
  const { firstDay, lastDay, headingsHash } = read;
  if (!firstDay || !lastDay) throw noRows();
  const deposits = read.deposits.length - read.returned.size;
  const facts = { branchId: branch.id, firstDay, lastDay, deposits };
  const layout = JSON.stringify(read.layout);
  const statement = await transact(ctx.db, async trx => {
    const now = ctx.clock.now();
    const { id: accountId } = await openAccountForUpload(trx, branch, fields.get('accountId'));
    const row = { id: newId(), accountId, ...facts, added: 0, uploadedAt: now, withdrawnAt: null };
    await trx.insertInto('statements').values(row).execute();
    await trx
      .insertInto('account_layouts')
      .values({ accountId, headingsHash, layout })
      .onConflict(conflict =>
        conflict.columns(['accountId', 'headingsHash']).doUpdateSet({ layout }),
      )
      .execute();
    await audit(trx, now, {
      actorId: staff.id,
      action: 'statement.upload',
      entityId: row.id,
      after: { ...facts, skippedRows: read.preview.problemRows },
    });
    return row;
  });
  for await (const slice of slicesOf(read.withdrawals, WITHDRAWALS_PER_TRANSACTION)) {
    const rows = slice.map(line => ({ id: newId(), statementId: statement.id, ...line }));
    await transact(ctx.db, trx => insertMany(trx, 'withdrawals', rows));
  }
  await addDeposits(ctx.db, statement, read);
  await markReturns(ctx, statement);
  await backApproved(ctx, staff, statement);
  return statement;
}
