import { AWARD_TYPES } from '../awards/awards';
import { compareRecords } from '../reconciliation/compareRecords';
import type { Clock, Comparison } from '../reconciliation/types';
import type { Troop } from '../records/troop';
import { matchScouts, type ScoutDecision, type ScoutMatch } from './matching/matchScouts';
import { resolveScouts } from './matching/resolveScouts';
import { listMissingAwards, type MissingAwards } from './missingAwards';
import { createImportedRecords, type ResolvedScout } from './records/importSource';
import type { CompletionEntry, FileOrigin, ImportFile, ScoutProfile, SkippedRow } from './types';

/** The user's answers about a file. Those about single records belong to the review. */
export interface ImportOptions {
  includesUnapprovedRows: boolean;
  /** Keyed by `ImportedScout.rowNumber`. */
  scoutDecisions: ReadonlyMap<number, ScoutDecision>;
  /** Applies only to a file whose layout does not show its origin. */
  origin: FileOrigin | null;
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  includesUnapprovedRows: false,
  scoutDecisions: new Map(),
  origin: null,
};

export interface ImportPreview {
  file: ImportFile;
  matches: readonly ScoutMatch[];
  /** The ids in `comparison` of the included and answered `matches`. */
  scoutIdByRowNumber: ReadonlyMap<number, string>;
  comparison: Comparison;
  /** In row order. */
  skippedRows: readonly SkippedRow[];
  unapprovedRows: readonly { profile: ScoutProfile; entry: CompletionEntry }[];
  missingAwards: readonly MissingAwards[];
  /** True when only the user can say whether Scoutbook already has the file's awards. */
  hasOriginQuestion: boolean;
}

export interface ImportRequest {
  file: ImportFile;
  fileName: string;
  options: ImportOptions;
}

function excludeUnapprovedEntries(scout: ResolvedScout): ResolvedScout {
  const completions = scout.imported.completions.filter(({ isApproved }) => isApproved);
  return { ...scout, imported: { ...scout.imported, completions } };
}

function hasAwards({ imported }: ResolvedScout): boolean {
  return imported.completions.some(({ item }) => AWARD_TYPES.some((type) => type === item.type));
}

export function listUnansweredMatches({ matches }: ImportPreview): ScoutMatch[] {
  return matches.filter(({ isIncluded, target }) => isIncluded && target === null);
}

/** Matches the scouts of a file with those of `troop`, and compares their records for the review. */
export function previewImport(
  troop: Troop,
  { file, fileName, options }: ImportRequest,
  clock: Clock,
): ImportPreview {
  const { columns, origin: detectedOrigin } = file.layout;
  const origin = detectedOrigin ?? options.origin;
  const matches = matchScouts(troop, file, options.scoutDecisions);
  const memberIdIndex = columns.find(({ role }) => role === 'memberId')?.index;
  const { scouts, scoutIdByRowNumber, skippedRows } = resolveScouts(troop, matches, memberIdIndex);
  const includedScouts = options.includesUnapprovedRows
    ? scouts
    : scouts.map(excludeUnapprovedEntries);
  const records = createImportedRecords(troop, includedScouts, origin, clock);
  return {
    file,
    matches,
    scoutIdByRowNumber,
    comparison: compareRecords(troop, { type: 'import', name: fileName, records }, clock),
    skippedRows: [...file.skippedRows, ...skippedRows].sort(
      (first, second) => first.rowNumber - second.rowNumber,
    ),
    unapprovedRows: scouts.flatMap(({ imported: { profile, completions } }) =>
      completions.filter(({ isApproved }) => !isApproved).map((entry) => ({ profile, entry })),
    ),
    missingAwards: origin === 'scoutbook' ? listMissingAwards(scouts) : [],
    hasOriginQuestion: detectedOrigin === null && includedScouts.some(hasAwards),
  };
}
