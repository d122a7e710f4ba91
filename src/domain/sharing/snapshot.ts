import { z } from 'zod';
import { MAX_NAME_LENGTH, RECORD_SCHEMAS } from '../records/schemas';
import { THEME_PREFERENCES, type RecordSet } from '../records/types';
import { excludeDeleted } from '../records/versions';

export const SNAPSHOT_FORMAT = 'trailmark';

/** Increment for a new field or collection: an older app would drop it and forward the rest. */
export const SNAPSHOT_FORMAT_VERSION = 1;

export const snapshotSchema = z.object({
  format: z.literal(SNAPSHOT_FORMAT),
  formatVersion: z.literal(SNAPSHOT_FORMAT_VERSION),
  createdAt: z.iso.datetime(),
  troopName: z.string().max(MAX_NAME_LENGTH),
  /** Null unless the snapshot is a backup. */
  backupSettings: z.object({ themePreference: z.enum(THEME_PREFERENCES) }).nullable(),
  scouts: z.array(RECORD_SCHEMAS.scouts),
  activities: z.array(RECORD_SCHEMAS.activities),
  requirementCompletions: z.array(RECORD_SCHEMAS.requirementCompletions),
  badgesEarned: z.array(RECORD_SCHEMAS.badgesEarned),
  badgeStarts: z.array(RECORD_SCHEMAS.badgeStarts),
  presentations: z.array(RECORD_SCHEMAS.presentations),
  attendances: z.array(RECORD_SCHEMAS.attendances),
  positionTerms: z.array(RECORD_SCHEMAS.positionTerms),
}) satisfies z.ZodType<RecordSet>;

export type Snapshot = z.infer<typeof snapshotSchema>;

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

export type SnapshotErrorReason = 'damaged' | 'foreign' | 'newerFormat';

/** The message never quotes a record's contents. */
export class SnapshotError extends Error {
  constructor(
    readonly reason: SnapshotErrorReason,
    message: string,
  ) {
    super(message);
  }
}
