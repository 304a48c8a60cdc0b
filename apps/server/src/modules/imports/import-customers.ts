import {
  type ImportCustomersRequest,
  type ImportedCustomer,
  type ImportOutcome,
  type Instant,
} from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import { invalid } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { audit, auditAsOne } from '../audit/record';
import type { StaffCaller } from '../caller';
import { insertNotes } from '../customers/notes';
import { openBranch, requireOpenPlan } from '../customers/placement';
import { checkedFirstDueDate } from '../enrolment/details';
import { insertCustomer } from '../enrolment/insert-customer';
import { type InvoiceDraft, issueInvoices } from '../invoices/issue';
import { addCredit } from '../ledger/credits';
import { bulkIdOf } from './bulk-id';
import { type Marks, marksOf } from './identity';

/** In place of a hash until a slip is printed. No PIN matches it. */
export const NO_PIN = '';

const CUSTOMERS_PER_TRANSACTION = 25;

/** Those of earlier imports who may be among these people. */
async function importedAmong(trx: Trx, branchId: string, marks: Marks[]): Promise<Marks[]> {
  const imported = trx
    .selectFrom('imported_customers')
    .selectAll()
    .where('branchId', '=', branchId);
  const found: Marks[] = [];
  for (const key of ['nameKey', 'numberKey', 'rowKey'] as const)
    found.push(
      ...(await imported
        .where(
          key,
          'in',
          marks.map(mark => mark[key]),
        )
        .execute()),
    );
  return found;
}

/** One old number is one customer. Without two numbers to go by, so are one name and phone, unless staff said otherwise. */
function repeats(earlier: Marks, row: Marks, distinct: boolean): boolean {
  if (earlier.rowKey === row.rowKey) return true;
  if (earlier.numberKey !== null && row.numberKey !== null)
    return earlier.numberKey === row.numberKey;
  return !distinct && earlier.nameKey === row.nameKey && earlier.phoneKey === row.phoneKey;
}

/** Gives how many were new. The branch's lock makes two runs of one file take turns. */
async function addCustomers(
  trx: Trx,
  now: Instant,
  staff: StaffCaller,
  branchId: string,
  rows: ImportedCustomer[],
): Promise<number> {
  const branch = await openBranch(trx, staff.scope, branchId);
  const { today } = branchTime(now, branch.timezone);
  for (const planId of new Set(rows.map(row => row.planId)))
    await requireOpenPlan(trx, staff.scope, branchId, planId);
  const marked = rows.map(row => ({ row, marks: marksOf(row) }));
  const imported = await importedAmong(
    trx,
    branchId,
    marked.map(({ marks }) => marks),
  );

  const debts: InvoiceDraft[] = [];
  let added = 0;
  for (const { row, marks } of marked) {
    const { openingBalance, debtSince, notes = [], distinct, ...details } = row;
    if (imported.some(earlier => repeats(earlier, marks, distinct !== undefined))) continue;
    imported.push(marks);
    if (debtSince && debtSince > today) throw invalid('debtSince', 'dayInFuture');

    const offInDebt = row.serviceStatus !== 'active' && openingBalance > 0;
    const facts = {
      ...details,
      branchId,
      legacyNumber: row.legacyNumber || null,
      firstDueDate: checkedFirstDueDate(today, row.dueDay, row.firstDueDate),
      statusCause: row.statusCause ?? (offInDebt ? 'unpaid' : undefined),
    };
    const draft = { ...facts, imported: true, pinHash: NO_PIN };
    const customer = await insertCustomer(trx, now, today, draft);
    await trx
      .insertInto('imported_customers')
      .values({ id: customer.id, branchId, ...marks })
      .execute();
    await insertNotes(trx, now, { authorId: staff.id, customerId: customer.id, today }, notes);
    await audit(trx, now, {
      actorId: staff.id,
      action: 'customer.import',
      entityId: customer.id,
      customerId: customer.id,
      after: {
        ...facts,
        openingBalance,
        debtSince,
        currency: branch.currency,
        currencyDigits: branch.currencyDigits,
      },
    });
    if (openingBalance < 0)
      await addCredit(trx, now, {
        customerId: customer.id,
        branchId,
        source: 'opening',
        amount: -openingBalance,
        createdBy: staff.id,
      });
    if (openingBalance > 0)
      debts.push({
        customer,
        kind: 'opening',
        amount: openingBalance,
        dueDate: debtSince ?? today,
      });
    added++;
  }
  await issueInvoices(trx, now, branchId, debts);
  return added;
}

/** Adds customers with their opening balances. Sending the same ones again adds nobody. */
export async function importCustomers(
  { db, clock }: Context,
  staff: StaffCaller,
  { branchId, customers, run }: ImportCustomersRequest,
): Promise<ImportOutcome> {
  const bulkId = bulkIdOf(staff.id, clock.now(), run);
  let added = 0;
  for await (const rows of slicesOf(customers, CUSTOMERS_PER_TRANSACTION)) {
    added += await transact(db, trx => {
      auditAsOne(trx, bulkId);
      return addCustomers(trx, clock.now(), staff, branchId, rows);
    });
  }
  return { added, known: customers.length - added };
}
