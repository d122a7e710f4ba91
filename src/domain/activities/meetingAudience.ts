import type { CalendarDate } from '../dates';
import type { Troop } from '../records/troop';
import type { Activity } from '../records/types';
import { getFullRoster, listPatrols } from '../scouts/roster';
import { listAttendeeIds } from './attendance';

/** Who was expected at a meeting: the whole troop, one patrol, or only those who came. */
export type MeetingAudience = Pick<Activity, 'isTroopWide' | 'patrol'>;

export const TROOP_AUDIENCE: MeetingAudience = { isTroopWide: true, patrol: null };
export const ATTENDEE_AUDIENCE: MeetingAudience = { isTroopWide: false, patrol: null };

export function createPatrolAudience(patrol: string): MeetingAudience {
  return { isTroopWide: false, patrol };
}

export function areAudiencesEqual(first: MeetingAudience, second: MeetingAudience): boolean {
  return first.isTroopWide === second.isTroopWide && first.patrol === second.patrol;
}

function inferAudience(troop: Troop, attendeeIds: ReadonlySet<string>): MeetingAudience {
  const attendees = getFullRoster(troop).filter(({ scout }) => attendeeIds.has(scout.id));
  const [patrol, otherPatrol] = listPatrols(attendees);
  return patrol && !otherPatrol && attendees.every(({ scout }) => scout.patrol)
    ? createPatrolAudience(patrol)
    : TROOP_AUDIENCE;
}

/**
 * A meeting whose attendees are all of one patrol is that patrol's. A stored meeting keeps its
 * audience, except an inferred one of `today`, whose attendance may have been saved half taken.
 */
export function getDefaultAudience(
  troop: Troop,
  activityId: string | undefined,
  attendeeIds: ReadonlySet<string>,
  today: CalendarDate,
): MeetingAudience {
  const stored = troop.activityById.get(activityId ?? '');
  const isSettled =
    stored?.isMeeting &&
    (stored.occurredOn !== today ||
      !areAudiencesEqual(stored, inferAudience(troop, new Set(listAttendeeIds(troop, stored.id)))));
  return isSettled
    ? { isTroopWide: stored.isTroopWide, patrol: stored.patrol }
    : inferAudience(troop, attendeeIds);
}
