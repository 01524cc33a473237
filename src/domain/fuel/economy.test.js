import { anyEntries } from '@tests/support/arbitraries';
import { displayWith, E, F, logOf, M, P, vehicle } from '@tests/support/records';
import * as fc from 'fast-check';

import { figureText } from '../display/display';
import { ratingOf, totalConsumption } from './consumption';
import { comparableSpans, economyOf as economyOfLog, yieldsBefore } from './economy';
import { isRough } from './estimate';
import { previewOf } from './preview';

const economyOf = (entries, car) => economyOfLog(logOf(entries, vehicle(car)));

function shown(entries, economyFormat = 'km/l', car = undefined) {
  const display = displayWith({ economyFormat });
  const { outcomes, spans } = economyOf(entries, car);
  const total = totalConsumption(comparableSpans(spans));
  return {
    rows: outcomes.map((outcome) =>
      typeof outcome === 'string' ? outcome : display.economy(outcome).value,
    ),
    average: figureText(total && display.economy(total)),
  };
}

const NO_READING = { odometerKm: undefined };
const NO_VOLUME = { volume: undefined };
const FREE = { free: true, total: undefined, unitPrice: undefined };
const CNG = { fuelType: 'cng' };

test.each([
  [
    'a partial counts in the next full tank',
    [F(12450), P(12650, 10), F(12900, 20)],
    ['first', 'partial', '15.0'],
    '15.0 km/l',
  ],
  ['there is no earlier full tank', [P(1000, 10), F(1450, 30)], ['partial', 'first'], '—'],
  [
    'the average is a sum over a sum',
    [F(1000), F(1500, 40), F(1550, 1)],
    ['first', '12.5', '50.0'],
    '13.4 km/l',
  ],
  [
    'a missed fill-up voids one span',
    [F(1000), F(1450), F(2350, 30, M), F(2800)],
    ['first', '15.0', 'missed', '15.0'],
    '15.0 km/l',
  ],
  [
    'a missed flag on a partial voids its span',
    [F(1000), P(1600, 10, M), F(1900, 20)],
    ['first', 'partial', 'missed'],
    '—',
  ],
  [
    'the open span does not count',
    [F(1000), F(1450), P(1650, 10)],
    ['first', '15.0', 'partial'],
    '15.0 km/l',
  ],
  [
    'a top-off is one stop',
    [F(1000), F(1450), F(1450, 2)],
    ['first', 'toppedOff', '14.1'],
    '14.1 km/l',
  ],
  [
    'a top-off of the first tank gives nothing',
    [F(1000), F(1000, 2), F(1450)],
    ['toppedOff', 'first', '15.0'],
    '15.0 km/l',
  ],
  [
    'a top-off does not clear a missed flag',
    [F(1000), F(1900, 30, M), F(1900, 2)],
    ['first', 'toppedOff', 'missed'],
    '—',
  ],
  ['CNG is in kg', [F(1000, 8, CNG), F(1200, 8, CNG)], ['first', '25.0'], '25.0 km/kg'],
  [
    'free fuel counts',
    [F(1000), F(1450, 30, FREE), F(1900)],
    ['first', '15.0', '15.0'],
    '15.0 km/l',
  ],
  [
    'fuel with no reading counts in the next full tank',
    [F(1000), F(0, 10, NO_READING), F(1600)],
    ['first', 'noReading', '15.0'],
    '15.0 km/l',
  ],
  [
    'an unknown volume voids its span and starts the next',
    [F(1000), F(1300, 1, NO_VOLUME), F(1750)],
    ['first', 'noVolume', '15.0'],
    '15.0 km/l',
  ],
  [
    'an unknown partial volume voids the tank that follows',
    [F(1000), P(1300, 1, NO_VOLUME), F(1750)],
    ['first', 'noVolume', 'nearNoVolume'],
    '—',
  ],
  [
    'a low reading voids the spans beside it',
    [F(1000), F(1450), F(900), F(2350), F(2800)],
    ['first', '15.0', 'outOfOrder', 'nearOutOfOrder', '15.0'],
    '15.0 km/l',
  ],
  [
    'a high reading spoils no later span',
    [F(1000), F(14500), F(1900), F(2350)],
    ['first', 'outOfOrder', 'nearOutOfOrder', '15.0'],
    '15.0 km/l',
  ],
  [
    'either of two readings could be wrong',
    [F(1000), F(1450), F(1200), F(1900)],
    ['first', 'outOfOrder', 'outOfOrder', 'nearOutOfOrder'],
    '—',
  ],
  [
    'a wrong reading on an expense voids nothing',
    [F(1000), F(1450), E('tolls', 5, '2026-03-01', { odometerKm: '1200' })],
    ['first', '15.0'],
    '15.0 km/l',
  ],
])('%s', (_, entries, rows, average) => {
  expect(shown(entries)).toEqual({ rows, average });
});

test.each([
  ['km/l', '15.0 km/l', '25.0 km/kg'],
  ['L/100km', '6.7 L/100km', '4.0 kg/100km'],
  ['mpg (US)', '35.3 mpg (US)', '15.5 mi/kg'],
  ['mpg (UK)', '42.4 mpg (UK)', '15.5 mi/kg'],
])('in %s, petrol is %s and CNG is %s', (format, petrol, cng) => {
  expect(shown([F(12000), F(12450)], format).average).toBe(petrol);
  expect(shown([F(1000, 8, CNG), F(1200, 8, CNG)], format).average).toBe(cng);
});

test('electricity is in kWh', () => {
  expect(
    shown([F(0, 40, { fuelType: 'electric' }), F(260, 40, { fuelType: 'electric' })]).average,
  ).toBe('6.5 km/kWh');
});

test('miles and litres give British mpg', () => {
  expect(shown([F('344154.995712'), F('344832.529536', 53.8)], 'mpg (UK)').average).toBe(
    '35.6 mpg (UK)',
  );
});

test('an exact half rounds up after conversion: 300 miles on 16 gallons', () => {
  expect(shown([F('1609.344'), F('2092.1472', 60.566576)], 'mpg (US)').average).toBe(
    '18.8 mpg (US)',
  );
});

test('a vehicle that always does 15 km/l shows 15.0, however it is filled and whatever is missed', () => {
  const stops = fc.array(
    fc.record({
      litres: fc.integer({ min: 1, max: 40 }),
      share: fc.constantFrom(1, 1, 0.5),
      logged: fc.constantFrom(true, true, true, false),
    }),
    { minLength: 2, maxLength: 30 },
  );
  fc.assert(
    fc.property(stops, (list) => {
      const entries = [F(0)];
      let [km, room, missedPrevious] = [0, 0, false];
      for (const { litres, share, logged } of list) {
        km += litres * 15;
        room += litres;
        const volume = Math.ceil(room * share);
        room -= volume;
        if (logged) entries.push(F(km, volume, { fullTank: room === 0, missedPrevious }));
        missedPrevious = !logged;
      }
      const figures = shown(entries).rows.filter((row) => /\d/.test(row));
      expect(figures).toEqual(figures.map(() => '15.0'));
      if (list.every(({ logged }) => logged))
        expect(figures).toHaveLength(entries.filter(({ fullTank }) => fullTank).length - 1);
    }),
  );
});

test('no readings, in any order, give a span without distance or fuel', () => {
  fc.assert(
    fc.property(anyEntries, (entries) => {
      expect(
        economyOf(entries).spans.filter(({ distance, volume }) => !(distance > 0 && volume > 0)),
      ).toEqual([]);
    }),
  );
});

describe('two fuels', () => {
  const car = { fuelType: 'lpg', secondFuelType: 'petrol' };
  const lpg = (km, volume, more) => F(km, volume, { fuelType: 'lpg', ...more });
  const rows = (entries) => shown(entries, 'km/l', car).rows;

  test('never blend, and neither voids the other', () => {
    expect(rows([lpg(1000), F(1100, 5), lpg(1300, 30)])).toEqual(['first', 'secondFuel', '10.0']);
    expect(rows([lpg(1000), F(1100, 5, { ...M, ...NO_VOLUME }), lpg(1300, 30)])[2]).toBe('10.0');
  });

  test('the main one leaves out the distance on the other, which has an economy only over that', () => {
    const entries = [F(1000, 5), lpg(1000), lpg(1300, 30, { secondFuelKm: '60' }), F(1310, 5)];
    expect(rows(entries)).toEqual(['first', 'first', '8.0', '12.0']);
    expect(rows([lpg(1000), F(1100, 5), F(1200, 5)])).toEqual([
      'first',
      'secondFuel',
      'secondFuel',
    ]);
    expect(rows([lpg(1000), lpg(1300, 30, { secondFuelKm: '300' })])[1]).toBe('noDistance');
  });

  test('a vehicle that was converted keeps the figures of its first fuel', () => {
    expect(shown([F(1000), F(1450), F(1600, 8, CNG), F(1800, 8, CNG)], 'km/l', CNG)).toEqual({
      rows: ['first', '15.0', 'first', '25.0'],
      average: '25.0 km/kg',
    });
  });
});

describe('battery levels', () => {
  const charge = (km, kWh, level) =>
    F(km, kWh, { fuelType: 'electric', batteryPercent: String(level), fullTank: level === 100 });
  const charges = [charge(1000, 20, 80), charge(1200, 42, 100), charge(1400, 18, 80)];

  test('take the rise in the battery from what was added', () => {
    expect(shown(charges, 'L/100km', { fuelType: 'electric', tankCapacity: '60' })).toEqual({
      rows: ['first', '15.0', '15.0'],
      average: '15.0 kWh/100km',
    });
  });

  test('give no figure without a capacity, or where they cannot be right', () => {
    expect(shown(charges, 'km/l', { fuelType: 'electric' }).rows).toEqual([
      'noCapacity',
      'first',
      'noCapacity',
    ]);
    const impossible = [charge(1000, 20, 20), charge(1200, 10, 100)];
    expect(shown(impossible, 'km/l', { fuelType: 'electric', tankCapacity: '60' }).rows[1]).toBe(
      'oddLevels',
    );
  });
});

describe('a tank that is never filled', () => {
  const value = (legs) => displayWith().economy(totalConsumption(legs)).value;
  const estimate = (entries) => economyOf(entries).estimate;

  test('gives a rough estimate from the third fill-up, and rows get no figure', () => {
    const entries = [P(1000, 10), P(1150, 10), P(1300, 99)];
    expect(estimate(entries.slice(0, 2))).toBeNull();
    expect([value(estimate(entries).legs), isRough(estimate(entries).legs)]).toEqual([
      '15.0',
      true,
    ]);
    expect(shown(entries).rows).toEqual(['partial', 'partial', 'partial']);
    expect(estimate([...entries, F(1450)])).toBeNull();
  });

  test('leaves out what is missed or unknown, and counts fuel with no reading', () => {
    const entries = [
      P(1000, 10),
      P(0, 10, NO_READING),
      P(1300, 10),
      P(2000, 10, M),
      P(2150, 1, NO_VOLUME),
      P(2900, 10),
      P(3050, 10),
    ];
    expect(totalConsumption(estimate(entries).legs)).toMatchObject({
      distance: 600e9,
      volume: 40e9,
    });
  });

  test('has a recent figure over the last ten fill-ups, which is no longer rough', () => {
    const slow = Array.from({ length: 5 }, (_, index) => P(100 * index, 10));
    const { legs, recentLegs } = estimate([
      ...slow,
      ...Array.from({ length: 10 }, (_, index) => P(500 + 200 * index, 10)),
    ]);
    expect([value(legs), value(recentLegs), isRough(recentLegs)]).toEqual(['16.4', '20.0', false]);
  });
});

test('a poor tank, and one too good to be true, are not rated good', () => {
  const economy = economyOf([F(0), F(450), F(900), F(1330), F(1700), F(3000)]);
  expect(economy.spans.map((span) => ratingOf(span, yieldsBefore(span, economy)))).toEqual([
    'usual',
    'good',
    'usual',
    'poor',
    'doubtful',
  ]);
});

test('the economy shown before Save is the one shown after it, however long the history', () => {
  const stop = fc.record({ driven: fc.integer({ min: 0, max: 600 }), fullTank: fc.boolean() });
  fc.assert(
    fc.property(
      fc.array(stop, { minLength: 1, maxLength: 80, size: 'max' }),
      fc.nat(),
      (stops, pick) => {
        let km = 0;
        const entries = stops.map(({ driven, fullTank }) => F((km += driven), 20, { fullTank }));
        const at = pick % entries.length;
        const before = previewOf(entries[at], logOf(entries.toSpliced(at, 1))).outcome;
        const after = economyOf(entries).outcomes[at];
        const gist = (outcome) => (outcome.end ? [outcome.distance, outcome.volume] : outcome);
        expect(gist(before)).toEqual(gist(after));
      },
    ),
  );
});
