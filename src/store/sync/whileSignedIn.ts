import { selectSignedIn } from '../account/selectors';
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
