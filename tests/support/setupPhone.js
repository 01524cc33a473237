import { requireNativeModule } from 'expo';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 2, 20, 12) });
  jest.clearAllMocks();
  // expo-file-system ships an in-memory stand-in for its native side, which jest-expo installs.
  requireNativeModule('FileSystem').__resetMockFileSystem();
});

afterEach(() => jest.restoreAllMocks());
