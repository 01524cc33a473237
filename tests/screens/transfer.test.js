import { screen } from '@testing-library/react-native';
import { disk } from '@tests/support/storage';

import {
  button,
  exportFile,
  figure,
  launch,
  launchWithTwoTanks,
  pickFile,
  press,
  tab,
  tap,
} from './driver';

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
  const before = disk.snapshot();
  await tap('Settings');
  await pickFile(text, size);
  expect(screen.getByText(message)).toBeVisible();
  expect(button('Import records')).toBeNull();
  expect(disk.data).toEqual(before);
});
