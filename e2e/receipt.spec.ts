import type { Page } from '@playwright/test';
import { groupCode } from '@portal/contract';
import jsQR from 'jsqr';
import sharp from 'sharp';
import { ok } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { downloadPdf, heading, openAs, shown } from './support/paying';

// The preview is drawn for the screen's density, and a phone's leaves the QR code many pixels.
test.use({ deviceScaleFactor: 3 });

/** Reads the QR code off the first page of the PDF that the viewer has drawn. */
async function scanPreview(page: Page) {
  const canvas = page
    .getByRole('img', { name: /^Receipt / })
    .locator('canvas')
    .first();
  const picture = await canvas.evaluate((drawn: HTMLCanvasElement) => drawn.toDataURL());
  const { data, info } = await sharp(Buffer.from(picture.split(',')[1]!, 'base64'))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data ?? '';
}

test("Acceptance check 9: a receipt's QR code opens Valid, and Voided once it is voided", async ({
  page,
  browser,
  portal,
  debtor: { customer },
}) => {
  const { id, receipt } = await portal.addApprovedTransfer(customer);
  await openAs(page, customer, `/payments/${id}`);
  await button(page, 'View receipt').click();
  const address = await scanPreview(page);
  expect(address).toBe(`${portal.url}/verify/${receipt.verificationCode}`);
  await expectAccessible(page);

  await page.setViewportSize({ width: 740, height: 360 });
  const preview = page.getByRole('img', { name: /^Receipt / });
  await expect(async () => {
    const sheet = (await preview.boundingBox())!;
    const share = (await button(page, 'Share').boundingBox())!;
    expect(sheet.y + sheet.height).toBeLessThanOrEqual(360);
    expect(share.x).toBeGreaterThan(sheet.x + sheet.width);
  }).toPass();

  const checker = await browser.newPage();
  await checker.goto(address);
  await expect(heading(checker, /^Valid$/)).toBeVisible();
  for (const fact of ['S••• C•••', '$25.00', 'North'])
    await expect(checker.getByRole('main')).toContainText(fact);
  await expect(checker.getByText(customer.name)).toHaveCount(0);

  ok(
    await portal.owner.post(`/receipts/${receipt.id}/void`, {
      reason: 'Bounced',
      reversePayment: true,
    }),
  );
  await checker.reload();
  await expect(heading(checker, 'Voided')).toBeVisible();
  await checker.close();
  await page.reload();
  await expect(page.getByRole('alert')).toHaveText('This receipt was voided. Reason: Bounced');
});

test('a receipt is downloaded and shared, and its code copied', async ({
  page,
  context,
  portal,
  debtor: { customer },
}) => {
  const { receipt } = await portal.addApprovedTransfer(customer);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  // Chromium on Linux has no share sheet.
  await page.addInitScript(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ files: [file] }: { files: File[] }) =>
        Object.assign(window, { shared: `${file!.name} ${await file!.slice(0, 4).text()}` }),
    }),
  );
  await openAs(page, customer, `/receipts/${receipt.id}`);
  await expect(page.locator('canvas')).toBeVisible();
  const name = `receipt-${receipt.number}.pdf`;
  expect(await downloadPdf(page, 'Download receipt')).toBe(name);
  await button(page, 'Share').click();
  await expect.poll(() => page.evaluate(() => (window as any).shared)).toBe(`${name} %PDF`);
  await button(page, 'Copy Verification code').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(groupCode(receipt.verificationCode));
});

test('a PDF that did not load can be fetched again', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const { receipt } = await portal.addApprovedTransfer(customer);
  await page.route('**/pdf', route => route.abort());
  await openAs(page, customer, `/receipts/${receipt.id}`);
  await expect(page.getByText('No connection')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.locator('canvas')).toBeVisible();
});

test('another received amount, credit and a replaced receipt are each explained', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const { id } = await portal.addTransfer(customer);
  const approval = { receivedAmount: 3000, reason: 'The bank shows <b>30</b>' };
  const { receipt } = ok(await portal.owner.post(`/payments/${id}/approve`, approval));
  ok(
    await portal.owner.post(`/receipts/${receipt.id}/void`, {
      reason: 'Misprint',
      reversePayment: false,
    }),
  );
  const replacement = (await customer.api.read(`/payments/${id}`)).receipt;

  await openAs(page, customer, `/payments/${id}`);
  await expect(page.getByTestId('payment-amount')).toHaveText('$30.00');
  for (const text of [
    'You recorded $25.00 and we received $30.00. Reason: The bank shows <b>30</b>',
    '$5.00 is kept as credit',
    '$25.00 paid',
    'An earlier receipt was voided',
    groupCode(replacement.verificationCode),
  ])
    await expect(shown(page, text)).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText([
    /Recorded/,
    /Approved/,
    /Receipt issued/,
    /Receipt voided.*Misprint/,
    /Receipt issued/,
  ]);
  await expectAccessible(page);
  expect(await downloadPdf(page, 'Download receipt')).toBe(`receipt-${replacement.number}.pdf`);
});

test('a reversed payment gives the reason, and offers to pay in place of its receipt', async ({
  page,
  portal,
  debtor: { customer },
}) => {
  const { id, receipt } = await portal.addApprovedTransfer(customer);
  ok(
    await portal.owner.post(`/receipts/${receipt.id}/void`, {
      reason: 'Bounced',
      reversePayment: true,
    }),
  );
  await openAs(page, customer, `/payments/${id}`);
  await expect(heading(page, 'Payment reversed')).toBeVisible();
  await expect(shown(page, /no longer counts.*Reason: Bounced/)).toBeVisible();
  await expect(button(page, 'Pay by card')).toBeVisible();
  await expect(button(page, 'Download receipt')).toHaveCount(0);
  await expectAccessible(page);
});
