import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RowPlace } from '@/components/HistoryList';
import { IconBadge } from '@/components/IconBadge';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { type Display, figureText } from '@/domain/display/display';
import { costText, homeCostText } from '@/domain/display/entryText';
import { OUT_OF_ORDER } from '@/domain/display/fuelWords';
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
  const details = [
    formatShortDay(entry.day),
    km !== null && figureText(display.distance(km)),
    record.refund && 'Refund',
    homeCostText(record, display),
  ];
  return (
    <ListRow testID="expense-row" onPress={() => onPress(record)} {...place}>
      <IconBadge icon={record.categoryId} color={record.categoryId} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text preset="strong">{CATEGORY_LABELS[record.categoryId]}</Text>
          <Text
            preset={entry.cost === null ? 'detail' : 'strong'}
            color={entry.cost === null ? 'poor' : 'text'}
          >
            {costText(record, display)}
          </Text>
        </View>
        <Text preset="detail" color="muted">
          {details.filter(Boolean).join(' · ')}
        </Text>
        {outOfOrder && (
          <Text preset="detail" color="bad">
            {OUT_OF_ORDER}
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
