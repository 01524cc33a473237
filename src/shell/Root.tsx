import { type ReactElement, useEffect, useState } from 'react';

import { startingLinks } from '@/services/address';
import { useAppSelector } from '@/store/hooks';
import { selectStatus } from '@/store/selectors';

import { Navigator } from './Navigator';

/** Waits for the store, and for what the app was opened to show. */
export function Root(): ReactElement | null {
  const status = useAppSelector((state) => selectStatus(state).kind);
  const [links, setLinks] = useState<string[]>();
  useEffect(() => void startingLinks().then(setLinks), []);

  if (status === 'loading' || !links) return null;
  return <Navigator links={status === 'ready' ? links : []} />;
}
