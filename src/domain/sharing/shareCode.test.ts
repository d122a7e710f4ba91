import { parseShareCode } from './shareCode';

test.each([
  ['k7m2qx', 'K7M2QX'],
  [' K7M-2QX ', 'K7M2QX'],
  ['oOiIlL', '001111'],
])('"%s" is read as %s', (input, expectedCode) => {
  expect(parseShareCode(input)).toBe(expectedCode);
});

test.each(['', 'K7M2Q', 'K7M2QXX', 'K7M2QU', 'K7M2Q/'])('"%s" is not a code', (input) => {
  expect(parseShareCode(input)).toBeNull();
});
