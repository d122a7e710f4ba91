import type { CalendarDate } from '../dates';
import type { Scout } from '../records/types';
import type { SkipReason } from './errors';

export type ImportFormat = 'advancement' | 'rosterReport' | 'typedRoster' | 'completionCsv';

export type ScoutProfile = Pick<
  Scout,
  'firstName' | 'lastName' | 'birthDate' | 'joinDate' | 'patrol' | 'memberId'
>;

export interface ImportedItem {
  type: 'rank' | 'requirement' | 'badge' | 'badgeRequirement';
  /** Rank codes, requirement ids or badge ids. A requirement that was later split has several. */
  ids: readonly string[];
}

/** A dated row of a file. */
export interface ImportedRow {
  rowNumber: number;
  item: ImportedItem;
  date: CalendarDate;
  isApproved: boolean;
  /** Null unless the row has the Awarded flag. */
  presentedOn: CalendarDate | null;
}

export interface ImportedScout {
  /** The first row that names the scout. */
  rowNumber: number;
  /** Set only by the app's own CSV export. */
  scoutId: string | null;
  profile: ScoutProfile;
  rows: ImportedRow[];
}

export interface SkippedRow {
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber: number;
  reason: SkipReason;
  /** The text that caused the skip, or an empty string. */
  value: string;
}

/** The contents of a file, independent of the stored troop. */
export interface ImportFile {
  format: ImportFormat;
  scouts: readonly ImportedScout[];
  skippedRows: readonly SkippedRow[];
}

/**
 * Awaited between units of work with the completed fraction, from 0 to 1. The caller can yield to
 * the event loop in it, and cancels the work by rejecting.
 */
export type ProgressCallback = (fraction: number) => Promise<void>;
