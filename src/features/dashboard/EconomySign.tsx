import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BigFigure } from '@/components/BigFigure';
import { Text } from '@/components/Text';
import { type Display, NO_ECONOMY_LABELS } from '@/domain/display/display';
import type { Economy } from '@/domain/fuel/economy';
import { trendBetween } from '@/domain/display/trend';
import { economyUnit } from '@/domain/records/units';
import { layout, radius, space, stroke, themedStyles, useContentSize } from '@/styles';
import { formatDay } from '@/utils/calendar';

import { TrendLine } from './TrendLine';

/** Why the newest fill-up gave no figure, if it gave none. */
function explanation({ outcomes, spans }: Economy): string | null {
  const newest = outcomes[outcomes.length - 1];
  if (typeof newest !== 'string') return null;
  if (spans.length > 0)
    return `No figure for the latest fill-up: ${NO_ECONOMY_LABELS[newest].toLowerCase()}.`;
  if (newest === 'first' || newest === 'partial') {
    return outcomes.includes('first')
      ? 'Economy needs a second full tank. Fill right up next time to see it.'
      : 'Economy needs a full tank to start from, and then a second full tank.';
  }
  return `${NO_ECONOMY_LABELS[newest]}. Economy needs two full tanks in a row.`;
}

export function EconomySign({
  economy,
  display,
}: {
  economy: Economy;
  display: Display;
}): ReactElement {
  const styles = useStyles();
  const { width } = useContentSize();
  const { spans } = economy;
  const last = spans[spans.length - 1];
  const before = spans[spans.length - 2];
  const figure = last ? display.economy(last) : null;
  const lessIsBetter = last && economyUnit(display.settings.economyFormat, last.measure).per100;
  const trend = trendBetween(
    figure,
    before ? display.economy(before) : null,
    lessIsBetter ? 'down' : 'up',
    'previous tank',
  );
  const note = explanation(economy);

  return (
    <View style={styles.sign}>
      <View style={styles.face}>
        <View style={layout.spread}>
          <Text preset="label" color="onSign" role="heading" aria-level={2}>
            Last economy
          </Text>
          {last && (
            <Text preset="detail" color="onSignMuted">
              {formatDay(last.end.day)}
            </Text>
          )}
        </View>
        <BigFigure
          hero
          figure={figure}
          room={width - 2 * space.xl}
          color="onSign"
          unitColor="onSignMuted"
          testID="last-economy"
        />
        {trend && (
          <View style={styles.plate}>
            <TrendLine trend={trend} />
          </View>
        )}
        {note && (
          <Text preset="detail" color="onSignMuted">
            {note}
          </Text>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sign: { padding: space.xs, borderRadius: radius.lg, backgroundColor: colors.sign },
  face: {
    padding: space.md,
    gap: space.xs,
    borderRadius: radius.md,
    borderWidth: stroke.medium,
    borderColor: colors.onSign,
  },
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.surface,
  },
}));
