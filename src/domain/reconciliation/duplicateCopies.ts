// When another phone has merged two scouts, the canonical one also gets what only this phone held for
// the duplicate. That phone's undo cannot remove these copies, so this phone stores a key for each.
// Equal values and versions would not identify them: one group sign-off gives two scouts equal rows.
import { indexById } from '../arrays';
import { COLLECTIONS, isScoutCollection, type ScoutCollectionName } from '../records/collections';
import { createTombstones, reviseRecord } from '../records/edits';
import { getFieldValue, getRecordKey } from '../records/fields';
import { getLineKey, listNoteLines } from '../records/noteLines';
import { createRecordSet, listRows, type ScoutRecords, type Troop } from '../records/troop';
import type { RecordSet, Scout, ScoutOwnedRecord } from '../records/types';
import { copyField, omitProfile } from '../records/versions';
import { reassignRecord } from './canonicalView';
import { compareField } from './fieldOrder';
import { joinNotes } from './notes';
import type { Comparison } from './types';

const PROFILE_FIELDS = COLLECTIONS.scouts.versionedFields.filter((name) => name !== 'notes');

/** `itemKey` is a record's key, a field's name or a note line's key. */
function getCopyKey(scoutId: string, itemKey: string): string {
  return `copy:${scoutId}:${itemKey}`;
}

/** Returns the additions to `Troop.declinedKeys` for the copies that `comparison` makes. */
export function listCopyKeys({ groupByScoutId }: Comparison): string[] {
  return [...groupByScoutId.values()].flatMap(({ root, members }) => {
    const { key, stored, local, incoming, isCombined } = root.pair;
    if (!isCombined || !local) return [];
    const recordKeys = members
      .filter(({ pair }) => !pair.stored && pair.incoming === pair.local)
      .map(({ pair }) => getRecordKey(pair.collectionName, pair.incoming));
    const fieldNames = PROFILE_FIELDS.filter(
      (name) =>
        getFieldValue(local, name) !== null && getFieldValue(stored ?? incoming, name) === null,
    );
    const ownLines = listNoteLines(stored ?? incoming);
    const lines = listNoteLines(local).filter((line) => !ownLines.includes(line));
    return [...recordKeys, ...fieldNames, ...lines.map(getLineKey)].map((itemKey) =>
      getCopyKey(key, itemKey),
    );
  });
}

/** Two scouts who are merged on this phone, and whom the source has separated since. */
interface Separation {
  canonical: ScoutRecords;
  duplicate: ScoutRecords;
  /** The source's row of the canonical scout, or a row that changes nothing when it has none. */
  incomingScout: Scout;
  isCopy: (itemKey: string) => boolean;
}

function findSeparation(troop: Troop, records: RecordSet, scout: Scout): Separation | null {
  const duplicate = troop.recordsByScoutId.get(scout.id);
  const canonical = troop.recordsByScoutId.get(duplicate?.scout.mergedIntoId ?? '');
  if (!duplicate || !canonical || scout.deleted) return null;
  if (compareField('scouts', scout, duplicate.scout, 'deleted') < 0) return null;
  const incomingScout =
    records.scouts.find((row) => row.id === canonical.scout.id) ?? omitProfile(canonical.scout);
  if (incomingScout.deleted) return null;
  const isCopy = (itemKey: string) => troop.declinedKeys.has(getCopyKey(incomingScout.id, itemKey));
  return { canonical, duplicate, incomingScout, isCopy };
}

function removeCopiedFields(separation: Separation, now: string): Scout {
  const { canonical, duplicate, incomingScout, isCopy } = separation;
  return PROFILE_FIELDS.filter(
    (name) =>
      isCopy(name) &&
      getFieldValue(incomingScout, name) === null &&
      getFieldValue(canonical.scout, name) === getFieldValue(duplicate.scout, name),
  ).reduce((row, name) => {
    const clearedScout = reviseRecord('scouts', canonical.scout, { [name]: null }, now);
    return copyField('scouts', row, clearedScout, name);
  }, incomingScout);
}

function removeCopiedLines(scout: Scout, separation: Separation, now: string): Scout {
  const { canonical, duplicate, isCopy } = separation;
  const copiedLines = listNoteLines(duplicate.scout).filter(
    (line) => isCopy(getLineKey(line)) && !listNoteLines(scout).includes(line),
  );
  if (copiedLines.length === 0) return scout;
  const joinedScout = joinNotes('scouts', scout, canonical.scout);
  const ownLines = listNoteLines(joinedScout).filter((line) => !copiedLines.includes(line));
  return reviseRecord('scouts', joinedScout, { notes: ownLines.join('\n') || null }, now);
}

/** Omits a copy that either side has edited since. */
function listCopiedRows(
  name: ScoutCollectionName,
  { canonical, duplicate, incomingScout: { id }, isCopy }: Separation,
  records: RecordSet,
): ScoutOwnedRecord[] {
  const indexVersions = (rows: readonly ScoutOwnedRecord[]) =>
    new Map(rows.map((row) => [getRecordKey(name, row), row.updatedAt]));
  const originalVersions = indexVersions(
    duplicate[name].map((row) => reassignRecord(name, row, id)),
  );
  const incomingVersions = indexVersions(records[name].filter(({ scoutId }) => scoutId === id));
  return canonical[name].filter((row) => {
    const key = getRecordKey(name, row);
    const versions = [originalVersions.get(key), incomingVersions.get(key) ?? row.updatedAt];
    return isCopy(key) && versions.every((version) => version === row.updatedAt);
  });
}

/** Returns `incomingRecords` with edits that remove the copies from each scout whom they separate. */
export function addCopyRemovals(troop: Troop, incomingRecords: RecordSet, now: string): RecordSet {
  return incomingRecords.scouts.reduce((records, scout) => {
    const separation = findSeparation(troop, records, scout);
    if (!separation) return records;
    const scouts = [removeCopiedLines(removeCopiedFields(separation, now), separation, now)];
    return createRecordSet((name) => {
      const edits = isScoutCollection(name)
        ? createTombstones(name, listCopiedRows(name, separation, records), now)
        : listRows({ scouts }, name);
      return [...indexById([...listRows(records, name), ...edits]).values()];
    });
  }, incomingRecords);
}
