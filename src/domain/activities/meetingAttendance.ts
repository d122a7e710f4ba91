import type { Rank } from '@/catalogue';
import { findRankDate, getRankProgress } from '../advancement/rankProgress';
import type { RuleContext } from '../advancement/ruleContext';
import { addMonths, toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { excludeDeleted } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Activity } from '../records/types';
import { isArchivedOn } from '../scouts/archiving';
import { listActivities, listAttendedMeetings } from './attendance';

const RECENT_MONTH_COUNT = 6;

export interface MeetingCounts {
  attendedCount: number;
  meetingCount: number;
}

export interface MeetingAttendance {
  /** The last six months. */
  recent: MeetingCounts;
  /** Null without a rank, or when its date is unknown. */
  sinceRank: (MeetingCounts & { rank: Rank }) | null;
}

/** Ascending by date. */
export const listMeetings = memoizeByReference(
  (activityById: Troop['activityById']): readonly Activity[] =>
    listActivities(activityById).filter(({ isMeeting }) => isMeeting),
);

/** Prefers a meeting of the whole troop. */
export function findMeetingOn(
  activityById: Troop['activityById'],
  date: CalendarDate,
): Activity | undefined {
  const meetings = listMeetings(activityById).filter(({ occurredOn }) => occurredOn === date);
  return meetings.find(({ isTroopWide }) => isTroopWide) ?? meetings[0];
}

/** Includes absences. */
function getRecordedActivityIds({ attendances }: ScoutRecords): Set<string> {
  return new Set(excludeDeleted(attendances).map((row) => row.activityId));
}

/** Meetings count by date, so one that two leaders logged separately counts once. */
function listExpectedDates(
  records: ScoutRecords,
  activityById: Troop['activityById'],
): CalendarDate[] {
  const recordedIds = getRecordedActivityIds(records);
  const meetings = listMeetings(activityById).filter(
    ({ id, isTroopWide }) => isTroopWide || recordedIds.has(id),
  );
  return [...new Set(meetings.map(({ occurredOn }) => occurredOn))];
}

/** Without a join date, returns the day on which the scout was added, or of an earlier meeting that records the scout. */
export function getMembershipStart(
  records: ScoutRecords,
  activityById: Troop['activityById'],
): CalendarDate {
  const { joinDate, createdAt } = records.scout;
  if (joinDate) return joinDate;
  const createdOn = toCalendarDate(new Date(createdAt));
  const recordedIds = getRecordedActivityIds(records);
  const firstDate = listMeetings(activityById).find(({ id }) => recordedIds.has(id))?.occurredOn;
  return firstDate && firstDate < createdOn ? firstDate : createdOn;
}

/** Counts only the meetings at which the scout was expected, while a member. */
export function getMeetingAttendance(
  records: ScoutRecords,
  { activityById, today }: RuleContext,
): MeetingAttendance {
  const attendedMeetings = listAttendedMeetings(records, activityById);
  const attendedDates = new Set(attendedMeetings.map(({ occurredOn }) => occurredOn));
  const start = getMembershipStart(records, activityById);
  const meetingDates = listExpectedDates(records, activityById)
    .filter((date) => date >= start && date <= today)
    .filter((date) => attendedDates.has(date) || !isArchivedOn(records.scout, date));

  function countMeetingsAfter(cutoffDate: CalendarDate): MeetingCounts {
    const dates = meetingDates.filter((date) => date > cutoffDate);
    return {
      attendedCount: dates.filter((date) => attendedDates.has(date)).length,
      meetingCount: dates.length,
    };
  }

  const progress = getRankProgress(records);
  const rank = progress.currentRank;
  const rankDate = rank && findRankDate(progress, rank.code);
  return {
    recent: countMeetingsAfter(addMonths(today, -RECENT_MONTH_COUNT)),
    sinceRank: rank && rankDate ? { rank, ...countMeetingsAfter(rankDate) } : null,
  };
}
