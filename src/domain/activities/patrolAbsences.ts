import type { CalendarDate } from '../dates';
import type { ScoutRecords, Troop } from '../records/troop';
import { isSamePatrol } from '../scouts/profileFields';
import { getFullRoster, listPatrols } from '../scouts/roster';
import { findAttendance } from './attendance';
import { getMeetingRoster, isPatrolUncertain, type MeetingRosterEntry } from './meetingRoster';

export interface PatrolMeeting {
  /** Undefined for a new meeting. */
  activityId: string | undefined;
  occurredOn: CalendarDate;
  patrol: string;
  attendeeIds: ReadonlySet<string>;
}

/** A scout who did not come to a patrol's meeting. */
export interface NonAttendee extends MeetingRosterEntry {
  /** Whether the meeting counts as missed, unless the user decides otherwise. */
  isAbsent: boolean;
  /** True when `isAbsent` rests on the date of a move, so that the user must confirm it. */
  isUncertain: boolean;
}

/**
 * A stored meeting keeps its absences. They are derived again for a new patrol, for an attendee who
 * is removed, and for a scout who moved between the stored date and a new one.
 */
export function listNonAttendees(
  troop: Troop,
  { activityId = '', occurredOn, patrol, attendeeIds }: PatrolMeeting,
): NonAttendee[] {
  const stored = troop.activityById.get(activityId);
  const storedRoster = stored?.patrol === patrol ? getMeetingRoster(troop, stored.occurredOn) : [];
  const currentPatrols = listPatrols(getFullRoster(troop));
  return getMeetingRoster(troop, occurredOn).flatMap((entry, index) => {
    const { records, isMember } = entry;
    if (attendeeIds.has(records.scout.id)) return [];
    const attendance = findAttendance(records, activityId);
    const storedEntry = storedRoster[index];
    const isUnchanged = storedEntry?.patrol === entry.patrol && storedEntry.isMember === isMember;
    if (isUnchanged && attendance?.isAbsent !== false)
      return { ...entry, isAbsent: attendance !== undefined, isUncertain: false };
    return {
      ...entry,
      isAbsent: (isMember || hasJoinDate(records)) && isSamePatrol(entry.patrol, patrol),
      isUncertain: isMember && isPatrolUncertain(entry, patrol, currentPatrols),
    };
  });
}

/** An absence before the join date does not count, and is stored in case that date is corrected. */
function hasJoinDate({ scout }: ScoutRecords): boolean {
  return scout.joinDate !== null && scout.archivedOn === null;
}
