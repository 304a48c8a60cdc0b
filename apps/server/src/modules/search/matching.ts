import { type Expression, sql, type SqlBool } from 'kysely';
import type { Db } from '../../db/types';
import { wordsOf } from '../../search-terms';
import type { Scope } from '../caller';
import { searchByNumber, typedPhone } from './by-number';
import { searchByWords } from './by-words';

const MOST_WORDS = 8;

/** The condition on `customers` for what staff typed into the search. */
export async function matching(db: Db, scope: Scope, search: string): Promise<Expression<SqlBool>> {
  const phone = typedPhone(search);
  const words = phone ? [phone] : wordsOf(search).slice(0, MOST_WORDS);
  // Signs alone are no word, and can still be part of a name.
  if (words.length === 0)
    return sql`"searchText" like ${`%${search.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
  const { matches, among } = await searchByWords(db, words);
  const numbered = await searchByNumber(db, scope, search);
  if (numbered.length === 0) return among ? sql`id in (${among}) and ${matches}` : matches;
  const ids = sql.join(numbered);
  const either = sql<SqlBool>`(${matches} or id in (${ids}))`;
  if (!among) return either;
  return sql`id in (${among} union all select id from customers where id in (${ids})) and ${either}`;
}
