import { expect } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { type Client, ok } from '../support/client';
import type { TestPortal } from '../support/portal';
import { transferForm } from '../support/seeding';

/** Sends Record payment, for 25.00 in cash unless the fields say otherwise, and gives the reply. */
export function sendRecord(
  staff: Client,
  customer: { id: string },
  { parts, ...fields }: Record<string, any> = {},
  headers?: Record<string, string>,
) {
  const defaults = { customerId: customer.id, method: 'cash', amount: 2500 };
  const form = transferForm({
    ...defaults,
    parts: parts ? JSON.stringify(parts) : null,
    ...fields,
  });
  return staff.post('/payments/record', form, headers);
}

export async function record(...call: Parameters<typeof sendRecord>) {
  return ok(await sendRecord(...call));
}

export async function balancesOf({ owner }: TestPortal, ...customers: { id: string }[]) {
  const read = await Promise.all(customers.map(({ id }) => owner.read(`/customers/${id}`)));
  return read.map(customer => customer.balance);
}

export async function expectSoundBooks({ ctx }: TestPortal) {
  expect(await checkBooks(ctx.db)).toEqual([]);
}
