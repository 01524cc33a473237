import { choice, currency, day, id, note, number, optional } from './fields';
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
    amount: number(MONEY),
    currency,
    odometerKm: optional(number(ODOMETER)),
    note,
  },
  together: [['amount', 'currency']],
});
