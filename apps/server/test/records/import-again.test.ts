import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { tableCalls } from '../spreadsheets/support';
import { useBranch } from '../spreadsheets/use-branch';
import { ok } from '../support/client';

const list = (...rows: string[]) => ['Name,Phone,Plan,Due day,Balance', ...rows].join('\n');
const NOTHING_TO_DO = { customers: [], changed: [], doubts: [], problems: [] };

async function useImports() {
  const calls = await useBranch();
  const { owner } = calls;
  return {
    ...calls,
    update: async (rows: any[]) =>
      ok(await owner.post('/imports/updates', { updates: rows.map(row => row.update) })),
    balances: async () =>
      (await owner.read('/customers')).items.map((row: any) => `${row.name} ${row.balance}`).sort(),
  };
}

test('a corrected name is asked about, and then doubles neither the customer nor the debt', async () => {
  const { importFile, previewImport, update, balances } = await useImports();
  await importFile(list('Jhon Diaz,300 123 4567,Fibre 100,5,50', 'Ana Gonsales,,Fibre 100,5,10'));
  const corrected = list('John Diaz,+57 3001234567,Fibre 100,5,50', 'Ana González,,Fibre 100,5,10');
  const preview = await previewImport(corrected);
  expect(preview).toMatchObject({
    customers: [],
    doubts: [
      {
        row: 2,
        clue: 'phone',
        differences: [{ field: 'name', here: 'Jhon Diaz', inFile: 'John Diaz' }],
      },
      { row: 3, clue: 'name', other: { name: 'Ana Gonsales' } },
    ],
  });
  expect(await update(preview.doubts)).toEqual({ updated: 2, skipped: [] });
  expect(await balances()).toEqual(['Ana González 1000', 'John Diaz 5000']);
  expect(await previewImport(corrected)).toMatchObject({ ...NOTHING_TO_DO, known: 2 });
});

test('a namesake with no phone is asked about, and is added once with their debt', async () => {
  const { importFile, previewImport, importRows, balances } = await useImports();
  const [first, second] = ['Maria Lopez,,Fibre 100,5,10', 'Maria Lopez,,Fibre 100,5,70'];
  await importFile(list(first));
  expect(await previewImport(list(second))).toMatchObject({
    known: 0,
    doubts: [
      { clue: 'name', openingBalance: 7000, other: { code: expect.any(String), row: null } },
    ],
  });

  const file = list(second, first, first);
  const preview = await previewImport(file);
  expect(preview).toMatchObject({ known: 1, customers: [], doubts: [{ row: 2 }, { row: 4 }] });
  const others = preview.doubts.map((doubt: any) => doubt.asNew);
  expect(ok(await importRows(others))).toEqual({ added: 2, known: 0 });
  expect(ok(await importRows(others))).toEqual({ added: 0, known: 2 });
  expect(await balances()).toEqual(['Maria Lopez 1000', 'Maria Lopez 1000', 'Maria Lopez 7000']);
  expect(await previewImport(file)).toMatchObject({ ...NOTHING_TO_DO, known: 3 });
});

test("a family's shared phone, and namesakes with phones of their own, raise no question", async () => {
  const { importFile, previewImport } = await useImports();
  const rows = ['Ana Ruiz,5550100', 'Pedro Ruiz,5550100', 'Ana Ruiz,5550199'].map(
    row => `${row},Fibre 100,5,`,
  );
  expect(await importFile(list(...rows))).toEqual({ added: 3, known: 0 });
  expect(await previewImport(list(...rows, 'Luis Ruiz,5550100,Fibre 100,5,'))).toMatchObject({
    known: 3,
    doubts: [],
    customers: [{ name: 'Luis Ruiz' }],
  });
});

test('an update changes details, erases nothing, leaves money and status, and skips a later edit', async () => {
  const { owner, importFile, previewImport, update } = await useImports();
  const headings = 'Old number,Name,Phone,Plan,Due day,Balance,Status,Address,Notes,First due date';
  const file = (...rows: string[]) => [headings, ...rows].join('\n');
  await importFile(
    file('1,Ana Ruiz,5550100,Fibre 100,5,10,,,,', '2,Ben Soto,,Fibre 100,5,,,Hill 1,,'),
  );
  const preview = await previewImport(
    file(
      '1,Ana Ruiz,,Fibre 100,9,99,Cut off,Main 4,Has a dog,2026-11-09',
      '2,Ben Soto,,Fibre 100,5,,,Hill 2,,',
    ),
  );
  expect(preview).toMatchObject({ known: 2, problems: [] });
  expect(preview.changed[0].differences).toEqual([
    { field: 'address', here: '', inFile: 'Main 4', updatable: true },
    { field: 'dueDay', here: '5', inFile: '9', updatable: true },
    { field: 'notes', here: '', inFile: 'Has a dog', updatable: true },
    { field: 'debt', here: '$10.00', inFile: '$99.00', updatable: false },
    { field: 'status', here: 'Active', inFile: 'Cut off', updatable: false },
  ]);

  const [ana, ben] = (await owner.read('/customers')).items;
  ok(await owner.patch(`/customers/${ben.id}`, { address: 'Valley 7' }));
  for (let twice = 0; twice < 2; twice++)
    expect(await update(preview.changed)).toMatchObject({
      updated: 1,
      skipped: [{ name: 'Ben Soto' }],
    });
  expect((await owner.read('/customers')).items).toMatchObject([
    { phone: '5550100', address: 'Main 4', dueDay: 9, balance: 1000, serviceStatus: 'active' },
    { address: 'Valley 7' },
  ]);
  expect((await owner.read(`/customers/${ana.id}/notes`)).items).toHaveLength(1);
});

test('an old number is the same however a spreadsheet saved it', async () => {
  const { importFile, previewImport } = await useImports();
  const file = (number: string) => `Name,Plan,Due day,Old number\nAna Ruiz,Fibre 100,5,"${number}"`;
  await importFile(file('01042'));
  for (const number of ['1042', '1,042', '1 042', '1042.0'])
    expect(await previewImport(file(number))).toMatchObject({ ...NOTHING_TO_DO, known: 1 });
});

test('a Branch column is obeyed, and Total Fitness is a customer', async () => {
  const { portal, branch, previewImport } = await useImports();
  await portal.addBranch({ name: 'South' });
  const file = `Name,Branch,Plan,Due day,Balance
Here,north,Fibre 100,5,
There,South,Fibre 100,5,
Nowhere,Sout,Fibre 100,5,
Total Fitness,North,,,30
Total debt,,,,30`;
  expect(await previewImport(file)).toMatchObject({
    customers: [{ name: 'Here' }],
    otherBranches: [{ name: 'South', rows: 1 }],
    problems: [
      { row: 4, column: 'Branch' },
      { row: 5, column: 'Plan' },
      { row: 5, column: 'Due day' },
    ],
    ignoredRows: [6],
  });
  const { api } = await portal.addAdmin([branch]);
  expect(await tableCalls(api, branch).previewImport(file)).toMatchObject({
    otherBranches: [],
    problemRows: 3,
  });
});

const RECORD = `Name,Plan,Due day,Status,Balance,Debt since,Address,Sector,ID number,Router username,Own price,Promise to pay,Notes
Ana Ruiz,Fibre 100,5,Suspended,50.00,2026-11-05,"Calle 5, casa 2",Hillside,0012345,ana01,19.50,2027-01-20,2026-12-01: Has a dog | 2026-12-24: Asked for time`;

test.each(['en', 'es'])(
  'the whole record goes in, and comes back through an export in %s',
  async language => {
    const { owner, importFile, previewImport } = await useImports();
    await importFile(RECORD);
    const [ana] = (await owner.read('/customers')).items;
    const details = {
      ...{
        address: 'Calle 5, casa 2',
        sector: 'Hillside',
        idNumber: '0012345',
        routerUser: 'ana01',
      },
      ...{ monthlyPrice: 1950, promisedDate: '2027-01-20', statusCause: 'unpaid' },
    };
    expect(ana).toMatchObject({ ...details, nextDueDate: '2026-11-05', overdue: true });

    const file = ok(await owner.get('/exports/customers', { 'accept-language': language }));
    expect(await previewImport(file)).toMatchObject({ ...NOTHING_TO_DO, known: 1 });
    const [moved] = (await (await useImports()).previewImport(file)).customers;
    expect(moved).toMatchObject({
      ...details,
      debtSince: '2026-11-05',
      notes: [
        { day: '2026-12-01', text: 'Has a dog' },
        { day: '2026-12-24', text: 'Asked for time' },
      ],
    });
    const renamed = parse(file, { bom: true }).map((cells: string[]) =>
      cells.slice(0, 8).join().replace('Ana Ruiz', 'Corner Bakery'),
    );
    expect((await previewImport(renamed.join('\n'))).changed).toMatchObject([{ code: ana.code }]);
  },
);

test('router usernames and debt dates are checked in the preview', async () => {
  const { portal, previewImport } = await useImports();
  await portal.addNewCustomer(await portal.addBranch({ name: 'South' }), { routerUser: 'taken' });
  const preview = await previewImport(`Name,Plan,Due day,PPPoE,Debt since,Monthly price
Ana,Fibre 100,5,one,,25.00
Ben,Fibre 100,5,ONE,,
Cruz,Fibre 100,5,Taken,,
Dora,Fibre 100,5,,2027-02-01,`);
  expect(preview.problems.map(({ row, column }: any) => `${row} ${column}`)).toEqual([
    '3 PPPoE',
    '4 PPPoE',
    '5 Debt since',
  ]);
  expect(preview.customers).toHaveLength(1);
  expect(preview.customers[0].monthlyPrice).toBeUndefined();
});
