import { addDays, daysBetween } from '@portal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { checkBooks } from '../../src/operations/check-books';
import { tableCalls } from '../spreadsheets/support';
import { ok } from '../support/client';
import { PIN } from '../support/seeding';
import { usePortal } from '../support/use-portal';
import { ACTIONS } from './actions';

const STEPS = 600;
const FIRST_DUE_DATE = '2027-01-10';

const WEIGHTED = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));

/** A customer who moved in from another system with 40.00 of credit. */
async function importCustomer({ owner, signIn }, branch) {
  const row = { name: 'Imported', planId: branch.plan.id, dueDay: 10, openingBalance: -4000 };
  ok(await tableCalls(owner, branch).importRows([row]));
  const [customer] = (await owner.read('/customers?q=imported')).items;
  const { oneTimePin } = ok(await owner.post(`/customers/${customer.id}/reset-pin`));
  const api = await signIn(customer.code, oneTimePin);
  ok(await api.post('/auth/pin', { currentPin: oneTimePin, newPin: PIN }));
  return { ...customer, api, openingCredit: 4000, cutOffs: [] };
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
    customers.push({ ...(await portal.addCustomer(branch, { dueDay: 10 })), cutOffs: [] });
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
  return world;
}

const rowsOf = (world, table, customer) =>
  world.portal.ctx.db.selectFrom(table).selectAll().where('customerId', '=', customer.id).execute();
const total = rows => rows.reduce((sum, row) => sum + row.amount, 0);

/** The balance worked out with no allocations at all: what was billed, less what was paid. */
async function expectPlainBalance(world, customer, home) {
  const billed = (await rowsOf(world, 'invoices', customer)).filter(row => row.status !== 'void');
  const paid = (await rowsOf(world, 'payments', customer)).filter(
    row => row.status === 'approved' && !row.reversedAt,
  );
  expect(home.balance).toBe(total(billed) - total(paid) - (customer.openingCredit ?? 0));
}

/** Keeps each spell of being cut off, with the invoices that existed when it began. */
async function noteCutOff(world, customer, home) {
  const running = customer.cutOffs.find(spell => !spell.until);
  if (running && home.serviceStatus !== 'cut_off') running.until = world.today;
  if (!running && home.serviceStatus === 'cut_off') {
    const earlier = (await rowsOf(world, 'invoices', customer)).map(row => row.id);
    customer.cutOffs.push({ from: world.today, earlier });
  }
}

/** Every day of service has an invoice, and the cycle never billed a day spent cut off afterwards. */
async function expectEveryDayAccounted(world, customer) {
  const invoices = await rowsOf(world, 'invoices', customer);
  for (let day = FIRST_DUE_DATE; day <= world.today; day = addDays(day, 1)) {
    const covering = invoices.filter(row => row.periodStart <= day && day <= row.periodEnd);
    const spell = customer.cutOffs.find(
      ({ from, until }) => from <= day && (!until || day < until),
    );
    const afterwards = covering.filter(
      row => row.kind === 'monthly' && !spell?.earlier.includes(row.id),
    );
    if (spell) expect(afterwards, `${day} was spent cut off`).toEqual([]);
    else expect(covering, `${day} was served`).not.toEqual([]);
  }
}

test.each([1, 2])(
  'the books hold after each of 600 random steps over years (seed %i)',
  { timeout: 600_000 },
  async seed => {
    const world = await createWorld(seed);
    const done = new Set();
    for (let step = 0; step < STEPS; step++) {
      const name = world.pick(WEIGHTED);
      const customer = (world.customer = world.pick(world.customers));
      if (await ACTIONS[name][1](world)) done.add(name);

      expect(await checkBooks(world.portal.ctx.db), `step ${step}: ${name}`).toEqual([]);
      const home = await customer.api.read('/home');
      await expectPlainBalance(world, customer, home);
      await noteCutOff(world, customer, home);
    }
    await world.portal.runJobs();
    for (const customer of world.customers) await expectEveryDayAccounted(world, customer);
    expect([...done].sort()).toEqual(Object.keys(ACTIONS).sort());
    expect(daysBetween(FIRST_DUE_DATE, world.today)).toBeGreaterThan(2 * 365);
  },
);
