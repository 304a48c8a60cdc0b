import { statement, tableCalls } from '../apps/server/test/spreadsheets/support';
import type { TestPortal } from '../apps/server/test/support/portal';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';
import { chooseFile } from './support/spreadsheets';
import { DESK, dialog, field, openStaff, pick, press, shown } from './support/staff';

const BANK_FILE = `Sample Bank;;;
Fecha;Concepto;Cargo;Abono
05/01/2027;Transferencia trx-804211 Peña;;25,00
06/01/2027;TRX-804212 CORNER BAKERY;;25,00
06/01/2027;Counter deposit Hill School;;1.200,00
06/01/2027;Comisión;3,00;
Total;;3,00;1.250,00`;

async function addClaim(portal: TestPortal, branch: any, name: string, bankReference: string) {
  const customer = await portal.addCustomer(branch, { name });
  await portal.addInvoice(customer);
  return portal.addTransfer(customer, { bankReference });
}

test('staff upload a statement, approve its matches and record the rest', async ({
  page,
  portal,
}) => {
  const branch = await portal.addBranch();
  await addClaim(portal, branch, 'José Peña', 'TRX-804211');
  await addClaim(portal, branch, 'Corner Bakery', 'TRX-804212');
  await addClaim(portal, branch, 'River Clinic', 'TRX-999999');
  const school = await portal.addCustomer(branch, { name: 'Hill School' });
  const approved = async () => (await portal.owner.read('/payments?status=approved')).items;

  await openStaff(page, portal.owner, '/more');
  await press(page, 'Bank statements');
  await press(page, 'Upload a statement');
  await chooseFile(page, BANK_FILE);
  await expect(page.getByRole('button', { name: 'Add the statement' })).toBeDisabled();
  await page.getByRole('radio', { name: 'January 5, 2027' }).click();
  await expect(shown(page, '$1,250.00')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Add 3 deposits');

  await expect(shown(page, 'TRX-804212 CORNER BAKERY')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Approve 2 matches · $50.00');
  expect(await approved()).toEqual([]);
  await press(dialog(page), 'Approve');
  await expect(shown(page, '2 transfers approved.')).toBeVisible();
  expect(await approved()).toHaveLength(2);

  await page.getByRole('tab', { name: 'No deposit (1)' }).click();
  await expect(shown(page, 'River Clinic')).toBeVisible();
  await page.getByRole('tab', { name: 'Not claimed (1)' }).click();
  await press(page, /Counter deposit/);
  await field(dialog(page), 'Customer').fill('hill');
  await dialog(page)
    .getByRole('radio', { name: /Hill School/ })
    .click();
  await expectAccessible(page);
  await press(dialog(page), 'Record a transfer of $1,200.00');
  await expect(shown(page, 'Every deposit is accounted for')).toBeVisible();
  expect((await school.api.read('/home')).balance).toBe(-120_000);

  await press(page, 'Upload');
  await chooseFile(page, BANK_FILE);
  await expect(shown(page, 'As you confirmed them for an earlier statement.')).toBeVisible();
  await press(page, 'Add the statement');
  await expect(shown(page, '0 new deposits added')).toBeVisible();
});

test('staff choose the branch and unknown columns, and can withdraw the upload', async ({
  page,
  portal,
}) => {
  await portal.addBranch();
  await portal.addBranch({ name: 'South' });
  await openStaff(page, portal.owner, '/statements/upload');
  await pick(page, 'Branch', 'South');
  await chooseFile(page, 'Päivä;Viesti;Määrä');
  await expect(page.getByRole('alert')).toContainText('The file has no rows');

  await chooseFile(page, 'Päivä;Viesti;Määrä\n2027-01-04;TRX-1;25,00\n2027-01-04;TRX-2;25,OO');
  await pick(page, 'Amount', /Määrä/);
  await expect(shown(page, 'Row 3, Määrä: 25,OO')).toBeVisible();
  await press(page, 'Add 1 deposit');

  await press(page, 'Upload');
  await press(page, 'Withdraw');
  await press(dialog(page), 'Withdraw');
  await expect(shown(page, 'Withdrawn')).toBeVisible();

  await press(page, 'Add account');
  await field(dialog(page), 'Name').fill('Savings');
  await press(dialog(page), 'Save');
  await page.getByRole('radio', { name: 'Savings' }).click();
  await chooseFile(page, statement('2027-01-04,Cash,9.00'));
  await expect(shown(page, 'South · Savings')).toBeVisible();
  await expect(shown(page, /Nothing in this file tells/)).toBeVisible();
  await press(page, 'Add 1 deposit');
  await expect(shown(page, '1 new deposit added')).toBeVisible();
});

test('staff answer a question once, record the sure deposits together and split another', async ({
  page,
  portal,
}) => {
  const branch = await portal.addBranch();
  const debtor = async (name: string) => {
    const customer = await portal.addNewCustomer(branch, { name });
    return { ...customer, invoice: (await portal.addInvoice(customer)).number };
  };
  const [ana, pedro, rosa] = [
    await debtor('Ana Díaz'),
    await debtor('Pedro Ruiz'),
    await debtor('Rosa Ruiz'),
  ];
  for (const letter of 'ABCD') await portal.addNewCustomer(branch, { name: `${letter}bel Ruiz` });
  const balanceOf = async ({ id }: any) => (await portal.owner.read(`/customers/${id}`)).balance;

  await openStaff(page, portal.owner, '/statements/upload');
  await chooseFile(
    page,
    `Fecha,Concepto,Monto,Tipo,Estado
2027-01-04,Transferencia ANA DIAZ ${ana.invoice},25.00,A,Aplicado
2027-01-05,Transferencia PEDRO RUIZ,50.00,A,Aplicado
2027-01-05,Arriendo torre,400.00,C,Aplicado
2027-01-06,Cheque 4410,80.00,A,Pendiente`,
  );
  const answer = (value: RegExp, name: string) =>
    page.getByRole('radiogroup', { name: value }).getByRole('radio', { name }).click();
  await answer(/^A · 2 rows/, 'Money in');
  await expect(page.getByRole('button', { name: 'Add the statement' })).toBeDisabled();
  await answer(/^C · 1 row/, 'Money out');
  await expect(shown(page, 'Row 5: not completed (Pendiente)')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'Add 2 deposits');

  await expect(shown(page, `Invoice ${ana.invoice} · Their name`)).toBeVisible();
  const tops = await page
    .getByRole('tab', { name: /\(\d\)/ })
    .evaluateAll(tabs => tabs.map(tab => tab.getBoundingClientRect().top));
  expect(tops).toEqual(Array(3).fill(tops[0]));
  await press(page, 'Record 1 sure deposit · $25.00');
  expect(await balanceOf(ana)).toBe(2500);
  await press(dialog(page), 'Record');
  await expect(shown(page, '1 deposit recorded.')).toBeVisible();

  await press(page, /PEDRO RUIZ/);
  await expect(dialog(page).getByRole('radio', { name: /Pedro Ruiz/ })).toBeChecked();
  await field(dialog(page), 'Customer').fill('ruiz');
  await expect(dialog(page).getByRole('radio')).toHaveCount(6);
  await dialog(page)
    .getByRole('radio', { name: /Pedro Ruiz/ })
    .click();
  await press(dialog(page), 'Also pay for another customer');
  await page.keyboard.type('rosa');
  await press(dialog(page), /Rosa Ruiz/);
  await expectAccessible(page);
  await press(dialog(page), 'Split $50.00');
  await expect(shown(page, 'Every deposit is accounted for')).toBeVisible();
  expect(await Promise.all([ana, pedro, rosa].map(balanceOf))).toEqual([0, 0, 0]);

  await tableCalls(portal.owner, branch).upload(statement('2027-01-06,Devolución ANA DIAZ,-25.00'));
  await page.goto('/staff');
  await press(page, '1 bank alert needs attention');
  await expect(shown(page, 'A credited deposit was taken back')).toBeVisible();
  await expectAccessible(page);
  await press(page, /Ana Díaz/);
  await expect(shown(page, 'The bank took this deposit back.')).toBeVisible();
});

test.describe('the review screen', () => {
  test.use(DESK);

  test('shows the line beside the photo, and flags a deposit that is claimed again', async ({
    page,
    portal,
  }) => {
    const branch = await portal.addBranch();
    const first = await addClaim(portal, branch, 'José Peña', 'TRX-804211');
    const vague = await addClaim(portal, branch, 'Hill School', '77');
    const calls = tableCalls(portal.owner, branch);
    await calls.upload(
      statement('2027-01-06,Transfer TRX-804211,25.00', '2027-01-06,Deposit 77,25.00'),
    );

    await openStaff(page, portal.owner, `/review/${first.id}`);
    await expect(shown(page, 'Exact match')).toBeVisible();
    await expect(shown(page, 'Transfer TRX-804211')).toBeInViewport();
    await press(page, 'Approve (A)');

    await expect(shown(page, /too short or common/)).toBeVisible();
    await expectAccessible(page);
    await press(page, 'Approve with this line');
    await press(dialog(page), 'Approve');
    await expect(shown(page, 'Nothing to review').first()).toBeVisible();
    expect((await calls.evidence(vague)).backedBy.text).toBe('Deposit 77');

    const again = await addClaim(portal, branch, 'Corner Bakery', 'TRX-804211');
    await page.goto(`/staff/review/${again.id}`);
    await expect(shown(page, 'Deposit already used')).toBeVisible();
    await press(page, /already backs another payment/);
    await expect(page).toHaveURL(`/staff/payments/${first.id}`);
    await expect(shown(page, 'Transfer TRX-804211')).toBeVisible();

    const late = await addClaim(portal, branch, 'River Clinic', '88');
    await calls.upload(statement('2027-01-06,Deposit 88,25.00'));
    await page.goto(`/staff/review/${late.id}`);
    await press(page, 'Approve with this line');
    await portal.owner.post(`/payments/${late.id}/approve`);
    await press(dialog(page), 'Approve');
    await expect(shown(page, /already approved/).first()).toBeVisible();
    expect((await calls.evidence(late)).backedBy).toBeNull();
  });
});
