import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '@/styles';

import { Text } from './Text';

interface Props {
  label: string;
  /** From 0 to 1. */
  done: number;
}

export function ProgressBar({ label, done }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(done * 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.whole}
    >
      <Text preset="detail" color="muted">{`${label}… ${percent}%`}</Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  whole: { gap: space.sm },
  track: { borderRadius: radius.round, backgroundColor: colors.divider, overflow: 'hidden' },
  bar: { height: size.bar, backgroundColor: colors.accent },
}));
