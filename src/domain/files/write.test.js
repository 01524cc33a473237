import { anyRecords, anyUnits } from '@tests/support/arbitraries';
import { contextOf, E, garageWith, NOW, vehicle, ZONES } from '@tests/support/records';
import * as fc from 'fast-check';
import Papa from 'papaparse';

import { applyChange, EMPTY_GARAGE } from '../garage/garage';
import { planMerge } from './merge';
import { decodeCsv, readCsv } from './read';
import { writeCsv } from './write';

const read = (text) => readCsv(decodeCsv(Buffer.from(text)), { now: NOW });
const imported = async (text) =>
  applyChange(EMPTY_GARAGE, planMerge(await read(text), contextOf([])).change);
const zone = fc.constantFrom(...ZONES);

test('export and then import gives the same garage, in any time zones, and again changes nothing', async () => {
  await fc.assert(
    fc.asyncProperty(anyRecords, anyUnits, zone, zone, async (records, units, from, to) => {
      globalThis.setTimeZone(from);
      const garage = garageWith(records, { ...units, activeVehicleId: records[0].id });
      const [text] = await writeCsv(garage);
      globalThis.setTimeZone(to);
      expect(await imported(text)).toEqual(garage);
      expect(planMerge(await read(text), contextOf(records), true).change).toEqual({ records: [] });
    }),
  );
});

test('no cell starts a formula', async () => {
  await fc.assert(
    fc.asyncProperty(anyRecords, async (records) => {
      const [text] = await writeCsv(garageWith(records));
      expect(
        Papa.parse(text, { delimiter: ',' })
          .data.flat()
          .filter((cell) => /^\s*[=+\-@]/.test(cell)),
      ).toEqual([]);
    }),
  );
});

test('quoted notes survive wherever the parser’s chunks end', async () => {
  const expenses = Array.from({ length: 420 }, () =>
    E('tolls', 5, '2026-03-01', { note: '"a",\n""b"",\n"' }),
  );
  for (let shift = 1; shift <= 160; shift++) {
    const garage = garageWith([
      vehicle(),
      { ...E('tolls', 1, '2026-01-01'), note: 'x'.repeat(1_500 + shift) },
      ...expenses,
      ...expenses.map((each) => ({ ...each, id: `${each.id}b` })),
    ]);
    const [text] = await writeCsv(garage);
    expect(text.length).toBeGreaterThan(65_536);
    expect(
      JSON.stringify((await imported(text)).logs[0].expenses.map(({ record }) => record.note)),
    ).toBe(JSON.stringify(garage.logs[0].expenses.map(({ record }) => record.note)));
  }
});

test('an entry saved while the clock was ahead still imports', async () => {
  const garage = garageWith([
    vehicle(),
    E('tolls', 5, '2031-01-01', { updatedAt: Date.parse('2031-01-01T09:00Z') }),
  ]);
  expect(await imported((await writeCsv(garage))[0])).toEqual(garage);
});

test.each([
  { rows: 300, bytes: Infinity },
  { rows: Infinity, bytes: 40_000 },
])('a garage past %j is exported in parts that each import', async (limits) => {
  const garage = garageWith([vehicle(), ...Array.from({ length: 700 }, () => E('tolls', 5))]);
  const parts = await Promise.all((await writeCsv(garage, undefined, limits)).map(imported));
  expect(parts).toHaveLength(3);
  expect(parts.flatMap(({ logs }) => logs[0].expenses)).toEqual(garage.logs[0].expenses);
});
