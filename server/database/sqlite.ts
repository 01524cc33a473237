import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import Libsql from 'libsql';

// With no write-ahead log, the one file is the whole database, and keeps no old copy of a deleted
// record. `extra` also syncs the removal of the journal, which is the moment of commit.
const PRAGMAS = [
  'busy_timeout = 30000',
  'journal_mode = delete',
  'synchronous = extra',
  'secure_delete = on',
  'foreign_keys = on',
  'cache_size = -32000',
];

export function openSqlite(file: string): Libsql.Database {
  const connection = new Libsql(file);
  for (const pragma of PRAGMAS) connection.exec(`pragma ${pragma}`);
  return connection;
}

/** Takes the write lock first, so that a transaction waits for a backup and does not fail. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Makes each migration all or nothing. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export function sqliteDialect(file: string): Dialect {
  const config = { database: openSqlite(file) as unknown as SqliteDatabase };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new ImmediateDriver(config),
    createAdapter: () => new TransactionalAdapter(),
  });
}
