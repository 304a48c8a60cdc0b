import { addDays, daysBetween } from '@portal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { expectTiesOut } from '../counter/tie-out';
import { tableCalls } from '../spreadsheets/support';
import { ok } from '../support/client';
import { PIN } from '../support/seeding';
import { usePortal } from '../support/use-portal';
import { BILLING_ACTIONS } from './billing-actions';
import { PAYMENT_ACTIONS } from './payment-actions';
import { serviceDays } from './service-days';

const STEPS = 700;
const FIRST_DUE_DATE = '2027-01-10';

const ACTIONS = { ...BILLING_ACTIONS, ...PAYMENT_ACTIONS };
const WEIGHTED = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));

/** A customer who moved in from another system with 40.00 of credit. */
async function importCustomer({ owner, signIn }, branch) {
  const row = { name: 'Imported', planId: branch.plan.id, dueDay: 10, openingBalance: -4000 };
  ok(await tableCalls(owner, branch).importRows([row]));
  const [customer] = (await owner.read('/customers?q=imported')).items;
  const { oneTimePin } = ok(await owner.post(`/customers/${customer.id}/reset-pin`));
  const api = await signIn(customer.code, oneTimePin);
  ok(await api.post('/auth/pin', { currentPin: oneTimePin, newPin: PIN }));
  return { ...customer, api };
}

async function createWorld(seed) {
  const draws = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: STEPS * 50 });
  const between = (min, max) => min + (draws.pop() % (max - min + 1));
  const portal = await usePortal();
  const branches = [
    await portal.addBranch(),
    await portal.addBranch({ name: 'South', timezone: 'America/New_York' }),
  ];
  const customers = [await importCustomer(portal, branches[0])];
  for (const branch of branches) {
    customers.push(await portal.addCustomer(branch, { dueDay: 10 }));
  }
  await portal.runJobs();

  const world = {
    portal,
    owner: portal.owner,
    branches,
    customers,
    customer: customers[0],
    today: '2027-01-06',
    between,
    pick: items => (items.length ? items[between(0, items.length - 1)] : null),
    edit: change => portal.owner.patch(`/customers/${world.customer.id}`, change),
    async passDays(count, { jobs = true } = {}) {
      world.today = addDays(world.today, count);
      await portal.setClock(`${world.today}T15:00:00Z`);
      for (const customer of customers) customer.api = await portal.signIn(customer.code);
      if (jobs) await portal.runJobs();
      return true;
    },
  };
  for (const customer of customers)
    customer.days = serviceDays(() => rowsOf(world, 'invoices', customer));
  return world;
}

const rowsOf = (world, table, customer) =>
  world.portal.ctx.db.selectFrom(table).selectAll().where('customerId', '=', customer.id).execute();
const total = rows => rows.reduce((sum, row) => sum + row.amount, 0);

/** The balance worked out with no allocations at all: what was billed, less what was paid or given. */
async function expectPlainBalance(world, customer, home) {
  const sum = async (table, stands) => total((await rowsOf(world, table, customer)).filter(stands));
  const billed = await sum('invoices', row => row.status !== 'void');
  const paid = await sum('payments', row => row.status === 'approved' && !row.reversedAt);
  const given = await sum('credits', row => row.source !== 'payment' && !row.cancelledAt);
  const refunded = await sum('refunds', row => !row.cancelledAt);
  expect(home.balance).toBe(billed - paid - given + refunded);
}

test.each([1, 2])(
  'the books hold after each of 700 random steps over years (seed %i)',
  { timeout: 600_000 },
  async seed => {
    const world = await createWorld(seed);
    const done = new Set();
    // It goes on until every action has succeeded at least once.
    const untried = () => Object.keys(ACTIONS).filter(name => !done.has(name));
    for (let step = 0; step < STEPS || (step < 2 * STEPS && untried().length); step++) {
      const name = world.pick(WEIGHTED);
      const customer = (world.customer = world.pick(world.customers));
      const month = world.today.slice(0, 7);
      if (await ACTIONS[name][1](world)) done.add(name);

      expect(await checkBooks(world.portal.ctx.db), `step ${step}: ${name}`).toEqual([]);
      if (!world.today.startsWith(month))
        await expectTiesOut(world.owner, `from=${month}-01&to=${world.today}`);
      const home = await customer.api.read('/home');
      await expectPlainBalance(world, customer, home);
      customer.days.status(home.serviceStatus, world.today);
    }
    await world.portal.runJobs();
    await expectTiesOut(world.owner, `from=${addDays(world.today, -90)}&to=${world.today}`, 200);
    for (const customer of world.customers)
      await customer.days.expectEachAccounted(FIRST_DUE_DATE, world.today);
    expect(untried()).toEqual([]);
    expect(daysBetween(FIRST_DUE_DATE, world.today)).toBeGreaterThan(365);
  },
);
