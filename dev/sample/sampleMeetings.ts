import { createAttendance } from '@/domain/activities/activityChanges';
import { TROOP_AUDIENCE } from '@/domain/activities/meetingAudience';
import type { CalendarDate } from '@/domain/dates';
import { createRecord } from '@/domain/records/edits';
import type { Activity, Changes } from '@/domain/records/types';
import { createRandom } from './random';
import { getPastInstant, getPastWeekday, WEEKDAYS } from './sampleDates';
import { isActiveOn, type SampleMember } from './sampleMembers';

const MEETING_COUNT = 20;
/** A larger sample has no meetings, so that it still fits in one share. */
const MAX_SCOUT_COUNT = 200;

export const MEETING_VALUES = {
  name: 'Troop meeting',
  isMeeting: true,
  isOutdoor: false,
  nightCount: 0,
  serviceHours: 0,
  isConservation: false,
};

/** Returns a meeting on each recent Tuesday before `today`. Each scout has a steady attendance rate. */
export function createSampleMeetings(
  members: readonly SampleMember[],
  today: CalendarDate,
): Changes {
  const random = createRandom(2);
  const now = getPastInstant(today);
  const meetingCount = members.length > MAX_SCOUT_COUNT ? 0 : MEETING_COUNT;
  const activities = Array.from({ length: meetingCount }, (_, index): Activity => {
    const occurredOn = getPastWeekday(today, WEEKDAYS.tuesday, index);
    const fields = { ...MEETING_VALUES, ...TROOP_AUDIENCE, occurredOn, mergedIntoId: null };
    return createRecord(random.createId(), fields, now);
  });
  const attendances = members.flatMap((member) => {
    const attendancePercent = random.getInteger(55, 98);
    return activities
      .filter(({ occurredOn }) => isActiveOn(member, occurredOn))
      .filter(() => random.getBoolean(attendancePercent))
      .map(({ id }) => createAttendance(member, id, now));
  });
  return { activities, attendances };
}
