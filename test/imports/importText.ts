import { randomUUID } from 'node:crypto';
import { getImportTotals } from '@/domain/imports/importTotals';
import { parseImportFile } from '@/domain/imports/parseImportFile';
import { planImport } from '@/domain/imports/planImport';
import {
  DEFAULT_IMPORT_OPTIONS,
  previewImport,
  type ImportOptions,
} from '@/domain/imports/previewImport';
import { excludeDeleted } from '@/domain/records/edits';
import { applyChanges, EMPTY_TROOP, type ScoutRecords, type Troop } from '@/domain/records/troop';
import { getFullRoster } from '@/domain/scouts/roster';
import { NOW, TODAY } from '../builders';

/** Runs every stage of an import, and returns the resulting troop with the intermediate results. */
export async function importText(
  text: string,
  troop = EMPTY_TROOP,
  options: Partial<ImportOptions> = {},
) {
  const file = await parseImportFile(text, TODAY);
  const preview = previewImport(troop, file, { ...DEFAULT_IMPORT_OPTIONS, ...options });
  const { changes } = planImport(preview, 'troop.csv', { now: NOW, createId: randomUUID });
  return {
    preview,
    totals: getImportTotals(preview),
    skippedRows: preview.skippedRows,
    changes,
    troop: applyChanges(troop, changes),
  };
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
