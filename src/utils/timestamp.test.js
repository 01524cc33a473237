import { ZONES } from '@tests/support/records';
import * as fc from 'fast-check';

import { instantOf, isTimestamp, localTimestamp, withOffset } from './timestamp';

test.each([
  ['America/Chicago', '2026-04-30T21:00:00-05:00'],
  ['Asia/Kolkata', '2026-05-01T07:30:00+05:30'],
  ['UTC', '2026-05-01T02:00:00+00:00'],
])('in %s an instant is written %s', (zone, timestamp) => {
  globalThis.setTimeZone(zone);
  expect(localTimestamp(Date.parse('2026-05-01T02:00:00Z'))).toBe(timestamp);
});

test('a wall time takes the offset in force on its own day', () => {
  globalThis.setTimeZone('America/Chicago');
  expect(withOffset('2026-01-10T09:00')).toBe('2026-01-10T09:00:00-06:00');
  expect(withOffset('2026-07-10T09:00')).toBe('2026-07-10T09:00:00-05:00');
});

test.each(ZONES)('in %s every second comes back from its timestamp', (zone) => {
  globalThis.setTimeZone(zone);
  fc.assert(
    fc.property(fc.integer({ min: 4e8, max: 3e9 }), (seconds) => {
      const timestamp = localTimestamp(seconds * 1000);
      expect(isTimestamp(timestamp)).toBe(true);
      expect(instantOf(timestamp)).toBe(seconds * 1000);
    }),
  );
});
