import type { Rank } from '@/catalogue';
import { findRankDate, getRankProgress } from '../advancement/rankProgress';
import type { RuleContext } from '../advancement/ruleContext';
import { addMonths, toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { excludeDeleted } from '../records/edits';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Activity } from '../records/types';
import { getFieldVersion } from '../records/versions';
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

function listExpectedMeetings(
  records: ScoutRecords,
  activityById: Troop['activityById'],
): Activity[] {
  const recordedIds = new Set(excludeDeleted(records.attendances).map((row) => row.activityId));
  return listMeetings(activityById).filter(
    ({ id, isTroopWide }) => isTroopWide || recordedIds.has(id),
  );
}

/**
 * Without a join date, returns null for a scout who was added before any of `meetings` was logged, so
 * that a new troop can enter past meetings. A later scout starts when added, or at the first attendance.
 */
export function findMembershipStart(
  records: ScoutRecords,
  activityById: Troop['activityById'],
  meetings: readonly Activity[],
): CalendarDate | null {
  const { joinDate, createdAt } = records.scout;
  if (joinDate) return joinDate;
  if (meetings.every((meeting) => getFieldVersion(meeting, 'isMeeting') >= createdAt)) return null;
  const createdOn = toCalendarDate(new Date(createdAt));
  const firstAttendedOn = listAttendedMeetings(records, activityById)[0]?.occurredOn;
  return firstAttendedOn && firstAttendedOn < createdOn ? firstAttendedOn : createdOn;
}

/** Counts only the meetings at which the scout was expected, while a member. */
export function getMeetingAttendance(
  records: ScoutRecords,
  { activityById, today }: RuleContext,
): MeetingAttendance {
  const attendedMeetings = listAttendedMeetings(records, activityById);
  const attendedDates = new Set(attendedMeetings.map(({ occurredOn }) => occurredOn));
  const meetings = listExpectedMeetings(records, activityById);
  const start = findMembershipStart(records, activityById, meetings);
  // Meetings count by date, so one that two leaders logged separately counts once.
  const meetingDates = [...new Set(meetings.map(({ occurredOn }) => occurredOn))]
    .filter((date) => date >= (start ?? date) && date <= today)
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
