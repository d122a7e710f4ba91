import { toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import type { Scout } from '../records/types';
import { copyField, getFieldVersion, getNextVersion } from '../records/versions';
import { compareStrings } from '../text';
import { isSamePatrol } from './profileFields';

// A move is an annotation of `patrol` in `fieldVersions`, so it travels and is undone with that field.
// Its key has the date and the former patrol, and its value is the version of the move.

const MOVE_KEY_PATTERN = /^patrol:left:(\d{4}-\d\d-\d\d):(.*)$/s;

export interface PatrolMove {
  movedOn: CalendarDate;
  formerPatrol: string | null;
  version: string;
}

/** Oldest first. */
export const listPatrolMoves = memoizeByReference((scout: Scout): readonly PatrolMove[] =>
  Object.entries(scout.fieldVersions ?? {})
    .flatMap(([key, version]) => {
      const [, movedOn, formerPatrol] = MOVE_KEY_PATTERN.exec(key) ?? [];
      return movedOn && version ? { movedOn, formerPatrol: formerPatrol || null, version } : [];
    })
    .sort((first, second) => compareStrings(first.version, second.version)),
);

/** Of two moves from one patrol on one date, keeps the first. */
function setPatrolMoves(scout: Scout, moves: readonly PatrolMove[]): Scout {
  const fieldVersions = Object.fromEntries(
    Object.entries(scout.fieldVersions ?? {}).filter(([key]) => !MOVE_KEY_PATTERN.test(key)),
  );
  for (const { movedOn, formerPatrol, version } of moves)
    fieldVersions[`patrol:left:${movedOn}:${formerPatrol ?? ''}`] ??= version;
  return { ...scout, fieldVersions };
}

/** Returns `scout`, an edit of `previous`, with the moves of `previous` and any change of patrol. */
export function addPatrolMove(scout: Scout, previous: Scout, now: string): Scout {
  if (isSamePatrol(scout.patrol, previous.patrol)) return scout;
  const move = {
    movedOn: toCalendarDate(new Date(now)),
    formerPatrol: previous.patrol,
    version: getFieldVersion(scout, 'patrol'),
  };
  return setPatrolMoves(scout, [...listPatrolMoves(previous), move]);
}

/** The result is only just newer than `scout`, so that a move on another phone wins over it. */
export function renameFormerPatrol(scout: Scout, patrol: string, newName: string): Scout {
  const moves = listPatrolMoves(scout);
  const isRenamed = ({ formerPatrol }: PatrolMove) => isSamePatrol(formerPatrol, patrol);
  if (!moves.some(isRenamed)) return scout;
  const source = setPatrolMoves(
    scout,
    moves.map((move) => (isRenamed(move) ? { ...move, formerPatrol: newName } : move)),
  );
  const version = getFieldVersion(scout, 'patrol');
  return copyField('scouts', scout, source, 'patrol', getNextVersion(version, version));
}
