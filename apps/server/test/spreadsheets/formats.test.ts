import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startTestPortal, type TestPortal } from '../support/portal';
import { tableCalls } from './support';

let portal: TestPortal;
let calls: ReturnType<typeof tableCalls>;

beforeAll(async () => {
  portal = await startTestPortal();
  calls = tableCalls(portal.owner, await portal.addBranch());
});
afterAll(() => portal.stop());

/** LibreOffice Calc saved these from sheets with real date and number cells. */
const saved = (name: string) => readFileSync(new URL(`saved/${name}`, import.meta.url));

describe.each(['.csv', '.xlsx', '.xls', '.ods', '-web-page.xls'])('LibreOffice’s %s', ending => {
  test('statement is read, and is the same statement in every format', async () => {
    const file = saved(`statement${ending}`);
    expect(await calls.preview(file)).toMatchObject({
      ...{ problems: [], questions: [], deposits: 2, otherLines: 1, proof: 'balance' },
      sample: [
        { day: '2026-12-04', amount: 532354, text: 'José Peña €' },
        { day: '2026-12-15', amount: 6000, text: 'Corner Bakery, Ltd & Sons' },
      ],
    });
    await calls.upload(file);
    const stored = portal.ctx.db.selectFrom('deposits').select('time').orderBy('day');
    expect(await stored.execute()).toEqual([{ time: '09:12' }, { time: '16:40' }]);
  });

  test('list of customers is read', async () => {
    expect(await calls.previewImport(saved(`customers${ending}`))).toMatchObject({
      problems: [],
      customers: [
        { name: 'José Peña', dueDay: 5, openingBalance: 125050 },
        { name: 'Nguyễn An', phone: '0991234567', dueDay: 28, openingBalance: 0 },
      ],
    });
  });
});

const account = (lines: string, currency = 'USD') =>
  `<STMTTRNRS><STMTRS><CURDEF>${currency}</CURDEF><BANKTRANLIST>${lines}</BANKTRANLIST></STMTRS></STMTTRNRS>`;
const ofx = (accounts: string, head = 'OFXHEADER:100\nDATA:OFXSGML\n\n') =>
  `${head}<OFX><BANKMSGSRSV1>${accounts}</BANKMSGSRSV1></OFX>`;
const SGML = `
<STMTTRN><TRNTYPE>XFER<DTPOSTED>20261228120000[-5:COT]<TRNAMT>18,50<FITID>1<NAME>ANA &amp; CO<MEMO>
</STMTTRN>
<STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20261229<TRNAMT>90.00<FITID>2<MEMO>Unsigned debit</STMTTRN>`;

test('OFX is read in both of its forms, one account at a time', async () => {
  expect(await calls.preview(ofx(account(SGML)))).toMatchObject({
    ...{ questions: [], problems: [], otherLines: 1 },
    sample: [{ day: '2026-12-28', amount: 1850, text: 'ANA & CO' }],
  });
  const line =
    '<STMTTRN><DTPOSTED>20261228</DTPOSTED><TRNAMT>7.000</TRNAMT><MEMO>One</MEMO></STMTTRN>';
  const xml = (currency: string) => ofx(account(line, currency), '<?xml version="1.0"?>\n');
  expect(await calls.preview(xml('USD'))).toMatchObject({ total: 700 });
  expect(await calls.preview(xml('EUR'))).toMatchObject({ total: 0, leftOut: [{ value: 'EUR' }] });
  const both = await calls.send('/statements', ofx(account(SGML) + account(SGML)));
  expect([both.status, both.body.message]).toEqual([422, expect.stringMatching(/one account/)]);
});

test('a web page’s tables are read as one, and its text is never guessed at', async () => {
  const page = `<!DOCTYPE html><body><table><tr><td>Sample Bank</td></tr></table>
    <table><tr><th>Fecha</th><th>Concepto</th><th>Importe</th></tr>
    <tr><td>03/12/2026</td><td>Pe&ntilde;a <b>0042</b></td><td>1.250,00</td></tr></table>
    <table><tr><td rowspan=2>28/12/2026<td>Luz<td>-9,00<tr><td>Agua<td>-4,00</table></body>`;
  expect(await calls.preview(page)).toMatchObject({
    otherLines: 2,
    sample: [{ day: '2026-12-03', amount: 125000, text: 'Peña 0042' }],
  });
});

test.each([
  ['a PDF', '%PDF-1.7\n1 0 obj'],
  ['a page with no table', '<html><body>Your session has ended</body></html>'],
  ['a cut-off xls', saved('statement.xls').subarray(0, 600)],
  ['a cut-off OFX', ofx(account(SGML)).slice(0, -80)],
])('refuses %s', async (_name, file) => {
  expect((await calls.send('/statements', file)).body.code).toBe('not_a_table');
});
