import { randomUUID } from 'node:crypto';
import { addPositionTerms } from '@test/activityBuilders';
import { buildScout, NOW, TODAY } from '@test/builders';
import type { ScoutRecords } from '../records/troop';
import { listPositionSlots, planElection } from './elections';

const startedOn = '2026-07-07';
const ada = addPositionTerms(buildScout({ firstName: 'Ada', patrol: 'Otter' }), [
  { positionId: 'patrol_leader', startedOn },
  { positionId: 'instructor', startedOn },
  { positionId: 'scribe', startedOn: '2026-01-06', endedOn: startedOn },
]);
const ben = addPositionTerms(buildScout({ firstName: 'Ben', patrol: 'Wolf' }), [
  { positionId: 'instructor', startedOn },
]);
const eli = buildScout({ firstName: 'Eli', patrol: 'Otter' });

function listSlots(positionId: string) {
  return listPositionSlots([ada, ben, eli]).filter(({ position }) => position.id === positionId);
}

/** Assigns `successors` to the first slots of `positionId`, and returns the written terms. */
function electScouts(positionId: string, successors: (ScoutRecords | null)[], date = TODAY) {
  const assignments = listSlots(positionId)
    .slice(0, successors.length)
    .map((slot, index) => ({ slot, successor: successors[index] ?? null }));
  return planElection(assignments, date, { now: NOW, createId: randomUUID }).changes.positionTerms;
}

test('each patrol has a slot for its leader', () => {
  expect(listSlots('patrol_leader')).toMatchObject([
    { patrol: 'Otter', holder: { records: ada } },
    { patrol: 'Wolf', holder: null },
  ]);
});

test('a position whose only term has ended is vacant', () => {
  expect(listSlots('scribe')).toMatchObject([{ holder: null }]);
});

test('an election ends only the replaced term, on the day the new one starts', () => {
  expect(electScouts('instructor', [eli])).toMatchObject([
    { scoutId: eli.scout.id, positionId: 'instructor', startedOn: TODAY, endedOn: null },
    { scoutId: ada.scout.id, positionId: 'instructor', startedOn, endedOn: TODAY },
  ]);
});

test('a slot left vacant ends its term', () => {
  expect(electScouts('instructor', [null])).toMatchObject([
    { scoutId: ada.scout.id, endedOn: TODAY },
  ]);
});

test('re-elected holders keep their terms, even in each other’s slots', () => {
  expect(electScouts('instructor', [ben, ada])).toEqual([]);
});

test('a scout elected to two slots of a position gets one term', () => {
  const terms = electScouts('instructor', [eli, eli]);
  expect(terms?.filter(({ scoutId }) => scoutId === eli.scout.id)).toHaveLength(1);
});

test('a term replaced on its start date is deleted', () => {
  expect(electScouts('instructor', [null], startedOn)).toMatchObject([{ deleted: true }]);
});
