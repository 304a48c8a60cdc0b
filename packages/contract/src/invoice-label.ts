import type { InvoiceStatus, InvoiceSummary } from './schemas/invoices';

/** How an invoice reads, on screen and on paper. */
export function invoiceLabel(
  invoice: Pick<InvoiceSummary, 'status' | 'amount' | 'remaining'>,
): InvoiceStatus | 'partPaid' {
  const { status, amount, remaining } = invoice;
  return status === 'open' && remaining < amount ? 'partPaid' : status;
}
