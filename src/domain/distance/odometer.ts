import type { Day } from '@/utils/calendar';
import { firstIndexWhere, outOfSequence } from '@/utils/sorted';

import { type Entry, hasReading, type Reading, scaled } from '../garage/entries';
import type { VehicleLog } from '../garage/garage';

export interface Readings {
  /** The readings that figures may rest on. */
  trusted: readonly Reading[];
  /** Entries whose reading contradicts the others. Imports can bring these. */
  outOfOrder: ReadonlySet<Entry>;
}

function without<T extends Entry>(
  entries: readonly T[],
  unwanted: ReadonlySet<Entry>,
): readonly T[] {
  return unwanted.size === 0 ? entries : entries.filter((entry) => !unwanted.has(entry));
}

/** Fill-ups are judged among themselves first, so that a slip on a toll never voids an economy. */
function classify(log: VehicleLog): Readings {
  const outOfOrder = new Set<Entry>(outOfSequence(log.fillUps, (entry) => entry.km));
  const fillUps = without(log.fillUps, outOfOrder);

  const expenses = log.expenses.filter(hasReading);
  for (const expense of expenses) {
    const before = fillUps[firstIndexWhere(fillUps, ({ day }) => day >= expense.day) - 1];
    const after = fillUps[firstIndexWhere(fillUps, ({ day }) => day > expense.day)];
    if ((before && expense.km < before.km) || (after && expense.km > after.km)) {
      outOfOrder.add(expense);
    }
  }
  for (const expense of outOfSequence(without(expenses, outOfOrder), (entry) => entry.km)) {
    outOfOrder.add(expense);
  }

  return { trusted: ([] as Reading[]).concat(fillUps, without(expenses, outOfOrder)), outOfOrder };
}

const classified = new WeakMap<VehicleLog, Readings>();

/** Worked out once for each state of a log, for the figures and the forms alike. */
export function classifyReadings(log: VehicleLog): Readings {
  if (!classified.has(log)) classified.set(log, classify(log));
  return classified.get(log)!;
}

/** The highest of the starting odometer and every live reading. */
export function currentOdometer({ vehicle, fillUps, expenses }: VehicleLog): number {
  const higher = (km: number, entry: Entry): number => Math.max(km, entry.km ?? 0);
  return expenses.reduce(higher, fillUps.reduce(higher, scaled(vehicle.startOdometerKm)));
}

/** Where an entry stands in time. An expense has no instant. */
export interface Moment {
  day: Day;
  instant: number | null;
}

export interface Neighbours {
  previous: Reading | null;
  next: Reading | null;
}

/** The readings that bound an entry's. Those at its own instant, or on an expense's day, do not. */
export function neighboursOf(id: string, moment: Moment, trusted: readonly Reading[]): Neighbours {
  let previous: Reading | null = null;
  let next: Reading | null = null;
  for (const reading of trusted) {
    const timed = moment.instant !== null && reading.instant !== null;
    const earlier = timed ? reading.instant! < moment.instant! : reading.day < moment.day;
    const later = timed ? reading.instant! > moment.instant! : reading.day > moment.day;
    if (earlier && (!previous || reading.km >= previous.km) && reading.record.id !== id)
      previous = reading;
    if (later && (!next || reading.km < next.km) && reading.record.id !== id) next = reading;
  }
  return { previous, next };
}
