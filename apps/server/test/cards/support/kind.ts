import { onTestFinished } from 'vitest';
import { deliver } from '../../../assets/card-examples/mocks/server.mjs';
import { ok } from '../../support/client';
import { usePortal } from '../../support/use-portal';
import { cardSteps } from './checkout';
import { CHILE, type Kind, startExample } from './example';

export const EMAIL = 'payer@example.com';

export async function useExample(kind: Kind) {
  const mock = await startExample(kind);
  onTestFinished(mock.stop);
  return mock;
}

/** Sends a payer's browser to the portal, and gives where the portal sends it on to. */
export async function comeBack({ to, method, query, body }: any) {
  const form = { body, headers: { 'content-type': 'application/x-www-form-urlencoded' } };
  const options = { method, redirect: 'manual', ...(method === 'POST' && form) } as const;
  const reply = await fetch(`${to}?${query}`, options);
  await reply.arrayBuffer();
  return reply.headers.get('location') ?? new URL(to).pathname;
}

/** A customer who owes 2,500 pesos, in a portal that uses one of the example adapters. */
export async function useKind(kind: Kind, exported?: string) {
  const mock = await useExample(kind);
  const portal = await usePortal({ env: { CARD_PROCESSOR: mock.adapterPath(exported) } });
  const branch = await portal.addBranch(CHILE);
  const customer = await portal.addCustomer(branch);
  const invoice = await portal.addInvoice(customer);
  const send = (body: object = {}) =>
    customer.api.post('/payments/card', { invoiceIds: [invoice.id], email: EMAIL, ...body });
  const start = async () => ok(await send());
  const press = ({ processorRef }: any, card: string) =>
    mock.press(mock.orders.get(processorRef), card);
  return {
    ...cardSteps(portal, customer),
    ...{ portal, owner: portal.owner, branch, customer, invoice, mock, send, start, press },
    /** Presses a button on the sheet, after which the callback and the payer both arrive. */
    async finish(payment: any, card = 'approve') {
      const { callback, returned } = press(payment, card);
      if (callback) await deliver(callback);
      return comeBack(returned);
    },
  };
}
