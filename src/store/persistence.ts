import type { ChangeBuilder, ChangeContext } from '@/domain/garage/changes';
import { backups } from '@/services/backups';
import { Database } from '@/services/storage/database';
import { NewerStore } from '@/services/storage/format';
import { messageOf } from '@/utils/errors';
import type { Progress } from '@/utils/progress';
import { localDay } from '@/utils/timestamp';

import { dayChecked } from './deviceSlice';
import { loaded, notLoaded, written } from './garageSlice';
import type { Thunk } from './store';

/** Brings the state up to date with storage, which another tab may have written to. */
const catchUp = (): Thunk<Promise<Database>> => async (dispatch, _, connection) => {
  const database = await Database.open(connection.database);
  if (database !== connection.database) {
    connection.database = database;
    const { contents, version } = database;
    const restorable = version.revision === 0 && backups !== null && backups.latest().length > 0;
    dispatch(restorable ? notLoaded({ kind: 'missing' }) : loaded({ contents, version }));
  }
  return database;
};

/** Reads the store. If that fails the state says so, and storage is left untouched. */
export const load = (): Thunk<Promise<void>> => async (dispatch, _, connection) => {
  try {
    await connection.exclusively(() => dispatch(catchUp()));
  } catch (error) {
    connection.database = null;
    dispatch(
      notLoaded(
        error instanceof NewerStore
          ? { kind: 'newer' }
          : { kind: 'unreadable', reason: messageOf(error) },
      ),
    );
  }
};

/** Follows what other tabs save. Returns a function that stops it. */
export const followOtherTabs = (): Thunk<() => void> => (dispatch, _, connection) =>
  connection.onWriteElsewhere(() => {
    // If this fails, the next write catches up or shows why it cannot.
    connection.exclusively(() => dispatch(catchUp())).catch(() => {});
  });

export const changeContext =
  (): Thunk<ChangeContext> =>
  (_, getState, { database }) => ({
    garage: getState().data.garage,
    find: (id) => database?.find(id),
    now: Date.now(),
  });

/**
 * The one write path. The change is built against what is stored now and written atomically, and
 * only then shown. It rejects if the write failed.
 */
export const commit =
  (build: ChangeBuilder, progress?: Progress): Thunk<Promise<void>> =>
  (dispatch, getState, connection) =>
    connection.exclusively(async () => {
      // Only the recovery screen writes while the store is known to be unreadable.
      const recovering = getState().data.status.kind === 'unreadable';
      const database = await dispatch(catchUp()).catch((error: unknown) => {
        if (recovering && !(error instanceof NewerStore)) return null;
        throw error;
      });

      const change = build(dispatch(changeContext()));
      if (database) await database.write(change, progress);
      const { version } = (connection.database =
        database ?? (await Database.createBeside(change, progress)));
      dispatch(dayChecked(localDay(Date.now())));
      dispatch(written({ change, version }));
      connection.announceWrite();
    });
