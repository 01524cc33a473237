import type { ReactElement } from 'react';

import { BigFigure } from '@/components/BigFigure';
import { Card, CARD_INSET } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { Footnote } from '@/components/Footnote';
import { type Display, figureText } from '@/domain/display/display';
import { comparableSpans, type Span, totalConsumption } from '@/domain/fuel/economy';
import { useContentSize } from '@/styles';
import { formatDay } from '@/utils/calendar';

const RECENT_TANKS = 12;

export function AverageCard({
  spans,
  display,
}: {
  spans: readonly Span[];
  display: Display;
}): ReactElement {
  const room = useContentSize().width - CARD_INSET;
  const tanks = comparableSpans(spans);
  const total = totalConsumption(tanks);
  const points = tanks.slice(-RECENT_TANKS).map((span) => {
    const figure = display.economy(span);
    return {
      key: span.end.record.id,
      value: Number(figure.shown),
      tick: figure.value,
      text: figureText(figure),
      when: `Tank on ${formatDay(span.end.day)}`,
    };
  });

  return (
    <Card title="Average economy">
      <BigFigure figure={total && display.economy(total)} room={room} testID="average-economy" />
      <Footnote>
        {total
          ? `Over ${display.count(tanks.length, 'tank')} and ${figureText(display.distance(total.distance))}`
          : 'Needs two full tanks'}
      </Footnote>
      {points.length > 1 && (
        <LineChart
          points={points}
          width={room}
          caption={`Last ${points.length} tanks`}
          summary={`Oldest first: ${points.map(({ text }) => text).join('; ')}`}
        />
      )}
    </Card>
  );
}
