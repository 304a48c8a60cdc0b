import { sql } from 'kysely';
import { raiseAlert } from '../../src/modules/cards/alerts';
import { type Client, client, ok } from '../support/client';
import { OWNER } from '../support/portal';
import { PIN, samplePhoto, STAFF_PASSWORD, transferForm } from '../support/seeding';
import { usePortal } from '../support/use-portal';

/** The idempotency key of the target's pending transfer. */
export const RETRY_KEY = 'sample-key';

export interface Actor {
  api: Client;
  /** Their PIN or password. */
  secret?: string;
}

/** A multipart form with a `photo`, or with the text of a CSV `file`. */
export function uploadForm({ file, ...fields }: Record<string, any>) {
  const form = transferForm(fields);
  if (file) form.set('file', new Blob([file]), 'sample.csv');
  return form;
}

export function statementOf(...descriptions: string[]) {
  const lines = descriptions.map(description => `2027-01-06,${description},25.00`);
  return ['Date,Description,Amount', ...lines].join('\n');
}

/**
 * `target` holds one customer's and one branch's records. Everyone in `outsiders` must be kept
 * from them, and those in `insiders` may use them.
 */
export async function useWorld() {
  const portal = await usePortal();
  const { owner, ctx } = portal;
  const branch = await portal.addBranch({ taxId: 'Private tax id', bankAccount: '7700 1122' });
  const customer = await portal.addCustomer(branch, {
    name: 'Private Customer',
    routerUser: 'Private router',
  });
  const admin = await portal.addAdmin([branch], { displayName: 'Private Admin' });
  const addInvoice = () => portal.addInvoice(customer, { description: 'Private charge' });
  const nextInvoice = async () => ({ amount: 2500, invoiceIds: [(await addInvoice()).id] });
  const approved = await portal.addApprovedTransfer(customer, await nextInvoice());
  const keyed = { 'idempotency-key': RETRY_KEY };
  const pending = ok(await portal.sendTransfer(customer, await nextInvoice(), keyed));
  const doubtful = await portal.addTransfer(customer, await nextInvoice());
  async function startCard() {
    const payment = ok(await customer.api.post('/payments/card', await nextInvoice()));
    // A checkout whose sheet is never opened would confirm by itself during a slow run.
    await (await fetch(payment.checkoutUrl)).text();
    return payment;
  }
  const card = await startCard();
  const { id: paymentId, processorRef } = await startCard();
  const alert = { kind: 'unconfirmed', about: paymentId, paymentId, processorRef } as const;
  await raiseAlert(ctx.db, ctx.clock.now(), alert);
  async function addStatement(branchId: string, ...descriptions: string[]) {
    const form = uploadForm({ branchId, file: statementOf(...descriptions) });
    const statement = ok(await owner.post('/statements', form));
    const deposits = await ctx.db.selectFrom('deposits').selectAll().execute();
    const ofLine = (line: string) => deposits.find(({ text }) => text === line)!;
    return [statement, ...descriptions.map(ofLine)];
  }
  const matched = await portal.addTransfer(customer, await nextInvoice());
  const unmatched = await portal.addTransfer(customer, await nextInvoice());
  const [statement, match, toAssign, toRecord, toSetAside] = await addStatement(
    branch.id,
    matched.bankReference,
    ...['one', 'two', 'three'].map(word => `Private deposit ${word}`),
  );
  const target = {
    branch,
    plan: branch.plan,
    admin,
    customer,
    forgetful: await portal.addNewCustomer(branch, { name: 'Private Newcomer' }),
    invoice: await addInvoice(),
    mistakenInvoice: await addInvoice(),
    approved,
    receipt: approved.receipt,
    pending,
    doubtful,
    card,
    matched,
    unmatched,
    statement,
    match,
    toAssign,
    toRecord,
    toSetAside,
    alert: (await owner.read('/card-alerts')).items[0],
    notice: (await customer.api.read('/notifications')).items[0],
  };

  const neighbour = await portal.addCustomer(branch, { name: 'Next Door' });
  await portal.addInvoice(neighbour);
  const newcomer = await portal.addNewCustomer(branch);
  const formerAdmin = await portal.addAdmin([branch]);
  ok(await owner.patch(`/staff/${formerAdmin.id}`, { active: false }));
  const elsewhere = await portal.addBranch({ name: 'South' });
  const otherAdmin = await portal.addAdmin([elsewhere]);
  const otherCustomer = await portal.addCustomer(elsewhere);
  await portal.addInvoice(otherCustomer);
  // The same reference as the target's, so that a review flag could name the target.
  const lookalike = await portal.addTransfer(otherCustomer, {
    bankReference: doubtful.bankReference,
  });

  const [, deposit] = await addStatement(elsewhere.id, 'Their own deposit');

  const targetIds: string[] = Object.values(target).map(record => record.id);
  const ownIds = [neighbour.id, newcomer.id, otherAdmin.id];

  async function routerOf(branchId?: string) {
    const { key } = ok(await owner.post('/feed-keys', { name: 'Router', branchId }));
    return { api: client(portal.url, key) };
  }

  async function allRows() {
    const rows: Record<string, unknown>[] = [];
    for (const { name } of await ctx.db.introspection.getTables())
      rows.push(...(await sql<any>`select * from ${sql.table(name)}`.execute(ctx.db)).rows);
    return rows;
  }

  return {
    portal,
    target,
    photo: await samplePhoto(),
    /** The other administrator's own records, to send together with the target's. */
    elsewhere: { branch: elsewhere, customer: otherCustomer, lookalike, deposit },
    outsiders: {
      stranger: { api: portal.stranger },
      otherRouter: await routerOf(elsewhere.id),
      formerAdmin: { api: formerAdmin.api, secret: STAFF_PASSWORD },
      newcomer: {
        api: await portal.signIn(newcomer.code, newcomer.oneTimePin),
        secret: newcomer.oneTimePin,
      },
      neighbour: { api: neighbour.api, secret: PIN },
      otherAdmin: { api: otherAdmin.api, secret: STAFF_PASSWORD },
    } satisfies Record<string, Actor>,
    insiders: {
      customer: { api: customer.api, secret: PIN },
      admin: { api: admin.api, secret: STAFF_PASSWORD },
      owner: { api: owner, secret: OWNER.password },
      router: await routerOf(),
    } satisfies Record<string, Actor>,
    /** What no outsider may be told. The neighbour shares the branch and the plan. */
    secretsFrom(outsider: string): string[] {
      const shared = [branch.id, branch.plan.id, branch.bankAccount];
      const facts = [customer.code, target.invoice.number, pending.bankReference, processorRef];
      return ['Private', target.receipt.verificationCode, ...facts, ...targetIds, ...shared].filter(
        secret => outsider !== 'neighbour' || !shared.includes(secret),
      );
    },
    /** Every stored row that mentions the target, apart from the outsiders' own. */
    async targetRows() {
      const mentions = (row: string, ids: string[]) => ids.some(id => row.includes(id));
      const rows = (await allRows()).map(row => JSON.stringify(row));
      return rows.filter(row => mentions(row, targetIds) && !mentions(row, ownIds)).sort();
    },
    async storedHashes() {
      const cells = (await allRows()).flatMap(row => Object.entries(row));
      return cells.flatMap(([column, value]) =>
        /Hash$/.test(column) && value ? String(value) : [],
      );
    },
  };
}

export type World = Awaited<ReturnType<typeof useWorld>>;
