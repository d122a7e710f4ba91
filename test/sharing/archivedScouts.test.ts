import { getMeetingAttendance } from '@/domain/activities/meetingAttendance';
import { listHeldPositions, planPositionSave } from '@/domain/activities/positionTerms';
import { planScoutRestoration } from '@/domain/scouts/archiving';
import { TODAY } from '../builders';
import { MINUTE_MS, shareBothWays } from './dateScenarios';
import { buildCampout, buildId, buildPositionTerm } from './recordBuilders';
import { SimulatedPhone } from './SimulatedPhone';

const MAYA_ID = buildId(1);
const TERM_ID = buildId(2);
const TERM_VALUES = { positionId: 'scribe', startedOn: '2026-09-08' };
const MEETING_DATES = ['2026-10-06', '2026-11-03', '2026-12-01', '2027-01-05'];

/** Maya is the scribe, and has attended no meeting. */
function createPhoneWithArchivedScout(archivedOn: string): SimulatedPhone {
  const phone = new SimulatedPhone();
  phone.addScout(MAYA_ID, { joinDate: '2025-01-07' });
  phone.commitChanges({
    positionTerms: [buildPositionTerm(MAYA_ID, { id: TERM_ID, ...TERM_VALUES })],
    activities: MEETING_DATES.map((occurredOn) => buildCampout({ isMeeting: true, occurredOn })),
  });
  phone.editScout(MAYA_ID, { archivedOn });
  return phone;
}

function restoreScout(phone: SimulatedPhone, date: string): void {
  phone.commitPlan(planScoutRestoration(phone.troop, MAYA_ID, date, phone.now));
}

function getTermEnd(phone: SimulatedPhone) {
  return listHeldPositions(phone.getRecords(MAYA_ID))[0]?.term.endedOn;
}

function countExpectedMeetings(phone: SimulatedPhone): number {
  const context = { today: TODAY, activityById: phone.troop.activityById };
  return getMeetingAttendance(phone.getRecords(MAYA_ID), context).recent.meetingCount;
}

test('archiving ends an open term, also on a phone that receives it', () => {
  const phone = createPhoneWithArchivedScout('2026-10-06');
  const otherPhone = new SimulatedPhone();

  otherPhone.mergeFrom(phone);

  expect([phone, otherPhone].map(getTermEnd)).toEqual(['2026-10-06', '2026-10-06']);
});

test('undoing the archiving reopens the term', () => {
  const phone = createPhoneWithArchivedScout('2026-10-06');

  phone.undoEntry();

  expect(getTermEnd(phone)).toBeNull();
});

test('a restoration on the next day reopens the term', () => {
  const phone = createPhoneWithArchivedScout('2026-10-06');

  restoreScout(phone, '2026-10-07');

  expect(getTermEnd(phone)).toBeNull();
});

test('a later restoration leaves the term ended', () => {
  const phone = createPhoneWithArchivedScout('2026-10-06');

  restoreScout(phone, '2027-01-05');

  expect(getTermEnd(phone)).toBe('2026-10-06');
});

test('a restoration keeps the end of the term that another phone entered', () => {
  const phone = createPhoneWithArchivedScout('2026-10-06');
  const otherPhone = new SimulatedPhone(MINUTE_MS);
  otherPhone.mergeFrom(phone);
  const values = { ...TERM_VALUES, endedOn: '2026-09-22' };
  const context = { now: otherPhone.now, createId: () => TERM_ID };
  otherPhone.commitPlan(planPositionSave(otherPhone.getRecords(MAYA_ID), TERM_ID, values, context));

  phone.clockOffsetMs = 2 * MINUTE_MS;
  restoreScout(phone, '2027-01-05');

  expect(shareBothWays(otherPhone, phone).map(getTermEnd)).toEqual(['2026-09-22', '2026-09-22']);
});

test('a term that starts after the archiving is open after the restoration', () => {
  const phone = createPhoneWithArchivedScout('2026-05-05');

  restoreScout(phone, '2027-01-05');

  expect(getTermEnd(phone)).toBeNull();
});

test('meetings between the archiving and the restoration are not missed, on any phone', () => {
  const phone = createPhoneWithArchivedScout('2026-10-06');
  const otherPhone = new SimulatedPhone();
  otherPhone.mergeFrom(phone);

  restoreScout(phone, '2027-01-05');
  otherPhone.mergeFrom(phone);

  expect([phone, otherPhone].map(countExpectedMeetings)).toEqual([2, 2]);
});

test('a second archived period adds to the first', () => {
  const phone = createPhoneWithArchivedScout('2026-10-01');
  restoreScout(phone, '2026-10-20');

  phone.editScout(MAYA_ID, { archivedOn: '2026-11-20' });
  restoreScout(phone, '2026-12-20');

  expect(countExpectedMeetings(phone)).toBe(2);
});

describe.each([
  ['lower', buildId(0)],
  ['higher', buildId(8)],
])('combining an archived scout with a later entry that has a %s id', (_description, addedId) => {
  const canonicalId = addedId < MAYA_ID ? addedId : MAYA_ID;

  function mergeLaterEntry(phone: SimulatedPhone): void {
    phone.addScout(addedId, { createdAt: '2026-12-20T12:00:00.000Z' });
    phone.mergeDuplicateScouts(MAYA_ID, addedId);
  }

  test('restores the scout on the day of that entry', () => {
    const phone = createPhoneWithArchivedScout('2026-10-06');
    const otherPhone = new SimulatedPhone();
    otherPhone.mergeFrom(phone);

    mergeLaterEntry(phone);

    for (const device of shareBothWays(otherPhone, phone)) {
      expect(device.getRecords(canonicalId)).toMatchObject({
        scout: { archivedOn: null, archivedPeriods: '2026-10-06/2026-12-20' },
        positionTerms: [{ endedOn: '2026-10-06' }],
      });
    }
  });

  test('adds to an earlier archived period', () => {
    const phone = createPhoneWithArchivedScout('2026-10-01');
    restoreScout(phone, '2026-10-20');
    phone.editScout(MAYA_ID, { archivedOn: '2026-11-20' });

    mergeLaterEntry(phone);

    expect(phone.getRecords(canonicalId).scout.archivedPeriods).toBe(
      '2026-10-01/2026-10-20,2026-11-20/2026-12-20',
    );
  });
});
