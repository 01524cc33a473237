import { configureGlobal } from 'fast-check';

import { disk } from './storage';

configureGlobal({
  seed: Number(process.env.SEED ?? 20_270_105),
  numRuns: Number(process.env.RUNS ?? 200),
});

jest.mock('@react-native-async-storage/async-storage', () => require('./storage'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ timeZone: 'UTC' }]),
  getLocales: () => [{ decimalSeparator: '.', digitGroupingSeparator: ',', regionCode: 'US' }],
}));

beforeEach(() => {
  disk.reset();
  globalThis.setTimeZone?.('UTC');
});
