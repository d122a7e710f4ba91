import { ImportRowError } from '../errors';
import type { ImportedScout, ScoutProfile } from '../types';
import { readText } from './cells';
import type { ColumnIndexes } from './columns';
import type { CsvRow } from './csvRows';
import type { DateReader } from './dateReader';
import type { ScoutCollector } from './scoutCollector';

export interface ReaderContext {
  columns: ColumnIndexes;
  dateReader: DateReader;
  registerScout: ScoutCollector['registerScout'];
}

/** Reads one row below the header. It throws `ImportRowError` to report the row as skipped. */
export type RowReader = (row: CsvRow, rowNumber: number) => void;

/** Returns a profile that has only a name. */
export function readNameProfile(firstNameCell: string, lastNameCell: string): ScoutProfile {
  const firstName = readText(firstNameCell);
  const lastName = readText(lastNameCell);
  if (firstName === null) throw new ImportRowError('missingName', lastNameCell);
  return { firstName, lastName, birthDate: null, joinDate: null, patrol: null, memberId: null };
}

type ScoutReader = (cells: readonly string[], rowNumber: number) => ImportedScout;

/** Calls `readScout` once for consecutive rows whose cells at `indexes` are equal. */
export function memoizeScoutReader(
  indexes: readonly (number | undefined)[],
  readScout: ScoutReader,
): ScoutReader {
  const presentIndexes = indexes.filter((index) => index !== undefined);
  let previousCells: readonly string[] = [];
  let scout: ImportedScout | undefined;
  return (cells, rowNumber) => {
    if (!scout || presentIndexes.some((index) => cells[index] !== previousCells[index])) {
      scout = readScout(cells, rowNumber);
      previousCells = cells;
    }
    return scout;
  };
}
