import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { ok, START, startTestPortal, type TestPortal } from '../support/portal';

let portal: TestPortal;
const ids: Record<string, string> = {};

beforeAll(async () => {
  portal = await startTestPortal();
  const { owner } = portal;
  const branch = await portal.addBranch();
  const debtor = await portal.addCustomer(branch);
  const creditor = await portal.addCustomer(branch);

  const january = { periodStart: '2027-01-07', periodEnd: '2027-01-27' };
  const paid = await portal.addInvoice(debtor, january);
  const payment = await portal.addApprovedTransfer(debtor);
  const open = await portal.addInvoice(debtor, {
    periodStart: '2027-01-28',
    periodEnd: '2027-02-27',
  });
  const bounced = await portal.addApprovedTransfer(debtor, { amount: 1000 });
  const reversal = { reason: 'Bounced', reversePayment: true };
  ok(await owner.post(`/receipts/${bounced.receipt.id}/void`, reversal));
  const pending = await portal.addTransfer(debtor);
  const card = ok(await debtor.api.post('/payments/card', { invoiceIds: [open.id] }));
  // An opened sheet waits for a card, and does not confirm by itself.
  await fetch(card.checkoutUrl);

  const voided = await portal.addInvoice(creditor);
  const credit = await portal.addApprovedTransfer(creditor);
  ok(await owner.post(`/invoices/${voided.id}/void`, { reason: 'Issued by mistake' }));

  const records = {
    branch,
    debtor,
    creditor,
    paid,
    open,
    voided,
    payment,
    bounced,
    pending,
    card,
    credit,
  };
  for (const [name, { id }] of Object.entries(records)) ids[name] = id;
});
afterAll(() => portal.stop());

test('books with part payments, credit, a void and a reversal are sound', async () => {
  expect(await checkBooks(portal.ctx.db)).toEqual([]);
});

// prettier-ignore
test.each([
  ['invoices', 'id', 'open', 'remaining', 2400, 'open', 'remaining is 2400, but should be 2500'],
  ['invoices', 'id', 'paid', 'amount', 2000, 'paid', '2500 is applied to it, but it is for 2000'],
  ['allocations', 'invoiceId', 'voided', 'undoneAt', null, 'voided', 'but it is void'],
  ['credits', 'id', 'credit', 'unspent', 2000, 'credit', '0 is applied, 0 is refunded and 2000 is left'],
  ['payments', 'id', 'payment', 'status', 'rejected', 'payment', 'it brought 0'],
  ['credits', 'id', 'payment', 'unspent', 5, 'debtor', '5 is credit while 2500 is owed'],
  ['payments', 'id', 'pending', 'receiptPhotoKey', null, 'pending', 'transfer with no photo'],
  ['payments', 'id', 'payment', 'method', 'card', 'payment', 'card payment with no capture'],
  ['payments', 'id', 'card', 'status', 'failed', 'card', 'still holds invoice'],
  ['customers', 'id', 'creditor', 'balance', 0, 'creditor', 'is 0, but should be -2500'],
  ['customers', 'id', 'debtor', 'oldestDueDate', null, 'debtor', 'none, but should be 2027-01-08'],
  ['invoices', 'id', 'paid', 'currency', 'EUR', 'Allocation', 'mixes customers or currencies'],
  ['receipts', 'paymentId', 'payment', 'voidedAt', START, 'payment', '0 valid receipts, but should have 1'],
  ['receipts', 'paymentId', 'bounced', 'voidedAt', null, 'bounced', '1 valid receipts, but should have 0'],
  ['invoices', 'id', 'open', 'sequence', 9, 'branch', 'invoice numbers 2 to 2 are missing'],
  ['receipts', 'paymentId', 'credit', 'sequence', 4, 'branch', 'receipt number 4 is ahead'],
  ['invoices', 'id', 'paid', 'periodEnd', '2027-01-28', 'open', 'also bills 2027-01-28'],
])('a change to %s (%s of %s) in %s is named', async (table, key, record, column, value, named, words) => {
  const { db } = portal.ctx;
  const row = sql`where ${sql.ref(key)} = ${ids[record]}`;
  const set = (to: unknown) => sql`update ${sql.table(table)} set ${sql.ref(column)} = ${to} ${row}`.execute(db);
  const { rows } = await sql<any>`select * from ${sql.table(table)} ${row}`.execute(db);

  await set(value);
  const problems = await checkBooks(db);
  await set(rows[0][column]);

  expect(problems.filter(line => line.includes(ids[named] ?? named)).join('\n')).toContain(words);
});
