import { type Instant, LIMITS, LOCKED_UNTIL_RESET } from '@portal/contract';
import { latestEnd } from '../../adapters/clock';

/** The end of a lock on signing in, or null if it is over. */
export function runningLock(lockedUntil: Instant | null, now: Instant): Instant | null {
  if (lockedUntil === null || lockedUntil === LOCKED_UNTIL_RESET) return lockedUntil;
  return lockedUntil > now && lockedUntil <= latestEnd(now, LIMITS.lockMinutes)
    ? lockedUntil
    : null;
}
