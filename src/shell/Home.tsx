import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { useImport } from '@/components/useImport';
import { EmptyGarage } from '@/features/garage/EmptyGarage';
import { Recovery } from '@/features/recovery/Recovery';
import { SetAsideBanner } from '@/features/set-aside/SetAsideBanner';
import { Welcome } from '@/features/sign-in/Welcome';
import { FirstSync } from '@/features/sync-status/FirstSync';
import { SyncBanner } from '@/features/sync-status/SyncBanner';
import { pickFile } from '@/services/files';
import { selectAccount, selectFetchingFirst, selectOpensOnSignIn } from '@/store/account/selectors';
import { useAppSelector } from '@/store/hooks';
import { selectActiveLog, selectStatus } from '@/store/selectors';
import { useTwoColumns } from '@/styles';

import { Tabs } from './Tabs';
import type { TabKey } from './tabTable';
import { VehicleHeader } from './VehicleHeader';

/** The screen under all others. */
export function Home({ tab = 'dashboard' }: { tab?: TabKey }): ReactElement | null {
  const status = useAppSelector(selectStatus);
  const log = useAppSelector(selectActiveLog);
  const opensOnSignIn = useAppSelector(selectOpensOnSignIn);
  const fetchingFirst = useAppSelector(selectFetchingFirst);
  const account = useAppSelector(selectAccount);
  const banner = (
    <>
      {account && <SyncBanner />}
      <SetAsideBanner />
    </>
  );
  const twoColumns = useTwoColumns();
  const startImport = useImport(pickFile);

  if (status.kind === 'loading') return null;
  if (status.kind !== 'ready') return <Recovery status={status} onImport={startImport} />;
  if (opensOnSignIn) return <Welcome />;
  if (!log) return fetchingFirst ? <FirstSync /> : <EmptyGarage>{banner}</EmptyGarage>;
  return (
    <Screen toBottomEdge>
      <VehicleHeader log={log} wide={twoColumns && tab === 'statistics'} />
      {banner}
      {/* Keyed, so that another vehicle starts at the top and unfiltered. */}
      <Tabs key={log.vehicle.id} tab={tab} />
    </Screen>
  );
}
