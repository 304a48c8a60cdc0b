import type { PaymentDetail } from '@portal/contract';
import type { IconName } from '../../../components/icon';
import { shownPaymentStatus } from '../../../components/status-pills';
import type { Tone } from '../../../theme/palette';

export const OUTCOME_LOOKS = {
  pending: { icon: 'clock', tone: 'warning' },
  processing: { icon: 'credit-card', tone: 'brand' },
  cancelling: { icon: 'slash', tone: 'brand' },
  approved: { icon: 'check', tone: 'good' },
  rejected: { icon: 'x', tone: 'bad' },
  failed: { icon: 'x', tone: 'bad' },
  cancelled: { icon: 'slash', tone: 'quiet' },
  reversed: { icon: 'rotate-ccw', tone: 'quiet' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

export type Outcome = keyof typeof OUTCOME_LOOKS;

/** A payment's status as its customer would put it: leaving a checkout is not a failure. */
export function outcomeOf(payment: PaymentDetail): Outcome {
  const { failureReason, events } = payment;
  const status = shownPaymentStatus(payment);
  if (status === 'failed' && (failureReason === 'cancelled' || failureReason === 'abandoned'))
    return 'cancelled';
  if (status === 'processing' && events.some(({ kind }) => kind === 'cancel_requested'))
    return 'cancelling';
  return status;
}
