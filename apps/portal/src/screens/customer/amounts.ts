import type { Home, InvoiceSummary } from '@portal/contract';

export function remainingOn(invoices: InvoiceSummary[]): number {
  return invoices.reduce((sum, invoice) => sum + invoice.remaining, 0);
}

/** The open invoices among `ids`. One that was paid or voided after it was ticked drops out. */
export function openAmong(home: Home, ids: string[]): InvoiceSummary[] {
  return home.openInvoices.filter(invoice => ids.includes(invoice.id));
}

/** What the customer has paid that staff or the processor have yet to confirm. */
export function onItsWay(home: Home): number {
  return home.unsettledPayments.reduce((sum, payment) => sum + payment.amount, 0);
}

/** An undecided payment reserves nothing, so another one can cover the same debt again. Months being paid ahead add to that debt. */
export function wouldPayTwice(home: Home, amount: number, aheadPrice = 0): boolean {
  return onItsWay(home) > 0 && onItsWay(home) + amount > home.balance + aheadPrice;
}
