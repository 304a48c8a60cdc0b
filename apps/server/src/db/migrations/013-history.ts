import type { Step } from '../steps';

const SUMMARY = `method, status, amount, currency, currencyDigits, createdOn, rejectionReason,
  failureReason, checkoutUrl, reversedAt`;

/**
 * A customer's records are written a month apart, so each lies on a page of its own. These indexes
 * hold what Home and History show, side by side. PostgreSQL limits the size of an index's rows, so
 * there they hold no free text.
 */
export const history: Step[] = [
  `ALTER TABLE receipts ADD COLUMN payerId TEXT NOT NULL DEFAULT ''`,
  `UPDATE receipts SET payerId = (SELECT customerId FROM payments WHERE id = paymentId)`,
  `DROP INDEX invoices_periods`,
  `CREATE INDEX invoices_periods ON invoices (customerId, periodEnd, periodStart, status, creditedFrom)
    WHERE periodEnd IS NOT NULL`,
  `DROP INDEX invoices_open`,
  `CREATE INDEX invoices_open ON invoices (customerId, status, dueDate, id, remaining, periodStart, branchId)
    WHERE status = 'open'`,
  // A bank line finds the transfers that it may name, with no scan of the month's.
  `CREATE INDEX payments_bare_reference
    ON payments ((replace(replace(replace(referenceKey, '-', ''), '/', ''), '.', '')), transferDate)
    WHERE referenceKey IS NOT NULL`,
  {
    sqlite: [
      `CREATE INDEX receipts_history ON receipts (payerId, paymentId, id, lines, voidedAt)
        WHERE voidedAt IS NULL`,
      `DROP INDEX payments_customer`,
      `CREATE INDEX payments_customer ON payments (customerId, createdAt, id, ${SUMMARY}, reviewedAt,
        approvedOn, branchId, claimedAmount, transferDate, bankReference, receiptPhotoKey, processorRef,
        reviewedBy)`,
      `DROP INDEX payments_unsettled`,
      `CREATE INDEX payments_unsettled ON payments (customerId, createdAt, id, ${SUMMARY})
        WHERE status = 'pending' OR status = 'processing'`,
    ],
  },
];
