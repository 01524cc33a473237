import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useInFront } from './Layer';
import { useBack } from './useBack';

export interface DialogProps {
  title: string;
  /** Back, Escape, or a screen reader's gesture for them. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** What pages, sheets and questions have in common: a name, and a way back. */
export function Dialog({ title, onDismiss, style, children }: DialogProps): ReactElement {
  useBack(useInFront(), onDismiss);
  return (
    <View role="dialog" aria-label={title} onAccessibilityEscape={onDismiss} style={style}>
      {children}
    </View>
  );
}
