import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { layout, space, themedStyles } from '@/styles';

/** A screen's main action, pinned under its scrolling content. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  return <View style={[layout.content, useStyles().bar]}>{children}</View>;
}

const useStyles = themedStyles(() => ({
  bar: { paddingTop: space.sm, paddingBottom: space.md, gap: space.sm },
}));
