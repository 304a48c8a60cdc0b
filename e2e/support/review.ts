import { expect, type Page } from '@playwright/test';
import { START, type TestPortal } from '../../apps/server/test/support/portal';

/** One pending transfer of 25.00 for each name, a minute apart and in that order. */
export async function queueUp(portal: TestPortal, names: string[], fields: object = {}) {
  const branch = await portal.addBranch();
  const transfers = [];
  for (const [minutes, name] of names.entries()) {
    await portal.setClock(new Date(Date.parse(START) + minutes * 60_000).toISOString());
    const customer = await portal.addCustomer(branch, { name });
    await portal.addInvoice(customer);
    transfers.push({ ...(await portal.addTransfer(customer, fields)), customer, branch });
  }
  return transfers;
}

export const approveButton = (page: Page) =>
  page.getByRole('button', { name: /^Approve( \(A\))?$/ });

/** Waits until this customer's transfer is open and can be decided. */
export async function expectOpen(page: Page, name: string) {
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(approveButton(page)).toBeEnabled();
}

/** The decisions that the page has sent, in order, such as `approve`. */
export function watchDecisions(page: Page) {
  const sent: string[] = [];
  page.on('request', request => {
    const [, decision] = /\/(approve|reject)$/.exec(request.url()) ?? [];
    if (decision) sent.push(decision);
  });
  return sent;
}
