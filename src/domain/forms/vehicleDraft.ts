import type { Day } from '@/utils/calendar';

import type { Display } from '../display/display';
import { wordsFor } from '../display/fuelWords';
import { startingOdometer } from '../distance/odometer';
import type { FuelType, Vehicle, VehicleType } from '../records';
import { CAPACITY, moneyIn } from '../records/quantities';
import type { Settings } from '../records/settings';
import { type Measure, measureOf } from '../records/units';
import { odometerField } from './entryDraft';
import type { FormSubject } from './form';
import { NumberField } from './numberField';

/** Its settings are the units that it is typed in, and the currency of its two prices. */
export interface VehicleDraft extends Settings {
  name: string;
  type: VehicleType;
  fuelType: FuelType;
  secondFuelType: FuelType | null;
  /** One for each measure, so that a stray tap on a fuel erases nothing. */
  capacities: Record<Measure, string>;
  startOdometer: string;
  plate: string;
  ownUnits: boolean;
  purchaseDate: Day | '';
  purchasePrice: string;
  sold: boolean;
  /** Null until the driver picks one. */
  saleDate: Day | null;
  salePrice: string;
  /** Its entries were of the new fuel all along. */
  relabelsFuel: boolean;
}

export type VehicleSubject = FormSubject<Vehicle>;

export interface VehicleFields {
  startOdometer: NumberField;
  capacity: NumberField;
  price: NumberField;
}

export function vehicleFields(
  draft: Settings & { fuelType: FuelType },
  base: Display,
): VehicleFields {
  const display = base.withUnits(draft);
  const { fuelType, currency } = draft;
  const unit = display.fuelUnit(measureOf(fuelType));
  return {
    startOdometer: odometerField(display),
    capacity: new NumberField(`${wordsFor(fuelType).tank} capacity`, CAPACITY, display, unit),
    price: new NumberField('price', moneyIn(currency), display),
  };
}

export function vehicleDraft({ original, display }: VehicleSubject): VehicleDraft {
  const fuelType = original?.fuelType ?? 'petrol';
  const { settings } = display.withUnits(original ?? {});
  const units = { ...settings, currency: original?.currency ?? settings.currency, fuelType };
  const fields = vehicleFields(units, display);
  const hasStart = original && startingOdometer(original) !== null;
  return {
    ...units,
    name: original?.name ?? '',
    type: original?.type ?? 'car',
    secondFuelType: original?.secondFuelType ?? null,
    capacities: {
      L: '',
      kg: '',
      kWh: '',
      [measureOf(fuelType)]: fields.capacity.textOf(original?.tankCapacity),
    },
    startOdometer: hasStart ? fields.startOdometer.textOf(original.startOdometerKm) : '',
    plate: original?.plate ?? '',
    ownUnits: Boolean(original?.distanceUnit ?? original?.volumeUnit ?? original?.economyFormat),
    purchaseDate: original?.purchaseDate ?? '',
    purchasePrice: fields.price.textOf(original?.purchasePrice),
    sold: original?.saleDate !== undefined,
    saleDate: null,
    salePrice: fields.price.textOf(original?.salePrice),
    relabelsFuel: false,
  };
}

/** A number that is as it was saved is converted. One that was typed here stays as typed. */
export function withVehicleUnits(
  draft: VehicleDraft,
  units: Partial<VehicleDraft>,
  { original, display }: VehicleSubject,
): VehicleDraft {
  const next = { ...draft, ...units };
  if (!original) return next;
  const { fuelType, startOdometerKm, tankCapacity } = original;
  const [before, after] = [draft, next].map((each) =>
    vehicleFields({ ...each, fuelType }, display),
  );
  const converted = (name: keyof VehicleFields, text: string, stored?: string): string =>
    text === before![name].textOf(stored) ? after![name].textOf(stored) : text;
  const measure = measureOf(fuelType);
  return {
    ...next,
    startOdometer: converted('startOdometer', draft.startOdometer, startOdometerKm),
    capacities: {
      ...draft.capacities,
      [measure]: converted('capacity', draft.capacities[measure], tankCapacity),
    },
  };
}
