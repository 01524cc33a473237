import { E, F, vehicle } from '@tests/support/records';
import { disk } from '@tests/support/storage';

import { changeSettings, deleteRecord, saveRecord } from '@/domain/garage/changes';
import { planMerge } from '@/domain/files/merge';
import { readCsv } from '@/domain/files/read';
import { applyChange, entryRecordsOf } from '@/domain/garage/garage';
import { MAX_NOTE_LENGTH } from '@/domain/records';

import { csvOf, seededRandom, seededRecords } from '../../bench/garages';
import { commit, load } from './persistence';
import { selectGarage, selectStatus } from './selectors';
import { createStore } from './store';

jest.mock('@/services/backups', () => ({ backups: null }));

async function start() {
  const store = createStore();
  await store.dispatch(load());
  return {
    write: (build) => store.dispatch(commit(build)),
    status: () => selectStatus(store.getState()).kind,
    garage: () => selectGarage(store.getState()),
  };
}

const all = (records) => () => ({ records });

test('what is saved is there after a restart', async () => {
  const app = await start();
  await app.write(saveRecord(vehicle()));
  await Promise.all([
    app.write(saveRecord(F(1000))),
    app.write(saveRecord(E('tolls', 5))),
    app.write(changeSettings({ distanceUnit: 'mi' })),
  ]);
  expect(entryRecordsOf(app.garage().logs)).toHaveLength(2);
  expect((await start()).garage()).toEqual(app.garage());
});

test('a failed write rejects and shows nothing, and a second try stores one entry', async () => {
  const app = await start();
  await app.write(saveRecord(vehicle()));
  const save = saveRecord(F(1000));
  disk.failWrites('Disk full');
  await expect(app.write(save)).rejects.toThrow('Disk full');
  expect(app.garage().logs[0].fillUps).toEqual([]);
  disk.onStep = null;
  await app.write(save);
  expect((await start()).garage().logs[0].fillUps).toHaveLength(1);
});

test('a first save that stops anywhere leaves a store that opens', async () => {
  for (let stopAt = 0; stopAt < 8; stopAt++) {
    disk.reset();
    const app = await start();
    let steps = 0;
    disk.onStep = () => {
      if (steps++ >= stopAt) throw new Error('Killed');
    };
    await app.write(saveRecord(vehicle())).catch(() => {});
    disk.onStep = null;
    expect((await start()).status()).toBe('ready');
  }
});

test('a second copy of the app never overwrites what the first saved', async () => {
  const [first, second] = [await start(), await start()];
  await first.write(saveRecord(vehicle()));
  await second.write(saveRecord(F(1000)));
  await first.write(saveRecord(F(1450)));
  expect((await start()).garage().logs[0].fillUps).toHaveLength(2);
});

test('a record that could not be read back is never written', async () => {
  const app = await start();
  await expect(app.write(all([vehicle(), F(1000, 0)]))).rejects.toThrow('not valid');
  expect((await start()).garage().logs).toEqual([]);
});

test('pages of the longest notes stay within what Android can read', async () => {
  const app = await start();
  const note = '₹'.repeat(MAX_NOTE_LENGTH);
  await app.write(all([vehicle(), ...Array.from({ length: 400 }, (_, km) => F(km, 30, { note }))]));
  expect((await start()).garage().logs[0].fillUps).toHaveLength(400);
});

test('a deleted entry’s text leaves the device', async () => {
  const app = await start();
  const fillUp = F(1000, 30, { note: 'private' });
  await app.write(all([vehicle(), fillUp]));
  await app.write(deleteRecord(fillUp));
  expect(JSON.stringify(disk.data)).not.toContain('private');
});

describe('a store that cannot be opened', () => {
  beforeEach(async () => (await start()).write(all([vehicle(), F(1000)])));

  test.each([
    ['a cut-off index', (db) => (db.index = db.index.slice(0, 20))],
    ['a lost index', (db) => delete db.index],
    ['a lost page', (db) => delete db['page/0/a']],
    ['a bad value', (db) => (db['page/0/a'] = db['page/0/a'].replace('"1000"', '"10o0"'))],
  ])('with %s says so, and stays untouched even by a fresh start', async (_, damage) => {
    damage(disk.data.garage);
    const before = disk.snapshot();
    const app = await start();
    expect(app.status()).toBe('unreadable');
    expect(disk.data).toEqual(before);

    await app.write(saveRecord(vehicle({ name: 'New' })));
    expect(disk.data.garage).toEqual(before.garage);
    expect((await start()).garage().logs).toMatchObject([
      { vehicle: { name: 'New' }, fillUps: [] },
    ]);
  });

  test('from a newer app takes no write at all', async () => {
    disk.data.garage.index = '{"formatVersion":2}';
    const before = disk.snapshot();
    const app = await start();
    expect(app.status()).toBe('newer');
    await expect(app.write(saveRecord(vehicle()))).rejects.toThrow('newer version');
    expect(disk.data).toEqual(before);
  });

  test('for a passing reason is used, not replaced, once it can be read', async () => {
    disk.onStep = () => {
      throw new Error('Busy');
    };
    const app = await start();
    expect(app.status()).toBe('unreadable');
    disk.onStep = null;
    await app.write(changeSettings({}));
    expect(app.garage().logs[0].fillUps).toHaveLength(1);
  });
});

test('after each of 1,000 faults, a restart shows the state before or after, and nothing saved is lost', async () => {
  const random = seededRandom(1);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const now = Date.now();
  const files = [];
  for (const seed of [1, 2])
    files.push(
      await readCsv(await csvOf(seededRecords({ fillUps: 160, seed, now, name: `Car ${seed}` })), {
        now,
      }),
    );

  function anyChange({ logs }) {
    const log = pick(logs);
    const entry = log && pick(entryRecordsOf([log]));
    const kind = entry
      ? pick(['save', 'save', 'edit', 'delete', 'deleteVehicle', 'import'])
      : 'import';
    const file = pick(files);
    const build = {
      save: () => saveRecord(F(1000, 30, { vehicleId: log.vehicle.id })),
      edit: () => saveRecord({ ...entry, note: String(random()) }, entry),
      delete: () => deleteRecord(entry),
      deleteVehicle: () => deleteRecord(log.vehicle),
      import: () => (context) => planMerge(file, context, true).change,
    }[kind]();
    return { kind, build };
  }

  const seen = new Set();
  let app = await start();
  let before = JSON.stringify(app.garage());
  for (let faults = 0; faults < 1_000;) {
    const { kind, build } = anyChange(app.garage());
    // One step fails, or the app is killed there and every later step fails too.
    const [failAt, killed] = [Math.floor(random() * 11), random() < 0.5];
    let steps = 0;
    disk.onStep = () => {
      if (steps++ === failAt || (killed && steps > failAt)) throw new Error('Injected');
    };
    let after = before;
    const saved = await app
      .write((context) => {
        const change = build(context);
        after = JSON.stringify(applyChange(context.garage, change));
        return change;
      })
      .then(
        () => true,
        () => false,
      );
    disk.onStep = null;

    const restarted = await start();
    const shown = JSON.stringify(restarted.garage());
    expect(restarted.status()).toBe('ready');
    expect(shown === after || (!saved && shown === before)).toBe(true);
    if (steps > failAt) {
      faults++;
      seen.add(`${kind} ${shown === before ? 'before' : 'after'}`);
    }
    before = shown;
    if (killed) app = restarted;
  }
  // Every kind of change was caught on both sides of its commit.
  expect(seen.size).toBe(10);
});
