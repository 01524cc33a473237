import { anyUnits, decimal } from '@tests/support/arbitraries';
import {
  displayWith,
  E,
  F,
  GERMAN,
  logOf,
  NOW,
  on,
  US_UNITS,
  vehicle,
  ZONES,
} from '@tests/support/records';
import * as fc from 'fast-check';

import { isStoredRecord } from '../records';
import { fillUpDraft, fillUpPumpFields, readFillUp } from './fillUpForm';
import { editPump } from './pump';

/** Opens the form, types the values in order, and saves. */
function fill(typed, { log = logOf([]), display = displayWith(), original } = {}) {
  const subject = { id: original?.id ?? 'new', original, display };
  const fields = fillUpPumpFields(subject, log);
  let draft = fillUpDraft(subject, log);
  for (const [name, value] of Array.isArray(typed) ? typed : Object.entries(typed)) {
    draft = name in fields ? editPump(draft, name, value, fields) : { ...draft, [name]: value };
  }
  return { draft, ...readFillUp(draft, subject, { log, now: NOW }) };
}

const USUAL = { odometer: '12450', volume: '30', price: '100' };
const german = { display: displayWith({}, GERMAN) };

describe('volume, price and total', () => {
  test('41.5 L at 1.799 is 74.66, also on a German device', () => {
    expect(fill({ ...USUAL, volume: '41.5', price: '1.799' }).record.total).toBe('74.66');
    expect(fill({ ...USUAL, volume: '41,5', price: '1,799' }, german)).toMatchObject({
      draft: { total: '74,66', computed: 'total' },
      record: { total: '74.66', unitPrice: '1.799' },
    });
  });

  test('500 at 104.50 is 4.785 L, and the total stays', () => {
    expect(fill({ odometer: '1', total: '500', price: '104.50' })).toMatchObject({
      draft: { computed: 'volume' },
      record: { volume: '4.785', total: '500.00' },
    });
  });

  test('the two edited last compute the third', () => {
    expect(fill({ ...USUAL, total: '3100' }).draft).toMatchObject({
      volume: '31',
      computed: 'volume',
    });
    expect(fill({ odometer: '1', price: '100', volume: '30', total: '3100' }).draft).toMatchObject({
      price: '103.3333',
      computed: 'price',
    });
  });

  test('the last price is filled in, so one number is enough', () => {
    const log = logOf([F(12000, 30, { unitPrice: '104.5' })]);
    expect(fill({ odometer: '12450', volume: '10' }, { log }).record.total).toBe('1045.00');
    expect(fill({ odometer: '12450', total: '1045' }, { log }).record.volume).toBe('10');
    expect(fill({}, { log, display: displayWith({ currency: 'EUR' }) }).draft.price).toBe('');
  });

  test('erasing a number takes its result with it', () => {
    const { draft, errors } = fill([
      ['odometer', '1'],
      ['price', '100'],
      ['volume', '3'],
      ['volume', ''],
    ]);
    expect(draft).toMatchObject({ price: '100', total: '' });
    expect(errors).toEqual({ volume: 'Enter the volume.' });
  });

  test('a result that was erased is computed again on saving', () => {
    expect(fill({ ...USUAL, total: '' }).record.total).toBe('3000.00');
  });

  test('correcting a saved total leaves the volume alone', () => {
    const original = F(1000);
    expect(fill({ total: '3030' }, { original, log: logOf([original]) }).record).toMatchObject({
      volume: '30',
      unitPrice: '101',
    });
  });

  test('correcting a fill-up bought by amount keeps the price or the total', () => {
    const original = F(1000, 4.785, { unitPrice: '104.5', total: '500.00' });
    expect(fill({ total: '600' }, { original }).record).toMatchObject({
      volume: '5.742',
      unitPrice: '104.5',
    });
    expect(fill({ price: '100' }, { original }).record).toMatchObject({
      volume: '5',
      total: '500.00',
    });
  });

  test('halves round up, and typed places are limited', () => {
    expect(fill({ ...USUAL, volume: '1.005', price: '1' }).record.total).toBe('1.01');
    expect(fill({ ...USUAL, volume: '1.23456', price: '9.87655' }).record).toMatchObject({
      volume: '1.235',
      unitPrice: '9.8766',
    });
  });
});

describe('typed numbers', () => {
  test.each([
    ['572,69', '572.69'],
    ['12,450', '12450'],
    ['1,23,456', '123456'],
    ['12.450', '12.45'],
  ])('the odometer %s is %s on an English device', (odometer, km) => {
    expect(fill({ ...USUAL, odometer }).record.odometerKm).toBe(km);
  });

  test('a foreign sign is grouping in an odometer, decimal in a volume and a question in a price', () => {
    expect(fill({ ...USUAL, odometer: '12.450', volume: '4.785' }, german).record).toMatchObject({
      odometerKm: '12450',
      volume: '4.785',
    });
    expect(fill({ ...USUAL, price: '1,799' }).errors).toEqual({
      price: 'Is this 1.799 or 1799? Type the one you mean.',
    });
  });

  test.each([
    ['odometer', 'abc', 'plain number'],
    ['odometer', '1e3', 'plain number'],
    ['odometer', '-5', 'below 0'],
    ['odometer', '', 'Enter the'],
    ['volume', '-5', 'above 0'],
    ['volume', '0', 'above 0'],
    ['volume', '0.0001', 'above 0'],
    ['volume', '1000', 'below 1,000 L'],
    ['price', '0', 'above 0'],
  ])('%s %j gets a message under that field alone', (name, text, message) => {
    expect(fill({ ...USUAL, [name]: text }).errors).toEqual({
      [name]: expect.stringContaining(message),
    });
  });

  test('11.308 US gal at 3.459, at 118,628.4 mi reopens exactly so', () => {
    const display = displayWith(US_UNITS);
    const { record } = fill(
      { odometer: '118,628.4', volume: '11.308', price: '3.459' },
      { display },
    );
    expect(fill({}, { display, original: record }).draft).toMatchObject({
      odometer: '118628.4',
      volume: '11.308',
      price: '3.459',
      total: '39.11',
    });
  });

  test('100,001 km survives an edit of the note in miles', () => {
    const original = F(100001);
    expect(
      fill({ note: 'x' }, { display: displayWith(US_UNITS), original, log: logOf([original]) })
        .record,
    ).toEqual({ ...original, note: 'x', updatedAt: NOW });
  });

  test('anything typed reopens as typed, and saves unchanged in any other units', () => {
    fc.assert(
      fc.property(
        anyUnits,
        anyUnits,
        decimal(900_000, 3),
        decimal(200, 3),
        decimal(900, 4),
        (units, others, odometer, volume, price) => {
          fc.pre(volume * price >= 0.01);
          const { record } = fill({ odometer, volume, price }, { display: displayWith(units) });
          expect(isStoredRecord(record)).toBe(true);
          expect(fill({}, { display: displayWith(units), original: record }).draft).toMatchObject({
            odometer,
            volume,
            price,
          });
          expect(
            fill({}, { display: displayWith(others, GERMAN), original: record }).record,
          ).toEqual(record);
        },
      ),
    );
  });
});

describe.each(ZONES)('dates, with the phone in %s', (zone) => {
  beforeEach(() => globalThis.setTimeZone(zone));
  const middle = F(1450, 30, on('2026-03-10'));
  const log = logOf([F(1000, 30, on('2026-03-01')), middle, F(1900, 30, on('2026-03-20'))]);

  test('an untouched date is the moment of saving', () => {
    expect(Date.parse(fill(USUAL).record.date)).toBe(NOW);
  });

  test('a picked date keeps its wall time', () => {
    expect(fill({ ...USUAL, date: '2026-04-30T21:00' }).record.date).toMatch(
      /^2026-04-30T21:00:00/,
    );
  });

  test('a future or unfinished date is refused', () => {
    expect(fill({ ...USUAL, date: '2026-06-17T00:00' }).errors).toEqual({
      date: 'The date cannot be in the future.',
    });
    expect(fill({ ...USUAL, date: '' }).errors).toEqual({
      date: 'Enter a complete date and time.',
    });
  });

  test('an entry made in Chicago is corrected on Chicago’s clock', () => {
    const original = F(1000, 30, { date: '2026-04-30T21:00:07-05:00' });
    expect(fill({ note: 'x' }, { original }).record.date).toBe(original.date);
    expect(fill({ date: '2026-04-30T21:30' }, { original }).record.date).toBe(
      '2026-04-30T21:30:00-05:00',
    );
  });

  test('both neighbours are checked, and equal readings pass', () => {
    const at = (odometer) =>
      fill({ ...USUAL, volume: '5', odometer, date: '2026-03-15T12:00' }, { log });
    expect(at('1449').errors.odometer).toBe(
      'Odometer is lower than your previous entry.\n10 Mar 2026: 1,450 km',
    );
    expect(at('1901').errors.odometer).toBe(
      'Odometer is higher than your next entry.\n20 Mar 2026: 1,900 km',
    );
    expect([at('1450').questions, at('1900').questions]).toEqual([[], []]);
  });

  test('an entry is not its own neighbour', () => {
    expect(
      fill({ odometer: '1400', date: '2026-03-12T12:00' }, { log, original: middle }).questions,
    ).toEqual([]);
  });

  test('moving the date alone is checked too', () => {
    expect(fill({ date: '2026-03-25T12:00' }, { log, original: middle }).errors.odometer).toMatch(
      'lower',
    );
  });

  test('entries at one instant do not constrain each other', () => {
    const { record } = fill({ ...USUAL, date: '2026-03-15T12:00' });
    const second = fill(
      { ...USUAL, odometer: '12000', date: '2026-03-15T12:00' },
      { log: logOf([{ ...record, id: 'first' }]) },
    );
    expect(second.questions).toEqual([]);
  });

  test('a fill-up dated now follows one saved in the same second', () => {
    const earlier = { ...fill(USUAL).record, id: 'first' };
    expect(
      fill({ ...USUAL, odometer: '11900' }, { log: logOf([earlier]) }).errors.odometer,
    ).toMatch('lower');
  });

  test('an expense’s reading constrains other days only', () => {
    const withService = { log: logOf([E('service', 10, '2026-03-15', { odometerKm: '13000' })]) };
    expect(fill({ ...USUAL, date: '2026-03-15T23:00' }, withService).questions).toEqual([]);
    expect(fill({ ...USUAL, date: '2026-03-16T00:10' }, withService).errors.odometer).toMatch(
      'lower',
    );
  });
});

describe('questions', () => {
  const saved = F(12000);
  const log = logOf([saved], vehicle({ startOdometerKm: '11000', tankCapacity: '40' }));
  const titles = (typed, options) =>
    fill({ ...USUAL, ...typed }, { log, ...options }).questions.map(({ title }) => title);

  test.each([
    [{ odometer: '17000' }, []],
    [{ odometer: '17001' }, ['A big jump on the odometer']],
    [{ odometer: '10999', date: '2025-01-01T12:00' }, ['Below the starting odometer']],
    [{ volume: '44' }, []],
    [{ volume: '44.001' }, ['More than the tank holds']],
    [{ odometer: '12000' }, ['This looks like a duplicate']],
  ])('%j asks %j', (typed, expected) => {
    expect(titles(typed)).toEqual(expected);
  });

  test('a dropped digit in the earliest reading is asked about', () => {
    const early = { odometer: '1200', date: '2025-01-01T12:00' };
    expect(titles(early, { log: logOf([saved]) })).toEqual(['A big jump on the odometer']);
  });

  test('a saved fill-up is no duplicate of itself', () => {
    expect(titles({ odometer: '12000' }, { original: saved })).toEqual([]);
  });
});

test('the note of an entry that is out of order can be edited', () => {
  const entries = [F(1000), F(1450), F(900), F(1900)];
  expect(fill({ note: 'check' }, { log: logOf(entries), original: entries[2] }).record.note).toBe(
    'check',
  );
});

test('typing the last reading as it is shown in other units means that reading', () => {
  const { record } = fill(
    { ...USUAL, odometer: '1180.6' },
    { log: logOf([F(1900)]), display: displayWith(US_UNITS) },
  );
  expect(record.odometerKm).toBe('1900');
});

test('a fill-up keeps its own fuel and currency', () => {
  const original = F(1000, 8, { fuelType: 'cng', currency: 'EUR' });
  const { record } = fill(
    { volume: '9' },
    { original, log: logOf([original]), display: displayWith(US_UNITS) },
  );
  expect(record).toMatchObject({ fuelType: 'cng', currency: 'EUR', volume: '9' });
});
