import * as v from 'valibot';

import { CurrencySchema, IdSchema } from './records';
import { DISTANCE_UNITS, ECONOMY_FORMATS, VOLUME_UNITS } from './units';

export const SettingsSchema = v.object({
  currency: CurrencySchema,
  distanceUnit: v.picklist(DISTANCE_UNITS),
  volumeUnit: v.picklist(VOLUME_UNITS),
  economyFormat: v.picklist(ECONOMY_FORMATS),
  activeVehicleId: v.nullable(IdSchema),
  lastExportAt: v.nullable(v.number()),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  currency: 'INR',
  distanceUnit: 'km',
  volumeUnit: 'L',
  economyFormat: 'km/l',
  activeVehicleId: null,
  lastExportAt: null,
};
