import { describe, expect, test } from 'vitest';
import { client, OWNER } from '../support/portal';
import { PIN, STAFF_PASSWORD } from '../support/seeding';
import { useDebtor, usePortal } from '../support/use-portal';

const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const statuses = replies => replies.map(reply => reply.status).sort();

describe('set-up', () => {
  test('needs the token and works once, even when sent twice at once', async () => {
    const { stranger, setupToken: token } = await usePortal({ setUp: false });
    const details = {
      providerName: 'Sample Fibre',
      publicUrl: 'https://pay.example.com/',
      displayName: 'Owner',
      ...OWNER,
    };
    expect((await stranger.post('/setup', { ...details, token: 'guess' })).status).toBe(403);
    expect(statuses(await times(2, () => stranger.post('/setup', { ...details, token })))).toEqual([
      200, 409,
    ]);
    expect(await stranger.read('/portal')).toMatchObject({
      needsSetup: false,
      publicUrl: 'https://pay.example.com',
    });
  });

  test('a live installation has no sandbox calls and no card payment', async () => {
    const { owner, customer } = await useDebtor({ env: { PORTAL_MODE: 'live' } });
    expect(
      statuses([
        await owner.post('/sandbox/clock', { now: '2030-01-01T00:00:00Z' }),
        await owner.post('/sandbox/jobs'),
      ]),
    ).toEqual([404, 404]);
    expect((await customer.api.read('/home')).cardAvailable).toBe(false);
  });
});

describe('customers', () => {
  test('a one-time PIN allows only the PIN change, to another PIN', async () => {
    const portal = await usePortal();
    const { code, oneTimePin } = await portal.addNewCustomer(await portal.addBranch());
    const typed = `${code.slice(0, 4)}- ${code.slice(4)}`.toLowerCase();
    const { body } = await portal.stranger.post('/auth/customer', { code: typed, pin: oneTimePin });
    expect(body.mustChangePin).toBe(true);
    const api = client(portal.url, body.token);
    expect(await api.get('/home')).toMatchObject({
      status: 403,
      body: { code: 'pin_change_required' },
    });
    expect(
      (await api.post('/auth/pin', { currentPin: oneTimePin, newPin: oneTimePin })).status,
    ).toBe(422);
    await api.post('/auth/pin', { currentPin: oneTimePin, newPin: '0042' });
    expect((await api.get('/home')).status).toBe(200);
    expect(
      (await portal.stranger.post('/auth/customer', { code, pin: '0042' })).body.mustChangePin,
    ).toBe(false);
  });

  test('the fifth of any number of parallel failures locks for 15 minutes, which later attempts do not extend', async () => {
    const { portal, customer } = await useDebtor();
    const attempt = pin => portal.stranger.post('/auth/customer', { code: customer.code, pin });
    expect(statuses(await times(12, () => attempt('9999')))).toEqual([
      ...Array(4).fill(401),
      ...Array(8).fill(423),
    ]);
    await portal.setClock('2027-01-06T15:14:59Z');
    expect(await attempt(PIN)).toMatchObject({
      status: 423,
      body: { lockedUntil: '2027-01-06T15:15:00.000Z', retryAfterSeconds: 1 },
    });
    expect((await customer.api.get('/home')).status).toBe(200);
    await portal.setClock('2027-01-06T15:15:00Z');
    expect([(await attempt('9999')).status, (await attempt(PIN)).status]).toEqual([401, 200]);
  });

  test('an unknown code gets the same answer as a wrong PIN', async () => {
    const { portal, customer } = await useDebtor();
    const [unknown, wrong] = await Promise.all(
      ['ZZZZZZZZ', customer.code].map(code =>
        portal.stranger.post('/auth/customer', { code, pin: '9999' }),
      ),
    );
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  test('a wrong current PIN answers 422 and counts towards the lock', async () => {
    const { customer } = await useDebtor();
    const replies = await times(5, () =>
      customer.api.post('/auth/pin', { currentPin: '9999', newPin: '1357' }),
    );
    expect(statuses(replies)).toEqual([422, 422, 422, 422, 423]);
  });

  test('a changed PIN ends the other sign-ins, and a reset ends them all and lifts the lock', async () => {
    const { portal, owner, customer } = await useDebtor();
    const other = await portal.signIn(customer.code);
    await customer.api.post('/auth/pin', { currentPin: PIN, newPin: '1357' });
    expect([(await customer.api.get('/home')).status, (await other.get('/home')).status]).toEqual([
      200, 401,
    ]);

    await times(5, () =>
      portal.stranger.post('/auth/customer', { code: customer.code, pin: '9999' }),
    );
    const { body } = await owner.post(`/customers/${customer.id}/reset-pin`);
    expect((await customer.api.get('/home')).status).toBe(401);
    expect(
      (await portal.stranger.post('/auth/customer', { code: customer.code, pin: body.oneTimePin }))
        .body.mustChangePin,
    ).toBe(true);
    expect(JSON.stringify(await owner.read('/audit'))).not.toMatch(
      new RegExp(`"${body.oneTimePin}"|argon2|${OWNER.password}`),
    );
  });

  test('a token lasts 30 days, or until sign-out', async () => {
    const { portal, customer } = await useDebtor();
    const other = await portal.signIn(customer.code);
    await other.post('/auth/sign-out');
    await portal.setClock('2027-02-05T14:59:59Z');
    expect([(await customer.api.get('/home')).status, (await other.get('/home')).status]).toEqual([
      200, 401,
    ]);
    await portal.setClock('2027-02-05T15:00:00Z');
    expect((await customer.api.get('/home')).status).toBe(401);
  });

  test('failures are limited per address, which never touches signed-in calls', async () => {
    const { portal, customer } = await useDebtor();
    const replies = await times(103, () =>
      portal.stranger.post('/auth/customer', { code: 'ZZZZZZZZ', pin: '9999' }),
    );
    expect(statuses(replies)).toEqual([...Array(100).fill(401), 429, 429, 429]);
    expect((await customer.api.get('/home')).status).toBe(200);
  });
});

describe('staff', () => {
  test('unknown, wrong and deactivated all read "No staff access"', async () => {
    const { portal, owner, branch } = await useDebtor();
    const admin = await portal.addAdmin([branch]);
    await owner.patch(`/staff/${admin.id}`, { active: false });
    expect((await admin.api.get('/dashboard')).status).toBe(401);
    for (const username of ['nobody', OWNER.username, admin.signInSubject]) {
      expect(
        await portal.stranger.post('/auth/staff', { username, password: STAFF_PASSWORD }),
      ).toMatchObject({ status: 401, body: { message: 'No staff access' } });
    }
  });

  test('ten failures stop even the right password for 15 minutes', async () => {
    const portal = await usePortal();
    const replies = await times(12, () =>
      portal.stranger.post('/auth/staff', { ...OWNER, password: 'wrong' }),
    );
    expect(statuses(replies)).toEqual([...Array(10).fill(401), 429, 429]);
    expect((await portal.stranger.post('/auth/staff', OWNER)).status).toBe(429);
    await portal.setClock('2027-01-06T15:15:00Z');
    expect(
      (await portal.stranger.post('/auth/staff', { ...OWNER, username: ' Owner ' })).status,
    ).toBe(200);
  });

  test('a sign-in lasts 12 hours, and a password change or reset ends the others', async () => {
    const { portal, owner, branch } = await useDebtor();
    const admin = await portal.addAdmin([branch]);
    const signIn = async password =>
      client(
        portal.url,
        (await portal.stranger.post('/auth/staff', { username: admin.signInSubject, password }))
          .body.token,
      );
    const other = await signIn(STAFF_PASSWORD);
    expect(
      (
        await admin.api.post('/auth/password', {
          currentPassword: 'wrong',
          newPassword: 'a new password',
        })
      ).status,
    ).toBe(422);
    await admin.api.post('/auth/password', {
      currentPassword: STAFF_PASSWORD,
      newPassword: 'a new password',
    });
    expect([(await admin.api.get('/me')).status, (await other.get('/me')).status]).toEqual([
      200, 401,
    ]);

    await owner.post(`/staff/${admin.id}/reset-password`, { password: 'a reset password' });
    const afterReset = await signIn('a reset password');
    expect([(await admin.api.get('/me')).status, (await afterReset.get('/me')).status]).toEqual([
      401, 200,
    ]);
    await portal.setClock('2027-01-07T03:00:00Z');
    expect((await afterReset.get('/me')).status).toBe(401);
  });
});
