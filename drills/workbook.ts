import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import writeExcelFile from 'write-excel-file/node';
import { ALLOCATOR } from '../apps/server/src/runtime/lean';
import { ok } from '../apps/server/test/support/client';
import { uploadOf } from './spreadsheets';
import { scratchFolder } from './support/processes';
import { setUpProvider, START } from './support/provider';
import { type Options, Server } from './support/server';

const ROWS = 50_000;
const MOST_MEBIBYTES = 400;

/** A process's resident MiB: its own, and those of files such as Node itself, which all of them share. */
interface Held {
  own: number;
  files: number;
}

function heldByFamily(pid: number): Held[] {
  try {
    const status = readFileSync(`/proc/${pid}/status`, 'utf8');
    const field = (name: string): number =>
      Number(new RegExp(`${name}:\\s*(\\d+)`).exec(status)?.[1] ?? 0) / 1024;
    const children = readdirSync(`/proc/${pid}/task`).flatMap(
      task => readFileSync(`/proc/${pid}/task/${task}/children`, 'utf8').match(/\d+/g) ?? [],
    );
    const files = field('RssFile');
    return [{ own: field('VmRSS') - files, files }, ...children.map(Number).flatMap(heldByFamily)];
  } catch {
    // It ended while it was being read.
    return [];
  }
}

const summed = (family: Held[]): number =>
  family.reduce((sum, { own, files }) => sum + own + files, 0);

const filesOnce = (family: Held[]): number =>
  family.reduce((sum, { own }) => sum + own, Math.max(...family.map(({ files }) => files)));

/** The most memory that all the server's processes hold while it reads and stores a full workbook. */
export async function workbook({ cli, short }: Options): Promise<string> {
  const day = { value: new Date(START.slice(0, 10)), format: 'dd/mm/yyyy' };
  const rows = Array.from({ length: ROWS }, (_, at) => [
    ...[day, `Transfer from Sample Payer ${at} at branch 0042`, `TRX-${10_000_000 + at}`],
    ...[25, 25 * (at + 1)],
  ]);
  const headings = ['Date', 'Description', 'Reference', 'Amount', 'Balance'];
  const file = await writeExcelFile([headings, ...rows]).toBuffer();

  async function peakWith(settings: Record<string, string>, count: typeof summed): Promise<string> {
    const server = new Server(cli, { DATA_DIR: scratchFolder(), ...settings });
    const { owner, branch } = await setUpProvider(await server.start(), 0);
    const now = (): number => Math.round(count(heldByFamily(server.current.pid)));
    const idle = now();
    let peak = idle;
    const watch = setInterval(() => (peak = Math.max(peak, now())), 50);
    try {
      ok(await owner.post('/statements/preview', uploadOf(branch.id, file)));
      assert.equal(ok(await owner.post('/statements', uploadOf(branch.id, file))).added, ROWS);
    } finally {
      clearInterval(watch);
    }
    await server.stop();
    const figures = `${peak} MiB at the peak, from ${idle} MiB`;
    assert(peak < MOST_MEBIBYTES, figures);
    return figures;
  }

  const alone = `a 50,000-row xlsx previewed and stored; ${await peakWith({ WORKERS: '' }, summed)}`;
  if (short) return alone;
  const shared = await peakWith({ WORKERS: '3', ...ALLOCATOR }, filesOnce);
  return `${alone}; with three workers and Node's code counted once, ${shared}`;
}
