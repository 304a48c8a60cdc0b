import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { network } from '../phone/network';
import { systemTray } from '../phone/notifee';
import { call, newCustomer, PIN, returningCustomer } from '../support/accounts';
import { launch, openHome, press, restart, returnToApp, see, signIn, type } from '../support/app';

it('makes a new customer replace the one-time PIN, and then shows their figures', async () => {
  const { code, oneTimePin } = await newCustomer();
  launch();
  await signIn(code.toLowerCase(), oneTimePin);
  await type('New PIN', PIN);
  expect(screen.getByLabelText('New PIN')).toHaveProp('inputMode', 'numeric');
  await type('Repeat the new PIN', PIN);
  await press('Save PIN');

  expect(await screen.findByTestId('balance')).toHaveTextContent('$25.00');
  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect(screen.getByText('Fibre 100 · 100 Mbps')).toBeOnTheScreen();
  expect(screen.getByText('Due in 2 days')).toBeOnTheScreen();
});

it('opens on the saved Home when started offline, and recovers', async () => {
  await openHome(await returningCustomer());
  network.online = false;
  restart();
  await see(/^Offline\. Last updated today/);
  expect(screen.getByTestId('balance')).toHaveTextContent('$25.00');

  network.online = true;
  await returnToApp();
  await waitFor(() => expect(screen.queryByText(/^Offline/)).toBeNull());
});

it('forgets the account and its reminders when the server ends the sign-in', async () => {
  const customer = await returningCustomer();
  await openHome(customer);
  await waitFor(() => expect(systemTray.alarms.has(`${customer.dueDate}:0`)).toBe(true));

  await call(`/customers/${customer.id}/reset-pin`, {});
  await returnToApp();
  await see('Your sign-in has ended. Please sign in again.');
  await waitFor(() => expect(systemTray.alarms.size).toBe(0));
  const saved = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(saved)).not.toContain('Sample Customer');
});
