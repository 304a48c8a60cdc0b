import { addDays, type Day, MATCHING } from '@portal/contract';
import { LRUCache } from 'lru-cache';

/** How many days after a transfer its deposit may be dated, the likeliest first. */
const OFFSETS = Array.from(
  { length: MATCHING.daysBefore + 1 + MATCHING.daysAfter },
  (_, index) => index - MATCHING.daysBefore,
).sort((one, other) => Math.abs(one) - Math.abs(other) || other - one);

/** Thousands of transfers share a few days. */
const depositDaysOf = new LRUCache<Day, Day[]>({
  max: 400,
  memoMethod: transferDate => OFFSETS.map(offset => addDays(transferDate, offset)),
});

/** The days on which a transfer's deposit may be dated, the likeliest first. */
export function depositDays(transferDate: Day): readonly Day[] {
  return depositDaysOf.memo(transferDate);
}

/** The days on which a deposit's transfer may have been made. */
export function transferDays(depositDay: Day): Day[] {
  return OFFSETS.map(offset => addDays(depositDay, -offset));
}
