import { SPREADSHEET_LIMITS } from '@portal/contract';
import { strToU8, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { startTestPortal, type TestPortal } from '../support/portal';
import { statement, tableCalls } from './support';

let portal: TestPortal;
let calls: ReturnType<typeof tableCalls>;
const newBranch = async (fields = {}) => tableCalls(portal.owner, await portal.addBranch(fields));

beforeAll(async () => {
  portal = await startTestPortal();
  calls = await newBranch();
});
afterAll(() => portal.stop());

const CLEAN = statement(
  '2026-12-04,José Peña €,5323.54',
  '2026-12-15,"Corner Bakery, Ltd",60.00',
  '2026-12-16,Fee,-3.00',
);
const SEMICOLONS =
  'Fecha;Concepto;Importe\n04/12/2026;José Peña €;5.323,54\n15/12/2026;Corner Bakery, Ltd;60,00\n16/12/2026;Fee;-3,00';

const workbook = () => {
  const day = (iso: string) => ({ value: new Date(iso), format: 'dd/mm/yyyy' });
  return writeExcelFile([
    ['Sample Bank'],
    [],
    ['Date', 'Description', 'Amount'],
    [day('2026-12-04'), 'José Peña €', 5323.54],
    [day('2026-12-15'), 'Corner Bakery, Ltd', '60.00'],
    [day('2026-12-16'), 'Fee', -3],
    ['Total', null, 5380.54],
  ]).toBuffer();
};

describe("gives the clean file's result", () => {
  test.each<[string, () => string | Buffer | Promise<Buffer>]>([
    ['clean', () => CLEAN],
    ['semicolons, decimal commas and Spanish', () => SEMICOLONS],
    ['tabs', () => SEMICOLONS.replaceAll(';', '\t')],
    ['thousands commas', () => CLEAN.replace('5323.54', '"5,323.54"')],
    ['a BOM and Windows line ends', () => `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
    ['Windows-1252', () => iconv.encode(SEMICOLONS, 'windows-1252')],
    ['UTF-16', () => iconv.encode(SEMICOLONS, 'utf-16')],
    ['UTF-16 with no BOM', () => iconv.encode(CLEAN, 'utf-16be')],
    [
      'titles and totals',
      () => `Sample Bank\nDate,2027-01-06\n\n${CLEAN}\nTotal,,5380.54\nEnd of statement`,
    ],
    ['carried balances', () => CLEAN.replace('\n', '\n2026-12-04,Opening balance,900.00\n')],
    [
      'empty rows and repeated headings',
      () => CLEAN.replace('\n2026-12-15', '\n\n,,\nDate,Description,Amount\n2026-12-15'),
    ],
    [
      'header case',
      () => CLEAN.replace('Date,Description,Amount', ' DATE ,description,AMOUNT (USD)'),
    ],
    ['month first', () => CLEAN.replace(/2026-12-(\d\d)/g, '12/$1/2026')],
    [
      'debit and credit columns',
      () => CLEAN.replace('Amount', 'Credit,Debit').replace('-3.00', ',3.00'),
    ],
    ['a debit mark', () => CLEAN.replace('Amount', 'Amount,Type').replace('-3.00', '3.00,DEBIT')],
    ['a column of notes', () => CLEAN.replace('Amount', 'Amount,Notes').replace('.54', '.54,seen')],
    ['xlsx', workbook],
  ])('%s', async (_name, file) => {
    expect(await calls.preview(await file())).toMatchObject({
      problems: [],
      questions: [],
      deposits: 2,
      otherLines: 1,
      lastDay: '2026-12-16',
      sample: [
        { day: '2026-12-04', amount: 532354, text: 'José Peña €' },
        { day: '2026-12-15', amount: 6000, text: 'Corner Bakery, Ltd' },
      ],
    });
  });
});

test('Windows-1252 is read rightly when its one accent comes late in a long file', async () => {
  const fees = Array<string>(12_000).fill('2027-01-04,Bank fee,-1.00');
  const file = iconv.encode(statement(...fees, '2027-01-05,Muñoz,25'), 'windows-1252');
  expect((await calls.preview(file)).sample[0].text).toBe('Muñoz');
});

test.each([
  ['CLP', '15000', 15000],
  ['CLP', '15.000', 15000],
  ['KWD', '12.345', 12345],
  ['USD', '5323,54', 532354],
])('%s %s is %i', async (currency, cell, total) => {
  const { preview } = await newBranch({ currency });
  expect(await preview(`Date;Description;Amount\n2027-01-04;Peña;${cell}`)).toMatchObject({
    total,
  });
});

test('asks about a day or an amount that reads two ways, and remembers the answers', async () => {
  const { preview, send, upload } = await newBranch();
  const file = statement('04/12/2026,TRX-1,"1,234"');
  expect((await preview(file)).questions).toMatchObject([
    {
      about: 'dateOrder',
      row: 2,
      column: 'Date',
      answer: null,
      choices: [
        { answer: 'day_first', reading: 'December 4, 2026' },
        { answer: 'month_first', reading: 'April 12, 2026' },
      ],
    },
    {
      about: 'decimalMark',
      value: '1,234',
      choices: [
        { answer: '.', reading: '1234' },
        { answer: ',', reading: '1.234' },
      ],
    },
  ]);
  expect((await send('/statements', file)).body.message).toContain(
    'could be December 4, 2026 or April 12, 2026',
  );

  await upload(file, { layout: { dateOrder: 'day_first', decimalMark: '.' } });
  expect(await preview(statement('05/12/2026,TRX-2,"2,500"'))).toMatchObject({
    remembered: true,
    questions: [{ answer: 'day_first' }, { answer: '.' }],
    sample: [{ day: '2026-12-05', amount: 250000 }],
  });
  const provesOtherwise = await preview(statement('12/05/2026,A,1', '12/31/2026,B,1'));
  expect(provesOtherwise).toMatchObject({ questions: [], firstDay: '2026-12-05' });
});

test.each([
  ['unknown headings', 'Päivä;Viesti;Määrä\n2027-01-04;TRX-1;25,00'],
  ['no headings', '2027-01-04,TRX-1,25.00'],
])('with %s, the columns are proposed, and confirmed once', async (_name, file) => {
  const { preview, send, upload } = await newBranch();
  expect(await preview(file)).toMatchObject({
    columns: { date: 0, description: 1, amount: 2 },
    questions: [{ about: 'direction', answer: null }],
  });
  expect((await send('/statements', file)).status).toBe(422);
  await upload(file, { layout: { columns: { date: 0, description: 1, amount: 2 } } });
  expect(await preview(file)).toMatchObject({ remembered: true, total: 2500, known: 1 });
});

test('names each problem by row and column, and stores the rest only when told to', async () => {
  const { preview, send, upload } = await newBranch();
  const file = statement(
    '',
    '2027-01-04,A,n/a',
    'soon,B,5',
    '2027-01-04,C,1,250.00',
    '2028-01-04,D,5',
    '2027-01-04,E,5',
  );
  const { problems } = await preview(file);
  expect(problems.map(({ row, column, value }: any) => [row, column, value])).toEqual([
    [3, 'Amount', 'n/a'],
    [4, 'Date', 'soon'],
    [5, 'D', '250.00'],
    [6, 'Date', '2028-01-04'],
  ]);
  expect((await send('/statements', file)).body.message).toMatch(/^Row 3, Amount: /);
  expect(await upload(file, { skipProblems: true })).toMatchObject({ added: 1 });
});

test.each<[string, () => string | Buffer, number, RegExp]>([
  ['an empty file', () => '', 422, /no rows/],
  ['only headings', () => statement(), 422, /no rows/],
  [
    'a picture',
    () => Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16, 0, 1, 2, 3, 0, 0]),
    422,
    /CSV or xlsx/,
  ],
  [
    'a zip that is no workbook',
    () => Buffer.from(zipSync({ 'a.txt': strToU8('a') })),
    422,
    /CSV or xlsx/,
  ],
  [
    'an unclosed quote',
    () => statement('2027-01-04,A,1', '2027-01-04,"B,2', '2027-01-04,C,3'),
    422,
    /^Row 3 /,
  ],
  ['too many bytes', () => Buffer.alloc(SPREADSHEET_LIMITS.fileBytes + 1, 'a'), 413, /10 MB/],
  [
    'too many rows',
    () => statement() + '\n1,a,1'.repeat(SPREADSHEET_LIMITS.statementRows + 1),
    413,
    /50,000 rows/,
  ],
  [
    'too many columns',
    () => statement('a,'.repeat(SPREADSHEET_LIMITS.columns + 1)),
    413,
    /100 columns/,
  ],
  [
    'a workbook that unpacks too large',
    () =>
      Buffer.from(
        zipSync(
          { 'xl/workbook.xml': new Uint8Array(SPREADSHEET_LIMITS.unpackedBytes + 1) },
          { level: 1 },
        ),
      ),
    413,
    /50 MB/,
  ],
])('refuses %s', async (_name, file, status, message) => {
  const reply = await calls.send('/statements', file());
  expect([reply.status, reply.body.message]).toEqual([status, expect.stringMatching(message)]);
});

test.each([{ date: 9 }, { date: 0, amount: 0 }, { colour: 1 }, 'all'])(
  'refuses the columns %j',
  async columns => {
    expect((await calls.send('/statements/preview', CLEAN, { layout: { columns } })).status).toBe(
      422,
    );
  },
);
