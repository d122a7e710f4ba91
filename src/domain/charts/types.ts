import type { EditionYear, RankCode } from '@/catalogue';
import type { CalendarDate } from '../dates';
import type { CompletionWarning } from '../eligibility/completionWarnings';
import type { ScoutRecords } from '../records/troop';
import type { WritePlan } from '../records/types';
import type { Roster } from '../scouts/roster';

export interface BadgeChartSubject {
  type: 'badge';
  badgeId: string;
  editionYear: EditionYear;
}

export type ChartSubject = { type: 'rank'; rankCode: RankCode } | BadgeChartSubject;

export interface ChartColumn {
  id: string;
  number: string;
  label: string;
}

/** `unneeded`: a parent is already met, or the scout's edition lacks the requirement. */
export type CellStatus = 'completed' | 'open' | 'unneeded';

export interface ChartRow {
  /** One for each column. */
  statuses: readonly CellStatus[];
  completedCount: number;
  totalCount: number;
  /** True when the scout's completions of this rank are hidden. */
  isHidden: boolean;
  /** The scout's edition, when it is not the chart's. */
  otherEditionYear: EditionYear | null;
}

/** The columns to complete for one scout. */
export interface RowSelection {
  records: ScoutRecords;
  columns: readonly ChartColumn[];
}

/** A table of scouts by the requirements of one rank or badge. */
export interface Chart {
  subject: ChartSubject;
  columns: readonly ChartColumn[];
  /** Returns the scouts of `roster` that have a row, in display order. */
  listScouts: (roster: Roster) => Roster;
  getRow: (records: ScoutRecords) => ChartRow;
  listWarnings: (selection: RowSelection, date: CalendarDate) => CompletionWarning[];
  planCompletions: (
    selections: readonly RowSelection[],
    date: CalendarDate,
    now: string,
  ) => WritePlan;
}
