// AsyncStorage's native side over real SQLite, so that the library's own JavaScript runs above it.
import Database from 'libsql';

const databases = new Map();

export function sqlite(name) {
  if (!databases.has(name)) {
    const database = new Database(':memory:');
    database.exec('CREATE TABLE entries (key TEXT PRIMARY KEY NOT NULL, value TEXT)');
    databases.set(name, database);
  }
  return databases.get(name);
}

/** As on a new phone, to which the system has restored only the documents folder. */
export function eraseDatabases() {
  for (const database of databases.values()) database.close();
  databases.clear();
}

export const rowsOf = (name) => sqlite(name).prepare('SELECT key, value FROM entries').all();

const native =
  (job) =>
  async (name, ...rest) => {
    try {
      return job(sqlite(name), ...rest);
    } catch ({ message }) {
      throw { code: 'AsyncStorageError', message, userInfo: { type: 'SqliteException' } };
    }
  };
const within = (keys) => `WHERE key IN (${keys.map(() => '?').join()})`;

export const nativeStorage = {
  getValues: native((db, keys) =>
    db.prepare(`SELECT key, value FROM entries ${within(keys)}`).all(keys),
  ),
  getKeys: native((db) => db.prepare('SELECT key FROM entries').pluck().all()),
  removeValues: native((db, keys) => db.prepare(`DELETE FROM entries ${within(keys)}`).run(keys)),
  setValues: native((db, entries) =>
    db
      .prepare(`INSERT OR REPLACE INTO entries VALUES ${entries.map(() => '(?, ?)').join()}`)
      .run(entries.flatMap(({ key, value }) => [key, value])),
  ),
};
