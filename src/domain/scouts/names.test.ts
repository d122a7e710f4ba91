import { getDisplayName } from './names';

test.each([
  ['Tavi', 'Octavian “Tavi” Quillon'],
  ['Octavian', 'Octavian Quillon'],
  [null, 'Octavian Quillon'],
])('with the nickname %j, the display name is %s', (nickname, expectedName) => {
  expect(getDisplayName({ firstName: 'Octavian', lastName: 'Quillon', nickname })).toBe(
    expectedName,
  );
});
