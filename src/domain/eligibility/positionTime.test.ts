import { getRequirement } from '@/catalogue';
import { addPositionTerms, type TermOptions } from '@test/activityBuilders';
import { buildScout } from '@test/builders';
import { findPositionTime } from './positionTime';

function findStarPositionTime(terms: TermOptions[]) {
  const records = addPositionTerms(buildScout({ ranks: { first_class: '2026-01-15' } }), terms);
  return findPositionTime(records, getRequirement('star.5'));
}

test.each<[string, TermOptions[], string]>([
  ['one ongoing term', [{ startedOn: '2026-03-20' }], '2026-07-20'],
  [
    'a term that includes the last needed day',
    [{ startedOn: '2026-03-20', endedOn: '2026-07-19' }],
    '2026-07-20',
  ],
  ['a term that started before the rank', [{ startedOn: '2025-06-01' }], '2026-05-15'],
  [
    'overlapping terms',
    [{ startedOn: '2026-03-20', endedOn: '2026-06-01' }, { startedOn: '2026-04-01' }],
    '2026-07-20',
  ],
  [
    'a term inside another',
    [
      { startedOn: '2026-03-20', endedOn: '2026-06-30' },
      { startedOn: '2026-04-01', endedOn: '2026-04-10' },
      { startedOn: '2026-07-01' },
    ],
    '2026-07-20',
  ],
  [
    'a gap of 10 days',
    [{ startedOn: '2026-03-20', endedOn: '2026-04-30' }, { startedOn: '2026-05-11' }],
    '2026-07-30',
  ],
  [
    'a gap after the months are served',
    [{ startedOn: '2026-03-20', endedOn: '2026-08-01' }, { startedOn: '2026-12-01' }],
    '2026-07-20',
  ],
  ['a bugler', [{ startedOn: '2026-03-20', positionId: 'bugler' }], '2026-07-20'],
])('the eligible date for %s', (_description, terms, expectedDate) => {
  expect(findStarPositionTime(terms)).toMatchObject({
    status: 'sufficient',
    eligibleOn: expectedDate,
  });
});

test('a term that ended early reports the missing days', () => {
  expect(findStarPositionTime([{ startedOn: '2026-03-20', endedOn: '2026-07-09' }])).toMatchObject({
    status: 'interrupted',
    missingDayCount: 10,
  });
});

test('a term that ended before the previous rank is ignored', () => {
  expect(findStarPositionTime([{ startedOn: '2025-01-01', endedOn: '2026-01-14' }])).toBeNull();
});

test('assistant patrol leader does not qualify', () => {
  expect(
    findStarPositionTime([{ startedOn: '2026-03-20', positionId: 'assistant_patrol_leader' }])
      ?.status,
  ).toBe('notQualifying');
});

test.each(['bugler', 'approved_leadership_project'])(
  '%s does not qualify for Eagle',
  (positionId) => {
    const records = addPositionTerms(buildScout({ ranks: { life: '2026-01-15' } }), [
      { startedOn: '2026-02-01', positionId },
    ]);

    expect(findPositionTime(records, getRequirement('eagle.4'))?.status).toBe('notQualifying');
  },
);
