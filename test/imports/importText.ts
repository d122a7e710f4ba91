import { listUnreadColumns } from '@/domain/imports/columns/layout';
import {
  DEFAULT_IMPORT_OPTIONS,
  previewImport,
  type ImportOptions,
} from '@/domain/imports/previewImport';
import { readImportFile } from '@/domain/imports/readTable';
import { createCsvTables } from '@/domain/imports/tables/csvTable';
import type { ImportFile } from '@/domain/imports/types';
import { planReconciliation } from '@/domain/reconciliation/planReconciliation';
import { excludeDeleted } from '@/domain/records/edits';
import { applyChanges, EMPTY_TROOP, type ScoutRecords, type Troop } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { NOW, TODAY } from '../builders';
import { joinLines, readFixture } from './csvText';

type TestOptions = Partial<ImportOptions> & { now?: string };

/** Imports `file` with the review's defaults, and returns the resulting troop with the intermediate results. */
export function importFile(
  file: ImportFile,
  troop = EMPTY_TROOP,
  { now = NOW, ...options }: TestOptions = {},
) {
  const request = {
    file,
    fileName: 'troop.csv',
    options: { ...DEFAULT_IMPORT_OPTIONS, ...options },
  };
  const preview = previewImport(troop, request, { now, today: TODAY });
  const { changes } = planReconciliation(preview.comparison);
  return {
    preview,
    differences: preview.comparison.listedDifferences,
    skippedRows: preview.skippedRows,
    unreadHeadings: listUnreadColumns(file.layout).map(({ heading }) => heading),
    changes,
    troop: applyChanges(troop, changes),
  };
}

export async function importText(text: string, troop?: Troop, options?: TestOptions) {
  return importFile(await readImportFile(createCsvTables(text), TODAY), troop, options);
}

export function importLines(...lines: string[]) {
  return importText(joinLines(...lines));
}

export function importFixture(name: string, troop?: Troop, options?: TestOptions) {
  return importText(readFixture(name), troop, options);
}

export function getScoutByFirstName(troop: Troop, firstName: string): ScoutRecords {
  const records = getFullRoster(troop).find(({ scout }) => scout.firstName === firstName);
  if (!records) throw new Error(`troop has no scout with firstName "${firstName}".`);
  return records;
}

export function getOnlyScout(troop: Troop): ScoutRecords {
  const roster = getFullRoster(troop);
  if (roster.length !== 1 || !roster[0])
    throw new Error(`troop has ${roster.length} scouts, not 1.`);
  return roster[0];
}

export function listScouts(troop: Troop) {
  return getFullRoster(troop).map(({ scout }) => scout);
}

export function getBadgeDates({ badgesEarned }: ScoutRecords) {
  return Object.fromEntries(excludeDeleted(badgesEarned).map((row) => [row.badgeId, row.earnedOn]));
}

export function getRequirementDates({ requirementCompletions }: ScoutRecords) {
  return Object.fromEntries(
    excludeDeleted(requirementCompletions).map((row) => [row.requirementId, row.completedOn]),
  );
}

/** Returns each scout's id, name and completion dates, for comparing two troops. */
export function listCompletions(troop: Troop) {
  return getFullRoster(troop).map((records) => {
    const { id, firstName, lastName } = records.scout;
    return { id, firstName, lastName, ...getRequirementDates(records), ...getBadgeDates(records) };
  });
}
