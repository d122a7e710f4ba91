import type { CollectionName, TroopRecord } from '../records/collections';
import { MAX_STORED_NOTES_LENGTH } from '../records/fieldSchemas';
import {
  addLineTombstones,
  getNotes,
  isLineRemovedAfter,
  listNoteLines,
} from '../records/noteLines';
import { addMilliseconds, copyField, getFieldVersion } from '../records/versions';
import { getLatestVersion, sortByField } from './fieldOrder';

/** Returns the newer note, followed by each line of the older one that its author never saw. */
export function getJoinedNotes(
  collectionName: CollectionName,
  first: TroopRecord,
  second: TroopRecord,
): string {
  const [newer, older] = sortByField(collectionName, first, second, 'notes');
  const unseenLines = listNoteLines(older).filter(
    (line) =>
      !getNotes(newer).includes(line) &&
      !isLineRemovedAfter(newer, line, getFieldVersion(older, 'notes')),
  );
  if (unseenLines.length === 0) return getNotes(newer);
  if (getNotes(newer) && getNotes(older).includes(getNotes(newer))) return getNotes(older);
  return [getNotes(newer), ...unseenLines].join('\n').trim().slice(0, MAX_STORED_NOTES_LENGTH);
}

/** Returns `target` with the joined notes, as an edit that wins over both. */
export function joinNotes<Row extends TroopRecord>(
  collectionName: CollectionName,
  target: Row,
  other: Row,
): Row {
  const joined = { notes: getJoinedNotes(collectionName, target, other) };
  const version = addMilliseconds(getLatestVersion(target, other, 'notes'), 1);
  const row = copyField(collectionName, target, { ...target, ...joined }, 'notes', version);
  return addLineTombstones(row, [target, other], version);
}
