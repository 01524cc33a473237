import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { layout, space, themedStyles } from '@/styles';

import { RevealContext, useScrolling } from './useReveal';

/** A screen's scrolling content. Its controls take a tap while the keyboard is open. */
export function ScrollPage({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [revealer, scrolling] = useScrolling();
  return (
    <ScrollView
      {...scrolling}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.content, layout.stack, styles.page]}
    >
      <RevealContext value={revealer}>{children}</RevealContext>
    </ScrollView>
  );
}

const useStyles = themedStyles(() => ({
  page: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg },
}));
