import { describe, expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { ok } from '../support/client';
import { transferForm } from '../support/seeding';
import { statement, tableCalls } from './support';
import { useBranch } from './use-branch';

const LINE = '2027-01-06,Transfer TRX-804211,25.00';
const REASON = { reason: 'A mistake' };

describe('bank accounts', () => {
  async function useTwoBranches(southAccount: string) {
    const north = await useBranch();
    const { portal } = north;
    const branch = await portal.addBranch({ name: 'South', bankAccount: southAccount });
    const admin = await portal.addAdmin([branch]);
    const customer = await portal.addCustomer(branch, { name: 'South Customer' });
    await portal.addInvoice(customer);
    return { ...north, south: { ...tableCalls(admin.api, branch), branch, admin, customer } };
  }

  test('a shared account’s deposit pays once, and no branch sees the other’s customers', async () => {
    const { portal, claim, addDebtor, upload, approve, matches, south } =
      await useTwoBranches('12-345-678');
    const [first, other] = [await claim('TRX-804211'), await addDebtor('Marta Quiroga')];
    const file = statement(LINE, `2027-01-06,Payment ${other.code},25.00`);
    expect([(await upload(file)).added, (await south.upload(file)).added]).toEqual([2, 0]);
    const [theirs, second] = await south.unclaimed();
    expect([theirs, second]).toMatchObject([{ otherBranch: true, candidates: [] }, undefined]);
    const seen = await matches();
    const rival = await portal.addTransfer(south.customer, { bankReference: 'TRX-804211' });
    expect([await matches(), await south.matches()]).toEqual([[], []]);

    const [{ depositId }] = seen;
    const claims = await south.admin.api.read(`/deposits/${depositId}/claims`);
    expect(claims).toMatchObject({ items: [{ id: rival.id }], inOtherBranch: true });
    const replies = await Promise.all([
      portal.owner.post(`/deposits/${depositId}/assign`, { paymentId: first.id }),
      south.admin.api.post(`/deposits/${depositId}/assign`, { paymentId: rival.id }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await approve(seen)).toEqual({ approved: 0, skipped: 1 });
    const shown = JSON.stringify([await south.evidence(rival), await south.read('/bank-accounts')]);
    expect(shown).not.toMatch(new RegExp(`${first.id}|${first.branchId}`));
  });

  test('a line uploaded to two accounts is flagged in one once the other has credited it', async () => {
    const { portal, claim, upload, approve, matches, south } = await useTwoBranches('9900 4455');
    await claim('TRX-804211');
    await Promise.all([upload(statement(LINE)), south.upload(statement(LINE))]);
    await approve(await matches());
    const rival = await portal.addTransfer(south.customer, { bankReference: 'TRX-804211' });
    expect(await south.evidence(rival)).toMatchObject({
      exact: null,
      used: [{ creditedElsewhere: true, paymentId: null }],
    });
  });

  test('a branch with several says which, and each keeps its own lines and answers', async () => {
    const { owner, branch, upload, send, preview, unclaimed } = await useBranch();
    const file = 'Date,Description,Amount,Tipo\n2027-01-04,Cash,25.00,A\n2027-01-04,Rent,9.00,C';
    const { accountId } = await upload(file, { layout: { direction: { a: 'in', c: 'out' } } });
    const add = (number: string) =>
      owner.post('/bank-accounts', { name: 'Savings', number, branchIds: [branch.id] });
    expect((await add('12345678')).body.fields.number).toMatch(/Sample Bank has this number/);
    const savings = ok(await add('5555'));
    expect((await send('/statements', file)).body.code).toBe('account_needed');
    expect(await preview(file, { accountId })).toMatchObject({ total: 2500, known: 1 });
    expect((await send('/statements', file, { accountId: savings.id })).body.code).toBe(
      'needs_preview',
    );
    await upload(statement('2027-01-04,Cash,25.00'), { accountId: savings.id });
    ok(await owner.patch(`/bank-accounts/${savings.id}`, { active: false }));
    expect(await upload(file)).toMatchObject({ accountId, added: 0 });
    expect(await unclaimed()).toHaveLength(2);
  });
});

describe('identical deposits in separate files', () => {
  const part = (heading: string, ...lines: string[]) =>
    [`Date,Description,Amount,${heading}`, ...lines].join('\n');
  const cash = (mark: string) => `2027-01-04,Cash deposit,25.00,${mark}`;

  test.each([
    ['Time', '09:12', '4:40 PM'],
    ['Balance', '125.00', '150.00'],
    ['FITID', 'A1', 'A2'],
  ])('are told apart by %s, also from a line stored without it', async (heading, early, late) => {
    const { upload, unclaimed } = await useBranch();
    const [morning, afternoon] = [part(heading, cash(early)), part(heading, cash(late))];
    const files = [
      statement('2027-01-04,Cash deposit,25.00'),
      morning,
      afternoon,
      morning,
      afternoon,
    ];
    const added = [];
    for (const file of [...files, part(heading, cash(late), cash(early))])
      added.push((await upload(file)).added);
    expect(added).toEqual([1, 0, 1, 0, 0, 0]);
    expect(await unclaimed()).toHaveLength(2);
  });

  test('are one when the bank only reordered the day', async () => {
    const { upload } = await useBranch();
    await upload(part('Balance', cash('125.00')));
    const reordered = part('Balance', '2027-01-04,Other,40.00,140.00', cash('165.00'));
    expect((await upload(reordered)).added).toBe(1);
  });

  test('stay when one of two uploads is withdrawn', async () => {
    const { owner, upload, unclaimed } = await useBranch();
    const left = [];
    for (const { id } of [await upload(statement(LINE)), await upload(statement(LINE))]) {
      ok(await owner.post(`/statements/${id}/withdraw`));
      left.push((await unclaimed()).length);
    }
    expect(left).toEqual([1, 0]);
  });
});

describe('putting mistakes right', () => {
  test('a reversal frees the deposit, and a moved payment keeps it', async () => {
    const { portal, owner, addDebtor, upload, unclaimed, evidence } = await useBranch();
    const [wrong, alsoWrong, right] = [await addDebtor(), await addDebtor(), await addDebtor()];
    await upload(statement('2027-01-05,Cash,25.00'));
    const [{ id }] = await unclaimed();
    const record = async (customer: any) =>
      ok(await owner.post(`/deposits/${id}/record`, { customerId: customer.id }));
    ok(await owner.post(`/payments/${(await record(wrong)).id}/reverse`, REASON));
    expect(await unclaimed()).toMatchObject([{ id, remaining: 2500, paymentId: null }]);
    const move = { customerId: right.id, ...REASON };
    const moved = ok(await owner.post(`/payments/${(await record(alsoWrong)).id}/move`, move));
    expect((await evidence(moved)).backedBy).toMatchObject({ id, remaining: 0 });
    expect(await checkBooks(portal.ctx.db)).toEqual([]);
  });

  test('a deposit is split between customers, and reversing one part frees that part', async () => {
    const { portal, owner, addDebtor, upload, unclaimed } = await useBranch();
    const [son, mother] = [await addDebtor(), await addDebtor()];
    await upload(statement('2027-01-05,For us both,55.00'));
    const [{ id }] = await unclaimed();
    const split = (amount: number) =>
      owner.post(`/deposits/${id}/split`, {
        parts: [son, mother].map((one, at) => ({ customerId: one.id, amount: at ? amount : 2500 })),
      });
    expect((await split(2999)).body.fields.parts).toMatch(/54\.99/);
    const payment = ok(await split(3000));
    expect((await split(3000)).status).toBe(409);
    expect((await mother.api.read('/home')).balance).toBe(-500);
    ok(await owner.post(`/payments/${payment.id}/reverse`, REASON));
    expect(await unclaimed()).toMatchObject([{ id, amount: 5500, remaining: payment.amount }]);
    const stale = { customerId: son.id, amount: 5500 };
    expect((await owner.post(`/deposits/${id}/record`, stale)).status).toBe(409);
    expect(await checkBooks(portal.ctx.db)).toEqual([]);
  });

  test.each([
    ['is 24.00', '2026-12-28,Transfer TRX-804211,24.00'],
    ['is 7 days late', '2027-01-04,Transfer TRX-804211,25.00'],
    ['is 7 days late and has no reference', '2027-01-04,Transfer,25.00'],
  ])('an approved transfer’s line that %s may be the same money', async (_name, line) => {
    const { portal, owner, addDebtor, upload, unclaimed, read } = await useBranch();
    const customer = await addDebtor();
    const claim = { bankReference: 'TRX-804211', transferDate: '2026-12-28' };
    const { id: paymentId } = await portal.addApprovedTransfer(customer, claim);
    await upload(statement(line));
    const [{ id }] = await unclaimed();
    const again = await owner.post(`/deposits/${id}/record`, { customerId: customer.id });
    expect([again.status, again.body.message]).toEqual([
      409,
      expect.stringMatching(/may be the same money/),
    ]);
    expect((await read('/reconciliation/unbacked')).items).toMatchObject([{ id: paymentId }]);
    expect((await read('/reconciliation/unbacked', '&days=10')).items).toEqual([]);
    ok(await owner.post(`/deposits/${id}/assign`, { paymentId }));
    expect([await unclaimed(), (await read('/reconciliation/unbacked')).items]).toEqual([[], []]);
  });

  test('approving with a line says so when a colleague has already approved', async () => {
    const { owner, claim, upload, unclaimed } = await useBranch();
    const { id: paymentId } = await claim('77');
    await upload(statement(LINE));
    const [{ id }] = await unclaimed();
    ok(await owner.post(`/payments/${paymentId}/approve`));
    const late = await owner.post(`/deposits/${id}/assign`, {
      paymentId,
      expectedStatus: 'pending',
    });
    expect([late.status, late.body.message]).toEqual([
      409,
      expect.stringMatching(/already approved/),
    ]);
    expect(await unclaimed()).toHaveLength(1);
  });
});

test('transfers that staff recorded join their lines, whole or split, and cash never does', async () => {
  const { owner, addDebtor, upload, unclaimed, read } = await useBranch();
  const [son, mother, named] = [
    await addDebtor(),
    await addDebtor(),
    await addDebtor('Marta Quiroga'),
  ];
  const record = async (customer: any, fields: object) =>
    ok(
      await owner.post(
        '/payments/record',
        transferForm({ customerId: customer.id, method: 'transfer', amount: 2500, ...fields }),
      ),
    );
  const parts = JSON.stringify([son, mother].map(one => ({ customerId: one.id, amount: 2500 })));
  await record(son, { amount: 5000, parts, bankReference: 'TRX-700100' });
  await record(named, {});
  await record(mother, { method: 'cash', bankReference: 'TRX-700200' });
  await upload(
    statement(
      ...[
        'TRX-700100,50.00',
        'From MARTA QUIROGA,25.00',
        'TRX-700200,25.00',
        'TRX-700300,50.00',
      ].map(line => `2027-01-06,${line}`),
    ),
  );
  await record(son, { amount: 5000, parts, bankReference: 'TRX-700300' });
  expect(await unclaimed()).toMatchObject([{ text: 'TRX-700200' }]);
  expect((await read('/reconciliation/unbacked', '&days=0')).items).toEqual([]);
});

describe('a deposit that the bank takes back', () => {
  const DEPOSIT = statement('2027-01-04,Transfer TRX-804211,25.00');
  const RETURN = statement('2027-01-06,Devolución TRX-804211,-25.00');

  test.each([
    ['a later file', [DEPOSIT, RETURN]],
    ['a file uploaded first', [RETURN, DEPOSIT]],
    [
      'a new status',
      [DEPOSIT, 'Date,Description,Amount,State\n2027-01-04,Transfer TRX-804211,25.00,Reverted'],
    ],
    ['a line with no reference', [DEPOSIT, statement('2027-01-05,Returned transfer,-25.00')]],
  ])('in %s is no match', async (_name, files) => {
    const { owner, claim, upload, matches, unclaimed, evidence, read } = await useBranch();
    const payment = await claim('TRX-804211');
    for (const file of files) await upload(file);
    expect([await matches(), await unclaimed()]).toEqual([[], []]);
    const [{ id }] = (await read('/deposits', '&state=returned')).items;
    expect((await evidence(payment)).returned).toMatchObject([{ id }]);
    const assigned = await owner.post(`/deposits/${id}/assign`, { paymentId: payment.id });
    expect(assigned.body.code).toBe('deposit_returned');
    ok(await owner.post(`/deposits/${id}/returned`, { returned: false }));
    await upload(files[1]!);
    expect(await matches()).toHaveLength(1);
  });

  test.each(['first', 'between', 'last'])('alerts staff when it was approved %s', async when => {
    const { portal, owner, branch, claim, upload } = await useBranch();
    const admin = await portal.addAdmin([branch]);
    const { id } = await claim('TRX-804211');
    const steps = [() => upload(DEPOSIT), () => upload(RETURN), () => upload(RETURN)];
    const approve = () => owner.post(`/payments/${id}/approve`).then(ok);
    steps.splice({ first: 0, between: 1 }[when] ?? 3, 0, approve);
    for (const step of steps) await step();
    const alerts = async () => (await admin.api.read('/bank-alerts')).items;
    expect(await alerts()).toMatchObject([{ kind: 'returned', amount: 2500, payments: [{ id }] }]);
    ok(await owner.post(`/payments/${id}/reverse`, { reason: 'Bounced' }));
    expect(await alerts()).toEqual([]);
  });

  test('is not guessed at, and comes back when the return’s upload is withdrawn', async () => {
    const { owner, upload, unclaimed } = await useBranch();
    await upload(statement('2027-01-04,From Ana Ruiz,25.00', '2027-01-04,From Luis Mora,25.00'));
    await upload(statement('2027-01-05,Returned payment,-25.00', '2027-01-05,Water bill,-25.00'));
    const [alert, second] = (await owner.read('/bank-alerts')).items;
    expect([alert.kind, second, (await unclaimed()).length]).toEqual([
      'unknown_return',
      undefined,
      2,
    ]);
    ok(await owner.post(`/bank-alerts/${alert.id}/dismiss`));

    const { id } = await upload(
      statement('2027-01-06,Reversal Luis Mora,-25.00', '2027-01-06,Fee,-1'),
    );
    expect((await unclaimed()).map((one: any) => one.text)).not.toContain('From Luis Mora');
    ok(await owner.post(`/statements/${id}/withdraw`));
    expect([(await unclaimed()).length, (await owner.read('/bank-alerts')).items]).toEqual([2, []]);
  });
});
