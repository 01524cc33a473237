import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';

import { Kysely } from 'kysely';

import type { Settings } from '../settings';
import { migrate } from './migrations';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

/** Makes the file if it is missing, for its owner's eyes only. */
function touch(file: string): void {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  closeSync(openSync(file, 'a', 0o600));
}

export async function openDatabase({ databaseUrl, databaseFile }: Settings): Promise<Database> {
  if (!databaseUrl) touch(databaseFile);
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(databaseFile);
  const db = new Kysely<Tables>({ dialect });
  await migrate(db, Boolean(databaseUrl));
  return db;
}
