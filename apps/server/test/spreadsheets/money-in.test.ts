import { addDays, amountToText, type Day, type SpreadsheetLayout } from '@portal/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readFile } from './read-file';

const BOTH = ['2026-12-14 1800', '2026-12-21 4250'];

/** Two deposits around a withdrawal, with each line's last cell given. */
const marked = (heading: string, first: string, out: string, second = first) =>
  `Date,Description,Amount,${heading}
2026-12-14,Ana OP-551200,18.00,${first}
2026-12-17,Mast lease,300.00,${out}
2026-12-21,Luis OP-551877,42.50,${second}`;

describe('finds just the two deposits, unaided', () => {
  test.each([
    ['C for cargo', marked('Cargo/Abono', 'A', 'C')],
    ['C for credit', marked('Type', 'C', 'D')],
    ['D for depósito', marked('Cargo/Depósito', 'D', 'C')],
    ['a column of signs', marked('Cargo/Abono', '+', '-')],
    ['marks inside words', marked('Tipo', 'Nota Crédito', 'Retiro cajero')],
    ['marks inside codes', marked('Type', 'ACH_CREDIT', 'DEBIT_CARD')],
    ['D/K', marked('D/K', 'K', 'D')],
    ['known marks under an unknown heading', marked('Richtung', 'Haben', 'Soll')],
    ['a mark beside a vague Type', marked('Type,X', 'Wire,CR', 'Wire,DR')],
    ['a pending line', marked('State', 'Completed', 'Pending')],
    ['a failed line under an unknown heading', marked('Outcome', 'Success', 'Failed')],
    ['a status only on the odd line', marked('Notes', '', 'Reverted')],
    ['another currency', marked('Currency', 'USD', 'MXN')],
    ['another currency in the amount', marked('Notes', '', '').replace('300.00', '300.00 EUR')],
    ['a pending description', marked('Notes', '', '').replace('Mast', 'PENDING Mast')],
    [
      'only a balance, after a dated opening row',
      marked('Running Bal.', '518.00', '218.00', '260.50').replace(
        '\n',
        '\n2026-12-13,Beginning balance as of 12/13/2026,,500.00\n',
      ),
    ],
    [
      'quoted packed dates',
      "Fecha,Detalle,Importe\n'14122026',Ana,18.00\n'17122026',Luz,-3.00\n'21122026',Luis,42.50",
    ],
    ['no year', 'Fecha,Detalle,Valor\n14/12,Ana,18.00\n02/01,Luz,-3.00\n21 dic,Luis,42.50'],
    [
      'no headings',
      '"12/14/2026","18.00","*","","ANA"\n"12/17/2026","-3.00","*","","POWER"\n"12/21/2026","42.50","*","","LUIS","X"',
    ],
    [
      'unknown headings over money in, money out and a balance',
      'Päivä;Viesti;Otto;Pano;Tilillä\n14.12.2026;Ana;;18,00;518,00\n17.12.2026;Vuokra;300,00;;218,00\n21.12.2026;Luis;;42,50;260,50',
    ],
    [
      'a deposit that is taken back',
      'Date,Description,Amount\n2026-12-14,Ana,18.00\n2026-12-15,OP-551300,64.00\n2026-12-21,Luis,42.50\n2026-12-22,Returned OP-551300,-64.00',
    ],
  ])('%s', async (_name, file) => {
    expect(await readFile(file)).toMatchObject({ found: BOTH, questions: [], problems: [] });
  });
});

describe('asks once, showing each value', () => {
  test.each<[string, string, Record<string, string>]>([
    ['C under a heading that does not say', marked('Tipo', 'A', 'C'), { a: 'in', c: 'out' }],
    ['unknown words', marked('Slag', 'Insättning', 'Uttag'), { insattning: 'in', uttag: 'out' }],
    ['a credit card', marked('Type', 'Deposit', 'CREDIT_CARD'), { creditcard: 'out' }],
    ['an unknown status', marked('Status', 'Completed', 'Code 7'), { code7: 'out' }],
    ['an unknown currency', marked('Currency', '$', 'Soles'), { soles: 'out' }],
    [
      'unsigned purchases',
      marked('Notes', '', '').replace('Mast lease', 'Card purchase'),
      { ana: 'in', purchase: 'out', luis: 'in' },
    ],
    [
      'a first line that the balance cannot show',
      marked('Saldo', '518', '218', '260.50'),
      { ana: 'in' },
    ],
  ])('%s', async (_name, file, answers) => {
    const { open } = await readFile(file);
    expect(open).toHaveLength(1);
    const { about, values = [] } = open[0]!;
    expect(values.filter(one => !one.answer).map(one => one.key)).toEqual(Object.keys(answers));
    expect(await readFile(file, { [about]: answers })).toMatchObject({ found: BOTH, open: [] });
  });
});

test('names the lines that it leaves out', async () => {
  expect((await readFile(marked('Currency', 'USD', 'MXN'))).leftOut).toMatchObject([
    { row: 3, reason: 'currency', value: 'MXN' },
  ]);
  const euros = await readFile('Date,Description,Amount (EUR)\n2026-12-14,Ana,18.00');
  expect(euros).toMatchObject({ found: [], leftOut: [{ value: 'EUR' }] });
});

test('the balance overrules a wrong answer, and signs that run the other way', async () => {
  const wrong = await readFile(marked('Tipo,Saldo', 'A,518', 'C,218', 'A,260.50'), {
    direction: { a: 'out', c: 'in' },
  });
  expect(wrong).toMatchObject({ found: [], problems: [{ row: 3 }, { row: 4 }] });
  const inverted = await readFile(
    'Date,Description,Amount,Balance\n2026-12-14,Fuel,40,460\n2026-12-15,Ana,-18,478\n2026-12-16,Rent,300,178',
  );
  expect(inverted).toMatchObject({ found: [], problemRows: 3 });
});

test('with no headings, a faulty first line is a problem and no title', async () => {
  const file = '12/14/2026,,*,ANA\n12/17/2026,-3.00,*,POWER\n12/21/2026,42.50,*,LUIS';
  const { problems } = await readFile(file, { columns: { date: 0, amount: 1, description: 3 } });
  expect(problems).toMatchObject([{ row: 1 }]);
});

test('a day with no year takes it from the title', async () => {
  const file = 'Extracto del 2025/12/01 al 2026/01/31\nFecha,Detalle,Valor\n30/12,A,1\n15/01,B,2';
  expect((await readFile(file)).found).toEqual(['2025-12-30 100', '2026-01-15 200']);
});

describe('a known ledger, in any shape', () => {
  const entry = fc.record({
    gap: fc.nat(3),
    amount: fc.oneof(fc.constant(2500), fc.integer({ min: 1, max: 400_000 })),
    kind: fc.constantFrom('in', 'in', 'out', 'out', 'pending', 'foreign'),
  });
  const shape = fc.record({
    direction: fc.constantFrom(
      ...['minus', 'brackets', 'suffix', 'columns', 'balance'],
      ...['Cargo/Abono A C', 'Type C D', 'D/K K D', 'Signo + -', 'Tipo A C', 'Art X Y', 'Kod 1 2'],
      ...['Type ACH_CREDIT DEBIT_CARD', 'Slag Insättning Uttag'],
    ),
    headings: fc.constantFrom('en', 'es', 'unknown', 'none'),
    date: fc.constantFrom('y-m-d', 'd/m/y', 'm/d/y', 'd/m', "'dmy'", 'd.m.y 10:15'),
    ...{
      comma: fc.boolean(),
      balance: fc.boolean(),
      newestFirst: fc.boolean(),
      title: fc.boolean(),
    },
  });
  const NAMES = {
    en: ['Date', 'Description', 'Amount', 'Debit', 'Credit', 'Balance', 'Status', 'Currency'],
    es: ['Fecha', 'Concepto', 'Importe', 'Cargo', 'Abono', 'Saldo', 'Estado', 'Moneda'],
    unknown: ['Päivä', 'Viesti', 'Määrä', 'Otto', 'Pano', 'Tilillä', 'Tila', 'Valuutta'],
  };
  type Shape = typeof shape extends fc.Arbitrary<infer Value> ? Value : never;
  type Entry = { day: Day; amount: number; kind: string; text: string };

  function write(entries: Entry[], { direction, date, comma, ...look }: Shape) {
    const names = NAMES[look.headings === 'none' ? 'en' : look.headings];
    const [markHeading = '', markIn, markOut] = direction.split(' ');
    const money = (amount: number) => amountToText(amount, 2).replace('.', comma ? ',' : '.');
    const withBalance = look.balance || direction === 'balance';
    let balance = 9_000_000;
    const rows = entries.map(({ day, amount, kind, text }): [string, string][] => {
      const [y = '', m = '', d = ''] = day.split('-');
      const [out, plain] = [kind === 'out', money(amount)];
      balance += kind === 'in' ? amount : out ? -amount : 0;
      const signed = { minus: `-${plain}`, brackets: `(${plain})`, suffix: `${plain} DR` }[
        direction
      ];
      const cells: [string | undefined, string | false | undefined][] = [
        [names[0], date.replace('y', y).replace('m', m).replace('d', d)],
        [names[1], text],
        [names[2], direction !== 'columns' && ((out && signed) || plain)],
        [names[3], direction === 'columns' && (out ? plain : '')],
        [names[4], direction === 'columns' && (out ? '' : plain)],
        [markHeading, out ? markOut : markIn],
        [names[5], withBalance && money(balance)],
        [names[6], kind === 'pending' ? 'Pending' : 'Completed'],
        [names[7], kind === 'foreign' ? 'EUR' : 'USD'],
      ];
      return cells.filter((cell): cell is [string, string] => typeof cell[1] === 'string');
    });
    if (look.newestFirst) rows.reverse();
    const table = rows.map(row => row.map(([, cell]) => cell));
    if (look.headings !== 'none') table.unshift(rows[0]!.map(([heading]) => heading));
    return (look.title ? 'Sample Bank\n\n' : '') + table.map(row => row.join(';')).join('\n');
  }

  test('gives exactly its deposits, or asks', async () => {
    const tally = { unaided: 0, answered: 0, columns: 0 };
    await fc.assert(
      fc.asyncProperty(fc.array(entry, { maxLength: 10 }), shape, async (rest, look) => {
        // A file shows which way money goes only if some goes each way, past its first line.
        const opening = ['in', 'out', 'in', 'out'].map((kind, at) => ({
          gap: 1,
          amount: 700 + at,
          kind,
        }));
        let day: Day = '2026-11-03';
        const entries = [...opening, ...rest].map(({ gap, ...facts }, at) => {
          const text = `${facts.kind === 'out' ? 'Supplier' : 'Payer'} OP-${700_100 + at}`;
          return { ...facts, day: (day = addDays(day, gap)), text };
        });
        const file = write(entries, look);
        const answers: SpreadsheetLayout = {};
        let read = await readFile(file);
        if (read.missingColumns) return void tally.columns++;
        tally[read.open.length ? 'answered' : 'unaided']++;
        for (let round = 0; round < 2 && read.open.length > 0; round++) {
          for (const { about, values = [] } of read.open) {
            if (about === 'dateOrder')
              answers[about] = /^m/.test(look.date) ? 'month_first' : 'day_first';
            else if (about === 'decimalMark') answers[about] = look.comma ? ',' : '.';
            else
              answers[about] = Object.fromEntries(
                values.map(({ key, example }) => [key, /Supplier/.test(example) ? 'out' : 'in']),
              );
          }
          read = await readFile(file, answers);
        }
        const expected = entries
          .filter(one => one.kind === 'in')
          .map(one => `${one.day} ${one.amount}`);
        expect(read, file).toMatchObject({ found: expected.sort(), open: [], problems: [] });
      }),
      { seed: 2027, numRuns: 300 },
    );
    expect(tally.unaided).toBeGreaterThan(75);
    expect(tally.columns).toBeLessThan(tally.answered / 4);
  });
});

test("a credit card's purchases above zero are asked about, and are no deposits", async () => {
  const { found, open } = await readFile(
    'Date,Description,Amount\n2027-01-02,Purchase corner shop,12.00\n2027-01-03,Fuel station,40.00\n2027-01-04,Payment received,-52.00',
  );
  expect([found, open.length]).toEqual([[], 1]);
});
