import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { type ColorName, size, space, stroke, themedStyles, useTheme } from '@/styles';

const CENTRE = size.donut / 2;
const RADIUS = CENTRE - stroke.donut / 2;
const TURN = 2 * Math.PI;
const GAP = stroke.fine / RADIUS;
/** Even the smallest slice is drawn this wide, so that it can be seen. */
const LEAST_SWEEP = GAP + stroke.fine / RADIUS;

/** The width that fits inside the ring. */
export const DONUT_HOLE = size.donut - 2 * stroke.donut - space.lg;

function point(angle: number): string {
  return `${CENTRE + RADIUS * Math.sin(angle)} ${CENTRE - RADIUS * Math.cos(angle)}`;
}

/** In two halves, since one SVG arc cannot close a circle. */
function arc(from: number, to: number): string {
  const turn = `A ${RADIUS} ${RADIUS} 0 0 1`;
  return `M ${point(from)} ${turn} ${point((from + to) / 2)} ${turn} ${point(to)}`;
}

function arcsOf(values: number[]): string[] {
  const total = values.reduce((sum, value) => sum + value, 0);
  const sweeps = values.map((value) => Math.max((TURN * value) / total, LEAST_SWEEP));
  const fit = TURN / sweeps.reduce((sum, sweep) => sum + sweep, 0);
  const margin = values.length > 1 ? GAP / 2 : 0;
  let angle = 0;
  return sweeps.map((sweep) => {
    const from = angle;
    angle += sweep * fit;
    return arc(from + margin, angle - margin);
  });
}

interface Props {
  slices: readonly { id: string; color: ColorName; value: number }[];
  /** For screen readers. */
  summary: string;
  small?: boolean;
  onPress?: (id: string) => void;
  /** Shown in the centre. */
  children?: ReactNode;
}

export function Donut({ slices, summary, small, onPress, children }: Props): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const arcs = arcsOf(slices.map(({ value }) => value));
  const across = small ? size.donutSmall : size.donut;
  const ring = {
    fill: 'none',
    strokeWidth: small ? (stroke.donutSmall * size.donut) / across : stroke.donut,
  };
  const margin = (ring.strokeWidth - stroke.donut) / 2;
  const box = `${-margin} ${-margin} ${size.donut + 2 * margin} ${size.donut + 2 * margin}`;
  return (
    <View style={[styles.donut, { width: across, height: across }]}>
      <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
        <Svg width={across} height={across} viewBox={box}>
          {slices.length === 0 && <Path d={arc(0, TURN)} stroke={colors.divider} {...ring} />}
          {slices.map(({ id, color }, index) => (
            <G key={id} {...(onPress && { onPress: () => onPress(id) })}>
              {/* Unseen, and as wide as a finger. */}
              {onPress && (
                <Path
                  d={arcs[index]}
                  fill="none"
                  stroke={colors[color]}
                  strokeOpacity={0}
                  strokeWidth={size.touch}
                />
              )}
              <Path testID="donut-slice" d={arcs[index]} stroke={colors[color]} {...ring} />
            </G>
          ))}
        </Svg>
      </View>
      <View style={styles.hole}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(() => ({
  donut: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  hole: { maxWidth: DONUT_HOLE, alignItems: 'center', pointerEvents: 'none' },
}));
