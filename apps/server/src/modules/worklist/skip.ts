import type { Listed, SkipReason, StatusCause, WorklistRow } from '@portal/contract';
import type { CustomerRow } from '../../db/tables/customers';

export interface Intent {
  serviceStatus: CustomerRow['serviceStatus'];
  statusCause: StatusCause;
}

/** Why a customer is left out of a change to many, given how they stand now and how they were listed. */
export function skipReasonOf(
  intent: Intent,
  now: WorklistRow & Pick<CustomerRow, 'statusCause'>,
  listed: Listed | undefined,
): SkipReason | null {
  if (now.serviceStatus === intent.serviceStatus) return 'unchanged';
  if (listed && listed.serviceStatus !== now.serviceStatus) return 'changed';
  if (intent.serviceStatus === 'active') {
    if (!listed) return null;
    if (now.statusCause !== 'unpaid') return 'changed';
    return now.arrears > listed.arrears ? 'owes' : null;
  }
  if (now.serviceStatus === 'cut_off') return 'cut_off';
  if (intent.statusCause !== 'unpaid') return null;
  if (now.arrears === 0 || (listed && now.arrears < listed.arrears)) return 'paid';
  for (const hold of now.holds)
    if (hold !== 'tiny_debt' && !listed?.holds.includes(hold)) return hold;
  return null;
}
