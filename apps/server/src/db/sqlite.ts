import Database from 'better-sqlite3';
import { type Dialect, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { SharedFileDriver } from './sqlite-driver';

/** SQLite can roll back schema changes, though Kysely's adapter says that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // WAL's default, NORMAL, can lose acknowledged commits in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Otherwise each insert of many rows writes its undo log to a temporary file.
  database.pragma('temp_store = MEMORY');
  // The system's own cache holds the file too, and shares it between processes.
  database.pragma('cache_size = -2000');
  return {
    createDriver: () => new SharedFileDriver(database),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
