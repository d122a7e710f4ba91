import type { Troop } from '../records/troop';
import { getFullName } from '../scouts/names';
import { compareRecords, type RecordComparison } from './compareRecords';
import { matchScouts, type ScoutMatch } from './matchScouts';
import {
  fillBlankFields,
  listAmbiguousRows,
  listFillableFields,
  type OptionalField,
} from './profiles';
import { resolveRecords, type RecordDrafts } from './resolveRecords';
import type { ImportedRow, ImportFile, ScoutProfile, SkippedRow } from './types';

export interface ImportOptions {
  includesUnapprovedRows: boolean;
  restoredScoutIds: readonly string[];
}

export const DEFAULT_IMPORT_OPTIONS: ImportOptions = {
  includesUnapprovedRows: false,
  restoredScoutIds: [],
};

export interface ScoutPreview extends ScoutMatch, RecordComparison {
  drafts: RecordDrafts;
  status: 'new' | 'matched' | 'restored';
  /** The scout's profile after the import. */
  profile: ScoutProfile;
  /** The blank fields of the stored scout that the file fills. */
  filledFields: readonly OptionalField[];
  unapprovedRows: readonly ImportedRow[];
  skippedRows: readonly SkippedRow[];
}

export interface ImportPreview {
  /** The troop that the file was compared with. The preview is valid for no other. */
  troop: Troop;
  scouts: readonly ScoutPreview[];
  /** Scouts of the file that are deleted in `troop`. Only the restored ones are in `scouts`. */
  deletedScouts: readonly { id: string; name: string }[];
  /** In row order. */
  skippedRows: readonly SkippedRow[];
}

function previewScout({ imported, stored }: ScoutMatch, options: ImportOptions): ScoutPreview {
  const profile = stored ? fillBlankFields(stored.scout, imported.profile) : imported.profile;
  const includedRows: ImportedRow[] = [];
  const unapprovedRows: ImportedRow[] = [];
  const skippedRows: SkippedRow[] = [];
  for (const row of imported.rows) {
    if (profile.birthDate !== null && row.date < profile.birthDate) {
      skippedRows.push({ rowNumber: row.rowNumber, reason: 'beforeBirthDate', value: row.date });
      continue;
    }
    if (!row.isApproved) unapprovedRows.push(row);
    if (row.isApproved || options.includesUnapprovedRows) includedRows.push(row);
  }

  const drafts = resolveRecords(includedRows);
  const storedStatus = stored?.scout.deleted ? 'restored' : 'matched';
  return {
    imported,
    stored,
    status: stored ? storedStatus : 'new',
    profile,
    filledFields: stored ? listFillableFields(stored.scout, imported.profile) : [],
    unapprovedRows,
    skippedRows,
    drafts: { ...drafts, badgeStarts: compareRecords(drafts, stored).additions.badgeStarts },
    ...compareRecords(drafts, stored),
  };
}

/** Computes what importing `file` into `troop` would change. */
export function previewImport(
  troop: Troop,
  file: ImportFile,
  options = DEFAULT_IMPORT_OPTIONS,
): ImportPreview {
  const { matches, ambiguousScouts } = matchScouts(troop, file.scouts);
  const scouts = matches
    .filter(
      ({ stored }) => !stored?.scout.deleted || options.restoredScoutIds.includes(stored.scout.id),
    )
    .map((match) => previewScout(match, options));
  const deletedScouts = matches.flatMap(({ imported, stored }) =>
    stored?.scout.deleted ? { id: stored.scout.id, name: getFullName(imported.profile) } : [],
  );
  const skippedRows = [
    ...file.skippedRows,
    ...ambiguousScouts.flatMap(listAmbiguousRows),
    ...scouts.flatMap((scout) => scout.skippedRows),
  ].sort((first, second) => first.rowNumber - second.rowNumber);
  return { troop, scouts, deletedScouts, skippedRows };
}
