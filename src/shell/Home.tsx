import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { useImport } from '@/components/useImport';
import { EmptyGarage } from '@/features/garage/EmptyGarage';
import { Recovery } from '@/features/recovery/Recovery';
import { pickFile } from '@/services/files';
import { useAppSelector } from '@/store/hooks';
import { selectActiveLog, selectStatus } from '@/store/selectors';

import { Tabs } from './Tabs';
import type { TabKey } from './tabTable';
import { VehicleHeader } from './VehicleHeader';

/** The screen under all others. */
export function Home({ tab = 'dashboard' }: { tab?: TabKey }): ReactElement | null {
  const status = useAppSelector(selectStatus);
  const log = useAppSelector(selectActiveLog);
  const startImport = useImport(pickFile);

  if (status.kind === 'loading') return null;
  if (status.kind !== 'ready') return <Recovery status={status} onImport={startImport} />;
  if (!log) return <EmptyGarage />;
  return (
    <Screen toBottomEdge>
      <VehicleHeader log={log} />
      {/* Keyed, so that another vehicle starts at the top and unfiltered. */}
      <Tabs key={log.vehicle.id} tab={tab} />
    </Screen>
  );
}
