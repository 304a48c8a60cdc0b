import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { useBranch } from '../spreadsheets/use-branch';
import { ok } from '../support/client';
import { readPdf } from '../support/read-pdf';

const HEADINGS =
  'Name,Phone,Plan,Due day,Status,Old customer number,Opening balance,First due date';
const list = (...rows: string[]) => [HEADINGS, ...rows].join('\n');
const LIST = list(
  ',,,,,,USD,',
  'José Peña,+57 300 123 4567,fibre 100,5,Active,A-0042,50.00,2027-03-05',
  'Total Gym,,Fibre 100,10,,A-0043,-30.00,',
  'Hill School,,Fibre 100,20,Cut off,,,',
  'Total,,,,,,20.00,',
);

describe('importing', () => {
  test('opens the balances, collects nothing and bills nothing earlier', async () => {
    const { portal, owner, previewImport, importFile } = await useBranch();
    expect(await previewImport(LIST)).toMatchObject({
      problems: [],
      ignoredRows: [2, 6],
      debt: 5000,
      credit: 3000,
    });
    expect((await owner.read('/customers')).items).toEqual([]);

    expect(await importFile(LIST)).toEqual({ added: 3, known: 0 });
    expect((await owner.read('/customers')).items).toMatchObject([
      { name: 'Hill School', serviceStatus: 'cut_off', balance: 0, nextDueDate: null },
      { name: 'José Peña', phone: '+57 300 123 4567', dueDay: 5, balance: 5000 },
      { name: 'Total Gym', serviceStatus: 'active', balance: -3000, nextDueDate: '2027-01-10' },
    ]);
    expect((await owner.read('/customers?q=a-0042')).items).toMatchObject([{ name: 'José Peña' }]);

    await portal.runJobs();
    expect((await owner.read('/invoices')).items).toMatchObject([
      { kind: 'monthly', periodStart: '2027-01-10', status: 'paid' },
      { kind: 'opening', amount: 5000, status: 'open' },
    ]);
    expect((await owner.read('/payments')).items).toEqual([]);
  });

  test('reads a Spanish list in Windows-1252 with decimal commas', async () => {
    const { previewImport } = await useBranch();
    const names = ['Peña', 'Begoña Muñoz', 'Iván Núñez', 'Sofía Ibáñez'];
    const rows = Array.from(
      { length: 40 },
      (_, at) => `${names[at % 4]};${at};Fibre 100;5;Suspendido;5323,54;1.000,00`,
    );
    const file = ['NOMBRE;Contrato;Plan;Día de pago;Estado;Deuda;Saldo a favor', ...rows].join(
      '\r\n',
    );
    const { customers } = await previewImport(iconv.encode(file, 'windows-1252'));
    expect(customers.slice(0, 4)).toMatchObject(
      names.map(name => ({ name, serviceStatus: 'suspended', openingBalance: 432354 })),
    );
  });

  test('names every problem by row and column', async () => {
    const { previewImport } = await useBranch();
    const preview = await previewImport(
      list(
        ',call me,Fibre 900,31,Gone,,lots,someday',
        'Past,,Fibre 100,5,,,,2027-01-05',
        'Rounded,5.73001E+11,Fibre 100,5,,,,',
        'Good,,Fibre 100,,,7,,2027-02-15',
        'Same number,,Fibre 100,5,,007,,',
        'good,,Fibre 100,5,,,,',
      ),
    );
    expect(preview.problems.map(({ row, column }: any) => `${row} ${column}`)).toEqual([
      '2 Name',
      '2 Phone',
      '2 Plan',
      '2 Status',
      '2 First due date',
      '2 Due day',
      '2 Opening balance',
      '3 First due date',
      '4 Phone',
      '6 Old customer number',
    ]);
    expect(preview).toMatchObject({
      problemRows: 4,
      customers: [{ name: 'Good', dueDay: 15 }],
      doubts: [{ row: 7, other: { row: 5 } }],
    });
  });

  test('repeated, interrupted or run twice at once, it doubles nobody', async () => {
    const { owner, previewImport, importRows } = await useBranch();
    const rows = Array.from(
      { length: 60 },
      (_, at) => `Customer ${at},,Fibre 100,5,,${at % 2 ? at : ''},10.00,`,
    );
    const { customers } = await previewImport(list(...rows));
    ok(await importRows(customers.slice(0, 7)));
    const racing = (
      await Promise.all([importRows(customers), importRows(customers.toReversed())])
    ).map(ok);
    expect(racing[0].added + racing[1].added).toBe(53);

    const { items } = await owner.read('/customers?limit=200');
    expect(items.map((customer: any) => customer.balance)).toEqual(Array(60).fill(1000));
    for (const { id } of items.slice(0, 2))
      ok(await owner.patch(`/customers/${id}`, { name: 'Renamed' }));
    expect(await previewImport(list(...rows))).toMatchObject({
      known: 60,
      customers: [],
      problems: [],
    });
  });

  test('knows a customer who was typed in, and refuses an old number that is taken', async () => {
    const { portal, branch, previewImport, importFile } = await useBranch();
    await portal.addNewCustomer(branch, { name: 'River Clinic', phone: '555 0100' });
    await importFile(LIST);
    const preview = await previewImport(
      list('RIVER CLINIC,555-0100,Fibre 100,5,,9,,', 'Someone Else,,Fibre 100,5,,a-0042,,'),
    );
    expect(preview).toMatchObject({
      known: 1,
      customers: [],
      problems: [{ row: 3, column: 'Old customer number' }],
    });
  });

  test('checks the rows again when they come back', async () => {
    const { portal, owner, branch, importRows } = await useBranch();
    const row = { name: 'Sample Customer', planId: branch.plan.id, dueDay: 5 };
    const elsewhere = (await portal.addBranch({ name: 'South' })).plan.id;
    for (const wrong of [
      { planId: elsewhere },
      { firstDueDate: '2026-12-05' },
      { openingBalance: 0.5 },
    ])
      expect((await importRows([{ ...row, ...wrong }])).status).toBe(422);
    expect((await owner.read('/customers')).items).toEqual([]);
  });
});

test('slips sign in, are stored nowhere, and are replaced only for those who have not used them', async () => {
  const { portal, owner, importFile, read } = await useBranch();
  await importFile(LIST);
  const customers = (await owner.read('/customers')).items;
  const signIn = async (at: number, pin: string) =>
    (await portal.stranger.post('/auth/customer', { code: customers[at].code, pin })).status;
  expect(await signIn(0, '000000')).toBe(401);

  const everyone = await read('/slips', '&who=no_pin');
  const { slips } = ok(await owner.post('/slips', everyone));
  const pdf = await readPdf(ok(await owner.post('/slips/pdf', { slips })));
  for (const [at, { name, code }] of customers.entries())
    expect(pdf.text).toContain(
      `${name} ${code.slice(0, 4)}-${code.slice(4)} ${slips[at].oneTimePin}`,
    );
  expect(pdf.overflowing).toEqual([]);
  const stored = await Promise.all(
    (['customers', 'audit_log', 'imported_customers'] as const).map(table =>
      portal.ctx.db.selectFrom(table).selectAll().execute(),
    ),
  );
  for (const { oneTimePin } of slips)
    expect(JSON.stringify(stored)).not.toMatch(new RegExp(`\\b${oneTimePin}\\b`));

  const first = await portal.signIn(customers[0].code, slips[0].oneTimePin);
  ok(await first.post('/auth/pin', { currentPin: slips[0].oneTimePin, newPin: '2468' }));
  expect((await read('/slips', '&who=no_pin')).customerIds).toEqual([]);
  expect((await read('/slips', '&who=not_signed_in')).customerIds).toEqual(
    everyone.customerIds.slice(1),
  );
  const again = ok(await owner.post('/slips', everyone)).slips;
  expect(again).toHaveLength(2);
  expect([
    await signIn(0, '2468'),
    await signIn(1, slips[1].oneTimePin),
    await signIn(1, again[0].oneTimePin),
  ]).toEqual([200, 401, 200]);
});

test("a slip fits the widest code, and gives the branch's phone", async () => {
  const { portal, owner, branch } = await useBranch();
  const { id: customerId } = await portal.addNewCustomer(branch);
  await portal.ctx.db.updateTable('customers').set({ code: 'WWWWWWWW' }).execute();
  const slips = [{ customerId, oneTimePin: '404040' }];
  const { text } = await readPdf(
    ok(await owner.post('/slips/pdf', { slips }, { 'accept-language': 'es' })),
  );
  for (const fact of [
    'WWWW-WWWW 404040',
    'PIN de un solo uso',
    'tu propio PIN.',
    'Ayuda: +1 555 0100',
  ])
    expect(text).toContain(fact);
});
