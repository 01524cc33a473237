import { screen } from '@testing-library/react-native';
import { disk } from '@tests/support/storage';
import { start } from '@tests/support/store';

import { changeLocal, changeSettings, saveRecord } from '@/domain/garage/changes';

import {
  addVehicle,
  back,
  button,
  field,
  figure,
  launch,
  launchWithTwoTanks,
  press,
  tab,
  tap,
  type,
  wait,
} from './driver';

async function typeFillUp() {
  await tap('Add fill-up');
  type({ Odometer: 12930, Volume: 30, Note: 'Two\nlines' });
  await wait();
}

/** Changes the store, and then restarts the app. */
async function meanwhile(change) {
  const store = await start();
  await store.write(change(store.garage()));
  await launch();
}

test('a form reopens as it was typed, until it is saved', async () => {
  await launchWithTwoTanks();
  await typeFillUp();
  await launch();
  expect(field('Note')).toHaveDisplayValue('Two\nlines');
  expect(field('Total')).toHaveDisplayValue('3000.00');
  await launch();
  await tap('Save');
  expect(disk.data.drafts).toEqual({});
  await launch();
  expect(figure('last-economy')).toHaveTextContent('16.0 km/l');
});

test('a reopened form asks before it is left, and stays discarded', async () => {
  await launchWithTwoTanks();
  await typeFillUp();
  await launch({ url: 'fuelledger://settings' });
  await back();
  await back();
  await tap('Discard');
  await launch();
  expect(button('Add fill-up')).toBeVisible();
});

test('a draft that was saved just before the app was killed does not come back', async () => {
  await launchWithTwoTanks();
  await typeFillUp();
  const { drafts } = disk.snapshot();
  await tap('Save');
  disk.data.drafts = drafts;
  await launch();
  expect(figure('total-cost')).toHaveTextContent('₹9,000.00');
  expect(disk.data.drafts).toEqual({});
});

test('a draft keeps its units', async () => {
  await launchWithTwoTanks();
  await typeFillUp();
  await meanwhile(() => changeSettings({ distanceUnit: 'mi', volumeUnit: 'US gal' }));
  expect(field('Volume')).toHaveAccessibleName('Volume (L)');
  await tap('Save');
  expect(figure('last-economy')).toHaveTextContent('16.0 km/l');
});

test('a draft keeps its fuel', async () => {
  await launchWithTwoTanks();
  await typeFillUp();
  await meanwhile(({ logs: [{ vehicle }] }) =>
    saveRecord({ ...vehicle, fuelType: 'cng' }, vehicle),
  );
  await tap('Save');
  expect(figure('last-economy')).toHaveTextContent('16.0 km/l');
});

test('a draft keeps its vehicle', async () => {
  await launchWithTwoTanks();
  await tap('Garage');
  await addVehicle('Scooter');
  await tap(/^Blue hatchback/);
  await typeFillUp();
  await meanwhile(({ logs }) => changeLocal({ activeVehicleId: logs[1].vehicle.id }));
  await tap('Save');
  expect((await start()).garage().logs.map(({ fillUps }) => fillUps.length)).toEqual([3, 0]);
});

test('a reopened edit does not take back what was saved meanwhile', async () => {
  await launchWithTwoTanks();
  await tab('Fill-ups');
  await press(screen.getAllByTestId('fill-up-row')[0]);
  type({ Note: 'Mine' });
  await wait();
  await meanwhile(({ logs }) => {
    const { record } = logs[0].fillUps[1];
    return saveRecord({ ...record, odometerKm: '12480' }, record);
  });
  await tap('Save');
  const { record } = (await start()).garage().logs[0].fillUps[1];
  expect(record).toMatchObject({ note: 'Mine', odometerKm: '12480' });
});

test.each([
  ['cut off', (text) => text.slice(0, -9)],
  ['changed by one digit', (text) => text.replace('12930', '12980')],
  ['not a draft', () => '1 null'],
])('a draft that is %s is dropped', async (_, damage) => {
  await launchWithTwoTanks();
  await typeFillUp();
  disk.data.drafts.app = damage(disk.data.drafts.app);
  await launch();
  await tap('Add fill-up');
  expect(field('Odometer')).toHaveDisplayValue('');
});

test('with no storage for drafts, a fill-up is still saved', async () => {
  disk.onStep = (_, database) => {
    if (database === 'drafts') throw new Error('Locked');
  };
  await launchWithTwoTanks();
  expect(figure('last-economy')).toHaveTextContent('15.0 km/l');
});

test('a draft that comes back the next day keeps the time at which it was typed', async () => {
  await launchWithTwoTanks();
  await wait(120_000);
  await typeFillUp();
  jest.setSystemTime(new Date(2026, 2, 21, 9));
  await launch();
  expect(screen.getByText('20 Mar 2026, 12:02')).toBeVisible();
  await tap('Save');
  await tab('Fill-ups');
  expect(screen.getAllByTestId('fill-up-row')[0]).toHaveTextContent(/^20 Mar.*12,930 km/);
});
