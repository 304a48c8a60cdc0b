import { type Instant, toInstant } from '@portal/contract';

/** The one source of business time. Only a sandbox ever holds it. */
export class Clock {
  heldAt: Instant | null = null;

  now(): Instant {
    return this.heldAt ?? toInstant(Date.now());
  }
}

export function minutesAfter(instant: Instant, minutes: number): Instant {
  return toInstant(Date.parse(instant) + minutes * 60_000);
}

export function secondsUntil(later: Instant, now: Instant): number {
  return Math.ceil((Date.parse(later) - Date.parse(now)) / 1000);
}

/**
 * The latest that something lasting `minutes` can end, with a minute for servers that disagree.
 * A later end was set by a clock that has since gone back, and binds nobody.
 */
export function latestEnd(now: Instant, minutes: number): Instant {
  return minutesAfter(now, minutes + 1);
}
