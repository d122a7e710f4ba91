import { listAttendeeIds } from '@/domain/activities/attendance';
import {
  ATTENDEE_AUDIENCE,
  createPatrolAudience,
  TROOP_AUDIENCE,
} from '@/domain/activities/meetingAudience';
import { listDuplicateSuggestions } from '@/domain/reconciliation/duplicateSuggestions';
import { planPatrolRename } from '@/domain/scouts/patrolChanges';
import { TODAY } from '../builders';
import { MINUTE_MS, shareBothWays } from './dateScenarios';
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
import { SimulatedPhone } from './SimulatedPhone';

describe('an Otter meeting that one Otter attended', () => {
  let phone: SimulatedPhone;

  beforeEach(() => {
    phone = createLeaderPhone();
    saveMeeting(phone, [ADA_ID]);
  });

  test('is missed only by the other Otter', () => {
    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('does not list the absent Otter as an attendee', () => {
    expect(listAttendeeIds(phone.troop, MEETING_ID)).toEqual([ADA_ID]);
  });

  test('gives each parent’s phone the leader’s figure', () => {
    const parentPhones = [ADA_ID, BEN_ID, ELI_ID].map((id) => shareScout(phone, id));

    expect(parentPhones.flatMap(listAttendanceRatios)).toEqual(listAttendanceRatios(phone));
  });

  test('keeps who was expected when scouts change patrols and it is saved again', () => {
    phone.editScout(BEN_ID, { patrol: 'Wolf' });
    phone.editScout(ELI_ID, { patrol: 'Otter' });

    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test('can be corrected after the patrol is renamed', () => {
    phone.commitPlan(planPatrolRename(phone.troop, 'Otter', 'Heron', phone.now));

    saveMeeting(phone, [BEN_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['0/1', '1/1', '0/0']);
  });

  test('is not missed by a guest who was checked by mistake', () => {
    saveMeeting(phone, [ADA_ID, ELI_ID], { audience: createPatrolAudience('Otter') });
    saveMeeting(phone, [ADA_ID]);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '0/0']);
  });

  test.each([
    ['the whole troop', TROOP_AUDIENCE, ['1/1', '0/1', '0/1']],
    ['another patrol', createPatrolAudience('Wolf'), ['1/1', '0/0', '0/1']],
    ['only those who came', ATTENDEE_AUDIENCE, ['1/1', '0/0', '0/0']],
  ])('can be changed to expect %s', (_description, audience, expectedRatios) => {
    saveMeeting(phone, [ADA_ID], { audience });

    expect(listAttendanceRatios(phone)).toEqual(expectedRatios);
  });

  test('is not a duplicate of another patrol’s meeting on that date', () => {
    saveMeeting(phone, [ELI_ID], { activityId: OTHER_MEETING_ID });

    expect(listDuplicateSuggestions(phone.troop)).toEqual([]);
  });

  test('is not sent to the parent of a Wolf', () => {
    expect(shareScout(phone, ELI_ID).troop.activityById.size).toBe(0);
  });

  test('combined with its duplicate, has the attendees of both', () => {
    saveMeeting(phone, [BEN_ID], { activityId: OTHER_MEETING_ID });

    phone.mergeDuplicateActivities(MEETING_ID, OTHER_MEETING_ID);

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '1/1', '0/0']);
  });
});

test('an undo does not restore an attendance of a meeting that another undo removed', () => {
  const phone = createLeaderPhone();
  const entryIndex = phone.history.length;
  for (const scoutIds of [[ADA_ID], [ADA_ID, BEN_ID], [ADA_ID]])
    saveMeeting(phone, scoutIds, { audience: ATTENDEE_AUDIENCE });
  phone.undoEntry(entryIndex);

  phone.undoEntry();

  expect(listAttendeeIds(phone.troop, MEETING_ID)).toEqual([]);
});

describe('today’s meeting', () => {
  const values = { ...MEETING_VALUES, occurredOn: TODAY };

  test('can become the whole troop’s when a scout of a second patrol arrives', () => {
    const phone = createLeaderPhone();
    saveMeeting(phone, [ELI_ID], { values });

    saveMeeting(phone, [ELI_ID, ADA_ID], { values, audience: TROOP_AUDIENCE });

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '0/1', '1/1']);
  });

  test('keeps a chosen audience', () => {
    const phone = createLeaderPhone();
    saveMeeting(phone, [ADA_ID], { values, audience: TROOP_AUDIENCE });

    saveMeeting(phone, [ADA_ID, BEN_ID], { values });

    expect(listAttendanceRatios(phone)).toEqual(['1/1', '1/1', '0/1']);
  });
});

test.each([
  ['an outing', { values: { ...MEETING_VALUES, isMeeting: false } }],
  ['another patrol’s', { audience: createPatrolAudience('Wolf') }],
])(
  'a missed meeting that is corrected to %s stops counting on the parent’s phone',
  (_description, correction) => {
    const phone = createLeaderPhone();
    saveMeeting(phone, [ADA_ID, ELI_ID]);
    const parentPhone = shareScout(phone, BEN_ID);

    saveMeeting(phone, [ADA_ID, ELI_ID], correction);
    shareScout(phone, BEN_ID, parentPhone);

    expect(listAttendanceRatios(parentPhone)).toEqual(['0/0']);
  },
);

test.each([
  ['the troop to a patrol', TROOP_AUDIENCE, createPatrolAudience('Otter')],
  ['a patrol to the troop', createPatrolAudience('Otter'), TROOP_AUDIENCE],
  ['a patrol to those who came', createPatrolAudience('Otter'), ATTENDEE_AUDIENCE],
])(
  'changing the audience from %s keeps an attendee whom another phone added',
  (_description, previousAudience, audience) => {
    const phone = createLeaderPhone();
    const otherPhone = new SimulatedPhone(MINUTE_MS);
    saveMeeting(phone, [ADA_ID], { audience: previousAudience });
    otherPhone.mergeFrom(phone);
    saveMeeting(otherPhone, [ADA_ID, BEN_ID]);

    phone.clockOffsetMs = 2 * MINUTE_MS;
    saveMeeting(phone, [ADA_ID], { audience });

    for (const { troop } of shareBothWays(otherPhone, phone))
      expect(listAttendeeIds(troop, MEETING_ID)).toEqual([ADA_ID, BEN_ID]);
  },
);

describe('a troop meeting that is corrected to another patrol’s', () => {
  let phone: SimulatedPhone;
  let parentPhone: SimulatedPhone;

  beforeEach(() => {
    phone = createLeaderPhone();
    saveMeeting(phone, [ELI_ID], { audience: TROOP_AUDIENCE });
    parentPhone = shareScout(phone, BEN_ID);
    saveMeeting(phone, [ELI_ID], {
      values: { ...MEETING_VALUES, name: 'Eli’s conference' },
      audience: createPatrolAudience('Wolf'),
    });
  });

  test('has neither its name nor its patrol in the share of an Otter', () => {
    const snapshot = phone.exportSnapshot({ type: 'scouts', scoutIds: new Set([BEN_ID]) });

    expect(JSON.stringify(snapshot)).not.toMatch(/Eli|Wolf/);
  });

  test('is not added to a phone that never had it', () => {
    expect(shareScout(phone, BEN_ID).troop.activityById.size).toBe(0);
  });

  test('keeps each phone’s name when the parent shares back', () => {
    phone.mergeFrom(shareScout(phone, BEN_ID, parentPhone));

    const names = [phone, parentPhone].map(({ troop }) => troop.activityById.get(MEETING_ID)?.name);
    expect(names).toEqual(['Eli’s conference', 'Patrol meeting']);
  });
});

test.each([
  ['lower', MEETING_ID, OTHER_MEETING_ID],
  ['higher', OTHER_MEETING_ID, MEETING_ID],
])(
  'a troop meeting with the %s id that is combined into a patrol’s stops counting on the parent’s phone',
  (_description, troopMeetingId, patrolMeetingId) => {
    const phone = createLeaderPhone();
    saveMeeting(phone, [ADA_ID], { activityId: troopMeetingId, audience: TROOP_AUDIENCE });
    const parentPhone = shareScout(phone, ELI_ID);
    phone.clockOffsetMs = MINUTE_MS;
    saveMeeting(phone, [ADA_ID, BEN_ID], { activityId: patrolMeetingId });

    phone.mergeDuplicateActivities(troopMeetingId, patrolMeetingId);
    shareScout(phone, ELI_ID, parentPhone);

    expect(listAttendanceRatios(parentPhone)).toEqual(['0/0']);
  },
);
