import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, size, space, textPresets, themedStyles } from '@/styles';

import { Icon } from './Icon';
import { Text } from './Text';

interface Trend {
  direction: 'up' | 'down' | 'level';
  tone: 'good' | 'bad' | 'neutral';
  text: string;
}

export function TrendLine({ trend }: { trend: Trend }): ReactElement {
  const styles = useStyles();
  const color = trend.tone === 'neutral' ? 'muted' : trend.tone;
  return (
    <View style={styles.line}>
      <View style={styles.arrow}>
        <Icon name={trend.direction} color={color} size={size.iconSmall} />
      </View>
      <Text preset="detail" color={color} style={layout.shrink}>
        {trend.text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  line: { flexDirection: 'row', gap: space.xs },
  arrow: { height: textPresets.detail.lineHeight, justifyContent: 'center' },
}));
