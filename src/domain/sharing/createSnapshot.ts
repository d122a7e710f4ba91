import type { ScoutRecords, Troop } from '../records/troop';
import type { Activity, Attendance, Settings } from '../records/types';
import { excludeDeleted } from '../records/versions';
import { resolveScout } from './recordIdentity';
import { SNAPSHOT_FORMAT, SNAPSHOT_FORMAT_VERSION, type Snapshot } from './snapshot';

export type SnapshotScope =
  { type: 'troop' } | { type: 'backup' } | { type: 'scouts'; scoutIds: ReadonlySet<string> };

export function createSnapshot(
  troop: Troop,
  { troopName, themePreference }: Settings,
  scope: SnapshotScope,
  now: string,
): Snapshot {
  return {
    format: SNAPSHOT_FORMAT,
    formatVersion: SNAPSHOT_FORMAT_VERSION,
    createdAt: now,
    troopName,
    backupSettings: scope.type === 'backup' ? { themePreference } : null,
    ...selectSnapshotRecords(troop, scope),
  };
}

/** A deleted scout contributes its tombstone and none of its records. */
export function selectSnapshotRecords(troop: Troop, scope: SnapshotScope) {
  const includedScouts = listIncludedScouts(troop, scope);
  const owners = includedScouts.filter(({ scout }) => !scout.deleted);
  const attendances = owners.flatMap((records) => records.attendances);
  const activities = [...troop.activityById.values()];
  return {
    scouts: includedScouts.map(({ scout }) => scout),
    activities: scope.type === 'scouts' ? filterByAttendance(activities, attendances) : activities,
    requirementCompletions: owners.flatMap((records) => records.requirementCompletions),
    badgesEarned: owners.flatMap((records) => records.badgesEarned),
    badgeStarts: owners.flatMap((records) => records.badgeStarts),
    presentations: owners.flatMap((records) => records.presentations),
    attendances,
    positionTerms: owners.flatMap((records) => records.positionTerms),
  };
}

/** A chosen scout includes the tombstones of its duplicates, which the receiver may still hold. */
function listIncludedScouts(troop: Troop, scope: SnapshotScope): ScoutRecords[] {
  const allScouts = [...troop.recordsByScoutId.values()];
  if (scope.type !== 'scouts') return allScouts;
  return allScouts.filter(({ scout }) =>
    scope.scoutIds.has(resolveScout(troop, scout.id).scout.id),
  );
}

function filterByAttendance(activities: Activity[], attendances: Attendance[]): Activity[] {
  const attendedIds = new Set(excludeDeleted(attendances).map((row) => row.activityId));
  return activities.filter(({ id }) => attendedIds.has(id));
}
