import type { z } from 'zod';
import type { RECORD_SCHEMAS } from './schemas';

/** Collections whose records have a `scoutId`. */
export const SCOUT_COLLECTION_NAMES = [
  'requirementCompletions',
  'badgesEarned',
  'badgeStarts',
  'presentations',
  'attendances',
  'positionTerms',
] as const;

export const COLLECTION_NAMES = ['scouts', 'activities', ...SCOUT_COLLECTION_NAMES] as const;

export type ScoutCollectionName = (typeof SCOUT_COLLECTION_NAMES)[number];
export type CollectionName = (typeof COLLECTION_NAMES)[number];
export type RecordOf<Name extends CollectionName> = z.infer<(typeof RECORD_SCHEMAS)[Name]>;

export type Scout = RecordOf<'scouts'>;
export type Activity = RecordOf<'activities'>;
export type RequirementCompletion = RecordOf<'requirementCompletions'>;
export type BadgeEarned = RecordOf<'badgesEarned'>;
export type BadgeStart = RecordOf<'badgeStarts'>;
export type Presentation = RecordOf<'presentations'>;
export type Attendance = RecordOf<'attendances'>;
export type PositionTerm = RecordOf<'positionTerms'>;

export interface VersionedRecord {
  id: string;
  /** A UTC instant in ISO format, with milliseconds. */
  updatedAt: string;
  deleted: boolean;
}

export type RecordSet = { [Name in CollectionName]: readonly RecordOf<Name>[] };

/** Complete records to insert, or to replace by id. */
export type Changes = Partial<RecordSet>;

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export interface Settings {
  troopName: string;
  themePreference: ThemePreference;
  lastExportAt: string | null;
  lastBackupAt: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  troopName: '',
  themePreference: 'system',
  lastExportAt: null,
  lastBackupAt: null,
};

/** The impure inputs of a write, passed as a parameter so that planning stays pure. */
export interface WriteContext {
  /** The current UTC instant, in the format of `updatedAt`. */
  now: string;
  createId: () => string;
}

/** The contents of one transaction. A planner may add result fields, such as counts. */
export interface WritePlan {
  changes: Changes;
  settings?: Partial<Settings>;
}
