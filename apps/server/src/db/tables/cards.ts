import type { CardAlertKind, CardRefundStatus, Instant } from '@portal/contract';
import type { Flag } from './flag';

/** The portal's side of a checkout. Its payment's id is the reference that the processor knows. */
export interface CheckoutRow {
  paymentId: string;
  /** The `CheckoutRequest` as JSON, so that a repeated start sends the very same content. */
  request: string;
  cancelReason: 'cancelled' | 'abandoned' | null;
  cancelRequestedAt: Instant | null;
  /** When the sweep next asks the processor. Null once there is nothing more to learn. */
  nextCheckAt: Instant | null;
  /** Cancelled because its invoices were paid or voided in another way. */
  outdated: Flag;
  monthsAhead: number;
  /** Where the customer continues. The payment's `checkoutUrl` has it only while they may. */
  sheetUrl: string | null;
  /** An `EntryForm` as JSON, for a sheet that is entered by a posted form. */
  form: string | null;
  expiresAt: Instant | null;
  /** When the entry form was first handed to a browser. */
  enteredAt: Instant | null;
  /** What the adapter asked the portal to keep. */
  saved: string | null;
  /** A `PayerReturn` as JSON, kept until the adapter has dealt with it. */
  returned: string | null;
  /** Real time in milliseconds, until which one server is confirming that return. */
  confirmingUntil: number | null;
}

/** The one payment that records a capture, and what the processor last said of it. */
export interface CaptureRow {
  captureId: string;
  paymentId: string;
  /** The checkout that took it. Late money has a payment of its own, but no checkout. */
  checkoutId: string | null;
  refunded: number;
  chargedBack: number;
}

/** The processor's side of a row of `refunds`. */
export interface CardRefundRow {
  refundId: string;
  captureId: string;
  status: CardRefundStatus;
  /** The processor's refunded total that shows this refund to have been made. */
  provenBy: number;
  /** Set before the processor is asked, by the one try that may ask it. */
  sent: Flag;
}

export interface CardAlertRow {
  id: string;
  kind: CardAlertKind;
  /** The capture or payment that it is about. Each raises an alert of one kind only once. */
  subject: string;
  paymentId: string | null;
  processorRef: string | null;
  reportedAmount: number | null;
  reportedCurrency: string | null;
  createdAt: Instant;
  resolvedAt: Instant | null;
  resolution: string | null;
}

export interface StandInRow {
  reference: string;
  processorRef: string;
  amount: number;
  currency: string;
  currencyDigits: number;
  language: string;
  returnUrl: string;
  card: 'approve' | 'decline' | 'cancel' | null;
  /** Real time in milliseconds. Null while the sheet waits for a card. */
  decidesAt: number | null;
}

/** Something that befell a stand-in's checkout, or one of its captures, after its first card. */
export interface StandInEventRow {
  id: string;
  reference: string;
  kind: 'capture' | 'refund' | 'chargeback';
  captureId: string;
  amount: number;
}

export interface CardTables {
  card_checkouts: CheckoutRow;
  /** An invoice's one processing card payment. The row goes when the payment is decided. */
  card_holds: { invoiceId: string; paymentId: string };
  card_captures: CaptureRow;
  card_refunds: CardRefundRow;
  card_alerts: CardAlertRow;
  stand_in_checkouts: StandInRow;
  stand_in_events: StandInEventRow;
}
