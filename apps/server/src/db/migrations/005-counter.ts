import type { Step } from '../steps';

export const counter: Step[] = [
  `ALTER TABLE payments ADD COLUMN recordedBy TEXT REFERENCES staff (id)`,
  `ALTER TABLE payments ADD COLUMN paidOn TEXT`,
  `ALTER TABLE payments ADD COLUMN splitId TEXT`,
  `ALTER TABLE payments ADD COLUMN movedFrom TEXT`,
  // Until now, staff could record a payment only from a bank deposit.
  `UPDATE payments SET recordedBy = reviewedBy
    WHERE receiptPhotoKey IS NULL AND id IN (SELECT paymentId FROM deposits)`,
  `CREATE INDEX payments_split ON payments (splitId) WHERE splitId IS NOT NULL`,
  `CREATE UNIQUE INDEX payments_moved ON payments (movedFrom) WHERE movedFrom IS NOT NULL`,

  // Every invoice meets the condition. It keeps the index from queries that only filter by branch.
  `CREATE INDEX invoices_issued_on ON invoices (branchId, issuedOn, amount) WHERE amount > 0`,
  `CREATE INDEX invoices_voided_on ON invoices (branchId, voidedOn, amount) WHERE voidedOn IS NOT NULL`,
];
