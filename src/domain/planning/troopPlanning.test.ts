import { getRankRequirements, type RankCode } from '@/catalogue';
import { addAttendances, buildActivity, buildRuleContext } from '@test/activityBuilders';
import { addBadgeRequirements } from '@test/badgeBuilders';
import { buildScout, mapIdsToDate, TODAY } from '@test/builders';
import { listInactiveScouts } from './inactiveScouts';
import { listMeetingTopics } from './meetingPlan';
import { groupReviewCandidates, listReviewCandidates } from './reviewCandidates';

function completeAllButLast(rankCode: RankCode, incompleteCount: number, date: string) {
  return mapIdsToDate(
    getRankRequirements(rankCode)
      .slice(0, -incompleteCount)
      .map(({ id }) => id),
    date,
  );
}

describe('meeting topics', () => {
  test('a hidden completion counts as done', () => {
    const topics = listMeetingTopics([
      buildScout({ requirements: { 'first_class.3b': '2026-01-01' } }),
    ]);

    expect(
      topics.flatMap(({ skills }) => skills.map(({ requirement }) => requirement.id)),
    ).not.toContain('first_class.3b');
  });

  test('skills descend by scout count within a topic', () => {
    const topics = listMeetingTopics([
      buildScout(),
      buildScout({ ranks: { second_class: '2026-01-01' } }),
    ]);

    expect(
      topics.find(({ topic }) => topic === 'Navigation')?.skills.map(({ scouts }) => scouts.length),
    ).toEqual([2, 2, 1, 1, 1]);
  });

  test('a First Class Scout needs no skill', () => {
    expect(listMeetingTopics([buildScout({ ranks: { first_class: '2026-01-01' } })])).toEqual([]);
  });
});

describe('review candidates', () => {
  test.each([
    [1, ['board']],
    [2, ['conferenceAndBoard']],
    [3, []],
  ])(
    'with the last %d requirements open, the open review is %j',
    (incompleteCount, expectedReviews) => {
      const records = buildScout({
        ranks: { scout: '2026-01-01' },
        requirements: completeAllButLast('tenderfoot', incompleteCount, '2026-06-01'),
      });

      expect(
        listReviewCandidates([records], TODAY).map(({ pendingReview }) => pendingReview),
      ).toEqual(expectedReviews);
    },
  );

  test('a candidate is not ready before the time in rank is met', () => {
    const records = buildScout({
      ranks: { first_class: '2026-10-31' },
      requirements: completeAllButLast('star', 1, '2026-12-01'),
    });

    expect(listReviewCandidates([records], TODAY)).toMatchObject([{ readyOn: '2027-02-28' }]);
    expect(groupReviewCandidates([records], TODAY).boardCandidates).toEqual([]);
  });
});

describe('inactive scouts', () => {
  test.each([
    ['a badge six months ago', { badges: { art: '2026-07-09' } }, 1],
    ['a more recent badge', { badges: { art: '2026-07-10' } }, 0],
    ['only an old join date', { joinDate: '2025-01-01' }, 1],
    ['no dates, added today', {}, 0],
  ])('a scout with %s', (_description, options, expectedCount) => {
    expect(listInactiveScouts([buildScout(options)], buildRuleContext())).toHaveLength(
      expectedCount,
    );
  });

  test('a recent badge requirement counts as a record', () => {
    const records = addBadgeRequirements(buildScout(), 'camping', '3b', '2026-02-01');

    expect(
      listInactiveScouts([addBadgeRequirements(records, 'camping', '9a')], buildRuleContext()),
    ).toEqual([]);
  });

  test('a recent activity counts as a record', () => {
    const activities = [buildActivity({ occurredOn: '2026-12-01' })];
    const records = addAttendances(buildScout({ joinDate: '2025-01-01' }), activities);

    expect(listInactiveScouts([records], buildRuleContext(activities))).toEqual([]);
  });
});
