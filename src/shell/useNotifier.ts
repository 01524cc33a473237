import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { selectGarage } from '@/store/selectors';
import type { AppStore } from '@/store/store';

import { loadLaterScreens } from './later';

/** Lets the first screen be drawn. */
const START_AFTER_MS = 100;

/** Nothing of notifications runs before the first reminder. It outlasts the last, to withdraw it. */
export function useNotifier(onLink: (link: string) => void): void {
  const store = useStore() as AppStore;
  const any = useAppSelector((state) => selectGarage(state).records.reminder.length > 0);
  const [needed, setNeeded] = useState(any);
  if (any && !needed) setNeeded(true);
  const open = useEffectEvent(onLink);

  useEffect(() => {
    if (!needed) return;
    let stop: (() => void) | null | undefined;
    function start(): void {
      loadLaterScreens().then(
        ({ keepNotifying }) => {
          if (stop === undefined) stop = keepNotifying(store, (link) => open(link));
        },
        // Its script is fetched again at the next start.
        () => {},
      );
    }
    const timer = setTimeout(start, START_AFTER_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
      stop = null;
    };
  }, [needed, store]);
}
