import { E, F, NOW, vehicle } from '@tests/support/records';
import { clock, Device, serverFor, simulateServer, settle } from '@tests/support/devices';

import { changeSettings, deleteRecord, saveRecord } from '@/domain/garage/changes';
import { hasUnsent } from '@/domain/sync/account';

const HISTORIES = Number(process.env.HISTORIES ?? 1_000);
const SEED = Number(process.env.SEED ?? 0);
const STEPS = 30;
const EMAIL = 'driver@example.com';
const HOUR = 3_600_000;

/** Park and Miller's generator. */
function randomFrom(seed) {
  let state = ((seed * 2_654_435_761) % 2_147_483_646) + 1;
  const below = (count) => (state = (state * 48_271) % 2_147_483_647) % count;
  return { below, pick: (items) => items[below(items.length)] };
}

const devices = [new Device(), new Device(), new Device()];
const newAccount = simulateServer();

async function playHistory(seed, tally) {
  const { below, pick } = randomFrom(seed);
  const account = await newAccount();
  const answer = serverFor({ [EMAIL]: account });
  /** Requests on their way, answers on their way back, and copies that will arrive late. */
  let inFlight = [];
  const late = [];
  const saved = new Set();
  const deleted = new Set();
  /** The notes written to each record, of which one must be left. */
  const notes = new Map();
  const busy = new Set();
  let restore;
  let count = 0;

  const parked = (device) => (request, token) =>
    new Promise((resolve) =>
      inFlight.push({ device, deliver: () => answer(request, token), resolve }),
    );
  const entryOf = (device) => {
    const lists = [...device.garage().entries.values()];
    const all = lists.flatMap(({ fillUps, expenses }) => [...fillUps, ...expenses]);
    return all.length > 0 ? pick(all).record : undefined;
  };

  async function add(device) {
    const id = `entry-${++count}`;
    const record = below(2)
      ? F(count * 400, 30, { id, date: '2026-03-01T10:00:00+00:00' })
      : E('tolls', count, undefined, { id });
    await device.write(saveRecord(record));
    saved.add(id);
  }

  async function edit(device) {
    const old = entryOf(device);
    if (!old) return;
    const value = 20 + ++count;
    const figures =
      old.kind === 'expense'
        ? [
            { amount: value.toFixed(2) },
            { categoryId: pick(['parking', 'service']) },
            { odometerKm: pick([undefined, `${value}`]) },
          ]
        : [
            { volume: `${value}`, total: (value * old.unitPrice).toFixed(2) },
            { unitPrice: `${value}`, total: (value * old.volume).toFixed(2) },
          ];
    const fields = pick([...figures, { note: `note ${value}` }]);
    await device.write(saveRecord({ ...old, ...fields }, old));
    if (fields.note) notes.set(old.id, [...(notes.get(old.id) ?? []), fields.note]);
  }

  async function remove(device) {
    const record = entryOf(device);
    if (!record) return;
    deleted.add(record.id);
    const undo = await device.write(deleteRecord(record));
    if (below(3) === 0) await undo();
  }

  function startSync(device) {
    if (busy.has(device)) return;
    const { store } = device;
    busy.add(device);
    const end = (error) => {
      if (error && error.code !== 'offline' && error.message !== 'Killed') tally.faults.push(error);
      if (device.store === store) busy.delete(device);
    };
    device.sync().then(() => end(), end);
  }

  async function moveOnePacket() {
    if (inFlight.length === 0) return;
    const [packet] = inFlight.splice(below(inFlight.length), 1);
    const fate = below(10);
    clock.skew = packet.device.skew;
    if (packet.deliver && fate < 3) late.push(packet.deliver);
    if (fate === 0 || fate === 9) {
      tally.lost++;
      packet.resolve(null);
    } else if (packet.deliver)
      inFlight.push({ ...packet, deliver: null, reply: await packet.deliver() });
    else packet.resolve(packet.reply);
  }

  async function restart(device) {
    inFlight = inFlight.filter((packet) => packet.device !== device);
    busy.delete(device);
    device.disk.onStep = null;
    await device.restart();
    tally.restarts++;
  }

  const steps = [
    add,
    add,
    edit,
    edit,
    edit,
    remove,
    startSync,
    startSync,
    startSync,
    restart,
    (device) =>
      device.write(
        changeSettings(pick([{ distanceUnit: pick(['km', 'mi']) }, { currency: 'EUR' }])),
      ),
    async (device) => {
      // Killed part of the way through a save, or through storing an answer.
      const packet = inFlight.find((each) => each.device === device && !each.deliver);
      device.disk.killAfter(below(10));
      if (packet) packet.resolve(packet.reply);
      else await add(device).catch(() => {});
      await settle();
      await restart(device);
    },
    async () => {
      if (late.length === 0) return;
      await late.splice(below(late.length), 1)[0]();
      tally.late++;
    },
    async () => {
      if (below(3) > 0) return;
      if (!restore) return void (restore = await account.backUp());
      await restore();
      tally.restores++;
    },
  ];

  clock.now = NOW;
  for (const device of devices) {
    await device.reset(answer, pick([0, 0, HOUR, -HOUR, 400 * 24 * HOUR, 1_500]));
    await device.write(saveRecord(vehicle()));
    if (below(2)) await add(device);
    await device.signIn(EMAIL);
    if (below(3)) await device.sync();
    device.network = parked(device);
  }
  for (let step = 0; step < STEPS; step++) {
    await pick(steps)(pick(devices));
    await settle();
    for (let moves = below(4); moves > 0 && inFlight.length > 0; moves--) {
      await moveOnePacket();
      await settle();
    }
  }

  for (const device of devices) {
    await restart(device);
    device.network = answer;
  }
  for (const deliver of late) await deliver();
  for (const device of [...devices, ...devices]) await device.sync();

  const shown = devices[0].garage().entries;
  await devices[0].restart();
  expect(devices[0].garage().entries).toEqual(shown);

  const [first, ...others] = await Promise.all(devices.map((device) => device.shared()));
  const onServer = Object.fromEntries((await account.pull('')).rows.map((row) => [row.id, row]));
  // The settings get their stamps on the way out, so a device that made them may hold none.
  const comparable = (rows) => ({ ...rows, settings: { ...rows.settings, stamps: null } });
  for (const rows of [...others, onServer]) expect(comparable(rows)).toEqual(comparable(first));
  expect(devices.filter((device) => hasUnsent(device.garage()))).toHaveLength(0);
  expect([...saved].filter((id) => !deleted.has(id) && first[id]?.deleted !== false)).toEqual([]);
  for (const [id, written] of notes)
    if (!deleted.has(id)) expect(written).toContain(first[id].note);
  const unbalanced = ({ volume, unitPrice, total }) =>
    volume && volume * unitPrice !== Number(total);
  expect(Object.values(first).filter(unbalanced)).toEqual([]);
}

test(`${HISTORIES} histories of three devices end equal, and lose no saved entry`, async () => {
  const tally = { lost: 0, late: 0, restarts: 0, restores: 0, faults: [] };
  for (let seed = SEED; seed < SEED + HISTORIES; seed++) {
    await playHistory(seed, tally).catch((error) => {
      error.message = `SEED=${seed} HISTORIES=1\n${error.message}`;
      throw error;
    });
    expect(tally.faults).toEqual([]);
  }
  if (HISTORIES >= 100)
    for (const name of ['lost', 'late', 'restarts', 'restores'])
      expect(tally[name]).toBeGreaterThan(0);
}, 600_000);
