import type { PaymentDetail } from '@portal/contract';
import type { IconName } from '../../../components/icon';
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

export function outcomeOf({ label, events }: PaymentDetail): Outcome {
  const cancelling = events.some(({ kind }) => kind === 'cancel_requested');
  return label === 'processing' && cancelling ? 'cancelling' : label;
}
