import { choice, MAX_NAME_LENGTH, number, optional, text } from './fields';
import { defineKind } from './kind';
import { CAPACITY, ODOMETER } from './quantities';
import { FUEL_TYPES } from './units';

export const VEHICLE_TYPES = ['car', 'bike', 'truck', 'van', 'other'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const vehicle = defineKind({
  label: 'vehicle',
  scope: 'garage',
  fields: {
    name: text(MAX_NAME_LENGTH),
    type: choice(VEHICLE_TYPES),
    fuelType: choice(FUEL_TYPES),
    tankCapacity: optional(number(CAPACITY)),
    startOdometerKm: number(ODOMETER),
  },
  together: [['fuelType', 'tankCapacity']],
});
