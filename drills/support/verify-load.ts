import assert from 'node:assert/strict';
import {
  addDays,
  type Invoice,
  type Payment,
  type PaymentDetail,
  type Report,
  SCHEDULE,
} from '@portal/contract';
import sharp from 'sharp';
import { type Client, client, ok } from '../../apps/server/test/support/client';
import { PIN } from '../../apps/server/test/support/seeding';
import type { Load } from './load';
import { until } from './processes';
import { everyItem, type Provider, signInOwner } from './provider';

/** Every payment was repeated until it was answered, so the two sets must be exactly equal. */
async function verifyPayments(owner: Client, { acknowledged }: Load): Promise<void> {
  const { transfers, approvals, cards, taken } = acknowledged;
  const stored = await everyItem<Payment>(owner, '/payments');
  const expectedIds = new Set([...transfers.keys(), ...cards, ...taken.keys()]);
  assert.deepEqual(new Set(stored.map(payment => payment.id)), expectedIds);

  for (const { id, customerId, amount, label } of stored) {
    const expected = taken.get(id);
    if (!expected) continue;
    const facts = [expected.customerId, expected.amount, expected.label];
    assert.deepEqual([customerId, amount, label], facts, `Payment ${id}`);
  }
  const { currencies }: Report = await owner.read('/report');
  for (const { difference } of currencies) assert.equal(difference, 0, 'The report differs');

  for (const [id, { amount, photoWidth }] of transfers) {
    const payment: PaymentDetail = await owner.read(`/payments/${id}`);
    assert.deepEqual([payment.status, payment.amount], ['approved', amount], `Transfer ${id}`);
    const code = approvals.get(id);
    if (code) assert.equal(payment.receipt?.verificationCode, code, `Receipt of ${id}`);
    const photo = await sharp(await owner.read(`/payments/${id}/photo`)).metadata();
    assert.equal(photo.width, photoWidth, `Photo of ${id}`);
  }
  for (const id of cards) {
    const { status, failureReason } = await until(`card payment ${id} to be decided`, async () => {
      const payment: PaymentDetail = await owner.read(`/payments/${id}`);
      return payment.status === 'processing' ? null : payment;
    });
    // A day can pass before the card is submitted, and the sweep then closes the checkout.
    assert(status === 'approved' || failureReason === 'abandoned', `Card payment ${id} ${status}`);
  }
}

async function verifyInvoices(url: string, owner: Client, load: Load, provider: Provider) {
  const invoices = await everyItem<Invoice>(owner, '/invoices');
  const ids = new Set(invoices.map(invoice => invoice.id));
  for (const id of load.acknowledged.charges) assert(ids.has(id), `Invoice ${id} is lost`);
  const charges = invoices.flatMap(invoice => invoice.description ?? []);
  assert.equal(new Set(charges).size, charges.length, 'A charge is doubled');

  for (const { id, code, nextDueDate } of provider.customers) {
    const monthly = invoices.filter(each => each.customerId === id && each.kind === 'monthly');
    let unbilled = nextDueDate;
    for (const { periodStart, periodEnd } of monthly.reverse()) {
      assert(periodEnd && periodStart === unbilled, `Customer ${id} is misbilled at ${unbilled}`);
      unbilled = addDays(periodEnd, 1);
    }
    const { token } = ok(await client(url).post('/auth/customer', { code, pin: PIN }));
    const { today } = await client(url, token).read('/home');
    const horizon = addDays(today, SCHEDULE.issueDaysBefore);
    assert(unbilled && unbilled > horizon, `Customer ${id} is not billed from ${unbilled}`);
  }
}

/** Stops the load, proves through the API that nothing is lost or doubled, and says what was done. */
export async function verifyLoad(url: string, load: Load, provider: Provider): Promise<string> {
  await load.stop();
  const owner = await signInOwner(url);
  await verifyPayments(owner, load);
  await verifyInvoices(url, owner, load, provider);
  const { transfers, cards, charges, taken } = load.acknowledged;
  assert(cards.size > 0, 'The load made no card payment');
  assert(taken.size > 0, 'The load took nothing at the counter');
  return `${transfers.size} approved transfers, ${taken.size} payments by staff, ${cards.size} card payments, ${charges.size} charges, ${load.days} days billed, ${load.unanswered} calls unanswered`;
}
