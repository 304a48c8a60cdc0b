import type { Instant } from '@portal/contract';
import { sql } from 'kysely';
import { branchTime } from '../../billing/branch-time';
import type { Step } from '../steps';
import type { Trx } from '../types';

const METHODS = `CHECK (method IN ('card', 'transfer', 'cash', 'terminal'))`;

/** Sets a day column from an instant, in the time zone of each row's branch. */
function fillDays(table: string, day: string, instant: string, where: string): Step {
  return async (trx: Trx) => {
    const { rows } = await sql<{ id: string; at: Instant; timezone: string }>`
      select id, ${sql.ref(instant)} as at,
        (select timezone from branches where branches.id = "branchId") as timezone
      from ${sql.table(table)} where ${sql.raw(where)}`.execute(trx);
    for (const { id, at, timezone } of rows) {
      const { today } = branchTime(at, timezone);
      await sql`update ${sql.table(table)} set ${sql.ref(day)} = ${today} where id = ${id}`.execute(
        trx,
      );
    }
  };
}

const credits: Step[] = [
  `CREATE TABLE credits (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customers (id),
    branchId TEXT NOT NULL REFERENCES branches (id),
    source TEXT NOT NULL CHECK (source IN ('payment', 'opening', 'given', 'unused_days')),
    paymentId TEXT REFERENCES payments (id) CHECK (paymentId = id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    unspent INTEGER NOT NULL CHECK (unspent BETWEEN 0 AND amount),
    currency TEXT NOT NULL,
    currencyDigits INTEGER NOT NULL,
    reason TEXT,
    invoiceId TEXT REFERENCES invoices (id),
    periodStart TEXT,
    periodEnd TEXT,
    batchId TEXT,
    createdBy TEXT REFERENCES staff (id),
    createdAt TEXT NOT NULL,
    createdOn TEXT NOT NULL,
    cancelledAt TEXT,
    cancelledOn TEXT,
    cancelReason TEXT,
    CHECK ((source = 'payment') = (paymentId IS NOT NULL)),
    CHECK (cancelledAt IS NULL OR unspent = 0)
  )`,
  `INSERT INTO credits (id, customerId, branchId, source, paymentId, amount, unspent, currency,
      currencyDigits, createdBy, createdAt, createdOn, cancelledAt, cancelledOn, cancelReason)
    SELECT id, customerId, branchId, 'payment', id, amount, unapplied, currency,
      currencyDigits, reviewedBy, reviewedAt, approvedOn, reversedAt, reversedOn, reversalReason
    FROM payments WHERE status = 'approved'`,
  // An opening credit takes its customer's id, and belongs to the branch that imported it.
  `INSERT INTO credits (id, customerId, branchId, source, amount, unspent, currency,
      currencyDigits, createdAt, createdOn)
    SELECT c.id, c.id, b.id, 'opening', openingCredit, openingUnapplied, currency,
      currencyDigits, createdAt, ''
    FROM customers c LEFT JOIN imported_customers i ON i.id = c.id
    JOIN branches b ON b.id = coalesce(i.branchId, c.branchId) WHERE openingCredit > 0`,
  fillDays('credits', 'createdOn', 'createdAt', `source = 'opening'`),
  `CREATE INDEX credits_unspent ON credits (customerId, unspent) WHERE unspent > 0`,
  `CREATE INDEX credits_customer ON credits (customerId, createdAt, id) WHERE paymentId IS NULL`,
  `CREATE INDEX credits_day ON credits (branchId, createdOn) WHERE paymentId IS NULL`,
  `CREATE UNIQUE INDEX credits_batch ON credits (batchId, customerId) WHERE batchId IS NOT NULL`,

  `CREATE TABLE allocations_of_credit (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customers (id),
    creditId TEXT NOT NULL REFERENCES credits (id),
    invoiceId TEXT NOT NULL REFERENCES invoices (id),
    appliedAmount INTEGER NOT NULL CHECK (appliedAmount > 0),
    createdAt TEXT NOT NULL,
    undoneAt TEXT
  )`,
  `INSERT INTO allocations_of_credit
    SELECT id, customerId, coalesce(paymentId, customerId), invoiceId, appliedAmount, createdAt, undoneAt
    FROM allocations`,
  `DROP TABLE allocations`,
  `ALTER TABLE allocations_of_credit RENAME TO allocations`,
  `CREATE INDEX allocations_credit ON allocations (creditId)`,
  `CREATE INDEX allocations_invoice ON allocations (invoiceId)`,

  `CREATE TABLE refunds (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customers (id),
    branchId TEXT NOT NULL REFERENCES branches (id),
    method TEXT NOT NULL ${METHODS},
    paymentId TEXT REFERENCES payments (id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    currency TEXT NOT NULL,
    currencyDigits INTEGER NOT NULL,
    reason TEXT NOT NULL,
    createdBy TEXT REFERENCES staff (id),
    createdAt TEXT NOT NULL,
    createdOn TEXT NOT NULL,
    cancelledAt TEXT,
    cancelledOn TEXT,
    cancelReason TEXT
  )`,
  `CREATE INDEX refunds_customer ON refunds (customerId, createdAt, id)`,
  `CREATE INDEX refunds_day ON refunds (branchId, createdOn)`,
  `CREATE TABLE refund_draws (
    id TEXT PRIMARY KEY,
    refundId TEXT NOT NULL REFERENCES refunds (id),
    creditId TEXT NOT NULL REFERENCES credits (id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    undoneAt TEXT
  )`,
  `CREATE INDEX refund_draws_refund ON refund_draws (refundId)`,
  `CREATE INDEX refund_draws_credit ON refund_draws (creditId)`,
];

const payments: Step = {
  postgres: [
    `ALTER TABLE payments DROP COLUMN unapplied, DROP CONSTRAINT payments_method_check,
      ADD CONSTRAINT payments_method_check ${METHODS}`,
  ],
  sqlite: [
    `CREATE TABLE payments_rebuilt (
      id TEXT PRIMARY KEY,
      customerId TEXT NOT NULL REFERENCES customers (id),
      branchId TEXT NOT NULL REFERENCES branches (id),
      method TEXT NOT NULL ${METHODS},
      status TEXT NOT NULL CHECK (status IN ('pending', 'processing', 'approved', 'rejected', 'failed')),
      amount INTEGER NOT NULL CHECK (amount > 0),
      claimedAmount INTEGER NOT NULL,
      currency TEXT NOT NULL,
      currencyDigits INTEGER NOT NULL,
      transferDate TEXT,
      bankReference TEXT,
      referenceKey TEXT,
      receiptPhotoKey TEXT,
      photoHash TEXT,
      processorRef TEXT,
      checkoutUrl TEXT,
      failureReason TEXT,
      rejectionReason TEXT,
      adjustmentReason TEXT,
      idempotencyKey TEXT,
      requestHash TEXT,
      reviewedBy TEXT REFERENCES staff (id),
      reviewedAt TEXT,
      approvedOn TEXT,
      reversedAt TEXT,
      reversedOn TEXT,
      reversalReason TEXT,
      createdAt TEXT NOT NULL
    )`,
    `INSERT INTO payments_rebuilt SELECT
      id, customerId, branchId, method, status, amount,
      claimedAmount, currency, currencyDigits, transferDate, bankReference, referenceKey,
      receiptPhotoKey, photoHash, processorRef, checkoutUrl, failureReason, rejectionReason,
      adjustmentReason, idempotencyKey, requestHash, reviewedBy, reviewedAt, approvedOn,
      reversedAt, reversedOn, reversalReason, createdAt
      FROM payments`,
    `DROP TABLE payments`,
    `ALTER TABLE payments_rebuilt RENAME TO payments`,
    `CREATE UNIQUE INDEX payments_idempotency ON payments (customerId, idempotencyKey) WHERE idempotencyKey IS NOT NULL`,
    `CREATE INDEX payments_customer ON payments (customerId, createdAt, id)`,
    `CREATE INDEX payments_created ON payments (createdAt, id)`,
    `CREATE INDEX payments_pending ON payments (createdAt, id, branchId) WHERE status = 'pending'`,
    `CREATE INDEX payments_unsettled ON payments (customerId, createdAt, id) WHERE status = 'pending' OR status = 'processing'`,
    `CREATE INDEX payments_rare ON payments (status, createdAt, id) WHERE status = 'rejected' OR status = 'failed' OR status = 'processing'`,
    `CREATE INDEX payments_approved ON payments (branchId, approvedOn, amount) WHERE approvedOn IS NOT NULL`,
    `CREATE INDEX payments_reversed ON payments (branchId, reversedOn, amount) WHERE reversedOn IS NOT NULL`,
    `CREATE INDEX payments_reference ON payments (referenceKey) WHERE referenceKey IS NOT NULL`,
    `CREATE INDEX payments_photo ON payments (photoHash) WHERE photoHash IS NOT NULL`,
    `CREATE INDEX payments_transfer_date ON payments (branchId, transferDate, id) WHERE transferDate IS NOT NULL`,
  ],
};

const receipts: Step[] = [
  `DROP INDEX receipts_valid`,
  `ALTER TABLE receipts DROP COLUMN voided`,
  `CREATE UNIQUE INDEX receipts_valid ON receipts (paymentId) WHERE voidedAt IS NULL`,
];

const invoices: Step[] = [
  `ALTER TABLE invoices ADD COLUMN voidedOn TEXT`,
  fillDays('invoices', 'voidedOn', 'voidedAt', `status = 'void'`),
  `ALTER TABLE invoices ADD COLUMN creditedFrom TEXT`,
  `DROP INDEX invoices_monthly`,
  `CREATE UNIQUE INDEX invoices_monthly ON invoices (periodStart, customerId)
    WHERE kind = 'monthly' AND voidedAt IS NULL AND creditedFrom IS NULL`,
  `DROP INDEX invoices_service`,
  `CREATE INDEX invoices_periods ON invoices (customerId, periodEnd) WHERE periodEnd IS NOT NULL`,
  // An invoice's notice says what remained to pay, where it said only whether credit paid it all.
  `UPDATE notifications SET facts = replace(facts, '"paidByCredit":true', '"remaining":0')
    WHERE facts LIKE '%"paidByCredit":true%'`,
  `CREATE TABLE waived_periods (
    id TEXT PRIMARY KEY,
    customerId TEXT NOT NULL REFERENCES customers (id),
    periodStart TEXT NOT NULL,
    periodEnd TEXT NOT NULL
  )`,
  `CREATE INDEX waived_periods_customer ON waived_periods (customerId, periodEnd)`,
];

const customers: Step[] = [
  `ALTER TABLE customers DROP COLUMN openingUnapplied`,
  `ALTER TABLE customers DROP COLUMN openingCredit`,
  `ALTER TABLE customers ADD COLUMN ownPrice INTEGER CHECK (ownPrice > 0)`,
  `ALTER TABLE customers ADD COLUMN firstDueDate TEXT NOT NULL DEFAULT ''`,
  `UPDATE customers SET firstDueDate = coalesce(
    (SELECT min(periodStart) FROM invoices WHERE customerId = customers.id AND kind = 'monthly'),
    billFrom)`,
  ...['address', 'sector', 'idNumber', 'routerUser'].map(
    column => `ALTER TABLE customers ADD COLUMN ${column} TEXT`,
  ),
];

export const ledger: Step[] = [...credits, payments, ...receipts, ...invoices, ...customers];
