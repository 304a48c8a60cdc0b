import type { Step } from '../steps';

export const service: Step[] = [
  `ALTER TABLE customers ADD COLUMN statusCause TEXT
    CHECK (statusCause IN ('unpaid', 'on_request', 'not_installed', 'left'))`,
  `ALTER TABLE customers ADD COLUMN promisedDate TEXT`,
  // Whoever had an invoice due and unpaid when their service went off is taken to be off for it.
  `UPDATE customers SET statusCause = 'unpaid' WHERE serviceStatus <> 'active' AND EXISTS (
    SELECT 1 FROM invoices i WHERE i.customerId = customers.id AND i.dueDate <= customers.statusSince
      AND (i.status = 'open' OR EXISTS (
        SELECT 1 FROM allocations a WHERE a.invoiceId = i.id AND a.undoneAt IS NULL
          AND a.createdAt >= customers.statusSince)))`,
  `DROP INDEX customers_off`,
  `CREATE INDEX customers_unpaid ON customers (branchId, statusCause, oldestDueDate) WHERE statusCause = 'unpaid'`,
  `CREATE INDEX customers_feed ON customers (routerUser, id, branchId, planId, serviceStatus) WHERE routerUser IS NOT NULL`,

  `CREATE TABLE outages (
    id TEXT PRIMARY KEY,
    branchId TEXT NOT NULL REFERENCES branches (id),
    sector TEXT,
    message TEXT NOT NULL,
    startsAt TEXT NOT NULL,
    expectedEnd TEXT,
    resolvedAt TEXT,
    untold TEXT,
    toldThrough TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  )`,
  `CREATE INDEX outages_open ON outages (branchId, startsAt) WHERE resolvedAt IS NULL`,

  `CREATE TABLE feed_keys (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    keyHash TEXT NOT NULL UNIQUE,
    branchId TEXT REFERENCES branches (id),
    createdAt TEXT NOT NULL,
    lastUsedAt TEXT,
    revokedAt TEXT
  )`,
];
