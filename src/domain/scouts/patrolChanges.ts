import { z } from 'zod';
import { listActivities } from '../activities/attendance';
import { createRequiredTextSchema } from '../formFields';
import { listOriginals, setOriginals } from '../reconciliation/originals';
import { reviseRecord } from '../records/edits';
import { MAX_NAME_LENGTH } from '../records/fieldSchemas';
import type { Troop } from '../records/troop';
import type { Scout, WritePlan } from '../records/types';
import { renameFormerPatrol } from './patrolMoves';
import { getPatrolKey, isSamePatrol, removePatrolSuffix } from './profileFields';
import { filterByPatrol, getActiveRoster, getFullRoster, listPatrols } from './roster';
import { planScoutUpdates } from './scoutChanges';

export const patrolFormSchema = z.object({
  patrol: createRequiredTextSchema(MAX_NAME_LENGTH).transform(removePatrolSuffix),
});

/** Returns the troop's spelling of `patrol`, or undefined when no active scout is in it. */
export function findPatrol(troop: Troop, patrol: string): string | undefined {
  return listPatrols(getActiveRoster(troop)).find(
    (candidate) => getPatrolKey(candidate) === getPatrolKey(patrol),
  );
}

/** Returns the other patrol that renaming `patrol` to `newName` would merge it into. */
export function findMergeTarget(troop: Troop, patrol: string, newName: string): string | undefined {
  return getPatrolKey(patrol) === getPatrolKey(newName) ? undefined : findPatrol(troop, newName);
}

/**
 * Includes the patrol's meetings, its former members' moves, and its archived members, so that
 * restoring one does not bring back the old name. A merge into another patrol moves the members.
 */
export function planPatrolRename(
  troop: Troop,
  patrol: string,
  newName: string,
  now: string,
): WritePlan {
  const roster = getFullRoster(troop);
  const mergeTarget = findMergeTarget(troop, patrol, newName);
  const fields = { patrol: mergeTarget ?? newName };
  const activities = listActivities(troop.activityById)
    .filter((activity) => isSamePatrol(activity.patrol, patrol))
    .map((activity) => reviseRecord('activities', activity, fields, now));
  if (mergeTarget) {
    const scoutIds = filterByPatrol(roster, patrol).map(({ scout }) => scout.id);
    return { changes: { ...planScoutUpdates(troop, scoutIds, fields, now).changes, activities } };
  }
  function renamePatrol(scout: Scout): Scout {
    const row = renameFormerPatrol(scout, patrol, newName);
    return isSamePatrol(scout.patrol, patrol) ? reviseRecord('scouts', row, fields, now) : row;
  }
  const scouts = roster.flatMap(({ scout }) => {
    const originals = scout.originals ? listOriginals('scouts', scout).map(renamePatrol) : [];
    const row = setOriginals('scouts', renamePatrol(scout), originals);
    return row === scout ? [] : row;
  });
  return { changes: { scouts, activities } };
}
