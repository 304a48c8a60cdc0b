import { type BillingChange, type Home, LIMITS } from '@portal/contract';
import { priceAhead } from '../../../components/months-picker';
import { openAmong, remainingOn } from '../amounts';

export interface Figures {
  home: Home;
  ahead: BillingChange | undefined;
}

/** What the customer has chosen. Whatever is left out takes its usual value. */
export interface Choice {
  invoiceIds?: string[];
  months?: number;
}

interface Order {
  invoiceIds: string[];
  /** Months come after every debt, so none are offered while an invoice is left out. */
  ahead: BillingChange | undefined;
  months: number;
  aheadPrice: number;
  /** The customer's credit, as far as it goes towards those months. */
  credit: number;
  total: number;
}

/** The fewest months that leave something to pay. */
function firstUncovered(ahead: BillingChange | undefined, credit: number): number {
  const charges = ahead?.charges ?? [];
  const index = charges.findIndex((_charge, at) => priceAhead(ahead, at + 1) > credit);
  return index === -1 ? charges.length : index + 1;
}

/** What the sheet shows. The server works the amount out again when the payment starts. */
export function orderOf({ home, ahead: coming }: Figures, choice: Choice): Order {
  const { openInvoices, balance } = home;
  const invoices = choice.invoiceIds
    ? openAmong(home, choice.invoiceIds)
    : openInvoices.slice(0, LIMITS.invoicesPerPayment);
  const ahead = invoices.length === openInvoices.length ? coming : undefined;
  const held = Math.max(0, -balance);
  const usual = openInvoices.length ? 0 : firstUncovered(ahead, held);
  const months = Math.min(choice.months || usual, ahead?.charges.length ?? 0);
  const aheadPrice = priceAhead(ahead, months);
  const credit = Math.min(held, aheadPrice);
  const total = remainingOn(invoices) + aheadPrice - credit;
  return { invoiceIds: invoices.map(({ id }) => id), ahead, months, aheadPrice, credit, total };
}
