import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { storageKey } from '../../src/config/storage-keys';
import { systemTray } from '../phone/notifee';
import { call, PIN, returningCustomer } from '../support/accounts';

// The only test in its file, because the app's modules must load after the tap.
it('opens the payment of a notice that was tapped while the app was closed', async () => {
  const customer = await returningCustomer();
  const { id } = await customer.sendTransfer();
  await call(`/payments/${id}/reject`, { reason: 'The photo is blurred' });
  const session = await call('/auth/customer', { code: customer.code, pin: PIN });
  await AsyncStorage.setItem(storageKey('session'), JSON.stringify(session));

  // Android reports the tap as the initial notification. iOS, with scenes, sends only an event.
  const notification = { id: 'tapped', data: { route: `/payments/${id}` } };
  if (Platform.OS === 'android') systemTray.launchedBy = notification;
  const { launch, press, see } = await import('../support/app');
  await import('../../src/platform/push');
  if (Platform.OS === 'ios') systemTray.tap(notification);
  launch();

  await see('Reason: The photo is blurred');
  await press('Back');
  expect(await screen.findByTestId('balance')).toHaveTextContent('$25.00');
});
