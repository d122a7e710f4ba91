import type { RankCode } from '@/catalogue';
import type { CalendarDate } from '../dates';
import type { Activity, BadgeStart, PositionTerm, Scout } from '../records/types';
import type { ScoutName } from '../scouts/names';
import type { Layout } from './columns/layout';
import type { SkipReason } from './errors';
import type { DateOrder } from './parsing/dateFormats';

export type ScoutProfile = Pick<
  Scout,
  | 'firstName'
  | 'lastName'
  | 'nickname'
  | 'birthDate'
  | 'joinDate'
  | 'patrol'
  | 'memberId'
  | 'familyEmails'
>;

export interface ImportedItem {
  type: 'rank' | 'requirement' | 'badge' | 'badgeRequirement' | 'palm';
  /** A rank code, a requirement id, a badge id or the ordinal of a Palm. */
  id: string;
  /** The number of a badge requirement, as the file writes it. */
  number?: string;
  /** The year that follows a badge's name, as in "Chess (2026)". */
  versionYear?: number;
}

interface DatedEntry {
  rowNumber: number;
  date: CalendarDate;
}

export interface CompletionEntry extends DatedEntry {
  item: ImportedItem;
  versionYear: number | null;
  isApproved: boolean;
  approverName: string | null;
  /** True for an undated requirement of the app's own export. `date` is then the day of the import. */
  isDateUnknown?: boolean;
  isPresented: boolean;
  presentedOn: CalendarDate | null;
}

export interface BadgeStartEntry extends Pick<BadgeStart, 'badgeId' | 'counselorName' | 'notes'> {
  rowNumber: number;
  date: CalendarDate | null;
  versionYear: number | null;
}

export type AttendanceEntry = DatedEntry &
  Pick<Activity, 'name' | 'isOutdoor' | 'isConservation' | 'nightCount' | 'serviceHours'>;

/** `date` is the start of the term. */
export type TermEntry = DatedEntry & Pick<PositionTerm, 'positionId' | 'endedOn'>;

/** What the rows of a file say about one scout. */
interface ScoutEntries {
  /** A rank that the scout holds since an unknown date. */
  currentRankCode: RankCode | null;
  completions: CompletionEntry[];
  badgeStarts: BadgeStartEntry[];
  attendances: AttendanceEntry[];
  terms: TermEntry[];
}

/** Why a name is left out unless the user includes it. */
export type ExclusionReason = 'adult' | 'inactive' | 'notName' | 'ambiguousName';

export interface ImportedScout extends ScoutEntries {
  /** The first row that names the scout. It identifies the scout within the file. */
  rowNumber: number;
  /** Set only by the app's own CSV export. */
  scoutId: string | null;
  profile: ScoutProfile;
  /** The ways to split a full name such as Mary Jo Fern. Empty when there is only one. */
  nameSplits: readonly ScoutName[];
  exclusionReason: ExclusionReason | null;
}

export interface SkippedRow {
  /** As a spreadsheet numbers it: the first row of the file is 1. */
  rowNumber: number;
  reason: SkipReason;
  /** Undefined when the row names no scout. */
  scoutName?: string;
  /** The text that caused the skip, or an empty string. */
  value: string;
  /** Set when only this cell was skipped, and the rest of the row was read. */
  columnIndex?: number;
}

/** Who wrote a file. Only Scoutbook's own export proves that an award was reported. */
export type FileOrigin = 'scoutbook' | 'camp' | 'spreadsheet';

/** The contents of a table, independent of the stored troop. */
export interface ImportFile {
  layout: Layout;
  /** Null when no date of the file depends on the order of day and month. */
  dateOrder: DateOrder | null;
  hasRowPerScout: boolean;
  /** One item for each distinct combination of name, birth date and ids. */
  scouts: readonly ImportedScout[];
  skippedRows: readonly SkippedRow[];
  /** Dated rows of other programs, of other awards and of mere membership. */
  untrackedRowCount: number;
}

/**
 * Awaited between units of work with the completed fraction, from 0 to 1. The caller can yield to
 * the event loop in it, and cancels the work by rejecting.
 */
export type ProgressCallback = (fraction: number) => Promise<void>;
