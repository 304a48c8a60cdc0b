import { z } from 'zod';

export const paymentMethod = z.enum(['card', 'transfer', 'cash', 'terminal']);
export type PaymentMethod = z.output<typeof paymentMethod>;

export const paymentStatus = z.enum(['pending', 'processing', 'approved', 'rejected', 'failed']);
export type PaymentStatus = z.output<typeof paymentStatus>;

/** How a payment reads: its status, unless it was reversed or its checkout was left. */
export const paymentLabel = z.enum([...paymentStatus.options, 'reversed', 'cancelled']);
export type PaymentLabel = z.output<typeof paymentLabel>;

/** Why a card payment failed. The app words each one. */
export const cardFailure = z.enum([
  'declined',
  'insufficient_funds',
  'card_expired',
  'cancelled',
  'abandoned',
  'processor_error',
]);
export type CardFailure = z.output<typeof cardFailure>;

export const paymentEventKind = z.enum([
  'recorded',
  'checkout_started',
  'cancel_requested',
  'approved',
  'rejected',
  'failed',
  'receipt_issued',
  'receipt_voided',
  'reversed',
]);
export type PaymentEventKind = z.output<typeof paymentEventKind>;
