import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import type { TestPortal } from '../../apps/server/test/support/portal';
import { hurryStandIn } from '../../apps/server/test/support/stand-in';
import { button } from './home';
import { plainReceipt, type ReceiptFile } from './receipts';
import { signIn } from './sign-in';

export const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });

/** Screens out of view stay in the page, so text is looked for only where it can be seen. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const paymentsOf = async (customer: any): Promise<any[]> =>
  (await customer.api.read('/payments')).items;

export async function openAs(page: Page, customer: any, path: string) {
  await signIn(page, customer.api.token);
  await page.goto(path);
}

export async function choosePhoto(page: Page, file: ReceiptFile) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^(Choose photo|Choose another|Gallery)$/).click();
  await (await chooser).setFiles(file);
}

/** Fills the form as it is filled when the reader fails, which also spares the reader's time. */
export async function fillTransfer(page: Page, file?: ReceiptFile) {
  await page.route('**/api/payments/read-proof', route => route.fulfill({ status: 503 }));
  await page.getByRole('textbox', { name: 'Bank reference' }).fill('TRX-804211');
  await choosePhoto(page, file ?? (await plainReceipt()));
  await expect(page.getByText(/^Ready · \d+ kB$/)).toBeVisible();
  await expect(page.getByText(/^(Sending|Reading)/)).toHaveCount(0);
}

/** Submits the transfer form, and gives the id of the payment that it leads to. */
export async function submitTransfer(page: Page) {
  await button(page, /^Submit/).click();
  await expect(heading(page, 'Transfer under review')).toBeVisible();
  await expect(page).toHaveURL(/\/payments\//);
  return page.url().split('/').at(-1)!;
}

/** Goes from Home to the processor's sheet. */
export async function openCheckout(page: Page) {
  await button(page, 'Pay now').click();
  await button(page, /^Pay \$/).click();
  await expect(button(page, /^Approve/)).toBeVisible();
}

/** Presses a button that must download a PDF, and gives the file's name. */
export async function downloadPdf(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  expect((await readFile(await download.path())).toString('latin1')).toMatch(/^%PDF-[^]*%%EOF\s*$/);
  return download.suggestedFilename();
}

/** Presses the approving test card. The stand-in withholds its answer until Processing is seen. */
export async function approveAndWatch(
  page: Page,
  portal: TestPortal,
  whileProcessing?: () => Promise<void>,
) {
  const anHour = 3_600_000;
  await page.route(page.url(), async route => {
    const response = await route.fetch({ maxRedirects: 0 });
    await hurryStandIn(portal, -anHour);
    await route.fulfill({ response });
  });
  await button(page, /^Approve/).click();
  await expect(heading(page, 'Processing')).toBeVisible();
  await whileProcessing?.();
  await hurryStandIn(portal, anHour);
  await expect(heading(page, 'Payment approved')).toBeVisible();
}
