import {
  type Change,
  entryRecordsOf,
  findLog,
  type Garage,
  logForEntry,
  recordsOf,
} from './garage';
import type { Expense, FillUp, LiveRecord, StoredRecord, Tombstone } from '../records';

/** What a change is built against: the data as it stands at the moment of writing. */
export interface ChangeContext {
  garage: Garage;
  /** Finds tombstones too. */
  find: (id: string) => StoredRecord | undefined;
  now: number;
}

export type ChangeBuilder = (context: ChangeContext) => Change;

/** Always above the record's last `updatedAt`, even when the clock has gone back. */
export function nextUpdatedAt(id: string, { find, now }: ChangeContext): number {
  return Math.max(now, (find(id)?.updatedAt ?? -1) + 1);
}

/**
 * Saves a form. With the `original` that the form opened on, only the fields that it changed are
 * written, so that what another tab has saved to the other fields is kept.
 */
export function saveRecord<T extends LiveRecord>(record: T, original?: T): ChangeBuilder {
  return (context) => {
    if (record.kind !== 'vehicle') logForEntry(context.garage, record.vehicleId);
    const current = context.find(record.id);
    const saved = { ...record };
    if (original && current && !current.deleted) {
      for (const field of Object.keys(record) as (keyof T)[]) {
        if (record[field] === original[field]) saved[field] = (current as T)[field];
      }
    }
    saved.updatedAt = nextUpdatedAt(record.id, context);
    const isNewVehicle = record.kind === 'vehicle' && !original;
    return {
      records: [saved],
      settings: isNewVehicle ? { activeVehicleId: record.id } : undefined,
    };
  };
}

/** Deletes an entry, or a vehicle with all its entries. */
export function deleteRecord(record: LiveRecord): ChangeBuilder {
  return (context) => {
    const log = findLog(context.garage, record.id);
    return {
      records: (log ? recordsOf([log]) : [record]).map(({ kind, id }): Tombstone => ({
        kind,
        id,
        updatedAt: nextUpdatedAt(id, context),
        deleted: true,
      })),
    };
  };
}

/** The entries that a change of currency offers to relabel. */
export function entriesInCurrentCurrency({ logs, settings }: Garage): (FillUp | Expense)[] {
  return entryRecordsOf(logs).filter((record) => record.currency === settings.currency);
}

export function changeCurrency(currency: string, relabel: boolean): ChangeBuilder {
  return (context) => ({
    settings: { currency },
    records: (relabel ? entriesInCurrentCurrency(context.garage) : []).map((record) => ({
      ...record,
      currency,
      updatedAt: nextUpdatedAt(record.id, context),
    })),
  });
}

export function changeSettings(settings: Change['settings']): ChangeBuilder {
  return () => ({ records: [], settings });
}
