import type { CollectionName, TroopRecord } from '../records/collections';
import { getFieldValue } from '../records/fields';
import { MAX_STORED_NOTES_LENGTH } from '../records/fieldSchemas';
import { addMilliseconds, copyField } from '../records/versions';
import { compareField, getLatestVersion } from './fieldOrder';

const getNotes = (row: TroopRecord) => String(getFieldValue(row, 'notes') ?? '');

function listMissingLines(source: TroopRecord, target: TroopRecord): string[] {
  return getNotes(source)
    .split('\n')
    .filter((line) => !getNotes(target).includes(line));
}

/** True when each row's notes have a line that the other's lack. */
export function haveDivergentNotes(first: TroopRecord, second: TroopRecord): boolean {
  return listMissingLines(first, second).length > 0 && listMissingLines(second, first).length > 0;
}

/** Returns `target` with the newer of the two notes, followed by the other's remaining lines. */
export function joinNotes(
  collectionName: CollectionName,
  target: TroopRecord,
  other: TroopRecord,
): TroopRecord {
  const [newer, older] =
    compareField(collectionName, target, other, 'notes') > 0 ? [target, other] : [other, target];
  const addedText = `\n${listMissingLines(older, newer).join('\n')}`;
  const joined = { notes: (getNotes(newer) + addedText).slice(0, MAX_STORED_NOTES_LENGTH) };
  // The version grows with the text, so a join of three notes wins over another phone's join of two.
  const version = addMilliseconds(getLatestVersion(newer, older, 'notes'), addedText.length);
  return copyField(collectionName, target, { ...target, ...joined }, 'notes', version);
}
