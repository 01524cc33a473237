import { dayOfMonth, type Month, previousMonth } from '@/utils/calendar';
import { firstIndexWhere } from '@/utils/sorted';

import { averagePrice, type Rate, type Spend, spendOf } from './costs';
import { type Entry, hasReading, type Reading } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';
import { classifyReadings } from '../distance/odometer';
import { type Measure, measureOf } from '../records/units';

/** A month, or its first days. */
export interface Period {
  month: Month;
  throughDay?: number;
}

export interface PeriodFigures {
  entryCount: number;
  spend: Spend;
  price: Rate | null;
  /** How many of the period's fill-ups the price leaves out, for their currency or measure. */
  priceLeftOut: number;
  measure: Measure;
  distance: number | null;
}

/**
 * The period's entries, from a list in order of time. Time zones can put an entry a day out of
 * calendar order, so the search starts a month early.
 */
function within<T extends Entry>({ month, throughDay = 31 }: Period, entries: readonly T[]): T[] {
  const from = previousMonth(month);
  return entries
    .slice(firstIndexWhere(entries, (entry) => entry.month >= from))
    .filter((entry) => entry.month === month && dayOfMonth(entry.day) <= throughDay);
}

/** The period's last reading, less the last one before it or else the period's first. */
function distanceIn(period: Period, log: VehicleLog): number | null {
  const { outOfOrder } = classifyReadings(log);
  const isTrusted = (entry: Entry): entry is Reading => hasReading(entry) && !outOfOrder.has(entry);
  let before = -1;
  let first = Infinity;
  let last = -1;
  for (const entries of [log.fillUps, log.expenses] as (readonly Entry[])[]) {
    const earlier = entries.findLast((entry) => entry.month < period.month && isTrusted(entry));
    before = Math.max(before, earlier?.km ?? -1);
    for (const { km } of within(period, entries).filter(isTrusted)) {
      first = Math.min(first, km);
      last = Math.max(last, km);
    }
  }
  return last < 0 ? null : Math.max(last - (before < 0 ? first : before), 0);
}

export function figuresFor(period: Period, log: VehicleLog, currency: string): PeriodFigures {
  const fillUps = within(period, log.fillUps);
  const expenses = within(period, log.expenses);
  const measure = fillUps[fillUps.length - 1]?.measure ?? measureOf(log.vehicle.fuelType);
  const priced = fillUps.filter(
    (entry) => entry.measure === measure && entry.record.currency === currency,
  );
  return {
    entryCount: fillUps.length + expenses.length,
    spend: spendOf(currency, fillUps, expenses),
    price: averagePrice(priced),
    priceLeftOut: fillUps.length - priced.length,
    measure,
    distance: distanceIn(period, log),
  };
}
