import { findPreviousRank, getRequirement } from '@/catalogue';
import { planBackfillRemoval } from '@/domain/advancement/rankBackfill';
import { findRequirementHint } from '@/domain/eligibility/requirementHints';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Activity } from '@/domain/records/types';
import {
  addAttendances,
  addPositionTerms,
  buildActivity,
  buildRuleContext,
} from '@test/activityBuilders';
import { applyPlan, buildScout, mapIdsToDate, NOW, TODAY } from '@test/builders';
import { formatTimeServed } from './activities';
import { formatHint } from './eligibility';

function getHintText(records: ScoutRecords, requirementId: string, activities: Activity[] = []) {
  return formatHint(
    findRequirementHint(
      addAttendances(records, activities),
      getRequirement(requirementId),
      buildRuleContext(activities),
    ),
  );
}

test.each([
  ['2026-10-31', 'Eligible Feb 28, 2027'],
  ['2026-09-09', 'Eligible since Jan 9, 2027 · ready to sign off'],
])('First Class on %s gives the tenure hint "%s"', (date, expectedText) => {
  expect(getHintText(buildScout({ ranks: { first_class: date } }), 'star.1')).toBe(expectedText);
});

test('a rank whose date is unknown starts no clock', () => {
  const records = buildScout({ backfilledRanks: { star: '2026-01-01' } });

  expect(getHintText(applyPlan(records, planBackfillRemoval(records, 'star', NOW)), 'star.1')).toBe(
    'Not counted until First Class has a date',
  );
});

test('time that counts from a contradictory rank date is not ready', () => {
  const records = buildScout({
    backfilledRanks: { second_class: '2026-01-01', first_class: '2020-12-01' },
  });

  expect(getHintText(records, 'star.1')).toBe('Check the date of First Class first');
});

test.each([
  ['2026-03-01', '2026-08-31', '6 months served'],
  ['2026-11-08', null, '2 months, 1 day served'],
  ['2026-12-31', null, '9 days served'],
])('a term from %s to %s shows "%s"', (startedOn, endedOn, expectedText) => {
  expect(formatTimeServed({ startedOn, endedOn }, TODAY)).toBe(expectedText);
});

test('the badge hint has both counts', () => {
  const badges = mapIdsToDate(['swimming', 'cycling', 'cooking', 'art', 'chess'], '2026-01-01');

  expect(getHintText(buildScout({ badges }), 'star.3')).toBe('5 of 6 badges · 3 of 4 required');
});

test.each([
  ['2026-11-03', 'Scribe · eligible Mar 3, 2027'],
  ['2026-03-20', 'Scribe · ready to sign off'],
])('a position from %s gives the hint "%s"', (startedOn, expectedText) => {
  const records = addPositionTerms(buildScout({ ranks: { first_class: '2026-01-01' } }), [
    { startedOn },
  ]);

  expect(getHintText(records, 'star.5')).toBe(expectedText);
});

test.each(['first_class.1a', 'star.4', 'star.5'])(
  '%s has no hint when nothing is logged',
  (requirementId) => {
    expect(
      getHintText(buildScout({ ranks: { first_class: '2026-01-01' } }), requirementId),
    ).toBeUndefined();
  },
);

describe('for a scout who joined on 2026-01-01 and earned the previous rank on 2026-03-01', () => {
  test.each<[string, string, Partial<Activity>[], string]>([
    [
      'service before the previous rank is ignored',
      'star.4',
      [
        { occurredOn: '2026-02-28', serviceHours: 9 },
        { occurredOn: '2026-03-02', serviceHours: 4 },
      ],
      '4 of 6 hours',
    ],
    [
      'enough service is ready',
      'star.4',
      [{ serviceHours: 6.5 }],
      '6.5 hours logged · ready to sign off',
    ],
    [
      'fractional hours sum exactly',
      'tenderfoot.7b',
      Array.from({ length: 10 }, () => ({ serviceHours: 0.1 })),
      '1 hour logged · ready to sign off',
    ],
    [
      'a deleted activity is ignored',
      'star.4',
      [{ serviceHours: 9, deleted: true }, { serviceHours: 1 }],
      '1 of 6 hours',
    ],
    [
      'Life needs conservation hours',
      'life.4',
      [{ serviceHours: 6 }, { serviceHours: 2, isConservation: true }],
      '6 of 6 hours · 2 of 3 conservation',
    ],
    [
      'Second Class excludes the Tenderfoot hour',
      'second_class.8e',
      [{ occurredOn: '2026-02-01', serviceHours: 2.1 }],
      '1.1 of 2 hours',
    ],
    [
      'an earned Second Class uses no later hours',
      'first_class.9d',
      [{ occurredOn: '2026-10-03', serviceHours: 4 }],
      '4 hours logged · ready to sign off',
    ],
    [
      'an earned Tenderfoot uses no later hours',
      'second_class.8e',
      [{ serviceHours: 2 }],
      '2 hours logged · ready to sign off',
    ],
    [
      'the hours of the day of Star do not count again for Life',
      'life.4',
      [{ occurredOn: '2026-03-01', serviceHours: 6 }],
      '0 of 6 hours · 0 of 3 conservation',
    ],
    [
      'First Class excludes whole earlier projects',
      'first_class.9d',
      [
        { occurredOn: '2026-01-05', serviceHours: 2 },
        { occurredOn: '2026-01-06', serviceHours: 8 },
        { occurredOn: '2026-01-07', serviceHours: 1 },
      ],
      '1 of 3 hours',
    ],
    [
      'an activity before joining is ignored',
      'tenderfoot.1b',
      [{ occurredOn: '2025-12-31', nightCount: 2 }],
      '0 of 1 night · 1 activity before the join date not counted',
    ],
    [
      'an indoor night is not an overnight activity',
      'second_class.1a',
      [{ nightCount: 2 }, { nightCount: 1, isOutdoor: false }, {}],
      '3 of 5 activities · 2 of 3 outdoors · 1 of 2 overnight',
    ],
  ])('%s', (_description, requirementId, activityFields, expectedText) => {
    const previousRankCode =
      findPreviousRank(getRequirement(requirementId).rankCode)?.code ?? 'scout';
    const records = buildScout({
      joinDate: '2026-01-01',
      backfilledRanks: { [previousRankCode]: '2026-03-01' },
    });

    expect(getHintText(records, requirementId, activityFields.map(buildActivity))).toBe(
      expectedText,
    );
  });
});
