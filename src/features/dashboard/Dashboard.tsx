import type { ReactElement, ReactNode } from 'react';

import { ActionBar } from '@/components/ActionBar';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScrollPage } from '@/components/ScrollPage';
import { useNavigate } from '@/components/useNavigate';
import { wordsFor } from '@/domain/display/fuelWords';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay, selectHistory } from '@/store/selectors';

import { AverageCard, type EconomyChart } from './AverageCard';
import { CostCard } from './CostCard';
import { EconomySign } from './EconomySign';
import { MonthCards } from './MonthCards';
import { SecondFuelCard } from './SecondFuelCard';

interface Props {
  Chart: EconomyChart;
  dueReminders: ReactNode;
  reminders: ReactNode;
}

export function Dashboard({ Chart, dueReminders, reminders }: Props): ReactElement | null {
  const navigate = useNavigate();
  const display = useAppSelector(selectDisplay);
  const history = useAppSelector(selectHistory);
  if (!history) return null;
  const { fillUps, expenses, readings, vehicle } = history.log;
  const words = wordsFor(vehicle.fuelType);
  const icon = vehicle.fuelType === 'electric' ? 'charge' : 'fuel';
  const hasFillUps = fillUps.length > 0;
  const hasEntries = hasFillUps || expenses.length + readings.length > 0;

  return (
    <>
      <ScrollPage>
        {hasFillUps ? (
          <EconomySign log={history.log} display={display} />
        ) : (
          <EmptyState
            icon={icon}
            title={`Add your first ${words.fillUp}`}
            message={`${icon === 'charge' ? 'Charge the battery' : 'Fill the tank'} and note the odometer. Your economy follows from there.`}
          />
        )}
        {dueReminders}
        {hasEntries && !vehicle.saleDate && <MonthCards />}
        {reminders}
        {hasFillUps && <AverageCard Chart={Chart} economy={history} display={display} />}
        {hasFillUps && <SecondFuelCard log={history.log} display={display} />}
        {(hasEntries || vehicle.purchasePrice) && <CostCard />}
      </ScrollPage>
      <ActionBar>
        {vehicle.saleDate ? (
          <Button
            label="Switch vehicle"
            icon="garage"
            kind="secondary"
            onPress={() => navigate.open('Garage')}
          />
        ) : (
          <Button
            label={`Add ${words.fillUp}`}
            icon={icon}
            onPress={() => navigate.open('FillUp')}
          />
        )}
      </ActionBar>
    </>
  );
}
