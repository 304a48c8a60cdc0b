import { fireEvent, screen } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import { navigate } from '../phone/webview';
import { returningCustomer } from '../support/accounts';
import { findWebView, openHome, press, see, type } from '../support/app';
import { fetchFromPortal } from '../support/server';

const { startServer } = require('../support/server-start');

const RUN_MOCK = resolve(__dirname, '../../../server/assets/card-examples/run-mock.mjs');
const FORM = { 'content-type': 'application/x-www-form-urlencoded' };

const stops: (() => unknown)[] = [];
afterEach(() => Promise.all(stops.splice(0).map(stop => stop())));

/** A mock processor, and a server of this test's own that uses its example adapter. */
async function startKind(kind: string) {
  const mock = spawn(process.execPath, [RUN_MOCK, kind, '0']);
  stops.push(() => mock.kill());
  const [printed] = await once(mock.stdout, 'data');
  const settings = Object.fromEntries(
    [...String(printed).matchAll(/(\w+)=(?:'([^']*)'|(\S+))/g)].map(([, name, quoted, bare]) => [
      name,
      quoted ?? bare,
    ]),
  );
  const { stop, ...server } = await startServer(settings);
  stops.push(stop);
  process.env.TEST_SERVER = JSON.stringify(server);
  return settings.CARD_API_URL;
}

/** Opens the processor's sheet in the WebView, through the portal's form where there is one. */
async function enter(mockUrl: string) {
  const { uri } = (await findWebView()).props.source;
  expect(navigate(uri)).toBe(true);
  if (uri.startsWith(mockUrl)) return new URL(uri).searchParams.get('token')!;
  const page = await (await fetchFromPortal(uri)).text();
  expect(navigate(/action="([^"]+)"/.exec(page)![1]!, 'POST')).toBe(true);
  return /name="token" value="([^"]+)"/.exec(page)![1]!;
}

/** Presses a button on the sheet, and gives the return that follows. No callback is sent. */
async function submit(mockUrl: string, card: string) {
  const body = `token=${await enter(mockUrl)}&card=${card}`;
  const headers = { accept: 'application/json' };
  return (await (await fetch(`${mockUrl}/press`, { method: 'POST', headers, body })).json())
    .returned;
}

function send({ to, query, method, body }: any) {
  return fetchFromPortal(`${to}?${query}`, { method, ...(body && { body, headers: FORM }) });
}

/** The server sees the return only if the app lets the WebView fetch it. */
async function comeBack(returned: any) {
  if (!navigate(`${returned.to}?${returned.query}`, returned.method)) return;
  const onward = (await send(returned)).headers.get('location');
  if (onward && screen.UNSAFE_queryByType('WebView' as never))
    navigate(new URL(onward, returned.to).href);
}

const PAY = /^Pay .*2,500$/;

it.each(['signed-webhook', 'confirm-on-return', 'posted-return'])(
  '%s: declined, left with no return, and approved with a return that comes twice',
  async kind => {
    const mockUrl = await startKind(kind);
    const customer = await returningCustomer('CLP');
    await openHome(customer);
    await press('Pay now');
    if (kind === 'posted-return') {
      await press('Add your details');
      await type('E-mail', 'payer@example.com');
      await press('Save');
    }
    await press(PAY);
    await comeBack(await submit(mockUrl, 'decline'));
    await see('Your bank declined the card. Nothing was charged.');

    await press('Try again');
    await press(PAY);
    await enter(mockUrl);
    fireEvent(await findWebView(), 'requestClose');
    await press('Cancel payment');
    await see('Payment cancelled');

    await press('Try again');
    await press(PAY);
    const returned = await submit(mockUrl, 'approve');
    await comeBack(returned);
    await send(returned);
    await see('Payment approved');
    const labels = (await customer.payments()).map(({ label }) => label);
    expect(labels).toEqual(['approved', 'cancelled', 'failed']);
  },
);
