import type { Display } from '../display/display';
import { CAPACITY } from '../records/quantities';
import type { FuelType, Vehicle, VehicleType } from '../records';
import { measureOf } from '../records/units';
import { collect, type FormResult, type FormSubject } from './form';
import { NumberField } from './numberField';
import { odometerField } from './odometerField';
import { readName } from './textFields';

export interface VehicleDraft {
  name: string;
  type: VehicleType;
  fuelType: FuelType;
  tankCapacity: string;
  startOdometer: string;
}

export function capacityField(display: Display, fuelType: FuelType): NumberField {
  return new NumberField('tank capacity', CAPACITY, display, display.fuelUnit(measureOf(fuelType)));
}

export function vehicleDraft({ original, display }: FormSubject<Vehicle>): VehicleDraft {
  const fuelType = original?.fuelType ?? 'petrol';
  return {
    name: original?.name ?? '',
    type: original?.type ?? 'car',
    fuelType,
    tankCapacity: capacityField(display, fuelType).textOf(original?.tankCapacity),
    startOdometer: odometerField(display).textOf(original?.startOdometerKm),
  };
}

/** A capacity in litres says nothing of a tank in kg or kWh, so it is cleared. */
export function withFuelType(draft: VehicleDraft, fuelType: FuelType): VehicleDraft {
  const sameMeasure = measureOf(fuelType) === measureOf(draft.fuelType);
  return { ...draft, fuelType, tankCapacity: sameMeasure ? draft.tankCapacity : '' };
}

export function readVehicle(
  draft: VehicleDraft,
  { id, original, display }: FormSubject<Vehicle>,
  now: number,
): FormResult<VehicleDraft, Vehicle> {
  const { type, fuelType } = draft;
  const read = collect({
    name: readName(draft.name, original?.name),
    startOdometer: odometerField(display).readOptional(
      draft.startOdometer,
      original?.startOdometerKm,
    ),
    tankCapacity: capacityField(display, fuelType).readOptional(
      draft.tankCapacity,
      original?.tankCapacity,
    ),
  });
  if ('errors' in read) return read;

  const { startOdometer, ...values } = read.values;
  const record: Vehicle = {
    kind: 'vehicle',
    id,
    updatedAt: now,
    deleted: false,
    type,
    fuelType,
    startOdometerKm: startOdometer ?? '0',
    ...values,
  };
  return { record, questions: [] };
}
