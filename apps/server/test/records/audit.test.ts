import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import words from '../../../portal/src/i18n/en/audit';
import { useBranch } from '../spreadsheets/use-branch';
import { ok } from '../support/client';

test('the log names the customer, and filters by person, day and customer', async () => {
  const { portal, owner, branch, addDebtor } = await useBranch();
  const [ana] = [await addDebtor('Ana Ruiz'), await addDebtor('Ben Soto')];
  const { receipt } = await portal.addApprovedTransfer(ana);
  ok(await owner.post(`/receipts/${receipt.id}/void`, { reason: 'Typo', reversePayment: false }));
  await portal.setClock('2027-01-07T01:00:00Z');
  const admin = await portal.addAdmin([branch]);
  ok(await admin.api.patch(`/customers/${ana.id}`, { sector: 'Hillside' }));
  const entries = async (query: string) =>
    (await owner.read(`/audit?${query}`)).items.map(
      (row: any) => `${row.action} ${row.customerName}`,
    );

  expect(await entries(`customerId=${ana.id}`)).toEqual(
    ['customer.edit', 'receipt.void', 'payment.approve', 'invoice.issue', 'customer.create'].map(
      action => `${action} Ana Ruiz`,
    ),
  );
  expect(await entries(`actorId=${admin.id}`)).toEqual(['customer.edit Ana Ruiz']);
  expect(await entries(`customerId=${ana.id}&from=2027-01-07T00:00:00Z`)).toHaveLength(1);
  expect(await entries(`customerId=${ana.id}&until=2027-01-06T19:00:00-05:00`)).toHaveLength(4);
});

test('the calls of one import are one entry, which opens to all of them', async () => {
  const { portal, owner, branch } = await useBranch();
  const admin = await portal.addAdmin([branch]);
  const send = async (api: typeof owner, ...names: string[]) => {
    const customers = names.map(name => ({ name, planId: branch.plan.id, dueDay: 5 }));
    ok(await api.post('/imports/customers', { branchId: branch.id, customers, run: 'same' }));
  };
  await send(owner, 'Ana', 'Ben');
  await send(owner, 'Cruz');
  await send(admin.api, 'Dora');
  const imports = async (query = '') =>
    (await owner.read(`/audit?${query}`)).items.filter(
      (row: any) => row.action === 'customer.import',
    );

  const entries = await imports();
  expect(entries).toMatchObject([{ customerName: 'Dora', bulk: null }, { bulk: { count: 3 } }]);
  const each = await imports(`bulkId=${entries[1].bulk.id}`);
  expect(each.map((row: any) => row.customerName)).toEqual(['Cruz', 'Ben', 'Ana']);
  expect(await imports(`customerId=${each[0].customerId}`)).toMatchObject([{ bulk: { count: 3 } }]);
  expect(await imports('each=true')).toHaveLength(4);
});

test("every action that the server's source names has words in the app", () => {
  const source = new URL('../../src/', import.meta.url);
  const actions = readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith('.ts'))
    .flatMap(path => readFileSync(new URL(path, source), 'utf8').match(/\baction(:| =) .*/g) ?? [])
    .flatMap(line =>
      [...line.matchAll(/'(\w+)\.(\w+)'/g)].map(([, record, verb]) => `${record}_${verb}`),
    );
  const worded = Object.values(words.areas).flatMap(area => Object.keys(area.action));
  expect(actions).toContain('payment_approve');
  expect(actions.filter(action => !worded.includes(action))).toEqual([]);
});
