import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../db/types';
import { phoneDigits, wholePhone } from '../../search-terms';
import { inScope, type Scope } from '../caller';
import { referenceKeyOf } from '../payments/reference-key';

/** `N-001042`, `N-1042`, `n001042` or `001042`, with an R before the figures for a receipt. */
const DOCUMENT = /^(?:([A-Z]\d*)[ -]+(R?)(\d{1,9})|([A-Z]\d*?)(R?)(\d{6})|(0\d{5}))$/;

const SHORTEST_PHONE = 7;
/** How many digits a country code and an area code may add before a stored number. */
const LONGEST_PREFIX = 5;
/** A reference such as "rent" may stand on thousands of payments. */
const PAYMENTS_READ = 500;

/** The digits of a search that is written as a phone number. */
export function typedPhone(search: string): string | null {
  const digits = phoneDigits(search);
  return /^[\d\s+()./-]+$/.test(search) && digits.length >= SHORTEST_PHONE ? digits : null;
}

function byReference(scope: Scope, search: string): RawBuilder<unknown> {
  const spellings = [search, search.replaceAll('-', ''), search.replaceAll(' ', '-')];
  return sql`select "customerId" from (
    select "customerId" from payments
    where "referenceKey" in (${sql.join(spellings.map(referenceKeyOf))}) and ${inScope(scope, 'branchId')}
    limit ${sql.lit(PAYMENTS_READ)}
  ) as quoted`;
}

function byDocument(scope: Scope, search: string): RawBuilder<unknown> | null {
  const parts = DOCUMENT.exec(search.toUpperCase());
  if (!parts) return null;
  const [prefix, receipt] = [parts[1] ?? parts[4], parts[2] || parts[5]];
  const documents = receipt
    ? sql`receipts as document join payments on payments.id = "paymentId"`
    : sql`invoices as document`;
  return sql`select "customerId" from ${documents} join branches on branches.id = document."branchId"
    where sequence = ${Number(parts[3] ?? parts[6] ?? parts[7])} and ${inScope(scope, 'branches.id')}
    ${prefix ? sql`and "numberPrefix" = ${prefix}` : sql``}`;
}

function byShorterPhone(search: string): RawBuilder<unknown> | null {
  const digits = typedPhone(search);
  if (!digits) return null;
  const endings = Array.from({ length: LONGEST_PREFIX + 1 }, (_, from) => digits.slice(from));
  const terms = endings.filter(ending => ending.length >= SHORTEST_PHONE).map(wholePhone);
  return sql`select "customerId" from search_terms where term in (${sql.join(terms)})`;
}

/** The customers with this bank reference, invoice or receipt, or whose phone lacks the prefix typed. */
export async function searchByNumber(db: Db, scope: Scope, search: string): Promise<string[]> {
  const lookups = [byReference(scope, search), byDocument(scope, search), byShorterPhone(search)];
  const query = sql<{ customerId: string }>`${sql.join(lookups.filter(Boolean), sql` union all `)}`;
  return [...new Set((await query.execute(db)).rows.map(row => row.customerId))];
}
