import { addPositionTerms } from '@test/activityBuilders';
import { applyPlan, buildScout, NOW, TODAY } from '@test/builders';
import { planBadgeStart } from '../../advancement/badgeStarts';
import { planCompletion } from '../../advancement/completions';
import type { ScoutRecords } from '../../records/troop';
import { listCorrectionTargets, validateProfileDate } from './corrections';
import { listRecordIssues } from './recordIssues';

const listTargets = (records: ScoutRecords) =>
  listRecordIssues(records, TODAY).flatMap((issue) => listCorrectionTargets(records, issue));

test('the target of a lower rank is the completion that gives its date', () => {
  const records = buildScout({ ranks: { scout: '2024-03-01', tenderfoot: '2024-09-01' } });
  const plan = planCompletion(records, { type: 'requirement', id: 'scout.5' }, '2025-03-01', NOW);

  expect(listTargets(applyPlan(records, plan))[1]).toEqual({ type: 'requirement', id: 'scout.5' });
});

test('unserved position time has the terms, a missing term and the lower rank as targets', () => {
  const records = buildScout({
    backfilledRanks: { first_class: '2026-01-15' },
    requirements: { 'star.5': '2026-06-01' },
  });

  expect(listTargets(addPositionTerms(records, [{ startedOn: '2026-04-01' }]))).toMatchObject([
    { id: 'star.5' },
    { type: 'positionTerm', term: { startedOn: '2026-04-01' } },
    { type: 'missingPosition' },
    { type: 'rank', id: 'first_class' },
  ]);
});

test('a badge earned before its start has the start as a target', () => {
  const records = buildScout({ badges: { art: '2026-05-31' } });
  const plan = planBadgeStart(records, 'art', { startedOn: '2026-06-01' }, NOW);

  expect(listTargets(applyPlan(records, plan))[1]).toEqual({ type: 'badgeStart', id: 'art' });
});

test.each([
  ['joinDate', '2014-04-30', 'beforeBirthDate'],
  ['joinDate', '2026-06-01', null],
  ['birthDate', '2027-01-10', 'futureDate'],
  ['birthDate', '2026-03-04', 'afterCompletionDate'],
  ['birthDate', '2025-09-03', 'afterJoinDate'],
  ['birthDate', null, null],
] as const)('a %s of %s has the error %s', (fieldName, date, expectedError) => {
  const records = buildScout({
    birthDate: '2014-05-01',
    joinDate: '2025-09-02',
    badges: { chess: '2026-03-03' },
  });

  expect(validateProfileDate(records, fieldName, date, TODAY)).toBe(expectedError);
});
