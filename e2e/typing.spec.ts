import { busyOffice } from './support/busy-office';
import { expect, test } from './support/fixtures';
import { approveButton, expectOpen, queueUp } from './support/review';
import { signIn } from './support/sign-in';
import { DESK, dialog, field, openStaff, press, shown } from './support/staff';
import { sentences, typeSentence, watchWrites, withoutPause } from './support/typing';

test.use(DESK);

const NAMES = ['Corner Bakery', 'Hill School', 'River Clinic'];

test('sentences typed at the review desk decide nothing', async ({ page, portal }) => {
  await queueUp(portal, NAMES);
  const writes = watchWrites(page);
  await page.clock.install();
  await openStaff(page, portal.owner, '/review');

  for (const reason of ['Wrong amount', '14 days ago a bank said no']) {
    await expectOpen(page, 'Corner Bakery');
    await typeSentence(page, `r${reason}`);
    await expect(field(page, 'Another reason')).toHaveValue(reason);
    await withoutPause(page, async () => {
      await press(dialog(page), 'Cancel');
      await page.keyboard.press('a');
    });
  }

  await expectOpen(page, 'Corner Bakery');
  await typeSentence(page, 'a bank said no');
  await expect(shown(page, /^That looked like typing/)).toBeVisible();
  await expectOpen(page, 'Corner Bakery');

  for (const sentence of sentences(13, 8)) {
    await expect(approveButton(page)).toBeEnabled();
    await approveButton(page).focus();
    await typeSentence(page, sentence);
    if (await dialog(page).count()) await press(dialog(page), 'Cancel');
  }
  expect(writes).toEqual([]);
});

test('a double click on a dialog stays in the dialog', async ({ page, portal }) => {
  await queueUp(portal, NAMES);
  await openStaff(page, portal.owner, '/review');
  await expectOpen(page, 'Corner Bakery');
  await page.getByRole('button', { name: 'Reject (R)' }).dblclick();
  await expect(dialog(page)).toBeVisible();

  // The first click, on the backdrop, closes the dialog over this row.
  const row = (await page.getByText('Hill School').first().boundingBox())!;
  await page.mouse.dblclick(row.x + 5, row.y + 5);
  await expect(dialog(page)).toBeHidden();
  await expectOpen(page, 'Corner Bakery');
});

test('a doubled Enter does not submit the dialog that it opened', async ({ page, portal }) => {
  await busyOffice(portal);
  const writes = watchWrites(page);
  await page.clock.install();
  await openStaff(page, portal.owner, '/service');
  await page.getByRole('button', { name: 'Suspend 1' }).focus();
  await withoutPause(page, async () => {
    await page.keyboard.press('Enter');
    await expect(dialog(page).getByRole('textbox')).toBeFocused();
    await page.keyboard.press('Enter');
  });
  await press(dialog(page), 'Cancel');
  expect(writes).toEqual([]);
});

type Office = Awaited<ReturnType<typeof busyOffice>>;

/** Each page, and the ways from it to a dialog. A way with no step types at the page itself. */
const WAYS: Record<string, (office: Office) => [path: string, ...ways: (string | RegExp)[][]][]> = {
  "a customer's record": ({ late, paid, invoice, payment }) => [
    [`/customers/${late.id}`, [], ['Change status'], ['Reset PIN'], ['Promise to pay']],
    [`/customers/${paid.id}`, ['Credits', 'Give credit'], ['Refund']],
    [`/customers/${late.id}/payment`, []],
    [`/invoices/${invoice.id}`, ['Void invoice']],
    [
      `/payments/${payment.id}`,
      ['Void receipt'],
      ['Move to another customer'],
      ['Reverse payment'],
    ],
  ],
  "the office's lists": ({ admin, transfer }) => [
    [`/review/${transfer.id}`, ['Different amount (D)'], [/^Split/]],
    ['/statements', [], [/^Approve 1 match/], [/Not claimed/, /Counter deposit/]],
    ['/service', [], ['Suspend 1']],
    ['/routers', ['Make a key'], ['Revoke']],
    ['/import', [/^New slip/]],
    [`/accounts/${admin.id}`, ['Reset password']],
    ['/more', ['Sign out']],
  ],
};

for (const [area, waysIn] of Object.entries(WAYS)) {
  test(`sentences typed at the dialogs of ${area} change nothing`, async ({ page, portal }) => {
    const pages = waysIn(await busyOffice(portal));
    const writes = watchWrites(page);
    const supply = sentences(21, 40);
    await page.clock.install();
    await signIn(page, portal.owner.token);
    const main = page.getByRole('main');
    const control = (name: string | RegExp) =>
      main.getByRole('button', { name, exact: true }).or(main.getByRole('tab', { name }));

    for (const [path, ...ways] of pages) {
      await page.goto(`/staff${path}`);
      for (const way of ways) {
        const sentence = supply.pop()!;
        if (!way.length) {
          // The last button that names a figure is the one that decides.
          await main.getByRole('button', { name: /\d/ }).last().focus();
          await typeSentence(page, sentence);
          await expect(dialog(page)).toBeHidden();
          continue;
        }
        for (const name of way) await control(name).click();
        await expect(dialog(page)).toBeVisible();
        await typeSentence(page, sentence);
        const first = dialog(page).locator('input:not([type=date]), textarea').first();
        if (await first.count()) await expect(first, `${way}`).toHaveValue(sentence);
        const leave = dialog(page).getByRole('button', { name: /^(Close|Cancel)$/ });
        await leave.last().click();
      }
      expect(writes, path).toEqual([]);
    }
  });
}
