import { type Day, monthsBetween } from '@/utils/calendar';
import { monthsAfter } from '@/utils/monthsAfter';
import { MS_PER_DAY } from '@/utils/timestamp';

import { type ChangeBuilder, following } from '../garage/changes';
import { findLog, type Garage } from '../garage/garage';
import type { Expense, Recurring, StoredRecord } from '../records';
import { derivedId } from '../records/derivedId';

type Schedule = Pick<Recurring, 'every' | 'startsOn' | 'endsOn' | 'madeThrough'>;

/** The first due day that has no entry yet. Each counts from the start, so the 31st comes back. */
export function nextDue({ every, startsOn, endsOn, madeThrough }: Schedule): Day | null {
  const step = every === 'year' ? 12 : 1;
  const due = (count: number): Day => monthsAfter(startsOn, count * step);
  let day = startsOn;
  if (madeThrough && madeThrough >= startsOn) {
    const count = Math.floor(monthsBetween(startsOn, madeThrough) / step);
    day = due(count) > madeThrough ? due(count) : due(count + 1);
  }
  return endsOn && day > endsOn ? null : day;
}

export function dueDays(schedule: Schedule, through: Day): Day[] {
  const days: Day[] = [];
  for (let day = nextDue(schedule); day && day <= through;) {
    days.push(day);
    day = nextDue({ ...schedule, madeThrough: day });
  }
  return days;
}

/** The days that a rule still owes an entry for. A vehicle that is gone or sold owes no more. */
export function daysOwed(rule: Recurring, garage: Garage, today: Day): Day[] {
  const vehicle = findLog(garage, rule.vehicleId)?.vehicle;
  if (!vehicle) return [];
  return dueDays(rule, vehicle.saleDate && vehicle.saleDate < today ? vehicle.saleDate : today);
}

/** What a rule and its entries have in common. */
export function termsOf(
  record: Expense | Recurring,
): Omit<Expense & StoredRecord, keyof StoredRecord | 'date'> {
  const { vehicleId, categoryId, amount, currency, free, refund, note } = record;
  const { homeAmount, homeCurrency } = record;
  return { vehicleId, categoryId, amount, currency, free, refund, homeAmount, homeCurrency, note };
}

/** The rules of one vehicle that another has too, by id, each with that twin. */
export function repeatedRules(
  garage: Garage,
  keptId: string,
  otherId: string,
): Map<string, Recurring> {
  const markOf = (rule: Recurring): string =>
    JSON.stringify([{ ...termsOf(rule), vehicleId: '', note: '' }, rule.every, nextDue(rule)]);
  const rulesOf = (id: string): Recurring[] =>
    garage.records.recurring.filter(({ vehicleId }) => vehicleId === id);
  const kept = rulesOf(keptId);
  return new Map(
    rulesOf(otherId).flatMap((rule) => {
      const at = kept.findIndex((each) => markOf(each) === markOf(rule));
      return at < 0 ? [] : [[rule.id, kept.splice(at, 1)[0]!]];
    }),
  );
}

function entryOn(date: Day, rule: Recurring): Expense {
  return {
    kind: 'expense',
    id: derivedId(rule.id, date),
    // Before its day began anywhere, so that a copy made late loses to any edit or deletion.
    updatedAt: Math.min(rule.updatedAt, Date.parse(date) - MS_PER_DAY),
    deleted: false,
    ...termsOf(rule),
    date,
    recurringId: rule.id,
  };
}

/** Makes every entry that has come due. One that exists, or was deleted, is left as it is. */
export function makeDueExpenses(today: Day): ChangeBuilder {
  return ({ garage, find }) => ({
    records: garage.records.recurring.flatMap((rule) => {
      const days = daysOwed(rule, garage, today);
      if (days.length === 0) return [];
      const entries = days.map((day) => entryOn(day, rule)).filter(({ id }) => !find(id));
      return [...entries, following(rule, { madeThrough: days.at(-1) })];
    }),
  });
}
