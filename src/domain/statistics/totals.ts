import type { Day } from '@/utils/calendar';
import { type DayRange, within, yearRange } from '@/utils/dayRange';
import { monthsAfter } from '@/utils/monthsAfter';

import { costPerDistance, type Rate } from '../costs/rates';
import { addSpends, type Spend, spendOf } from '../costs/spend';
import { type Distance, distanceIn } from '../distance/distance';
import type { VehicleLog } from '../garage/garage';

export interface Driven extends Pick<Distance, 'km' | 'shared'> {
  /** From the first to the last day that any vehicle's readings cover. */
  covered: DayRange;
}

/** Null where no vehicle's readings cover any of the range. */
export function drivenIn(range: DayRange, logs: readonly VehicleLog[]): Driven | null {
  const known = logs.flatMap((log) => distanceIn(range, log) ?? []);
  if (known.length === 0) return null;
  const days = known.flatMap(({ covered }) => [covered.from, covered.to]).sort();
  return {
    km: known.reduce((sum, { km }) => sum + km, 0),
    shared: known.some(({ shared }) => shared),
    covered: { from: days[0]!, to: days.at(-1)! },
  };
}

export function addRates(rates: readonly Rate[]): Rate | null {
  if (rates.length === 0) return null;
  return rates.reduce((a, b) => ({ cost: a.cost + b.cost, per: a.per + b.per }));
}

export interface Totals {
  fillUps: number;
  expenses: number;
  spend: Spend;
  driven: Driven | null;
  /** Fuel and expenses per distance, each a sum over a sum. Together they are the cost per km. */
  terms: Rate[] | null;
  estimated: boolean;
  /** Expenses from before the first reading, which are in no rate. */
  early: number;
  /** The names of the vehicles that have entries, and no distance or no rate. */
  undriven: string[];
  unrated: string[];
}

export function totalsFor(range: DayRange, logs: readonly VehicleLog[], currency: string): Totals {
  const each = logs.map((log) => ({
    log,
    fillUps: within(range, log.fillUps),
    expenses: within(range, log.expenses),
    rates: costPerDistance(log, currency, range),
  }));
  const sum = (count: (one: (typeof each)[number]) => number): number =>
    each.reduce((all, one) => all + count(one), 0);
  const used = each.filter(({ fillUps, expenses }) => fillUps.length + expenses.length > 0);
  const rated = each.map(({ rates }) => rates).filter(({ terms }) => terms);
  const fuel = addRates(rated.map((rates) => rates.fuel!));
  return {
    fillUps: sum(({ fillUps }) => fillUps.length),
    expenses: sum(({ expenses }) => expenses.length),
    spend: addSpends(
      ...each.flatMap((one) => [spendOf(currency, one.fillUps), spendOf(currency, one.expenses)]),
    ),
    driven: drivenIn(range, logs),
    terms: fuel && [fuel, addRates(rated.map((rates) => rates.expenses!))!],
    estimated: rated.some((rates) => rates.fuel!.estimated),
    early: sum(({ rates }) => (rates.terms ? rates.early : 0)),
    undriven: used.flatMap(({ log }) => (distanceIn(range, log) ? [] : log.vehicle.name)),
    unrated: used.flatMap(({ log, rates }) => (rates.terms ? [] : log.vehicle.name)),
  };
}

/** This year so far, the same days of last year, and all of last year. */
export function yearRanges(today: Day): Record<'current' | 'before' | 'last', DayRange> {
  const year = parseInt(today, 10);
  const last = yearRange(year - 1);
  const sameDay = monthsAfter(today, -12);
  return { current: { ...yearRange(year), to: today }, before: { ...last, to: sameDay }, last };
}
