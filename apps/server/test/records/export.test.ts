import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { useBranch } from '../spreadsheets/use-branch';
import { type Client, ok } from '../support/client';

async function rowsOf(api: Client, name: string): Promise<Record<string, string>[]> {
  return parse(await api.read(`/exports/${name}`), { bom: true, columns: true });
}

const LIST = `Name,Phone,Plan,Due day,Old number,Balance
"=HYPERLINK(""x"")",+57 300 123 4567,Fibre 100,5,0042,-30.50
"Peña; Hijos, S.A.",573001234567,Fibre 100,5,,1250`;

test('text stays text, and a negative amount stays a number', async () => {
  const { owner, importFile } = await useBranch();
  await importFile(LIST);
  expect(await rowsOf(owner, 'customers')).toMatchObject([
    {
      Name: `'=HYPERLINK("x")`,
      Phone: "'+57 300 123 4567",
      'Old customer number': "'0042",
      Balance: '-30.50',
    },
    { Name: 'Peña; Hijos, S.A.', Phone: "'573001234567", Balance: '1250.00', Currency: 'USD' },
  ]);
  const spanish = await owner.get('/exports/customers?separator=semicolon', {
    'accept-language': 'es',
  });
  expect(spanish.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(spanish.body.toString()).toMatch(
    /^\ufeffCódigo del portal;Nombre;.*\r\n.*;Activo;-30,50;USD;/,
  );
});

test.each([
  ['en', 'comma'],
  ['es', 'semicolon'],
])('an export in %s imports again', async (language, separator) => {
  const { owner, importFile, previewImport } = await useBranch();
  const original = (await previewImport(LIST)).customers;
  await importFile(LIST);
  const file = ok(
    await owner.get(`/exports/customers?separator=${separator}`, { 'accept-language': language }),
  );
  expect(await previewImport(file)).toMatchObject({ known: 2, customers: [] });
  const fresh = await useBranch();
  const { customers } = await fresh.previewImport(file);
  expect(customers).toMatchObject(
    original.map((row: object) => ({ ...row, planId: fresh.branch.plan.id })),
  );
});

test("each export holds only the caller's branches, in the branch's days and currency, and is audited", async () => {
  const { portal, owner, claim } = await useBranch();
  await claim('TRX-804211');
  await portal.setClock('2027-01-07T02:00:00Z');
  const south = await portal.addBranch({ name: 'South', currency: 'KWD' });
  const customer = await portal.addCustomer(south);
  await portal.addInvoice(customer, { amount: 12345 });
  const { receipt } = await portal.addApprovedTransfer(customer);
  const { api } = await portal.addAdmin([south]);

  expect(await rowsOf(api, 'customers')).toMatchObject([{ Branch: 'South', Balance: '0.000' }]);
  expect(await rowsOf(api, 'invoices')).toMatchObject([{ Amount: '12.345', Status: 'Paid' }]);
  expect(await rowsOf(api, 'payments')).toMatchObject([
    { Recorded: '2027-01-06', Amount: '12.345', Receipt: receipt.number },
  ]);
  expect(await rowsOf(owner, 'payments')).toHaveLength(2);
  expect((await owner.read('/audit')).items[0].action).toBe('export.payments');
});

test('a long export has every row once', async () => {
  const { owner, branch, importRows } = await useBranch();
  for (let hundred = 0; hundred < 11; hundred++) {
    const row = (at: number) => ({
      name: 'Same Name',
      planId: branch.plan.id,
      dueDay: 5,
      legacyNumber: `N${hundred}-${at}`,
    });
    ok(await importRows(Array.from({ length: 100 }, (_, at) => row(at))));
  }
  const numbers = (await rowsOf(owner, 'customers')).map(row => row['Old customer number']);
  expect([numbers.length, new Set(numbers).size]).toEqual([1100, 1100]);
});
