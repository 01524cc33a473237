import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useInFront } from './Layer';
import { useBack } from './useBack';

export interface DialogProps {
  title: string;
  /** Back, Escape, or a screen reader's gesture for them. */
  onDismiss: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A browser's focus moves into a dialog as it opens. */
const FOCUSABLE = Platform.OS === 'web' && { tabIndex: -1 as const };

/** What pages, sheets and questions have in common: a name, and a way back. */
export function Dialog({ title, onDismiss, style, children }: DialogProps): ReactElement {
  useBack(useInFront(), onDismiss);
  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      {...FOCUSABLE}
      style={[styles.dialog, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ dialog: { outlineWidth: 0, outlineStyle: 'solid' } });
