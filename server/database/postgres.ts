import { type Dialect, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types } from 'pg';

import { logFault } from '../log';

export function postgresDialect(connectionString: string): Dialect {
  const numbers = new TypeOverrides();
  numbers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: numbers,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
  });
  // Unheard, the loss of a connection would end the process. One in use fails its own query.
  pool.on('error', (error) => logFault('A database connection', error));
  pool.on('connect', (client) => client.on('error', () => {}));
  return new PostgresDialect({ pool });
}
