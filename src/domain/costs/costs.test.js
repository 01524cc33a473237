import { anyEntries, withShuffle } from '@tests/support/arbitraries';
import {
  displayWith,
  E,
  F,
  garageWith,
  logOf,
  M,
  on,
  US_UNITS,
  vehicle,
  ZONES,
} from '@tests/support/records';
import * as fc from 'fast-check';

import { Decimal } from '@/utils/decimal';

import { costOfOwnership, fuelPerDistance, spendByCategory, spendOf } from './costs';
import { figureText } from '../display/display';
import { workOutEconomy } from '../fuel/economy';
import { applyChange } from '../garage/garage';
import { figuresFor } from './months';
import { classifyReadings, currentOdometer } from '../distance/odometer';
import { trendBetween } from '../display/trend';

const display = displayWith();
const period = (log, month, throughDay) => figuresFor({ month, throughDay }, log, 'INR');
const ownership = (log) => costOfOwnership(log, 'INR');
const fuelRate = (log) => fuelPerDistance(workOutEconomy(log).spans, 'INR');
const monthsOf = (log) => [...new Set([...log.fillUps, ...log.expenses].map(({ month }) => month))];
const sum = (values) => values.reduce((total, value) => total + (value ?? 0), 0);

describe.each(ZONES)('months, with the phone in %s', (zone) => {
  beforeEach(() => globalThis.setTimeZone(zone));

  test('distance runs from the last reading before the month', () => {
    const log = logOf(
      [
        F(12000, 30, on('2026-01-05')),
        F(12450, 30, on('2026-01-25')),
        F(12900, 30, on('2026-02-10')),
        F(13350, 30, on('2026-03-05')),
        F(13800, 30, on('2026-03-25')),
      ],
      vehicle({ startOdometerKm: '11000' }),
    );
    const distances = ['2026-01', '2026-02', '2026-03'].map(
      (month) => display.distance(period(log, month).distance).value,
    );
    expect(distances).toEqual(['450', '450', '900']);
    expect(period(log, '2026-04').distance).toBeNull();
  });

  test('30 April 21:00 in Chicago stays in April', () => {
    const log = logOf([
      F(1000, 30, { date: '2026-04-30T21:00:00-05:00' }),
      E('tolls', 100, '2026-04-30'),
    ]);
    expect(period(log, '2026-04').spend.total).toBe(3100_00);
    expect(period(log, '2026-05').entryCount).toBe(0);
  });

  test('a period can stop at a day of the month', () => {
    const log = logOf([
      F(1000, 30, on('2026-02-01')),
      F(1450, 30, on('2026-02-10')),
      F(1900, 30, on('2026-02-11')),
    ]);
    expect(period(log, '2026-02', 10)).toMatchObject({
      spend: { total: 6000_00 },
      distance: 450e9,
    });
  });
});

test('the average price is totals over volume', () => {
  const log = logOf([
    F(1000, 40, on('2026-03-01')),
    F(1100, 2, { ...on('2026-03-02'), total: '240.00' }),
  ]);
  expect(figureText(display.costPerVolume(period(log, '2026-03').price, 'L'))).toBe('₹100.95/L');
  expect(figureText(displayWith(US_UNITS).costPerVolume(period(log, '2026-03').price, 'L'))).toBe(
    '₹382.15/US gal',
  );
});

test('the average price leaves out another measure', () => {
  const log = logOf([
    F(1000, 8, { ...on('2026-03-01'), fuelType: 'cng', total: '640.00' }),
    F(1100, 10, on('2026-03-02')),
  ]);
  expect(period(log, '2026-03')).toMatchObject({
    price: { cost: 1000_00, per: 10e9 },
    priceLeftOut: 1,
    measure: 'L',
  });
});

describe('two tanks and 150 of expenses', () => {
  const log = logOf([F(12000), F(12450), E('tolls', 100), E('parking', 50)]);

  test('cost 13.67 a km, of which fuel is 6.67', () => {
    expect(ownership(log)).toMatchObject({
      all: { total: 6150_00 },
      fuel: { total: 6000_00 },
      expenses: { total: 150_00 },
      distance: 450e9,
    });
    expect(figureText(display.costPerDistance(ownership(log).perDistance))).toBe('₹13.67/km');
    expect(figureText(display.costPerDistance(fuelRate(log)))).toBe('₹6.67/km');
  });

  test('are converted for miles, not relabelled', () => {
    expect(figureText(displayWith(US_UNITS).costPerDistance(ownership(log).perDistance))).toBe(
      '₹21.99/mi',
    );
  });

  test('make two slices', () => {
    expect(spendByCategory(log.expenses, 'INR')).toEqual([
      { categoryId: 'tolls', total: 100_00 },
      { categoryId: 'parking', total: 50_00 },
    ]);
  });
});

test('cost per km is unknown without distance, and the starting odometer is no reading', () => {
  expect(
    ownership(logOf([F(12000)], vehicle({ startOdometerKm: '10000' }))).perDistance,
  ).toBeNull();
});

test('an expense’s odometer is a reading', () => {
  const log = logOf([
    F(1000, 30, on('2026-03-01')),
    E('service', 1000, '2026-03-09', { odometerKm: '1400' }),
  ]);
  expect([ownership(log).distance, period(log, '2026-03').distance, currentOdometer(log)]).toEqual([
    400e9, 400e9, 1400e9,
  ]);
});

test('the current odometer is never below the starting one', () => {
  expect(currentOdometer(logOf([F(900)], vehicle({ startOdometerKm: '1000' })))).toBe(1000e9);
});

test('fuel per km skips void spans and other currencies', () => {
  const log = logOf([F(1000), F(1450), F(2350, 30, M), F(2800, 10, { currency: 'EUR' })]);
  expect(fuelRate(log)).toEqual({ cost: 3000_00, per: 450e9 });
});

test('currencies are never added', () => {
  const log = logOf([F(1000), E('tolls', 7, '2026-03-01', { currency: 'EUR' })]);
  expect(ownership(log)).toMatchObject({
    all: { total: 3000_00, leftOut: 1 },
    expenses: { total: null, leftOut: 1 },
  });
});

test('cost per km leaves out the distance of the entries that it leaves out', () => {
  const log = logOf([F(100, 30, { currency: 'EUR' }), F(1000), F(1450)]);
  expect(ownership(log).perDistance).toEqual({ cost: 6000_00, per: 450e9 });
});

test('rupees are grouped in lakhs, and other money in thousands', () => {
  expect(figureText(display.money(123456789_50))).toBe('₹12,34,56,789.50');
  expect(figureText(display.money(1234567_00, 'USD'))).toBe('$1,234,567.00');
});

test('a trend is coloured by meaning, and needs two figures', () => {
  const economy = (distance, economyFormat) =>
    displayWith({ economyFormat }).economy({ distance, volume: 30, measure: 'L' });
  expect(trendBetween(economy(480, 'km/l'), economy(450, 'km/l'), 'up', 'before')).toEqual({
    direction: 'up',
    tone: 'good',
    text: 'Up 1.0 km/l vs before',
  });
  expect(
    trendBetween(economy(450, 'L/100km'), economy(480, 'L/100km'), 'down', 'before'),
  ).toMatchObject({ direction: 'up', tone: 'bad' });
  expect(trendBetween(economy(450.1, 'km/l'), economy(450, 'km/l'), 'up', 'before').direction).toBe(
    'level',
  );
  expect(trendBetween(economy(450, 'km/l'), null, 'up', 'before')).toBeNull();
});

test('slices add up to the total, which is the exact sum of the amounts', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      const { expenses } = logOf(entries);
      const amounts = entries
        .filter(({ kind, currency }) => kind === 'expense' && currency === 'INR')
        .map(({ amount }) => amount);
      const exact = Decimal.sum(0, ...amounts)
        .times(100)
        .toNumber();
      expect(sum(spendByCategory(expenses, 'INR').map(({ total }) => total))).toBe(exact);
      expect(spendOf('INR', expenses).total ?? 0).toBe(exact);
    }),
  );
});

test('months add up to the whole, and none has a negative distance', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      // In one time zone, as a reading's month then follows from its instant.
      const log = logOf(
        entries.map((entry) => ({
          ...entry,
          date: entry.date.replace(/[+-]\d\d:\d\d$/, '+05:30'),
        })),
      );
      const months = monthsOf(log).map((month) => period(log, month));
      expect(sum(months.map(({ spend }) => spend.total))).toBe(ownership(log).all.total ?? 0);
      const readings = classifyReadings(log).trusted.map(({ km }) => km);
      expect(sum(months.map(({ distance }) => distance))).toBe(
        readings.length && Math.max(...readings) - Math.min(...readings),
      );
      expect(months.filter(({ distance }) => distance < 0)).toEqual([]);
    }),
  );
});

test('the order of entry changes no figure', () => {
  const figures = (log) => ({
    economy: workOutEconomy(log),
    ownership: ownership(log),
    months: monthsOf(log).map((month) => period(log, month)),
    slices: spendByCategory(log.expenses, 'INR'),
  });
  fc.assert(
    fc.property(withShuffle(anyEntries), ([entries, shuffled]) => {
      const oneByOne = shuffled.reduce(
        (garage, record) => applyChange(garage, { records: [record] }),
        garageWith([vehicle()]),
      );
      expect(figures(oneByOne.logs[0])).toEqual(figures(logOf(entries)));
    }),
  );
});
