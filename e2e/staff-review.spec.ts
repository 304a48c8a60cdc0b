import { statement, tableCalls } from '../apps/server/test/spreadsheets/support';
import { samplePhoto } from '../apps/server/test/support/seeding';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { approveButton, expectOpen, queueUp, watchDecisions } from './support/review';
import {
  DESK,
  dialog,
  expectError,
  expectRow,
  field,
  fill,
  openStaff,
  press,
  shown,
} from './support/staff';

test.describe('at a desk', () => {
  test.use(DESK);

  test('a typed reason is required, and is not lost to a stray Escape', async ({
    page,
    portal,
  }) => {
    const [transfer] = await queueUp(portal, ['Corner Bakery']);
    await openStaff(page, portal.owner, '/review');
    await expectOpen(page, 'Corner Bakery');
    await expectAccessible(page);
    await press(page, 'Reject (R)');
    await press(dialog(page), 'Reject');
    await expectError(page, 'Another reason', 'Give a reason.');
    await expectAccessible(page);

    await field(page, 'Another reason').fill('Sent to a closed account');
    await page.keyboard.press('Escape');
    await press(page, 'Keep editing');
    await press(dialog(page), 'Reject');
    await expect(shown(page, 'Nothing to review')).toBeVisible();
    expect(await portal.owner.read(`/payments/${transfer.id}`)).toMatchObject({
      status: 'rejected',
      rejectionReason: 'Sent to a closed account',
    });
  });

  test('the second of two reviewers is told who did what', async ({ page, portal }) => {
    const [first, second] = await queueUp(portal, ['Corner Bakery', 'Hill School', 'River Clinic']);
    const admin = await portal.addAdmin([first.branch]);
    await openStaff(page, portal.owner, '/review');
    await expectOpen(page, 'Corner Bakery');
    await page.route('**/approve', async route => {
      await admin.api.post(`/payments/${first.id}/reject`, { reason: 'Not at the bank' });
      await route.continue();
    });
    await approveButton(page).click();
    await expect(shown(page, 'Sample Admin already rejected this payment.')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Corner Bakery' })).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Go on to the next');

    // A transfer that is decided elsewhere while it is open stays in place and says so.
    await expectOpen(page, 'Hill School');
    await admin.api.post(`/payments/${second.id}/approve`);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await expect(shown(page, 'Sample Admin already approved this payment.')).toBeVisible();
    const sent = watchDecisions(page);
    await page.keyboard.press('a');
    await press(page, 'Go on to the next');
    await expectOpen(page, 'River Clinic');
    expect(sent).toEqual([]);
  });

  test('flags link to the other payment and block nothing', async ({ page, portal }) => {
    const same = { bankReference: 'TRX 804211', photo: await samplePhoto() };
    const [bakery, school] = await queueUp(portal, ['Corner Bakery', 'Hill School'], same);
    await portal.addTransfer(bakery.customer, { bankReference: 'trx804211' });
    await openStaff(page, portal.owner, '/review');
    await expectOpen(page, 'Corner Bakery');
    await expect(button(page, /possible duplicate/)).toHaveCount(3);
    await expect(button(page, /^Same reference and amount as a payment on Jan 6/)).toBeVisible();
    await expect(button(page, /^Hill School gave the same reference/)).toBeVisible();
    await expectAccessible(page);

    await button(page, /^Hill School sent the same photo/).click();
    await expect(page).toHaveURL(`/staff/payments/${school.id}`);
    await expect(page.getByRole('img', { name: 'Receipt photo' })).toBeVisible();
    await page.goBack();
    await expectOpen(page, 'Corner Bakery');
    await approveButton(page).click();
    await expect(shown(page, 'Approved $25.00 from Corner Bakery')).toBeVisible();
  });

  test('a different amount needs a reason, and a second yes when it is higher', async ({
    page,
    portal,
  }) => {
    const [lower, higher] = await queueUp(portal, ['Corner Bakery', 'Hill School']);
    const sent = watchDecisions(page);
    await openStaff(page, portal.owner, '/review');
    await expectOpen(page, 'Corner Bakery');
    await page.keyboard.press('d');
    await expect(field(page, 'Amount received (USD)')).toBeFocused();
    await expect(field(page, 'Amount received (USD)')).toBeEmpty();
    await fill(page, { 'Amount received (USD)': '1,250' });
    await press(dialog(page), 'Approve');
    await expectError(page, 'Amount received (USD)', /could mean 1250 or 1\.25/);
    await expectError(page, 'Reason', 'Give a reason.');
    await fill(page, { 'Amount received (USD)': '23,50', Reason: 'Bank fee' });
    await press(page, 'Approve $23.50');

    await expectOpen(page, 'Hill School');
    await press(page, 'Different amount (D)');
    await fill(page, { 'Amount received (USD)': '52', Reason: 'Typed backwards' });
    await field(page, 'Reason').press('Enter');
    await expect(shown(page, /^\$52\.00 is more than the \$25\.00/)).toBeVisible();
    await field(page, 'Reason').press('Enter');
    await expectAccessible(page);
    expect(sent).toHaveLength(1);
    await press(page, 'Yes, approve $52.00');
    await expect(shown(page, 'Nothing to review')).toBeVisible();
    expect(await portal.owner.read(`/payments/${lower.id}`)).toMatchObject({
      amount: 2350,
      claimedAmount: 2500,
      adjustmentReason: 'Bank fee',
    });
    expect((await portal.owner.read(`/payments/${higher.id}`)).amount).toBe(5200);
  });

  test('the service is set to active only when the box is ticked', async ({ page, portal }) => {
    const [cut, suspended] = await queueUp(portal, ['Corner Bakery', 'Hill School']);
    await portal.owner.patch(`/customers/${cut.customerId}`, { serviceStatus: 'cut_off' });
    await portal.owner.patch(`/customers/${suspended.customerId}`, { serviceStatus: 'suspended' });
    await portal.setClock('2027-02-14T15:00:00Z');
    await openStaff(page, portal.owner, '/review');
    await expectOpen(page, 'Corner Bakery');
    const box = page.getByRole('checkbox', { name: 'Also set the service to active' });
    await expect(box).not.toBeChecked();
    await expect(box).toContainText('Reconnecting bills a further $11.29');
    await page.keyboard.press('s');
    await expect(box).toBeChecked();
    await page.keyboard.press('a');

    await expectOpen(page, 'Hill School');
    await expect(box).not.toBeChecked();
    await page.keyboard.press('a');
    await expect(shown(page, 'Nothing to review')).toBeVisible();
    const { items } = await portal.owner.read('/customers');
    expect(items).toMatchObject([
      { serviceStatus: 'active', balance: 1129 },
      { serviceStatus: 'suspended' },
    ]);
  });

  test("a customer's second transfer shows what the first one left", async ({
    page,
    portal,
    debtor,
  }) => {
    await portal.addTransfer(debtor.customer, { amount: 1000 });
    await portal.setClock('2027-01-06T16:00:00Z');
    await portal.addTransfer(debtor.customer, { amount: 2000 });
    await openStaff(page, portal.owner, '/review');
    await expect(shown(page, '$15.00 less than the invoice')).toBeVisible();
    await expectRow(page, 'Balance after approval', '$15.00');
    await approveButton(page).click();
    await expect(shown(page, '$5.00 more than the invoice')).toBeVisible();
    await expectRow(page, 'Balance after approval', '$5.00 in credit');
  });

  test('a decision that fails offline stays open and can be repeated', async ({ page, portal }) => {
    await queueUp(portal, ['Corner Bakery']);
    await openStaff(page, portal.owner, '/review');
    await expectOpen(page, 'Corner Bakery');
    await page.context().setOffline(true);
    await approveButton(page).click();
    await expect(shown(page, "You're offline. Try again.")).toBeVisible();
    await page.context().setOffline(false);
    await approveButton(page).click();
    await expect(shown(page, 'Nothing to review')).toBeVisible();
  });
});

test('on a phone, each decision leads to the next transfer', async ({ page, portal }) => {
  const [first, second] = await queueUp(portal, ['Corner Bakery', 'Hill School']);
  await openStaff(page, portal.owner);
  await button(page, /^Pending payments 2/).click();
  await expect(button(page, /\$25\.00/)).toHaveText([/^Corner Bakery/, /^Hill School/]);
  await expectAccessible(page);
  await button(page, /^Corner Bakery/).click();
  await expectOpen(page, 'Corner Bakery');
  await expect(shown(page, 'Matches the invoice')).toBeVisible();
  await expectAccessible(page);
  await approveButton(page).dblclick();

  await expectOpen(page, 'Hill School');
  await expect(page).toHaveURL(`/staff/review/${second.id}`);
  await press(page, 'Reject');
  await press(page, 'The receipt photo cannot be read.');
  await expect(shown(page, 'Nothing to review')).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Review', exact: true })).toBeVisible();
  expect((await portal.owner.read(`/payments/${first.id}`)).status).toBe('approved');
  expect((await portal.owner.read(`/payments/${second.id}`)).status).toBe('rejected');
});

test('on a phone, Approve waits for a photo that lies below the fold', async ({ page, portal }) => {
  const [{ id, branch, bankReference }] = await queueUp(portal, ['Corner Bakery']);
  await tableCalls(portal.owner, branch).upload(statement(`2027-01-06,${bankReference},25.00`));
  await page.setViewportSize({ width: 375, height: 667 });
  await openStaff(page, portal.owner, `/review/${id}`);
  await expect(shown(page, 'Exact match')).toBeVisible();
  await expect(button(page, /^Reject$/)).toBeEnabled();
  await expect(approveButton(page)).toBeDisabled();
  await press(page, 'See the photo to approve');
  await expect(approveButton(page)).toBeEnabled();
  await expect(page.getByRole('img', { name: 'Receipt photo' })).toBeInViewport({ ratio: 0.5 });
});
