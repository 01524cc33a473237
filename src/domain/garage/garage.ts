import { groupBy } from '@/utils/grouping';
import { compareText, insertSorted } from '@/utils/sorted';

import {
  compareExpenses,
  compareFillUps,
  type Entry,
  type ExpenseEntry,
  expenseEntry,
  type FillUpEntry,
  fillUpEntry,
} from './entries';
import type { Expense, FillUp, LiveRecord, StoredRecord, Vehicle } from '../records';
import { DEFAULT_SETTINGS, type Settings } from '../records/settings';

/** One vehicle with its live entries, oldest first. */
export interface VehicleLog {
  vehicle: Vehicle;
  fillUps: readonly FillUpEntry[];
  expenses: readonly ExpenseEntry[];
}

/** Everything live. */
export interface Garage {
  settings: Settings;
  /** In order of name. */
  logs: readonly VehicleLog[];
}

/** What one atomic write stores. */
export interface Change {
  records: readonly StoredRecord[];
  settings?: Partial<Settings>;
}

export const EMPTY_GARAGE: Garage = { settings: DEFAULT_SETTINGS, logs: [] };

export function findLog(garage: Garage, vehicleId: string | null): VehicleLog | undefined {
  return garage.logs.find((log) => log.vehicle.id === vehicleId);
}

/** The log that an entry is saved to. Another tab may have deleted it since the form opened. */
export function logForEntry(garage: Garage, vehicleId: string): VehicleLog {
  const log = findLog(garage, vehicleId);
  if (!log) throw new Error('Its vehicle has been deleted.');
  return log;
}

export function activeLog(garage: Garage): VehicleLog | undefined {
  return findLog(garage, garage.settings.activeVehicleId) ?? garage.logs[0];
}

export function entriesOf(log: VehicleLog): Entry[] {
  return ([] as Entry[]).concat(log.fillUps, log.expenses);
}

export function entryRecordsOf(logs: readonly VehicleLog[]): (FillUp | Expense)[] {
  return logs.flatMap(entriesOf).map((entry) => entry.record);
}

export function recordsOf(logs: readonly VehicleLog[]): LiveRecord[] {
  return [...logs.map((log) => log.vehicle), ...entryRecordsOf(logs)];
}

/** Returns the same list where nothing in it changed, so that what is derived from it is reused. */
function revise<T extends Entry>(
  entries: readonly T[],
  changedIds: ReadonlySet<string>,
  additions: readonly T[],
  compare: (a: T, b: T) => number,
): readonly T[] {
  if (changedIds.size === 0 && additions.length === 0) return entries;
  const kept = entries.filter((entry) => !changedIds.has(entry.record.id));
  if (additions.length > 0) return insertSorted(kept, additions, compare);
  return kept.length === entries.length ? entries : kept;
}

function compareVehicles(a: Vehicle, b: Vehicle): number {
  return compareText(a.name.toLowerCase(), b.name.toLowerCase()) || compareText(a.id, b.id);
}

function reviseLogs(garage: Garage, records: readonly StoredRecord[]): VehicleLog[] {
  const changed = {
    vehicle: new Set<string>(),
    fillUp: new Set<string>(),
    expense: new Set<string>(),
  };
  const vehicles: Vehicle[] = [];
  const fillUps: FillUpEntry[] = [];
  const expenses: ExpenseEntry[] = [];
  for (const record of records) {
    // At start-up there is nothing to replace, and hashing every id would be wasted.
    if (garage.logs.length > 0) changed[record.kind].add(record.id);
    if (record.deleted) continue;
    if (record.kind === 'vehicle') vehicles.push(record);
    else if (record.kind === 'fillUp') fillUps.push(fillUpEntry(record));
    else expenses.push(expenseEntry(record));
  }
  const newFillUps = groupBy(fillUps, (entry) => entry.record.vehicleId);
  const newExpenses = groupBy(expenses, (entry) => entry.record.vehicleId);
  const oldLogs = new Map(garage.logs.map((log) => [log.vehicle.id, log]));

  return garage.logs
    .map((log) => log.vehicle)
    .filter((vehicle) => !changed.vehicle.has(vehicle.id))
    .concat(vehicles)
    .sort(compareVehicles)
    .map((vehicle) => {
      const old = oldLogs.get(vehicle.id);
      const log = {
        vehicle,
        fillUps: revise(
          old?.fillUps ?? [],
          changed.fillUp,
          newFillUps.get(vehicle.id) ?? [],
          compareFillUps,
        ),
        expenses: revise(
          old?.expenses ?? [],
          changed.expense,
          newExpenses.get(vehicle.id) ?? [],
          compareExpenses,
        ),
      };
      const same =
        old?.vehicle === vehicle && old.fillUps === log.fillUps && old.expenses === log.expenses;
      return same ? old : log;
    });
}

export function applyChange(garage: Garage, { records, settings }: Change): Garage {
  return {
    settings: settings ? { ...garage.settings, ...settings } : garage.settings,
    logs: records.length > 0 ? reviseLogs(garage, records) : garage.logs,
  };
}
