import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { RowPlace } from '@/components/HistoryList';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { type Display, figureText } from '@/domain/display/display';
import type { FillUpEntry } from '@/domain/garage/entries';
import type { FillUp } from '@/domain/records';
import { layout } from '@/styles';
import { formatShortDay } from '@/utils/calendar';

interface Props extends RowPlace {
  entry: FillUpEntry;
  /** The figure, or the reason for none. */
  economy: string;
  tone: 'figure' | 'reason' | 'fault';
  display: Display;
  onPress: (record: FillUp) => void;
}

const TONES = {
  figure: { preset: 'strong', color: 'accent' },
  reason: { preset: 'detail', color: 'muted' },
  fault: { preset: 'detail', color: 'bad' },
} as const;

export const FillUpRow = memo(function FillUpRow({
  entry,
  economy,
  tone,
  display,
  onPress,
  ...place
}: Props): ReactElement {
  const { record } = entry;
  return (
    <ListRow testID="fill-up-row" onPress={() => onPress(record)} {...place}>
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text preset="strong">{formatShortDay(entry.day)}</Text>
          <Text testID="row-economy" {...TONES[tone]}>
            {economy}
          </Text>
        </View>
        <View style={layout.spread}>
          <Text preset="detail" testID="row-odometer">
            {figureText(display.distance(entry.km))}
          </Text>
          <Text preset="detail">{figureText(display.money(entry.cost, record.currency))}</Text>
        </View>
        <Text preset="detail" color="muted" numberOfLines={1}>
          {`${figureText(display.volume(entry.volume, entry.measure))} at ${figureText(display.pumpPrice(record))}`}
        </Text>
        {record.note !== '' && (
          <Text preset="detail" color="muted" numberOfLines={1}>
            {record.note}
          </Text>
        )}
      </View>
    </ListRow>
  );
});
