import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import '../../src/background';
import { brand } from '../../src/config/brand';
import { storageKey } from '../../src/config/storage-keys';
import { POLL_MS } from '../../src/hooks/use-read';
import { readStored } from '../../src/platform/storage';
import { backgroundTasks } from '../phone/background';
import { network } from '../phone/network';
import { systemTray } from '../phone/notifee';
import { call, PIN, returningCustomer } from '../support/accounts';
import { launch, openHome, press, restart, returnToApp, see } from '../support/app';

const shownFor = (paymentId: string) =>
  systemTray.shown.filter(notice => notice.data?.route === `/payments/${paymentId}`);

it('shows an approval once, and a tap opens the payment and marks it read', async () => {
  const customer = await returningCustomer();
  const { id } = await customer.sendTransfer();
  await openHome(customer);
  await call(`/payments/${id}/approve`, {});
  await returnToApp();
  await waitFor(() => expect(shownFor(id)).toHaveLength(1));

  const unread = await customer.unreadCount();
  act(() => systemTray.tap(shownFor(id)[0]!));
  await see('Receipt issued');
  await waitFor(async () => expect(await customer.unreadCount()).toBe(unread - 1));
  expect(shownFor(id)).toHaveLength(1);
});

it('fills the inbox and shows a banner on Home when notifications are denied', async () => {
  Object.assign(systemTray, { permission: 'unasked', answer: 'denied' });
  const customer = await returningCustomer();
  const { id } = await customer.sendTransfer();
  await call(`/payments/${id}/reject`, { reason: 'The photo is blurred' });
  await openHome(customer);
  await press(/^Turn on notifications/);
  await see(/^Notifications are off/);
  await press(/^Inbox/, 'tab');
  await press(/Payment rejected/);
  await see('Reason: The photo is blurred');
  expect(systemTray.shown).toEqual([]);
});

it('schedules reminders as soon as notifications are allowed from Home', async () => {
  systemTray.permission = 'unasked';
  const customer = await returningCustomer();
  await openHome(customer);
  await press(/^Turn on notifications/);
  await waitFor(() => expect(systemTray.alarms.has(`${customer.dueDate}:1`)).toBe(true), {
    // Before Home's next poll could do it.
    timeout: POLL_MS / 2,
  });
});

it('while closed, hears of an approval and an outage, and of the end of its sign-in', async () => {
  const customer = await returningCustomer();
  const { id } = await customer.sendTransfer();
  await openHome(customer);
  await waitFor(() => expect(backgroundTasks.registered.size).toBe(1));
  await waitFor(() => expect(systemTray.alarms.has(`${customer.dueDate}:1`)).toBe(true));
  screen.unmount();

  await call(`/payments/${id}/approve`, {});
  await call('/outages', { branchId: customer.branchId, message: 'A fibre was cut' });
  await backgroundTasks.run();
  await backgroundTasks.run();
  expect(shownFor(id)).toHaveLength(1);
  expect(systemTray.shown.filter(({ body }) => body?.includes('A fibre was cut'))).toHaveLength(1);
  expect(systemTray.alarms.has(`${customer.dueDate}:1`)).toBe(false);

  const { token } = await call('/auth/customer', { code: customer.code, pin: PIN });
  await call('/auth/pin', { currentPin: PIN, newPin: '7305' }, token);
  await backgroundTasks.run();
  expect(systemTray.shown.map(({ title }) => title)).toEqual(['Sign in again']);
  expect([systemTray.alarms.size, backgroundTasks.registered.size]).toEqual([0, 0]);
  network.online = false;
  launch();
  await waitFor(async () => expect(await readStored(storageKey('session'))).toBeUndefined());
});

it.each([`${brand.serverUrl}/`, `${brand.appId}://`])(
  'opens a link that starts %s',
  async prefix => {
    const customer = await returningCustomer();
    await openHome(customer);
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce(`${prefix}invoices/${customer.invoiceId}`);
    restart();
    expect(await screen.findByRole('button', { name: 'Download PDF' })).toBeOnTheScreen();
  },
);
