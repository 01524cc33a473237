import { contextOf, E, F, garageWith, on, vehicle } from '@tests/support/records';

import { applyChange } from './garage';
import { likeNamed, mergeVehicles, pairKey } from './mergeVehicles';

const twin = vehicle({ id: 'twin', name: 'blue  Hatch-back', startOdometerKm: '900' });
const ofTwin = (more) => ({ vehicleId: 'twin', ...more });

function merged(entries) {
  const context = contextOf([vehicle({ startOdometerKm: '1000' }), twin, ...entries]);
  const { logs } = applyChange(context.garage, mergeVehicles('twin', 'car')(context));
  expect(logs).toHaveLength(1);
  return logs[0];
}

test('keeps the chosen name and the earlier start', () => {
  expect(merged([]).vehicle).toMatchObject({ name: twin.name, startOdometerKm: '900' });
});

test('keeps a fill-up typed on both once, with both notes', () => {
  const { fillUps } = merged([
    F(1000, 30, { note: 'Shell', ...on('2026-03-01') }),
    F(1000, 30, ofTwin({ note: 'Cash', ...on('2026-03-02') })),
    F(1000, 2, ofTwin(on('2026-03-03'))),
    F(1450, 30, ofTwin(on('2026-03-09'))),
  ]);
  expect(fillUps.map(({ record }) => [record.volume, record.note])).toEqual([
    ['30', 'Shell\nCash'],
    ['2', ''],
    ['30', ''],
  ]);
});

test('does not take two unknown volumes for the same one', () => {
  const unknown = { volume: undefined, unitPrice: undefined };
  const entries = [F(1000, 30, unknown), F(1000, 5, ofTwin(unknown))];
  expect(merged(entries).fillUps).toHaveLength(2);
});

test('pairs expenses one to one, so that two equal tolls in a day stay two', () => {
  const { expenses } = merged([
    E('tolls', 100),
    E('tolls', 100, undefined, ofTwin({ odometerKm: '1200' })),
    E('tolls', 100, undefined, ofTwin()),
    E('tolls', 100, '2026-03-11', ofTwin()),
  ]);
  expect(expenses.map(({ record }) => record.odometerKm)).toEqual([undefined, '1200', undefined]);
});

test('finds like names, until they are kept apart', () => {
  const { logs } = garageWith([
    vehicle(),
    twin,
    vehicle({ id: 'a', name: 'कार' }),
    vehicle({ id: 'b', name: 'बाइक' }),
  ]);
  expect(pairKey(likeNamed(logs))).toBe('car twin');
  expect(likeNamed(logs, ['car twin'])).toBeUndefined();
});
