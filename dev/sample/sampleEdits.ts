import dayjs from 'dayjs';
import type { SqlConnection } from '@/database/connection';
import { planActivitySave, planAttendanceAmounts } from '@/domain/activities/activityChanges';
import { listAttendedActivities } from '@/domain/activities/attendance';
import { createPatrolAudience } from '@/domain/activities/meetingAudience';
import { planBulkCompletion } from '@/domain/advancement/bulkCompletions';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { addMonths, type CalendarDate } from '@/domain/dates';
import type { ScoutRecords, Troop } from '@/domain/records/troop';
import type { WriteContext, WritePlan } from '@/domain/records/types';
import { filterByPatrol, getActiveRoster } from '@/domain/scouts/roster';
import { createScout, planScoutUpdate } from '@/domain/scouts/scoutChanges';
import { loadTroopStore } from '@/store/troopStore';
import { createRandom } from './random';
import { getPastWeekday, WEEKDAYS } from './sampleDates';
import { MEETING_VALUES } from './sampleMeetings';

type SampleEdit = (troop: Troop, date: CalendarDate, context: WriteContext) => WritePlan;

function getScout(troop: Troop, firstName: string): ScoutRecords {
  const records = getActiveRoster(troop).find(({ scout }) => scout.firstName === firstName);
  if (!records) throw new Error(`No sample scout has the firstName "${firstName}".`);
  return records;
}

const toItem = (id: string) => ({ type: 'requirement', id }) as const;

const addNote: SampleEdit = (troop, _date, { now }) => {
  const notes = 'Eagle project idea: benches for the Miller Park trail.';
  return planScoutUpdate(troop, getScout(troop, 'Lena').scout.id, { notes }, now);
};

/** Record check finds it, because it precedes the join date. */
const completeWithWrongYear: SampleEdit = (troop, date, { now }) => {
  const records = getScout(troop, 'Sam');
  const items = getRankProgress(records).incompleteRequirements.map(({ id }) => toItem(id));
  return planBulkCompletion([records], items.slice(0, 1), addMonths(date, -12), now);
};

const recordEarlyDeparture: SampleEdit = (troop, _date, { now }) => {
  const records = getScout(troop, 'Theo');
  const campouts = listAttendedActivities(records, troop.activityById).filter(
    ({ nightCount }) => nightCount === 2,
  );
  const amounts = { nightCount: 1, serviceHours: null };
  return planAttendanceAmounts(records, campouts.at(-1)?.id ?? '', amounts, now);
};

const logPatrolMeeting: SampleEdit = (troop, occurredOn, context) => {
  const attendees = filterByPatrol(getActiveRoster(troop), 'Otter').slice(2);
  const entry = {
    values: { ...MEETING_VALUES, name: 'Patrol meeting', occurredOn },
    audience: createPatrolAudience('Otter'),
    attendeeIds: new Set(attendees.map(({ scout }) => scout.id)),
  };
  return planActivitySave(troop, entry, context);
};

const addDuplicateScout: SampleEdit = (troop, _date, { now, createId }) => {
  const { lastName, birthDate } = getScout(troop, 'Sam').scout;
  const fields = { id: createId(), firstName: 'Samuel', lastName, birthDate };
  return { changes: { scouts: [createScout(fields, now)] } };
};

const completeForGroup: SampleEdit = (troop, date, { now }) => {
  const scouts = ['Iris', 'Nico', 'Wren', 'Hazel'].map((name) => getScout(troop, name));
  const items = ['tenderfoot.3a', 'tenderfoot.3b', 'tenderfoot.3c'].map(toItem);
  return planBulkCompletion(scouts, items, date, now);
};

/** Oldest first. */
const EDITS = [
  { weekCount: 4, weekday: WEEKDAYS.thursday, time: '18:35', createPlan: logPatrolMeeting },
  { weekCount: 3, weekday: WEEKDAYS.tuesday, time: '20:40', createPlan: addNote },
  { weekCount: 1, weekday: WEEKDAYS.tuesday, time: '19:10', createPlan: recordEarlyDeparture },
  { weekCount: 1, weekday: WEEKDAYS.tuesday, time: '20:05', createPlan: completeWithWrongYear },
  { weekCount: 0, weekday: WEEKDAYS.tuesday, time: '19:02', createPlan: addDuplicateScout },
  { weekCount: 0, weekday: WEEKDAYS.tuesday, time: '20:15', createPlan: completeForGroup },
];

/** Makes a leader's recent edits to the full sample troop, two mistakes included, so that History has them. */
export async function commitSampleEdits(connection: SqlConnection, today: CalendarDate) {
  let now = dayjs(today).toDate();
  const { createId } = createRandom(3);
  const store = await loadTroopStore(connection, { getNow: () => now, createId });
  for (const { weekCount, weekday, time, createPlan } of EDITS) {
    const date = getPastWeekday(today, weekday, weekCount);
    now = dayjs(`${date}T${time}`).toDate();
    await store.getState().commitPlan((troop, context) => createPlan(troop, date, context));
  }
}
