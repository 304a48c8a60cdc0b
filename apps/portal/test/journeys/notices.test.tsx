import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { brand } from '../../src/config/brand';
import { systemTray } from '../phone/notifee';
import { call, returningCustomer } from '../support/accounts';
import { openHome, press, restart, returnToApp, see } from '../support/app';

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
