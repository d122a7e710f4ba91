import { buildScout, NOW } from '@test/builders';
import { reviseRecord } from './edits';
import { deriveItemRecordId } from './ids';
import { getFieldVersion, getNextVersion, NO_VERSION } from './versions';

const LATER = '2027-02-01T00:00:00.000Z';
const { scout } = buildScout({ patrol: 'Otter' });

test('a derived id equals the value that released versions store', () => {
  expect(deriveItemRecordId('11111111-1111-4111-8111-111111111111', 'requirement:scout.1a')).toBe(
    'd0144294-a670-589f-ada4-78464e77d4d6',
  );
});

test.each([
  ['2027-01-09T13:00:00.000Z', '2027-01-09T13:00:00.000Z'],
  ['2027-01-09T12:00:00.000Z', '2027-01-09T12:00:00.001Z'],
  ['2020-01-01T00:00:00.000Z', '2027-01-09T12:00:00.001Z'],
])('an edit at %s has the version %s', (now, expectedVersion) => {
  expect(getNextVersion('2027-01-09T12:00:00.000Z', now)).toBe(expectedVersion);
});

test('a version never exceeds the year 9999', () => {
  const maxVersion = '9999-12-31T23:59:59.999Z';

  expect(getNextVersion(maxVersion, maxVersion)).toBe(maxVersion);
});

test('an edit replaces an invalid version with the current time', () => {
  expect(getNextVersion('9999-06-01T00:00:00.000Z', NOW)).toBe(NOW);
});

test('saving unchanged fields returns the stored row', () => {
  expect(reviseRecord('scouts', scout, { patrol: 'Otter' }, LATER)).toBe(scout);
});

test.each([
  ['patrol', LATER],
  ['firstName', NOW],
  ['deleted', NOW],
  ['birthDate', NO_VERSION],
])('after the patrol is erased, %s has the version "%s"', (fieldName, expectedVersion) => {
  expect(getFieldVersion(reviseRecord('scouts', scout, { patrol: null }, LATER), fieldName)).toBe(
    expectedVersion,
  );
});
