import { buildScout, buildTroop, NOW } from '@test/builders';
import { applyChanges } from '../records/troop';
import { planPatrolRename } from './patrolChanges';
import { getFullRoster } from './roster';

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
