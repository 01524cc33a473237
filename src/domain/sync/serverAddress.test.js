import { readServerAddress } from './serverAddress';

test.each([
  [' Fuel.Example.com/ ', 'https://fuel.example.com'],
  ['https://example.com/fuel/', 'https://example.com/fuel'],
  ['192.168.1.20:8787', 'http://192.168.1.20:8787'],
  ['http://nas.local', 'http://nas.local'],
  ['http://example.com', undefined],
  ['http://10.0.0.1.example.com', undefined],
  ['https://me@example.com', undefined],
  ['https://example.com:99999', undefined],
  ['javascript:alert(1)', undefined],
  ['', undefined],
])('%j is read as %s', (typed, address) => {
  expect(readServerAddress(typed).address).toBe(address);
});
