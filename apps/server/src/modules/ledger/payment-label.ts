import type { PaymentLabel } from '@portal/contract';
import { sql } from 'kysely';

/** How a payment reads on every screen, in every export and filter. */
export const PAYMENT_LABEL = sql<PaymentLabel>`(case
  when payments."reversedAt" is not null then 'reversed'
  when payments.status = 'failed' and payments."failureReason" in ('cancelled', 'abandoned') then 'cancelled'
  else payments.status end)`;
