import {
  chargedAtHome,
  choice,
  currency,
  day,
  id,
  mark,
  note,
  number,
  optional,
  unknowable,
} from './fields';
import { defineKind } from './kind';
import { MONEY, ODOMETER } from './quantities';

export const CATEGORY_IDS = ['service', 'insurance', 'tolls', 'parking', 'other'] as const;
export type CategoryId = (typeof CATEGORY_IDS)[number];

export const expense = defineKind({
  label: 'expense',
  scope: 'entry',
  fields: {
    vehicleId: id,
    date: day,
    categoryId: choice(CATEGORY_IDS),
    amount: unknowable(number(MONEY)),
    currency,
    free: mark,
    /** The amount came back, and counts below 0. */
    refund: mark,
    ...chargedAtHome,
    odometerKm: optional(number(ODOMETER)),
    note,
  },
  together: [['amount', 'currency', 'free', 'refund', 'homeAmount', 'homeCurrency']],
});
