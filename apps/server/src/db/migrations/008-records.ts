import type { Step } from '../steps';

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

export const records: Step[] = [...auditLog];
