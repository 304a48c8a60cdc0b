import type { Engine, Trx } from './types';

/**
 * One step of a migration: a statement for both engines, statements for each where they differ,
 * or code. Code must not use the modules, which follow the latest schema.
 */
export type Step = string | Partial<Record<Engine, string[]>> | ((trx: Trx) => Promise<void>);

/** Rewrites the words of a statement, and leaves whatever stands in quotes as it is. */
function rewriteWords(statement: string, rewrite: (word: string) => string): string {
  return statement.replace(/'[^']*'|"[^"]*"|(\w+)/g, (all, word?: string) =>
    word ? rewrite(word) : all,
  );
}

const POSTGRES_TYPES = new Map([
  ['TEXT', 'TEXT COLLATE "C"'],
  ['INTEGER', 'BIGINT'],
]);

/**
 * Statements are written once, with TEXT and INTEGER columns and camelCase names.
 * On PostgreSQL, text sorts by its bytes as it does on SQLite, and integers have 64 bits.
 * WITHOUT ROWID makes SQLite keep a table's rows in key order, and means nothing on PostgreSQL.
 */
export function forEngine(statement: string, engine: Engine): string {
  const quoted = rewriteWords(statement, word => (/^[a-z]+[A-Z]/.test(word) ? `"${word}"` : word));
  if (engine === 'sqlite') {
    return quoted.replace(
      /^(CREATE TABLE[^]*\))( WITHOUT ROWID)?$/,
      (_all, table, clustered) => `${table} STRICT${clustered ? `,${clustered}` : ''}`,
    );
  }
  return rewriteWords(
    quoted.replace(/ WITHOUT ROWID$/, ''),
    word => POSTGRES_TYPES.get(word) ?? word,
  );
}
