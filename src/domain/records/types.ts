import type { z } from 'zod';
import type { RankCode } from '@/catalogue';
import type { CalendarDate } from '../dates';
import type {
  CollectionName,
  loggedDateSchema,
  RecordOf,
  ScoutCollectionName,
  TroopRecord,
  versionedRecordSchema,
} from './collections';

export type VersionedRecord = z.infer<typeof versionedRecordSchema>;
export type LoggedDate = z.infer<typeof loggedDateSchema>;
export type ScoutOwnedRecord = RecordOf<ScoutCollectionName>;
export type Scout = RecordOf<'scouts'>;
export type Activity = RecordOf<'activities'>;
export type RequirementCompletion = RecordOf<'requirementCompletions'>;
export type BadgeEarned = RecordOf<'badgesEarned'>;
export type BadgeStart = RecordOf<'badgeStarts'>;
export type AwardStep = RecordOf<'awardSteps'>;
export type Attendance = RecordOf<'attendances'>;
export type PositionTerm = RecordOf<'positionTerms'>;

export type RecordSet = { [Name in CollectionName]: readonly RecordOf<Name>[] };

/** Complete records to insert, or to replace by id. */
export type Changes = Partial<RecordSet>;

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export type FamilyEmailStatus = 'opened' | 'skipped';

export interface FamilyEmailProgress {
  startedOn: CalendarDate;
  statusByFamilyKey: Readonly<Record<string, FamilyEmailStatus>>;
}

export interface Settings {
  troopName: string;
  /** Stored with this phone's completions and snapshots, unless it is empty. */
  userName: string;
  themePreference: ThemePreference;
  lastExportAt: string | null;
  lastBackupAt: string | null;
  lastReceivedAt: string | null;
  familyEmailProgress: FamilyEmailProgress | null;
}

export const DEFAULT_SETTINGS: Settings = {
  troopName: '',
  userName: '',
  themePreference: 'system',
  lastExportAt: null,
  lastBackupAt: null,
  lastReceivedAt: null,
  familyEmailProgress: null,
};

/** The impure inputs of a write, passed as a parameter so that planning stays pure. */
export interface WriteContext {
  /** The current UTC instant, in the format of `updatedAt`. */
  now: string;
  createId: () => string;
}

/** Where records that meet the stored ones come from. */
export type SourceType = 'share' | 'backup' | 'import' | 'duplicate';

export const WRITE_OPERATIONS = ['add', 'change', 'remove'] as const;

export type WriteOperation = (typeof WRITE_OPERATIONS)[number];

/** Describes a write in History. */
export type WriteSummary =
  | {
      type: 'records';
      operation: WriteOperation;
      collectionName: CollectionName;
      /** One written row for each distinct item. */
      rows: readonly TroopRecord[];
      changedFields: readonly string[];
    }
  | { type: 'rank'; operation: WriteOperation; rankCode: RankCode }
  | { type: 'dismissal'; collectionName: CollectionName; rows: readonly TroopRecord[] }
  | {
      type: 'reconciliation';
      sourceType: SourceType;
      sourceName: string;
      counts: Record<WriteOperation, number>;
    };

/** The contents of one transaction. A planner may add result fields, such as counts. */
export interface WritePlan {
  changes: Changes;
  /** Stored records to erase without a tombstone. */
  removals?: Changes;
  settings?: Partial<Settings>;
  /** Additions to and removals from `Troop.decisionKeys`. */
  addedDecisionKeys?: readonly string[];
  removedDecisionKeys?: readonly string[];
  /** Defaults to a summary of type `records`, derived from `changes`. */
  summary?: WriteSummary;
}
