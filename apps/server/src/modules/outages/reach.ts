import type { Instant, OutageNews } from '@portal/contract';
import { fold } from '../../fold';

/** Sectors are typed by hand, so they match whatever their case, accents and spacing. */
export function reaches(
  { sector }: { sector: string | null },
  customerSector: string | null,
): boolean {
  return sector === null || fold(sector) === fold(customerSector ?? '');
}

/** The outage that began last, or else the planned work that begins first. */
export function mostPressing(outages: OutageNews[], now: Instant): OutageNews | null {
  const inOrder = outages.toSorted((a, b) => (a.startsAt + a.id < b.startsAt + b.id ? -1 : 1));
  return inOrder.findLast(outage => outage.startsAt <= now) ?? inOrder[0] ?? null;
}
