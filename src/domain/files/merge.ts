import { type ChangeContext, nextUpdatedAt } from '../garage/changes';
import type { Change } from '../garage/garage';
import { KIND_LABELS } from '../display/labels';
import type { LiveRecord, RecordKind } from '../records';
import { FIELDS, type FieldValues } from './format';
import { ProblemList } from './problems';
import { type ImportFile, unknownVehicle } from './read';

/** `newerHere` is a record that differs, and that the device changed after the file's copy. */
export type MergeAction = 'add' | 'update' | 'restore' | 'newerHere' | 'unchanged';

export interface MergeSummary {
  counts: Record<MergeAction, Record<RecordKind, number>>;
  appliesSettings: boolean;
}

/** Spreadsheets save about ten significant digits, which is no edit. */
const SPREADSHEET_PRECISION = 1e-9;

function sameNumber(a: number, b: number): boolean {
  const difference = Math.abs(a - b);
  return difference < 0.005 && difference <= SPREADSHEET_PRECISION * Math.max(a, 1);
}

/** The device's record with the fields that the file changes, or null if it changes none. */
function edited(here: LiveRecord, incoming: LiveRecord, file: ImportFile): LiveRecord | null {
  let result: FieldValues | null = null;
  for (const { column, type } of FIELDS[here.kind]) {
    const old = (here as FieldValues)[column];
    const value = (incoming as FieldValues)[column];
    if (old === value || !file.columns.has(column)) continue;
    if (
      type === 'number' &&
      old !== null &&
      value !== null &&
      sameNumber(Number(old), Number(value))
    )
      continue;
    result ??= { ...here };
    result[column] = value;
  }
  return result as LiveRecord | null;
}

/** What importing a file would change. It never deletes. Throws `BadFile` if it cannot be merged. */
export function planMerge(
  file: ImportFile,
  context: ChangeContext,
  replaceNewer = false,
): MergeSummary & { change: Change } {
  const none = (): Record<RecordKind, number> => ({ vehicle: 0, fillUp: 0, expense: 0 });
  const counts = {
    add: none(),
    update: none(),
    restore: none(),
    newerHere: none(),
    unchanged: none(),
  };
  const records: LiveRecord[] = [];
  const problems = new ProblemList();
  const vehicleIds = new Set(context.garage.logs.map((log) => log.vehicle.id));
  for (const { record } of file.records) if (record.kind === 'vehicle') vehicleIds.add(record.id);

  for (const { row, record, hasUpdatedAt } of file.records) {
    const { id, kind } = record;
    const here = context.find(id);
    if (kind !== 'vehicle' && !vehicleIds.has(record.vehicleId)) {
      problems.add(unknownVehicle(row, record.vehicleId));
    } else if (here && here.kind !== kind) {
      problems.add({
        row,
        column: 'id',
        message: `One of your ${KIND_LABELS[here.kind]}s already has this id.`,
      });
    } else if (!here) {
      counts.add[kind]++;
      records.push(record);
    } else if (here.deleted) {
      counts.restore[kind]++;
      records.push({ ...record, updatedAt: nextUpdatedAt(id, context) });
    } else {
      const updated = edited(here, record, file);
      const newerHere = hasUpdatedAt && here.updatedAt > record.updatedAt;
      counts[!updated ? 'unchanged' : newerHere ? 'newerHere' : 'update'][kind]++;
      if (updated && (replaceNewer || !newerHere)) {
        const updatedAt =
          record.updatedAt > here.updatedAt ? record.updatedAt : nextUpdatedAt(id, context);
        records.push({ ...updated, updatedAt });
      }
    }
  }
  problems.throwIfAny();

  const appliesSettings = context.garage.logs.length === 0 && Object.keys(file.settings).length > 0;
  return {
    counts,
    appliesSettings,
    change: { records, settings: appliesSettings ? file.settings : undefined },
  };
}
