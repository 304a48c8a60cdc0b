// Reads an xlsx file from standard input and prints its first filled sheet as JSON. It runs as a
// process of its own because the parser blocks, and because a small file can unpack into anything.
import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import readSheets from 'read-excel-file/universal';

const limits = JSON.parse(process.argv[2]);

function unpackedBytes(bytes) {
  let total = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      total += originalSize;
      return false;
    },
  });
  return total;
}

function plain(cell) {
  if (cell instanceof Date)
    return Number.isNaN(cell.getTime()) ? '' : cell.toISOString().slice(0, 10);
  return typeof cell === 'number' ? cell : String(cell ?? '');
}

async function read(bytes) {
  if (unpackedBytes(bytes) > limits.unpackedBytes) return { exceeded: 'unpackedBytes' };
  const sheet = (await readSheets(bytes)).find(({ data }) => data.length > 0)?.data ?? [];
  if (sheet[0]?.length > limits.columns) return { exceeded: 'columns' };
  const rows = [];
  for (const [index, cells] of sheet.entries()) {
    if (cells.some(cell => cell !== null))
      rows.push({ number: index + 1, cells: cells.map(plain) });
    if (rows.length > limits.rows) return { exceeded: 'rows' };
  }
  return { rows };
}

process.stdout.write(JSON.stringify(await read(await buffer(process.stdin))));
