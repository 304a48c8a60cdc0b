import { sql } from 'kysely';
import { searchWordsOf, termsOf } from '../../search-terms';
import { insertMany } from '../insert-many';
import type { Step } from '../steps';
import type { Trx } from '../types';

const CUSTOMERS_PER_STATEMENT = 1000;

const auditLog: Step[] = [
  `ALTER TABLE audit_log ADD COLUMN customerId TEXT REFERENCES customers (id)`,
  `ALTER TABLE audit_log ADD COLUMN bulkId TEXT`,
  `UPDATE audit_log SET customerId = coalesce(
    (SELECT id FROM customers WHERE id = audit_log.entityId),
    (SELECT customerId FROM payments WHERE id = audit_log.entityId),
    (SELECT customerId FROM invoices WHERE id = audit_log.entityId),
    (SELECT payments.customerId FROM receipts JOIN payments ON payments.id = receipts.paymentId
      WHERE receipts.id = audit_log.entityId),
    (SELECT payments.customerId FROM card_alerts JOIN payments ON payments.id = card_alerts.paymentId
      WHERE card_alerts.id = audit_log.entityId)
  )`,
  `CREATE INDEX audit_log_customer ON audit_log (customerId, at, id) WHERE customerId IS NOT NULL`,
  `CREATE INDEX audit_log_actor ON audit_log (actorId, at, id)`,
  `CREATE INDEX audit_log_bulk ON audit_log (bulkId, action, id) WHERE bulkId IS NOT NULL`,
];

/** Released customers have no details but these. */
async function indexCustomers(trx: Trx): Promise<void> {
  for (let after = ''; ;) {
    const customers = await trx
      .selectFrom('customers')
      .select(['id', 'name', 'code', 'legacyNumber', 'phone'])
      .where('id', '>', after)
      .orderBy('id')
      .limit(CUSTOMERS_PER_STATEMENT)
      .execute();
    const last = customers.at(-1);
    if (!last) return;
    const rows = customers.map(customer => ({ id: customer.id, words: searchWordsOf(customer) }));
    const values = sql.join(rows.map(({ id, words }) => sql`(${id}, ${words})`));
    await sql`with found (id, words) as (values ${values})
      update customers set "searchWords" = found.words from found where found.id = customers.id`.execute(
      trx,
    );
    await insertMany(
      trx,
      'search_terms',
      rows.flatMap(({ id, words }) => [...termsOf(words)].map(term => ({ term, customerId: id }))),
    );
    after = last.id;
  }
}

const search: Step[] = [
  `ALTER TABLE customers ADD COLUMN searchWords TEXT NOT NULL DEFAULT ''`,
  // It only repeats what customers holds, so it does without the cost of a foreign key.
  `CREATE TABLE search_terms (
    term TEXT NOT NULL,
    customerId TEXT NOT NULL,
    PRIMARY KEY (term, customerId)
  ) WITHOUT ROWID`,
  `DROP INDEX customers_search`,
  indexCustomers,
  `CREATE INDEX customers_search ON customers (searchText, id, branchId, searchWords)`,
  // Until it has figures for a new table, PostgreSQL may read all of it for each search.
  { postgres: [`ANALYZE search_terms`] },
];

const details: Step[] = [
  `CREATE UNIQUE INDEX customers_router_user ON customers (lower(routerUser)) WHERE routerUser IS NOT NULL`,
  `CREATE TABLE customer_notes (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customers (id),
    day TEXT NOT NULL,
    text TEXT NOT NULL,
    authorId TEXT NOT NULL REFERENCES staff (id),
    createdAt TEXT NOT NULL,
    removedAt TEXT
  )`,
  `CREATE INDEX customer_notes_customer ON customer_notes (customerId, day, id)`,
];

/** Namesakes with no phone may now be imported, once staff have said that they are two people. */
const imports: Step[] = [
  `DROP INDEX imported_customers_person`,
  `ALTER TABLE imported_customers ADD COLUMN rowKey TEXT`,
  `CREATE UNIQUE INDEX imported_customers_row ON imported_customers (branchId, rowKey) WHERE rowKey IS NOT NULL`,
];

export const records: Step[] = [...auditLog, ...search, ...details, ...imports];
