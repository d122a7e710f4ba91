// A file may still list separately two scouts who are merged here. Its rows then name their originals.
import {
  getDisplayedOriginId,
  getOriginKey,
  listOriginals,
  setOriginals,
  setRootIds,
} from '../../reconciliation/originals';
import { compareIdentities } from '../../reconciliation/scoutIdentity';
import type { CollectionName, TroopRecord } from '../../records/collections';
import { listChangedFields } from '../../records/fields';
import { mapScoutRecords, type ScoutRecords } from '../../records/troop';
import type { Scout } from '../../records/types';
import { normalizeMemberId } from '../../scouts/profileFields';
import type { ImportedScout } from '../types';

/** Returns the id of the duplicate of `scout` whom `imported` describes. */
export function findOriginId(scout: Scout, { scoutId, profile }: ImportedScout): string {
  if (!scout.originals) return scout.id;
  const originals = listOriginals('scouts', scout);
  const displayedId = getDisplayedOriginId('scouts', scout);
  const candidates = [...originals.filter(({ id }) => id === displayedId), ...originals];
  const origin =
    candidates.find(({ id }) => id === scoutId && id !== scout.id) ??
    candidates.find(({ memberId }) => normalizeMemberId(memberId ?? '') === profile.memberId) ??
    candidates.find((each) => compareIdentities(each, profile) === 'same') ??
    candidates.find((each) => compareIdentities(each, profile) === 'probable');
  return origin?.id ?? displayedId;
}

/** Returns the records that the duplicate `originId` of `records.scout` would have on its own. */
export function selectOriginals(records: ScoutRecords, originId: string): ScoutRecords {
  const scout = listOriginals('scouts', records.scout).find(({ id }) => id === originId);
  return mapScoutRecords(scout ?? records.scout, (name) =>
    records[name]
      .flatMap((row) => listOriginals(name, row))
      .filter(({ scoutId }) => scoutId === originId),
  );
}

const indexRows = (name: CollectionName, rows: readonly TroopRecord[]) =>
  new Map(rows.map((row) => [getOriginKey(name, row), row]));

/**
 * Gives each row of `records` its counterpart in `ownRecords` as its original. `exportedRecords` are
 * the stored records when the file is this app's export of the merged scout, and so repeats them.
 */
export function addOriginals(
  records: ScoutRecords,
  ownRecords: ScoutRecords,
  exportedRecords: ScoutRecords | undefined,
): ScoutRecords {
  const scout = setOriginals('scouts', records.scout, [ownRecords.scout]);
  return mapScoutRecords(scout, (name) => {
    const ownByKey = indexRows(name, ownRecords[name]);
    const exportedByKey = indexRows(name, exportedRecords?.[name] ?? []);
    return records[name].map((row) => {
      const exportedRow = exportedByKey.get(getOriginKey(name, row));
      if (exportedRow && listChangedFields(name, exportedRow, row).length === 0)
        return { ...row, originals: exportedRow.originals };
      const ownRow = setRootIds(name, { ...row, originals: null }, { scouts: ownRecords.scout.id });
      const original = ownByKey.get(getOriginKey(name, ownRow)) ?? ownRow;
      return setOriginals(name, row, listOriginals(name, original));
    });
  });
}
