import {
  dueDateAfter,
  type ImportCustomersRequest,
  type ImportedCustomer,
  type ImportOutcome,
  type Instant,
} from '@portal/contract';
import { branchTime } from '../../billing/branch-time';
import { transact } from '../../db/transact';
import type { Trx } from '../../db/types';
import { invalidFields } from '../../refusal';
import type { Context } from '../../runtime/context';
import { slicesOf } from '../../runtime/pace';
import { audit } from '../audit/record';
import type { StaffCaller } from '../caller';
import { openBranch, requireOpenPlan } from '../customers/placement';
import { insertCustomer } from '../enrolment/insert-customer';
import { type InvoiceDraft, issueInvoices } from '../invoices/issue';
import { addCredit } from '../ledger/credits';
import { firstDueProblem } from './read-customer';
import { type Identity, identityOf, Roster } from './roster';

/** In place of a hash until a slip is printed. No PIN matches it. */
export const NO_PIN = '';

const CUSTOMERS_PER_TRANSACTION = 25;

/** Those of earlier imports who may be among these people. */
async function importedAmong(trx: Trx, branchId: string, people: Identity[]): Promise<Roster> {
  const imported = trx
    .selectFrom('imported_customers')
    .selectAll()
    .where('branchId', '=', branchId);
  const roster = new Roster();
  for (const key of ['nameKey', 'numberKey'] as const) {
    const keys = people.map(person => person[key]);
    for (const row of await imported.where(key, 'in', keys).execute()) roster.add(row);
  }
  return roster;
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
  const roster = await importedAmong(trx, branchId, rows.map(identityOf));

  const debts: InvoiceDraft[] = [];
  let added = 0;
  for (const { openingBalance, ...row } of rows) {
    const identity = identityOf(row);
    if (roster.find(identity)) continue;
    roster.add(identity);
    const { firstDueDate = dueDateAfter(today, row.dueDay) } = row;
    const problem = firstDueProblem(firstDueDate, row.dueDay, today);
    if (problem) throw invalidFields({ firstDueDate: problem });

    const facts = { ...row, legacyNumber: row.legacyNumber || null, branchId, firstDueDate };
    const draft = { ...facts, imported: true, pinHash: NO_PIN };
    const customer = await insertCustomer(trx, now, today, draft);
    await trx
      .insertInto('imported_customers')
      .values({ id: customer.id, branchId, ...identity })
      .execute();
    await audit(trx, now, {
      actorId: staff.id,
      action: 'customer.import',
      entityId: customer.id,
      after: {
        ...facts,
        openingBalance,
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
      debts.push({ customer, kind: 'opening', amount: openingBalance, dueDate: today });
    added++;
  }
  await issueInvoices(trx, now, branchId, debts);
  return added;
}

/** Adds customers with their opening balances. Sending the same ones again adds nobody. */
export async function importCustomers(
  { db, clock }: Context,
  staff: StaffCaller,
  { branchId, customers }: ImportCustomersRequest,
): Promise<ImportOutcome> {
  let added = 0;
  for await (const rows of slicesOf(customers, CUSTOMERS_PER_TRANSACTION))
    added += await transact(db, trx => addCustomers(trx, clock.now(), staff, branchId, rows));
  return { added, known: customers.length - added };
}
