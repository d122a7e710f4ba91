import { getBadgeEdition } from '@/catalogue';
import {
  addBadgeRequirements,
  CAMP_DATE,
  getAttempt,
  getBadgeRequirement,
} from '@test/badgeBuilders';
import { applyPlan, buildScout, buildTroop, NOW, TODAY } from '@test/builders';
import { SimulatedPhone } from '@test/sharing/SimulatedPhone';
import { planBadgeClass, planBadgeStart, planBadgeStartDeletion } from '../advancement/badgeStarts';
import { createCompletionCsv } from '../advancement/completionCsv';
import { getCompletionDate, planCompletion, planReset } from '../advancement/completions';
import { flattenRecords, type ScoutRecords } from '../records/troop';
import { addMilliseconds } from '../records/versions';
import { getAttemptProgress, listPartials } from './attempts';
import { previewEditionSwitch } from './editionSwitch';
import { planRequirementReset } from './requirementChanges';

const CAMPING = { type: 'badge', id: 'camping' } as const;

const buildCamper = (numbers: string) =>
  addBadgeRequirements(buildScout(), 'camping', numbers, CAMP_DATE);
const getProgress = (records: ScoutRecords) => getAttemptProgress(getAttempt(records, 'camping'));

function getDateById(records: ScoutRecords) {
  const { completionByRequirementId } = getAttempt(records, 'camping');
  return Object.fromEntries(
    Array.from(completionByRequirementId, ([id, row]) => [id, row.completedOn]),
  );
}

function startCamping(records: ScoutRecords, startedOn: string, editionYear: number | null = null) {
  return applyPlan(records, planBadgeStart(records, 'camping', { startedOn, editionYear }, NOW));
}

function resetRequirement(records: ScoutRecords, number: string) {
  const edition = getBadgeEdition('camping', 2026);
  return applyPlan(
    records,
    planRequirementReset(records, edition, getBadgeRequirement(edition, number), TODAY, NOW),
  );
}

describe('completions', () => {
  test('completing a parent keeps the date of a child that is done', () => {
    const records = addBadgeRequirements(buildCamper('4a'), 'camping', '4');

    expect(getDateById(records)).toEqual({ '2026:4.a': CAMP_DATE, '2026:4.b': TODAY });
  });

  test('resetting a parent resets only its descendants', () => {
    expect(getDateById(resetRequirement(buildCamper('2 8'), '8'))).toEqual({ '2026:2': CAMP_DATE });
  });

  test.each([
    ['4', '4a'],
    ['9', '9b(1)'],
  ])('completing and resetting parent %s keeps the earlier %s', (parentNumber, childNumber) => {
    const records = buildCamper(childNumber);
    const completed = addBadgeRequirements(records, 'camping', parentNumber);

    expect(getDateById(resetRequirement(completed, parentNumber))).toEqual(getDateById(records));
  });

  test('completing and resetting a parent keeps a part that was completed on the same date', () => {
    const records = addBadgeRequirements(buildCamper('2'), 'camping', '8a 8c');
    const oneMinuteLater = addMilliseconds(NOW, 60_000);
    const completed = addBadgeRequirements(records, 'camping', '8', TODAY, oneMinuteLater);

    expect(getDateById(resetRequirement(completed, '8'))).toEqual(getDateById(records));
  });

  test('resetting a choice that is met on two dates resets both options', () => {
    const records = addBadgeRequirements(buildCamper('2 3a'), 'camping', '3b');

    expect(getDateById(resetRequirement(records, '3'))).toEqual({ '2026:2': CAMP_DATE });
  });

  test('resetting the only completion leaves no partial', () => {
    expect(listPartials(resetRequirement(buildCamper('2'), '2'))).toEqual([]);
  });

  test('meeting every requirement does not earn the badge', () => {
    const records = buildCamper('1 2 3 4 5 6 7 8 9 10');

    expect(getProgress(records)?.isMet).toBe(true);
    expect(getCompletionDate(records, CAMPING)).toBeNull();
  });

  test('an earned badge is no partial, and its reset keeps the requirements', () => {
    const partial = buildCamper('2');
    const earned = applyPlan(partial, planCompletion(partial, CAMPING, TODAY, NOW));
    const reset = applyPlan(earned, planReset(earned, CAMPING, NOW));

    expect(listPartials(earned)).toEqual([]);
    expect(listPartials(reset)).toEqual(listPartials(partial));
  });

  test('deleting a start deletes its completions', () => {
    const records = startCamping(buildCamper('2'), CAMP_DATE);

    expect(
      listPartials(applyPlan(records, planBadgeStartDeletion(records, 'camping', NOW))),
    ).toEqual([]);
  });

  test('the CSV export has no row for them', () => {
    expect(createCompletionCsv(buildTroop([buildCamper('2')]))).toBe(
      createCompletionCsv(buildTroop([])),
    );
  });

  test.each(['troop', 'backup'] as const)('a %s snapshot carries them', (type) => {
    const records = buildCamper('3b 9a');
    const [sender, receiver] = [new SimulatedPhone(), new SimulatedPhone()];
    sender.commitChanges(flattenRecords([records]));

    receiver.mergeSnapshot(sender.exportSnapshot({ type }));

    expect(getDateById(receiver.getRecords(records.scout.id))).toEqual(getDateById(records));
  });

  test('one from a phone without the start record leaves the start date and edition', () => {
    const records = buildScout();
    const [parent, leader] = [new SimulatedPhone(), new SimulatedPhone(60_000)];
    parent.commitChanges(flattenRecords([startCamping(records, CAMP_DATE)]));
    leader.commitChanges(flattenRecords([addBadgeRequirements(records, 'camping', '2')]));

    parent.mergeFrom(leader);

    const merged = parent.getRecords(records.scout.id);
    expect(getAttempt(merged, 'camping')).toMatchObject({
      startedOn: CAMP_DATE,
      editionYear: 2026,
    });
    expect(getProgress(merged)?.metCount).toBe(1);
  });
});

describe('editions', () => {
  test.each([
    ['2024-06-01', null, 2026],
    ['2026-12-31', null, 2026],
    ['2027-01-01', null, 2027],
    ['2026-12-31', 2027, 2027],
    ['2027-01-01', 2030, 2027],
  ])('a start on %s with editionYear %s uses %i', (startedOn, editionYear, expectedYear) => {
    const records = startCamping(buildScout(), startedOn, editionYear);

    expect(getAttempt(records, 'camping').editionYear).toBe(expectedYear);
  });

  test('resetting the earliest completion keeps the edition', () => {
    const records = addBadgeRequirements(buildCamper('2'), 'camping', '9a');

    expect(getAttempt(resetRequirement(records, '2'), 'camping').editionYear).toBe(2026);
  });

  test('a preview separates the completions that carry over', () => {
    expect(previewEditionSwitch(getAttempt(buildCamper('9'), 'camping'), 2027)).toMatchObject({
      sharedRequirements: [{ number: '9b' }, { number: '9c' }],
      unsharedRequirements: [{ number: '9a' }],
    });
  });

  test('switching there and back loses nothing', () => {
    const switched = startCamping(buildCamper('2 9'), CAMP_DATE, 2027);

    expect(getProgress(switched)?.metCount).toBe(1);
    expect(getProgress(startCamping(switched, CAMP_DATE, 2026))?.metCount).toBe(2);
  });
});

describe('a class', () => {
  function joinClass(records: ScoutRecords, counselorName: string | null) {
    return applyPlan(
      records,
      planBadgeClass([records], 'camping', { startedOn: TODAY, counselorName }, NOW),
    );
  }

  test('keeps the date and edition of a partial, and sets its counselor', () => {
    expect(getAttempt(joinClass(buildCamper('2'), 'Dana'), 'camping')).toMatchObject({
      editionYear: 2026,
      start: { startedOn: CAMP_DATE, counselorName: 'Dana' },
    });
  });

  test('without a counselor keeps the recorded one', () => {
    const records = joinClass(joinClass(buildScout(), 'Dana'), null);

    expect(getAttempt(records, 'camping').start?.counselorName).toBe('Dana');
  });

  test('does not revive the edition of a deleted start', () => {
    const started = startCamping(buildScout(), CAMP_DATE, 2026);
    const deleted = applyPlan(started, planBadgeStartDeletion(started, 'camping', NOW));

    expect(getAttempt(joinClass(deleted, null), 'camping').editionYear).toBe(2027);
  });
});
