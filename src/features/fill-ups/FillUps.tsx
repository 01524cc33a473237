import { type ReactElement, useCallback, useMemo } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HistoryList } from '@/components/HistoryList';
import { useNavigate } from '@/components/useNavigate';
import { figureText, NO_ECONOMY_LABELS } from '@/domain/display/display';
import type { FillUp } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay, selectHistory } from '@/store/selectors';
import { groupByMonth } from '@/utils/grouping';

import { FillUpRow } from './FillUpRow';

export function FillUps(): ReactElement | null {
  const navigate = useNavigate();
  const edit = useCallback(({ id }: FillUp) => navigate.open('FillUp', { id }), [navigate]);
  const display = useAppSelector(selectDisplay);
  const history = useAppSelector(selectHistory);
  const fillUps = history?.log.fillUps;
  const months = useMemo(() => groupByMonth(fillUps ?? []), [fillUps]);
  if (!history) return null;

  return (
    <HistoryList
      entries={history.log.fillUps}
      summarise={(month) => display.spending(months.get(month) ?? [])}
      renderRow={(entry, place, index) => {
        const outcome = history.outcomes[index]!;
        const hasFigure = typeof outcome !== 'string';
        return (
          <FillUpRow
            entry={entry}
            economy={hasFigure ? figureText(display.economy(outcome)) : NO_ECONOMY_LABELS[outcome]}
            tone={hasFigure ? 'figure' : outcome === 'outOfOrder' ? 'fault' : 'reason'}
            display={display}
            onPress={edit}
            {...place}
          />
        );
      }}
      empty={
        <EmptyState
          icon="fuel"
          title="No fill-ups yet"
          message="Each fill-up you log is listed here with its economy."
        >
          <Button label="Add fill-up" onPress={() => navigate.open('FillUp')} />
        </EmptyState>
      }
    />
  );
}
