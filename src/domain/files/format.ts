import { CAPACITY, MONEY, ODOMETER, PRICE, type Quantity, VOLUME } from '../records/quantities';
import {
  CATEGORY_IDS,
  type Expense,
  type FillUp,
  FUEL_TYPES,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  type RecordKind,
  type Vehicle,
  VEHICLE_TYPES,
} from '../records';
import type { Settings } from '../records/settings';
import { DISTANCE_UNITS, ECONOMY_FORMATS, VOLUME_UNITS } from '../records/units';

export const CSV_VERSION = 1;
/** Rows of records; the header, settings and empty rows are not counted. */
export const MAX_ROWS = 100_000;
export const MAX_BYTES = 50_000_000;

/** In the order in which they are written. */
export const COLUMNS = [
  'recordType',
  'formatVersion',
  'id',
  'vehicleId',
  'name',
  'value',
  'type',
  'fuelType',
  'tankCapacity',
  'startOdometerKm',
  'date',
  'odometerKm',
  'volume',
  'unitPrice',
  'total',
  'categoryId',
  'amount',
  'currency',
  'fullTank',
  'missedPrevious',
  'note',
  'updatedAt',
] as const;
export type Column = (typeof COLUMNS)[number];

export type CellType = (
  | { type: 'id' | 'currency' | 'flag' | 'timestamp' | 'day' }
  | { type: 'text'; longest: number }
  | { type: 'choice'; options: readonly string[] }
  | { type: 'number'; quantity: Quantity }
) & {
  /** What an empty cell means. Without this, the cell must be filled. */
  ifEmpty?: '' | null | false;
  /** Whether the column may be missing although a row of this kind is present. */
  optionalColumn?: true;
};

type Cells<T> = Record<Exclude<keyof T, 'kind' | 'deleted' | 'updatedAt'> & Column, CellType>;

const id: CellType = { type: 'id' };
const currency: CellType = { type: 'currency' };
const fuelType: CellType = { type: 'choice', options: FUEL_TYPES };
const odometer: CellType = { type: 'number', quantity: ODOMETER };
const money: CellType = { type: 'number', quantity: MONEY };
const note: CellType = {
  type: 'text',
  longest: MAX_NOTE_LENGTH,
  ifEmpty: '',
  optionalColumn: true,
};

const vehicle: Cells<Vehicle> = {
  id,
  name: { type: 'text', longest: MAX_NAME_LENGTH },
  type: { type: 'choice', options: VEHICLE_TYPES },
  fuelType,
  tankCapacity: { type: 'number', quantity: CAPACITY, ifEmpty: null, optionalColumn: true },
  startOdometerKm: odometer,
};

const fillUp: Cells<FillUp> = {
  id,
  vehicleId: id,
  currency,
  note,
  date: { type: 'timestamp' },
  odometerKm: odometer,
  fuelType,
  volume: { type: 'number', quantity: VOLUME },
  unitPrice: { type: 'number', quantity: PRICE },
  total: money,
  fullTank: { type: 'flag' },
  missedPrevious: { type: 'flag', ifEmpty: false },
};

const expense: Cells<Expense> = {
  id,
  vehicleId: id,
  currency,
  note,
  date: { type: 'day' },
  categoryId: { type: 'choice', options: CATEGORY_IDS },
  amount: money,
  odometerKm: { ...odometer, ifEmpty: null, optionalColumn: true },
};

export type Field = CellType & { column: Column };

function fieldsOf(cells: Partial<Record<Column, CellType>>): Field[] {
  return Object.entries(cells).map(([column, cell]) => ({ ...cell, column: column as Column }));
}

/** Each kind's own columns, named as its record's fields are. Export and import both follow this. */
export const FIELDS: Record<RecordKind, readonly Field[]> = {
  vehicle: fieldsOf(vehicle),
  fillUp: fieldsOf(fillUp),
  expense: fieldsOf(expense),
};

/** A record seen as its columns. */
export type FieldValues = Partial<Record<Column, unknown>>;

export type ExportedSetting = Exclude<keyof Settings, 'lastExportAt'>;

export const SETTING_CELLS: Record<ExportedSetting, CellType> = {
  currency,
  distanceUnit: { type: 'choice', options: DISTANCE_UNITS },
  volumeUnit: { type: 'choice', options: VOLUME_UNITS },
  economyFormat: { type: 'choice', options: ECONOMY_FORMATS },
  activeVehicleId: { ...id, ifEmpty: null },
};
export const EXPORTED_SETTINGS = Object.keys(SETTING_CELLS) as ExportedSetting[];
