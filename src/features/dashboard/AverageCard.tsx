import type { ReactElement } from 'react';

import { BigFigure } from '@/components/BigFigure';
import { Card, CARD_INSET } from '@/components/Card';
import { LineChart } from '@/components/charts/LineChart';
import { Footnote } from '@/components/Footnote';
import { about, type Display, figureText } from '@/domain/display/display';
import { wordsFor } from '@/domain/display/fuelWords';
import { type Span, totalConsumption } from '@/domain/fuel/consumption';
import { comparableSpans, type Economy } from '@/domain/fuel/economy';
import { fillUpsIn, isRough } from '@/domain/fuel/estimate';
import { useContentSize } from '@/styles';
import { formatDay } from '@/utils/calendar';
import { capitalised } from '@/utils/text';

const RECENT_TANKS = 12;

interface Props {
  economy: Economy;
  display: Display;
}

function Estimated({ legs, display }: { legs: readonly Span[]; display: Display }): ReactElement {
  const room = useContentSize().width - CARD_INSET;
  const total = totalConsumption(legs)!;
  const fillUps = display.count(fillUpsIn(legs), wordsFor(legs[0]!.end.record.fuelType).fillUp);
  return (
    <Card title="Average economy">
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

export function AverageCard({ economy: { spans, estimate }, display }: Props): ReactElement {
  const room = useContentSize().width - CARD_INSET;
  const tanks = comparableSpans(spans);
  const total = totalConsumption(tanks);
  if (!total && estimate) return <Estimated legs={estimate.legs} display={display} />;

  const { span: tank } = wordsFor(tanks[0]?.end.record.fuelType ?? 'petrol');
  const points = tanks.slice(-RECENT_TANKS).map((span) => {
    const figure = display.economy(span);
    return {
      key: span.end.record.id,
      value: Number(figure.shown),
      tick: figure.value,
      text: figureText(figure),
      when: `${capitalised(tank)} on ${formatDay(span.day)}`,
    };
  });

  return (
    <Card title="Average economy">
      <BigFigure figure={total && display.economy(total)} room={room} testID="average-economy" />
      <Footnote>
        {total
          ? `Over ${display.count(tanks.length, tank)} and ${figureText(display.distance(total.distance))}`
          : 'Follows your first economy figure'}
      </Footnote>
      {points.length > 1 && (
        <LineChart
          points={points}
          width={room}
          caption={`Last ${points.length} ${tank}s`}
          summary={`Oldest first: ${points.map(({ text }) => text).join('; ')}`}
        />
      )}
    </Card>
  );
}
