import * as fc from 'fast-check';

import { CATEGORY_IDS, FUEL_TYPES, VEHICLE_TYPES } from '@/domain/records';
import { DISTANCE_UNITS, ECONOMY_FORMATS, VOLUME_UNITS } from '@/domain/records/units';
import { Decimal } from '@/utils/decimal';

const oneOf = (values) => fc.constantFrom(...values);
const rarely = fc.integer({ min: 0, max: 7 }).map((n) => n === 0);

/** A plain decimal above 0 and at most `most`, with up to `places` places. */
export const decimal = (most, places) =>
  fc
    .integer({ min: 1, max: most * 10 ** places })
    .map((n) => new Decimal(n).div(10 ** places).toFixed());
const converted = (typed, factor) =>
  fc.oneof(
    typed,
    typed.map((n) => new Decimal(n).times(factor).toFixed()),
  );
const money = fc.integer({ min: 1, max: 1e9 }).map((n) => (n / 100).toFixed(2));
const km = converted(decimal(900_000, 3), '1.609344');

const AWKWARD = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  ' ',
  '007',
  '3/4',
  'TRUE',
  'SUM(A1)',
  'é',
  '₹',
  '🚗',
  '\ufffd',
  'a',
];
export const text = fc
  .array(oneOf(AWKWARD), { maxLength: 8 })
  .map((parts) => parts.join('').trim());

/** Few days, so that entries often share a day or an instant. */
const day = oneOf([
  '2024-02-29',
  '2025-12-31',
  '2026-01-01',
  '2026-01-02',
  '2026-03-08',
  '2026-03-31',
  '2026-04-30',
]);
const timestamp = fc
  .tuple(
    day,
    oneOf(['00:00:00', '02:30:00', '23:59:59']),
    oneOf(['+00:00', '+05:30', '-05:00', '+14:00']),
  )
  .map(([date, time, offset]) => `${date}T${time}${offset}`);

const record = (kind, fields) =>
  fc.record(
    {
      kind: fc.constant(kind),
      id: fc.uuid(),
      updatedAt: fc.integer({ min: 1.6e12, max: 1.8e12 }),
      deleted: fc.constant(false),
      ...fields,
    },
    { noNullPrototype: true },
  );

const entries = (vehicleId) => {
  const shared = { vehicleId, currency: oneOf(['INR', 'INR', 'INR', 'EUR']), note: text };
  return fc.array(
    fc.oneof(
      record('fillUp', {
        ...shared,
        date: timestamp,
        odometerKm: fc.oneof(km, oneOf(['1000', '1450'])),
        fuelType: oneOf(['petrol', 'petrol', 'petrol', 'diesel', 'cng']),
        volume: converted(decimal(200, 3), '3.785411'),
        unitPrice: decimal(500, 4),
        total: money,
        fullTank: rarely.map((rare) => !rare),
        missedPrevious: rarely,
      }),
      record('expense', {
        ...shared,
        date: day,
        categoryId: oneOf(CATEGORY_IDS),
        amount: money,
        odometerKm: fc.option(km, { freq: 2, nil: undefined }),
      }),
    ),
    { maxLength: 25, size: 'max' },
  );
};

const unique = (records) => [...new Map(records.map((each) => [each.id, each])).values()];

/** One vehicle's entries, with readings in any order. */
export const anyEntries = entries(fc.constant('car')).map(unique);

export const anyRecords = fc
  .uniqueArray(
    record('vehicle', {
      name: text.map((name) => name || 'Car'),
      type: oneOf(VEHICLE_TYPES),
      fuelType: oneOf(FUEL_TYPES),
      tankCapacity: fc.option(decimal(2_000, 3), { nil: undefined }),
      startOdometerKm: km,
    }),
    { minLength: 1, maxLength: 3, selector: ({ id }) => id },
  )
  .chain((vehicles) => {
    const ids = vehicles.map(({ id }) => id);
    return entries(oneOf(ids)).map((list) => [
      ...vehicles,
      ...unique(list).filter(({ id }) => !ids.includes(id)),
    ]);
  });

export const anyUnits = fc.record({
  currency: oneOf(['INR', 'EUR', 'JPY']),
  distanceUnit: oneOf(DISTANCE_UNITS),
  volumeUnit: oneOf(VOLUME_UNITS),
  economyFormat: oneOf(ECONOMY_FORMATS),
});

export const withShuffle = (lists) =>
  lists.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );
