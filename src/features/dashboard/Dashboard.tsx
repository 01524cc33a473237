import type { ReactElement } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollPage } from '@/components/ScrollPage';
import { useNavigate } from '@/components/useNavigate';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay, selectHistory } from '@/store/selectors';

import { AverageCard } from './AverageCard';
import { CostCard } from './CostCard';
import { EconomySign } from './EconomySign';
import { MonthCards } from './MonthCards';

export function Dashboard(): ReactElement | null {
  const navigate = useNavigate();
  const display = useAppSelector(selectDisplay);
  const history = useAppSelector(selectHistory);
  if (!history) return null;
  const hasFillUps = history.log.fillUps.length > 0;
  const hasEntries = hasFillUps || history.log.expenses.length > 0;

  return (
    <>
      <ScrollPage>
        {hasFillUps ? (
          <EconomySign economy={history} display={display} />
        ) : (
          <EmptyState
            icon="fuel"
            title="Add your first fill-up"
            message="Fill the tank and note the odometer. Your economy follows from there."
          />
        )}
        {hasEntries && <MonthCards />}
        {hasFillUps && <AverageCard spans={history.spans} display={display} />}
        {hasEntries && <CostCard />}
      </ScrollPage>
      <ActionBar>
        <Button label="Add fill-up" icon="fuel" onPress={() => navigate.open('FillUp')} />
      </ActionBar>
    </>
  );
}
