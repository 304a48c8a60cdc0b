export const cards: string[] = [
  `CREATE TABLE card_checkouts (
    paymentId TEXT PRIMARY KEY REFERENCES payments (id),
    request TEXT NOT NULL,
    cancelReason TEXT CHECK (cancelReason IN ('cancelled', 'abandoned')),
    cancelRequestedAt TEXT,
    nextCheckAt TEXT
  )`,
  `CREATE INDEX card_checkouts_due ON card_checkouts (nextCheckAt, paymentId) WHERE nextCheckAt IS NOT NULL`,

  `CREATE TABLE card_holds (
    invoiceId TEXT PRIMARY KEY REFERENCES invoices (id),
    paymentId TEXT NOT NULL REFERENCES payments (id)
  )`,
  `CREATE INDEX card_holds_payment ON card_holds (paymentId)`,

  `CREATE TABLE card_captures (
    captureId TEXT PRIMARY KEY,
    paymentId TEXT NOT NULL UNIQUE REFERENCES payments (id)
  )`,

  `CREATE TABLE card_alerts (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    subject TEXT NOT NULL,
    paymentId TEXT REFERENCES payments (id),
    processorRef TEXT,
    reportedAmount INTEGER,
    reportedCurrency TEXT,
    createdAt TEXT NOT NULL,
    resolvedAt TEXT,
    resolution TEXT,
    UNIQUE (kind, subject)
  )`,
  `CREATE INDEX card_alerts_open ON card_alerts (createdAt, id) WHERE resolvedAt IS NULL`,

  `CREATE TABLE stand_in_checkouts (
    reference TEXT PRIMARY KEY,
    processorRef TEXT NOT NULL UNIQUE,
    amount INTEGER NOT NULL,
    currency TEXT NOT NULL,
    currencyDigits INTEGER NOT NULL,
    language TEXT NOT NULL,
    returnUrl TEXT NOT NULL,
    card TEXT,
    decidesAt INTEGER
  )`,
];
