import { getRankRequirements } from '@/catalogue';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { deriveScoutId } from '@/domain/records/ids';
import { getScoutRecords } from '@/domain/records/troop';
import { mapIdsToDate } from '../builders';
import {
  getBadgeDates,
  getOnlyScout,
  getRequirementDates,
  importFixture,
  listScouts,
} from './importText';

test('a truncated record costs no other row', async () => {
  const { troop, preview, skippedRows } = await importFixture('truncated_record.csv');

  const records = getScoutRecords(troop, deriveScoutId('900000001'));
  expect(getRankProgress(records).awards).toMatchObject([
    { rank: { code: 'scout' }, awardedOn: '2025-03-04' },
  ]);
  expect(getRequirementDates(records)['second_class.2a']).toBe('2025-05-06');
  expect(getBadgeDates(records)).toEqual({
    camping: '2025-07-18',
    signs_signals_and_codes: '2025-07-19',
  });
  expect(getScoutRecords(troop, deriveScoutId('90000002')).badgesEarned).toEqual([]);
  expect(preview.unapprovedRows).toHaveLength(1);
  expect(skippedRows).toEqual([]);
});

test('former and suffixed badge names resolve, and an unknown one is reported', async () => {
  const { troop, skippedRows } = await importFixture('badge_names.csv');

  expect(getOnlyScout(troop).badgesEarned.map((row) => row.badgeId)).toEqual([
    'american_indian_culture',
    'artificial_intelligence',
    'citizenship_in_society',
  ]);
  expect(skippedRows).toEqual([
    {
      rowNumber: 6,
      scoutName: 'Tavi Quillon',
      reason: 'unknownBadge',
      value: 'Underwater Origami',
    },
  ]);
});

test('two names under one member id are one scout', async () => {
  const { troop } = await importFixture('member_name_conflict.csv');

  expect(getBadgeDates(getOnlyScout(troop))).toEqual({ chess: '2026-01-10', art: '2026-01-17' });
});

test('a dated rank completes and caps its requirements and those of undated lower ranks', async () => {
  const { troop } = await importFixture('rank_only.csv');

  const requirements = [...getRankRequirements('scout'), ...getRankRequirements('tenderfoot')];
  expect(getOnlyScout(troop).requirementCompletions).toHaveLength(45);
  expect(getRequirementDates(getOnlyScout(troop))).toEqual({
    ...mapIdsToDate(
      requirements.map(({ id }) => id),
      '2025-10-07',
    ),
    'tenderfoot.1a': '2025-09-02',
  });
});

test('a legacy export is read', async () => {
  const { troop, preview } = await importFixture('legacy_export.csv');

  expect(getBadgeDates(getOnlyScout(troop))).toEqual({ signs_signals_and_codes: '2023-07-09' });
  expect(getRequirementDates(getOnlyScout(troop))).toEqual({ 'scout.2b': '2023-03-04' });
  expect(preview.unapprovedRows).toMatchObject([{ entry: { item: { id: 'chess' } } }]);
});

test('summer camp results are read', async () => {
  const records = getOnlyScout((await importFixture('summer_camp.csv')).troop);

  expect(getBadgeDates(records)).toEqual({ kayaking: '2026-07-10' });
  expect(getRequirementDates(records)).toEqual({ 'second_class.5b': '2026-07-06' });
  expect(records.badgeStarts).toMatchObject([{ badgeId: 'archery', startedOn: '2026-07-08' }]);
});

test('a typed roster is read', async () => {
  const { troop } = await importFixture('manual_roster.csv');

  expect(listScouts(troop)).toMatchObject([
    { firstName: 'Zoë', lastName: 'Marchbanks', birthDate: '2013-04-09', patrol: 'Otter' },
    { firstName: 'Remy', lastName: 'Oakhollow', birthDate: '2012-11-02', patrol: null },
    { firstName: 'Tavi', lastName: 'Quillon', birthDate: '2014-03-14', patrol: 'Otter' },
  ]);
});

test('a file with a name that is not UTF-8 is rejected', async () => {
  await expect(importFixture('not_utf8.csv')).rejects.toMatchObject({ code: 'notUtf8' });
});
