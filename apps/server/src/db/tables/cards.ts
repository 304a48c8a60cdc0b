import type { CardAlertKind, Instant } from '@portal/contract';

/** The portal's side of a checkout. Its payment's id is the reference that the processor knows. */
export interface CheckoutRow {
  paymentId: string;
  /** The `CheckoutRequest` as JSON, so that a repeated start sends the very same content. */
  request: string;
  cancelReason: 'cancelled' | 'abandoned' | null;
  cancelRequestedAt: Instant | null;
  /** When the sweep next asks the processor. Null once there is nothing more to learn. */
  nextCheckAt: Instant | null;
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

export interface CardTables {
  card_checkouts: CheckoutRow;
  /** An invoice's one processing card payment. The row goes when the payment is decided. */
  card_holds: { invoiceId: string; paymentId: string };
  /** The one payment that records each capture. */
  card_captures: { captureId: string; paymentId: string };
  card_alerts: CardAlertRow;
  stand_in_checkouts: StandInRow;
}
