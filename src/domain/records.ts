import * as v from 'valibot';

import { isDay } from '@/utils/calendar';
import { isTimestamp } from '@/utils/timestamp';

import { CAPACITY, MONEY, ODOMETER, PRICE, type Quantity, rangeFault, VOLUME } from './quantities';

export const VEHICLE_TYPES = ['car', 'bike', 'truck', 'van', 'other'] as const;
export const FUEL_TYPES = ['petrol', 'diesel', 'cng', 'lpg', 'electric', 'other'] as const;
export const CATEGORY_IDS = ['service', 'insurance', 'tolls', 'parking', 'other'] as const;
export const RECORD_KINDS = ['vehicle', 'fillUp', 'expense'] as const;

export type VehicleType = (typeof VEHICLE_TYPES)[number];
export type FuelType = (typeof FUEL_TYPES)[number];
export type CategoryId = (typeof CATEGORY_IDS)[number];
export type RecordKind = (typeof RECORD_KINDS)[number];

export const MAX_NAME_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2_000;

/** The app makes UUIDs; a file typed by hand may use shorter ids. */
export const ID = /^[A-Za-z0-9][\w.:-]{0,63}$/;
export const CURRENCY_CODE = /^[A-Z]{3}$/;
const DECIMAL = /^\d+(?:\.\d+)?$/;

/** One check per field: every record passes through these at start-up. */
function text(isValid: (value: string) => boolean): v.GenericSchema<string> {
  return v.custom<string>((value) => typeof value === 'string' && isValid(value));
}

function decimal(quantity: Quantity): v.GenericSchema<string> {
  return text((value) => DECIMAL.test(value) && !rangeFault(value, quantity));
}

export const IdSchema = text((value) => ID.test(value));
export const CurrencySchema = text((value) => CURRENCY_CODE.test(value));

/** `updatedAt` is in milliseconds since 1970. */
const identity = { id: IdSchema, updatedAt: v.number() };
const live = { ...identity, deleted: v.literal(false) };
const entry = {
  ...live,
  vehicleId: IdSchema,
  currency: CurrencySchema,
  note: text((value) => value.length <= MAX_NOTE_LENGTH),
};

const VehicleSchema = v.object({
  kind: v.literal('vehicle'),
  ...live,
  name: text((value) => value !== '' && value.length <= MAX_NAME_LENGTH),
  type: v.picklist(VEHICLE_TYPES),
  fuelType: v.picklist(FUEL_TYPES),
  tankCapacity: v.nullable(decimal(CAPACITY)),
  startOdometerKm: decimal(ODOMETER),
});

const FillUpSchema = v.object({
  kind: v.literal('fillUp'),
  ...entry,
  date: text(isTimestamp),
  odometerKm: decimal(ODOMETER),
  fuelType: v.picklist(FUEL_TYPES),
  volume: decimal(VOLUME),
  unitPrice: decimal(PRICE),
  total: decimal(MONEY),
  fullTank: v.boolean(),
  missedPrevious: v.boolean(),
});

const ExpenseSchema = v.object({
  kind: v.literal('expense'),
  ...entry,
  date: text(isDay),
  categoryId: v.picklist(CATEGORY_IDS),
  amount: decimal(MONEY),
  odometerKm: v.nullable(decimal(ODOMETER)),
});

const TombstoneSchema = v.object({
  kind: v.picklist(RECORD_KINDS),
  ...identity,
  deleted: v.literal(true),
});

export type Vehicle = v.InferOutput<typeof VehicleSchema>;
export type FillUp = v.InferOutput<typeof FillUpSchema>;
export type Expense = v.InferOutput<typeof ExpenseSchema>;
export type Tombstone = v.InferOutput<typeof TombstoneSchema>;
export type LiveRecord = Vehicle | FillUp | Expense;
export type StoredRecord = LiveRecord | Tombstone;

const LIVE_SCHEMAS = { vehicle: VehicleSchema, fillUp: FillUpSchema, expense: ExpenseSchema };

export function isStoredRecord(value: unknown): value is StoredRecord {
  const record = value as StoredRecord | null;
  if (!record || !RECORD_KINDS.includes(record.kind)) return false;
  return v.is(record.deleted ? TombstoneSchema : LIVE_SCHEMAS[record.kind], record);
}
