// npm run backup [-- file]. Safe while the server runs.
import { execFileSync } from 'node:child_process';
import { closeSync, existsSync, fsyncSync, mkdirSync, openSync, renameSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

import { runCommand } from './command';
import { openSqlite } from './database/sqlite';

function copySqlite(databaseFile: string, file: string): void {
  if (!existsSync(databaseFile)) throw new Error(`There is no database at ${databaseFile}.`);
  const connection = openSqlite(databaseFile);
  connection.prepare('vacuum into ?').run([file]);
  connection.close();
}

function dumpPostgres(databaseUrl: string, file: string): void {
  // Other users of the machine can read a command's arguments.
  const url = new URL(databaseUrl);
  const secret = url.password ? { PGPASSWORD: decodeURIComponent(url.password) } : {};
  url.password = '';
  execFileSync('pg_dump', ['--format=custom', `--file=${file}`, `--dbname=${url}`], {
    env: { ...process.env, ...secret },
    stdio: 'inherit',
  });
}

void runCommand('No backup was made', async ({ databaseUrl, databaseFile }) => {
  const name = `${new Date().toISOString().replace(/:|\.\d+/g, '')}.${databaseUrl ? 'dump' : 'db'}`;
  const file = resolve(process.argv[2] ?? join(dirname(databaseFile), 'backups', name));
  if (existsSync(file)) throw new Error(`${file} already exists.`);

  // Only a complete copy gets the name.
  const partial = `${file}.${process.pid}.partial`;
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const handle = openSync(partial, 'wx', 0o600);
  try {
    if (databaseUrl) dumpPostgres(databaseUrl, partial);
    else copySqlite(databaseFile, partial);
    fsyncSync(handle);
    closeSync(handle);
    renameSync(partial, file);
  } finally {
    rmSync(partial, { force: true });
  }
  console.log(file);
});
