import { ok } from '../apps/server/test/support/portal';
import { expect, test } from './support/fixtures';
import { button } from './support/home';
import {
  DESK,
  expectError,
  expectRow,
  field,
  fill,
  openStaff,
  press,
  shown,
} from './support/staff';

test.use(DESK);

const THEIRS = /^Someone changed this meanwhile\. It now shows their value\./;

test('forms opened from a saved copy show current values', async ({ page, portal, debtor }) => {
  const { branch, customer } = debtor;
  const [plan] = (await portal.owner.read('/plans')).items;
  const cases = [
    [`/plans/${plan.id}`, '', { monthlyPrice: 1800 }, 'Monthly price (USD)', '18.00'],
    [`/branches/${branch.id}`, '', { taxId: '900-7' }, 'Tax ID', '900-7'],
    [`/customers/${customer.id}`, '/edit', { dueDay: 12 }, 'Due day', '12'],
  ] as const;
  for (const [record, form, change, label, value] of cases) {
    await openStaff(page, portal.owner, record + form);
    await expect(field(page, label)).toBeVisible();
    ok(await portal.owner.patch(record, change));
    await page.reload();
    await expect(field(page, label)).toHaveValue(value);
  }

  // Edit customer is still open.
  ok(await portal.owner.patch(`/customers/${customer.id}`, { dueDay: 20 }));
  await fill(page, { Name: 'Corner Bakery' });
  await press(page, 'Save');
  await expectError(page, 'Due day', THEIRS);
  await expect(field(page, 'Due day')).toHaveValue('20');
  await press(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  expect(await portal.owner.read(`/customers/${customer.id}`)).toMatchObject({
    name: 'Corner Bakery',
    dueDay: 20,
  });
});

test('an edit of an outdated record is refused with what changed', async ({ page, portal }) => {
  const branches = [];
  for (const name of ['North', 'South', 'West']) branches.push(await portal.addBranch({ name }));
  const [north, south, west] = branches;
  const admin = await portal.addAdmin([north, south]);
  const box = (name: string) => page.getByRole('checkbox', { name });
  await openStaff(page, portal.owner, `/accounts/${admin.id}`);
  await box('West').click();
  ok(await portal.owner.patch(`/staff/${admin.id}`, { branchIds: [north.id] }));
  await press(page, 'Save');
  await expect(shown(page, THEIRS)).toBeVisible();
  await expect(box('South')).not.toBeChecked();
  await box('West').click();
  await press(page, 'Save');
  await expect(shown(page, 'Saved')).toBeVisible();
  const reached = (await admin.api.read('/branches')).items.map(({ id }: any) => id);
  expect(reached.sort()).toEqual([north.id, west.id].sort());

  const [plan] = (await portal.owner.read('/plans')).items;
  const price = 'Monthly price (USD)';
  await page.goto(`/staff/plans/${plan.id}`);
  await expect(field(page, price)).toHaveValue('25.00');
  ok(await portal.owner.patch(`/plans/${plan.id}`, { monthlyPrice: 1800 }));
  await press(page, 'Save');
  await expectError(page, price, THEIRS);
  await expect(field(page, price)).toHaveValue('18.00');

  await fill(page, { [price]: '30' });
  ok(await portal.owner.patch(`/plans/${plan.id}`, { monthlyPrice: 2000 }));
  await press(page, 'Save');
  await expectError(page, price, /You had entered “30”/);
  await expect(field(page, price)).toHaveValue('20.00');
});

test('Refresh reaches the open customer, and a promotion the open app', async ({
  page,
  portal,
  debtor: { branch, customer },
}) => {
  const admin = await portal.addAdmin([branch]);
  await openStaff(page, admin.api, `/customers/${customer.id}`);
  await expectRow(page, 'Balance', '$25.00');
  await portal.addApprovedTransfer(customer);
  await press(page, 'Refresh');
  await expectRow(page, 'Balance', '$0.00');

  await page.goto('/staff/more');
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(button(page, /^Staff/)).toBeHidden();
  ok(await portal.owner.patch(`/staff/${admin.id}`, { role: 'owner' }));
  await page.reload();
  await expect(button(page, /^Staff/)).toBeVisible();
});
