import { OWNER } from '../apps/server/test/support/portal';
import { expect, test } from './support/fixtures';
import { approveButton, expectOpen, queueUp, watchDecisions } from './support/review';
import { enterStaffPassword } from './support/sign-in';
import { DESK, dialog, field, openStaff, pick, press, shown } from './support/staff';

test.use(DESK);

const NAMES = ['Corner Bakery', 'Hill School', 'River Clinic'];

test('the keys move through the queue, approve and reject', async ({ page, portal }) => {
  await queueUp(portal, NAMES);
  await openStaff(page, portal.owner, '/review');
  await expectOpen(page, 'Corner Bakery');
  await page.keyboard.press('j');
  await expectOpen(page, 'Hill School');
  await page.keyboard.press('a');
  await expectOpen(page, 'River Clinic');
  await page.keyboard.press('k');
  await expectOpen(page, 'Corner Bakery');
  await page.keyboard.press('r');
  await expect(dialog(page)).toBeVisible();
  await page.keyboard.press('1');
  await page.keyboard.press('Enter');
  await expectOpen(page, 'River Clinic');
  await expect(page.getByRole('tab', { name: 'Review (1)' })).toBeVisible();
  expect((await portal.owner.read('/payments')).items).toMatchObject([
    { customerName: 'River Clinic', status: 'pending' },
    { customerName: 'Hill School', status: 'approved' },
    { customerName: 'Corner Bakery', rejectionReason: 'The money has not reached our account.' },
  ]);
});

for (const key of ['a', 'Enter']) {
  test(`holding ${key} down approves one transfer`, async ({ page, portal }) => {
    await queueUp(portal, NAMES);
    const sent = watchDecisions(page);
    await openStaff(page, portal.owner, '/review');
    await expectOpen(page, 'Corner Bakery');
    await approveButton(page).focus();
    await page.keyboard.down(key);
    await expectOpen(page, 'Hill School');
    for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down(key);
    await page.keyboard.up(key);
    await page.keyboard.press('j');
    await expectOpen(page, 'River Clinic');
    expect(sent).toEqual(['approve']);
  });
}

test('a key waits until the transfer and its photo have been on screen', async ({
  page,
  portal,
}) => {
  const [first] = await queueUp(portal, NAMES);
  const sent = watchDecisions(page);
  let sendPhoto = () => {};
  const held = new Promise<void>(resolve => (sendPhoto = resolve));
  await page.route(`**/${first.id}/photo`, route => held.then(() => route.continue()));
  await page.clock.install();
  await openStaff(page, portal.owner, '/review');
  await expect(page.getByRole('heading', { name: 'Corner Bakery' })).toBeVisible();
  await page.clock.runFor(2000);
  await page.keyboard.press('a');
  sendPhoto();
  await expectOpen(page, 'Corner Bakery');

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await page.keyboard.press('j');
  await expect(page.getByRole('heading', { name: 'Hill School' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Receipt photo' })).toBeVisible();
  await page.keyboard.press('a');
  await page.clock.resume();
  await expectOpen(page, 'Hill School');
  expect(sent).toEqual([]);
});

test('keys rest in a dialog, on another screen, with a modifier and when off', async ({
  page,
  portal,
}) => {
  await queueUp(portal, NAMES);
  const sent = watchDecisions(page);
  await openStaff(page, portal.owner, '/review');
  await expectOpen(page, 'Corner Bakery');
  await page.keyboard.press('ControlOrMeta+a');

  await page.keyboard.press('r');
  await expect(dialog(page)).toBeVisible();
  await page.keyboard.type('a 1 day jam');
  await expect(field(page, 'Another reason')).toHaveValue('a 1 day jam');
  await press(page, 'Cancel');

  await page.getByRole('tab', { name: 'More' }).click();
  await expect(shown(page, 'Change password')).toBeVisible();
  await page.keyboard.press('a');
  await page.getByRole('tab', { name: 'Review' }).click();

  await expectOpen(page, 'Corner Bakery');
  await page.getByRole('switch', { name: 'Keyboard shortcuts' }).click();
  await page.keyboard.press('a');
  await page.getByRole('button', { name: /^Hill School/ }).click();
  await expectOpen(page, 'Hill School');
  expect(sent).toEqual([]);
});

test('the next transfer and its photo show without the network', async ({ page, portal }) => {
  const [, second] = await queueUp(portal, NAMES);
  const loadedAhead = Promise.all(
    [second.id, `${second.id}/photo`].map(end =>
      page.waitForEvent('requestfinished', request => request.url().endsWith(end)),
    ),
  );
  await openStaff(page, portal.owner, '/review');
  await loadedAhead;
  await expectOpen(page, 'Corner Bakery');
  await page.route(`**/api/payments/${second.id}{,/photo}`, () => {});
  await page.keyboard.press('a');
  await expect(page.getByRole('heading', { name: 'Hill School' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Receipt photo' }).locator('img')).toBeAttached();
  await expect(shown(page, second.bankReference)).toBeVisible();
  await expect(approveButton(page)).toBeDisabled();
});

test('the queue scrolls to the transfer that a key opens', async ({ page, portal }) => {
  const names = Array.from({ length: 8 }, (_, at) => `Shop ${at + 1}`);
  await queueUp(portal, names);
  await page.setViewportSize({ width: 1280, height: 560 });
  await openStaff(page, portal.owner, '/review');
  const row = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
  await expectOpen(page, 'Shop 1');
  await expect(row('Shop 8')).not.toBeInViewport();
  for (const [key, order] of [
    ['j', names.slice(1)],
    ['k', names.slice(0, -1).reverse()],
  ] as const) {
    for (const name of order) {
      await page.keyboard.press(key);
      await expect(row(name)).toHaveAttribute('aria-current', 'page');
      await expect(row(name)).toBeInViewport({ ratio: 0.95 });
    }
  }
});

test('the branch and the switch survive a reload, but not a sign-out', async ({ page, portal }) => {
  await queueUp(portal, ['Corner Bakery']);
  await portal.addBranch({ name: 'South' });
  await openStaff(page, portal.owner, '/review');
  const keys = page.getByRole('switch', { name: 'Keyboard shortcuts' });
  await keys.click();
  await pick(page, 'Branch', 'South');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Branch: South' })).toBeVisible();
  await expect(keys).not.toBeChecked();

  await page.getByRole('tab', { name: 'More' }).click();
  await press(page, 'Sign out');
  await press(dialog(page), 'Sign out');
  await press(page, 'Staff sign-in');
  await enterStaffPassword(page, OWNER.username, OWNER.password);
  await page.getByRole('tab', { name: 'Review (1)' }).click();
  await expectOpen(page, 'Corner Bakery');
  await expect(keys).toBeChecked();
});

test('a chosen branch that the account has lost is dropped', async ({ page, portal }) => {
  const [{ branch }] = await queueUp(portal, ['Corner Bakery']);
  const admin = await portal.addAdmin([branch, await portal.addBranch({ name: 'South' })]);
  await openStaff(page, admin.api, '/review');
  await pick(page, 'Branch', 'South');
  await portal.owner.patch(`/staff/${admin.id}`, { branchIds: [branch.id] });
  await page.reload();
  await expectOpen(page, 'Corner Bakery');
});

test('the desk moves on before the reply, and a failed approval stays in view', async ({
  page,
  portal,
}) => {
  const [first] = await queueUp(portal, NAMES);
  let drop = () => {};
  const dropped = new Promise<void>(resolve => (drop = resolve));
  await page.route('**/approve', route => dropped.then(() => route.abort()), { times: 1 });
  await openStaff(page, portal.owner, '/review');
  await expectOpen(page, 'Corner Bakery');
  await page.keyboard.press('a');
  await expect(page.getByRole('heading', { name: 'Hill School' })).toBeVisible();
  drop();

  const failure = page.getByRole('button', { name: /^The approval of .* Corner Bakery/ });
  await expectOpen(page, 'Hill School');
  await page.keyboard.press('a');
  await expectOpen(page, 'River Clinic');
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('tab', { name: 'Review' }).click();
  await failure.click();
  await expectOpen(page, 'Corner Bakery');
  await approveButton(page).click();
  await expect(failure).toBeHidden();
  expect((await portal.owner.read(`/payments/${first.id}`)).status).toBe('approved');
});
