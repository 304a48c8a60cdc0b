import { expect, test } from './support/fixtures';
import { approveButton, expectOpen, queueUp } from './support/review';
import { DESK, dialog, field, openStaff, press, shown } from './support/staff';
import { sentences, typeSentence, watchWrites, withoutPause } from './support/typing';

test.use(DESK);

const NAMES = ['Corner Bakery', 'Hill School', 'River Clinic'];

test('sentences typed at the review desk decide nothing', async ({ page, portal }) => {
  await queueUp(portal, NAMES);
  const writes = watchWrites(page);
  await page.clock.install();
  await openStaff(page, portal.owner, '/review');

  for (const reason of ['Wrong amount', '14 days ago a bank said no']) {
    await expectOpen(page, 'Corner Bakery');
    await typeSentence(page, `r${reason}`);
    await expect(field(page, 'Another reason')).toHaveValue(reason);
    await withoutPause(page, async () => {
      await press(dialog(page), 'Cancel');
      await page.keyboard.press('a');
    });
  }

  await expectOpen(page, 'Corner Bakery');
  await typeSentence(page, 'a bank said no');
  await expect(shown(page, /^That looked like typing/)).toBeVisible();
  await expectOpen(page, 'Corner Bakery');

  for (const sentence of sentences(13, 8)) {
    await expect(approveButton(page)).toBeEnabled();
    await approveButton(page).focus();
    await typeSentence(page, sentence);
    if (await dialog(page).count()) await press(dialog(page), 'Cancel');
  }
  expect(writes).toEqual([]);
});

test('a double click on a dialog stays in the dialog', async ({ page, portal }) => {
  await queueUp(portal, NAMES);
  await openStaff(page, portal.owner, '/review');
  await expectOpen(page, 'Corner Bakery');
  await page.getByRole('button', { name: 'Reject (R)' }).dblclick();
  await expect(dialog(page)).toBeVisible();

  // The first click, on the backdrop, closes the dialog over this row.
  const row = (await page.getByText('Hill School').first().boundingBox())!;
  await page.mouse.dblclick(row.x + 5, row.y + 5);
  await expect(dialog(page)).toBeHidden();
  await expectOpen(page, 'Corner Bakery');
});
