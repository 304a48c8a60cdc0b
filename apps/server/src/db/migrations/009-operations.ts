import type { Step } from '../steps';

export const operations: Step[] = [
  `CREATE TABLE call_steps (
    callId TEXT NOT NULL,
    step INTEGER NOT NULL,
    requestHash TEXT NOT NULL,
    result TEXT,
    at TEXT NOT NULL,
    PRIMARY KEY (callId, step)
  )`,
  `CREATE INDEX call_steps_time ON call_steps (at)`,
  `ALTER TABLE sessions ADD COLUMN replacedHash TEXT`,

  `CREATE TABLE pin_locks (
    customerId TEXT PRIMARY KEY REFERENCES customers (id),
    inARow INTEGER NOT NULL,
    lastAt TEXT NOT NULL
  )`,

  `ALTER TABLE installation ADD COLUMN jobsRanAt TEXT`,
  // While anyone is billed, the jobs issue an invoice at least monthly.
  `UPDATE installation SET jobsRanAt = (SELECT max(at) FROM (
      SELECT max(issuedAt) AS at FROM invoices UNION ALL SELECT max(at) FROM audit_log) latest)
    WHERE mode = 'live' AND EXISTS (SELECT 1 FROM customers WHERE nextBillDate IS NOT NULL)`,

  `ALTER TABLE installation ADD COLUMN numbersInDoubt INTEGER NOT NULL DEFAULT 0`,
  `CREATE TABLE number_gaps (
    branchId TEXT NOT NULL REFERENCES branches (id),
    kind TEXT NOT NULL,
    firstNumber INTEGER NOT NULL,
    lastNumber INTEGER NOT NULL CHECK (lastNumber >= firstNumber),
    recordedAt TEXT NOT NULL,
    PRIMARY KEY (branchId, kind, firstNumber)
  )`,

  `CREATE TABLE nightly (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    since TEXT NOT NULL,
    dueAt TEXT NOT NULL,
    startedAt TEXT,
    lastGoodAt TEXT,
    lastGoodPlace TEXT,
    failure TEXT,
    problemCount INTEGER NOT NULL,
    problems TEXT
  )`,
];
