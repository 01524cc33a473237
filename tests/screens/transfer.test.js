import { screen } from '@testing-library/react-native';
import { disk } from '@tests/support/storage';
import { File } from 'expo-file-system';

import { backups } from '@/services/backups';

import {
  addFillUp,
  addVehicle,
  button,
  exportFile,
  figure,
  launch,
  launchWithTwoTanks,
  pickFile,
  press,
  tab,
  tap,
  wait,
} from './driver';

const backupText = async () => Buffer.from(await backups.latest()[0].read()).toString();

test('export, delete a fill-up, import: it returns without duplicates', async () => {
  await launchWithTwoTanks();
  await tap('Settings');
  const file = await exportFile();
  expect(file.name).toBe('fuel-ledger-2026-03-20.csv');
  expect(figure('last-export')).toHaveTextContent('20 Mar 2026');
  await tap('Close');

  await tab('Fill-ups');
  await press(screen.getAllByTestId('fill-up-row')[0]);
  await tap('Delete');
  await tap('Delete fill-up');

  await tap('Settings');
  await pickFile(await file.text());
  expect(screen.getByText('To restore')).toBeVisible();
  await tap('Import records');
  expect(figure('last-economy')).toHaveTextContent('15.0 km/l');
  await tab('Fill-ups');
  expect(screen.getAllByTestId('fill-up-row')).toHaveLength(2);
});

test.each([
  [
    'a bad value',
    'recordType,id,name,type,fuelType,startOdometerKm\nvehicle,a,A,boat,cng,0',
    undefined,
    'Row 2, type',
  ],
  ['a file past the size limit', 'x', 50_000_001, /The limit is 50 MB/],
])('%s is refused and changes nothing', async (_, text, size, message) => {
  await launch();
  await tap('Settings');
  await pickFile(text, size);
  expect(screen.getByText(message)).toBeVisible();
  expect(button('Import records')).toBeNull();
  expect(disk.data).toEqual({});
});

describe('the backup copy', () => {
  beforeEach(async () => {
    await launchWithTwoTanks();
    await wait(2_000);
  });

  test('restores a missing store, and is kept up to date afterwards', async () => {
    disk.reset();
    await launch();
    await tap('Restore backup');
    expect(figure('last-economy')).toHaveTextContent('15.0 km/l');
    await addFillUp(12930, 30);
    await wait(2_000);
    expect(await backupText()).toContain('12930');
  });

  test('is never replaced from a store that failed to load, and restores beside it', async () => {
    const copy = await backupText();
    disk.data.garage.index = 'damaged';
    const damaged = disk.snapshot().garage;
    await launch();
    await wait(5_000);
    expect(screen.getByText('Your data could not be read')).toBeVisible();
    expect(await backupText()).toBe(copy);

    await tap('Restore backup');
    await launch();
    expect(figure('last-economy')).toHaveTextContent('15.0 km/l');
    expect(disk.data.garage).toEqual(damaged);
  });

  test('outlives a fresh start', async () => {
    const [copy] = backups.latest();
    disk.reset();
    await launch();
    await tap('Start again');
    await tap('Start empty');
    await addVehicle('Scooter');
    await wait(2_000);
    expect(await backupText()).toContain('Scooter');
    expect(Buffer.from(await copy.read()).toString()).toContain('Blue hatchback');
  });

  test('stays whole when the next copy is cut short, and Settings says so', async () => {
    const copy = await backupText();
    jest.spyOn(File.prototype, 'create').mockImplementation(() => {
      throw new Error('No space left.');
    });
    await addFillUp(12930, 30);
    await wait(2_000);
    expect(await backupText()).toBe(copy);
    await tap('Settings');
    expect(screen.getByRole('alert')).toHaveTextContent(/out of date\. No space left\./);
  });

  test('is not offered over data from a newer app', async () => {
    disk.data.garage.index = '{"formatVersion":2}';
    await launch();
    expect(screen.getByText('Update the app')).toBeVisible();
    expect(button('Restore backup')).toBeNull();
  });
});
