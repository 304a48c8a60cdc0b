import { ok } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button, openHome } from './support/home';
import { installTray } from './support/tray';

test('Acceptance check 10: one reminder three days before, and none with nothing owed', async ({
  page,
  portal,
}) => {
  const branch = await portal.addBranch();
  const [owing, paid] = [await portal.addCustomer(branch), await portal.addCustomer(branch)];
  for (const customer of [owing, paid])
    await portal.addInvoice(customer, { dueDate: '2027-01-09' });
  await portal.addApprovedTransfer(paid);
  for (let run = 0; run < 2; run++) ok(await portal.owner.post('/sandbox/jobs'));

  const remindersOf = async (customer: any) =>
    (await customer.api.read('/notifications')).items.filter(
      (notice: any) => notice.kind === 'reminder',
    );
  expect(await remindersOf(paid)).toEqual([]);
  const [reminder, ...others] = await remindersOf(owing);
  expect(others).toEqual([]);

  const shown = await installTray(page, 'granted');
  await openHome(page, owing);
  await expect.poll(shown).toContain(reminder.title);
  await page.getByRole('tab', { name: /Inbox/ }).click();
  await expect(button(page, reminder.title)).toHaveCount(1);
  await expect(button(page, reminder.title)).toContainText('$25.00');
});

test('an approval is shown once, and tapping it opens the payment', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  ok(await customer.api.post('/notifications/read', {}));
  const transfer = await portal.addTransfer(customer);
  const shown = await installTray(page, 'default');
  const registered = page.waitForResponse('**/api/devices');
  await openHome(page, customer);
  expect((await registered).request().postDataJSON()).toMatchObject({ platform: 'web' });
  await button(page, /Turn on notifications/).click();
  await expect(button(page, /Turn on notifications/)).toHaveCount(0);

  ok(await portal.owner.post(`/payments/${transfer.id}/approve`));
  for (let read = 0; read < 2; read++) {
    const polled = page.waitForResponse('**/api/notifications?*');
    await button(page, /^Refresh/).click();
    await polled;
  }
  await expect.poll(shown).toEqual([expect.stringMatching(/approved/i)]);

  await page.evaluate(() => (Notification as any).shown[0].onclick());
  await expect(page).toHaveURL(`/payments/${transfer.id}`);
  await expect.poll(async () => (await customer.api.read('/home')).unreadCount).toBe(0);
});

test('with notifications denied, Home says so and the inbox still fills', async ({
  page,
  portal,
  debtor,
}) => {
  await portal.addApprovedTransfer(debtor.customer);
  const shown = await installTray(page, 'denied');
  await openHome(page, debtor.customer);
  await expect(page.getByText(/^Notifications are off/)).toBeVisible();

  await page.getByRole('tab', { name: 'Inbox (2)' }).click();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(2);
  await expectAccessible(page);
  await button(page, debtor.invoice.number).click();
  await expect(page).toHaveURL(`/invoices/${debtor.invoice.id}`);
  await button(page, 'Back').click();
  await expect(page.getByText('1 unread')).toBeVisible();
  await button(page, 'Mark all as read').click();
  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  expect(await shown()).toEqual([]);
});
