import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { duration, layout, radius, size, space, themedStyles } from '@/styles';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** A new object for each showing, so that the same words can show twice. */
  toast: { message: string } | null;
  /** Whether the screen has an `ActionBar` to stay clear of. */
  aboveAction: boolean;
  onDone: () => void;
}

/** A short confirmation, which floats clear of the tab bar and the main action. */
export function Toast({ toast, aboveAction, onDone }: Props): ReactElement {
  const styles = useStyles();
  const bottom =
    useSafeAreaInsets().bottom + size.tabBar + space.sm + (aboveAction ? size.field + space.lg : 0);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDone, duration.toast);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <View role="status" style={[layout.content, styles.place, { bottom }]}>
      {toast && (
        <View style={[layout.row, styles.toast]}>
          <Icon name="check" color="onInverse" />
          <Text preset="label" color="onInverse" style={layout.shrink}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',

    pointerEvents: 'none',
  },
  toast: {
    backgroundColor: colors.inverse,
    borderRadius: radius.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
}));
