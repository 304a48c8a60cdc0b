import { expect, test } from 'vitest';
import { ok } from '../support/portal';
import { useDebtor } from '../support/use-portal';
import { forwarded, receipt } from './pictures';

async function flagsOn(api, { id }) {
  const { review, possibleDuplicate } = await api.read(`/payments/${id}`);
  const { items } = await api.read('/payments?status=pending');
  expect(items.find(row => row.id === id).possibleDuplicate).toBe(possibleDuplicate);
  expect(possibleDuplicate).toBe(review.flags.length > 0);
  return review.flags;
}

test('a photo is flagged under a new reference, at any age, and once resized', async () => {
  const { portal, owner, customer } = await useDebtor();
  const photo = await receipt();
  const first = await portal.addApprovedTransfer(customer, {
    photo,
    amount: 100,
    bankReference: 'A1',
  });
  const reused = { kind: 'same_photo', paymentId: first.id, label: 'approved' };
  expect(await flagsOn(owner, await portal.addTransfer(customer, { photo }))).toMatchObject([
    reused,
  ]);

  ok(await owner.post(`/payments/${first.id}/reverse`, { reason: 'Bounced' }));
  await portal.setClock('2027-02-06T16:00:00Z');
  const later = { api: await portal.signIn(customer.code) };
  for (const copy of [photo, await forwarded(photo)]) {
    const payment = await portal.addTransfer(later, {
      photo: copy,
      amount: 100,
      bankReference: 'A1',
    });
    expect(await flagsOn(owner, payment)).toContainEqual(
      expect.objectContaining({ ...reused, label: 'reversed' }),
    );
  }
});

test('honest receipts from one template are not flagged, though one digit is all that differs', async () => {
  const { portal, owner, customer } = await useDebtor();
  const photos = await Promise.all(
    ['TRX-804216', 'TRX-804218', 'TRX-804213', 'TRX-913377'].map(reference =>
      receipt({ reference }),
    ),
  );
  photos.push(await forwarded(await receipt({ reference: 'TRX-804210' })));
  const payments = [];
  for (const photo of photos) payments.push(await portal.addTransfer(customer, { photo }));
  for (const payment of payments) expect(await flagsOn(owner, payment)).toEqual([]);

  const copy = await portal.addTransfer(customer, { photo: await forwarded(photos[1]!) });
  expect(await flagsOn(owner, copy)).toMatchObject([{ paymentId: payments[1].id }]);
});

test("a copy in another branch is flagged, with nothing of that branch's customer", async () => {
  const { portal, owner, customer } = await useDebtor();
  const photo = await receipt();
  const first = await portal.addTransfer(customer, { photo });
  const south = await portal.addBranch({ name: 'South' });
  const other = await portal.addCustomer(south, { name: 'Someone Else' });
  await portal.addInvoice(other);
  const copy = await portal.addTransfer(other, { photo: await forwarded(photo) });

  const untold = {
    paymentId: null,
    customerName: null,
    status: null,
    label: null,
    createdAt: null,
    createdOn: null,
  };
  expect(await flagsOn((await portal.addAdmin([south])).api, copy)).toEqual([
    { kind: 'same_photo_elsewhere', ...untold },
  ]);
  expect(await flagsOn(owner, copy)).toMatchObject([{ kind: 'same_photo', paymentId: first.id }]);
});

test('a photo from before prints were taken is found once the job has seen it', async () => {
  const { portal, owner, customer } = await useDebtor();
  const photo = await receipt();
  const first = await portal.addTransfer(customer, { photo });
  await portal.ctx.db.updateTable('photo_prints').set({ tone: null, print: null }).execute();
  await portal.runJobs();
  const copy = await portal.addTransfer(customer, { photo: await forwarded(photo) });
  expect(await flagsOn(owner, copy)).toMatchObject([{ paymentId: first.id }]);
});
