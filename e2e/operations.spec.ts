import { LOCKED_UNTIL_RESET, toInstant } from '@portal/contract';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { dialog, expectError, expectRow, fill, openStaff, press, shown } from './support/staff';

test.use({ portalOptions: { env: { PORTAL_MODE: 'live', DATABASE_URL: '' }, now: null } });

test('an owner is led from each banner to what ends it', async ({ page, portal, debtor }) => {
  const { db } = portal.ctx;
  const now = toInstant(Date.now());
  const jobsRanAt = toInstant(Date.now() - 365 * 86_400_000);
  await db.updateTable('installation').set({ jobsRanAt, numbersInDoubt: 1 }).execute();
  await db.updateTable('customers').set({ lockedUntil: LOCKED_UNTIL_RESET }).execute();
  await db
    .insertInto('pin_locks')
    .values({ customerId: debtor.customer.id, inARow: 4, lastAt: now })
    .execute();
  await db
    .insertInto('nightly')
    .values({
      id: 1,
      since: now,
      dueAt: toInstant(Date.now() + 3_600_000),
      lastGoodAt: now,
      lastGoodPlace: 'portal:/var/lib/portal/backups/nightly-20270106T080000000Z',
      failure: 'The disk of /var/lib/portal/backups needs 80 MiB more.',
      problemCount: 0,
    })
    .execute();

  await openStaff(page, portal.owner);
  await expect(shown(page, 'The last backup failed.')).toBeVisible();
  await press(page, /date has jumped ahead/);
  await expect(shown(page, 'Billing last ran')).toBeVisible();
  await press(page, 'The date is right');
  await press(dialog(page), 'Resume billing');

  await fill(page, { 'Last invoice of North': '0' });
  await press(page, 'Confirm numbers');
  await expectError(page, 'Last invoice of North', /1/);
  await expectAccessible(page);
  await fill(page, { 'Last invoice of North': '40' });
  await press(page, 'Confirm numbers');
  await expect(dialog(page)).toContainText('39 numbers will be recorded as lost');
  await press(dialog(page), 'Resume billing');
  await expect(shown(page, 'Billing has resumed').first()).toBeVisible();
  await expect(shown(page, 'Last numbers issued')).toBeHidden();
  expect((await portal.addInvoice(debtor.customer)).number).toBe('N-000041');

  await expect(shown(page, /needs 80 MiB more/)).toBeVisible();
  await press(page, 'Back up and check now');
  await expectRow(page, 'Next', 'Under way');

  await page.goto('/staff');
  await press(page, /Sample Customer is locked out/);
  await expect(shown(page, /Someone may be guessing/)).toBeVisible();
});
