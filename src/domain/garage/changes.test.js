import { contextOf, E, F, NOW, vehicle } from '@tests/support/records';

import { changeCurrency, deleteRecord, saveRecord } from './changes';
import { applyChange } from './garage';

test('updatedAt rises even when the clock has gone back', () => {
  const fillUp = F(1000, 30, { updatedAt: NOW + 5_000 });
  const context = contextOf([vehicle(), fillUp]);
  expect(saveRecord({ ...fillUp, note: 'x' }, fillUp)(context).records[0].updatedAt).toBe(
    NOW + 5_001,
  );
  expect(deleteRecord(fillUp)(context).records).toEqual([
    { kind: 'fillUp', id: fillUp.id, updatedAt: NOW + 5_001, deleted: true },
  ]);
});

test('an edit keeps what another tab saved to other fields', () => {
  const opened = F(1000);
  const { records } = saveRecord(
    { ...opened, note: 'mine' },
    opened,
  )(contextOf([vehicle(), { ...opened, odometerKm: '1001' }]));
  expect(records[0]).toMatchObject({ note: 'mine', odometerKm: '1001' });
});

test('an entry cannot be saved to a deleted vehicle', () => {
  expect(() => saveRecord(F(1000))(contextOf([]))).toThrow('vehicle has been deleted');
});

test('deleting a vehicle leaves tombstones for its entries and spares the others', () => {
  const context = contextOf([
    vehicle(),
    F(1000),
    E('tolls', 5),
    vehicle({ id: 'van' }),
    F(5, 5, { vehicleId: 'van' }),
  ]);
  const change = deleteRecord(vehicle())(context);
  expect(change.records.map(({ kind, deleted }) => [kind, deleted])).toEqual([
    ['vehicle', true],
    ['fillUp', true],
    ['expense', true],
  ]);
  expect(applyChange(context.garage, change).logs).toEqual([context.garage.logs[1]]);
});

test('relabelling touches only entries in the old currency, and converts nothing', () => {
  const context = contextOf([vehicle(), F(1000), E('tolls', 5, '2026-03-01', { currency: 'EUR' })]);
  expect(changeCurrency('USD', true)(context).records).toMatchObject([
    { currency: 'USD', total: '3000.00' },
  ]);
  expect(changeCurrency('USD', false)(context)).toEqual({
    settings: { currency: 'USD' },
    records: [],
  });
});
