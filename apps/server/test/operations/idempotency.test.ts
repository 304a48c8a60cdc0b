import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { samplesFor } from '../access/samples';
import { uploadForm, useWorld } from '../access/world';
import { client, ok, type Reply } from '../support/client';
import { OWNER, type TestPortal } from '../support/portal';
import { startProcess } from '../support/process';
import { PIN } from '../support/seeding';
import { useDebtor } from '../support/use-portal';
import { usePaidServer, useSettings } from './installation';

const newKey = () => ({ 'idempotency-key': randomUUID() });

/** Leaves every call as a crash between its commit and its reply would, some time ago. */
async function forgetReplies({ ctx: { db } }: TestPortal) {
  await db.deleteFrom('call_steps').where('step', '<', 0).execute();
  await db
    .updateTable('call_steps')
    .set({ at: new Date(Date.now() - 60_000).toISOString() as never })
    .execute();
}

async function rowCounts({ ctx: { db } }: TestPortal, except: string[]) {
  const names = (await db.introspection.getTables()).map(({ name }) => name);
  const counts = names
    .filter(name => !except.includes(name))
    .map(name => sql`(select count(*) from ${sql.table(name)}) as ${sql.id(name)}`);
  return (await sql`select ${sql.join(counts)}`.execute(db)).rows[0];
}

/** A checkout whose sheet is never opened confirms by itself, which would add rows during the walk. */
async function openSheets({ ctx: { db } }: TestPortal) {
  const checkouts = await db.selectFrom('payments').select('checkoutUrl').execute();
  for (const { checkoutUrl } of checkouts) if (checkoutUrl) await (await fetch(checkoutUrl)).text();
}

const secretsOf = ({ body }: Reply): string[] =>
  [...JSON.stringify(body).matchAll(/"(?:oneTimePin|key)":"([^"]{6,})"/g)].map(match => match[1]!);

/** After a crash these run again in full. They finish the job, and count only what was left. */
const RESUMED = ['POST /statements', 'POST /reconciliation/approve', 'POST /reconciliation/record'];

/** One ends the walk's own sign-in, and the others act the card processor's and the clock's parts. */
const LEFT_OUT = /^\/(auth\/sign-out|sandbox\/)/;

test('every signed-in POST has one effect, sent twice at once, again, or after a crash', async () => {
  const world = await useWorld();
  const { portal, insiders } = world;
  const { paths } = await portal.stranger.read('/openapi.json');
  let walked = 0;
  const routes = Object.entries(await samplesFor(world));
  await openSheets(portal);
  for (const [name, [rule, ...samples]] of routes) {
    const [method, pattern = ''] = name.split(' ');
    const sample = samples.find(({ insider }) => insider === undefined);
    if (method !== 'POST' || rule === 'public' || !sample || LEFT_OUT.test(pattern)) continue;
    const actor = insiders[/customer/i.test(rule) ? 'customer' : 'owner'];
    const address = pattern.replace(/{(\w+)}/g, (_match, key) => sample.path![key]!);
    const fields = typeof sample.body === 'function' ? sample.body(actor) : sample.body;
    const { parameters = [], requestBody } = paths[pattern].post;
    const isUpload = requestBody?.content['multipart/form-data'];
    const key = newKey();
    const send = () =>
      actor.api.post(
        `${address}?${new URLSearchParams(sample.query)}`,
        isUpload ? uploadForm(fields!) : fields,
        key,
      );

    const resumed = RESUMED.includes(name);
    const replies = await Promise.all(resumed ? [send()] : [send(), send()]);
    if (replies[0]!.body.checkoutUrl) await openSheets(portal);
    // Issuing a secret afresh is a staff action, so it is in the audit log.
    const growing = ['call_steps', ...(secretsOf(replies[0]!).length ? ['audit_log'] : [])];
    const rows = await rowCounts(portal, growing);
    replies.push(await send());
    const filed = await portal.ctx.db.selectFrom('call_steps').select('result').execute();
    await forgetReplies(portal);
    if (!resumed) replies.push(await send());

    expect.soft(await rowCounts(portal, growing), name).toEqual(rows);
    const secrets = replies.flatMap(secretsOf);
    expect.soft(new Set(secrets).size, `${name}: fresh secrets`).toBe(secrets.length);
    const stored = filed.map(({ result }) => Buffer.from(result!, 'base64').toString()).join();
    expect
      .soft(
        secrets.filter(secret => stored.includes(secret)),
        name,
      )
      .toEqual([]);
    const keyed = parameters.some((parameter: any) => parameter.name === 'Idempotency-Key');
    for (const { status, body } of replies) {
      expect.soft(status, `${name}: ${body.message}`).toBe(200);
      expect.soft(body.id, name).toBe(replies[0]!.body.id);
      if (keyed && secrets.length === 0) expect.soft(body, name).toEqual(replies[0]!.body);
    }
    walked++;
  }
  expect(walked).toBeGreaterThan(30);
}, 60_000);

test('a key belongs to one caller and one content, and a refusal does not use it up', async () => {
  const { portal, owner, branch, customer } = await useDebtor();
  const key = newKey();
  const invoice = { customerId: customer.id, amount: 700, dueDate: '2027-01-09' };
  expect(
    (await owner.post('/invoices', { ...invoice, customerId: randomUUID() }, key)).status,
  ).toBe(404);
  const first = ok(await owner.post('/invoices', invoice, key));
  const { dueDate, ...rest } = invoice;
  const again = await owner.post('/invoices', { dueDate, ...rest }, key);
  expect([again.body, again.headers.get('idempotent-replayed')]).toEqual([first, 'true']);

  const other = await owner.post('/invoices', { ...invoice, amount: 701 }, key);
  expect([other.status, other.body.code]).toEqual([409, 'idempotency_conflict']);
  expect((await owner.post(`/invoices/${first.id}/void`, { reason: 'No' }, key)).status).toBe(409);
  expect((await owner.post('/invoices', invoice, { 'idempotency-key': 'é' })).status).toBe(422);
  const admin = await portal.addAdmin([branch]);
  expect(ok(await admin.api.post('/invoices', invoice, key)).id).not.toBe(first.id);

  const account = { username: 'new', displayName: 'New', role: 'owner', branchIds: [] };
  const staffKey = newKey();
  ok(await owner.post('/staff', { ...account, password: 'first-password' }, staffKey));
  const changed = await owner.post('/staff', { ...account, password: 'other-password' }, staffKey);
  expect(changed.body.code).toBe('idempotency_conflict');

  const upload = (amount: string) =>
    uploadForm({ branchId: branch.id, file: `Date,Description,Amount\n2027-01-06,A,${amount}` });
  const fileKey = newKey();
  ok(await owner.post('/statements', upload('25.00'), fileKey));
  expect((await owner.post('/statements', upload('26.00'), fileKey)).status).toBe(409);
});

test('a new customer sent again gets a PIN that works, until they have chosen their own', async () => {
  const { portal, owner, branch } = await useDebtor();
  const key = newKey();
  const details = { name: 'Sent Twice', branchId: branch.id, planId: branch.plan.id, dueDay: 5 };
  const lost = ok(await owner.post('/customers', details, key));
  await forgetReplies(portal);
  const { id, code, oneTimePin } = ok(await owner.post('/customers', details, key));
  expect(id).toBe(lost.id);
  const api = await portal.signIn(code, oneTimePin);
  ok(await api.post('/auth/pin', { currentPin: oneTimePin, newPin: PIN }));

  expect((await owner.post('/customers', details, key)).body.code).toBe('already_done');
  ok(await portal.stranger.post('/auth/customer', { code, pin: PIN }));
  expect((await owner.read('/customers?q=Sent')).items).toHaveLength(1);
});

test('a change of PIN or password whose reply was lost succeeds again, and counts no failure', async () => {
  const { portal, owner, customer } = await useDebtor();
  const change = { currentPin: PIN, newPin: '97531' };
  const tries = await Promise.all([1, 2].map(() => customer.api.post('/auth/pin', change)));
  for (let retry = 0; retry < 5; retry++) tries.push(await customer.api.post('/auth/pin', change));
  expect(tries.map(({ status }) => status)).toEqual(Array(7).fill(200));
  const counted = portal.ctx.db.selectFrom('customers').select('failedAttempts');
  expect(await counted.execute()).toEqual([{ failedAttempts: 0 }]);

  // Knowing the new PIN alone is no retry, and nor is the same call from another sign-in.
  expect((await customer.api.post('/auth/pin', { ...change, currentPin: '8642' })).status).toBe(
    422,
  );
  const { token } = ok(
    await portal.stranger.post('/auth/customer', { code: customer.code, pin: change.newPin }),
  );
  expect((await client(portal.url, token).post('/auth/pin', change)).status).toBe(422);

  const passwords = { currentPassword: OWNER.password, newPassword: 'another-password' };
  ok(await owner.post('/auth/password', passwords));
  ok(await owner.post('/auth/password', passwords));
});

test('tries that reach different processes at once make one record', async () => {
  const settings = await useSettings();
  const { url, owner, customer } = await usePaidServer(settings);
  const { DATA_DIR, DATABASE_URL = '', PORTAL_MODE } = settings;
  const other = await startProcess({ DATA_DIR, DATABASE_URL, PORTAL_MODE, PORT: '0' });
  const key = newKey();
  const credit = { customerId: customer.id, amount: 100, reason: 'Outage' };
  const replies = await Promise.all(
    [url, other.url, url, other.url].map(at =>
      client(at, owner.token).post('/credits', credit, key),
    ),
  );
  expect(new Set(replies.map(reply => ok(reply).id)).size).toBe(1);
  expect((await owner.read(`/customers/${customer.id}`)).balance).toBe(1400);
});
