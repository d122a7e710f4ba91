import {
  assignDerivedId,
  getDisplayedOriginId,
  getOriginKey,
  getRootIds,
  listOriginals,
  mapRootIds,
  setOriginals,
  setRootIds,
} from '../reconciliation/originals';
import {
  getCollection,
  isScoutCollection,
  type CollectionName,
  type TroopRecord,
} from '../records/collections';
import { reviseRecord } from '../records/edits';
import { getFieldGroup, listChangedFieldGroups } from '../records/fields';
import { getNotes, listNoteLines } from '../records/noteLines';
import { findRoot, type Troop } from '../records/troop';
import type { Scout } from '../records/types';
import { getFieldVersion } from '../records/versions';
import { addPatrolMove } from '../scouts/patrolMoves';

/** Returns the notes of `original` with the lines that the edit from `previous` to `row` added and removed. */
function editNotes(original: TroopRecord, previous: TroopRecord, row: TroopRecord): string | null {
  if (getNotes(original) === getNotes(previous)) return getNotes(row) || null;
  const [ownLines, previousLines] = [listNoteLines(original), listNoteLines(previous)];
  const lines = listNoteLines(row).filter(
    (line) => ownLines.includes(line) || !previousLines.includes(line),
  );
  return lines.join('\n') || null;
}

function repeatEdit(
  collectionName: CollectionName,
  original: TroopRecord,
  previous: TroopRecord,
  row: TroopRecord,
  fieldNames: readonly string[],
): TroopRecord {
  return fieldNames.reduce((result, fieldName) => {
    const fields =
      fieldName === 'notes'
        ? { notes: editNotes(original, previous, row) }
        : getFieldGroup(collectionName, row, fieldName);
    const version = getFieldVersion(row, fieldName) || row.updatedAt;
    const revisedRow = reviseRecord(collectionName, result, fields, version);
    return collectionName === 'scouts' && fieldName === 'patrol'
      ? addPatrolMove(revisedRow as Scout, result as Scout, version)
      : revisedRow;
  }, original);
}

/**
 * Returns `row`, a user's edit of `previous`, with that edit in the original of the duplicate whose
 * name is shown. When only other duplicates have the record, a reset leaves theirs, a new date is a
 * completion of its own, and any other edit corrects theirs.
 */
export function editOriginals(
  troop: Troop,
  collectionName: CollectionName,
  previous: TroopRecord | undefined,
  row: TroopRecord,
): TroopRecord {
  const rootIds = getRootIds(collectionName, row);
  const displayedIds = mapRootIds(rootIds, (id, name) => {
    const root = findRoot(troop, name, id);
    return root?.originals ? getDisplayedOriginId(name, root) : id;
  });
  const isOwnRoot =
    displayedIds.scouts === rootIds.scouts && displayedIds.activities === rootIds.activities;
  if (isOwnRoot && !previous?.originals) return row;
  // A patrol's rename applies to every original, so its planner has edited them.
  if (collectionName === 'scouts' && row.originals !== previous?.originals) return row;
  // The originals of a scout or an activity stay live, and follow its `deleted` on a separation.
  if (!isScoutCollection(collectionName) && row.deleted) return row;

  const { versionedFields, dateField } = getCollection(collectionName);
  const ownRow = assignDerivedId(collectionName, {
    ...setRootIds(collectionName, row, displayedIds),
    ...(dateField && { dateLog: null }),
    originals: null,
  });
  if (!previous) return setOriginals(collectionName, row, [ownRow]);

  const originals = listOriginals(collectionName, previous);
  const own = originals.find(
    (each) => getOriginKey(collectionName, each) === getOriginKey(collectionName, ownRow),
  );
  const changedFields = listChangedFieldGroups(collectionName, previous, row);
  const isNewEntry =
    isScoutCollection(collectionName) &&
    !row.deleted &&
    (previous.deleted || changedFields.some((name) => name === dateField));
  if (isNewEntry && !own) return setOriginals(collectionName, row, [...originals, ownRow]);

  const isEdited = (original: TroopRecord) =>
    own && (isNewEntry || !own.deleted) ? original === own : !row.deleted && !original.deleted;
  const fieldNames = isNewEntry ? versionedFields : changedFields;
  return setOriginals(
    collectionName,
    row,
    originals.map((original) =>
      isEdited(original)
        ? repeatEdit(collectionName, original, previous, row, fieldNames)
        : original,
    ),
  );
}
