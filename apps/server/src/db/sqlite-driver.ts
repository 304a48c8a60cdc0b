import { setTimeout } from 'node:timers/promises';
import type { Database, Statement } from 'better-sqlite3';
import { CompiledQuery, type DatabaseConnection, type Driver, type QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

const LOCK_WAIT_MS = 15_000;

/** Takes the write lock at once, so that what a transaction has read cannot change under it. */
const BEGIN = CompiledQuery.raw('begin immediate');
const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

type Runner = (parameters: readonly unknown[]) => QueryResult<unknown>;

/** Rows are read as arrays, since the addon builds objects more slowly than JavaScript does. */
function runnerOf(statement: Statement): Runner {
  if (!statement.reader) {
    return parameters => ({ rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) });
  }
  const names = statement.columns().map(column => column.name);
  const blank: Record<string, unknown> = Object.fromEntries(names.map(name => [name, null]));
  const toRow = (values: unknown[]): object => {
    const row = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  statement.raw();
  return parameters => ({ rows: (statement.all(parameters) as unknown[][]).map(toRow) });
}

/**
 * One connection to a file that other processes write too. Kysely's own driver prepares every
 * statement anew, and lets SQLite sleep while it waits for a lock, which stalls every request.
 */
export class SharedFileDriver implements Driver, DatabaseConnection {
  private readonly statements: LRUCache<string, Runner>;
  private readonly waiting: (() => void)[] = [];
  private taken = false;

  constructor(private readonly database: Database) {
    database.pragma('busy_timeout = 0');
    this.statements = new LRUCache({
      max: 300,
      memoMethod: text => runnerOf(database.prepare(text)),
    });
  }

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    if (this.taken) await new Promise<void>(resume => this.waiting.push(resume));
    this.taken = true;
    return this;
  }

  async releaseConnection(): Promise<void> {
    const next = this.waiting.shift();
    if (next) next();
    else this.taken = false;
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(BEGIN);
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(COMMIT);
  }

  /** After some errors, such as a full disk, SQLite has already rolled back. */
  async rollbackTransaction(): Promise<void> {
    if (this.database.inTransaction) await this.executeQuery(ROLLBACK);
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    for (let deadline: number | undefined; ;) {
      try {
        return this.run(query);
      } catch (error) {
        deadline ??= performance.now() + LOCK_WAIT_MS;
        const busy = (error as { code?: string }).code?.startsWith('SQLITE_BUSY');
        if (!busy || this.database.inTransaction || performance.now() > deadline) throw error;
      }
      // Another process is writing. This one's other requests use the connection meanwhile.
      await this.releaseConnection();
      await setTimeout(2);
      await this.acquireConnection();
    }
  }

  streamQuery(): never {
    throw new Error('Read in pages: a stream would hold the one connection.');
  }

  async destroy(): Promise<void> {
    this.database.close();
  }

  private run<Row>({ sql, parameters }: CompiledQuery): QueryResult<Row> {
    // A prepared `select *` remembers its columns, which a migration may change.
    if (/^(alter|drop) /i.test(sql)) this.statements.clear();
    return this.statements.memo(sql)(parameters) as QueryResult<Row>;
  }
}
