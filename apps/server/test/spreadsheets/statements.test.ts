import { describe, expect, test } from 'vitest';
import { ok } from '../support/client';
import { statement } from './support';
import { useBranch } from './use-branch';

const LINE = '2027-01-06,Transfer TRX-804211,25.00';

describe('uploading', () => {
  test('the same or an overlapping statement adds nothing twice, and keeps twins', async () => {
    const { upload, preview, unclaimed } = await useBranch();
    const twin = '2027-01-04,Cash deposit,25.00';
    expect((await upload(statement(twin, twin))).added).toBe(2);
    expect((await upload(statement(twin, twin))).added).toBe(0);
    const overlapping = statement(LINE, twin.toUpperCase(), twin, twin);
    expect(await preview(overlapping)).toMatchObject({ deposits: 4, known: 2, lookalikes: 0 });
    const racing = await Promise.all([
      upload(overlapping),
      upload(overlapping),
      upload(overlapping),
    ]);
    expect(racing.reduce((sum, { added }) => sum + added, 0)).toBe(2);
    expect(await unclaimed()).toHaveLength(4);
  });

  test('the preview warns of the same money under other wording', async () => {
    const { upload, preview } = await useBranch();
    await upload(statement(LINE));
    expect(await preview(statement('2027-01-06,Transfer,25.00'))).toMatchObject({
      known: 0,
      lookalikes: 1,
    });
  });

  test('a withdrawn upload keeps only its used deposits, and can be uploaded again', async () => {
    const { owner, claim, upload, approve, matches, unclaimed, evidence, read } = await useBranch();
    const payment = await claim('TRX-804211');
    const file = statement(LINE, '2027-01-05,Other,9.00');
    const { id } = await upload(file);
    await approve(await matches());
    ok(await owner.post(`/statements/${id}/withdraw`));
    expect(await unclaimed()).toEqual([]);
    expect((await evidence(payment)).backedBy.text).toBe('Transfer TRX-804211');
    expect((await upload(file)).added).toBe(1);
    expect((await read('/statements')).items).toMatchObject([
      { added: 1, withdrawnAt: null },
      { id, withdrawnAt: expect.any(String) },
    ]);
  });
});

describe('approving matches', () => {
  test('nothing is approved until staff confirm, and then through the ordinary approval', async () => {
    const { owner, claim, upload, approve, read, unclaimed } = await useBranch();
    const [matched, missing] = [await claim('trx-804211'), await claim('TRX-999999')];
    await upload(statement(LINE, '2027-01-05,Unknown sender,40.00', '2027-01-05,Fee,-1.00'));
    const board = await read('/reconciliation');
    expect(board).toMatchObject({
      matches: [{ paymentId: matched.id }],
      matchedTotal: 2500,
      unmatchedClaims: 1,
      unclaimedDeposits: 1,
    });
    expect((await read('/reconciliation/claims', '&match=none')).items).toMatchObject([
      { id: missing.id },
    ]);
    expect(await unclaimed()).toMatchObject([{ text: 'Unknown sender' }]);
    expect((await owner.read(`/payments/${matched.id}`)).status).toBe('pending');

    const outcomes = await Promise.all([approve(board.matches), approve(board.matches)]);
    expect(outcomes.map(outcome => outcome.approved).sort()).toEqual([0, 1]);
    expect(await owner.read(`/payments/${matched.id}`)).toMatchObject({
      status: 'approved',
      receipt: { voided: false },
      invoices: [{ status: 'paid' }],
    });
    const trail = (await owner.read(`/audit?entityId=${matched.id}`)).items;
    expect(trail.map((entry: any) => entry.action).sort()).toEqual([
      'payment.approve',
      'payment.match_deposit',
    ]);
  });

  test('a match that was rejected or contested since staff saw it is skipped', async () => {
    const { owner, claim, upload, approve, matches, unclaimed } = await useBranch();
    const [, rejected] = [await claim('TRX-804211'), await claim('TRX-804212')];
    await upload(statement(LINE, '2027-01-06,TRX-804212,25.00'));
    const seen = await matches();
    await claim('TRX-804211');
    ok(await owner.post(`/payments/${rejected.id}/reject`, { reason: 'Unreadable' }));
    expect(await approve(seen)).toEqual({ approved: 0, skipped: 2 });
    expect((await unclaimed()).map((deposit: any) => deposit.mentioned)).toEqual([true, false]);
  });

  test('approving with a suggested line can also reconnect the service', async () => {
    const { owner, claim, upload, evidence } = await useBranch();
    const payment = await claim('77');
    ok(await owner.patch(`/customers/${payment.customerId}`, { serviceStatus: 'suspended' }));
    await upload(statement(LINE));
    const [{ deposit }] = (await evidence(payment)).suggestions;
    const request = { paymentId: payment.id, activateService: true };
    expect(ok(await owner.post(`/deposits/${deposit.id}/assign`, request))).toMatchObject({
      status: 'approved',
      review: { serviceStatus: 'active' },
    });
  });

  test("another branch's statement matches nothing", async () => {
    const { portal, owner, claim, matches, upload, unclaimed } = await useBranch();
    const south = await portal.addBranch({ name: 'South', bankAccount: '9900 4455' });
    const outsider = await portal.addCustomer(south);
    await portal.addInvoice(outsider);
    const payment = await portal.addTransfer(outsider, { bankReference: 'TRX-804211' });
    await claim('TRX-000001');
    await upload(statement(LINE));
    expect(await matches()).toEqual([]);
    const [{ id }] = await unclaimed();
    expect((await owner.post(`/deposits/${id}/assign`, { paymentId: payment.id })).status).toBe(
      404,
    );
    expect((await owner.post(`/deposits/${id}/record`, { customerId: outsider.id })).status).toBe(
      404,
    );
  });

  test('lists come in pages that repeat and skip nothing', async () => {
    const { upload, read } = await useBranch();
    const texts = ['A', 'B', 'C', 'D', 'E'];
    await upload(statement(...texts.map(text => `2027-01-04,${text},1.00`)));
    const first = await read('/deposits', '&limit=3');
    const second = await read('/deposits', `&limit=3&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(deposit => deposit.text)).toEqual(texts);
    expect(second.nextCursor).toBeNull();
  });
});

describe('a deposit backs payments up to its amount', () => {
  test.each(['before', 'after', 'during'])(
    'when it was approved by hand %s the upload',
    async when => {
      const { owner, claim, upload, matches, unclaimed, evidence } = await useBranch();
      const first = await claim('TRX-804211');
      const steps = [
        () => owner.post(`/payments/${first.id}/approve`).then(ok),
        () => upload(statement(LINE)),
      ];
      if (when === 'during') await Promise.all(steps.map(step => step()));
      else for (const step of when === 'before' ? steps : steps.toReversed()) await step();

      const { backedBy } = await evidence(first);
      const second = await claim('TRX-804211');
      expect(backedBy).toMatchObject({ paymentId: first.id });
      expect([await matches(), await unclaimed()]).toEqual([[], []]);
      expect(await evidence(second)).toMatchObject({ exact: null, used: [backedBy] });
      expect(
        (await owner.post(`/deposits/${backedBy.id}/assign`, { paymentId: second.id })).status,
      ).toBe(409);
      expect((await owner.read(`/payments/${second.id}`)).status).toBe('pending');
    },
  );

  test('when the reviewer approved the amount that the bank shows', async () => {
    const { owner, claim, upload, evidence } = await useBranch();
    const payment = await claim('TRX-804211', { amount: 3000 });
    await upload(statement(LINE));
    const [{ deposit, doubt }] = (await evidence(payment)).suggestions;
    expect(doubt).toBe('other_amount');
    expect(
      (await owner.post(`/deposits/${deposit.id}/assign`, { paymentId: payment.id })).body.code,
    ).toBe('amounts_differ');
    ok(
      await owner.post(`/payments/${payment.id}/approve`, {
        receivedAmount: 2500,
        reason: 'Bank shows 25',
      }),
    );
    expect((await evidence(payment)).backedBy.id).toBe(deposit.id);
  });

  test('when several people take it at once', async () => {
    const { owner, claim, addDebtor, upload, unclaimed } = await useBranch();
    const [one, other, customer] = [await claim('A'), await claim('B'), await addDebtor()];
    await upload(statement(LINE));
    const [{ id }] = await unclaimed();
    const replies = await Promise.all([
      owner.post(`/deposits/${id}/assign`, { paymentId: one.id }),
      owner.post(`/deposits/${id}/assign`, { paymentId: other.id }),
      owner.post(`/deposits/${id}/record`, { customerId: customer.id }),
    ]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409, 409]);
    expect((await owner.read('/payments?status=approved')).items).toHaveLength(1);
  });

  test('and the database refuses to spend more than it', async () => {
    const { portal, upload } = await useBranch();
    await upload(statement(LINE));
    const overdrawn = portal.ctx.db.updateTable('deposits').set({ remaining: -1 });
    await expect(overdrawn.execute()).rejects.toThrow(/check/i);
  });
});

describe('an unclaimed deposit', () => {
  test('is recorded with no photo and no cap, and a later claim of it is flagged', async () => {
    const { portal, owner, addDebtor, upload, unclaimed, evidence } = await useBranch();
    const customer = await addDebtor();
    await upload(statement('2027-01-05,Counter deposit 771234,200.00'));
    const [{ id }] = await unclaimed();
    const payment = ok(await owner.post(`/deposits/${id}/record`, { customerId: customer.id }));
    expect(payment).toMatchObject({
      status: 'approved',
      amount: 20000,
      transferDate: '2027-01-05',
      receiptPhotoKey: null,
      receipt: { voided: false },
    });
    expect((await customer.api.read('/home')).balance).toBe(-17500);

    await portal.addInvoice(customer, { amount: 40000 });
    const ownWording = await portal.addTransfer(customer, {
      amount: 20000,
      bankReference: 'my payment',
    });
    expect((await evidence(ownWording)).used).toMatchObject([{ id, paymentId: payment.id }]);
    await portal.setClock('2027-01-25T15:00:00Z');
    const newDate = await portal.addTransfer(customer, { amount: 20000, bankReference: '771234' });
    expect((await evidence(newDate)).used).toMatchObject([{ id }]);
  });

  test('that resembles an approved transfer is matched to it, or confirmed as separate', async () => {
    const { portal, owner, addDebtor, upload, unclaimed } = await useBranch();
    const customer = await addDebtor();
    const earlier = await portal.addApprovedTransfer(customer, { bankReference: 'mistyped' });
    await upload(statement(LINE, LINE));
    const [first, second] = await unclaimed();
    const customerId = customer.id;
    expect((await owner.post(`/deposits/${first.id}/record`, { customerId })).body.code).toBe(
      'resembles_transfer',
    );
    expect(
      (await owner.read(`/deposits/${first.id}/claims?customerId=${customerId}`)).items,
    ).toMatchObject([{ id: earlier.id }]);

    ok(await owner.post(`/deposits/${second.id}/record`, { customerId, separate: true }));
    ok(await owner.post(`/deposits/${first.id}/assign`, { paymentId: earlier.id }));
    expect((await customer.api.read('/home')).balance).toBe(-2500);
    expect(await unclaimed()).toEqual([]);
  });

  test('that is set aside leaves the list, and still matches a claim', async () => {
    const { owner, claim, upload, unclaimed, read } = await useBranch();
    await upload(statement(LINE));
    const [{ id }] = await unclaimed();
    ok(await owner.post(`/deposits/${id}/set-aside`, { aside: true }));
    expect(await unclaimed()).toEqual([]);
    expect((await read('/deposits', '&state=aside')).items).toMatchObject([{ id }]);
    await claim('TRX-804211');
    expect(await read('/reconciliation')).toMatchObject({
      matches: [{ depositId: id }],
      unclaimedDeposits: 0,
    });
  });
});
