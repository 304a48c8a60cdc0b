import fc from 'fast-check';
import { ok } from '../apps/server/test/support/client';
import { readPdf } from '../apps/server/test/support/read-pdf';
import { expect, test } from './support/fixtures';
import { openAs } from './support/paying';

const ZONES = [
  'America/New_York',
  'America/Chicago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
  'Europe/Madrid',
];

const cases = fc.record({
  branchZone: fc.constantFrom(...ZONES),
  phoneZone: fc.constantFrom(...ZONES),
  locale: fc.constantFrom('en-US', 'en-GB', 'en-IN', 'es-MX', 'es-ES', 'es-CO', 'es-419'),
  currency: fc.constantFrom('USD', 'MXN', 'EUR', 'COP', 'JPY', 'KWD', 'INR'),
  amount: fc.integer({ min: 1, max: 99_999_999 }),
  hour: fc.integer({ min: 0, max: 23 }),
});

/** Half past midnight in New York, which is the day before in Chicago. */
const REPORTED = {
  branchZone: 'America/New_York',
  phoneZone: 'America/Chicago',
  locale: 'es-MX',
  currency: 'MXN',
  amount: 129_950,
  hour: 5,
} as const;

/** The kinds of space differ between a PDF's text and a page's, and mean nothing. */
const tight = (text: string) => text.replace(/\s/g, '');

test('the screen, the PDFs, the notices and the verify page agree on amounts and days', async ({
  browser,
  portal,
}) => {
  test.slow();
  let daysOn = 0;
  const agree = fc.asyncProperty(
    cases,
    async ({ branchZone, phoneZone, locale, currency, amount, hour }) => {
      const now = new Date(Date.UTC(2027, 0, 7 + daysOn++, hour, 30));
      await portal.setClock(now.toISOString());
      const day = (month: 'short' | 'long', year?: 'numeric') =>
        tight(
          now.toLocaleDateString(locale, { day: 'numeric', month, year, timeZone: branchZone }),
        );
      const [onScreen, onPaper] = [day('short', 'numeric'), day('long', 'numeric')];

      const customer = await portal.addCustomer(
        await portal.addBranch({ currency, timezone: branchZone }),
      );
      const dueDate = now.toLocaleDateString('sv', { timeZone: branchZone });
      const invoice = await portal.addInvoice(customer, { amount, dueDate });
      const { id, receipt } = await portal.addApprovedTransfer(customer);

      const page = await browser.newPage({ baseURL: portal.url, locale, timezoneId: phoneZone });
      const screen = async () => tight(await page.getByRole('main').last().innerText());
      const asked = page.waitForRequest(`**/api/payments/${id}`);
      await openAs(page, customer, `/payments/${id}`);
      const money = tight(await page.getByTestId('payment-amount').innerText());
      expect(Number(money.replace(/\D/g, ''))).toBe(amount);
      for (const step of await page.getByRole('listitem').allInnerTexts())
        expect(tight(step)).toMatch(new RegExp(`\\D(${onScreen}|${day('short')}),`));

      await page.goto(`/invoices/${invoice.id}`);
      // Issued, due, and the payment's row.
      await expect.poll(async () => (await screen()).split(onScreen).length - 1).toBe(3);
      expect(await screen()).toContain(money);

      // The rest is asked for as the app asks.
      const headers = { 'accept-language': (await asked).headers()['accept-language']! };
      for (const path of [`/receipts/${receipt.id}/pdf`, `/invoices/${invoice.id}/pdf`]) {
        const text = tight((await readPdf(ok(await customer.api.get(path, headers)))).text);
        expect(text).toContain(money);
        expect(text.split(onPaper).length - 1, text).toBe(2);
      }
      const { items } = ok(await customer.api.get('/notifications', headers));
      const notices = items.map((notice: any) => tight(notice.body));
      expect(notices).toEqual([expect.stringContaining(money), expect.stringContaining(money)]);
      expect(notices.join()).toContain(onPaper);

      await page.goto(`/verify/${receipt.verificationCode}`);
      for (const fact of [money, onPaper]) expect(await screen()).toContain(fact);
      await page.close();
    },
  );
  await fc.assert(agree, {
    seed: 21,
    numRuns: 8,
    examples: [[REPORTED]],
    endOnFailure: true,
    includeErrorInReport: true,
  });
});
