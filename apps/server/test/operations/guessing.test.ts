import { once } from 'node:events';
import { connect } from 'node:net';
import { verify } from '@node-rs/argon2';
import { changePinRequest, LOCKED_UNTIL_RESET } from '@portal/contract';
import { expect, test, vi } from 'vitest';
import { minutesAfter } from '../../src/adapters/clock';
import { hashSecret, secretMatches } from '../../src/adapters/secrets';
import { ok, OWNER, START } from '../support/portal';
import { PIN } from '../support/seeding';
import { useDebtor, usePortal } from '../support/use-portal';

vi.mock('@node-rs/argon2', async original => {
  const real = await original<typeof import('@node-rs/argon2')>();
  return { hash: real.hash, verify: vi.fn(real.verify) };
});

test.each([
  [['0000', '777777', '1234', '012345', '4321', '98765'], false],
  [['0042', '2468', '1235', '1122', '8901'], true],
])('as a new PIN, each of %o is taken: %s', (pins, taken) => {
  for (const newPin of pins)
    expect(changePinRequest.safeParse({ currentPin: '1111', newPin }).success, newPin).toBe(taken);
});

test('the fourth lock in a row holds until staff reset the PIN, and both sides are told', async () => {
  const { portal, owner, customer } = await useDebtor();
  const outsider = await portal.addAdmin([await portal.addBranch({ name: 'South' })]);
  const signIn = (pin: string) =>
    portal.stranger.post('/auth/customer', { code: customer.code, pin });
  let minutes = 0;
  async function lock(times: number) {
    for (let round = 0; round < times; round++) {
      await Promise.all(Array.from({ length: 5 }, () => signIn('9999')));
      await portal.setClock(minutesAfter(START as never, (minutes += 16)));
    }
  }
  await lock(1);
  ok(await signIn(PIN));
  await lock(3);
  expect((await owner.read('/warnings')).lockedOut).toEqual([]);
  await lock(1);

  expect(await signIn(PIN)).toMatchObject({
    status: 423,
    body: { lockedUntil: LOCKED_UNTIL_RESET, message: expect.stringContaining('new PIN') },
  });
  expect((await owner.read('/warnings')).lockedOut).toEqual([
    { id: customer.id, name: customer.name },
  ]);
  expect((await outsider.api.read('/warnings')).lockedOut).toEqual([]);
  const titles = (await customer.api.read('/notifications')).items.map(({ title }) => title);
  expect(titles.slice(0, 2)).toEqual(['Signing in is locked', 'Wrong PINs on your account']);

  const { oneTimePin } = ok(await owner.post(`/customers/${customer.id}/reset-pin`));
  await lock(1);
  ok(await signIn(oneTimePin));
  expect((await owner.read('/warnings')).lockedOut).toEqual([]);
});

test('sign-ins that hang up while they wait are not hashed', async () => {
  const { url, stranger } = await usePortal();
  // Both hashing slots stay taken until the callers have gone.
  let release = () => {};
  const taken = new Promise<boolean>(resolve => (release = () => resolve(false)));
  vi.mocked(verify).mockClear().mockReturnValueOnce(taken).mockReturnValueOnce(taken);
  const holders = [secretMatches('stored', ''), secretMatches('stored', '')];

  const body = JSON.stringify(OWNER);
  const head = `POST /api/auth/staff HTTP/1.1\r\nHost: a\r\nContent-Type: application/json`;
  const hangUps = Array.from({ length: 40 }, () => {
    const socket = connect(Number(new URL(url).port), '127.0.0.1').resume();
    return once(socket.end(`${head}\r\nContent-Length: ${body.length}\r\n\r\n${body}`), 'close');
  });
  await Promise.all(hangUps);
  ok(await stranger.get('/health'));
  release();
  ok(await stranger.post('/auth/staff', OWNER));
  await Promise.all(holders);
  expect(verify).toHaveBeenCalledTimes(3);
});

test('a sign-in is refused at once when the queue for hashes is full', async () => {
  const stored = await hashSecret(PIN);
  const queued = Array.from({ length: 200 }, () =>
    secretMatches(stored, PIN, { hasLeft: () => true }).catch(() => 'dropped'),
  );
  const hasLeft = vi.fn(() => false);
  await expect(secretMatches(stored, PIN, { hasLeft })).rejects.toMatchObject({ code: 'busy' });
  expect(hasLeft).not.toHaveBeenCalled();
  await Promise.all(queued);
  expect(await secretMatches(stored, PIN, { hasLeft })).toBe(true);
});
