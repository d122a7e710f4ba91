import { buildScout, buildTroop, type ScoutOptions } from '@test/builders';
import { listDuplicateSuggestions } from './duplicateSuggestions';

function countPairs(...scouts: ScoutOptions[]): number {
  const troop = buildTroop(scouts.map((options) => buildScout({ lastName: 'Okafor', ...options })));
  return listDuplicateSuggestions(troop).length;
}

test.each<[string, ScoutOptions, ScoutOptions]>([
  ['names that differ in case and accents', { firstName: 'Zoë' }, { firstName: 'zoe' }],
  ['a missing last name', {}, { lastName: null }],
  ['a birth date on one scout only', { birthDate: '2013-02-03' }, {}],
  ['equal member ids and different names', { memberId: '1' }, { memberId: '1', firstName: 'May' }],
  ['equal member ids and equal names', { memberId: '1' }, { memberId: '1' }],
  [
    'Nick and Nicholas with one birth date',
    { firstName: 'Nick', birthDate: '2013-02-03' },
    { firstName: 'Nicholas', birthDate: '2013-02-03' },
  ],
  [
    'equal names with different birth dates',
    { birthDate: '2013-02-03' },
    { birthDate: '2014-02-03' },
  ],
  ['an archived scout', { archivedOn: '2026-05-01' }, {}],
])('one pair is suggested for %s', (_name, first, second) => {
  expect(countPairs(first, second)).toBe(1);
});

test.each<[string, ScoutOptions, ScoutOptions]>([
  ['twins', { birthDate: '2013-02-03' }, { birthDate: '2013-02-03', firstName: 'Luis' }],
  ['different last names', {}, { lastName: 'Adler' }],
  [
    'similar names with different birth dates',
    { birthDate: '2013-02-03' },
    { birthDate: '2014-02-03', firstName: 'May' },
  ],
  ['different member ids', { memberId: '1' }, { memberId: '2' }],
  ['a deleted scout', {}, { deleted: true }],
])('no pair is suggested for %s', (_name, first, second) => {
  expect(countPairs(first, second)).toBe(0);
});
