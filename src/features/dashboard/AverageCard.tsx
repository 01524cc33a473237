import { type ComponentType, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { BigFigure } from '@/components/BigFigure';
import { Card, CARD_INSET } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Text } from '@/components/Text';
import { about, type Display, figureText } from '@/domain/display/display';
import { wordsFor } from '@/domain/display/fuelWords';
import { type Span, totalConsumption } from '@/domain/fuel/consumption';
import { comparableSpans, type Economy } from '@/domain/fuel/economy';
import { fillUpsIn, isRough } from '@/domain/fuel/estimate';
import { size, space, themedStyles, useContentSize } from '@/styles';

import { useChartLink } from './useChartLink';

const RECENT_TANKS = 12;

/** The shell gives it, so that start-up does not wait for the charts' code. */
export type EconomyChart = ComponentType<{
  spans: readonly Span[];
  display: Display;
  width: number;
}>;

interface Props {
  Chart: EconomyChart;
  economy: Economy;
  display: Display;
}

function Estimated({ legs, display }: { legs: readonly Span[]; display: Display }): ReactElement {
  const room = useContentSize().width - CARD_INSET;
  const total = totalConsumption(legs)!;
  const fillUps = display.count(fillUpsIn(legs), wordsFor(legs[0]!.end.record.fuelType).fillUp);
  return (
    <Card title="Average economy" link={useChartLink('economy')}>
      <BigFigure
        figure={about(display.economy(total))}
        room={room}
        color="estimated"
        testID="average-economy"
      />
      <Footnote>{`${isRough(legs) ? 'A rough estimate' : 'Estimated'} over ${fillUps} and ${figureText(display.distance(total.distance))}`}</Footnote>
    </Card>
  );
}

export function AverageCard({ economy: { spans, estimate }, display, Chart }: Props): ReactElement {
  const room = useContentSize().width - CARD_INSET;
  const styles = useStyles();
  const link = useChartLink('economy');
  const tanks = useMemo(() => comparableSpans(spans), [spans]);
  const recent = useMemo(() => tanks.slice(-RECENT_TANKS), [tanks]);
  const total = totalConsumption(tanks);
  if (!total && estimate) return <Estimated legs={estimate.legs} display={display} />;

  const { span: tank } = wordsFor(tanks[0]?.end.record.fuelType ?? 'petrol');

  return (
    <Card title="Average economy" link={link}>
      <BigFigure figure={total && display.economy(total)} room={room} testID="average-economy" />
      <Footnote>
        {total
          ? `Over ${display.count(tanks.length, tank)} and ${figureText(display.distance(total.distance))}`
          : 'Follows your first economy figure'}
      </Footnote>
      {recent.length > 1 && (
        <View style={styles.chart}>
          <Text preset="label" color="muted">{`Last ${recent.length} ${tank}s`}</Text>
          <Chart spans={recent} display={display} width={room} />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles(() => ({
  // Holds the chart's place, so that nothing moves when it loads.
  chart: { marginTop: space.md, minHeight: size.chartBlock },
}));
