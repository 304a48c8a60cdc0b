import type { Day, InvoiceSummary } from '@portal/contract';
import type { Reader } from '../../i18n/reader';

type Charge = Pick<InvoiceSummary, 'kind' | 'description' | 'periodStart' | 'periodEnd'>;

export function wordDays(reader: Reader, first: Day | null, last: Day | null): string | null {
  return first && last && `${reader.day(first)} – ${reader.day(last)}`;
}

/** What an invoice charges for, and a line with `detail` and its days of service. */
export function wordCharge(
  reader: Reader,
  { kind, description, periodStart, periodEnd }: Charge,
  detail: string | null,
): { title: string; note: string } {
  return {
    title: description ?? reader.words.documents.kinds[kind],
    note: joinFacts([detail, wordDays(reader, periodStart, periodEnd)]),
  };
}

/** Facts on one line. One in Arabic is isolated, or it would pull the next one's digits to its left. */
export function joinFacts(facts: (string | null | undefined | false)[]): string {
  return facts
    .flatMap(fact => fact || [])
    .map(fact => (/\p{sc=Arabic}/u.test(fact) ? `\u2068${fact}\u2069` : fact))
    .join(' · ');
}
