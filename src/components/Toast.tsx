import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { duration, layout, radius, size, space, themedStyles } from '@/styles';

import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** A new object for each showing, so that the same words can show twice. */
  toast: { message: string } | null;
  onDone: () => void;
}

/** A short confirmation, which floats clear of the tab bar and the main action. */
export function Toast({ toast, onDone }: Props): ReactElement {
  const styles = useStyles();
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(onDone, duration.toast);
    return () => clearTimeout(timer);
  }, [toast, onDone]);

  return (
    <View role="status" style={styles.place}>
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
    left: space.lg,
    right: space.lg,
    bottom: size.tabBar + size.field + space.xxl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    backgroundColor: colors.inverse,
    borderRadius: radius.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    maxWidth: '100%',
  },
}));
