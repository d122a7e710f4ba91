// Who belonged to the troop, and to which patrol, on the date of a meeting.
import { addDays, toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords, Troop } from '../records/troop';
import type { Scout } from '../records/types';
import { getFieldVersion } from '../records/versions';
import { isArchivedOn } from '../scouts/archiving';
import { listPatrolMoves, type PatrolMove } from '../scouts/patrolMoves';
import { getPatrolKey, isSamePatrol } from '../scouts/profileFields';
import { getFullRoster } from '../scouts/roster';
import { getMembershipStart, listMeetings } from './meetingAttendance';

const SETUP_DAY_COUNT = 7;

export interface MeetingRosterEntry {
  records: ScoutRecords;
  /** True for an active scout who had joined by the date, and was not archived then. */
  isMember: boolean;
  /** True for a scout of the first roster who has no join date, and was added after the date. */
  isMembershipAssumed: boolean;
  /** The patrol on the date, according to the recorded moves. */
  patrol: string | null;
  /** The moves on or after the date. Each may have been entered late, or have been a correction. */
  laterMoves: readonly PatrolMove[];
}

const getCreationDate = (scout: Scout) => toCalendarDate(new Date(scout.createdAt));

/** A blank patrol says nothing of the time before the scout was added. */
function listLaterMoves(scout: Scout, date: CalendarDate): PatrolMove[] {
  return listPatrolMoves(scout).filter(({ movedOn, formerPatrol }) =>
    formerPatrol === null ? getCreationDate(scout) <= date && date < movedOn : date <= movedOn,
  );
}

/** A move on the day that the scout was added is taken as a correction. */
function getPatrolOn(scout: Scout, date: CalendarDate): string | null {
  const move = listLaterMoves(scout, date).find(
    ({ movedOn }) => movedOn > date && movedOn > getCreationDate(scout),
  );
  return move ? move.formerPatrol : scout.patrol;
}

/** Returns the scouts who were added before any meeting was logged, and at most a week after most of those. */
function getInitialScouts(troop: Troop): Set<Scout> {
  const [firstLoggedAt] = listMeetings(troop.activityById)
    .map((meeting) => getFieldVersion(meeting, 'isMeeting'))
    .sort();
  const scouts = getFullRoster(troop)
    .map(({ scout }) => scout)
    .filter(({ createdAt }) => createdAt <= (firstLoggedAt ?? createdAt));
  const medianDate = scouts.map(getCreationDate).sort()[Math.floor(scouts.length / 2)];
  const maxDate = medianDate ? addDays(medianDate, SETUP_DAY_COUNT) : '';
  return new Set(scouts.filter((scout) => getCreationDate(scout) <= maxDate));
}

function buildMeetingRoster(troop: Troop, date: CalendarDate): MeetingRosterEntry[] {
  const roster = getFullRoster(troop);
  const initialScouts = getInitialScouts(troop);
  const patrolKeys = new Set(
    roster.map(({ scout }) => getPatrolKey(getPatrolOn(scout, date) ?? '')),
  );
  return roster.map((records) => {
    const { scout } = records;
    const isMembershipAssumed =
      scout.joinDate === null && initialScouts.has(scout) && date < getCreationDate(scout);
    const isMember =
      scout.archivedOn === null &&
      !isArchivedOn(scout, date) &&
      (isMembershipAssumed || getMembershipStart(records, troop.activityById) <= date);
    const entry = { records, isMember, isMembershipAssumed };
    const patrol = getPatrolOn(scout, date);
    // A patrol without a recorded member on `date` was entered later, with those who were in it.
    return patrol === null && !patrolKeys.has(getPatrolKey(scout.patrol ?? ''))
      ? { ...entry, patrol: scout.patrol, laterMoves: [] }
      : { ...entry, patrol, laterMoves: listLaterMoves(scout, date) };
  });
}

const getRosterCache = memoizeByReference<Troop, Map<CalendarDate, MeetingRosterEntry[]>>(
  () => new Map(),
);

/** Every scout that is not deleted, in name order. */
export function getMeetingRoster(troop: Troop, date: CalendarDate): readonly MeetingRosterEntry[] {
  const rosterByDate = getRosterCache(troop);
  const roster = rosterByDate.get(date) ?? buildMeetingRoster(troop, date);
  rosterByDate.set(date, roster);
  return roster;
}

/**
 * True when the scout has moved to or from `patrol` since the date. A former patrol that is not
 * among `currentPatrols` may be `patrol` under an earlier name.
 */
export function isPatrolUncertain(
  { records, laterMoves }: MeetingRosterEntry,
  patrol: string,
  currentPatrols: readonly string[],
): boolean {
  const isInPatrol = isSamePatrol(records.scout.patrol, patrol);
  return laterMoves.some(
    ({ formerPatrol }) =>
      isSamePatrol(formerPatrol, patrol) !== isInPatrol ||
      (formerPatrol !== null && !currentPatrols.some((name) => isSamePatrol(name, formerPatrol))),
  );
}
