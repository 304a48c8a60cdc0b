import Database from 'better-sqlite3';
import {
  type Dialect,
  type LimitNode,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  ValueNode,
} from 'kysely';
import { SharedFileDriver } from './sqlite-driver';

/** SQLite can roll back schema changes, though Kysely's adapter says that it cannot. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** SQLite plans for the value of a bare `limit ?`, and so compiles its statement again at every run. */
class PlanOnceCompiler extends SqliteQueryCompiler {
  protected override visitLimit(node: LimitNode): void {
    super.visitLimit(node);
    if (ValueNode.is(node.limit) && !node.limit.immediate) this.append(' + 0');
  }
}

/**
 * From 2 to 8 MB. The system's own cache holds the file too, and shares it between processes, so
 * this one needs room only for the top of each index and for one transaction's pages.
 */
function cachedPages(database: Database.Database): number {
  const pages = Number(database.pragma('page_count', { simple: true }));
  return Math.min(2000, Math.max(500, Math.round(pages / 64)));
}

export function sqliteDialect(file: string): Dialect {
  const database = new Database(file);
  database.pragma('journal_mode = WAL');
  // WAL's default, NORMAL, can lose acknowledged commits in a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Otherwise each insert of many rows writes its undo log to a temporary file.
  database.pragma('temp_store = MEMORY');
  database.pragma(`cache_size = ${cachedPages(database)}`);
  return {
    createDriver: () => new SharedFileDriver(database),
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new PlanOnceCompiler(),
    createIntrospector: db => new SqliteIntrospector(db),
  };
}
