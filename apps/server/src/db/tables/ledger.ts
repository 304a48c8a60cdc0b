import type { CreditSource, Currency, Day, Instant, PaymentMethod } from '@portal/contract';

/** A movement of money. Its days are the branch's. A mistaken one is cancelled, never deleted. */
interface Entry extends Currency {
  id: string;
  customerId: string;
  branchId: string;
  amount: number;
  createdBy: string | null;
  createdAt: Instant;
  createdOn: Day;
  cancelledAt: Instant | null;
  cancelledOn: Day | null;
  cancelReason: string | null;
}

/** Money in a customer's favour. An approved payment's credit has that payment's id. */
export interface CreditRow extends Entry {
  source: CreditSource;
  paymentId: string | null;
  unspent: number;
  reason: string | null;
  /** For unused days: the invoice that billed them, and the days. */
  invoiceId: string | null;
  periodStart: Day | null;
  periodEnd: Day | null;
  /** Shared by credit that was given to many at once. */
  batchId: string | null;
}

export interface AllocationRow {
  id: string;
  customerId: string;
  creditId: string;
  invoiceId: string;
  appliedAmount: number;
  createdAt: Instant;
  undoneAt: Instant | null;
}

export interface RefundRow extends Entry {
  method: PaymentMethod;
  /** The payment that it goes back to, if it names one. */
  paymentId: string | null;
  reason: string;
}

export interface RefundDrawRow {
  id: string;
  refundId: string;
  creditId: string;
  amount: number;
  undoneAt: Instant | null;
}

export interface LedgerTables {
  credits: CreditRow;
  allocations: AllocationRow;
  refunds: RefundRow;
  refund_draws: RefundDrawRow;
}
