import { planCompletion, planReset } from '@/domain/advancement/completions';
import { planRankBackfill } from '@/domain/advancement/rankBackfill';
import { findRankDate, getRankProgress } from '@/domain/advancement/rankProgress';
import { reviseRecord } from '@/domain/records/edits';
import { applyChanges, type ScoutRecords, type Troop } from '@/domain/records/troop';
import { type WritePlan } from '@/domain/records/types';
import { createScoutbookAdvancementCsv } from '../../dev/sample/scoutbookExport';
import { applyPlan, NOW, TODAY } from '../builders';
import { shareTroop } from '../sharing/shareTroop';
import { buildAdvancementCsv, readFixture } from './csvText';
import { getBadgeDates, getOnlyScout, importText } from './importText';

const BADGE_CSV = buildAdvancementCsv('Merit Badge,Art,3/4/2024,1');
const BADGE = { type: 'badge', id: 'art' } as const;

async function importAndEdit(planEdit: (records: ScoutRecords) => WritePlan): Promise<Troop> {
  const { troop } = await importText(BADGE_CSV);
  return applyChanges(troop, planEdit(getOnlyScout(troop)).changes);
}

test.each([
  ['Scoutbook export', createScoutbookAdvancementCsv(3, TODAY)],
  ['typed roster', readFixture('manual_roster.csv')],
  ['scouts file', readFixture('scoutbook_scouts.csv')],
  ['logs', readFixture('scoutbook_logs.csv')],
  ['leadership file', readFixture('scoutbook_leadership.csv')],
  ['badges in progress', readFixture('badges_in_progress.csv')],
])('two phones that import the same %s and share have no duplicates', async (_format, text) => {
  const sender = await importText(text);
  const receiver = await importText(text);

  expect(shareTroop(sender.troop, receiver.troop)).toEqual(receiver.troop);
});

describe.each([
  [
    'a corrected date',
    (records: ScoutRecords) => planCompletion(records, BADGE, '2024-05-06', NOW),
    { art: '2024-05-06' },
  ],
  [
    'a reset of an entered date',
    (records: ScoutRecords) =>
      planReset(applyPlan(records, planCompletion(records, BADGE, '2024-05-06', NOW)), BADGE, NOW),
    {},
  ],
])('%s', (_description, planEdit, expectedDates) => {
  test('survives a later import on the same phone', async () => {
    const { troop } = await importText(BADGE_CSV, await importAndEdit(planEdit));

    expect(getBadgeDates(getOnlyScout(troop))).toEqual(expectedDates);
  });

  test('survives a later import on the other phone, shared in either direction', async () => {
    const editedTroop = await importAndEdit(planEdit);
    const { troop } = await importText(BADGE_CSV);

    expect(getBadgeDates(getOnlyScout(shareTroop(troop, editedTroop)))).toEqual(expectedDates);
    expect(getBadgeDates(getOnlyScout(shareTroop(editedTroop, troop)))).toEqual(expectedDates);
  });
});

describe.each([
  [
    'a backfill',
    (records: ScoutRecords, date: string, now: string) =>
      planRankBackfill(records, 'star', date, now),
  ],
  [
    'its board of review',
    (records: ScoutRecords, date: string, now: string) =>
      planCompletion(records, { type: 'requirement', id: 'star.8' }, date, now),
  ],
])('an imported rank date that is corrected through %s', (_description, planCorrection) => {
  const text = buildAdvancementCsv('Rank,Star Scout,6/1/2025,1');
  const getStarDate = (troop: Troop) => findRankDate(getRankProgress(getOnlyScout(troop)), 'star');

  test.each(['2025-03-01', '2025-09-01'])('to %s survives a later import', async (date) => {
    const { troop } = await importText(text, undefined, { now: '2027-01-06T12:00:00.000Z' });
    const { changes } = planCorrection(getOnlyScout(troop), date, '2027-01-07T12:00:00.000Z');
    const editedTroop = applyChanges(troop, changes);

    const laterOptions = { now: '2027-01-08T12:00:00.000Z' };
    const samePhone = await importText(text, editedTroop, laterOptions);
    const otherPhone = await importText(text, undefined, laterOptions);

    expect(getStarDate(samePhone.troop)).toBe(date);
    expect(getStarDate(shareTroop(otherPhone.troop, editedTroop))).toBe(date);
    expect(getStarDate(shareTroop(editedTroop, otherPhone.troop))).toBe(date);
  });
});

test('a corrected name survives a roster import on the other phone', async () => {
  const editedTroop = await importAndEdit(({ scout }) => ({
    changes: { scouts: [reviseRecord('scouts', scout, { firstName: 'Octavian' }, NOW)] },
  }));
  const { troop } = await importText(
    'First Name,Member ID,Patrol\nTavi,900000001,Otter',
    (await importText(BADGE_CSV)).troop,
  );

  expect(getOnlyScout(shareTroop(troop, editedTroop)).scout.firstName).toBe('Octavian');
});

test('an imported birth date survives a share from a phone that imported none', async () => {
  const roster = await importText('First Name,Member ID,DOB\nTavi,900000001,2013-04-09');
  const advancement = await importText(BADGE_CSV);

  expect(getOnlyScout(shareTroop(advancement.troop, roster.troop)).scout.birthDate).toBe(
    '2013-04-09',
  );
});
