import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';

import {
  CRAMPED_TEXT_SCALE,
  layout,
  size,
  space,
  stroke,
  textPresets,
  themedStyles,
  useTheme,
} from '@/styles';

import { Text } from '../Text';
import { ValueRow } from '../ValueRow';

export interface ChartPoint {
  key: string;
  value: number;
  /** The value as the axis shows it, and as the readout does. */
  tick: string;
  text: string;
  when: string;
}

interface Props {
  /** Oldest first, and at least one. */
  points: readonly ChartPoint[];
  width: number;
  caption: string;
  /** For screen readers. */
  summary: string;
}

/** Evenly spaced points. A tap anywhere picks the nearest one and shows its value. */
export function LineChart({ points, width, caption, summary }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [pickedKey, setPickedKey] = useState<string | null>(null);
  const picked = points.find(({ key }) => key === pickedKey) ?? points[points.length - 1]!;

  const lowest = points.reduce((a, b) => (b.value < a.value ? b : a));
  const highest = points.reduce((a, b) => (b.value > a.value ? b : a));
  const range = highest.value - lowest.value;
  const plotWidth = width - size.chartAxis;
  const x = (point: ChartPoint): number =>
    ((points.indexOf(point) + 0.5) * plotWidth) / points.length;
  const y = ({ value }: ChartPoint): number =>
    space.md +
    (size.chartHeight - 2 * space.md) * (range === 0 ? 0.5 : (highest.value - value) / range);
  const ticks = range === 0 ? [highest] : [highest, lowest];

  return (
    <View style={styles.whole}>
      <Text preset="label" color="muted">
        {caption}
      </Text>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        <Svg width={plotWidth} height={size.chartHeight}>
          {ticks.map((tick) => (
            <Line
              key={tick.key}
              x1={0}
              x2={plotWidth}
              y1={y(tick)}
              y2={y(tick)}
              stroke={colors.divider}
              strokeWidth={stroke.thin}
            />
          ))}
          <Line
            x1={x(picked)}
            x2={x(picked)}
            y1={y(picked)}
            y2={size.chartHeight}
            stroke={colors.outline}
            strokeWidth={stroke.thin}
            strokeDasharray={[stroke.medium, space.xs]}
          />
          <Polyline
            points={points.map((point) => `${x(point)},${y(point)}`).join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={stroke.chart}
            strokeLinejoin="round"
          />
          {points.map((point) => (
            <Circle
              key={point.key}
              cx={x(point)}
              cy={y(point)}
              r={point === picked ? size.dotSelected : size.dot}
              fill={point === picked ? colors.accent : colors.surface}
              stroke={colors.accent}
              strokeWidth={stroke.medium}
            />
          ))}
        </Svg>
        {ticks.map((tick) => (
          <Text
            key={tick.key}
            preset="caption"
            color="muted"
            maxFontSizeMultiplier={CRAMPED_TEXT_SCALE}
            style={[styles.tick, { top: y(tick) - textPresets.caption.lineHeight / 2 }]}
          >
            {tick.tick}
          </Text>
        ))}
        <View style={[StyleSheet.absoluteFill, styles.targets]}>
          {points.map(({ key }, index) => (
            <Pressable
              key={key}
              testID="chart-point"
              accessible={false}
              tabIndex={-1}
              onPress={() => setPickedKey(key)}
              style={
                index === points.length - 1 ? layout.fill : { width: plotWidth / points.length }
              }
            />
          ))}
        </View>
      </View>
      <ValueRow swatch="accent" label={picked.when} value={picked.text} testID="chart-value" />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  whole: { marginTop: space.md },
  chart: { marginVertical: space.xs },
  tick: { position: 'absolute', right: 0 },
  targets: { flexDirection: 'row' },
}));
