import { z } from 'zod';
import { listActivities } from '../activities/attendance';
import { createRequiredTextSchema } from '../formFields';
import { reviseRecord } from '../records/edits';
import { MAX_NAME_LENGTH } from '../records/fieldSchemas';
import type { Troop } from '../records/troop';
import type { WritePlan } from '../records/types';
import { getPatrolKey, removePatrolSuffix } from './profileFields';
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

/** Includes the patrol's meetings, and its archived members, so that restoring one does not bring back the old name. */
export function planPatrolRename(
  troop: Troop,
  patrol: string,
  newName: string,
  now: string,
): WritePlan {
  const scoutIds = filterByPatrol(getFullRoster(troop), patrol).map(({ scout }) => scout.id);
  const fields = { patrol: findMergeTarget(troop, patrol, newName) ?? newName };
  const activities = listActivities(troop.activityById)
    .filter((activity) => activity.patrol && getPatrolKey(activity.patrol) === getPatrolKey(patrol))
    .map((activity) => reviseRecord('activities', activity, fields, now));
  return { changes: { ...planScoutUpdates(troop, scoutIds, fields, now).changes, activities } };
}
