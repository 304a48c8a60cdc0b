import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { test } from './support/bad-line';
import { expect } from './support/fixtures';
import { button } from './support/home';
import { choosePhoto, fillTransfer, openAs, paymentsOf, submitTransfer } from './support/paying';
import {
  cameraReceipt,
  isUpright,
  longScreenshot,
  plainReceipt,
  sidewaysReceipt,
  unreadableReceipt,
} from './support/receipts';

/** Submits the form, and gives the photo as a reviewer gets it. */
async function submittedPhoto(page: Page, reviewer: any) {
  const bytes: Buffer = await reviewer.read(`/payments/${await submitTransfer(page)}/photo`);
  return { bytes, ...(await sharp(bytes).metadata()) };
}

test.beforeEach(({ page, debtor }) => openAs(page, debtor.customer, '/transfer'));

test('a photo with EXIF orientation 6 is upright for the customer and the reviewer', async ({
  page,
  portal,
}) => {
  await fillTransfer(page, await sidewaysReceipt());
  const thumbnail = button(page, 'Enlarge the receipt photo').locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 800);
  const photo = await submittedPhoto(page, portal.owner);
  expect(photo).toMatchObject({ format: 'jpeg', width: 600, height: 800 });
  expect(photo.orientation).toBeUndefined();
  expect(await isUpright(photo.bytes)).toBe(true);
});

test('a 12-megapixel photo uploads as 500 kB or less', async ({ page, portal, line }) => {
  const original = await cameraReceipt();
  expect(original.buffer.length).toBeGreaterThan(4_000_000);
  await fillTransfer(page, original);
  const { width } = await submittedPhoto(page, portal.owner);
  expect(line.sizes[0]).toBeLessThan(502_000);
  // Its 48-pixel print is still at least 18 pixels high.
  expect((48 * width) / 3000).toBeGreaterThanOrEqual(18);
});

test('a long screenshot keeps a readable width', async ({ page, portal }) => {
  await fillTransfer(page, await longScreenshot());
  const { width, height } = await submittedPhoto(page, portal.owner);
  expect(width).toBeGreaterThanOrEqual(720);
  expect(height / width).toBeCloseTo(9000 / 1080, 1);
});

test('a failed conversion says so, keeps the form and uploads nothing', async ({
  page,
  line,
  debtor,
}) => {
  await page.getByLabel('Bank reference').fill('TRX-1');
  await choosePhoto(page, unreadableReceipt());
  await expect(page.getByText(/^This photo could not be read/)).toBeVisible();
  await button(page, /^Submit/).click();
  await expect(page.getByRole('alert')).toHaveText('Add a photo of the receipt.');
  await expect(page.getByLabel('Bank reference')).toHaveValue('TRX-1');
  expect(line.sizes).toEqual([]);
  expect(await paymentsOf(debtor.customer)).toEqual([]);
});

test('a photo can be enlarged and replaced, and a bad replacement leaves it', async ({
  page,
  portal,
}) => {
  await fillTransfer(page, await longScreenshot());
  await button(page, 'Enlarge the receipt photo').click();
  await button(page, 'Zoom in').click();
  await button(page, 'Close').click();
  await choosePhoto(page, await plainReceipt());
  await expect(button(page, 'Enlarge the receipt photo').locator('img')).toHaveJSProperty(
    'naturalWidth',
    600,
  );
  await choosePhoto(page, unreadableReceipt());
  await expect(page.getByText(/^This photo could not be read/)).toBeVisible();
  expect(await submittedPhoto(page, portal.owner)).toMatchObject({ width: 600 });
});

for (const way of ['drop', 'paste'] as const) {
  test(`a photo is attached by ${way}`, async ({ page }) => {
    await expect(page.getByText(/^Choose, drop or paste/)).toBeVisible();
    const bytes = [...(await plainReceipt()).buffer];
    await page.evaluate(
      ([type, content]) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(content)], 'receipt.jpg', { type: 'image/jpeg' }));
        document.body.dispatchEvent(
          type === 'drop'
            ? new DragEvent(type, { dataTransfer: data, bubbles: true })
            : new ClipboardEvent(type, { clipboardData: data, bubbles: true }),
        );
      },
      [way, bytes] as const,
    );
    await expect(button(page, 'Enlarge the receipt photo')).toBeVisible();
  });
}

test.describe("in a phone's browser", () => {
  test.use({ hasTouch: true, isMobile: true });

  test('Camera opens the rear camera', async ({ page }) => {
    const opening = page.waitForEvent('filechooser');
    await button(page, 'Camera').tap();
    const chooser = await opening;
    expect(await chooser.element().getAttribute('capture')).toBe('environment');
    await chooser.setFiles(await plainReceipt());
    await expect(button(page, 'Retake')).toBeVisible();
  });
});
