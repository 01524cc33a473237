import { dayOfMonth, type Month } from '@/utils/calendar';

import { averagePrice, type Rate, type Spend, spendOf } from './costs';
import type { Entry, Reading } from './entries';
import type { VehicleLog } from './garage';
import { type Measure, measureOf } from './units';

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

function within({ month, throughDay = 31 }: Period): (entry: Entry) => boolean {
  return (entry) => entry.month === month && dayOfMonth(entry.day) <= throughDay;
}

/** The period's last reading, less the last one before it or else the period's first. */
export function distanceIn(period: Period, readings: readonly Reading[]): number | null {
  const isWithin = within(period);
  let before = -1;
  let first = Infinity;
  let last = -1;
  for (const reading of readings) {
    if (isWithin(reading)) {
      first = Math.min(first, reading.km);
      last = Math.max(last, reading.km);
    } else if (reading.km > before && reading.month < period.month) before = reading.km;
  }
  return last < 0 ? null : Math.max(last - (before < 0 ? first : before), 0);
}

export function figuresFor(
  period: Period,
  log: VehicleLog,
  readings: readonly Reading[],
  currency: string,
): PeriodFigures {
  const fillUps = log.fillUps.filter(within(period));
  const expenses = log.expenses.filter(within(period));
  const measure = fillUps[fillUps.length - 1]?.measure ?? measureOf(log.vehicle.fuelType);
  return {
    entryCount: fillUps.length + expenses.length,
    spend: spendOf(currency, fillUps, expenses),
    price: averagePrice(fillUps, currency, measure),
    priceLeftOut: fillUps.filter(
      (entry) => entry.measure !== measure || entry.record.currency !== currency,
    ).length,
    measure,
    distance: distanceIn(period, readings),
  };
}
