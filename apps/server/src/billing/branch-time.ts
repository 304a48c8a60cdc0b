import { type Day, dayAt, type Instant } from '@portal/contract';
import { IANAZone } from 'luxon';

export interface BranchTime {
  today: Day;
  hour: number;
  utcOffsetMinutes: number;
}

const MINUTE = 60_000;

/** Asking `Intl` for an offset is slow, and an offset never changes within a minute. */
const offsets = new Map<string, { minute: number; offset: number }>();

export function branchTime(now: Instant, timezone: string): BranchTime {
  const time = Date.parse(now);
  const minute = Math.floor(time / MINUTE);
  let known = offsets.get(timezone);
  if (known?.minute !== minute) {
    known = { minute, offset: IANAZone.create(timezone).offset(time) };
    offsets.set(timezone, known);
  }
  return {
    today: dayAt(time, known.offset),
    hour: new Date(time + known.offset * MINUTE).getUTCHours(),
    utcOffsetMinutes: known.offset,
  };
}
