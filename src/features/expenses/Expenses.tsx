import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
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

interface Filter {
  category: CategoryId | null;
  month: Month | null;
  /** The last `updatedAt` of any expense when the filter was set. */
  latestThen: number;
}

const NO_FILTER: Filter = { category: null, month: null, latestThen: Infinity };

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
  const [{ category, month, latestThen }, setFilter] = useState(NO_FILTER);

  const all = history?.log.expenses ?? NONE;
  const months = useMemo(() => groupByMonth(all), [all]);
  const shown = useMemo(
    () => inCategory(month ? (months.get(month) ?? NONE) : all, category),
    [all, months, month, category],
  );

  const hidden = useMemo(() => {
    const isNew = ({ record }: ExpenseEntry): boolean => record.updatedAt > latestThen;
    return all.filter(isNew).length - shown.filter(isNew).length;
  }, [all, shown, latestThen]);

  const clearFilters = (): void => setFilter(NO_FILTER);
  function filter(change: Partial<Filter>): void {
    const latest = all.reduce((last, { record }) => Math.max(last, record.updatedAt), 0);
    setFilter((old) => ({ ...old, ...change, latestThen: latest }));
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
            onChange={(picked) => filter({ category: picked })}
          />
          <FilterChip
            title="Month"
            everything="All months"
            values={[...months.keys()].reverse()}
            labelOf={formatMonth}
            value={month}
            onChange={(picked) => filter({ month: picked })}
          />
        </View>
      )}
      {hidden > 0 && (
        <Banner
          text={`The filter hides ${display.count(hidden, 'expense')} saved since you set it.`}
        >
          <Button label="Show all" kind="secondary" onPress={clearFilters} />
        </Banner>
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
