import { client, ok, type TestPortal } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import { DESK, dialog, expectRow, fill, openStaff, pick, press, shown } from './support/staff';

async function addDebtor(portal: TestPortal, branch: any, fields: object) {
  const customer = await portal.addNewCustomer(branch, fields);
  await portal.addInvoice(customer, { dueDate: '2026-12-27' });
  return customer;
}

const payUp = async (portal: TestPortal, { id }: any) =>
  ok(await portal.owner.post('/credits', { customerId: id, amount: 2500, reason: 'Goodwill' }));

test.describe('at a desk', () => {
  test.use(DESK);

  test('90 customers are suspended in three actions, and reconnected from the same list', async ({
    page,
    portal,
  }) => {
    const branch = await portal.addBranch();
    const [payer, later] = await Promise.all(
      Array.from({ length: 90 }, (_, at) =>
        addDebtor(portal, branch, {
          name: `Customer ${at}`,
          promisedDate: at >= 87 ? '2027-01-10' : null,
        }),
      ),
    );
    await page.clock.install();
    await openStaff(page, portal.owner);
    await page.getByRole('tab', { name: 'Service' }).click();
    await expect(shown(page, '3 are left unticked, with the reason')).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Suspend 87');
    await payUp(portal, payer);
    await press(dialog(page), 'Suspend 87');
    await expect(dialog(page)).toContainText('86 suspended');
    await expectRow(page, `Customer 0 · ${payer.code}`, 'Has paid');
    await press(dialog(page), 'Done');
    const held = page.getByRole('checkbox', { name: /Promised to pay by Jan 10/, checked: false });
    await expect(held).toHaveCount(3);

    await payUp(portal, later);
    await page.clock.fastForward(16_000);
    await expect(shown(page, /^Customer 1 has paid up/)).toBeVisible();
    await expect(page.getByRole('tab', { name: /^Service/ })).toContainText('1');
    await page.getByRole('tab', { name: 'Reconnect (1)' }).click();
    await press(page, 'Reconnect 1');
    await expect(dialog(page)).toContainText('Nothing is billed or credited now.');
    await press(dialog(page), 'Reconnect 1');
    await expect(dialog(page)).toContainText('1 reconnected');
    expect((await portal.owner.read(`/customers/${later.id}`)).serviceStatus).toBe('active');
  });

  test('an outage is posted, updated and resolved, and a feed key is made and revoked', async ({
    page,
    portal,
  }) => {
    const branch = await portal.addBranch();
    const customer = await portal.addCustomer(branch, { sector: 'Hillside', routerUser: 'line1' });
    const outage = async () => (await customer.api.read('/home')).outage;
    await openStaff(page, portal.owner, '/service');
    await press(page, 'Outages');
    await press(page, 'Post an outage');
    await pick(page, 'Area', /^Hillside/);
    await fill(page, { Message: 'A fibre is cut.' });
    await page.getByRole('checkbox', { name: 'Give an expected end' }).click();
    await fill(page, { 'Expected end': '2027-01-08' });
    await expectAccessible(page);
    await press(page, 'Post and tell customers');
    await press(page, 'Update');
    const posted = await outage();
    expect(posted).toMatchObject({ sector: 'Hillside', message: 'A fibre is cut.' });
    await fill(page, { Message: 'Crews are splicing.' });
    await press(page, 'Update and tell customers');
    await press(page, 'Resolve');
    expect(await outage()).toMatchObject({
      message: 'Crews are splicing.',
      expectedEnd: posted.expectedEnd,
    });
    await press(dialog(page), 'Resolve');
    await expect(shown(page, 'No outages')).toBeVisible();
    expect(await outage()).toBeNull();

    await page.getByRole('tab', { name: 'More' }).click();
    await press(page, 'Routers');
    await press(page, 'Make a key');
    await fill(dialog(page), { Name: 'Tower' });
    await press(dialog(page), 'Make a key');
    const router = client(
      portal.url,
      await dialog(page)
        .getByText(/^feed_/)
        .innerText(),
    );
    expect((await router.read('/service-feed')).items).toMatchObject([{ routerUser: 'line1' }]);
    await press(dialog(page), 'Done');
    await press(page, 'Revoke');
    await press(dialog(page), 'Revoke');
    await expect(shown(page, 'Revoked')).toBeVisible();
    expect((await router.get('/service-feed')).status).toBe(401);
  });
});

test('one customer promises, is suspended by mistake, and is cut off with the credit shown first', async ({
  page,
  context,
  portal,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const { id } = await addDebtor(portal, await portal.addBranch(), { dueDay: 10 });
  await portal.runJobs();
  const stored = () => portal.owner.read(`/customers/${id}`);
  await openStaff(page, portal.owner, '/service');
  await press(page, 'Open Sample Customer');
  await press(page, 'Share reminder');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('$25.00 is late, since December 27, 2026. A further $25.00 is not late yet.');
  await press(page, 'Promise to pay');
  await fill(dialog(page), { 'Promised to pay by': '2027-01-09' });
  await press(dialog(page), 'Save');
  await expectRow(page, 'Promised to pay by', 'Jan 9, 2027');

  await page.goBack();
  await expect(button(page, 'Suspend 0')).toBeDisabled();
  await page.getByRole('checkbox', { name: /^Sample Customer/ }).click();
  await press(page, 'Suspend 1');
  await expect(dialog(page)).toContainText('You ticked 1 who had a reason');
  await press(dialog(page), 'Suspend 1');
  await press(dialog(page), 'Undo');
  await expect(dialog(page)).toContainText('1 reconnected');
  await press(dialog(page), 'Done');

  await press(page, 'Open Sample Customer');
  await press(page, 'Change status');
  await page.getByRole('radio', { name: /^Cut off/ }).click();
  await expectRow(page, 'Jan 10 – Feb 9, 2027', '$25.00');
  await pick(page, 'Why it is off', /^Left/);
  await page.getByRole('checkbox', { name: /^Credit \$25.00 for the unused days/ }).click();
  await expectAccessible(page);
  await press(dialog(page), 'Change status');
  await expectRow(page, 'Why it is off', 'Left');
  expect(await stored()).toMatchObject({
    serviceStatus: 'cut_off',
    statusCause: 'left',
    balance: 5000,
  });
});
