import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAsk } from '../sheets/useAsk';

/**
 * Asks before a changed form is left, by any way, and holds a busy one. Returns a function that lets
 * it go, for when its work is stored.
 */
export function useLeaving(changed: boolean, busy: boolean): () => void {
  const navigation = useNavigation();
  const ask = useAsk();
  const released = useRef(false);

  async function mayLeave(): Promise<boolean | undefined> {
    if (busy) return false;
    return ask({
      title: 'Discard your changes?',
      message: 'What you typed has not been saved.',
      answers: [{ label: 'Discard', value: true, kind: 'danger' }],
      cancel: 'Keep editing',
    });
  }

  usePreventRemove(changed || busy, async ({ data }) => {
    if (released.current || (await mayLeave())) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
