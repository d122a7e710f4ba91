import { groupBy } from '../arrays';
import type { CalendarDate } from '../dates';
import type { Troop } from '../records/troop';
import type { Activity } from '../records/types';
import { getPatrolKey } from '../scouts/profileFields';
import { listAttendeeIds } from './attendance';
import { listCurrentPositions } from './elections';
import { getMeetingRoster, type MeetingRosterEntry } from './meetingRoster';

/** Who was expected at a meeting: the whole troop, one patrol, or only those who came. */
export type MeetingAudience = Pick<Activity, 'isTroopWide' | 'patrol'>;

export const TROOP_AUDIENCE: MeetingAudience = { isTroopWide: true, patrol: null };
export const ATTENDEE_AUDIENCE: MeetingAudience = { isTroopWide: false, patrol: null };

const MIN_TROOP_ATTENDANCE_RATE = 1 / 2;
const MIN_PATROL_ATTENDANCE_RATE = 1 / 4;
const MAX_GUEST_COUNT = 3;

export function createPatrolAudience(patrol: string): MeetingAudience {
  return { isTroopWide: false, patrol };
}

export function areAudiencesEqual(first: MeetingAudience, second: MeetingAudience | null): boolean {
  return first.isTroopWide === second?.isTroopWide && first.patrol === second.patrol;
}

type Entries = readonly MeetingRosterEntry[];

/** The members of one patrol, or those without one. */
interface PatrolGroup {
  patrol: string | null;
  attendees: Entries;
  absentees: Entries;
}

const holdsPosition = ({ records }: MeetingRosterEntry) => listCurrentPositions(records).length > 0;

function getAttendanceRate({ attendees, absentees }: Omit<PatrolGroup, 'patrol'>): number {
  return attendees.length / (attendees.length + absentees.length);
}

function joinGroups(groups: readonly PatrolGroup[]) {
  return {
    attendees: groups.flatMap(({ attendees }) => attendees),
    absentees: groups.flatMap(({ absentees }) => absentees),
  };
}

function mayBeMeetingWithGuests(host: PatrolGroup, groups: readonly PatrolGroup[]): boolean {
  const { attendees: guests, absentees } = joinGroups(groups.filter((group) => group !== host));
  if (host.patrol === null || absentees.length === 0) return false;
  return guests.every(holdsPosition)
    ? host.attendees.length >= guests.length
    : guests.length <= MAX_GUEST_COUNT && host.attendees.length >= 2 * guests.length;
}

/** False when the attendees also fit a patrol with or without guests, a leaders' council, a class or some patrols. */
function isTroopMeeting(groups: readonly PatrolGroup[]): boolean {
  const troop = joinGroups(groups);
  const mayBeCouncil =
    troop.attendees.every(holdsPosition) && !troop.absentees.every(holdsPosition);
  const isPatrolMissing = (group: PatrolGroup) =>
    group.patrol !== null &&
    group.absentees.length > 1 &&
    getAttendanceRate(group) < MIN_PATROL_ATTENDANCE_RATE;
  return (
    getAttendanceRate(troop) >= MIN_TROOP_ATTENDANCE_RATE &&
    !mayBeCouncil &&
    !groups.some((group) => isPatrolMissing(group) || mayBeMeetingWithGuests(group, groups))
  );
}

function inferAudience(
  troop: Troop,
  date: CalendarDate,
  attendeeIds: ReadonlySet<string>,
): MeetingAudience | null {
  if (attendeeIds.size === 0) return TROOP_AUDIENCE;
  const isAttendee = ({ records }: MeetingRosterEntry) => attendeeIds.has(records.scout.id);
  const entriesByPatrolKey = groupBy(
    getMeetingRoster(troop, date).filter((entry) => entry.isMember || isAttendee(entry)),
    ({ patrol }) => getPatrolKey(patrol ?? ''),
  );
  const groups = Array.from(entriesByPatrolKey.values(), (entries) => ({
    patrol: entries[0]?.patrol ?? null,
    attendees: entries.filter(isAttendee),
    absentees: entries.filter((entry) => !isAttendee(entry)),
  }));
  return isTroopMeeting(groups) ? TROOP_AUDIENCE : null;
}

interface MeetingDraft {
  /** Undefined for a new meeting. */
  activityId: string | undefined;
  occurredOn: CalendarDate;
  attendeeIds: ReadonlySet<string>;
}

/**
 * Returns null when the attendees leave the audience unclear, so that the user must choose. A stored
 * meeting keeps its audience until the whole troop is added to it. An inferred audience of `today`
 * follows the attendees, because attendance may have been saved half taken.
 */
export function findDefaultAudience(
  troop: Troop,
  { activityId, occurredOn, attendeeIds }: MeetingDraft,
  today: CalendarDate,
): MeetingAudience | null {
  const stored = troop.activityById.get(activityId ?? '');
  if (!stored?.isMeeting) return inferAudience(troop, occurredOn, attendeeIds);
  const storedAudience = { isTroopWide: stored.isTroopWide, patrol: stored.patrol };
  const previous = inferAudience(troop, occurredOn, new Set(listAttendeeIds(troop, stored.id)));
  const inferred = inferAudience(troop, occurredOn, attendeeIds);
  if (stored.occurredOn === today && areAudiencesEqual(stored, previous)) return inferred;
  const hasBecomeTroopWide =
    attendeeIds.size > 0 && inferred?.isTroopWide && !previous?.isTroopWide;
  return hasBecomeTroopWide && !stored.isTroopWide ? null : storedAudience;
}
