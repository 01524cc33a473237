import { type ReactElement, useCallback, useMemo } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HistoryList, type RowPlace } from '@/components/HistoryList';
import { useNavigate } from '@/components/useNavigate';
import { outcomeText, wordsFor } from '@/domain/display/fuelWords';
import { distanceSinceLast } from '@/domain/distance/distance';
import { ratingOf } from '@/domain/fuel/consumption';
import { placeOf, yieldsBefore } from '@/domain/fuel/economy';
import type { FillUpEntry, ReadingEntry } from '@/domain/garage/entries';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay, selectHistory } from '@/store/selectors';
import { monthRange, within } from '@/utils/dayRange';
import { insertSorted } from '@/utils/sorted';

import { FillUpRow } from './FillUpRow';
import { ReadingRow } from './ReadingRow';

type Item = FillUpEntry | ReadingEntry;

const isReading = (item: Item): item is ReadingEntry => item.record.kind === 'reading';

export function FillUps(): ReactElement | null {
  const navigate = useNavigate();
  const editFillUp = useCallback((id: string) => navigate.open('FillUp', { id }), [navigate]);
  const editReading = useCallback((id: string) => navigate.open('Reading', { id }), [navigate]);
  const display = useAppSelector(selectDisplay);
  const history = useAppSelector(selectHistory);
  const { fillUps, readings } = history?.log ?? {};
  const items = useMemo(
    () =>
      insertSorted<Item>(
        fillUps ?? [],
        readings ?? [],
        (a, b) => a.instant - b.instant || (a.km ?? 0) - (b.km ?? 0),
      ),
    [fillUps, readings],
  );
  if (!history) return null;
  const { log, outcomes, outOfOrder } = history;
  const { fuelType, secondFuelType } = log.vehicle;
  const { fillUp } = wordsFor(fuelType);

  const renderRow = (entry: Item, place: RowPlace): ReactElement => {
    if (isReading(entry))
      return (
        <ReadingRow
          entry={entry}
          outOfOrder={outOfOrder.has(entry)}
          display={display}
          onPress={editReading}
          {...place}
        />
      );
    const index = placeOf(entry, log);
    const outcome = outcomes[index]!;
    return (
      <FillUpRow
        entry={entry}
        economy={outcomeText(outcome, entry.record.fuelType, display)}
        rating={
          typeof outcome === 'string' ? null : ratingOf(outcome, yieldsBefore(outcome, history))
        }
        outOfOrder={outcome === 'outOfOrder'}
        distance={distanceSinceLast(index, log)}
        namesFuel={secondFuelType !== undefined || entry.record.fuelType !== fuelType}
        display={display}
        onPress={editFillUp}
        {...place}
      />
    );
  };

  return (
    <HistoryList
      entries={items}
      summarise={(month) => display.spending(within(monthRange(month), log.fillUps))}
      renderRow={renderRow}
      empty={
        <EmptyState
          icon={fuelType === 'electric' ? 'charge' : 'fuel'}
          title={`No ${fillUp}s yet`}
          message={`Each ${fillUp} you log is listed here with its economy.`}
        >
          <Button label={`Add ${fillUp}`} onPress={() => navigate.open('FillUp')} />
        </EmptyState>
      }
    />
  );
}
