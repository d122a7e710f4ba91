import { deriveItemRecordId } from './ids';
import { getNextUpdatedAt, listRowsToSave } from './versions';

const previous = { id: 'a', updatedAt: '2027-01-09T12:00:00.000Z', deleted: false, name: 'Hike' };

test('a derived id equals the value that released versions store', () => {
  expect(
    deriveItemRecordId('11111111-1111-4111-8111-111111111111', 'requirement', 'scout.1a'),
  ).toBe('d0144294-a670-589f-ada4-78464e77d4d6');
});

test.each([
  ['2027-01-09T13:00:00.000Z', '2027-01-09T13:00:00.000Z'],
  ['2027-01-09T12:00:00.000Z', '2027-01-09T12:00:00.001Z'],
  ['2020-01-01T00:00:00.000Z', '2027-01-09T12:00:00.001Z'],
])('an edit at %s has updatedAt %s', (now, expectedUpdatedAt) => {
  expect(getNextUpdatedAt(previous, now)).toBe(expectedUpdatedAt);
});

test('saving unchanged fields writes no row', () => {
  expect(listRowsToSave('a', previous, { name: 'Hike' }, '2027-02-01T00:00:00.000Z')).toEqual([]);
});
