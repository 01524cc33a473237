import { type ReactElement, useCallback, useState } from 'react';

import { Screen } from '@/components/Screen';
import { Toast } from '@/components/Toast';
import { EmptyGarage } from '@/features/garage/EmptyGarage';
import { Recovery } from '@/features/recovery/Recovery';
import { useAppSelector } from '@/store/hooks';
import { selectActiveLog, selectStatus } from '@/store/selectors';

import { Tabs } from './Tabs';
import { useNavigation } from './useNavigation';
import { VehicleHeader } from './VehicleHeader';

/** The screen under all sheets. */
export function Root(): ReactElement | null {
  const status = useAppSelector(selectStatus);
  const log = useAppSelector(selectActiveLog);
  const [tab, setTab] = useState(0);
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const hideToast = useCallback(() => setToast(null), []);
  const navigation = useNavigation(
    useCallback(() => setTab(0), []),
    useCallback((message: string) => setToast({ message }), []),
  );

  if (status.kind === 'loading') return null;
  if (status.kind !== 'ready') return <Recovery status={status} onImport={navigation.openImport} />;
  if (!log)
    return <EmptyGarage onAdd={navigation.openVehicle} onSettings={navigation.openSettings} />;
  return (
    <Screen toBottomEdge>
      <VehicleHeader log={log} navigation={navigation} />
      {/* Keyed, so that another vehicle starts at the top and unfiltered. */}
      <Tabs key={log.vehicle.id} index={tab} onIndexChange={setTab} navigation={navigation} />
      <Toast toast={toast} aboveAction={tab === 0} onDone={hideToast} />
    </Screen>
  );
}
