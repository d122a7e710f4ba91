import { createAttendance } from '@/domain/activities/activityChanges';
import type { CalendarDate } from '@/domain/dates';
import { createRecord } from '@/domain/records/edits';
import type { Activity, Changes } from '@/domain/records/types';
import type { Random } from './random';
import { getPastInstant, getPastWeekday, WEEKDAYS } from './sampleDates';
import { isActiveOn, type SampleMember } from './sampleMembers';

const WEEKS_PER_YEAR = 52;
const ATTENDANCE_PERCENT = 70;

export const OUTING_FIELDS = {
  mergedIntoId: null,
  isMeeting: false,
  isTroopWide: true,
  patrol: null,
  isOutdoor: true,
  nightCount: 0,
  serviceHours: 0,
  isConservation: false,
};

type OutingFields = Pick<Activity, 'name'> & Partial<Activity>;
type ScheduledOuting = OutingFields & Pick<Activity, 'occurredOn'>;

/** The site of each year's last campout, latest first. */
const CAMPSITES = ['Pine Ridge', 'Cedar Hollow', 'Fox Run', 'Elk Meadow', 'Birch Point'];

/** Returns one year's outings, each after its number of weeks before the end of that year. */
const listYearlyOutings = (yearIndex: number): [number, OutingFields][] => [
  [3, { name: `${CAMPSITES[yearIndex] ?? 'Stony Brook'} campout`, nightCount: 2 }],
  [6, { name: 'Food bank shift', isOutdoor: false, serviceHours: 2.5 }],
  [9, { name: 'Bear Creek day hike' }],
  [13, { name: 'District camporee', nightCount: 2 }],
  [16, { name: 'Trail repair at Miller Park', serviceHours: 4, isConservation: true }],
  [21, { name: 'Lake Alder canoe trip', nightCount: 1 }],
  [27, { name: 'Camp Tamarack', nightCount: 6, serviceHours: 1, isConservation: true }],
  [32, { name: 'Flags at Oak Hill Cemetery', serviceHours: 2 }],
  [35, { name: 'Granite Pass backpacking', nightCount: 2 }],
  [37, { name: 'Willow River cleanup', serviceHours: 3, isConservation: true }],
  [42, { name: 'Orienteering weekend', nightCount: 2 }],
  [46, { name: 'Climbing gym night', isOutdoor: false }],
];

function getStartWeekday(nightCount = 0): number {
  if (nightCount > 2) return WEEKDAYS.sunday;
  return nightCount === 2 ? WEEKDAYS.friday : WEEKDAYS.saturday;
}

/** Returns the `count` latest outings before `today`, about one a month. */
export function listScheduledOutings(count: number, today: CalendarDate): ScheduledOuting[] {
  const outings: ScheduledOuting[] = [];
  for (let yearIndex = 0; outings.length < count; yearIndex += 1) {
    for (const [weekCount, fields] of listYearlyOutings(yearIndex)) {
      const weekday = getStartWeekday(fields.nightCount);
      const occurredOn = getPastWeekday(today, weekday, weekCount + yearIndex * WEEKS_PER_YEAR);
      outings.push({ ...fields, occurredOn });
    }
  }
  return outings.slice(0, count);
}

/** Most of the scouts who were members attend each outing. One that nobody attended is omitted. */
export function createSampleOutings(
  members: readonly SampleMember[],
  outings: readonly ScheduledOuting[],
  today: CalendarDate,
  random: Random,
): Changes[] {
  const now = getPastInstant(today);
  return outings.flatMap((fields) => {
    const activity = createRecord(random.createId(), { ...OUTING_FIELDS, ...fields }, now);
    const attendances = members
      .filter((member) => isActiveOn(member, activity.occurredOn))
      .filter(() => random.getBoolean(ATTENDANCE_PERCENT))
      .map((member) => createAttendance(member, activity.id, now));
    return attendances.length > 0 ? { activities: [activity], attendances } : [];
  });
}
