import { type ReactElement, useContext, useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { useInFront } from '../sheets/Layer';
import { ToastContext } from './useToast';

/** A bar at the foot of a screen, which toasts float above. */
export function BottomBar(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { keepClear } = useContext(ToastContext);
  const inFront = useInFront();
  const [height, setHeight] = useState(0);
  useEffect(() => (inFront ? keepClear(height) : undefined), [inFront, height, keepClear]);
  return <View {...props} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)} />;
}
