import { createAttendance, planActivityDeletion } from '@/domain/activities/activityChanges';
import { listAttendedActivities, listAttendeeIds } from '@/domain/activities/attendance';
import {
  countAffectedScouts,
  listAcceptedDifferences,
} from '@/domain/reconciliation/planReconciliation';
import { reviseRecord } from '@/domain/records/edits';
import { getActivity } from '@/domain/records/troop';
import { buildCampout, buildId } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const [MAYA, LUIS] = [buildId(1), buildId(2)];
const [LOW_CAMP, CAMP, HIGH_CAMP] = [buildId(3), buildId(4), buildId(5)];

function addAttendee(phone: SimulatedPhone, activityId: string, scoutId: string): void {
  phone.commitChanges({
    attendances: [createAttendance(phone.getRecords(scoutId), activityId, phone.now)],
  });
}

function addCamp(phone: SimulatedPhone, id: string, attendeeIds: string[], nightCount = 6): void {
  phone.commitChanges({ activities: [buildCampout({ id, nightCount, updatedAt: phone.now })] });
  for (const scoutId of attendeeIds) addAttendee(phone, id, scoutId);
}

function setNightCount(phone: SimulatedPhone, nightCount: number): void {
  const activity = getActivity(phone.troop, CAMP);
  phone.commitChanges({
    activities: [reviseRecord('activities', activity, { nightCount }, phone.now)],
  });
}

/** `assistant` holds Maya and Luis, and `parent` holds Maya. Their clocks are ahead. */
function createPhones(attendeeIds = [MAYA, LUIS]) {
  const leader = new SimulatedPhone();
  const [assistant, parent] = [new SimulatedPhone(60_000), new SimulatedPhone(60_000)];
  leader.addScout(MAYA);
  leader.addScout(LUIS, { firstName: 'Luis' });
  addCamp(leader, CAMP, attendeeIds);
  assistant.mergeFrom(leader);
  parent.mergeSnapshot(leader.exportSnapshot({ type: 'scouts', scoutIds: new Set([MAYA]) }));
  return { leader, assistant, parent };
}

const listNightCountsOfLuis = (phone: SimulatedPhone) =>
  listAttendedActivities(phone.getRecords(LUIS), phone.troop.activityById).map(
    ({ nightCount }) => nightCount,
  );

describe('a phone that holds one attendee', () => {
  test('does not change the activity for the others', () => {
    const { leader, parent } = createPhones();
    setNightCount(parent, 3);

    leader.mergeFrom(parent);

    expect(listNightCountsOfLuis(leader)).toEqual([6]);
  });

  test('does not change it through a phone that has every scout but never had the activity', () => {
    const [leader, assistant, parent] = [
      new SimulatedPhone(),
      new SimulatedPhone(60_000),
      new SimulatedPhone(60_000),
    ];
    const attendeeIds = [MAYA, LUIS, buildId(6)];
    for (const scoutId of attendeeIds) leader.addScout(scoutId);
    assistant.mergeFrom(leader);
    addCamp(leader, CAMP, attendeeIds);
    parent.mergeSnapshot(leader.exportSnapshot({ type: 'scouts', scoutIds: new Set([MAYA]) }));
    setNightCount(parent, 3);
    assistant.mergeFrom(parent);

    leader.mergeFrom(assistant);
    assistant.mergeFrom(leader);

    expect([leader, assistant].map(listNightCountsOfLuis)).toEqual([[6], [6]]);
  });

  test.each([
    { duplicateId: LOW_CAMP, isDuplicateShared: false },
    { duplicateId: LOW_CAMP, isDuplicateShared: true },
    { duplicateId: HIGH_CAMP, isDuplicateShared: false },
    { duplicateId: HIGH_CAMP, isDuplicateShared: true },
  ])('does not change it by combining it with a duplicate: %j', (options) => {
    const { leader, parent } = createPhones();
    addCamp(parent, options.duplicateId, [MAYA], 3);
    if (options.isDuplicateShared) leader.mergeFrom(parent);
    parent.mergeDuplicateActivities(CAMP, options.duplicateId);

    leader.mergeFrom(parent);

    expect(listNightCountsOfLuis(leader)).toEqual([6]);
  });

  test('affects every attendee once its change is accepted', () => {
    const { leader, parent } = createPhones();
    setNightCount(parent, 3);

    const { listedDifferences } = leader.compareSnapshot(parent.exportSnapshot());

    expect(countAffectedScouts(listedDifferences)).toBe(2);
  });
});

test('a correction of the nights survives an attendee who was added on another phone', () => {
  const { leader, assistant } = createPhones([MAYA]);
  addAttendee(leader, CAMP, LUIS);
  setNightCount(assistant, 5);

  leader.mergeFrom(assistant);

  expect(listNightCountsOfLuis(leader)).toEqual([5]);
});

test('an attendee whom the source lacks moves from a duplicate to the canonical activity', () => {
  const { leader, assistant } = createPhones();
  addCamp(leader, HIGH_CAMP, [MAYA]);
  assistant.mergeFrom(leader);
  assistant.addScout(buildId(9), { firstName: 'Zoë' });
  addAttendee(assistant, HIGH_CAMP, buildId(9));
  leader.mergeDuplicateActivities(CAMP, HIGH_CAMP);

  assistant.mergeFrom(leader);

  expect(listAttendeeIds(assistant.troop, CAMP)).toEqual([LUIS, MAYA, buildId(9)]);
});

test('the deletion of an attended activity or of a scout has no default', () => {
  const { leader, assistant } = createPhones();
  assistant.commitPlan(planActivityDeletion(assistant.troop, CAMP, assistant.now));
  assistant.deleteScout(LUIS);

  expect(leader.compareSnapshot(assistant.exportSnapshot()).listedDifferences).toMatchObject([
    { defaultChoice: null },
    { defaultChoice: null },
  ]);
});

describe('the attendances of an activity that is left out', () => {
  test('do not count as accepted', () => {
    const { leader, parent } = createPhones();
    addCamp(parent, HIGH_CAMP, [MAYA]);
    const comparison = leader.compareSnapshot(parent.exportSnapshot());

    const choices = new Map([[`${HIGH_CAMP}:deleted`, 'local' as const]]);

    expect(listAcceptedDifferences(comparison, choices)).toEqual([]);
  });

  test('are not listed as new in the next merge', () => {
    const { leader, parent } = createPhones();
    addCamp(parent, HIGH_CAMP, [MAYA]);

    leader.mergeFrom(parent, ({ pair }) => (pair.key === HIGH_CAMP ? 'local' : null));

    expect(leader.compareSnapshot(parent.exportSnapshot()).listedDifferences).toMatchObject([
      { reason: 'declined' },
    ]);
  });
});

test('a correction from a phone that lacks one new attendee arrives once it has that scout', () => {
  const { leader, assistant } = createPhones();
  const newScoutId = buildId(6);
  leader.addScout(newScoutId, { firstName: 'Zoë' });
  addAttendee(leader, CAMP, newScoutId);
  setNightCount(assistant, 5);
  leader.mergeFrom(assistant);
  assistant.mergeFrom(leader);

  leader.mergeFrom(assistant);

  expect(listNightCountsOfLuis(leader)).toEqual([5]);
});
