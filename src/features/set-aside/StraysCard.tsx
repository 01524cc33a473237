import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { Text } from '@/components/Text';
import { useNavigate } from '@/components/useNavigate';
import { ValueRow } from '@/components/ValueRow';
import { entrySummary } from '@/domain/display/entryText';
import { type ChangeBuilder, moveEntries } from '@/domain/garage/changes';
import { entryRecordsIn, type Lists } from '@/domain/garage/lists';
import { labelOf } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectLogs, selectSettingsDisplay } from '@/store/selectors';
import { layout } from '@/styles';
import { capitalised } from '@/utils/text';

const MOST_LISTED = 5;

interface Props {
  vehicleId: string;
  entries: Lists;
  onSettle: (build: ChangeBuilder, message: string) => void;
}

/** The entries of one vehicle that is not here. */
export function StraysCard({ vehicleId, entries, onSettle }: Props): ReactElement {
  const navigate = useNavigate();
  const logs = useAppSelector(selectLogs);
  const display = useAppSelector(selectSettingsDisplay);
  const records = entryRecordsIn(entries);
  const count = display.count(records.length, 'entry', 'entries');
  return (
    <Card title="No vehicle" style={layout.stack}>
      <View>
        <Text preset="title">{count}</Text>
        <Text preset="detail" color="muted">
          The vehicle was deleted on another device, or is damaged.
        </Text>
      </View>
      <View>
        {records.slice(-MOST_LISTED).map((record) => (
          <ValueRow
            key={record.id}
            label={capitalised(labelOf(record.kind))}
            value={entrySummary(record, display)}
          />
        ))}
        <Footnote>
          {records.length > MOST_LISTED &&
            `And ${display.number(records.length - MOST_LISTED)} more`}
        </Footnote>
      </View>
      {logs.map(({ vehicle: { id, name } }) => (
        <Button
          key={id}
          label={`Move to ${name}`}
          kind="secondary"
          onPress={() => onSettle(moveEntries(vehicleId, id), `${count} moved to ${name}`)}
        />
      ))}
      <Button
        label="Add vehicle"
        kind={logs.length > 0 ? 'plain' : 'secondary'}
        onPress={() => navigate.open('Vehicle')}
      />
      <Button
        label="Delete"
        kind="plainDanger"
        onPress={() => onSettle(moveEntries(vehicleId, null), `${count} deleted`)}
      />
    </Card>
  );
}
