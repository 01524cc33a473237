import { contextOf, E, F, NOW, settingsRecord, vehicle } from '@tests/support/records';

import { planMerge } from './merge';
import { readCsv } from './read';
import { writeCsv } from './write';

const car = vehicle();
const fillUp = F(1000, 30, { note: 'mine' });

async function merge(inFile, onDevice, { edit = (text) => text, replaceNewer } = {}) {
  const [text] = await writeCsv({ records: [car, ...inFile, settingsRecord({ currency: 'EUR' })] });
  return planMerge(await readCsv(edit(text), { now: NOW }), contextOf(onDevice), replaceNewer);
}

test('adds what is new and deletes nothing', async () => {
  const { counts, change } = await merge([fillUp], [car, E('tolls', 5)]);
  expect([counts.add.get('fillUp'), counts.unchanged.get('vehicle'), change.records]).toEqual([
    1,
    1,
    [fillUp],
  ]);
});

test('updates a known id that was edited in a spreadsheet', async () => {
  const { counts, change } = await merge([{ ...fillUp, volume: '31' }], [car, fillUp]);
  expect([counts.update.get('fillUp'), change.records]).toEqual([
    1,
    [{ ...fillUp, volume: '31', updatedAt: NOW }],
  ]);
});

test('restores a deleted record with a new updatedAt', async () => {
  const { counts, change } = await merge(
    [fillUp],
    [car, { kind: 'fillUp', id: fillUp.id, updatedAt: NOW + 9, deleted: true }],
  );
  expect([counts.restore.get('fillUp'), change.records]).toEqual([
    1,
    [{ ...fillUp, updatedAt: NOW + 10 }],
  ]);
});

test('keeps the device’s newer copy unless told otherwise', async () => {
  const device = [car, { ...fillUp, volume: '31', updatedAt: fillUp.updatedAt + 1 }];
  expect(await merge([fillUp], device)).toMatchObject({
    counts: { newerHere: new Map([['fillUp', 1]]) },
    change: { records: [] },
  });
  expect((await merge([fillUp], device, { replaceNewer: true })).change.records).toEqual([
    { ...fillUp, updatedAt: NOW },
  ]);
});

test('a column left out of the file erases nothing', async () => {
  const { change } = await merge([{ ...fillUp, volume: '31' }], [car, fillUp], {
    edit: (text) => text.replace(',note,', ',remarks,'),
  });
  expect(change.records).toMatchObject([{ volume: '31', note: 'mine' }]);
});

test('digits that a spreadsheet dropped are no edit', async () => {
  const { change } = await merge(
    [{ ...fillUp, odometerKm: '190913.9038' }],
    [car, { ...fillUp, odometerKm: '190913.9037696' }],
  );
  expect(change.records).toEqual([]);
});

test('settings apply only to an empty garage', async () => {
  expect((await merge([], [])).change.records).toMatchObject([car, { currency: 'EUR' }]);
  expect((await merge([], [vehicle({ id: 'van' })])).change.records).toEqual([car]);
});

test('an id cannot change its kind', async () => {
  await expect(
    merge([fillUp], [car, E('tolls', 5, '2026-03-01', { id: fillUp.id })]),
  ).rejects.toThrow('One of your expenses already has this id.');
});
