import type { Page, Route } from '@playwright/test';
import { receipt } from '../apps/server/test/proofs/pictures';
import { PIN } from '../apps/server/test/support/seeding';
import { expectAccessible } from './support/axe';
import { test } from './support/bad-line';
import { heicReceipt, pdfReceipt } from './support/converted-receipts';
import { expect } from './support/fixtures';
import { button, openHome, workerInControl } from './support/home';
import { choosePhoto, openAs, paymentsOf, submitTransfer } from './support/paying';
import { expectOpen } from './support/review';
import { enterCodeAndPin } from './support/sign-in';
import { DESK, openStaff } from './support/staff';

const reference = (page: Page) => page.getByRole('textbox', { name: 'Bank reference' });
const amount = (page: Page) => page.getByRole('textbox', { name: 'Amount' });
const jpeg = (bytes: Buffer) => ({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer: bytes });

/** Keeps the next reading waiting until the test answers it. */
const holdReading = (page: Page) =>
  new Promise<Route>(hold => void page.route('**/api/payments/read-proof', hold, { times: 1 }));

test('from Home, a transfer takes four taps and no typing, and its picture is sent once', async ({
  page,
  line,
  debtor: { customer },
}) => {
  await openHome(page, customer);
  await button(page, 'Record transfer').click();
  await expect(button(page, 'Choose photo')).toBeInViewport({ ratio: 1 });
  await choosePhoto(page, jpeg(await receipt({ amount: '$24.50' })));
  await expect(page.getByText('From the photo', { exact: true })).toHaveCount(3);
  await expectAccessible(page);
  await page.reload();
  await submitTransfer(page);
  expect(await paymentsOf(customer)).toMatchObject([
    { amount: 2450, transferDate: '2027-01-05', bankReference: 'TRX-804211' },
  ]);
  expect(line.sizes.filter(size => size > 5000)).toHaveLength(1);
});

test('a reading never replaces what was typed, goes with its photo, and is never waited for', async ({
  page,
  debtor: { customer },
}) => {
  await openAs(page, customer, '/transfer');
  const photo = jpeg(await receipt());
  const first = holdReading(page);
  await choosePhoto(page, photo);
  await amount(page).fill('21');
  await (
    await first
  ).fulfill({ json: { amount: 2000, transferDate: null, bankReference: 'R-100' } });
  await expect(reference(page)).toHaveValue('R-100');
  await expect(amount(page)).toHaveValue('21');
  await expect(page.getByText('Not read. Check it')).toHaveCount(1);
  await button(page, 'The photo shows $20.00. Use that').click();
  await expect(amount(page)).toHaveValue('20.00');

  const second = holdReading(page);
  await choosePhoto(page, photo);
  await second;
  await expect(reference(page)).toHaveValue('');
  await reference(page).fill('R-200');
  await submitTransfer(page);
  expect(await paymentsOf(customer)).toMatchObject([{ amount: 2000, bankReference: 'R-200' }]);
});

test('a PDF and a HEIC photo become JPEGs on the device, each with its own converter', async ({
  page,
  debtor: { customer },
}) => {
  const converters = new Set<string>();
  page.on('request', request =>
    converters.add(/assets\/(pdf\.worker|heic)/.exec(request.url())?.[1] ?? ''),
  );
  await openAs(page, customer, '/transfer');
  await choosePhoto(page, await pdfReceipt());
  await expect(reference(page)).toHaveValue('66204873');
  expect([...converters]).toEqual(['', 'pdf.worker']);

  await choosePhoto(page, heicReceipt());
  await expect(reference(page)).toHaveValue('TRX-735902');
  await submitTransfer(page);
});

test('the reviewer sees where the photo disagrees with the claim', async ({
  browser,
  portal,
  debtor: { customer },
}) => {
  const claim = { transferDate: '2027-01-05', bankReference: 'TRX-804211' };
  await portal.addTransfer(customer, { ...claim, photo: await receipt({ amount: '$20.00' }) });
  const desk = await browser.newPage({ ...DESK, baseURL: portal.url });
  await openStaff(desk, portal.owner, '/review');
  await expectOpen(desk, customer.name);
  await expect(desk.getByRole('group', { name: 'The photo' })).toHaveText(
    /does not agree.*Amount.*Shows \$20\.00.*Date.*Agrees.*Reference.*Agrees.*Our account.*Named/,
  );
  await expectAccessible(desk);
  await desk.close();
});

test.describe('the installed web app', () => {
  test.use({ serviceWorkers: 'allow' });

  test('takes a shared picture to the form, through a sign-in, and once only', async ({
    page,
    debtor: { customer },
  }) => {
    await page.goto('/');
    await workerInControl(page);
    const { share_target } = await (await page.request.get('/manifest.webmanifest')).json();
    // The system shares by navigating with a form like this one.
    await page.evaluate(({ action, method, enctype, params }) => {
      const form = Object.assign(document.createElement('form'), { action, method, enctype });
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        name: params.files[0].name,
      });
      input.onchange = () => form.submit();
      document.body.appendChild(form).append(input);
    }, share_target);
    await Promise.all([
      page.waitForEvent('load'),
      page.locator('input[type=file]').setInputFiles(jpeg(await receipt())),
    ]);
    await button(page, "I'm a customer").click();
    await enterCodeAndPin(page, customer.code, PIN);
    await expect(reference(page)).toHaveValue('TRX-804211');
    expect(await page.evaluate(() => caches.keys())).not.toContain('shared-proof');
  });
});
