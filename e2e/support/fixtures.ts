import { resolve } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { startTestPortal, type TestPortal } from '../../apps/server/test/support/portal';

export const WEB_DIR = resolve(
  process.env.WEB_DIR ?? resolve(import.meta.dirname, '../../dist/web'),
);

interface Fixtures {
  /** For `test.use`: `{ setUp: false }`, `{ now: null }` or other settings in `env`. */
  portalOptions: NonNullable<Parameters<typeof startTestPortal>[0]>;
  /** A real sandbox server of the test's own, which `page.goto('/…')` opens. */
  portal: TestPortal;
  /** A customer who owes 25.00, due in two days. `customer.api` is signed in as them. */
  debtor: { branch: any; customer: any; invoice: any };
}

export const test = base.extend<Fixtures>({
  portalOptions: [{}, { option: true }],

  async portal({ portalOptions }, use) {
    const portal = await startTestPortal({
      ...portalOptions,
      env: { WEB_DIR, ...portalOptions.env },
    });
    await use(portal);
    await portal.stop();
  },

  baseURL: ({ portal }, use) => use(portal.url),

  async debtor({ portal }, use) {
    const branch = await portal.addBranch();
    const customer = await portal.addCustomer(branch);
    await use({ branch, customer, invoice: await portal.addInvoice(customer) });
  },

  // An uncaught error in the page fails whichever test caused it.
  async page({ page }, use) {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
});

export { expect };
