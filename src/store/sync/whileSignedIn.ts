import { selectSignedIn, selectSync } from '../account/selectors';
import type { AppStore } from '../store';
import { keepSyncing } from './keeper';

/** Syncs while there is a session. With none, no code of sync runs. Gives a function that stops. */
export function syncWhileSignedIn(store: AppStore): () => void {
  let stop: (() => void) | undefined;
  let signedIn = false;

  function follow(): void {
    if (signedIn === selectSignedIn(store.getState())) return;
    signedIn = !signedIn;
    stop?.();
    stop = signedIn ? keepSyncing(store) : undefined;
  }

  const unsubscribe = store.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    stop?.();
  };
}

/**
 * Runs a job after each sync that succeeds, which is every few seconds while the app is open. A sync
 * that ends while the job is still running is passed over. Gives a function that stops.
 */
export function afterEachSync(store: AppStore, job: () => Promise<unknown>): () => void {
  let last = selectSync(store.getState()).syncedAt;
  let running = false;
  return store.subscribe(() => {
    const { syncedAt } = selectSync(store.getState());
    if (syncedAt === last) return;
    last = syncedAt;
    if (syncedAt === null || running) return;
    running = true;
    // A job that fails has its next chance after the next sync.
    void job()
      .catch(() => {})
      .then(() => (running = false));
  });
}
