import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { layout, space, themedStyles } from '@/styles';

/** A screen's scrolling content. Its controls take a tap while the keyboard is open. */
export function ScrollPage({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.content, layout.stack, styles.page]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(() => ({
  page: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg },
}));
