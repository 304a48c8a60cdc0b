import type { Page } from '@playwright/test';
import { minutesAfter } from '../apps/server/src/adapters/clock';
import { CHILE, type Kind, KINDS, startExample } from '../apps/server/test/cards/support/example';
import { START } from '../apps/server/test/support/portal';
import { test as base, expect } from './support/fixtures';
import { button, openHome } from './support/home';
import { heading, paymentsOf, shown } from './support/paying';

const test = base.extend<{ kind: Kind; mock: Awaited<ReturnType<typeof startExample>> }>({
  kind: ['signed-webhook', { option: true }],
  async mock({ kind }, use) {
    const mock = await startExample(kind);
    await use(mock);
    mock.stop();
  },
  portalOptions: ({ mock }, use) => use({ env: { CARD_PROCESSOR: mock.adapterPath() } }),
});

async function enter(page: Page) {
  await button(page, /^Pay .*2,500$/).click();
  await expect(heading(page, 'Mock processor')).toBeVisible();
}

async function giveEmail(page: Page) {
  await button(page, 'Add your details').click();
  await page.getByLabel('E-mail').fill('payer');
  await button(page, 'Save').click();
  await expect(shown(page, /^Enter an e-mail address/)).toBeVisible();
  await page.getByLabel('E-mail').fill('payer@example.com');
  await page.keyboard.press('Enter');
}

for (const kind of KINDS) {
  test.describe(kind, () => {
    test.use({ kind });

    test('declined, abandoned, never returned from, and approved', async ({
      page,
      portal,
      mock,
    }) => {
      const customer = await portal.addCustomer(await portal.addBranch(CHILE));
      await portal.addInvoice(customer);
      await openHome(page, customer);
      await button(page, 'Pay now').click();
      if (kind === 'posted-return') await giveEmail(page);
      await enter(page);
      await button(page, 'Decline').click();
      await expect(heading(page, 'Payment failed')).toBeVisible();

      await button(page, 'Try again').click();
      await enter(page);
      // Back must not land on a page that posts the form again.
      await page.goBack();
      await expect(page).toHaveURL(/\/payments\//);
      const [left] = await paymentsOf(customer);
      await page.goto(`/payments/${left.id}`);
      await expect(button(page, 'Cancel payment')).toBeVisible();
      await portal.setClock(minutesAfter(START as never, 30));
      await expect(shown(page, /^The card page was not completed in time/)).toBeVisible();

      mock.faults.noCallbacks = true;
      await button(page, 'Try again').click();
      await enter(page);
      await button(page, 'Approve').click();
      await expect(heading(page, 'Payment approved')).toBeVisible();

      // The payer's browser sends the same return again.
      const [paid] = await paymentsOf(customer);
      const again = new URL(`/sheet?token=${paid.processorRef}`, mock.url).href;
      await page.goto(again);
      await page.setContent(
        `<form method="post" action="/press"><input name="token" value="${paid.processorRef}"><button>Again</button></form>`,
      );
      await button(page, 'Again').click();
      await expect(heading(page, 'Payment approved')).toBeVisible();
      const labels = (await paymentsOf(customer)).map(({ label }) => label);
      expect(labels).toEqual(['approved', 'cancelled', 'failed']);
    });
  });
}
