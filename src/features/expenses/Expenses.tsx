import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { HistoryList } from '@/components/HistoryList';
import { useNavigate } from '@/components/useNavigate';
import type { ExpenseEntry } from '@/domain/garage/entries';
import { CATEGORY_LABELS } from '@/domain/display/labels';
import { CATEGORY_IDS, type CategoryId, type Expense } from '@/domain/records';
import { useAppSelector } from '@/store/hooks';
import { selectDisplay, selectHistory } from '@/store/selectors';
import { layout, space, themedStyles } from '@/styles';
import { formatMonth, type Month } from '@/utils/calendar';
import { groupByMonth } from '@/utils/grouping';

import { Breakdown } from './Breakdown';
import { ExpenseRow } from './ExpenseRow';
import { FilterChip } from './FilterChip';

const NONE: readonly ExpenseEntry[] = [];

function inCategory(
  expenses: readonly ExpenseEntry[],
  category: CategoryId | null,
): readonly ExpenseEntry[] {
  return category ? expenses.filter(({ record }) => record.categoryId === category) : expenses;
}

export function Expenses(): ReactElement {
  const navigate = useNavigate();
  const edit = useCallback(({ id }: Expense) => navigate.open('Expense', { id }), [navigate]);
  const styles = useStyles();
  const display = useAppSelector(selectDisplay);
  const history = useAppSelector(selectHistory);
  const [category, setCategory] = useState<CategoryId | null>(null);
  const [month, setMonth] = useState<Month | null>(null);

  const all = history?.log.expenses ?? NONE;
  const months = useMemo(() => groupByMonth(all), [all]);
  const shown = useMemo(
    () => inCategory(month ? (months.get(month) ?? NONE) : all, category),
    [all, months, month, category],
  );

  function clearFilters(): void {
    setCategory(null);
    setMonth(null);
  }

  return (
    <>
      {all.length > 0 && (
        <View style={[layout.content, styles.filters]}>
          <FilterChip
            title="Category"
            everything="All categories"
            values={CATEGORY_IDS}
            labelOf={(id) => CATEGORY_LABELS[id]}
            value={category}
            onChange={setCategory}
          />
          <FilterChip
            title="Month"
            everything="All months"
            values={[...months.keys()].reverse()}
            labelOf={formatMonth}
            value={month}
            onChange={setMonth}
          />
        </View>
      )}
      <HistoryList
        // A new filter starts at the top.
        key={`${category} ${month}`}
        entries={shown}
        header={shown.length > 0 ? <Breakdown expenses={shown} display={display} /> : undefined}
        summarise={(each) => display.spending(inCategory(months.get(each) ?? NONE, category))}
        renderRow={(entry, place) => (
          <ExpenseRow
            entry={entry}
            outOfOrder={history?.outOfOrder.has(entry) ?? false}
            display={display}
            onPress={edit}
            {...place}
          />
        )}
        empty={
          all.length === 0 ? (
            <EmptyState
              icon="expense"
              title="No expenses yet"
              message="Log service, insurance, tolls and parking to see where the money goes."
            >
              <Button label="Add expense" onPress={() => navigate.open('Expense')} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="filter"
              title="Nothing matches"
              message="No expense fits these filters."
            >
              <Button label="Clear filters" kind="secondary" onPress={clearFilters} />
            </EmptyState>
          )
        }
      />
    </>
  );
}

const useStyles = themedStyles(() => ({
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, paddingBottom: space.sm },
}));
