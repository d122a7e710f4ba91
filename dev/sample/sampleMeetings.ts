import { createAttendance } from '@/domain/activities/activityChanges';
import { addDays, toLocalNoon, type CalendarDate } from '@/domain/dates';
import { createRecord } from '@/domain/records/edits';
import { createScoutRecords } from '@/domain/records/troop';
import type { Activity, Scout } from '@/domain/records/types';
import { createRandom } from './random';

const MEETING_COUNT = 20;
const TUESDAY = 2;
const DAYS_PER_WEEK = 7;
/** A larger sample has no meetings, so that it still fits in one share. */
const MAX_SCOUT_COUNT = 200;

const MEETING_FIELDS = {
  name: 'Troop meeting',
  mergedIntoId: null,
  isMeeting: true,
  isTroopWide: true,
  patrol: null,
  isOutdoor: false,
  nightCount: 0,
  serviceHours: 0,
  isConservation: false,
};

/** Returns a meeting on each recent Tuesday before `today`. Each scout has a steady attendance rate. */
export function createSampleMeetings(scouts: readonly Scout[], today: CalendarDate, now: string) {
  const random = createRandom(2);
  const daysSinceTuesday =
    (toLocalNoon(today).getDay() - TUESDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK || DAYS_PER_WEEK;
  const meetingCount = scouts.length > MAX_SCOUT_COUNT ? 0 : MEETING_COUNT;
  const activities = Array.from({ length: meetingCount }, (_, index): Activity => {
    const occurredOn = addDays(today, -daysSinceTuesday - index * DAYS_PER_WEEK);
    return createRecord(random.createId(), { ...MEETING_FIELDS, occurredOn }, now);
  });
  const attendances = scouts.flatMap((scout) => {
    const attendancePercent = random.getInteger(55, 98);
    return activities
      .filter(({ occurredOn }) => occurredOn >= (scout.joinDate ?? ''))
      .filter(() => random.getBoolean(attendancePercent))
      .map(({ id }) => createAttendance(createScoutRecords(scout), id, now));
  });
  return { activities, attendances };
}
