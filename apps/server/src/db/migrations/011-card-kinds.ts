import type { Step } from '../steps';

export const cardKinds: Step[] = [
  ...[
    'outdated INTEGER NOT NULL DEFAULT 0',
    'monthsAhead INTEGER NOT NULL DEFAULT 0',
    'sheetUrl TEXT',
    'form TEXT',
    'expiresAt TEXT',
    'enteredAt TEXT',
    'saved TEXT',
    'returned TEXT',
    'confirmingUntil INTEGER',
  ].map(column => `ALTER TABLE card_checkouts ADD COLUMN ${column}`),
  `UPDATE card_checkouts
    SET sheetUrl = (SELECT checkoutUrl FROM payments WHERE id = card_checkouts.paymentId)
    WHERE paymentId IN (SELECT paymentId FROM card_holds)`,

  `ALTER TABLE card_captures ADD COLUMN checkoutId TEXT REFERENCES card_checkouts (paymentId)`,
  `ALTER TABLE card_captures ADD COLUMN refunded INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE card_captures ADD COLUMN chargedBack INTEGER NOT NULL DEFAULT 0`,
  `UPDATE card_captures SET checkoutId = paymentId
    WHERE paymentId IN (SELECT paymentId FROM card_checkouts)`,
  // Late money was stored with its checkout's customer and processorRef.
  `UPDATE card_captures SET checkoutId = (
    SELECT min(k.paymentId) FROM payments late
    JOIN payments began ON began.customerId = late.customerId AND began.processorRef = late.processorRef
    JOIN card_checkouts k ON k.paymentId = began.id
    WHERE late.id = card_captures.paymentId
  ) WHERE checkoutId IS NULL`,
  `CREATE INDEX card_captures_checkout ON card_captures (checkoutId)`,

  `CREATE TABLE card_refunds (
    refundId TEXT PRIMARY KEY REFERENCES refunds (id),
    captureId TEXT NOT NULL REFERENCES card_captures (captureId),
    status TEXT NOT NULL CHECK (status IN ('unknown', 'pending', 'refunded', 'recorded', 'not_made')),
    provenBy INTEGER NOT NULL,
    sent INTEGER NOT NULL
  )`,
  `CREATE INDEX card_refunds_capture ON card_refunds (captureId)`,
  `CREATE UNIQUE INDEX card_refunds_undecided ON card_refunds (captureId) WHERE status IN ('unknown', 'pending')`,

  `CREATE TABLE stand_in_events (
    id TEXT PRIMARY KEY,
    reference TEXT NOT NULL REFERENCES stand_in_checkouts (reference),
    kind TEXT NOT NULL,
    captureId TEXT NOT NULL,
    amount INTEGER NOT NULL
  )`,
  `CREATE INDEX stand_in_events_checkout ON stand_in_events (reference, id)`,
];
