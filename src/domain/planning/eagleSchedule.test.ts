import { getRankRequirements } from '@/catalogue';
import { addPositionTerms } from '@test/activityBuilders';
import { applyPlan, buildScout, mapIdsToDate, NOW, TODAY, type ScoutOptions } from '@test/builders';
import { planBadgeStart } from '../advancement/badgeStarts';
import type { ScoutRecords } from '../records/troop';
import { listAtRiskDeadlines } from './deadlineRisk';
import { getEagleSchedule } from './eagleSchedule';

const getSchedule = (records: ScoutRecords) => getEagleSchedule(records, TODAY);

test('the deadlines for an 18th birthday on 2027-09-14', () => {
  expect(getSchedule(buildScout({ birthDate: '2009-09-14' })).deadlines).toMatchObject([
    { rank: { code: 'first_class' }, date: '2026-05-13' },
    { rank: { code: 'star' }, date: '2026-09-13' },
    { rank: { code: 'life' }, date: '2027-03-13' },
    { badge: { id: 'personal_management' }, date: '2027-06-14' },
    { badge: { id: 'family_life' }, date: '2027-06-15' },
    { badge: { id: 'personal_fitness' }, date: '2027-06-21' },
    { rank: { code: 'eagle' }, date: '2027-09-13' },
  ]);
});

test('a deadline is the last date from which the months fit, also at the end of a month', () => {
  const { milestones } = getSchedule(buildScout({ birthDate: '2011-03-01' }));

  expect(milestones.map(({ latestDate }) => latestDate)).toEqual([
    '2027-10-31',
    '2028-02-29',
    '2028-08-31',
    '2029-02-28',
  ]);
});

test('a scout without a birth date has no deadline', () => {
  expect(getSchedule(buildScout()).deadlines).toEqual([]);
});

test('an Eagle Scout has no deadline', () => {
  const records = buildScout({ birthDate: '2009-01-20', ranks: { eagle: '2026-01-01' } });

  expect(getSchedule(records).deadlines).toEqual([]);
});

describe('with only the Eagle board open and an 18th birthday on 2026-12-01', () => {
  function buildCandidate(lifeDate: string, conferenceDate: string) {
    const completedIds = getRankRequirements('eagle')
      .slice(0, -1)
      .map(({ id }) => id);
    return buildScout({
      birthDate: '2008-12-01',
      ranks: { life: lifeDate },
      requirements: { ...mapIdsToDate(completedIds, '2026-11-01'), 'eagle.6': conferenceDate },
    });
  }

  test('the board may follow the birthday by 24 months', () => {
    expect(getSchedule(buildCandidate('2025-01-01', '2026-11-30'))).toMatchObject({
      deadlines: [{ type: 'eagleBoard', date: '2028-12-01' }],
      missReason: null,
    });
  });

  test('a requirement dated on the birthday misses the deadline', () => {
    expect(getSchedule(buildCandidate('2025-01-01', '2026-12-01')).missReason).toBe(
      'lateCompletion',
    );
  });

  test('time in rank that was signed early still has to fit', () => {
    expect(getSchedule(buildCandidate('2026-07-01', '2026-11-30')).missReason).toBe('lateFinish');
  });
});

describe('a Star Scout in a position who turns 18 on 2027-09-14', () => {
  const records = addPositionTerms(
    buildScout({ birthDate: '2009-09-14', ranks: { star: '2026-01-01' } }),
    [{ startedOn: '2026-01-01' }],
  );

  test.each([
    ['2026-12-12', []],
    ['2026-12-13', [{ isMissed: false }]],
    ['2027-03-13', [{ isMissed: false }]],
    ['2027-03-14', [{ isMissed: true }]],
  ])('on %s has the at-risk entries %j', (today, expectedEntries) => {
    expect(listAtRiskDeadlines([records], today)).toMatchObject(expectedEntries);
  });
});

test('the start-by date of an unearned badge puts a Life Scout at risk', () => {
  const records = buildScout({
    birthDate: '2009-06-14',
    ranks: { life: '2026-01-01' },
    requirements: { 'eagle.4': '2026-08-01' },
  });

  expect(listAtRiskDeadlines([records], TODAY)).toMatchObject([
    { deadline: { type: 'badgeStart' } },
  ]);
});

describe('the earliest date of First Class', () => {
  const getEarliestDate = (options: ScoutOptions) =>
    getSchedule(buildScout(options)).milestones[0]?.earliestDate;

  test.each([
    ['no fitness requirement', {}, '2027-04-05'],
    ['Tenderfoot 6a ten days ago', { 'tenderfoot.6a': '2026-12-30' }, '2027-03-26'],
    ['Tenderfoot 6a a year ago', { 'tenderfoot.6a': '2026-01-09' }, '2027-03-06'],
    ['Tenderfoot 6b today', mapIdsToDate(['tenderfoot.6a', 'tenderfoot.6b'], TODAY), '2027-03-06'],
    ['only First Class 8a', { 'first_class.8a': '2026-06-01' }, '2027-03-08'],
  ])('with no rank and %s', (_description, requirements, expectedDate) => {
    expect(getEarliestDate({ requirements })).toBe(expectedDate);
  });

  test.each([
    ['Tenderfoot today', { ranks: { tenderfoot: TODAY } }, '2027-03-06'],
    ['Tenderfoot a year ago', { ranks: { tenderfoot: '2026-01-09' } }, '2027-02-06'],
    ['Tenderfoot 6c on an unknown date', { backfilledRanks: { tenderfoot: TODAY } }, '2027-02-06'],
    [
      'Tenderfoot, and Second Class 7a ten days ago',
      { ranks: { tenderfoot: '2026-01-09' }, requirements: { 'second_class.7a': '2026-12-30' } },
      '2027-01-27',
    ],
    ['Second Class four weeks ago', { ranks: { second_class: '2026-12-12' } }, TODAY],
    [
      'Second Class and First Class 8a today',
      { ranks: { second_class: TODAY }, requirements: { 'first_class.8a': TODAY } },
      TODAY,
    ],
  ])('with %s', (_description, options, expectedDate) => {
    expect(getEarliestDate(options)).toBe(expectedDate);
  });
});

test.each([
  ['2010-07-07', null],
  ['2010-07-06', 'lateFinish'],
])(
  'the fitness weeks of a new Tenderfoot born on %s give the missReason %s',
  (birthDate, expectedReason) => {
    const records = buildScout({ birthDate, ranks: { tenderfoot: TODAY } });

    expect(getSchedule(records).missReason).toBe(expectedReason);
  },
);

describe('earliest dates of Life and Eagle for a Star Scout since 2026-08-18', () => {
  test.each([
    ['no position recorded', [], ['2027-02-18', '2027-08-18']],
    ['a later position', [{ startedOn: '2026-11-03' }], ['2027-05-03', '2027-11-03']],
    [
      'a position that ended 170 days short',
      [{ startedOn: '2026-08-18', endedOn: '2026-08-31' }],
      ['2027-06-28', '2027-12-28'],
    ],
    [
      'a position that ended before Star',
      [{ startedOn: '2026-01-01', endedOn: '2026-08-01' }],
      ['2027-07-09', '2028-01-09'],
    ],
  ])('with %s', (_description, terms, expectedDates) => {
    const records = addPositionTerms(buildScout({ ranks: { star: '2026-08-18' } }), terms);
    const { milestones } = getSchedule(records);

    expect(milestones.slice(2).map(({ earliestDate }) => earliestDate)).toEqual(expectedDates);
  });
});

test.each([
  ['2026-12-12', null],
  ['2026-12-13', 'lateFinish'],
])(
  'Personal Management, due to start on 2026-12-12 and started on %s, gives %s',
  (startedOn, expectedReason) => {
    const records = buildScout({
      birthDate: '2009-03-14',
      ranks: { life: '2026-01-01' },
      badges: mapIdsToDate(['family_life', 'personal_fitness'], '2026-01-01'),
    });
    const plan = planBadgeStart(
      records,
      'personal_management',
      { startedOn, counselorName: null, notes: null },
      NOW,
    );

    expect(getSchedule(applyPlan(records, plan)).missReason).toBe(expectedReason);
  },
);
