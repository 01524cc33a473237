import { writeCsv } from '@/domain/files/write';
import { backups } from '@/services/backups';
import { paced } from '@/services/pacing';
import { messageOf } from '@/utils/errors';

import { backupEnded } from './deviceSlice';
import type { AppStore } from './store';

/** Lets a save be shown, and a run of edits end, before the copy is written. */
const DELAY_MS = 1_500;

export interface BackupKeeper {
  /** Writes any outstanding copy at once, as when the app leaves the screen. */
  flush: () => Promise<void>;
  stop: () => void;
}

/** Keeps the phone's backup copy up to date, and only ever from a store that has loaded. */
export function keepBackup(store: AppStore): BackupKeeper {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let seen: unknown;

  async function update(inBackground: boolean): Promise<void> {
    clearTimeout(timer);
    const { data } = store.getState();
    if (!backups || data.status.kind !== 'ready') return;
    const { version } = data.status;
    try {
      if (backups.has(version)) return;
      // Timers stop in the background, so there the job must not pause.
      const texts =
        data.garage.logs.length > 0
          ? await writeCsv(data.garage, inBackground ? undefined : paced())
          : [];
      // A later change has its own turn coming.
      if (store.getState().data !== data) return;
      backups.save(version, texts);
      store.dispatch(backupEnded(null));
    } catch (error) {
      store.dispatch(backupEnded(messageOf(error)));
    }
  }

  function schedule(): void {
    const { data } = store.getState();
    if (!backups || data === seen) return;
    seen = data;
    clearTimeout(timer);
    timer = setTimeout(() => void update(false), DELAY_MS);
  }

  schedule();
  const unsubscribe = store.subscribe(schedule);
  return {
    flush: () => update(true),
    stop: () => {
      unsubscribe();
      clearTimeout(timer);
    },
  };
}
