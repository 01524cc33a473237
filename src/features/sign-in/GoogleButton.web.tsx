import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';

import { drawGoogleButton } from '@/services/web/googleIdentity';
import { size, themedStyles, useTheme } from '@/styles';

import type { GoogleButtonProps } from './GoogleButton';

export function GoogleButton({ clients, onChosen }: GoogleButtonProps): ReactElement {
  const styles = useStyles();
  const parent = useRef<View>(null);
  const dark = useTheme().scheme === 'dark';
  const choose = useEffectEvent(onChosen);
  const clientId = clients.webClientId;

  useEffect(() => {
    drawGoogleButton(parent.current as unknown as HTMLElement, { clientId, dark }, (token) =>
      choose(async () => token),
    ).catch((error: unknown) => choose(() => Promise.reject(error)));
  }, [clientId, dark]);

  return <View ref={parent} style={styles.room} />;
}

const useStyles = themedStyles(() => ({
  room: { minHeight: size.touch, alignItems: 'center', justifyContent: 'center' },
}));
