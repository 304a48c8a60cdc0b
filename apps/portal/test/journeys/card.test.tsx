import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { navigate, request } from '../phone/webview';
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
  navigate(url, 'POST');
}

it('pays in the WebView, and follows the payment until it is approved', async () => {
  const { customer } = await openCheckout();
  expect(navigate('https://bank.example/3ds?next=/payments/1')).toBe(true);
  await payWith('approve');
  await see('Payment approved');
  expect(screen.UNSAFE_queryByType('WebView' as never)).toBeNull();
  expect(await customer.payments()).toMatchObject([{ method: 'card', status: 'approved' }]);
});

it("lets the bank's frames load, and hands its app's links to the system", async () => {
  await openCheckout();
  for (const frame of [
    'about:srcdoc',
    'about:blank',
    'data:text/html,3ds',
    'blob:https://bank.example/1',
  ])
    expect([frame, request(frame, { isTopFrame: false })]).toEqual([frame, true]);
  for (const url of [
    'file:///data/token',
    'content://contacts/1',
    'intent:///etc#Intent;scheme=file;end',
  ])
    expect(request(url)).toBe(false);
  if (Platform.OS === 'ios') expect(request('data:text/html,a false page')).toBe(false);
  const openURL = jest.mocked(Linking.openURL).mockResolvedValue(true);
  expect(openURL).not.toHaveBeenCalled();

  expect(request('samplebank://confirm/1')).toBe(false);
  expect(request('intent://confirm/2#Intent;scheme=samplebank;package=com.example;end')).toBe(
    false,
  );
  expect(openURL.mock.calls).toEqual([['samplebank://confirm/1'], ['samplebank://confirm/2']]);
  openURL.mockRejectedValue(new Error('No activity found'));
  request('otherbank://confirm');
  await see(/an app that is not on this phone/);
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
