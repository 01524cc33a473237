import { type ColumnDefinitionBuilder, type Kysely, type Migration, Migrator, sql } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

const required: Column = (column) => column.notNull();
const key: Column = (column) => column.notNull().primaryKey();
const owner: Column = (column) =>
  column.notNull().references('accounts.user_id').onDelete('cascade');

async function accountsAndRecords({ schema }: Kysely<unknown>): Promise<void> {
  const steps = [
    schema
      .createTable('accounts')
      .addColumn('user_id', 'text', key)
      .addColumn('email', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('commit_number', 'bigint', required)
      .addColumn('commit_tag', 'text', required)
      .addColumn('records', 'bigint', required)
      .addColumn('bytes', 'bigint', required),
    schema
      .createTable('commits')
      .addColumn('user_id', 'text', owner)
      .addColumn('number', 'bigint', required)
      .addColumn('tag', 'text', required)
      .addPrimaryKeyConstraint('commits_key', ['user_id', 'number']),
    schema
      .createTable('records')
      .addColumn('user_id', 'text', owner)
      .addColumn('id', 'text', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('bytes', 'integer', required)
      .addColumn('receipts', 'text', required)
      .addColumn('body', 'text', required)
      .addPrimaryKeyConstraint('records_key', ['user_id', 'id']),
    schema.createIndex('records_order').on('records').columns(['user_id', 'seq']),
    schema
      .createTable('sessions')
      .addColumn('user_id', 'text', owner)
      .addColumn('token_hash', 'text', required)
      .addColumn('used_at', 'bigint', required)
      .addPrimaryKeyConstraint('sessions_key', ['user_id', 'token_hash']),
    schema
      .createTable('identities')
      .addColumn('name', 'text', key)
      .addColumn('user_id', 'text', owner),
    schema.createIndex('identities_owner').on('identities').column('user_id'),
    schema.createTable('deleted_accounts').addColumn('user_id_hash', 'text', key),
    schema
      .createTable('codes')
      .addColumn('email_hash', 'text', key)
      .addColumn('code_hash', 'text', required)
      .addColumn('tries', 'integer', required)
      .addColumn('expires_at', 'bigint', required),
    schema
      .createTable('limits')
      .addColumn('subject_hash', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('used', 'bigint', required)
      .addColumn('ends_at', 'bigint', required)
      .addPrimaryKeyConstraint('limits_key', ['subject_hash', 'name']),
  ];
  for (const step of steps) await step.execute();
}

/**
 * Told that most accounts are small, PostgreSQL finds one record by scanning all its owner's, which
 * is slow for a large one. With no figures on owners it expects many, and uses the whole key.
 */
async function expectLargeAccounts(db: Kysely<unknown>): Promise<void> {
  for (const table of ['records', 'commits']) {
    await sql`alter table ${sql.table(table)} alter user_id set statistics 0`.execute(db);
  }
}

/** Run in order of name. Never edit one that has been released. */
function migrations(isPostgres: boolean): Record<string, Migration> {
  return {
    '001 accounts and records': { up: accountsAndRecords },
    ...(isPostgres && { '002 expect large accounts': { up: expectLargeAccounts } }),
  };
}

/** Throws on a database that a newer server has migrated. */
export async function migrate<T>(db: Kysely<T>, isPostgres = false): Promise<void> {
  const provider = { getMigrations: async () => migrations(isPostgres) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
