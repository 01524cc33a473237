import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BigFigure } from '@/components/BigFigure';
import { Card, CARD_INSET } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { ValueRow } from '@/components/ValueRow';
import { fuelPerDistance, type Spend } from '@/domain/costs/costs';
import { figureText } from '@/domain/display/display';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay, selectHistory, selectOwnership } from '@/store/selectors';
import { space, stroke, themedStyles, useContentSize } from '@/styles';

export function CostCard(): ReactElement | null {
  const styles = useStyles();
  const room = useContentSize().width - CARD_INSET;
  const display = useAppSelector(selectDisplay);
  const history = useAppSelector(selectHistory);
  const ownership = useAppSelector(selectOwnership);
  if (!history || !ownership) return null;

  const { all, fuel, expenses, distance, perDistance } = ownership;
  const { currency, distanceUnit } = display.settings;
  const unit = distanceUnit === 'mi' ? 'mile' : 'km';
  const money = ({ total }: Spend): string => figureText(display.money(total));
  const misplaced = history.outOfOrder.size;

  return (
    <Card title="Total cost of ownership">
      <BigFigure figure={display.money(all.total)} room={room} testID="total-cost" />
      <View>
        <ValueRow label="Fuel" value={money(fuel)} />
        <ValueRow label="Expenses" value={money(expenses)} />
      </View>
      <Footnote>{display.leftOut(all.leftOut)}</Footnote>
      <View style={styles.section}>
        <ValueRow
          label={`Cost per ${unit}`}
          value={figureText(display.costPerDistance(perDistance))}
          testID="cost-per-distance"
        />
        <Footnote>
          {distance > 0
            ? `${money(all)} over ${figureText(display.distance(distance))}`
            : `Needs two odometer readings${all.leftOut > 0 ? ` from entries in ${currency}` : ''}`}
        </Footnote>
        <Footnote>
          {misplaced > 0 && `Leaves out ${display.count(misplaced, 'reading')} out of order`}
        </Footnote>
      </View>
      <View>
        <ValueRow
          label={`Fuel per ${unit}`}
          value={figureText(display.costPerDistance(fuelPerDistance(history.spans, currency)))}
          testID="fuel-per-distance"
        />
        <Footnote>From full tank to full tank</Footnote>
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  section: {
    marginTop: space.xs,
    paddingTop: space.sm,
    borderTopWidth: stroke.thin,
    borderTopColor: colors.divider,
  },
}));
