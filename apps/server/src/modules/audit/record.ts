import type { Instant } from '@portal/contract';
import { type Expression, type Insertable, sql } from 'kysely';
import { newId } from '../../db/ids';
import { insertMany } from '../../db/insert-many';
import type { AuditRow } from '../../db/tables/customers';
import type { Trx } from '../../db/types';

export interface AuditFacts {
  /** Null for a command run on the server. */
  actorId: string | null;
  action: `${string}.${string}`;
  entityId: string;
  /** Left out, it is found from a customer, invoice, payment, receipt, credit or refund. */
  customerId?: string | null;
  /** Never a PIN, password, token or hash of one. */
  before?: object;
  after?: object;
  reason?: string;
}

const bulkActions = new WeakMap<Trx, string>();

/**
 * Makes this transaction's entries part of a bulk action, which the log shows as one.
 * An action of several transactions gives each the same id.
 */
export function auditAsOne(trx: Trx, bulkId: string = newId()): void {
  bulkActions.set(trx, bulkId);
}

function rowOf(trx: Trx, at: Instant, facts: AuditFacts): Insertable<AuditRow> {
  const { before, after, ...columns } = facts;
  return {
    id: newId(),
    ...columns,
    bulkId: bulkActions.get(trx) ?? null,
    beforeJson: before ? JSON.stringify(before) : null,
    afterJson: after ? JSON.stringify(after) : null,
    at,
  };
}

function customerOf(id: string): Expression<string | null> {
  return sql`coalesce(
    (select id from customers where id = ${id}),
    (select "customerId" from payments where id = ${id}),
    (select "customerId" from invoices where id = ${id}),
    (select "customerId" from credits where id = ${id}),
    (select "customerId" from refunds where id = ${id}),
    (select "customerId" from payments where id = (select "paymentId" from receipts where id = ${id}))
  )`;
}

/** Takes the transaction of the action itself, so that neither exists without the other. */
export async function audit(trx: Trx, at: Instant, facts: AuditFacts): Promise<void> {
  const { customerId = customerOf(facts.entityId) } = facts;
  await trx
    .insertInto('audit_log')
    .values({ ...rowOf(trx, at, facts), customerId })
    .execute();
}

/** Many entries in few statements. */
export function auditMany(
  trx: Trx,
  at: Instant,
  entries: (AuditFacts & { customerId: string | null })[],
): Promise<void> {
  return insertMany(
    trx,
    'audit_log',
    entries.map(facts => rowOf(trx, at, facts)),
  );
}

/** The fields that differ between two versions of a record. */
export function changesBetween<Row extends object>(
  was: Row,
  now: Row,
): { before: Partial<Row>; after: Partial<Row> } {
  const before: Partial<Row> = {};
  const after: Partial<Row> = {};
  for (const key of Object.keys(now) as (keyof Row)[]) {
    if (JSON.stringify(was[key]) === JSON.stringify(now[key])) continue;
    before[key] = was[key];
    after[key] = now[key];
  }
  return { before, after };
}
