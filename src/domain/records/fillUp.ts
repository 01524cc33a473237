import { choice, currency, flag, id, note, number, timestamp } from './fields';
import { defineKind } from './kind';
import { MONEY, ODOMETER, PRICE, VOLUME } from './quantities';
import { FUEL_TYPES } from './units';

export const fillUp = defineKind({
  label: 'fill-up',
  scope: 'entry',
  fields: {
    vehicleId: id,
    date: timestamp,
    odometerKm: number(ODOMETER),
    fuelType: choice(FUEL_TYPES),
    volume: number(VOLUME),
    unitPrice: number(PRICE),
    total: number(MONEY),
    currency,
    fullTank: flag,
    missedPrevious: { ...flag, empty: { value: false } },
    note,
  },
  together: [['fuelType', 'volume', 'unitPrice', 'total', 'currency']],
});
