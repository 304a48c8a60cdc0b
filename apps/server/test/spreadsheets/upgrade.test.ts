import { expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { useServer, useSettings } from '../operations/installation';
import { booksOf, storeAsReleased } from '../operations/released-books';
import { ok } from '../support/client';
import { tableCalls } from './support';

test('a released deposit that two branches credited keeps both payments, and alerts owners', async () => {
  const books = booksOf('1.0');
  const { tables } = books;
  const [north, south] = tables.branches;
  const stands = (id: string) =>
    tables.payments.some((one: any) => one.id === id && !one.reversedAt);
  const usedIn = ({ id }: any) =>
    tables.deposits.find((line: any) => line.branchId === id && stands(line.paymentId));
  const [first, second] = [usedIn(north), usedIn(south)];
  // The released books, with one line as both branches would have uploaded it, and another left open.
  const { day, text, textKey } = first;
  const amount = Math.min(first.amount, second.amount);
  for (const line of [first, second]) Object.assign(line, { day, text, textKey, amount });
  const cash = { amount: 2500, text: 'Cash', textKey: 'CASH', state: 'open', paymentId: null };
  for (const [at, line] of [first, second].entries())
    tables.deposits.push({ ...line, ...cash, id: `${line.id.slice(0, -4)}000${at}` });

  const settings = await useSettings();
  await storeAsReleased(books, settings);
  const { owner, ctx, addAdmin } = await useServer(settings);
  const calls = tableCalls(owner, south);
  const lines = async () =>
    (await calls.unclaimed()).filter(
      (line: any) => line.day === day && [text, 'Cash'].includes(line.text),
    );
  expect(await checkBooks(ctx.db)).toEqual([]);
  expect((await calls.read('/bank-accounts')).items).toMatchObject([{ shared: true }]);
  const before = await lines();
  expect(before.filter((line: any) => line.text === 'Cash')).toHaveLength(1);
  const timed = `Date,Description,Amount,Balance\n${day} 09:12,Cash,25.00,125.00`;
  expect((await calls.upload(timed)).added).toBe(0);

  const [alert, another] = (await owner.read('/bank-alerts')).items;
  expect([alert.kind, another]).toEqual(['credited_twice', undefined]);
  expect(alert.payments.map(({ id }: any) => id).sort()).toEqual(
    [first.paymentId, second.paymentId].sort(),
  );
  expect((await (await addAdmin([north, south])).api.read('/bank-alerts')).items).toEqual([]);

  // Whichever is reversed, the line goes on backing the other.
  const earlier = first.id < second.id ? first : second;
  ok(await owner.post(`/payments/${earlier.paymentId}/reverse`, { reason: 'Credited twice' }));
  expect([await lines(), (await owner.read('/bank-alerts')).items]).toEqual([before, []]);
  expect(await checkBooks(ctx.db)).toEqual([]);
});
