import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RowPlace } from '@/components/HistoryList';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { type Display, figureText, NO_ECONOMY_LABELS } from '@/domain/display/display';
import type { ExpenseEntry } from '@/domain/garage/entries';
import { CATEGORY_LABELS } from '@/domain/display/labels';
import type { Expense } from '@/domain/records';
import { layout } from '@/styles';
import { formatShortDay } from '@/utils/calendar';

interface Props extends RowPlace {
  entry: ExpenseEntry;
  outOfOrder: boolean;
  display: Display;
  onPress: (record: Expense) => void;
}

export const ExpenseRow = memo(function ExpenseRow({
  entry,
  outOfOrder,
  display,
  onPress,
  ...place
}: Props): ReactElement {
  const { record, km } = entry;
  const reading = km === null ? '' : ` · ${figureText(display.distance(km))}`;
  return (
    <ListRow testID="expense-row" onPress={() => onPress(record)} {...place}>
      <IconBadge icon={record.categoryId} color={record.categoryId} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text preset="strong">{CATEGORY_LABELS[record.categoryId]}</Text>
          <Text preset="strong">{figureText(display.money(entry.cost, record.currency))}</Text>
        </View>
        <Text preset="detail" color="muted">
          {formatShortDay(entry.day) + reading}
        </Text>
        {outOfOrder && (
          <Text preset="detail" color="bad">
            {NO_ECONOMY_LABELS.outOfOrder}
          </Text>
        )}
        {record.note !== '' && (
          <Text preset="detail" color="muted" numberOfLines={1}>
            {record.note}
          </Text>
        )}
      </View>
    </ListRow>
  );
});
