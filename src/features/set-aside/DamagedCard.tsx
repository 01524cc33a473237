import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Disclosure } from '@/components/Disclosure';
import { Text } from '@/components/Text';
import { type ChangeBuilder, deleteRecord } from '@/domain/garage/changes';
import { discardDamaged } from '@/domain/garage/damage';
import type { Damaged } from '@/domain/records';
import { layout } from '@/styles';

interface Props {
  record: Damaged;
  onSettle: (build: ChangeBuilder, message: string) => void;
}

export function DamagedCard({ record, onSettle }: Props): ReactElement {
  return (
    <Card title="Damaged" style={layout.stack}>
      <View>
        <Text preset="title">{record.name}</Text>
        <Text preset="detail" color="muted">
          This changed in storage, so no figure uses it. To bring it back, import an export that
          holds it, or enter it again.
        </Text>
      </View>
      {record.storedText && (
        <Disclosure label="What is left of it">
          <Text preset="caption" selectable>
            {record.storedText.replaceAll(',"', ',\n"')}
          </Text>
        </Disclosure>
      )}
      <Button
        label="I have entered it again"
        kind="secondary"
        onPress={() => onSettle(deleteRecord(record), 'Damaged copy removed')}
      />
      <Button
        label="Discard"
        kind="plainDanger"
        onPress={() => onSettle(discardDamaged(record), 'Damaged record discarded')}
      />
    </Card>
  );
}
