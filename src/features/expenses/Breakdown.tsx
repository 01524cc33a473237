import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BigFigure } from '@/components/BigFigure';
import { Card } from '@/components/Card';
import { Donut, DONUT_HOLE } from '@/components/charts/Donut';
import { Footnote } from '@/components/Footnote';
import { ValueRow } from '@/components/ValueRow';
import { spendByCategory, spendOf } from '@/domain/costs/spend';
import { type Display, figureText } from '@/domain/display/display';
import type { ExpenseEntry } from '@/domain/garage/entries';
import { CATEGORY_LABELS } from '@/domain/display/labels';
import { space, themedStyles } from '@/styles';
import { formatShare } from '@/utils/formatNumber';

interface Props {
  expenses: readonly ExpenseEntry[];
  display: Display;
}

export const Breakdown = memo(function Breakdown({ expenses, display }: Props): ReactElement {
  const styles = useStyles();
  const { currency } = display.settings;
  const spend = spendOf(currency, expenses);
  const categories = spendByCategory(expenses, currency);
  const spent = categories.reduce((sum, { total }) => sum + Math.max(total, 0), 0);
  const rows = categories.map(({ categoryId, total: value }) => ({
    color: categoryId,
    value,
    label: CATEGORY_LABELS[categoryId],
    share: value > 0 ? formatShare(value, spent, display.style) : undefined,
  }));
  // A category that refunds took below 0 has a row and no slice.
  const slices = rows.filter(({ share }) => share);

  return (
    <Card style={styles.card}>
      <Donut
        slices={slices}
        summary={`Spending by category: ${slices.map(({ label, share }) => `${label} ${share}`).join(', ') || 'none'}`}
      >
        <BigFigure figure={display.money(spend.total)} room={DONUT_HOLE} testID="donut-total" />
        <Footnote>{display.count(spend.counted, 'expense')}</Footnote>
      </Donut>
      <View>
        {rows.map(({ color, value, label, share }) => (
          <ValueRow
            key={color}
            swatch={color}
            label={label}
            share={share}
            value={figureText(display.money(value))}
          />
        ))}
        <Footnote>{display.leftOut(spend)}</Footnote>
      </View>
    </Card>
  );
});

const useStyles = themedStyles(() => ({
  card: { gap: space.md },
}));
