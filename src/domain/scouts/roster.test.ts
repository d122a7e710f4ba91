import { buildScout, buildTroop, NOW } from '@test/builders';
import { getActiveRoster, listPatrols, searchRoster, type Roster } from './roster';
import { planScoutDeletion } from './scoutChanges';

const listFirstNames = (roster: Roster) => roster.map(({ scout }) => scout.firstName);

test('the roster is ordered by last name, ignoring accents', () => {
  const troop = buildTroop([
    buildScout({ firstName: 'Ada', lastName: 'Young' }),
    buildScout({ firstName: 'Zed', lastName: 'Álvarez' }),
    buildScout({ firstName: 'Maya' }),
  ]);

  expect(listFirstNames(getActiveRoster(troop))).toEqual(['Zed', 'Maya', 'Ada']);
});

test('the active roster omits deleted and archived scouts', () => {
  const troop = buildTroop([
    buildScout({ deleted: true }),
    buildScout({ archivedOn: '2026-01-01' }),
  ]);

  expect(getActiveRoster(troop)).toEqual([]);
});

test.each(['soren', "o'rourke", 'ROURKE, sør', '  '])(
  'the query "%s" finds Søren O’Rourke',
  (query) => {
    expect(
      searchRoster([buildScout({ firstName: 'Søren', lastName: 'O’Rourke' })], query),
    ).toHaveLength(1);
  },
);

test('patrol names that differ in case are one patrol', () => {
  const roster = ['Wolf', 'Otter', 'otter', null].map((patrol) => buildScout({ patrol }));

  expect(listPatrols(roster)).toEqual(['Otter', 'Wolf']);
});

test('deletion writes one tombstone and leaves the other records', () => {
  const records = buildScout({ ranks: { scout: '2025-01-01' } });

  expect(planScoutDeletion(buildTroop([records]), records.scout.id, NOW).changes).toEqual({
    scouts: [expect.objectContaining({ id: records.scout.id, deleted: true })],
  });
});
