import type { CollectionName, TroopRecord } from '../records/collections';
import type { Changes, Settings, WriteSummary } from '../records/types';
import { addMilliseconds } from '../records/versions';

export const HISTORY_DAY_COUNT = 90;

/** Returns the earliest `createdAt` that History retains. */
export function getMinHistoryInstant(now: string): string {
  return addMilliseconds(now, -HISTORY_DAY_COUNT * 24 * 60 * 60 * 1000);
}

/** One write. History stays on this phone: no snapshot includes it. */
export interface HistoryEntry {
  /** Increases with each write. */
  id: number;
  createdAt: string;
  summary: WriteSummary;
  /** The scouts whose visible records the write changed. */
  scoutIds: readonly string[];
  /** True once a snapshot was made after the write, so that another phone may hold its records. */
  isExported: boolean;
  status: 'applied' | 'partlyUndone' | 'undone';
}

/** The records and fields that the part of a write that is not yet undone has changed. */
export interface WriteSet {
  createdIds: Partial<Record<CollectionName, readonly string[]>>;
  /** The versioned fields whose values changed, for each replaced row that has any. */
  changedFieldsById: Record<string, readonly string[]>;
}

/** What is needed to reverse the part of a write that is not yet undone. */
export interface Reversal extends WriteSet {
  /** The scouts that own the rows below. */
  scoutIds: readonly string[];
  replacedRows: Changes;
  /** The rows that left a scout or an activity with a separated duplicate. */
  removedRows?: Changes;
  /** The originals that the write gave each record that has or had any, by the record's id. */
  writtenOriginals?: Partial<Record<CollectionName, Record<string, readonly TroopRecord[]>>>;
  /** The stored rows of duplicates that became originals in the write. */
  movedOriginals?: Changes;
  addedDecisionKeys: readonly string[];
  settings: { previous: Settings; written: Partial<Settings> } | null;
}
