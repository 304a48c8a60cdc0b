import { expect, onTestFinished, vi } from 'vitest';
import { minutesAfter } from '../../../src/adapters/clock';
import type { Db } from '../../../src/db/types';
import { sweepCardPayments } from '../../../src/jobs/card-sweep';
import { checkBooks } from '../../../src/operations/check-books';
import { ok, START, type TestPortal } from '../../support/portal';
import { useDebtor } from '../../support/use-portal';
import { type SignedCallback, useMockProcessor } from './mock-processor';

export async function deliver(portalUrl: string, callback: SignedCallback) {
  return (await fetch(`${portalUrl}/api/card-callback`, { method: 'POST', ...callback })).status;
}

/** The one customer's money, read without asking the processor. The books must balance. */
export async function moneyIn(db: Db) {
  expect(await checkBooks(db)).toEqual([]);
  const payments = await db.selectFrom('payments').selectAll().orderBy('id').execute();
  const receipts = await db.selectFrom('receipts').select('id').execute();
  const notices = await db
    .selectFrom('notifications')
    .select('id')
    .where('kind', '=', 'payment_approved')
    .execute();
  expect(notices).toHaveLength(receipts.length);
  const { balance } = await db.selectFrom('customers').select('balance').executeTakeFirstOrThrow();
  return { balance, payments: payments.map(({ status }) => status), receipts: receipts.length };
}

export const WAITING = { balance: 2500, payments: ['processing'], receipts: 0 };
export const PAID = { balance: 0, payments: ['approved'], receipts: 1 };
export const FAILED = { balance: 2500, payments: ['failed'], receipts: 0 };

/** Makes polls wait for the processor, so that a busy machine cannot cut one short. Gives the undo. */
export function usePatientPolls() {
  const timeout = vi
    .spyOn(AbortSignal, 'timeout')
    .mockImplementation(() => new AbortController().signal);
  const restore = () => timeout.mockRestore();
  onTestFinished(restore);
  return restore;
}

/** What a test does to a customer's card payments, whatever the processor. */
export function cardSteps(portal: TestPortal, customer: any) {
  return {
    limitPolls: usePatientPolls(),
    poll: (id: string) => customer.api.read(`/payments/${id}`),
    cancel: async (id: string) => ok(await customer.api.post(`/payments/${id}/cancel`)),
    money: () => moneyIn(portal.ctx.db),
    alerts: async () => (await portal.owner.read('/card-alerts')).items,
    /** Runs the sweep this many minutes after the test began. */
    async sweepAt(minutes: number) {
      await portal.setClock(minutesAfter(START as never, minutes));
      await sweepCardPayments(portal.ctx);
    },
  };
}

/** A customer who owes 25.00, in a portal whose CARD_PROCESSOR talks to a mock. */
export async function useCardDebtor(exported?: string) {
  const mock = await useMockProcessor();
  const debtor = await useDebtor({ env: { CARD_PROCESSOR: mock.adapterPath(exported) } });
  const { portal, customer, invoice } = debtor;
  const send = (key?: string, invoiceIds = [invoice.id], api = customer.api) =>
    api.post('/payments/card', { invoiceIds }, key && { 'idempotency-key': key });
  return {
    ...debtor,
    ...cardSteps(portal, customer),
    mock,
    send,
    start: async (key?: string) => ok(await send(key)),
    deliver: (callback: SignedCallback) => deliver(portal.url, callback),
  };
}
