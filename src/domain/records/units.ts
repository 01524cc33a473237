export const FUEL_TYPES = ['petrol', 'diesel', 'cng', 'lpg', 'electric', 'other'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'US gal', 'imp gal'] as const;
export const ECONOMY_FORMATS = ['km/l', 'L/100km', 'mpg (US)', 'mpg (UK)'] as const;

export type FuelType = (typeof FUEL_TYPES)[number];
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type VolumeUnit = (typeof VOLUME_UNITS)[number];
export type EconomyFormat = (typeof ECONOMY_FORMATS)[number];

/** What a fuel is stored in. Amounts of different measures are never added or converted. */
export type Measure = 'L' | 'kg' | 'kWh';

export type Unit = DistanceUnit | VolumeUnit | Measure;

/** Each unit in the stored unit of its kind: km, litres, kg or kWh. */
export const UNIT_SIZE: Record<Unit, string> = {
  km: '1',
  mi: '1.609344',
  L: '1',
  'US gal': '3.785411',
  'imp gal': '4.54609',
  kg: '1',
  kWh: '1',
};

export function measureOf(fuelType: FuelType): Measure {
  return fuelType === 'cng' ? 'kg' : fuelType === 'electric' ? 'kWh' : 'L';
}

/** The unit in which a driver types and reads an amount of fuel. */
export function fuelUnit(measure: Measure, volumeUnit: VolumeUnit): Unit {
  return measure === 'L' ? volumeUnit : measure;
}

export interface EconomyUnit {
  label: string;
  distance: DistanceUnit;
  fuel: Unit;
  /** Fuel per 100 of distance, where less is better, instead of distance per unit of fuel. */
  per100: boolean;
}

const FORMAT_UNITS: Record<EconomyFormat, [DistanceUnit, VolumeUnit]> = {
  'km/l': ['km', 'L'],
  'L/100km': ['km', 'L'],
  'mpg (US)': ['mi', 'US gal'],
  'mpg (UK)': ['mi', 'imp gal'],
};

export function economyUnit(format: EconomyFormat, measure: Measure): EconomyUnit {
  const [distance, volume] = FORMAT_UNITS[format];
  const per100 = format === 'L/100km';
  const label = measure === 'L' ? format : per100 ? `${measure}/100km` : `${distance}/${measure}`;
  return { label, distance, fuel: fuelUnit(measure, volume), per100 };
}
