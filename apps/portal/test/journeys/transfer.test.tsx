import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { camera } from '../phone/camera';
import { disk } from '../phone/disk';
import { documents } from '../phone/documents';
import { network } from '../phone/network';
import { incoming } from '../phone/sharing';
import { gallery } from '../phone/sheets';
import { request, returningCustomer, today } from '../support/accounts';
import {
  findWebView,
  launch,
  signIn,
  openHome,
  press,
  pressBack,
  restart,
  returnToApp,
  see,
  type,
} from '../support/app';
import { isUpright, NOT_AN_IMAGE, sidewaysPhoto } from '../support/pictures';

async function startTransfer() {
  const customer = await returningCustomer();
  await openHome(customer);
  await press('Record transfer');
  await type('Bank reference', 'TRX-804211');
  return customer;
}

async function attachFromGallery() {
  gallery.choose(await sidewaysPhoto());
  await press('Gallery');
  await see(/^Ready · \d+ kB/);
}

it('records a transfer with a photo from the camera, upright for the reviewer', async () => {
  const customer = await startTransfer();
  expect(screen.getByLabelText('Amount')).toHaveProp('inputMode', 'decimal');
  camera.scene = await sidewaysPhoto();
  await press('Camera');
  await press('Take photo');
  await see(/^Ready · \d+ kB/);
  await press('Submit $25.00');
  await see('Transfer under review');

  const payments = await customer.payments();
  expect(payments).toMatchObject([
    { status: 'pending', amount: 2500, bankReference: 'TRX-804211', transferDate: today() },
  ]);
  const photo = await request(`/payments/${payments[0]!.id}/photo`);
  expect(await isUpright(Buffer.from(await photo.arrayBuffer()))).toBe(true);
  await waitFor(() => expect(disk.namesIn('file:///documents')).toEqual([]));
});

it('says so when the conversion fails, keeps the form and makes no payment', async () => {
  const customer = await startTransfer();
  gallery.choose(NOT_AN_IMAGE);
  await press('Gallery');
  await see(/^This photo could not be read/);
  await press('Submit $25.00');
  await see('Check before sending: Receipt photo');
  expect(screen.getByLabelText('Bank reference')).toHaveDisplayValue('TRX-804211');
  expect(await customer.payments()).toEqual([]);
});

it('offers the gallery and the settings when the camera is denied for good', async () => {
  await startTransfer();
  camera.answer = 'denied';
  await press('Camera');
  await see(/^The camera is turned off for this app/);
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await attachFromGallery();
});

it('keeps the draft and its photo through a failed upload and a restart', async () => {
  const customer = await startTransfer();
  await attachFromGallery();
  network.online = false;
  await press('Submit $25.00');
  await see("You're offline. Try again.");

  network.online = true;
  restart();
  await press('Record transfer');
  await see(/^Ready · \d+ kB/);
  await press('Submit $25.00');
  await see('Transfer under review');
  expect(await customer.payments()).toMatchObject([{ bankReference: 'TRX-804211' }]);
});

it('makes one payment when the reply is lost and the customer tries again', async () => {
  const customer = await startTransfer();
  await attachFromGallery();
  network.loseReplyTo = '/payments/transfer';
  await press('Submit $25.00');
  await see("You're offline. Try again.");
  await press('Submit $25.00');
  await see('Transfer under review');
  expect(await customer.payments()).toHaveLength(1);
});

it("draws a PDF's first page in a WebView, and attaches that", async () => {
  await startTransfer();
  const uri = documents.offer('receipt.pdf', Buffer.from('%PDF-1.4'));
  await press('PDF');
  const webView = await findWebView();
  expect(webView.props.source.html).toContain(`data-pages="1" data-pdf="${btoa('%PDF-1.4')}"`);
  const data = `data:image/jpeg;base64,${(await sidewaysPhoto()).toString('base64')}`;
  fireEvent(webView, 'message', { nativeEvent: { data } });
  await see(/^Ready · \d+ kB/);
  expect(disk.files.has(uri)).toBe(true);
});

(Platform.OS === 'android' ? it : it.skip)(
  'opens the form on a picture that was shared before the sign-in, or later',
  async () => {
    const value = 'content://bank/receipt.jpg';
    disk.files.set(value, await sidewaysPhoto());
    incoming.push({ value, mimeType: 'image/jpeg' });
    launch();
    await signIn((await returningCustomer()).code);
    await see(/^Ready · \d+ kB/);

    disk.files.set(value, NOT_AN_IMAGE);
    incoming.push({ value, mimeType: 'image/jpeg' });
    await returnToApp();
    await see(/^This photo could not be read/);
    expect(incoming).toEqual([]);
  },
);

it('goes back to Home and keeps what was typed', async () => {
  await startTransfer();
  if (Platform.OS === 'android') pressBack();
  else await press('Back');
  await press('Record transfer');
  expect(await screen.findByLabelText('Bank reference')).toHaveDisplayValue('TRX-804211');
});
