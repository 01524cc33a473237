import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { ScrollPage } from '@/components/ScrollPage';
import { Page } from '@/components/sheets/Page';
import { Text } from '@/components/Text';
import { useToast } from '@/components/toast/useToast';
import { useNavigate } from '@/components/useNavigate';
import { useTask } from '@/components/useTask';
import { ValueRow } from '@/components/ValueRow';
import { entryRecordsIn } from '@/domain/garage/lists';
import { likeNamed, mergeVehicles, type Pair, twinsIn } from '@/domain/garage/mergeVehicles';
import { commitUndoably } from '@/store/confirmed';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectDisplay, selectLocal, selectLogs } from '@/store/selectors';
import { layout } from '@/styles';

import { VehicleChoice } from './VehicleChoice';

const TITLE = 'Merge vehicles';

function Outcome({ kept, other }: { kept: Pair[0]; other: Pair[1] }): ReactElement {
  const display = useAppSelector(selectDisplay);
  const { all, twice } = useMemo(
    () => ({
      all: [kept, other].flatMap(entryRecordsIn).length,
      twice: twinsIn([kept, other]).size,
    }),
    [kept, other],
  );
  const count = (entries: number): string => display.count(entries, 'record');
  return (
    <Card title="After merging">
      <ValueRow label={kept.vehicle.name} value={count(all - twice)} testID="merged-count" />
      <ValueRow label="Typed on both, kept once" value={count(twice)} testID="twin-count" />
    </Card>
  );
}

export function MergePage(): ReactElement {
  const dispatch = useAppDispatch();
  const navigate = useNavigate();
  const toast = useToast();
  const task = useTask();
  const logs = useAppSelector(selectLogs);
  const { keptApart } = useAppSelector(selectLocal);
  const [ids, setIds] = useState(() =>
    (likeNamed(logs, keptApart) ?? logs).map(({ vehicle }) => vehicle.id),
  );
  const kept = logs.find(({ vehicle }) => vehicle.id === ids[0]) ?? logs[0];
  const others = logs.filter((log) => log !== kept);
  const other = others.find(({ vehicle }) => vehicle.id === ids[1]) ?? others[0];

  if (!kept || !other) {
    return (
      <Page title={TITLE}>
        <EmptyState icon="garage" title="Nothing to merge" message="Merging takes two vehicles." />
      </Page>
    );
  }
  const [keptId, otherId] = [kept.vehicle.id, other.vehicle.id];

  async function merge(): Promise<void> {
    const undo = await dispatch(commitUndoably(mergeVehicles(keptId, otherId)));
    navigate.close();
    toast({ message: 'Vehicles merged', undo });
  }

  return (
    <Page title={TITLE}>
      <ScrollPage>
        <Text color="muted">
          For one vehicle that was added twice, as on two phones. Their entries become one history.
        </Text>
        <View style={layout.stack}>
          <VehicleChoice
            label="Keep the name and details of"
            logs={logs}
            value={kept}
            onChange={(id) => setIds([id, id === otherId ? keptId : otherId])}
          />
          <VehicleChoice
            label="Merge it with"
            logs={others}
            value={other}
            onChange={(id) => setIds([keptId, id])}
          />
        </View>
        <Outcome kept={kept} other={other} />
      </ScrollPage>
      <ActionBar>
        <Notice message={task.failure} />
        <Button label="Merge" onPress={() => task.run('Not merged.', merge)} />
      </ActionBar>
    </Page>
  );
}
