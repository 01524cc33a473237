import { isInteger, nullable, oneOf, shape, type TypeOf } from '@/utils/shape';

import { isCurrency, isId } from './index';
import { DISTANCE_UNITS, ECONOMY_FORMATS, VOLUME_UNITS } from './units';

export const isSettings = shape({
  currency: isCurrency,
  distanceUnit: oneOf(DISTANCE_UNITS),
  volumeUnit: oneOf(VOLUME_UNITS),
  economyFormat: oneOf(ECONOMY_FORMATS),
  activeVehicleId: nullable(isId),
  lastExportAt: nullable(isInteger),
});

export type Settings = TypeOf<typeof isSettings>;

export const DEFAULT_SETTINGS: Settings = {
  currency: 'INR',
  distanceUnit: 'km',
  volumeUnit: 'L',
  economyFormat: 'km/l',
  activeVehicleId: null,
  lastExportAt: null,
};
