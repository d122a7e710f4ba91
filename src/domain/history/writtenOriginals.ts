import { indexById } from '../arrays';
import { listOriginals } from '../reconciliation/originals';
import {
  COLLECTION_NAMES,
  getCollection,
  isScoutCollection,
  type CollectionName,
  type TroopRecord,
} from '../records/collections';
import { listChangedFieldGroups, listChangedFields } from '../records/fields';
import {
  createRecordSet,
  listRows,
  listScoutIds,
  selectStoredRecords,
  type Troop,
} from '../records/troop';
import type { Changes } from '../records/types';
import { copyField } from '../records/versions';
import type { Reversal } from './types';
import type { WrittenRow } from './writtenRows';

/** Returns what the undo of a write needs to know about the originals of `changes`. */
export function describeOriginals(
  troop: Troop,
  changes: Changes,
  replacedRows: Changes,
): Pick<Reversal, 'writtenOriginals' | 'movedOriginals'> {
  const writtenOriginals: NonNullable<Reversal['writtenOriginals']> = {};
  for (const name of COLLECTION_NAMES) {
    const replacedById = indexById(listRows(replacedRows, name).filter((row) => row.originals));
    for (const row of listRows(changes, name)) {
      if (row.originals || (replacedById.size > 0 && replacedById.has(row.id)))
        (writtenOriginals[name] ??= {})[row.id] = listOriginals(name, row);
    }
  }
  if (Object.keys(writtenOriginals).length === 0) return {};
  const storedRecords = selectOwnerRecords(troop, writtenOriginals);
  const movedOriginals = createRecordSet((name) => {
    const replacedById = indexById(listRows(replacedRows, name));
    const addedById = indexById(
      Object.entries(writtenOriginals[name] ?? {}).flatMap(([id, originals]) => {
        const previousOriginals = indexOriginals(name, replacedById.get(id));
        return originals.filter((original) => !previousOriginals.has(original.id));
      }),
    );
    return listRows(storedRecords, name)
      .flatMap((row) => listOriginals(name, row))
      .filter(({ id }) => addedById.has(id));
  });
  return { writtenOriginals, movedOriginals };
}

/** Returns every activity, and the stored records of each scout who has one of `writtenOriginals`. */
function selectOwnerRecords(troop: Troop, writtenOriginals: Reversal['writtenOriginals'] = {}) {
  const originals = createRecordSet((name) => Object.values(writtenOriginals[name] ?? {}).flat());
  return selectStoredRecords(troop, listScoutIds(originals));
}

export const indexOriginals = (name: CollectionName, row: TroopRecord | undefined) =>
  indexById(row ? listOriginals(name, row) : []);

/** Returns what is left of a write's change of one original from `previous` to `written`, or null for nothing. */
export function findOriginalChange(
  collectionName: CollectionName,
  previous: TroopRecord | undefined,
  written: TroopRecord,
  current: TroopRecord,
): WrittenRow | null {
  const laterFields = listChangedFields(collectionName, written, current);
  const writtenFields = previous ? listChangedFieldGroups(collectionName, previous, written) : [];
  if (previous && !writtenFields.includes('deleted')) {
    const fieldNames = writtenFields.filter((name) => !laterFields.includes(name));
    return fieldNames.length > 0 ? { collectionName, previous, current, fieldNames } : null;
  }
  const fieldNames = getCollection(collectionName).versionedFields;
  return laterFields.length === 0 ? { collectionName, previous, current, fieldNames } : null;
}

/** Returns `rows`, in which a record that was separated since the write is replaced by its originals. */
export function followSeparations(
  troop: Troop,
  reversal: Reversal,
  rows: readonly WrittenRow[],
): readonly WrittenRow[] {
  const { replacedRows, changedFieldsById, writtenOriginals, movedOriginals = {} } = reversal;
  if (!writtenOriginals) return rows;
  const storedRecords = selectOwnerRecords(troop, writtenOriginals);
  const rowById = new Map(rows.map((row) => [row.current.id, row]));
  for (const name of COLLECTION_NAMES) {
    const previousById = indexById(listRows(replacedRows, name));
    const movedById = indexById(listRows(movedOriginals, name));
    const storedById = indexById(listRows(storedRecords, name));
    for (const [id, writtenRows] of Object.entries(writtenOriginals[name] ?? {})) {
      const current = rowById.get(id)?.current;
      const currentOriginals = indexOriginals(name, current);
      const separatedRows = writtenRows.filter((written) => !currentOriginals.has(written.id));
      if (separatedRows.length === 0) continue;
      const previous = previousById.get(id);
      const previousOriginals = indexOriginals(name, previous);
      if (!current?.originals) rowById.delete(id);
      for (const written of current?.originals ? separatedRows : writtenRows) {
        const stored = storedById.get(written.id);
        const previousOriginal = previousOriginals.get(written.id) ?? movedById.get(written.id);
        const change = stored && findOriginalChange(name, previousOriginal, written, stored);
        // A scout or an activity that the write created is among `rows` already.
        const isCreatedRoot = !previousOriginal && !isScoutCollection(name);
        if (change && !isCreatedRoot && !rowById.has(written.id)) rowById.set(written.id, change);
      }
      // No original says that a scout or an activity was deleted or restored.
      const isRootExistence =
        !isScoutCollection(name) && changedFieldsById[id]?.includes('deleted');
      if (isRootExistence && current && previous && !current.originals) {
        rowById.set(id, {
          collectionName: name,
          previous: copyField(name, rowById.get(id)?.previous ?? current, previous, 'deleted'),
          current,
          fieldNames: getCollection(name).versionedFields,
        });
      }
    }
  }
  return [...rowById.values()];
}
