import { groupBy } from '@/utils/grouping';

import type { Span } from '../fuel/economy';
import type { Entry, ExpenseEntry, FillUpEntry } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';
import { classifyReadings } from '../distance/odometer';
import { CATEGORY_IDS, type CategoryId } from '../records';

/** A total in one currency, in `MONEY_SCALE`. */
export interface Spend {
  /** Null where there are entries and all of them are in other currencies. */
  total: number | null;
  /** How many entries are in other currencies. */
  leftOut: number;
}

function spend(total: number, leftOut: number): Spend {
  return { total: total === 0 && leftOut > 0 ? null : total, leftOut };
}

export function spendOf(currency: string, ...lists: (readonly Entry[])[]): Spend {
  let total = 0;
  let leftOut = 0;
  for (const entries of lists) {
    for (const entry of entries) {
      if (entry.record.currency === currency) total += entry.cost;
      else leftOut++;
    }
  }
  return spend(total, leftOut);
}

/** Money, in `MONEY_SCALE`, for an amount of distance or fuel, in `MEASURE_SCALE`. */
export interface Rate {
  cost: number;
  per: number;
}

function rate(cost: number | null, per: number): Rate | null {
  return cost && per > 0 ? { cost, per } : null;
}

/** The fill-ups share one currency and one measure. */
export function averagePrice(fillUps: readonly FillUpEntry[]): Rate | null {
  let cost = 0;
  let volume = 0;
  for (const entry of fillUps) {
    cost += entry.cost;
    volume += entry.volume;
  }
  return rate(cost, volume);
}

export function fuelPerDistance(spans: readonly Span[], currency: string): Rate | null {
  let cost = 0;
  let distance = 0;
  for (const span of spans) {
    if (span.currency !== currency) continue;
    cost += span.cost;
    distance += span.distance;
  }
  return rate(cost, distance);
}

export interface Ownership {
  all: Spend;
  fuel: Spend;
  expenses: Spend;
  distance: number;
  perDistance: Rate | null;
}

export function costOfOwnership(log: VehicleLog, currency: string): Ownership {
  let lowest = Infinity;
  let highest = 0;
  for (const { km, record } of classifyReadings(log).trusted) {
    // Distance paid for in another currency would dilute the rate.
    if (record.currency !== currency) continue;
    if (km < lowest) lowest = km;
    if (km > highest) highest = km;
  }
  const distance = Math.max(highest - lowest, 0);
  const fuel = spendOf(currency, log.fillUps);
  const expenses = spendOf(currency, log.expenses);
  const all = spend((fuel.total ?? 0) + (expenses.total ?? 0), fuel.leftOut + expenses.leftOut);
  return { all, fuel, expenses, distance, perDistance: rate(all.total, distance) };
}

export interface CategorySpend {
  categoryId: CategoryId;
  total: number;
}

/** The categories with any spending, largest first. */
export function spendByCategory(
  expenses: readonly ExpenseEntry[],
  currency: string,
): CategorySpend[] {
  const groups = groupBy(expenses, (entry) => entry.record.categoryId);
  return CATEGORY_IDS.map((categoryId) => ({
    categoryId,
    total: spendOf(currency, groups.get(categoryId) ?? []).total ?? 0,
  }))
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total);
}
