// tests/fixtures/<version> holds a store and an export as that release wrote them. They never change.
import { readFileSync } from 'node:fs';

import { disk } from '@tests/support/storage';

import { figureText } from '@/domain/display/display';
import { recordsOf } from '@/domain/garage/garage';

import { load } from './persistence';
import { selectDisplay, selectGarage, selectHistory, selectOwnership } from './selectors';
import { createStore } from './store';
import { applyImport, previewImport } from './transfer';

jest.mock('@/services/backups', () => ({ backups: null }));
jest.mock('@/services/files', () => ({}));

const fixture = (name) => readFileSync(`tests/fixtures/${name}`);

async function openStore(version) {
  disk.data = JSON.parse(fixture(`${version}/store.json`));
  const store = createStore();
  await store.dispatch(load());
  return store.getState();
}

async function openExport(version) {
  disk.reset();
  const store = createStore();
  await store.dispatch(load());
  const bytes = fixture(`${version}/export.csv`);
  const { file } = await store.dispatch(
    previewImport({ size: bytes.length, read: async () => bytes }),
  );
  await store.dispatch(applyImport(file, false));
  return store.getState();
}

describe('what 0.1.0 wrote', () => {
  test.each([
    ['store', openStore],
    ['export', openExport],
  ])('its %s opens whole', async (_, open) => {
    const state = await open('0.1.0');
    const { logs, settings } = selectGarage(state);
    const display = selectDisplay(state);
    expect(settings).toMatchObject({ currency: 'INR', distanceUnit: 'mi', volumeUnit: 'US gal' });
    expect(
      logs.map(({ vehicle, fillUps, expenses }) => [vehicle.name, fillUps.length, expenses.length]),
    ).toEqual([
      ['Auto', 2, 0],
      ['Blue hatchback', 6, 2],
    ]);
    expect(recordsOf(logs).flatMap(({ note }) => note || [])).toEqual(['=1+1\n"Café", ₹', '007']);
    expect(
      selectHistory(state).outcomes.map((each) => (each.end ? display.economy(each).value : each)),
    ).toEqual(['first', '15.0', 'partial', '16.0', 'missed', '12.2']);
    expect(figureText(display.money(selectOwnership(state).all.total))).toBe('₹18,881.04');
  });

  test('both hold the same records', async () => {
    expect(selectGarage(await openExport('0.1.0')).logs).toEqual(
      selectGarage(await openStore('0.1.0')).logs,
    );
  });
});
