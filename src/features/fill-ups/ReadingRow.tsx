import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RowPlace } from '@/components/HistoryList';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { type Display, figureText } from '@/domain/display/display';
import { OUT_OF_ORDER } from '@/domain/display/fuelWords';
import type { ReadingEntry } from '@/domain/garage/entries';
import { layout } from '@/styles';
import { formatShortDay } from '@/utils/calendar';

interface Props extends RowPlace {
  entry: ReadingEntry;
  outOfOrder: boolean;
  display: Display;
  onPress: (id: string) => void;
}

export const ReadingRow = memo(function ReadingRow({
  entry,
  outOfOrder,
  display,
  onPress,
  ...place
}: Props): ReactElement {
  const { id, note } = entry.record;
  return (
    <ListRow testID="reading-row" onPress={() => onPress(id)} {...place}>
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text preset="strong">{formatShortDay(entry.day)}</Text>
          <Text preset="detail" color={outOfOrder ? 'bad' : 'muted'}>
            {outOfOrder ? OUT_OF_ORDER : 'Reading only'}
          </Text>
        </View>
        <Text preset="detail" numberOfLines={1}>
          {figureText(display.distance(entry.km))}
          {note !== '' && <Text preset="detail" color="muted">{` · ${note}`}</Text>}
        </Text>
      </View>
    </ListRow>
  );
});
