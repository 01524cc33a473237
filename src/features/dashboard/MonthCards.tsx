import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BigFigure, roomFor } from '@/components/BigFigure';
import { Card, CARD_INSET } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import type { Figure } from '@/domain/display/display';
import type { PeriodFigures } from '@/domain/costs/months';
import { type Better, type Trend, trendBetween } from '@/domain/display/trend';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay, selectMonthFigures } from '@/store/selectors';
import { layout, size, useContentSize } from '@/styles';
import { daysIn, monthName, shortMonthName } from '@/utils/calendar';

import { TrendLine } from './TrendLine';

interface CardProps {
  title: string;
  figure: Figure | null;
  trend: Trend | null;
  footnote: string | null | false;
  testID: string;
  /** Shares its row with another card, where both fit. */
  half?: boolean;
}

function TrendCard({ title, figure, trend, footnote, testID, half }: CardProps): ReactElement {
  const { width, fontScale } = useContentSize();
  const needed = Math.max(size.column * fontScale, roomFor(figure, fontScale) + CARD_INSET);
  return (
    <Card
      title={title}
      style={{ flexGrow: 1, flexBasis: half ? '40%' : '100%', minWidth: Math.min(needed, width) }}
    >
      <BigFigure figure={figure} room={width - CARD_INSET} testID={testID} />
      {trend && <TrendLine trend={trend} />}
      <Footnote>{footnote}</Footnote>
    </Card>
  );
}

export function MonthCards(): ReactElement | null {
  const display = useAppSelector(selectDisplay);
  const figures = useAppSelector(selectMonthFigures);
  if (!figures) return null;

  const { month, current, before, sameDaysLastMonth } = figures;
  const lastDay = Math.min(sameDaysLastMonth.throughDay, daysIn(sameDaysLastMonth.month));
  const beforeName = `${lastDay > 1 ? `1\u2060–\u2060${lastDay}` : 1}\u00a0${shortMonthName(sameDaysLastMonth.month)}`;

  // A sum that leaves entries out would make a false trend.
  const comparable = before.entryCount > 0 && before.spend.leftOut + current.spend.leftOut === 0;

  function compare(
    figureOf: (period: PeriodFigures) => Figure | null,
    better: Better,
  ): Pick<CardProps, 'figure' | 'trend'> {
    const figure = figureOf(current);
    return {
      figure,
      trend: trendBetween(figure, comparable ? figureOf(before) : null, better, beforeName),
    };
  }
  const price = compare((period) => display.costPerVolume(period.price, period.measure), 'down');
  const name = monthName(month);

  return (
    <View style={layout.columns}>
      <TrendCard
        title={`Spent in ${name}`}
        testID="month-spend"
        {...compare(({ spend }) => display.money(spend.total), 'down')}
        footnote={display.leftOut(current.spend.leftOut)}
      />
      <TrendCard
        half
        title="Average price"
        testID="average-price"
        {...price}
        footnote={
          current.priceLeftOut > 0
            ? `Leaves out ${display.count(current.priceLeftOut, 'fill-up')} in another currency or fuel`
            : !price.trend && (price.figure ? `In ${name}` : `No fill-ups in ${name}`)
        }
      />
      <TrendCard
        half
        title="Month distance"
        testID="month-distance"
        {...compare(
          ({ distance }) => (distance === null ? null : display.distance(distance)),
          null,
        )}
        footnote={
          current.distance === null
            ? `No readings in ${name}`
            : current.distance === 0 && 'Grows with your next reading'
        }
      />
    </View>
  );
}
