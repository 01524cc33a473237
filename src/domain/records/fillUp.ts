import {
  chargedAtHome,
  choice,
  currency,
  flag,
  id,
  mark,
  note,
  number,
  optional,
  timestamp,
  unknowable,
} from './fields';
import { defineKind } from './kind';
import { MONEY, ODOMETER, PERCENT, PRICE, VOLUME } from './quantities';
import { FUEL_TYPES, VOLUME_UNITS } from './units';

/** The three numbers on a pump, any two of which give the third. */
export const PUMP_NAMES = ['volume', 'price', 'total'] as const;
export const CHARGE_PLACES = ['home', 'work', 'public'] as const;

export type PumpName = (typeof PUMP_NAMES)[number];
export type ChargePlace = (typeof CHARGE_PLACES)[number];

/** What was bought, and for how much. */
const purchase = {
  fuelType: choice(FUEL_TYPES),
  volume: unknowable(number(VOLUME)),
  unitPrice: unknowable(number(PRICE)),
  total: unknowable(number(MONEY)),
  currency,
  /** Which of the three the driver did not type. 0.1.0 did not keep it. */
  computed: optional(choice([...PUMP_NAMES, 'none'])),
  /** The price was filled in from last time. */
  priceCarried: mark,
  free: mark,
  /** What the pump measured in, where that is not the vehicle's unit. `volume` is still litres. */
  volumeUnit: optional(choice(VOLUME_UNITS)),
  ...chargedAtHome,
};

export const fillUp = defineKind({
  label: 'fill-up',
  scope: 'entry',
  fields: {
    vehicleId: id,
    date: timestamp,
    odometerKm: unknowable(number(ODOMETER)),
    ...purchase,
    fullTank: flag,
    missedPrevious: { ...flag, empty: { value: false } },
    /** Driven on the vehicle's second fuel since the fill-up before. */
    secondFuelKm: optional(number(ODOMETER)),
    chargePlace: optional(choice(CHARGE_PLACES)),
    /** After the charge. */
    batteryPercent: optional(number(PERCENT)),
    note,
  },
  together: [Object.keys(purchase) as (keyof typeof purchase)[], ['fullTank', 'batteryPercent']],
});
