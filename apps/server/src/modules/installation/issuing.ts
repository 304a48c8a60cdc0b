import type { Instant, IssuingHold } from '@portal/contract';
import { secondsUntil } from '../../adapters/clock';
import type { InstallationRow } from '../../db/tables/installation';
import type { Db } from '../../db/types';
import { Refusal } from '../../refusal';
import { readInstallation } from './queries';

const DAY_SECONDS = 24 * 60 * 60;
const MOST_DAYS_AHEAD = 35;
const MOST_DAYS_BEHIND = 1;

/** A numbered document can't be taken back, so none is issued on a doubtful date or number. */
export function issuingHoldOf(installation: InstallationRow, now: Instant): IssuingHold | null {
  const { jobsRanAt, clockHeldAt, numbersInDoubt } = installation;
  if (jobsRanAt !== null && clockHeldAt === null) {
    const days = secondsUntil(now, jobsRanAt) / DAY_SECONDS;
    if (days > MOST_DAYS_AHEAD) return 'clock_ahead';
    if (days < -MOST_DAYS_BEHIND) return 'clock_behind';
  }
  return numbersInDoubt ? 'restored' : null;
}

export class IssuingPaused extends Refusal {
  constructor(hold: IssuingHold) {
    const cause = hold === 'restored' ? 'numbers' : 'date';
    super('unavailable', 'issuing_paused', words => words.operations.paused[cause]);
  }
}

export async function requireIssuing(db: Db, now: Instant): Promise<void> {
  const hold = issuingHoldOf(await readInstallation(db), now);
  if (hold) throw new IssuingPaused(hold);
}
