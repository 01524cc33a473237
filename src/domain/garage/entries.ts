import { type Day, dayOf, type Month, monthOf } from '@/utils/calendar';
import { toScaled } from '@/utils/decimal';
import { compareText } from '@/utils/sorted';
import { instantOf } from '@/utils/timestamp';

import { MEASURE_SCALE, MONEY_SCALE } from '../records/quantities';
import type { Expense, FillUp } from '../records';
import { type Measure, measureOf } from '../records/units';

/**
 * A record with its text parsed once, so that a pass over a long history only adds integers.
 * `km` and `volume` are in `MEASURE_SCALE`, and `cost` is in `MONEY_SCALE`.
 */
interface ParsedEntry {
  day: Day;
  month: Month;
  cost: number;
}

export interface FillUpEntry extends ParsedEntry {
  record: FillUp;
  instant: number;
  km: number;
  volume: number;
  measure: Measure;
}

export interface ExpenseEntry extends ParsedEntry {
  record: Expense;
  /** An expense has a day and no time. */
  instant: null;
  km: number | null;
}

export type Entry = FillUpEntry | ExpenseEntry;
/** An entry that holds an odometer reading. */
export type Reading = Entry & { km: number };

export function hasReading<T extends Entry>(entry: T): entry is T & { km: number } {
  return entry.km !== null;
}

export function scaled(kmOrVolume: string): number {
  return toScaled(kmOrVolume, MEASURE_SCALE);
}

export function costOf(record: FillUp | Expense): number {
  return toScaled(record.kind === 'fillUp' ? record.total : record.amount, MONEY_SCALE);
}

export function fillUpEntry(record: FillUp): FillUpEntry {
  return {
    record,
    day: dayOf(record.date),
    month: monthOf(record.date),
    cost: costOf(record),
    instant: instantOf(record.date),
    km: scaled(record.odometerKm),
    volume: scaled(record.volume),
    measure: measureOf(record.fuelType),
  };
}

export function expenseEntry(record: Expense): ExpenseEntry {
  return {
    record,
    day: record.date,
    month: monthOf(record.date),
    cost: costOf(record),
    instant: null,
    km: record.odometerKm === undefined ? null : scaled(record.odometerKm),
  };
}

/** Ties fall to what was pumped, a top-off last, so that the order of entry changes no figure. */
export function compareFillUps(a: FillUpEntry, b: FillUpEntry): number {
  return (
    a.instant - b.instant ||
    a.km - b.km ||
    Number(a.record.fullTank) - Number(b.record.fullTank) ||
    b.volume - a.volume ||
    compareText(a.record.id, b.record.id)
  );
}

export function compareExpenses(a: ExpenseEntry, b: ExpenseEntry): number {
  return (
    compareText(a.day, b.day) ||
    (a.km ?? -1) - (b.km ?? -1) ||
    a.record.updatedAt - b.record.updatedAt ||
    compareText(a.record.id, b.record.id)
  );
}
