import { planBadgeStart } from '@/domain/advancement/badgeStarts';
import { listCompletionWarnings, previewBackfill } from '@/domain/eligibility/completionWarnings';
import { listRecordIssues } from '@/domain/eligibility/recordChecks/recordIssues';
import type { ScoutRecords } from '@/domain/records/troop';
import { addPositionTerms, type TermOptions } from '@test/activityBuilders';
import { applyPlan, buildScout, mapIdsToDate, NOW, TODAY, type ScoutOptions } from '@test/builders';
import { formatRecordIssue, formatWarnings } from './recordIssues';

const listIssueTexts = (records: ScoutRecords) =>
  listRecordIssues(records, TODAY).map(formatRecordIssue);

const FIRST_CLASS = { backfilledRanks: { first_class: '2026-01-15' } };
const LIFE = { birthDate: '2008-12-01', backfilledRanks: { life: '2026-01-15' } };

test.each<[ScoutOptions, string]>([
  [
    { backfilledRanks: { second_class: '2025-06-01', first_class: '2024-01-15' } },
    'First Class is dated Jan 15, 2024, before Second Class on Jun 1, 2025.',
  ],
  [
    { backfilledRanks: { first_class: '2026-01-15', star: '2026-05-14' } },
    'Star is dated May 14, 2026, but the time in rank isn’t met until May 15, 2026.',
  ],
  [
    { backfilledRanks: { first_class: '2026-01-15', life: '2026-09-01' } },
    'Life is dated Sep 1, 2026, but the time in rank isn’t met until Nov 15, 2026.',
  ],
  [
    { ...FIRST_CLASS, requirements: { 'star.1': '2026-05-14' } },
    'Star 1 is dated May 14, 2026, but the time in rank isn’t met until May 15, 2026.',
  ],
  [
    { ...FIRST_CLASS, requirements: { 'star.5': '2026-05-14' } },
    'Star 5 is dated May 14, 2026, but the time in a position isn’t met until May 15, 2026.',
  ],
  [
    {
      ...FIRST_CLASS,
      requirements: { 'star.3': '2026-06-01' },
      badges: { cooking: '2026-06-01', art: '2026-06-02' },
    },
    'Star 3 is dated Jun 1, 2026, but the badge count isn’t met by then: 1 of 6 badges · 1 of 4 required.',
  ],
  [
    { ...LIFE, requirements: { 'eagle.5': '2026-12-01' } },
    'Eagle 5 is dated on or after the 18th birthday, Dec 1, 2026.',
  ],
  [
    { joinDate: '2026-03-01', requirements: { 'scout.5': '2026-02-28' } },
    'Scout 5 is dated Feb 28, 2026, before the join date, Mar 1, 2026.',
  ],
  [
    { ...FIRST_CLASS, joinDate: '2026-03-01' },
    'First Class is dated Jan 15, 2026, before the join date, Mar 1, 2026.',
  ],
  [
    { joinDate: '2026-03-01', badges: mapIdsToDate(['art', 'chess'], '2026-02-01') },
    '2 sign-offs are dated before the join date, Mar 1, 2026.',
  ],
  [
    { badges: { citizenship_in_society: TODAY } },
    'Citizenship in Society is dated Jan 9, 2027, after the badge was discontinued.',
  ],
  [{ birthDate: '2017-01-10' }, 'The birth date makes this scout 9 years old.'],
  [{ birthDate: '2005-01-09' }, 'The birth date makes this scout 22 years old.'],
])('%j fails one record check', (options, expectedText) => {
  expect(listIssueTexts(buildScout(options))).toEqual([expectedText]);
});

test.each<[string, ScoutOptions]>([
  ['a backfilled rank without badges or positions', LIFE],
  [
    'a backfilled Eagle rank after the 18th birthday',
    { ...LIFE, backfilledRanks: { eagle: TODAY } },
  ],
  [
    'time signed on the day that it is served',
    { ...FIRST_CLASS, requirements: mapIdsToDate(['star.1', 'star.5'], '2026-05-15') },
  ],
  ['a hidden completion', { joinDate: TODAY, requirements: { 'star.1': '2026-01-01' } }],
  ['a discontinued badge with an old date', { badges: { citizenship_in_society: '2025-06-01' } }],
  ['a scout aged 10', { birthDate: '2017-01-09' }],
  ['a scout aged 21', { birthDate: '2005-01-10' }],
  ['an archived scout aged 30', { birthDate: '1997-01-01', archivedOn: '2015-01-01' }],
])('%s fails no record check', (_description, options) => {
  expect(listIssueTexts(buildScout(options))).toEqual([]);
});

test.each<[string, TermOptions, number]>([
  ['is not yet served', { startedOn: '2026-04-01' }, 1],
  ['ended early', { startedOn: '2026-02-01', endedOn: '2026-03-01' }, 1],
  ['is served', { startedOn: '2026-02-01' }, 0],
  ['started after the sign-off', { startedOn: '2026-09-01' }, 0],
])('Star 5 with a term that %s', (_description, term, expectedCount) => {
  const records = buildScout({ ...FIRST_CLASS, requirements: { 'star.5': '2026-06-01' } });

  expect(listIssueTexts(addPositionTerms(records, [term]))).toHaveLength(expectedCount);
});

describe('before a save', () => {
  test('a badge dated before its start warns', () => {
    const scout = buildScout();
    const start = { startedOn: '2026-06-01', counselorName: null, notes: null };
    const records = applyPlan(scout, planBadgeStart(scout, 'art', start, NOW));

    expect(
      formatWarnings(listCompletionWarnings(records, [{ type: 'badge', id: 'art' }], '2026-05-31')),
    ).toBe('Art is dated May 31, 2026, before it was started on Jun 1, 2026.');
  });

  test('time in a rank that the scout does not hold warns', () => {
    expect(
      listCompletionWarnings(buildScout(), [{ type: 'requirement', id: 'star.1' }], TODAY),
    ).toMatchObject([{ type: 'tenure', eligibleOn: null }]);
  });

  test('an issue of another item is not repeated', () => {
    const records = buildScout({ ...FIRST_CLASS, requirements: { 'star.1': '2026-02-01' } });

    expect(listCompletionWarnings(records, [{ type: 'requirement', id: 'star.2' }], TODAY)).toEqual(
      [],
    );
  });

  test('a backfill dated after the rank above it warns', () => {
    expect(
      previewBackfill(buildScout(FIRST_CLASS), 'tenderfoot', '2026-02-01').issues,
    ).toMatchObject([
      { type: 'rankOrder', rank: { code: 'first_class' }, lowerRank: { code: 'tenderfoot' } },
    ]);
  });
});
