import assert from 'node:assert/strict';
import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { Home, Payment, PaymentDetail } from '@portal/contract';
import sharp from 'sharp';
import { ok, type Reply } from '../../apps/server/test/support/client';
import { PIN, transferForm } from '../../apps/server/test/support/seeding';
import { submitTestCard } from '../../apps/server/test/support/stand-in';
import { takeAtCounter } from './counter-load';
import { PatientClient } from './patient-client';
import { until } from './processes';
import { OWNER, type Provider, START } from './provider';
import type { Server } from './server';

const DAY_MS = 86_400_000;
const MAX_ROUNDS = 5000;

/** Every write that a server has said yes to. */
export interface Acknowledged {
  transfers: Map<string, { amount: number; photoWidth: number }>;
  /** Verification codes by payment. Null where only the repeat was answered, with "already decided". */
  approvals: Map<string, string | null>;
  cards: Set<string>;
  /** What staff recorded, split off or moved, as it must now stand. */
  taken: Map<string, Pick<Payment, 'customerId' | 'amount' | 'label'>>;
  /** Ids of extra charges. */
  charges: Set<string>;
}

/** Another payment got to the invoices first, which is a refusal and no fault. */
function accepted(reply: Reply): PaymentDetail | null {
  return reply.status === 409 || reply.status === 422 ? null : ok(reply);
}

/** Customers who pay by transfer and card, staff who approve, charge and take money, and days that pass. */
export class Load {
  readonly acknowledged: Acknowledged = {
    transfers: new Map(),
    approvals: new Map(),
    cards: new Set(),
    taken: new Map(),
    charges: new Set(),
  };
  days = 0;
  private readonly staff: PatientClient;
  private readonly clients: PatientClient[];
  private readonly finished: Promise<unknown>;
  private readonly relative: string;
  private stopping = false;
  private failure: unknown;

  /** Half of the customers pay by the app, and three at the counter. The others are only billed. */
  constructor(servers: Server[], { customers }: Provider) {
    this.staff = new PatientClient(servers, { path: '/auth/staff', body: OWNER });
    this.clients = [this.staff];
    this.relative = String(customers.at(-1)?.id);
    const loops = customers.slice(0, customers.length / 2).map(({ id, code }, index) => {
      const app = new PatientClient(servers, { path: '/auth/customer', body: { code, pin: PIN } });
      this.clients.push(app);
      return this.repeat(() => this.payOnce(app, id, index % 3 === 0));
    });
    const atCounter = customers.slice(-3).map(({ id }) => id);
    const counter = this.repeat(() => takeAtCounter(this.staff, atCounter, this.acknowledged));
    this.finished = Promise.all([...loops, counter, this.repeat(() => this.passDay())]);
  }

  get unanswered(): number {
    return this.clients.reduce((sum, each) => sum + each.unanswered, 0);
  }

  /** Waits until that many more transfers have been acknowledged. */
  async progress(transfers: number): Promise<void> {
    const goal = this.acknowledged.transfers.size + transfers;
    await until('the load to make progress', () => {
      if (this.failure) throw this.failure;
      return this.acknowledged.transfers.size >= goal;
    });
  }

  /** Lets every call under way reach its answer. */
  async stop(): Promise<void> {
    this.stopping = true;
    await this.finished;
    if (this.failure) throw this.failure;
  }

  private async repeat(step: () => Promise<void>): Promise<void> {
    try {
      for (let round = 0; round < MAX_ROUNDS && !this.stopping && !this.failure; round++)
        await step();
    } catch (error) {
      this.failure ??= error;
    }
  }

  private async passDay(): Promise<void> {
    const now = new Date(Date.parse(START) + ++this.days * DAY_MS).toISOString();
    ok(await this.staff.send('POST', '/sandbox/clock', { now }));
    ok(await this.staff.send('POST', '/sandbox/jobs'));
    await setTimeout(200);
  }

  private async payOnce(app: PatientClient, customerId: string, byCard: boolean): Promise<void> {
    const home = await app.read<Home>('/home');
    if (home.balance <= 0) return this.charge(customerId, home);
    return byCard ? this.payByCard(app, home) : this.transfer(app, home);
  }

  /** Sent only once, since a charge has no idempotency key. */
  private async charge(customerId: string, { today }: Home): Promise<void> {
    const charge = { customerId, amount: 3000, dueDate: today, description: randomUUID() };
    const reply = await this.staff.once('POST', '/invoices', charge);
    if (reply) this.acknowledged.charges.add(ok(reply).id);
  }

  private async transfer(app: PatientClient, home: Home): Promise<void> {
    const photoWidth = randomInt(200, 900);
    const create = { width: photoWidth, height: 200, channels: 3, background: 'gray' } as const;
    const amount = randomInt(1, home.balance * 2 + 1);
    const form = transferForm({
      amount,
      transferDate: home.today,
      bankReference: randomUUID(),
      invoiceIds: home.openInvoices.map(invoice => invoice.id),
      photo: await sharp({ create }).jpeg().toBuffer(),
    });
    const { id } = ok(await app.send('POST', '/payments/transfer', form, randomUUID()));
    this.acknowledged.transfers.set(id, { amount, photoWidth });

    if (amount > 1 && randomInt(4) === 0) return this.split(id, home, amount, photoWidth);
    const reply = await this.staff.send('POST', `/payments/${id}/approve`);
    assert(reply.status === 200 || reply.body.code === 'already_decided', JSON.stringify(reply));
    this.acknowledged.approvals.set(id, reply.body.receipt?.verificationCode ?? null);
  }

  /** Gives one minor unit of a transfer under review to someone else. */
  private async split(id: string, home: Home, total: number, photoWidth: number): Promise<void> {
    const parts = [
      { customerId: home.customer.id, amount: total - 1 },
      { customerId: this.relative, amount: 1 },
    ];
    const path = `/payments/${id}/split`;
    const own: PaymentDetail = ok(await this.staff.send('POST', path, { parts }, randomUUID()));
    this.acknowledged.transfers.set(id, { amount: total - 1, photoWidth });
    for (const part of own.related ?? []) this.acknowledged.taken.set(part.id, part);
  }

  private async payByCard(app: PatientClient, home: Home): Promise<void> {
    const invoiceIds = home.openInvoices.map(invoice => invoice.id);
    const payment = accepted(
      await app.send('POST', '/payments/card', { invoiceIds }, randomUUID()),
    );
    if (payment) this.acknowledged.cards.add(payment.id);
    if (payment?.checkoutUrl) {
      const { pathname } = new URL(payment.checkoutUrl);
      await until('the payment sheet', async () => {
        const sheet = await submitTestCard((await app.address()) + pathname, 'approve').catch(
          () => null,
        );
        return sheet?.status === 303;
      });
    }
    await setTimeout(300);
  }
}
