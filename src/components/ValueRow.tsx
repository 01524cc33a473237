import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, layout, radius, size, space, themedStyles, useTheme } from '@/styles';

import { Text } from './Text';

interface Props {
  label: string;
  /** Follows the label, muted. */
  aside?: string;
  value: string;
  /** The colour that stands for this row in a chart. */
  swatch?: ColorName;
  testID?: string;
}

/** A name with its amount aligned right. */
export function ValueRow({ label, aside, value, swatch, testID }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible style={[layout.spread, styles.row]}>
      <View style={[layout.row, layout.shrink]}>
        {swatch && <View style={[styles.swatch, { backgroundColor: colors[swatch] }]} />}
        <Text preset="detail" style={layout.shrink}>
          {label}
        </Text>
        {aside && (
          <Text preset="detail" color="muted">
            {aside}
          </Text>
        )}
      </View>
      <Text preset="label" align="right" testID={testID} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: { paddingVertical: space.xs },
  swatch: { width: size.swatch, height: size.swatch, borderRadius: radius.round },
  value: { flexGrow: 1, flexShrink: 1 },
}));
