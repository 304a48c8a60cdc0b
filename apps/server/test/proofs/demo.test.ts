import { expect, test } from 'vitest';
import { OWNER } from '../../src/demo/provider';
import { seedDemo } from '../../src/demo/seed';
import { client, ok, START } from '../support/portal';
import { usePortal } from '../support/use-portal';

test("the demo's claim of $25.00 over a picture of $20.00 is flagged, and its claim in pesos agrees", async () => {
  const { ctx, url, stranger } = await usePortal({ setUp: false });
  const signIns = await seedDemo(ctx, Date.parse(START));
  const owner = client(url, ok(await stranger.post('/auth/staff', OWNER)).token);
  async function checkOf(story: string) {
    const { id } = signIns.find(({ shows }) => shows === story)!;
    const { items } = await owner.read(`/payments?status=pending&customerId=${id}`);
    return owner.read(`/payments/${items[0].id}/proof`);
  }

  const agreeing = {
    amount: 'agrees',
    transferDate: 'agrees',
    bankReference: 'agrees',
    account: 'agrees',
  };
  expect(await checkOf('a transfer whose picture shows less')).toMatchObject({
    read: { amount: 2000 },
    verdicts: { ...agreeing, amount: 'differs' },
  });
  expect((await checkOf('a transfer under review, in pesos')).verdicts).toEqual(agreeing);
});
