import { readEmail } from './email';

test.each([
  [' Asha.Rao+car@Example.CO.in\t', 'asha.rao+car@example.co.in'],
  ["o'neil@xn--bcher-kva.example", "o'neil@xn--bcher-kva.example"],
])('%j is %s', (typed, email) => expect(readEmail(typed)).toBe(email));

test.each([
  '',
  'asha',
  'asha@example',
  'a b@example.com',
  'a..b@example.com',
  'a@example.com, b@example.com',
  'Asha <a@example.com>',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(250)}@example.com`,
])('%j is no address', (typed) => expect(readEmail(typed)).toBeNull());
