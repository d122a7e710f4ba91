// A meeting of 2026-12-03 is logged later, after changes to the roster.
import { createPatrolAudience, TROOP_AUDIENCE } from '@/domain/activities/meetingAudience';
import { listNonAttendees } from '@/domain/activities/patrolAbsences';
import { createImportedRecord } from '@/domain/records/edits';
import { planPatrolRename } from '@/domain/scouts/patrolChanges';
import { MINUTE_MS } from './dateScenarios';
import {
  ADA_ID,
  BEN_ID,
  createLeaderPhone,
  ELI_ID,
  listAttendanceRatios,
  MEETING_ID,
  MEETING_VALUES,
  OTHER_MEETING_ID,
  saveMeeting,
  shareScout,
} from './meetingScenarios';
import { buildId } from './recordBuilders';
import { acceptIncoming, SimulatedPhone } from './SimulatedPhone';

const DAY_MS = 24 * 60 * MINUTE_MS;

/** Returns the scouts whose absence the user must confirm when only Ada came. */
function listUncertainNames({ troop }: SimulatedPhone, patrol = 'Otter'): string[] {
  const { occurredOn } = MEETING_VALUES;
  const meeting = { activityId: MEETING_ID, occurredOn, patrol, attendeeIds: new Set([ADA_ID]) };
  return listNonAttendees(troop, meeting)
    .filter(({ isUncertain }) => isUncertain)
    .map(({ records }) => records.scout.firstName);
}

function renamePatrol(phone: SimulatedPhone, patrol: string, newName: string) {
  phone.commitPlan(planPatrolRename(phone.troop, patrol, newName, phone.now));
}

describe('in a troop that was set up before the meeting', () => {
  let phone: SimulatedPhone;

  beforeEach(() => {
    phone = createLeaderPhone(-100 * DAY_MS);
    phone.clockOffsetMs = 0;
  });

  test('a scout who has moved in did not miss it', () => {
    phone.editScout(ELI_ID, { patrol: 'Otter' });
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('a scout who has moved out missed it', () => {
    phone.editScout(BEN_ID, { patrol: 'Wolf' });
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('an attendee who has moved out is counted as present', () => {
    phone.editScout(ADA_ID, { patrol: 'Wolf' });
    saveMeeting(phone, [ADA_ID], { audience: createPatrolAudience('Otter') });

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('a scout who moved in before it and out after it missed it', () => {
    phone.clockOffsetMs = -50 * DAY_MS;
    phone.editScout(ELI_ID, { patrol: 'Otter' });
    phone.clockOffsetMs = 0;
    phone.editScout(ELI_ID, { patrol: 'Raven' });
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/1']);
  });

  test('the user confirms the scouts who moved in or out, until it is saved', () => {
    phone.editScout(ELI_ID, { patrol: 'Otter' });
    phone.editScout(BEN_ID, { patrol: 'Wolf' });
    expect(listUncertainNames(phone)).toEqual(['Ben', 'Eli']);

    saveMeeting(phone, [ADA_ID]);
    expect(listUncertainNames(phone)).toEqual([]);
  });

  test('the absences that the user chose survive another save, and reach the parent', () => {
    phone.editScout(ELI_ID, { patrol: 'Otter' });
    saveMeeting(phone, [ADA_ID], { absenteeIds: new Set([ELI_ID]) });
    saveMeeting(phone, [ADA_ID], { values: { ...MEETING_VALUES, occurredOn: '2026-12-04' } });

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/0', '0/1']);
    expect(listAttendanceRatios(shareScout(phone, ELI_ID))).toEqual(['0/1']);
  });

  test('correcting its date to before a move removes that scout’s absence', () => {
    phone.clockOffsetMs = -10 * DAY_MS;
    phone.editScout(ELI_ID, { patrol: 'Otter' });
    saveMeeting(phone, [ADA_ID], { values: { ...MEETING_VALUES, occurredOn: '2027-01-05' } });
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('a scout who was checked by mistake and has moved out missed it', () => {
    saveMeeting(phone, [ADA_ID, BEN_ID]);
    phone.editScout(BEN_ID, { patrol: 'Wolf' });
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('a rename is no move', () => {
    renamePatrol(phone, 'Otter', 'Heron');
    expect(listUncertainNames(phone, 'Heron')).toEqual([]);

    saveMeeting(phone, [ADA_ID]);
    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('History does not name a former member in a rename', () => {
    phone.editScout(BEN_ID, { patrol: 'Wolf' });
    renamePatrol(phone, 'Otter', 'Heron');

    expect(phone.history.at(-1)?.scoutIds).toEqual([ADA_ID]);
  });

  test('a scout of a patrol that has since been merged into it did not miss it', () => {
    renamePatrol(phone, 'Wolf', 'Otter');
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('a second phone knows of a move, and of a rename after it', () => {
    const otherPhone = new SimulatedPhone(MINUTE_MS);
    phone.editScout(BEN_ID, { patrol: 'Wolf' });
    otherPhone.mergeFrom(phone);
    renamePatrol(phone, 'Otter', 'Heron');
    otherPhone.mergeFrom(phone);
    saveMeeting(otherPhone, [ADA_ID]);

    expect(listAttendanceRatios(otherPhone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('the user confirms a scout who left the patrol on a phone that lacked its new name', () => {
    const otherPhone = new SimulatedPhone(MINUTE_MS);
    otherPhone.mergeFrom(phone);
    renamePatrol(phone, 'Otter', 'Heron');
    otherPhone.editScout(BEN_ID, { patrol: 'Wolf' });
    phone.mergeFrom(otherPhone);

    expect(listUncertainNames(phone, 'Heron')).toEqual(['Ben']);
  });

  test.each([false, true])('an undone move changes nothing (shared first: %s)', (isShared) => {
    phone.editScout(BEN_ID, { patrol: 'Wolf' });
    if (isShared) phone.exportSnapshot();
    phone.undoEntry();
    expect(listUncertainNames(phone)).toEqual([]);

    saveMeeting(phone, [ADA_ID]);
    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('a patrol that is accepted from a file is a move', () => {
    const profile = { ...phone.getRecords(ELI_ID).scout, patrol: 'Otter' };
    const scouts = [createImportedRecord('scouts', ELI_ID, profile, phone.now)];
    phone.mergeSource({ type: 'import', name: 'roster.csv', records: { scouts } }, acceptIncoming);
    saveMeeting(phone, [ADA_ID]);

    expect(phone.getRecords(ELI_ID).scout.patrol).toBe('Otter');
    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('a new scout without a join date did not miss it', () => {
    saveMeeting(phone, [ELI_ID], { activityId: OTHER_MEETING_ID });
    phone.clockOffsetMs = MINUTE_MS;
    phone.addScout(buildId(4), { firstName: 'Maya', patrol: 'Otter' });
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '1/1', '0/0']);
  });

  test('a scout who was archived on its date did not miss it', () => {
    phone.editScout(BEN_ID, { archivedPeriods: '2026-11-01/2027-01-01' });
    saveMeeting(phone, [ADA_ID], { audience: createPatrolAudience('Otter') });

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/0', '0/0']);
  });
});

test.each([
  ['today', 0],
  ['last week', -7 * DAY_MS],
  ['before the meeting', -100 * DAY_MS],
])(
  'scouts without join dates who were added %s, and put in patrols today',
  (_description, offsetMs) => {
    const phone = new SimulatedPhone(offsetMs);
    const members = [
      [ADA_ID, 'Ada', 'Otter'],
      [BEN_ID, 'Ben', 'Otter'],
      [ELI_ID, 'Eli', 'Wolf'],
    ] as const;
    for (const [id, firstName] of members) phone.addScout(id, { firstName });
    phone.clockOffsetMs = 0;
    for (const [id, , patrol] of members) phone.editScout(id, { patrol });
    expect(listUncertainNames(phone)).toEqual([]);

    saveMeeting(phone, [ADA_ID]);
    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  },
);

test('a patrol that is changed on the day that the scout was added is a correction to confirm', () => {
  const phone = createLeaderPhone();
  phone.editScout(ELI_ID, { patrol: 'Otter' });
  expect(listUncertainNames(phone)).toEqual(['Eli']);

  saveMeeting(phone, [ADA_ID]);
  expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/1']);
});

describe('a troop meeting from before scouts without join dates were added', () => {
  const entry = { audience: TROOP_AUDIENCE };
  let phone: SimulatedPhone;

  beforeEach(() => {
    phone = new SimulatedPhone(-30 * DAY_MS);
    phone.addScout(ADA_ID, { firstName: 'Ada' });
    phone.addScout(BEN_ID, { firstName: 'Ben' });
  });

  test('is missed by a scout of the first roster, on the parent’s phone too', () => {
    saveMeeting(phone, [ADA_ID], entry);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1']);
    expect(listAttendanceRatios(shareScout(phone, BEN_ID))).toEqual(['0/1']);
  });

  test('is not missed by a scout who was added weeks after the others', () => {
    phone.clockOffsetMs = 0;
    phone.addScout(ELI_ID, { firstName: 'Eli' });
    saveMeeting(phone, [ADA_ID], entry);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('is not missed by a scout who was added after it was first saved', () => {
    saveMeeting(phone, [ADA_ID], entry);
    phone.clockOffsetMs += MINUTE_MS;
    phone.addScout(ELI_ID, { firstName: 'Eli' });
    saveMeeting(phone, [ADA_ID], entry);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('is not missed once the scout has a later join date', () => {
    saveMeeting(phone, [ADA_ID], entry);
    phone.editScout(BEN_ID, { joinDate: '2026-12-10' });

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/0']);
  });
});
