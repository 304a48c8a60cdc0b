import { expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { readPdf } from '../support/read-pdf';
import { booksOf, RELEASES, storeAsReleased } from './released-books';
import { useServer, useSettings } from './installation';

/** A document's amounts and its own and other documents' numbers. */
const figuresIn = (text: string) =>
  text.match(/(?<=[$ ])\d[\d,]*\.\d{2,3}\b|\b[A-Z]\d*-R?\d{6}/g) ?? [];

const eachRelease = test.each(Object.keys(RELEASES));

eachRelease('books of %s give every balance, record and document as they did', async version => {
  const settings = await useSettings();
  const books = booksOf(version);
  await storeAsReleased(books, settings);
  const { owner, signIn, ctx } = await useServer(settings);
  expect(await checkBooks(ctx.db)).toEqual([]);

  for (const [call, before] of Object.entries<any>(books.replies)) {
    const [path, code] = call.split(' ').reverse();
    const after = await (code ? await signIn(code) : owner).read(path);
    // A reviewer's hints follow the present rules, and are no record.
    const { review, ...record } = before;
    expect.soft(after, call).toMatchObject(record);
  }
  for (const [path, before] of Object.entries<string>(books.documents)) {
    const { text } = await readPdf((await owner.get(path)).body);
    expect.soft(figuresIn(text), path).toEqual(expect.arrayContaining(figuresIn(before)));
  }
});

eachRelease('History names the valid receipt of each payment of %s', async version => {
  const settings = await useSettings();
  await storeAsReleased(booksOf(version), settings);
  const { owner, ctx } = await useServer(settings);
  const valid = await ctx.db
    .selectFrom('receipts')
    .select(['paymentId as id', 'id as receiptId'])
    .where('voidedAt', 'is', null)
    .execute();
  const { items } = await owner.read('/payments?limit=200');
  const listed = items.flatMap(({ id, receiptId }) => (receiptId ? [{ id, receiptId }] : []));
  expect(listed.length).toBeGreaterThan(0);
  expect(new Set(listed)).toEqual(new Set(valid));
});
