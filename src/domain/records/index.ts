import { isDay } from '@/utils/calendar';
import {
  type Guard,
  isBoolean,
  isInteger,
  nullable,
  oneOf,
  shape,
  textWhere,
  type TypeOf,
} from '@/utils/shape';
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

function decimal(quantity: Quantity): Guard<string> {
  return textWhere((value) => DECIMAL.test(value) && !rangeFault(value, quantity));
}

export const isId = textWhere((value) => ID.test(value));
export const isCurrency = textWhere((value) => CURRENCY_CODE.test(value));

/** `updatedAt` is in milliseconds since 1970. */
const identity = { id: isId, updatedAt: isInteger };
const live = { ...identity, deleted: oneOf([false]) };
const entry = {
  ...live,
  vehicleId: isId,
  currency: isCurrency,
  note: textWhere((value) => value.length <= MAX_NOTE_LENGTH),
};

const isVehicle = shape({
  kind: oneOf(['vehicle']),
  ...live,
  name: textWhere((value) => value !== '' && value.length <= MAX_NAME_LENGTH),
  type: oneOf(VEHICLE_TYPES),
  fuelType: oneOf(FUEL_TYPES),
  tankCapacity: nullable(decimal(CAPACITY)),
  startOdometerKm: decimal(ODOMETER),
});

const isFillUp = shape({
  kind: oneOf(['fillUp']),
  ...entry,
  date: textWhere(isTimestamp),
  odometerKm: decimal(ODOMETER),
  fuelType: oneOf(FUEL_TYPES),
  volume: decimal(VOLUME),
  unitPrice: decimal(PRICE),
  total: decimal(MONEY),
  fullTank: isBoolean,
  missedPrevious: isBoolean,
});

const isExpense = shape({
  kind: oneOf(['expense']),
  ...entry,
  date: textWhere(isDay),
  categoryId: oneOf(CATEGORY_IDS),
  amount: decimal(MONEY),
  odometerKm: nullable(decimal(ODOMETER)),
});

const isTombstone = shape({
  kind: oneOf(RECORD_KINDS),
  ...identity,
  deleted: oneOf([true]),
});

export type Vehicle = TypeOf<typeof isVehicle>;
export type FillUp = TypeOf<typeof isFillUp>;
export type Expense = TypeOf<typeof isExpense>;
export type Tombstone = TypeOf<typeof isTombstone>;
export type LiveRecord = Vehicle | FillUp | Expense;
export type StoredRecord = LiveRecord | Tombstone;

export function isStoredRecord(value: unknown): value is StoredRecord {
  return isFillUp(value) || isExpense(value) || isTombstone(value) || isVehicle(value);
}
