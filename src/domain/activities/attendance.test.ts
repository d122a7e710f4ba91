import { addAttendances, buildActivity, buildRuleContext } from '@test/activityBuilders';
import { buildScout, NOW } from '@test/builders';
import { listInactiveScouts } from '../planning/inactiveScouts';
import type { ScoutRecords } from '../records/troop';
import { createAttendance } from './activityChanges';
import { getActivityTotals } from './activityTotals';
import { filterByAttendance, listAttendedActivities, type AttendanceAmounts } from './attendance';

const campout = buildActivity({ nightCount: 2, serviceHours: 3 });
const meeting = buildActivity({ isMeeting: true, occurredOn: '2027-01-05' });
const context = buildRuleContext([campout, meeting]);

function getTotals(records: ScoutRecords) {
  return getActivityTotals(listAttendedActivities(records, context.activityById));
}

function buildCampoutAttendee(amounts: AttendanceAmounts): ScoutRecords {
  const records = buildScout();
  return { ...records, attendances: [createAttendance(records, campout.id, NOW, amounts)] };
}

test('a meeting counts toward no total', () => {
  const totals = getTotals(addAttendances(buildScout(), [meeting]));
  expect(totals).toEqual(getActivityTotals([]));
});

test.each([
  [
    { nightCount: null, serviceHours: null },
    { nightCount: 2, serviceHours: 3 },
  ],
  [
    { nightCount: 1, serviceHours: null },
    { nightCount: 1, serviceHours: 3 },
  ],
  [
    { nightCount: 0, serviceHours: 0.5 },
    { overnightActivityCount: 0, serviceHours: 0.5 },
  ],
])('the attendance amounts %j give the totals %j', (amounts, expectedTotals) => {
  expect(getTotals(buildCampoutAttendee(amounts))).toMatchObject(expectedTotals);
});

test('a scout who attends only meetings is not inactive', () => {
  const records = addAttendances(buildScout({ joinDate: '2025-01-01' }), [meeting]);
  expect(listInactiveScouts([records], context)).toEqual([]);
});

test('filterByAttendance keeps only the attendees of the activity', () => {
  const attendee = addAttendances(buildScout(), [meeting]);
  const absentee = addAttendances(buildScout(), [campout]);
  expect(filterByAttendance([attendee, absentee], meeting.id)).toEqual([attendee]);
});
