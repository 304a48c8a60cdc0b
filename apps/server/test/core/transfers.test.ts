import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { LIMITS } from '@portal/contract';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { samplePhoto } from '../support/seeding';
import { useDebtor } from '../support/use-portal';

const picture = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });
const noise = () =>
  sharp({
    create: {
      width: 400,
      height: 400,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });
const firstHalf = bytes => bytes.subarray(0, bytes.length / 2);

function storedPhotos(portal) {
  const folder = join(portal.settings.DATA_DIR, 'photos');
  return existsSync(folder)
    ? readdirSync(folder, { recursive: true }).filter(name => name.endsWith('.jpg'))
    : [];
}

test('a bad transfer is refused at its field, and leaves no payment and no file', async () => {
  const { portal, customer } = await useDebtor();
  const cases = [
    [{ amount: 0 }, 422, 'amount', 'above zero'],
    [{ amount: 7501 }, 422, 'amount', '$75.00'],
    [{ amount: '25.00' }, 422, 'amount', 'whole number'],
    [{ amount: null }, 422, 'amount', 'Fill this in'],
    [{ transferDate: '2027-01-07' }, 422, 'transferDate', 'future'],
    [{ transferDate: '2026-11-06' }, 422, 'transferDate', '60 days'],
    [{ transferDate: '2026-12-32' }, 422, 'transferDate', 'real date'],
    [{ bankReference: 'x'.repeat(41) }, 422, 'bankReference', '40'],
    [{ bankReference: 'a\u0000b' }, 422, 'bankReference', 'hidden'],
    [{ photo: null }, 422, 'photo', 'Add a photo'],
    [{ photo: Buffer.alloc(0) }, 422, 'photo', 'empty'],
    [
      { photo: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>') },
      422,
      'photo',
      'JPEG or PNG',
    ],
    [{ photo: await picture(9, 9).webp().toBuffer() }, 422, 'photo', 'JPEG or PNG'],
    [{ photo: firstHalf(await noise().jpeg().toBuffer()) }, 422, 'photo', 'cut off'],
    [{ photo: firstHalf(await noise().png().toBuffer()) }, 422, 'photo', 'cut off'],
    [{ photo: await picture(6400, 6400).png().toBuffer() }, 422, 'photo', '40 megapixels'],
    [{ photo: Buffer.concat([await samplePhoto()], LIMITS.photoBytes + 1) }, 413, 'photo', '5 MB'],
  ];
  for (const [fields, status, field, words] of cases) {
    expect(await portal.sendTransfer(customer, fields)).toMatchObject({
      status,
      body: { fields: { [field]: expect.stringContaining(words) } },
    });
  }
  expect([(await customer.api.read('/payments')).items, storedPhotos(portal)]).toEqual([[], []]);
});

test('a transfer on every limit is taken', async () => {
  const { portal, customer } = await useDebtor();
  const photo = Buffer.concat([await picture(20, 20).png().toBuffer()], LIMITS.photoBytes);
  const limits = { amount: 7500, transferDate: '2026-11-07', bankReference: '😀'.repeat(40) };
  expect(await portal.addTransfer(customer, { ...limits, photo })).toMatchObject({
    ...limits,
    status: 'pending',
  });
});

test("the invoices must be the customer's own, and open", async () => {
  const { portal, owner, branch, customer, invoice } = await useDebtor();
  const other = await portal.addCustomer(branch);
  const voided = await portal.addInvoice(other);
  await portal.addInvoice(other);
  await owner.post(`/invoices/${voided.id}/void`, { reason: 'Mistake' });
  expect((await portal.sendTransfer(other, { invoiceIds: [invoice.id] })).status).toBe(404);
  expect((await portal.sendTransfer(other, { invoiceIds: [voided.id] })).status).toBe(422);
  expect((await portal.sendTransfer(customer, { invoiceIds: [] })).status).toBe(200);
});

test('a sideways photo is stored upright and without its location', async () => {
  const { portal, owner, customer } = await useDebtor();
  const photo = await picture(300, 100)
    .withExif({ IFD3: { GPSLatitude: '4/1 36/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const { id } = await portal.addTransfer(customer, { photo });
  for (const api of [customer.api, owner]) {
    const { width, height, exif } = await sharp(await api.read(`/payments/${id}/photo`)).metadata();
    expect([width, height, exif]).toEqual([100, 300, undefined]);
  }
});

test('a repeated request makes one payment, at once or after approval; other content under its key gets 409', async () => {
  const { portal, owner, customer, invoice } = await useDebtor();
  const content = {
    amount: 2500,
    bankReference: 'TRX-1',
    invoiceIds: [invoice.id],
    photo: await samplePhoto(),
  };
  const send = fields =>
    portal.sendTransfer(customer, { ...content, ...fields }, { 'idempotency-key': 'one' });
  const ids = (await Promise.all([send(), send(), send()])).map(reply => reply.body.id);
  await owner.post(`/payments/${ids[0]}/approve`);
  expect([...ids, (await send()).body.id]).toEqual(Array(4).fill(ids[0]));
  expect(await send({ amount: 2400 })).toMatchObject({
    status: 409,
    body: { code: 'idempotency_conflict' },
  });
  expect(storedPhotos(portal)).toHaveLength(1);
  const sentWith = async key => (await customer.api.read(`/payments?idempotencyKey=${key}`)).items;
  expect([await sentWith('one'), await sentWith('two')]).toMatchObject([[{ id: ids[0] }], []]);
});

test('a customer has at most ten transfers under review', async () => {
  const { portal, customer } = await useDebtor();
  const replies = await Promise.all(
    Array.from({ length: 12 }, () => portal.sendTransfer(customer)),
  );
  expect(replies.filter(reply => reply.body.code === 'too_many_pending')).toHaveLength(2);
  expect(storedPhotos(portal)).toHaveLength(10);
});

test("duplicates and reused photos or references are flagged, within the reviewer's scope", async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  const photo = await samplePhoto();
  const first = await portal.addTransfer(customer, { bankReference: 'trx 804', photo });
  const repeat = await portal.addTransfer(customer, { bankReference: 'TRX804' });
  const otherAmount = await portal.addTransfer(customer, { bankReference: 'TRX804', amount: 100 });
  const elsewhere = await portal.addCustomer(await portal.addBranch({ name: 'South' }));
  await portal.addInvoice(elsewhere);
  const borrowed = await portal.addTransfer(elsewhere, { bankReference: 'TRX 804', photo });

  const flags = async api =>
    (await api.read(`/payments/${first.id}`)).review.flags.map(flag => [flag.kind, flag.paymentId]);
  expect(await flags(owner)).toEqual([
    ['duplicate', repeat.id],
    ['same_photo', borrowed.id],
    ['same_reference', borrowed.id],
  ]);
  expect(await flags((await portal.addAdmin([branch])).api)).toEqual([
    ['duplicate', repeat.id],
    ['same_photo_elsewhere', null],
  ]);
  expect(await customer.api.read(`/payments/${first.id}`)).not.toHaveProperty('possibleDuplicate');

  await portal.setClock('2027-02-05T15:00:01Z');
  const late = await portal.addTransfer(
    { api: await portal.signIn(customer.code) },
    { bankReference: 'TRX804' },
  );
  const queue = (await owner.read('/payments?status=pending')).items.map(row => [
    row.id,
    row.possibleDuplicate,
  ]);
  expect(queue).toEqual([
    [first.id, true],
    [repeat.id, true],
    [otherAmount.id, false],
    [borrowed.id, true],
    [late.id, false],
  ]);
});
