import { type Decimal, padPlaces, round } from '@/utils/decimal';

/** The rules of one kind of number, shared by the forms, the importer and the stored schema. */
export interface Quantity {
  typedPlaces: number;
  /** Enough to hold a typed value after conversion, so that it comes back as it was typed. */
  storedPlaces: number;
  allowsZero: boolean;
  /** The exclusive upper limit, in stored units. */
  below: number;
  /** What `12,450` means when the sign is not the writer's own decimal sign. */
  loneSign: 'grouping' | 'decimal' | 'unclear';
  /** Whether the number is per unit, as a price is, and so converts the other way. */
  perUnit?: true;
}

export const ODOMETER: Quantity = {
  typedPlaces: 3,
  storedPlaces: 9,
  allowsZero: true,
  below: 10_000_000,
  loneSign: 'grouping',
};
export const VOLUME: Quantity = {
  typedPlaces: 3,
  storedPlaces: 9,
  allowsZero: false,
  below: 1_000,
  loneSign: 'decimal',
};
export const CAPACITY: Quantity = { ...VOLUME, below: 10_000, loneSign: 'grouping' };
export const PRICE: Quantity = {
  typedPlaces: 4,
  storedPlaces: 10,
  allowsZero: false,
  below: 1_000_000_000,
  loneSign: 'unclear',
  perUnit: true,
};
export const MONEY: Quantity = {
  typedPlaces: 2,
  storedPlaces: 2,
  allowsZero: false,
  below: 1_000_000_000_000,
  loneSign: 'grouping',
};

/** Distances and volumes are summed as whole billionths, and money as whole hundredths. */
export const MEASURE_SCALE = 1e9;
export const MONEY_SCALE = 100;

export function rangeFault(stored: string, quantity: Quantity): 'zero' | 'tooLarge' | null {
  const value = Number(stored);
  if (value === 0 && !quantity.allowsZero) return 'zero';
  return value >= quantity.below ? 'tooLarge' : null;
}

/** Money is always written with both its places. */
export function storedSpelling(rounded: string, quantity: Quantity): string {
  return quantity === MONEY ? padPlaces(rounded, MONEY.storedPlaces) : rounded;
}

export function roundAsTyped(value: Decimal, quantity: Quantity): string {
  return storedSpelling(round(value, quantity.typedPlaces), quantity);
}
