import { POSITIONS } from '@/catalogue';
import { createAttendance } from '@/domain/activities/activityChanges';
import { planBadgeStart } from '@/domain/advancement/badgeStarts';
import { addDays, type CalendarDate } from '@/domain/dates';
import { createRecord } from '@/domain/records/edits';
import { createScoutRecords } from '@/domain/records/troop';
import type { Activity, Changes, PositionTerm, Scout } from '@/domain/records/types';
import type { Random } from './random';
import { createSampleMeetings } from './sampleMeetings';

const DAYS_BETWEEN_ACTIVITIES = 35;
const DAYS_BEFORE_FIRST_POSITION = 700;

const ACTIVITY_TEMPLATES: (Pick<Activity, 'name'> & Partial<Activity>)[] = [
  { name: 'Pine Ridge campout', nightCount: 2 },
  { name: 'Food bank shift', isOutdoor: false, serviceHours: 2.5 },
  { name: 'Bear Creek day hike' },
  { name: 'Trail repair at Miller Park', serviceHours: 4, isConservation: true },
  { name: 'District camporee', nightCount: 2 },
  { name: 'Camp Tamarack', nightCount: 6, serviceHours: 1, isConservation: true },
  { name: 'Climbing gym night', isOutdoor: false },
  { name: 'Lake Alder canoe trip', nightCount: 1 },
];

const getWriteInstant = (today: CalendarDate) => `${addDays(today, -1)}T00:00:00.000Z`;

const listMembersOn = (scouts: readonly Scout[], date: CalendarDate) =>
  scouts.filter(
    ({ joinDate, archivedOn }) =>
      joinDate !== null && joinDate <= date && date <= (archivedOn ?? date),
  );

/** Returns one activity on each of `dates`, attended by most of the members at that time. */
export function createSampleOutings(
  scouts: readonly Scout[],
  dates: readonly CalendarDate[],
  today: CalendarDate,
  random: Random,
) {
  const now = getWriteInstant(today);
  const activities = dates.map((occurredOn, index): Activity => ({
    ...createRecord(random.createId(), { name: '', occurredOn }, now),
    mergedIntoId: null,
    isMeeting: false,
    isTroopWide: true,
    patrol: null,
    isOutdoor: true,
    nightCount: 0,
    serviceHours: 0,
    isConservation: false,
    ...ACTIVITY_TEMPLATES[index % ACTIVITY_TEMPLATES.length],
  }));
  const attendances = activities.flatMap(({ id, occurredOn }) =>
    listMembersOn(scouts, occurredOn)
      .filter(() => random.getBoolean(70))
      .map((scout) => createAttendance(createScoutRecords(scout), id, now)),
  );
  return { activities, attendances };
}

export function createSampleActivities(
  scouts: readonly Scout[],
  today: CalendarDate,
  random: Random,
): Changes {
  const now = getWriteInstant(today);
  const dates = ACTIVITY_TEMPLATES.map((_, index) =>
    addDays(today, -20 - index * DAYS_BETWEEN_ACTIVITIES),
  );
  const outings = createSampleOutings(scouts, dates, today, random);
  const meetings = createSampleMeetings(scouts, today, now);
  const activities = [...outings.activities, ...meetings.activities];
  const attendances = [...outings.attendances, ...meetings.attendances];

  const seniorScouts = listMembersOn(scouts, addDays(today, -DAYS_BEFORE_FIRST_POSITION));
  const positionTerms = seniorScouts.map((scout, index): PositionTerm => ({
    ...createRecord(random.createId(), {}, now),
    scoutId: scout.id,
    positionId: POSITIONS[index]?.id ?? 'instructor',
    startedOn: addDays(today, -random.getInteger(40, 200)),
    endedOn: null,
  }));
  const startValues = {
    startedOn: addDays(today, -30),
    counselorName: 'Dana Whitfield',
    notes: 'Finish the 90-day chore log.',
  };
  const badgeStarts = seniorScouts.flatMap(
    (scout) =>
      planBadgeStart(createScoutRecords(scout), 'family_life', startValues, now).changes
        .badgeStarts ?? [],
  );

  return { activities, attendances, positionTerms, badgeStarts };
}
