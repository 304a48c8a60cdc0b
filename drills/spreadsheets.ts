import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Customer, Page, Reconciliation } from '@portal/contract';
import { ok } from '../apps/server/test/support/client';
import { PatientClient } from './support/patient-client';
import { scratchFolder } from './support/processes';
import { OWNER, setUpProvider, START } from './support/provider';
import { type Options, Server } from './support/server';

const TODAY = START.slice(0, 10);
const CUSTOMERS = 40;
const OTHER_LINES = 1500;

export function uploadOf(branchId: string, file: string | Buffer): FormData {
  const form = new FormData();
  form.set('branchId', branchId);
  form.set('file', new Blob([typeof file === 'string' ? file : new Uint8Array(file)]), 'upload');
  return form;
}

/** kill -9 during imports, statement uploads and the recording of their deposits. */
export async function spreadsheets({ cli, short }: Options): Promise<string> {
  const rounds = short ? 2 : 20;
  const server = new Server(cli, { DATA_DIR: scratchFolder() });
  const { id: branchId, plan } = (await setUpProvider(await server.start(), 0)).branch;
  const staff = new PatientClient([server], { path: '/auth/staff', body: OWNER });
  async function interrupted(path: string, body: unknown, withinMs: number): Promise<void> {
    await staff.read('/me');
    const key = randomUUID();
    const first = staff.once('POST', path, body, key);
    await setTimeout(randomInt(withinMs));
    await Promise.all([server.kill(), first]);
    await server.start();
    ok(await staff.send('POST', path, body, key));
  }
  const board = (): Promise<Reconciliation> => staff.read(`/reconciliation?branchId=${branchId}`);

  for (let round = 1; round <= rounds; round++) {
    const customers = Array.from({ length: CUSTOMERS }, (_, at) => ({
      ...{ name: `Round${round}x Payer ${at}`, legacyNumber: `${round}-${at}` },
      ...{ planId: plan.id, dueDay: 28, openingBalance: 2500 },
    }));
    await interrupted('/imports/customers', { branchId, customers }, 150);
    const imported = async (): Promise<Customer[]> =>
      (await staff.read<Page<Customer>>(`/customers?q=Round${round}x&limit=200`)).items;
    const codes = (await imported()).map(({ code }) => code);
    assert.equal(codes.length, CUSTOMERS, 'Each row is imported once');

    const texts = [...codes, ...Array<string>(OTHER_LINES).fill(`Cash ${round}`)];
    const file = ['Date,Description,Amount', ...texts.map(text => `${TODAY},${text},25.00`)];
    await interrupted('/statements', uploadOf(branchId, file.join('\n')), 600);
    const { sure: deposits, unclaimedDeposits } = await board();
    assert.equal(unclaimedDeposits, round * OTHER_LINES + CUSTOMERS, 'Each line is stored once');

    await interrupted('/reconciliation/record', { branchId, deposits }, 500);
    assert.deepEqual(new Set((await imported()).map(({ balance }) => balance)), new Set([0]));
    assert.equal((await board()).unclaimedDeposits, round * OTHER_LINES);
  }
  await server.stop();
  await server.command('check');
  return `${3 * rounds} kills, ${staff.unanswered} of them before the answer; nothing lost or doubled`;
}
