import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { PictureReader } from '../../src/modules/proofs/reader/process';
import { ok } from '../support/portal';
import { samplePhoto, transferForm } from '../support/seeding';
import { useDebtor } from '../support/use-portal';
import { receipt } from './pictures';

const readProof = (api, fields) => api.post('/payments/read-proof', transferForm(fields));
const NOTHING = { amount: null, transferDate: null, bankReference: null };

test('a proof is uploaded once, read, and checked against the claim, and its other text is not kept', async () => {
  const { portal, owner, customer } = await useDebtor();
  const photo = await receipt({ amount: '$20.00' });
  const { proofId } = ok(await customer.api.post('/proofs', transferForm({ photo })));
  const read = { amount: 2000, transferDate: '2027-01-05', bankReference: 'TRX-804211' };
  expect(ok(await readProof(customer.api, { proofId }))).toEqual(read);
  expect(ok(await readProof(owner, { photo }))).toEqual(read);

  const claim = { amount: 2500, transferDate: '2027-01-05', bankReference: 'trx 804211' };
  const { id } = await portal.addTransfer(customer, { ...claim, photo: null, proofId });
  expect(await owner.read(`/payments/${id}/proof`)).toEqual({
    read,
    verdicts: {
      amount: 'differs',
      transferDate: 'agrees',
      bankReference: 'agrees',
      account: 'agrees',
    },
    flags: [],
  });
  expect((await owner.read(`/payments/${id}`)).status).toBe('pending');

  const { db } = portal.ctx;
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    expect(JSON.stringify(rows), name).not.toMatch(/9,?417\.63|"?\b941763\b|Available/);
  }

  // A cropped picture has other pixels, and tells of the same transfer.
  const cropped = await sharp(photo)
    .extract({ left: 0, top: 240, width: 600, height: 560 })
    .toBuffer();
  const again = await portal.addTransfer(customer, { photo: cropped });
  expect((await owner.read(`/payments/${again.id}/proof`)).flags).toMatchObject([
    { kind: 'same_photo', paymentId: id },
  ]);
});

test('a date outside the 60 days is not suggested, and the reviewer is shown it', async () => {
  const { portal, owner, customer } = await useDebtor();
  const photo = await receipt({ date: '3 October 2026' });
  expect(ok(await readProof(customer.api, { photo }))).toMatchObject({
    amount: 2500,
    transferDate: null,
  });
  const { id } = await portal.addTransfer(customer, { photo });
  expect(await owner.read(`/payments/${id}/proof`)).toMatchObject({
    read: { transferDate: '2026-10-03' },
    verdicts: { transferDate: 'differs', bankReference: 'differs' },
  });
});

test('bad files are refused, a blank one reads as nothing, and each account has a limit', async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  for (const photo of [null, Buffer.from('%PDF-1.4')])
    expect((await readProof(customer.api, { photo })).body.fields).toHaveProperty('photo');
  const photo = await samplePhoto();
  for (let turn = 2; turn < 20; turn++)
    expect(ok(await readProof(customer.api, { photo }))).toEqual(NOTHING);
  expect((await readProof(customer.api, { photo })).status).toBe(429);
  expect((await readProof((await portal.addCustomer(branch)).api, { photo })).status).toBe(200);

  await portal.addBranch({ name: 'South', currency: 'CLP' });
  expect((await readProof(owner, { photo })).body.fields).toHaveProperty('customerId');
  expect((await readProof(owner, { photo, customerId: customer.id })).status).toBe(200);
});

test('an uploaded photo serves only its own account, and goes with its reading if no payment takes it', async () => {
  const { portal, branch, customer } = await useDebtor();
  const upload = async () =>
    ok(await customer.api.post('/proofs', transferForm({ photo: await samplePhoto() })));
  const [oldest, used, unused] = [await upload(), await upload(), await upload(), await upload()];
  const gone = { status: 422, body: { code: 'proof_gone' } };
  expect(await readProof(customer.api, oldest)).toMatchObject(gone);
  expect(await readProof((await portal.addCustomer(branch)).api, used)).toMatchObject(gone);
  for (const proof of [used, unused]) ok(await readProof(customer.api, proof));
  const { id, receiptPhotoKey } = await portal.addTransfer(customer, { ...used, photo: null });

  await portal.setClock('2027-01-07T03:00:00Z');
  await portal.runJobs();
  expect(await portal.sendTransfer(customer, { ...unused, photo: null })).toMatchObject(gone);
  const keys: string[] = [];
  for await (const { key } of portal.ctx.files.list()) keys.push(key);
  expect(keys).toEqual([receiptPhotoKey]);
  expect((await customer.api.get(`/payments/${id}/photo`)).status).toBe(200);
  expect(await portal.ctx.db.selectFrom('photo_readings').select('expiresAt').execute()).toEqual([
    { expiresAt: null },
  ]);
});

const isRunning = (pid: number) => {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
};

test('the queue is bounded, and a reading past its time ends its process', async () => {
  const reader = new PictureReader({ waiting: 1, readingMs: 1, idleMs: 60_000 });
  const photo = await samplePhoto();
  const order: number[] = [];
  const readings = [0, 1, 2].map(at =>
    reader.read(photo).catch(({ code }) => (order.push(at), code)),
  );
  expect(await Promise.all(readings)).toEqual(Array(3).fill('reader_busy'));
  expect([order, reader.pid]).toEqual([[2, 0, 1], undefined]);
});

test('the reader starts again after a crash, and leaves when idle', async () => {
  const reader = new PictureReader({ waiting: 1, readingMs: 60_000, idleMs: 1 });
  onTestFinished(() => reader.stop());
  await expect(reader.read(Buffer.from('not a picture'))).rejects.toMatchObject({
    code: 'reader_busy',
  });
  expect(await reader.read(await samplePhoto())).toEqual([]);
  const pid = reader.pid!;
  expect(pid).not.toBe(process.pid);
  await expect.poll(() => isRunning(pid)).toBe(false);
});

test('a reader that was woken takes the next picture, and leaves if none comes', async () => {
  const reader = new PictureReader({ waiting: 1, readingMs: 60_000, idleMs: 50 });
  onTestFinished(() => reader.stop());
  const photo = await samplePhoto();
  reader.wake();
  const woken = reader.pid!;
  const reading = reader.read(photo);
  reader.wake();
  expect([await reading, reader.pid]).toEqual([[], woken]);
  reader.stop();
  reader.wake();
  const unused = reader.pid!;
  await expect.poll(() => isRunning(unused)).toBe(false);
});

test('a picture whose sender has left is not read', async () => {
  const reader = new PictureReader();
  const reading = reader.read(await samplePhoto(), { hasLeft: () => true });
  await expect(reading).rejects.toMatchObject({ code: 'reader_busy' });
  expect(reader.pid).toBeUndefined();
});
