import type { Rank } from '@/catalogue';
import { findRankDate, getRankProgress } from '../advancement/rankProgress';
import type { RuleContext } from '../advancement/ruleContext';
import { addMonths, toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Activity, Scout } from '../records/types';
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

/** Meetings count by date, so one that two leaders logged separately counts once. Ascending. */
export const listMeetingDates = memoizeByReference(
  (activityById: Troop['activityById']): readonly CalendarDate[] => [
    ...new Set(
      listActivities(activityById)
        .filter(({ isMeeting }) => isMeeting)
        .map(({ occurredOn }) => occurredOn),
    ),
  ],
);

export function findMeetingOn(
  activityById: Troop['activityById'],
  date: CalendarDate,
): Activity | undefined {
  return listActivities(activityById).find(
    ({ isMeeting, occurredOn }) => isMeeting && occurredOn === date,
  );
}

/** Without a join date, returns the day on which the scout was added, or `firstAttendedOn` if earlier. */
function getMembershipStart(scout: Scout, firstAttendedOn: CalendarDate | undefined): CalendarDate {
  if (scout.joinDate) return scout.joinDate;
  const createdOn = toCalendarDate(new Date(scout.createdAt));
  return firstAttendedOn && firstAttendedOn < createdOn ? firstAttendedOn : createdOn;
}

/** Counts only the meetings that were held while the scout was a member. */
export function getMeetingAttendance(
  records: ScoutRecords,
  { activityById, today }: RuleContext,
): MeetingAttendance {
  const attendedMeetings = listAttendedMeetings(records, activityById);
  const attendedDates = new Set(attendedMeetings.map(({ occurredOn }) => occurredOn));
  const start = getMembershipStart(records.scout, attendedMeetings[0]?.occurredOn);
  const end = records.scout.archivedOn ?? today;
  const meetingDates = listMeetingDates(activityById).filter(
    (date) => date >= start && date <= end,
  );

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
