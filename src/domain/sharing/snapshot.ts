import { z } from 'zod';
import { memoizeByReference } from '../memoize';
import { excludeDeleted } from '../records/edits';
import { FIELD_SCHEMAS, MAX_NAME_LENGTH } from '../records/fieldSchemas';
import type { ScoutRecords, Troop } from '../records/troop';
import { THEME_PREFERENCES, type RecordSet } from '../records/types';
import { getFullRoster } from '../scouts/roster';

export const SNAPSHOT_FORMAT = 'trailmark';
/** Increment for a new field or collection: an older app would drop it and forward the rest. */
export const SNAPSHOT_FORMAT_VERSION = 2;

export const snapshotHeaderSchema = z.object({
  format: z.literal(SNAPSHOT_FORMAT),
  formatVersion: z.int().min(1),
  createdAt: FIELD_SCHEMAS.instant,
  troopName: z.string().max(MAX_NAME_LENGTH),
  /** Absent in format 1. */
  senderName: z.string().max(MAX_NAME_LENGTH).default(''),
  /** Null unless the snapshot is a backup. */
  backupSettings: z.object({ themePreference: z.enum(THEME_PREFERENCES) }).nullable(),
});

export type Snapshot = z.infer<typeof snapshotHeaderSchema> & RecordSet;

export interface SnapshotCounts {
  scoutCount: number;
  requirementCount: number;
  badgeCount: number;
}

/** Excludes tombstones, as the relay's preview does. */
export function countSnapshotRecords(records: RecordSet): SnapshotCounts {
  return {
    scoutCount: excludeDeleted(records.scouts).length,
    requirementCount: excludeDeleted(records.requirementCompletions).length,
    badgeCount: excludeDeleted(records.badgesEarned).length,
  };
}

const countScoutRecords = memoizeByReference((records: ScoutRecords) =>
  countSnapshotRecords({ ...records, scouts: [records.scout], activities: [] }),
);

/** Returns the counts of a snapshot of `troop` without building that snapshot. */
export function countTroopRecords(troop: Troop): SnapshotCounts {
  const scoutCounts = getFullRoster(troop).map(countScoutRecords);
  const sumCounts = (name: keyof SnapshotCounts) =>
    scoutCounts.reduce((sum, counts) => sum + counts[name], 0);
  return {
    scoutCount: scoutCounts.length,
    requirementCount: sumCounts('requirementCount'),
    badgeCount: sumCounts('badgeCount'),
  };
}

export type SnapshotErrorReason = 'invalidContent' | 'unknownFormat' | 'newerFormat';

/** The message never quotes a record's contents. */
export class SnapshotError extends Error {
  constructor(
    readonly reason: SnapshotErrorReason,
    message: string,
  ) {
    super(message);
  }
}
