import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Db } from '../../db/types';
import { SHORTEST_TERM, termOf } from '../../search-terms';

/** With so few entries, reading each customer costs less than consulting a second word. */
const FEW = 30;
/** With more, walking the customers in order of name fills a page sooner. */
const MANY = 500;
/** Counting stops here, and a word this common narrows nothing. */
const COMMON = 3000;

const LAST_CHARACTER = '\u{10ffff}';

export interface WordSearch {
  /** True of a customer who has every word. */
  matches: Expression<SqlBool>;
  /** Selects the ids of a few customers, among whom is every match. Null when the words are too common. */
  among: RawBuilder<unknown> | null;
}

function entriesOf(word: string): RawBuilder<unknown> {
  const term = termOf(word);
  return sql`select "customerId" from search_terms where term >= ${term} and term < ${term + LAST_CHARACTER}`;
}

async function narrowest(db: Db, words: string[]): Promise<WordSearch['among']> {
  if (words.length === 0) return null;
  const counts = words.map(
    (word, at) =>
      sql`(select count(*) from (${entriesOf(word)} limit ${sql.lit(COMMON)}) as entries) as ${sql.id(`n${at}`)}`,
  );
  const { rows } = await sql<Record<string, number>>`select ${sql.join(counts)}`.execute(db);
  const [rarest, next] = words
    .map((word, at) => ({ word, count: rows[0]?.[`n${at}`] ?? 0 }))
    .filter(({ count }) => count < COMMON)
    .sort((one, other) => one.count - other.count);
  if (!rarest) return null;
  if (rarest.count > FEW && next)
    return sql`${entriesOf(rarest.word)} intersect ${entriesOf(next.word)}`;
  return rarest.count <= MANY ? entriesOf(rarest.word) : null;
}

/** The words hold only letters and digits, so none is special to `like`. */
export async function searchByWords(db: Db, words: string[]): Promise<WordSearch> {
  const conditions = words.map(word => sql`"searchWords" like ${`%${word}%`}`);
  return {
    matches: sql`(${sql.join(conditions, sql` and `)})`,
    among: await narrowest(
      db,
      words.filter(word => [...word].length >= SHORTEST_TERM),
    ),
  };
}
