import { getRankRequirements } from '@/catalogue';
import { addPositionTerms } from '@test/activityBuilders';
import { applyPlan, buildScout, mapIdsToDate, NOW, TODAY } from '@test/builders';
import { planBadgeStart } from '../advancement/badgeStarts';
import { listAtRiskDeadlines } from './deadlineRisk';
import { listDeadlines } from './eagleDeadlines';
import { isEagleDeadlineMissed, listMilestones } from './eagleMilestones';

test('the deadlines for an 18th birthday on 2027-09-14', () => {
  expect(listDeadlines(buildScout({ birthDate: '2009-09-14' }))).toMatchObject([
    { rank: { code: 'first_class' }, date: '2026-05-13' },
    { rank: { code: 'star' }, date: '2026-09-13' },
    { rank: { code: 'life' }, date: '2027-03-13' },
    { badge: { id: 'personal_management' }, date: '2027-06-14' },
    { badge: { id: 'family_life' }, date: '2027-06-15' },
    { badge: { id: 'personal_fitness' }, date: '2027-06-21' },
    { rank: { code: 'eagle' }, date: '2027-09-13' },
  ]);
});

test('a scout without a birth date has no deadline', () => {
  expect(listDeadlines(buildScout())).toEqual([]);
});

test('an Eagle Scout has no deadline', () => {
  expect(
    listDeadlines(buildScout({ birthDate: '2009-01-20', ranks: { eagle: '2026-01-01' } })),
  ).toEqual([]);
});

test('the Eagle board alone may follow the 18th birthday by 24 months', () => {
  const completedIds = getRankRequirements('eagle')
    .slice(0, -1)
    .map(({ id }) => id);
  const records = buildScout({
    birthDate: '2008-12-01',
    ranks: { life: '2025-01-01' },
    badges: mapIdsToDate(['personal_management', 'family_life', 'personal_fitness'], '2026-01-01'),
    requirements: mapIdsToDate(completedIds, '2026-11-01'),
  });

  expect(listDeadlines(records)).toEqual([{ type: 'eagleBoard', date: '2028-12-01' }]);
  expect(isEagleDeadlineMissed(records, TODAY)).toBe(false);
});

test.each([
  ['2026-12-12', 0],
  ['2026-12-13', 1],
  ['2027-04-01', 1],
])('with Life due on 2027-03-13, the at-risk count on %s is %d', (today, expectedCount) => {
  const records = buildScout({ birthDate: '2009-09-14', ranks: { star: '2026-01-01' } });

  expect(listAtRiskDeadlines([records], today)).toHaveLength(expectedCount);
});

test('the start-by date of an unearned badge puts a Life Scout at risk', () => {
  const records = buildScout({ birthDate: '2009-06-14', ranks: { life: '2026-01-01' } });

  expect(listAtRiskDeadlines([records], TODAY)).toMatchObject([
    { deadline: { type: 'badgeStart' } },
  ]);
});

test.each([
  ['2027-03-14', false],
  ['2027-03-15', true],
])(
  'for a Star Scout who turns 18 on 2027-09-14, a missed deadline on %s is %s',
  (today, expectedResult) => {
    expect(
      isEagleDeadlineMissed(
        buildScout({ birthDate: '2009-09-14', ranks: { star: '2026-01-01' } }),
        today,
      ),
    ).toBe(expectedResult);
  },
);

describe('earliest dates of Life and Eagle for a Star Scout since 2026-08-18', () => {
  test.each([
    ['no position', [], ['2027-02-18', '2027-08-18']],
    ['a later position', [{ startedOn: '2026-11-03' }], ['2027-05-03', '2027-11-03']],
    [
      'a position that ended 170 days short',
      [{ startedOn: '2026-08-18', endedOn: '2026-08-31' }],
      ['2027-06-28', '2027-12-28'],
    ],
  ])('with %s', (_description, terms, expectedDates) => {
    const records = addPositionTerms(buildScout({ ranks: { star: '2026-08-18' } }), terms);

    expect(
      listMilestones(records, TODAY)
        .slice(2)
        .map(({ date }) => date),
    ).toEqual(expectedDates);
  });
});

test.each([
  ['2026-12-12', 'family_life'],
  ['2026-12-13', 'personal_management'],
])(
  'with Personal Management due to start on 2026-12-12 and started on %s, %s is due first',
  (startedOn, expectedBadgeId) => {
    const records = buildScout({ birthDate: '2009-03-14', ranks: { life: '2026-01-01' } });
    const plan = planBadgeStart(
      records,
      'personal_management',
      { startedOn, counselorName: null, notes: null },
      NOW,
    );

    expect(listDeadlines(applyPlan(records, plan))[0]).toMatchObject({
      badge: { id: expectedBadgeId },
    });
  },
);
