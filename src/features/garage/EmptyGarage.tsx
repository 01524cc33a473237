import type { ReactElement, ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Header } from '@/components/Header';
import { Screen } from '@/components/Screen';
import { ScrollPage } from '@/components/ScrollPage';
import { useNavigate } from '@/components/useNavigate';

/** `children` go under the header. */
export function EmptyGarage({ children }: { children?: ReactNode }): ReactElement {
  const navigate = useNavigate();
  return (
    <Screen>
      <Header title="Garage">
        <Button
          label="Settings"
          icon="settings"
          iconOnly
          kind="plain"
          onPress={() => navigate.open('Settings')}
        />
      </Header>
      {children}
      <ScrollPage>
        <EmptyState
          icon="garage"
          title="Your garage is empty"
          message="Add a vehicle to log its fill-ups and learn what it really costs. To bring back an export, open Settings."
        />
      </ScrollPage>
      <ActionBar>
        <Button label="Add vehicle" icon="add" onPress={() => navigate.open('Vehicle')} />
      </ActionBar>
    </Screen>
  );
}
