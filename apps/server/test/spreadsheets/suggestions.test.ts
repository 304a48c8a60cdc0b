import { randomUUID } from 'node:crypto';
import { normalizeCode, SPREADSHEET_LIMITS } from '@portal/contract';
import { expect, test } from 'vitest';
import { customersWithLikelyDeposit } from '../../src/modules/deposits/suggest';
import { depositTotals } from '../../src/modules/deposits/totals';
import { ok } from '../support/client';
import { statement } from './support';
import { useBranch } from './use-branch';

/** Customers who each owe 25.00, and what a file of lines says about them. */
async function usePeople(...people: (string | object)[]) {
  const calls = await useBranch();
  const { portal, branch } = calls;
  const rows = people.map(one => ({
    ...{ planId: branch.plan.id, dueDay: 28, distinct: 0 },
    ...(typeof one === 'string' ? { name: one } : one),
  }));
  const customers: any[] = [];
  for (const row of rows) {
    const known = 'legacyNumber' in row && ok(await calls.importRows([row]));
    const customer = known
      ? (await portal.owner.read(`/customers?q=${row.legacyNumber}`)).items[0]
      : await portal.addNewCustomer(branch, row);
    customers.push({ ...customer, invoice: (await portal.addInvoice(customer)).number });
  }
  /** For each line: which customer, the clues, and `sure` or the caution. The file is then withdrawn. */
  async function verdicts(...texts: string[]) {
    const lines = texts.map(text => `2027-01-06,${text}${text.includes(',') ? '' : ',25.00'}`);
    const { id } = await calls.upload(statement(...lines));
    const deposits = await calls.unclaimed();
    ok(await portal.owner.post(`/statements/${id}/withdraw`));
    return deposits.map(({ suggestedCustomerId, candidates, sure, caution }: any) => {
      const at = customers.findIndex(one => one.id === suggestedCustomerId);
      const clues = candidates[0]?.clues.map((clue: any) => clue.kind).join('+');
      return at < 0
        ? `nobody of ${candidates.length}`
        : `${at} ${clues} ${sure ? 'sure' : caution}`;
    });
  }
  return { ...calls, customers, verdicts };
}

test('each kind of clue names its customer, and says why', async () => {
  const person = {
    name: 'María José de la Peña Ríos',
    idNumber: '1.032.456.789',
    legacyNumber: '4471',
  };
  const { customers, verdicts } = await usePeople(person, 'Luis Mora');
  const [{ invoice, code }] = customers;
  const cases = {
    [`Transfer ${invoice} MARIA JOSE PENA RIOS`]: '0 invoice+name sure',
    [`pago ${invoice.replace('-', '').toLowerCase()}`]: '0 invoice weak_clue',
    [`Ref ${code.slice(0, 4)} ${code.slice(4).toLowerCase()}`]: '0 code sure',
    'Abono CC 1032456789': '0 id_number sure',
    'Contrato no. 04471': '0 old_number sure',
    'Factura 1': '0 invoice weak_clue',
    'Op 1032456789': '0 id_number weak_clue',
    'Pago 4471': '0 old_number weak_clue',
    'PENA RIOS MARIA JOSE': '0 name weak_clue',
    'Transf de MARIA PENA': '0 part_of_name weak_clue',
    [`${invoice},30.00`]: '0 invoice other_amount',
    'MARIA JOSE MORA': 'nobody of 0',
    [`X${invoice}7 Cash 44710`]: 'nobody of 0',
  };
  for (const [text, expected] of Object.entries(cases))
    expect.soft(await verdicts(text), text).toEqual([expected]);
});

test('namesakes and relatives are never sure, unless the line settles it', async () => {
  const { customers, verdicts } = await usePeople(
    'Ana Díaz',
    'Ana Diaz',
    'Pedro Ruiz',
    'Rosa Ruiz',
  );
  const [, namesake, son, mother] = customers;
  expect(await verdicts('From ANA DIAZ')).toEqual(['nobody of 2']);
  expect(await verdicts(`ANA DIAZ ${namesake.invoice}`)).toEqual(['1 invoice+name sure']);
  expect(await verdicts('From ANA DIAZ', `ANA DIAZ ${namesake.invoice}`)).toEqual([
    '0 name other_customer',
    '1 invoice+name sure',
  ]);
  expect(await verdicts(`PEDRO RUIZ ${mother.invoice}`)).toEqual(['3 invoice other_customer']);
  expect(await verdicts(`${son.invoice} ${mother.invoice},50.00`)).toEqual(['nobody of 2']);
  expect(await verdicts(`One ${son.code}`, `Two ${son.code}`)).toEqual(
    Array(2).fill('2 code several_deposits'),
  );
});

test('the sure ones are recorded together, only when confirmed, and a payer is known next time', async () => {
  const { portal, owner, branch, customers, upload, read, unclaimed, verdicts } = await usePeople(
    ...['Ana Díaz', 'Luis Mora', 'Rosa Ruiz', 'Hill School'],
  );
  const [ana, luis, rosa, school] = customers;
  await upload(
    statement(
      `2026-12-07,Transfer ${ana.code} JORGE SALAS,25.00`,
      `2026-12-07,Transfer ${luis.code},25.00`,
      '2026-12-07,Transfer ROSA RUIZ,25.00',
      '2026-12-07,Interest,1.00',
    ),
  );
  const { sure, sureTotal } = await read('/reconciliation');
  expect([sure.map((one: any) => one.customerId), sureTotal]).toEqual([[ana.id, luis.id], 5000]);
  expect((await owner.read('/payments')).items).toEqual([]);
  const { db } = portal.ctx;
  expect(await customersWithLikelyDeposit(db, [branch.id])).toEqual(
    new Set([ana.id, luis.id, rosa.id]),
  );

  const deposits = [sure[0], { ...sure[1], customerId: school.id }];
  const confirm = async () =>
    ok(await owner.post('/reconciliation/record', { branchId: branch.id, deposits }));
  const outcomes = await Promise.all([confirm(), confirm()]);
  expect(outcomes.map(({ approved }) => approved).sort()).toEqual([0, 1]);
  const [byCode, byName, interest] = await unclaimed();
  ok(await owner.post(`/deposits/${byName.id}/record`, { customerId: rosa.id }));
  ok(await owner.post(`/deposits/${interest.id}/set-aside`, { aside: true }));
  expect(
    await depositTotals(db, { branchIds: [branch.id], from: '2026-12-01', to: '2026-12-31' }),
  ).toEqual({
    matched: { amount: 5000, count: 2 },
    setAside: { amount: 100, count: 1 },
    unclaimed: { amount: 2500, count: 1 },
  });

  const { id: wrong } = ok(
    await owner.post(`/deposits/${byCode.id}/record`, { customerId: luis.id }),
  );
  ok(await owner.post(`/payments/${wrong}/reverse`, { reason: 'Not his' }));
  for (const customer of [ana, rosa]) await portal.addInvoice(customer);
  expect(await verdicts('Pago enero JORGE SALAS 99812', 'Transfer ROSA RUIZ')).toEqual([
    '1 code same_money',
    '0 payer weak_clue',
    '2 payer+name sure',
  ]);
});

test.each(['KQ4MX9TB', 'KQWMXZTB', 'KQWM-X9TB', 'kq4m xztb', 'KQWM-XZTB'])(
  'a payer is the same with or without the code %s',
  async written => {
    const { portal, owner, customers, upload, unclaimed, verdicts } = await usePeople('Ana Díaz');
    const [ana] = customers;
    const code = normalizeCode(written);
    await portal.ctx.db.updateTable('customers').set({ code }).where('id', '=', ana.id).execute();
    await upload(statement(`2026-12-07,Transfer ${written} JORGE SALAS,25.00`));
    const [deposit] = await unclaimed();
    ok(await owner.post(`/deposits/${deposit.id}/record`, { customerId: ana.id }));
    await portal.addInvoice(ana);

    expect(await verdicts('Pago JORGE SALAS')).toEqual(['0 payer weak_clue']);
    expect(await verdicts(`JORGE SALAS ${code}`)).toEqual(['0 code+payer sure']);
    expect(await verdicts(`Transfer ${written} PABLO VEGA`)).toEqual(['0 code sure']);
  },
);

test('a full call of sure deposits fits in a request, and one more is refused', async () => {
  const { owner, branch } = await useBranch();
  const send = (length: number) =>
    owner.post('/reconciliation/record', {
      branchId: branch.id,
      deposits: Array.from({ length }, () => ({
        depositId: randomUUID(),
        customerId: randomUUID(),
      })),
    });
  const most = SPREADSHEET_LIMITS.approvalsPerCall;
  expect(ok(await send(most))).toEqual({ approved: 0, skipped: most });
  expect((await send(most + 1)).status).toBe(422);
});
