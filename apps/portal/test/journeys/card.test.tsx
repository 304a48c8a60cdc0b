import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { returningCustomer } from '../support/accounts';
import { findWebView, openHome, press, see } from '../support/app';
import { fetchFromPortal } from '../support/server';

async function openCheckout() {
  const customer = await returningCustomer();
  await openHome(customer);
  await press('Pay now');
  await press('Pay $25.00');
  const webView = await findWebView();
  // Opening the sheet stops the stand-in from confirming by itself.
  await fetchFromPortal(webView.props.source.uri);
  return { customer, webView };
}

/** Submits the stand-in's sheet, and reports its redirect as each system's WebView does. */
async function payWith(card: string) {
  const { props } = await findWebView();
  const reply = await fetchFromPortal(props.source.uri, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `card=${card}`,
  });
  const url = new URL(reply.headers.get('location')!, props.source.uri).href;
  act(() => {
    if (Platform.OS === 'ios') expect(props.onShouldStartLoadWithRequest({ url })).toBe(false);
    else props.onNavigationStateChange({ url });
  });
}

it('pays in the WebView, and follows the payment until it is approved', async () => {
  const { customer, webView } = await openCheckout();
  const bankStep = { url: 'https://bank.example/3ds?next=/payments/1' };
  expect(webView.props.onShouldStartLoadWithRequest(bankStep)).toBe(true);
  await payWith('approve');
  await see('Payment approved');
  expect(screen.UNSAFE_queryByType('WebView' as never)).toBeNull();
  expect(await customer.payments()).toMatchObject([{ method: 'card', status: 'approved' }]);
});

it('gives the reason for a decline, and a way on', async () => {
  await openCheckout();
  await payWith('decline');
  await see('Your bank declined the card. Nothing was charged.');
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('approves nothing when the page is closed, and lets the customer continue', async () => {
  const { customer, webView } = await openCheckout();
  fireEvent(webView, 'requestClose');
  await see('Left the card page before paying?');
  expect(await customer.payments()).toMatchObject([{ status: 'processing' }]);
  await press('Continue');
  await payWith('approve');
  await see('Payment approved');
  expect(await customer.payments()).toHaveLength(1);
});
