import { COLLECTIONS, type TroopRecord } from '../records/collections';
import { getFieldValue } from '../records/fields';
import type { Troop } from '../records/troop';
import type { Activity } from '../records/types';
import { getFieldVersion, NO_VERSION, omitFields } from '../records/versions';

/** A name cannot be empty. This one equals no trimmed name, and loses a tie with any. */
const REDACTED_NAME = ' ';

/** A redacted activity corrects the receiver's copy, and is never added. */
export function isRedactedActivity(row: TroopRecord): boolean {
  return getFieldValue(row, 'name') === REDACTED_NAME;
}

function redactActivity(activity: Activity): Activity {
  const row = omitFields('activities', { ...activity, originals: null }, ['name', 'patrol']);
  return { ...row, name: REDACTED_NAME, fieldVersions: { ...row.fieldVersions, name: null } };
}

/** True for a meeting that was merged into another, and an activity whose kind or audience was edited. */
function mayHaveBeenTroopMeeting(activity: Activity): boolean {
  if (activity.isMeeting && activity.mergedIntoId !== null) return true;
  const [firstVersion = NO_VERSION] = COLLECTIONS.activities.versionedFields
    .map((fieldName) => getFieldVersion(activity, fieldName))
    .filter((version) => version !== NO_VERSION)
    .sort();
  return ['isMeeting', 'isTroopWide'].some(
    (name) => getFieldVersion(activity, name) > firstVersion,
  );
}

/** Follows `mergedIntoId` from `activity`. The last element is the canonical activity. */
function listMergeChain(activityById: Troop['activityById'], activity: Activity): Activity[] {
  const target = activityById.get(activity.mergedIntoId ?? '');
  return target ? [activity, ...listMergeChain(activityById, target)] : [activity];
}

/**
 * Returns the activities for a share of chosen scouts: those of `attendedIds` and the troop's meetings,
 * with their duplicates. Any other that the receiver may hold as a troop meeting is redacted.
 */
export function listSharedActivities(
  activityById: Troop['activityById'],
  attendedIds: ReadonlySet<string>,
): Activity[] {
  const sharedById = new Map<string, Activity>();
  for (const activity of activityById.values()) {
    const chain = listMergeChain(activityById, activity);
    const { id, isMeeting, isTroopWide } = chain.at(-1) ?? activity;
    const isRelevant = attendedIds.has(id) || (isMeeting && isTroopWide);
    if (!isRelevant && !mayHaveBeenTroopMeeting(activity)) continue;
    for (const row of chain) sharedById.set(row.id, isRelevant ? row : redactActivity(row));
  }
  return [...sharedById.values()];
}
