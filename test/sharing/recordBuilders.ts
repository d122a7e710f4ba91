import { randomUUID } from 'node:crypto';
import { createItemVersion, createPresentation } from '@/domain/advancement/itemRecords';
import type { ScoutRecords, Troop } from '@/domain/records/troop';
import {
  COLLECTION_NAMES,
  DEFAULT_SETTINGS,
  type Activity,
  type Attendance,
  type BadgeStart,
  type PositionTerm,
  type VersionedRecord,
} from '@/domain/records/types';
import { createSnapshot, selectSnapshotRecords } from '@/domain/sharing/createSnapshot';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { compareStrings } from '@/domain/text';
import { buildScout, buildTroop, NOW, TODAY, type ScoutOptions } from '../builders';

/** A higher `index` gives a higher id. */
export function buildId(index: number): string {
  return `00000000-0000-4000-8000-${index.toString(16).padStart(12, '0')}`;
}

export function buildActivity(fields: Partial<Activity> = {}): Activity {
  return {
    id: randomUUID(),
    updatedAt: NOW,
    deleted: false,
    name: 'Pine Lake campout',
    occurredOn: TODAY,
    isOutdoor: true,
    nightCount: 2,
    serviceHours: 1.5,
    isConservation: false,
    ...fields,
  };
}

export function buildAttendance(
  { scout, attendances }: ScoutRecords,
  activityId: string,
  now = NOW,
): Attendance {
  const previous = attendances.find((row) => row.activityId === activityId);
  return { ...createItemVersion(scout.id, 'attendance', activityId, previous, now), activityId };
}

export function buildBadgeStart(
  { scout, badgeStarts }: ScoutRecords,
  badgeId: string,
  now = NOW,
): BadgeStart {
  const previous = badgeStarts.find((row) => row.badgeId === badgeId);
  const version = createItemVersion(scout.id, 'badge_start', badgeId, previous, now);
  return { ...version, badgeId, startedOn: TODAY, counselorName: null, notes: null };
}

export function buildPositionTerm(
  scoutId: string,
  fields: Partial<PositionTerm> = {},
): PositionTerm {
  const version = { id: randomUUID(), updatedAt: NOW, deleted: false };
  return { ...version, scoutId, positionId: 'scribe', startedOn: TODAY, endedOn: null, ...fields };
}

/** Returns a scout with one record in every collection. */
export function buildCompleteScout(activityId: string, options: ScoutOptions = {}): ScoutRecords {
  const records = buildScout({
    requirements: { 'scout.1a': TODAY },
    badges: { cooking: TODAY },
    ...options,
  });
  return {
    ...records,
    badgeStarts: [buildBadgeStart(records, 'hiking')],
    presentations: [
      createPresentation(
        records,
        { awardType: 'badge', awardId: 'cooking', presentedOn: TODAY },
        NOW,
      ),
    ],
    attendances: [buildAttendance(records, activityId)],
    positionTerms: [buildPositionTerm(records.scout.id)],
  };
}

export function buildSnapshot(
  scouts: readonly ScoutRecords[],
  activities?: readonly Activity[],
): Snapshot {
  return createSnapshot(buildTroop(scouts, activities), DEFAULT_SETTINGS, { type: 'troop' }, NOW);
}

/** Returns every record that a share of the whole troop holds, in a fixed order. */
export function listSharedRecords(troop: Troop): VersionedRecord[] {
  const records = selectSnapshotRecords(troop, { type: 'troop' });
  return COLLECTION_NAMES.flatMap((name) =>
    [...records[name]].sort((first, second) => compareStrings(first.id, second.id)),
  );
}
