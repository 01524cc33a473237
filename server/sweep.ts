import { SESSION_IDLE_MS } from './accounts/sessions';
import type { Database } from './database/tables';

/** Deletes the codes, counts and sessions that have run out. Any number of processes may. */
export async function sweep(db: Database): Promise<void> {
  const now = Date.now();
  await db.deleteFrom('codes').where('expires_at', '<=', now).execute();
  await db.deleteFrom('limits').where('ends_at', '<=', now).execute();
  await db
    .deleteFrom('sessions')
    .where('used_at', '<', now - SESSION_IDLE_MS)
    .execute();
}
