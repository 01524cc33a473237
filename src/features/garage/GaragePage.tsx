import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/sheets/Page';
import { useNavigate } from '@/components/useNavigate';
import { useTask } from '@/components/useTask';
import { changeLocal } from '@/domain/garage/changes';
import type { VehicleLog } from '@/domain/garage/garage';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { commit } from '@/store/persistence';
import { selectActiveLog, selectLogs } from '@/store/selectors';
import { layout } from '@/styles';

import { VehicleRow } from './VehicleRow';

export function GaragePage(): ReactElement {
  const navigate = useNavigate();
  const dispatch = useAppDispatch();
  const logs = useAppSelector(selectLogs);
  const active = useAppSelector(selectActiveLog);
  const task = useTask();

  async function activate(log: VehicleLog): Promise<void> {
    if (log !== active) await dispatch(commit(changeLocal({ activeVehicleId: log.vehicle.id })));
    navigate.close();
  }

  return (
    <Page title="Garage">
      <FlatList
        data={logs}
        keyExtractor={(log) => log.vehicle.id}
        contentContainerStyle={[layout.content, layout.stack]}
        ListFooterComponent={
          logs.length > 1 ? (
            <Button
              label="Merge two vehicles"
              kind="quiet"
              onPress={() => navigate.open('Merge')}
            />
          ) : null
        }
        renderItem={({ item }) => (
          <VehicleRow
            log={item}
            active={item === active}
            onPress={() => task.run('The vehicle was not switched.', () => activate(item))}
            onEdit={() => navigate.open('Vehicle', { id: item.vehicle.id })}
          />
        )}
      />
      <ActionBar>
        <Notice message={task.failure} />
        <Button label="Add vehicle" icon="add" onPress={() => navigate.open('Vehicle')} />
      </ActionBar>
    </Page>
  );
}
