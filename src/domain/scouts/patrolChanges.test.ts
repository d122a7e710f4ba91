import { addPositionTerms } from '@test/activityBuilders';
import { buildScout, buildTroop, NOW, TODAY } from '@test/builders';
import { applyChanges } from '../records/troop';
import { planPatrolRename } from './patrolChanges';
import { getFullRoster } from './roster';
import { planScoutUpdate } from './scoutChanges';

const troop = buildTroop([
  buildScout({ firstName: 'Ada', patrol: 'otter' }),
  buildScout({ firstName: 'Ben', patrol: 'Otter', archivedOn: '2026-05-01' }),
  buildScout({ firstName: 'Eli', patrol: 'Wolf' }),
]);

function listPatrolsAfterRename(newName: string) {
  const { changes } = planPatrolRename(troop, 'otter', newName, NOW);
  return getFullRoster(applyChanges(troop, changes)).map(({ scout }) => scout.patrol);
}

test('a rename covers every spelling and archived members', () => {
  expect(listPatrolsAfterRename('Sea Otter')).toEqual(['Sea Otter', 'Sea Otter', 'Wolf']);
});

test('a rename can change only the case', () => {
  expect(listPatrolsAfterRename('OTTER')).toEqual(['OTTER', 'OTTER', 'Wolf']);
});

test('a rename to another patrol takes that patrol’s spelling', () => {
  expect(listPatrolsAfterRename('wolf')).toEqual(['Wolf', 'Wolf', 'Wolf']);
});

describe('moving the Otters’ patrol leader', () => {
  const buildLeader = (patrol: string) =>
    addPositionTerms(buildScout({ patrol }), [
      { positionId: 'patrol_leader', startedOn: '2026-09-08' },
    ]);
  const otterLeader = buildLeader('Otter');
  const leaders = buildTroop([otterLeader, buildLeader('Wolf')]);

  test.each([
    ['to a patrol that has one ends the term', 'Wolf', [{ endedOn: TODAY }]],
    ['to a patrol without one keeps the term', 'Heron', []],
    ['to the same patrol keeps the term', 'otter', []],
  ])('%s', (_description, patrol, expectedTerms) => {
    const { changes } = planScoutUpdate(leaders, otterLeader.scout.id, { patrol }, NOW);

    expect(changes.positionTerms).toMatchObject(expectedTerms);
  });
});
