// Reads a workbook, a web page's tables or an OFX file from standard input, and prints its rows as
// JSON. It is a process of its own because the parsers block, and a small file can unpack into anything.
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

const { format, ...limits } = JSON.parse(process.argv[2]);

async function unpackedBytes(bytes) {
  const { unzipSync } = await import('fflate');
  let total = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

const two = number => String(number).padStart(2, '0');

/** A number stays one, unless its format makes it a day or a time. */
function plain(SSF, cell, date1904) {
  if (cell?.t === 'e') return '#VALUE!';
  if (cell?.t !== 'n') return String(cell?.v ?? '');
  const date = cell.z && SSF.is_date(cell.z) && SSF.parse_date_code(cell.v, { date1904 });
  if (!date) return cell.v;
  const time = `${two(date.H)}:${two(date.M)}:${two(date.S)}`;
  if (cell.v < 1) return time;
  const day = `${date.y}-${two(date.m)}-${two(date.d)}`;
  return Number.isInteger(cell.v) ? day : `${day} ${time}`;
}

/** Adds a row unless it is empty. Gives the limit that it passes, if it does. */
function keep(rows, number, cells) {
  cells.length = cells.findLastIndex(cell => String(cell).trim() !== '') + 1;
  if (cells.length > limits.columns) return 'columns';
  if (cells.length > 0) rows.push({ number, cells });
  return rows.length > limits.rows ? 'rows' : undefined;
}

/** A workbook's first filled sheet. */
async function readSheets(input) {
  const { read, SSF } = await import('@e965/xlsx');
  const book = read(input, {
    type: typeof input === 'string' ? 'string' : 'buffer',
    // Text stays text: the parser would guess at the order of day and month, and at decimal marks.
    raw: true,
    dense: true,
    cellNF: true,
    ...{ cellText: false, cellHTML: false, cellFormula: false },
  });
  const date1904 = book.Workbook?.WBProps?.date1904;
  const rows = [];
  for (const name of book.SheetNames) {
    const data = book.Sheets[name]?.['!data'] ?? [];
    for (const index of Object.keys(data)) {
      const cells = Array.from(data[index] ?? [], cell => plain(SSF, cell, date1904));
      data[index] = undefined;
      const refused = keep(rows, Number(index) + 1, cells);
      if (refused) return { refused };
    }
    if (rows.length > 0) break;
  }
  return { rows };
}

/** A web page's tables as one list, since banks cut it up for layout. A cell spans as it says. */
async function readTables(html) {
  const { Parser } = await import('htmlparser2');
  const rows = [];
  const open = [];
  let [number, hidden, refused, spanned] = [0, 0, undefined, []];
  const write = text => {
    const row = open.at(-1);
    if (row?.at !== undefined && hidden === 0) row.cells[row.at] += text;
  };
  new Parser({
    ontext: write,
    onopentag(name, { colspan, rowspan }) {
      const row = open.at(-1);
      if (name === 'script' || name === 'style') hidden++;
      else if (name === 'table') spanned = [];
      else if (name === 'tr') open.push({ number: ++number, cells: [] });
      else if (row && (name === 'td' || name === 'th')) {
        while (spanned[row.cells.length]?.through >= row.number) {
          const { cells, at } = spanned[row.cells.length];
          row.cells.push(cells[at]);
        }
        row.at = row.cells.length;
        spanned[row.at] = {
          cells: row.cells,
          at: row.at,
          through: row.number + Number(rowspan) - 1,
        };
        row.cells.push(
          ...Array(Math.min(parseInt(colspan) > 1 ? parseInt(colspan) : 1, limits.columns)).fill(
            '',
          ),
        );
      } else if (['br', 'p', 'div'].includes(name)) write(' ');
    },
    onclosetag(name) {
      if (name === 'script' || name === 'style') hidden--;
      const row = name === 'tr' && open.pop();
      if (row) refused ??= keep(rows, row.number, row.cells);
    },
  }).end(html);
  return refused ? { refused } : { rows };
}

const listOf = value => [value ?? []].flat();
const OFX_HEADINGS = 'Date,Reference,Description,Details,Amount,Type,Currency,FITID'.split(',');
/** The sign gives the direction, but some banks leave it off these. */
const OFX_DEBITS = new Set(['DEBIT', 'FEE', 'SRVCHG', 'CHECK', 'POS', 'CASH', 'REPEATPMT']);

function ofxCells(line, currency) {
  const written = String(line.TRNAMT ?? '').trim();
  const amount = /^[-+]?\d*[.,]?\d+$/.test(written) ? Number(written.replace(',', '.')) : written;
  return [
    String(line.DTPOSTED ?? '').slice(0, 8),
    line.REFNUM ?? line.CHECKNUM ?? '',
    line.NAME ?? line.PAYEE?.NAME ?? '',
    line.MEMO === line.NAME ? '' : (line.MEMO ?? ''),
    amount,
    amount < 0 || OFX_DEBITS.has(line.TRNTYPE) ? 'Debit' : 'Credit',
    line.CURRENCY?.CURSYM ?? currency ?? '',
    line.FITID ?? '',
  ].map(cell => (typeof cell === 'number' ? cell : String(cell)));
}

async function readOfx(text) {
  const { parseSync } = await import('ofx-js');
  // The parser takes an empty field of the SGML form for the start of a group.
  const empty = /<(MEMO|NAME|CHECKNUM|REFNUM|PAYEEID|SIC|BRANCHID|MESSAGE)>\s*(?=<(?!\/\1>))/g;
  const { OFX } = parseSync(text.replace(empty, ''));
  const accounts = [
    ...listOf(OFX.BANKMSGSRSV1?.STMTTRNRS).flatMap(reply => listOf(reply.STMTRS)),
    ...listOf(OFX.CREDITCARDMSGSRSV1?.CCSTMTTRNRS).flatMap(reply => listOf(reply.CCSTMTRS)),
  ].filter(account => account.BANKTRANLIST?.STMTTRN);
  if (accounts.length > 1) return { refused: 'accounts' };
  const lines = listOf(accounts[0]?.BANKTRANLIST.STMTTRN);
  if (lines.length > limits.rows) return { refused: 'rows' };
  const cells = [OFX_HEADINGS, ...lines.map(line => ofxCells(line, accounts[0].CURDEF))];
  return { rows: cells.map((row, index) => ({ number: index + 1, cells: row })) };
}

async function readFile(bytes) {
  if (format === 'ofx') return readOfx(bytes.toString());
  if (format === 'html') return readTables(bytes.toString());
  if (format === 'zip' && (await unpackedBytes(bytes)) > limits.unpackedBytes)
    return { refused: 'unpackedBytes' };
  return readSheets(format === 'xml' ? bytes.toString() : bytes);
}

// A line of JSON for each few rows, so that neither process ever holds them all as one text.
const { rows = [], refused } = await readFile(await buffer(process.stdin));
if (refused) console.log(JSON.stringify({ refused }));
await pipeline(function* () {
  while (rows.length > 0) yield `${JSON.stringify({ rows: rows.splice(0, 500) })}\n`;
}, process.stdout);
