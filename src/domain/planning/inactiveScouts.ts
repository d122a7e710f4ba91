import { listAttendedActivities, listAttendedMeetings } from '../activities/attendance';
import type { RuleContext } from '../advancement/ruleContext';
import { addMonths, getLaterDate, toCalendarDate, type CalendarDate } from '../dates';
import { excludeDeleted } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { Roster } from '../scouts/roster';
import { compareStrings } from '../text';

const INACTIVITY_MONTH_COUNT = 6;

/** Without any dated record or join date, returns the date on which the scout was added. */
function getLastRecordDate(records: ScoutRecords, { activityById }: RuleContext): CalendarDate {
  const { joinDate, createdAt } = records.scout;
  const dates = [
    ...(joinDate ? [joinDate] : []),
    ...excludeDeleted([...records.requirementCompletions, ...records.badgeRequirementCompletions])
      .filter((row) => row.provenance !== 'implied')
      .map((row) => row.completedOn),
    ...excludeDeleted(records.badgesEarned).map((row) => row.earnedOn),
    ...excludeDeleted([...records.badgeStarts, ...records.positionTerms]).flatMap(
      (row) => row.startedOn ?? [],
    ),
    ...listAttendedActivities(records, activityById).map((activity) => activity.occurredOn),
    ...listAttendedMeetings(records, activityById).map((meeting) => meeting.occurredOn),
  ];
  return dates.length > 0 ? dates.reduce(getLaterDate) : toCalendarDate(new Date(createdAt));
}

/** Returns the scouts with no record for six months, ascending by `lastRecordDate`. */
export function listInactiveScouts(roster: Roster, context: RuleContext) {
  const cutoffDate = addMonths(context.today, -INACTIVITY_MONTH_COUNT);
  return roster
    .map((records) => ({ records, lastRecordDate: getLastRecordDate(records, context) }))
    .filter(({ lastRecordDate }) => lastRecordDate <= cutoffDate)
    .sort((first, second) => compareStrings(first.lastRecordDate, second.lastRecordDate));
}
