import type { Page } from '@playwright/test';
import { tableCalls } from '../apps/server/test/spreadsheets/support';
import { readPdf } from '../apps/server/test/support/read-pdf';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { chooseFile, savedBy } from './support/spreadsheets';
import { dialog, openStaff, press, shown } from './support/staff';

function listOf(count: number) {
  const rows = Array.from({ length: count }, (_, at) => `Customer ${at},Fibre 100,5,N${at},10.00`);
  return ['Name,Plan,Due day,Old number,Balance', ...rows].join('\n');
}

/** Lets the server do the second call to `path`, and loses its reply. */
async function loseSecondReply(page: Page, path: string) {
  let calls = 0;
  await page.route(`**/api${path}`, async route => {
    if (++calls !== 2) return route.continue();
    await route.fetch();
    await route.abort();
  });
}

async function slipsIn(pdf: Buffer) {
  const found = (await readPdf(pdf)).text.matchAll(/(\w{4}-\w{4}) (\d{6})/g);
  return [...found].map(([, code, pin]) => ({ code, pin }));
}

test('staff import a list, print its slips and export it', async ({ page, portal }) => {
  await portal.addBranch();
  await openStaff(page, portal.owner, '/more');
  await press(page, 'Import and export');
  await chooseFile(page, `${listOf(2)}\n=Peña,Fibre 900,5,,`);
  await expect(shown(page, 'Row 4, Plan: Fibre 900')).toBeVisible();
  await expectAccessible(page);
  await chooseFile(page, `${listOf(2)}\n=Peña,Fibre 100,5,,`, 'Replace');
  await press(page, 'Import 3 customers');

  await press(page, 'Make 3 slips');
  await expect(shown(page, '3 slips are ready.')).toBeVisible();
  page.on('dialog', question => question.accept());
  await page.reload();
  await press(page, 'Done');
  await press(dialog(page), 'Cancel');
  const slips = await slipsIn(await savedBy(page, 'Download the PDF'));
  expect(slips).toHaveLength(3);
  expect((await portal.stranger.post('/auth/customer', slips[0])).body.mustChangePin).toBe(true);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('oneTimePin');
  await press(page, 'Done');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain('oneTimePin');

  await expect(
    page.getByRole('button', { name: 'New slips for all 3 who have not signed in' }),
  ).toBeVisible();
  await expectAccessible(page);
  expect((await savedBy(page, 'Customers')).toString()).toContain(",'=Peña,");
});

test('a list that is imported again is asked about, and is one entry in the log', async ({
  page,
  portal,
}) => {
  const list = (...rows: string[]) =>
    ['Name,Phone,Plan,Due day,Balance,Address', ...rows].join('\n');
  await tableCalls(portal.owner, await portal.addBranch()).importFile(
    list(
      'Jhon Diaz,3001234567,Fibre 100,5,50,',
      'Maria Lopez,,Fibre 100,5,10,',
      'Ana Ruiz,5550100,Fibre 100,5,,Hill 1',
    ),
  );
  await openStaff(page, portal.owner, '/import');
  await chooseFile(
    page,
    list(
      'John Diaz,3001234567,Fibre 100,5,50,',
      'Maria Lopez,,Fibre 100,20,70,',
      'Ana Ruiz,5550100,Fibre 100,5,9,Hill 2',
    ),
  );
  await page
    .getByRole('radio', { name: /^The same customer/ })
    .first()
    .click();
  await expect(shown(page, /^1 possible duplicate has no answer/)).toBeVisible();
  await page
    .getByRole('radio', { name: /^Another customer/ })
    .last()
    .click();
  await page.getByRole('checkbox', { name: /^Ana Ruiz/ }).click();
  await expectAccessible(page);
  await press(page, 'Import 1 customer · Update 2');
  await expect(shown(page, '1 customer imported. 2 customers updated.')).toBeVisible();
  expect((await portal.owner.read('/customers')).items).toMatchObject([
    { name: 'Ana Ruiz', address: 'Hill 2', balance: 0 },
    { name: 'John Diaz', balance: 5000 },
    { name: 'Maria Lopez' },
    { name: 'Maria Lopez' },
  ]);

  await page.goto('/staff/audit');
  await expect(shown(page, 'Edited a customer: 2 at once')).toBeVisible();
  await press(page, 'Show all 3');
  await expect(page.getByRole('article')).toHaveCount(3);
});

test('an import whose reply is lost goes on, and doubles nobody', async ({ page, portal }) => {
  await portal.addBranch();
  await openStaff(page, portal.owner, '/import');
  await loseSecondReply(page, '/imports/customers');
  await chooseFile(page, listOf(150));
  await press(page, 'Import 150 customers');
  await expect(page.getByRole('alert')).toContainText('Importing again adds nobody twice');
  await press(page, 'Import 150 customers');
  await expect(shown(page, /^150 customers imported/)).toBeVisible();
  expect((await portal.owner.read('/customers?limit=200')).items).toHaveLength(150);
});

test('slips show their progress, and all work after a lost reply', async ({ page, portal }) => {
  await tableCalls(portal.owner, await portal.addBranch()).importFile(listOf(27));
  await openStaff(page, portal.owner, '/import');
  await loseSecondReply(page, '/slips');
  await press(page, 'Make 27 slips');
  await expect(page.getByRole('progressbar', { name: 'Issuing PINs' })).toBeVisible();
  await press(page, 'Go on with the rest');
  await expect(shown(page, '27 slips are ready.')).toBeVisible();
  const slips = await slipsIn(await savedBy(page, 'Download the PDF'));
  expect(slips).toHaveLength(27);
  for (const slip of [slips[0], slips[26]])
    expect((await portal.stranger.post('/auth/customer', slip)).status).toBe(200);
});
