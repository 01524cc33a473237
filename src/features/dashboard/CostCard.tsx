import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BigFigure } from '@/components/BigFigure';
import { Card, CARD_INSET } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { Footnote } from '@/components/Footnote';
import { ValueRow } from '@/components/ValueRow';
import type { CostPerDistance, Rate } from '@/domain/costs/rates';
import type { Spend } from '@/domain/costs/spend';
import { about, type Display, figureText } from '@/domain/display/display';
import { type FuelWords, wordsFor } from '@/domain/display/fuelWords';
import { useAppSelector } from '@/store/hooks';
import {
  selectCostPerDistance,
  selectDisplay,
  selectHistory,
  selectOwnership,
} from '@/store/selectors';
import { space, stroke, themedStyles, useContentSize } from '@/styles';
import { capitalised } from '@/utils/text';

import { useChartLink } from './useChartLink';

interface WorkingProps {
  rates: CostPerDistance;
  words: FuelWords;
  display: Display;
}

function Working({ rates: { fuel, expenses, plain }, words, display }: WorkingProps): ReactElement {
  const unit = display.distanceName;
  const line = (label: string, rate: Rate | null, testID: string, how = ''): ReactElement => (
    <View>
      <ValueRow label={label} value={figureText(display.costPerDistance(rate))} testID={testID} />
      <Footnote>
        {rate &&
          `${figureText(display.money(rate.cost))} over ${figureText(display.distance(rate.per))}${how}`}
      </Footnote>
    </View>
  );
  const method = fuel?.estimated
    ? `estimated from ${words.partial}s`
    : `for the ${words.fuel} used`;
  return (
    <>
      {line(capitalised(words.fuel), fuel, 'fuel-working', `, ${method}`)}
      {line('+ Expenses', expenses, 'expenses-per-distance')}
      <Footnote>{`Cost per ${unit} is the sum of these two, before rounding. Purchase and sale are in neither.`}</Footnote>
      {line(
        'Plain ratio, for comparison',
        plain,
        'plain-ratio',
        `: everything paid, with the ${words.fuel} still in the ${words.tank}`,
      )}
    </>
  );
}

export function CostCard(): ReactElement | null {
  const styles = useStyles();
  const room = useContentSize().width - CARD_INSET;
  const display = useAppSelector(selectDisplay);
  const history = useAppSelector(selectHistory);
  const ownership = useAppSelector(selectOwnership);
  const rates = useAppSelector(selectCostPerDistance);
  const link = useChartLink('categories');
  if (!history || !ownership || !rates) return null;

  const { all, fuel, expenses, purchase, sale } = ownership;
  const words = wordsFor(history.log.vehicle.fuelType);
  const unit = display.distanceName;
  const money = ({ total }: Spend): string => figureText(display.money(total));
  const rateText = (terms: CostPerDistance['terms']): string =>
    figureText(about(display.costPerDistance(terms), rates.fuel?.estimated ?? false));
  const misplaced = history.outOfOrder.size;

  return (
    <Card title="Total cost of ownership" link={link}>
      <BigFigure figure={display.money(all.total)} room={room} testID="total-cost" />
      <View>
        {purchase && <ValueRow label="Purchase" value={money(purchase)} />}
        <ValueRow label={capitalised(words.fuel)} value={money(fuel)} />
        <ValueRow label="Expenses" value={money(expenses)} />
        {sale && <ValueRow label="Sale" value={money(sale)} />}
      </View>
      <Footnote>{display.leftOut(all)}</Footnote>
      <View style={styles.section}>
        <ValueRow
          label={`Cost per ${unit}`}
          value={rateText(rates.terms)}
          testID="cost-per-distance"
        />
        <ValueRow
          label={`${capitalised(words.fuel)} per ${unit}`}
          value={rateText(rates.fuel && [rates.fuel])}
          testID="fuel-per-distance"
        />
        <Footnote>
          {!rates.terms && `Needs an economy figure, with its cost in ${display.settings.currency}`}
        </Footnote>
        <Footnote>
          {rates.early > 0 &&
            `Leaves out ${display.count(rates.early, 'expense')} from before the first reading`}
        </Footnote>
        <Footnote>
          {misplaced > 0 && `Leaves out ${display.count(misplaced, 'reading')} out of order`}
        </Footnote>
        {rates.plain && (
          <Disclosure label="Show the working">
            <Working rates={rates} words={words} display={display} />
          </Disclosure>
        )}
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
