import type {
  CardFailure,
  Day,
  Instant,
  PaymentEventKind,
  PaymentMethod,
  PaymentStatus,
} from '@portal/contract';

export interface PaymentRow {
  id: string;
  customerId: string;
  branchId: string;
  method: PaymentMethod;
  status: PaymentStatus;
  amount: number;
  claimedAmount: number;
  currency: string;
  currencyDigits: number;
  transferDate: Day | null;
  bankReference: string | null;
  /** The reference without case or spacing. */
  referenceKey: string | null;
  receiptPhotoKey: string | null;
  photoHash: string | null;
  processorRef: string | null;
  checkoutUrl: string | null;
  failureReason: CardFailure | null;
  rejectionReason: string | null;
  adjustmentReason: string | null;
  idempotencyKey: string | null;
  requestHash: string | null;
  /** The member of staff who entered it. Null for a customer's own. */
  recordedBy: string | null;
  /** The day on which cash or a terminal's slip was taken. With no `transferDate`, no bank line matches it. */
  paidOn: Day | null;
  /** Shared by the parts of one payment for several customers. */
  splitId: string | null;
  /** The reversed payment, made to the wrong customer, that this one replaces. */
  movedFrom: string | null;
  /** Who approved it, or took the money. */
  reviewedBy: string | null;
  reviewedAt: Instant | null;
  approvedOn: Day | null;
  reversedAt: Instant | null;
  reversedOn: Day | null;
  reversalReason: string | null;
  createdOn: Day;
  createdAt: Instant;
}

export interface PaymentEventRow {
  id: string;
  paymentId: string;
  position: number;
  kind: PaymentEventKind;
  note: string | null;
  at: Instant;
}

export interface ReceiptRow {
  id: string;
  paymentId: string;
  /** The payment's customer. */
  payerId: string;
  branchId: string;
  sequence: number;
  number: string;
  verificationCode: string;
  customerName: string;
  /** An `Issuer` as JSON. */
  issuer: string;
  /** `ReceiptLine[]` as JSON: what the payment had paid when the receipt was issued. */
  lines: string;
  issuedAt: Instant;
  issuedOn: Day;
  voidedAt: Instant | null;
  voidReason: string | null;
}

export interface PaymentTables {
  payments: PaymentRow;
  /** The invoices that the payer chose. What each received is in `allocations`. */
  payment_invoices: { paymentId: string; invoiceId: string };
  payment_events: PaymentEventRow;
  receipts: ReceiptRow;
}
