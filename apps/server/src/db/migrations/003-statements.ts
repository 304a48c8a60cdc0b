export const statements: string[] = [
  `CREATE TABLE statements (
    id TEXT PRIMARY KEY,
    branchId TEXT NOT NULL REFERENCES branches (id),
    firstDay TEXT NOT NULL,
    lastDay TEXT NOT NULL,
    deposits INTEGER NOT NULL,
    added INTEGER NOT NULL,
    uploadedAt TEXT NOT NULL,
    withdrawnAt TEXT
  )`,
  `CREATE INDEX statements_branch ON statements (branchId, uploadedAt, id)`,
  `CREATE TABLE statement_layouts (
    branchId TEXT NOT NULL REFERENCES branches (id),
    headingsHash TEXT NOT NULL,
    layout TEXT NOT NULL,
    PRIMARY KEY (branchId, headingsHash)
  )`,

  // One column holds a deposit's payment, so it cannot back two; UNIQUE keeps a payment to one deposit.
  `CREATE TABLE deposits (
    id TEXT PRIMARY KEY,
    branchId TEXT NOT NULL REFERENCES branches (id),
    statementId TEXT NOT NULL REFERENCES statements (id),
    day TEXT NOT NULL,
    amount INTEGER NOT NULL CHECK (amount > 0),
    text TEXT NOT NULL,
    reference TEXT NOT NULL,
    textKey TEXT NOT NULL,
    twin INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('open', 'used', 'aside', 'withdrawn')),
    paymentId TEXT UNIQUE REFERENCES payments (id),
    UNIQUE (branchId, amount, day, textKey, twin),
    CHECK ((state = 'used') = (paymentId IS NOT NULL))
  )`,
  `CREATE INDEX deposits_day ON deposits (branchId, day, id)`,
  `CREATE INDEX deposits_open ON deposits (branchId, day, id) WHERE state = 'open'`,
  `CREATE INDEX deposits_statement ON deposits (statementId, state)`,
  `CREATE INDEX payments_transfer_date ON payments (branchId, transferDate, id) WHERE transferDate IS NOT NULL`,

  `CREATE TABLE imported_customers (
    id TEXT PRIMARY KEY REFERENCES customers (id),
    branchId TEXT NOT NULL REFERENCES branches (id),
    numberKey TEXT,
    nameKey TEXT NOT NULL,
    phoneKey TEXT NOT NULL,
    UNIQUE (branchId, numberKey)
  )`,
  `CREATE INDEX imported_customers_name ON imported_customers (branchId, nameKey, id)`,
  `CREATE UNIQUE INDEX imported_customers_person ON imported_customers (branchId, nameKey, phoneKey) WHERE numberKey IS NULL`,
];
