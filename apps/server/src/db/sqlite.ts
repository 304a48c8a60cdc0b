import Database from 'better-sqlite3';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type SqliteStatement,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** Takes the write lock at once, so that what a transaction has read cannot change under it. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** SQLite can roll back schema changes, though Kysely's adapter says that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const connection = new Database(file, { timeout: 10_000 });
  connection.pragma('journal_mode = WAL');
  // WAL's default, NORMAL, can lose acknowledged commits in a power cut.
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');

  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: text => connection.prepare(text) as SqliteStatement,
  });
  const config = {
    database: { prepare: (text: string) => statements.memo(text), close: () => connection.close() },
  };
  const standard = new SqliteDialect(config);
  return {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => standard.createQueryCompiler(),
    createIntrospector: db => standard.createIntrospector(db),
  };
}
