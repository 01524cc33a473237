import { useEffect, useRef } from 'react';

import type * as Phone from './useFocusReturn';

function focusIsLost(): boolean {
  const focused = document.activeElement;
  return !focused || focused === document.body || focused.closest('[inert]') !== null;
}

export const useFocusReturn: typeof Phone.useFocusReturn = (inFront) => {
  const layer = useRef<HTMLElement>(null);
  const opener = useRef<HTMLElement>(null);

  useEffect(() => {
    if (!inFront || !focusIsLost()) return;
    const target = opener.current?.isConnected
      ? opener.current
      : layer.current?.querySelector<HTMLElement>('[role=dialog]');
    target?.focus({ preventScroll: true });
  }, [inFront]);

  return {
    ref: layer,
    onFocus: ({ target }) => {
      opener.current = target as unknown as HTMLElement;
    },
  };
};
