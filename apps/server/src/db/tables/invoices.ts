import type { Day, Instant, InvoiceKind, InvoiceStatus } from '@portal/contract';

export interface InvoiceRow {
  id: string;
  customerId: string;
  branchId: string;
  sequence: number;
  number: string;
  kind: InvoiceKind;
  description: string | null;
  periodStart: Day | null;
  periodEnd: Day | null;
  amount: number;
  remaining: number;
  currency: string;
  currencyDigits: number;
  dueDate: Day;
  status: InvoiceStatus;
  customerName: string;
  planName: string | null;
  /** An `Issuer` as JSON. */
  issuer: string;
  issuedAt: Instant;
  issuedOn: Day;
  /** The period's days from this one on were credited, and count as not billed. */
  creditedFrom: Day | null;
  voidedAt: Instant | null;
  voidedOn: Day | null;
  voidReason: string | null;
}

export interface InvoiceTables {
  invoices: InvoiceRow;
  /** Days that the cycle steps over, though no invoice covers them. */
  waived_periods: { id: string; customerId: string; periodStart: Day; periodEnd: Day };
}
