import { expect, test } from 'vitest';
import { news } from '../../src/modules/outages/announce';
import { ok } from '../support/client';
import { noticesOf, useOffice } from './support';

const outageOf = async (customer: any) => (await customer.api.read('/home')).outage;

/** ICU puts a narrow space before AM and PM. */
const told = async (customer: any, language?: string) =>
  (await noticesOf(customer, 'outage', language)).map(({ title, body }: any) =>
    `${title}: ${body}`.replace(/\u202f/g, ' '),
  );

test('an outage reaches its sector on Home and in the inbox, until it is resolved', async () => {
  const { portal, owner, branch, edit } = await useOffice();
  const south = await portal.addBranch({ name: 'South' });
  const [inside, outside, elsewhere, gone] = await Promise.all([
    portal.addCustomer(branch, { sector: 'San José' }),
    portal.addCustomer(branch),
    portal.addCustomer(south, { sector: 'San José' }),
    portal.addCustomer(branch, { sector: 'san jose' }),
  ]);
  await edit(gone, { serviceStatus: 'cut_off' });
  expect(await owner.read(`/outage-areas?branchId=${branch.id}`)).toEqual({
    customers: 2,
    sectors: [{ name: 'San José', customers: 1 }],
  });
  const posted = { branchId: branch.id, sector: 'SAN JOSE', message: 'A fibre is cut.' };
  const expectedEnd = '2027-01-06T14:30:00-05:00';
  const { id } = ok(await owner.post('/outages', { ...posted, expectedEnd }));
  expect(await outageOf(inside)).toMatchObject({ id, expectedEnd: '2027-01-06T19:30:00.000Z' });
  for (const customer of [outside, elsewhere, gone]) {
    expect(await outageOf(customer)).toBeNull();
    expect(await told(customer)).toEqual([]);
  }

  // Past its expected end it still shows, and can be updated without promising another.
  await portal.setClock('2027-01-06T20:00:00Z');
  const update = { message: 'Crews are splicing.', expected: { message: posted.message } };
  for (let time = 0; time < 2; time++) ok(await owner.patch(`/outages/${id}`, update));
  const outdated = await owner.patch(`/outages/${id}`, { ...update, message: 'Soon.' });
  expect(outdated.body.code).toBe('outdated');
  expect((await outageOf(inside)).message).toBe('Crews are splicing.');

  expect(ok(await owner.post(`/outages/${id}/resolve`)).state).toBe('resolved');
  expect((await owner.post(`/outages/${id}/resolve`)).status).toBe(409);
  expect(await outageOf(inside)).toBeNull();
  expect(await told(inside)).toEqual([
    'Service restored: This is now over: Crews are splicing.',
    'Outage update: Crews are splicing.\nExpected end: Jan 6, 2027, 2:30 PM',
    'Outage in your area: A fibre is cut.\nExpected end: Jan 6, 2027, 2:30 PM',
  ]);
  expect((await owner.read('/outages?state=open')).items).toEqual([]);
});

test('planned work is told ahead, gives way to an outage, and can be called off', async () => {
  const { portal, owner, branch } = await useOffice();
  const customer = await portal.addCustomer(branch);
  const post = (fields: object) =>
    owner.post('/outages', { branchId: branch.id, message: 'New cabinet.', ...fields });
  const startsAt = '2027-01-09T07:00:00.000Z';
  const work = ok(await post({ startsAt }));
  expect(work.state).toBe('planned');
  expect(await outageOf(customer)).toMatchObject({ startsAt });
  expect(await told(customer, 'es')).toEqual([
    'Trabajos programados: New cabinet.\nInicio: 9 ene 2027, 2:00',
  ]);
  const storm = ok(await post({ message: 'Storm.' }));
  expect((await outageOf(customer)).id).toBe(storm.id);
  ok(await owner.post(`/outages/${work.id}/resolve`));
  expect((await told(customer))[0]).toMatch(/^Planned work cancelled/);

  for (const [field, fields] of [
    ['sector', { sector: 'Nowhere' }],
    ['message', { message: ' ' }],
    ['expectedEnd', { expectedEnd: '2027-01-06T14:00:00Z' }],
    ['expectedEnd', { expectedEnd: '2027-02-30T14:00:00Z' }],
    ['expectedEnd', { expectedEnd: 'soon' }],
    ['expectedEnd', { startsAt, expectedEnd: '2027-01-08T14:00:00Z' }],
  ] as const)
    expect(Object.keys((await post(fields)).body.fields ?? {})).toEqual([field]);
});

test('the jobs tell those whom a stopped server had not reached, once', async () => {
  const { portal, owner, branch, jobsAt } = await useOffice();
  const first = await portal.addCustomer(branch);
  const outage = ok(await owner.post('/outages', { branchId: branch.id, message: 'Storm.' }));
  const second = await portal.addCustomer(branch);
  const halfway = { ...news('began', outage, branch.timezone), toldThrough: first.id };
  await portal.ctx.db.updateTable('outages').set(halfway).execute();
  await jobsAt('2027-01-06T15:01:00Z');
  for (const customer of [first, second])
    expect(await told(customer)).toEqual(['Outage in your area: Storm.']);
});
