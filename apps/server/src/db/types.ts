import type { Kysely, Transaction } from 'kysely';
import type { CardTables } from './tables/cards';
import type { CoreTables, Flag } from './tables/core';
import type { StatementTables } from './tables/statements';

export interface Tables extends CoreTables, CardTables, StatementTables {}

export type Engine = 'sqlite' | 'postgres';

/** The database, or a transaction on it. Inside a transaction, use only the transaction. */
export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

export function flag(value: boolean): Flag;
export function flag(value: boolean | undefined): Flag | undefined;
export function flag(value: boolean | undefined): Flag | undefined {
  if (value === undefined) return undefined;
  return value ? 1 : 0;
}
