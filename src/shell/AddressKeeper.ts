import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
} from 'react';

import { useSheetOpen } from '@/components/sheets/SheetHost';
import { goBack } from '@/components/sheets/useBack';
import { useNavigate } from '@/components/useNavigate';
import { type Address, followAddress } from '@/services/address';

import { linkTo, type Place, placeOf } from './links';

function useStack(): readonly Place[] | undefined {
  const root = useNavigation();
  const subscribe = useCallback((tell: () => void) => root.addListener('state', tell), [root]);
  return useSyncExternalStore(subscribe, () => root.getState()?.routes);
}

/** Opens the links that arrive, and keeps a browser's address and history in step with the stack. */
export function AddressKeeper(): null {
  const stack = useStack();
  const navigate = useNavigate();
  const sheetOpen = useSheetOpen();
  const address = useRef<Address>(null);

  const onLink = useEffectEvent((link: string) => {
    const place = placeOf(link);
    if (place) navigate.open(place.name as never, place.params as never);
  });

  useLayoutEffect(() => {
    address.current = followAddress({ onLink: (link) => onLink(link), onBack: goBack });
    return address.current.stop;
  }, []);

  useEffect(() => {
    if (!stack) return;
    const links = stack.map(linkTo);
    // Back leads from any other tab to the Dashboard.
    const steps = links.filter((link) => link !== '/').length;
    address.current?.show(links, Math.max(steps, Number(sheetOpen)));
  }, [stack, sheetOpen]);

  return null;
}
