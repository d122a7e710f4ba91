import { findOwnOriginal, listOriginals } from '../reconciliation/originals';
import { copySeparations } from '../reconciliation/separationMarks';
import type { CollectionName } from '../records/collections';
import { getFieldValue } from '../records/fields';
import { listNoteLines } from '../records/noteLines';
import { createScoutRecords, type ScoutRecords } from '../records/troop';
import type { BadgeStart, Scout } from '../records/types';
import { copyField, omitFields, omitProfile } from '../records/versions';

function mapOriginals<Row extends Scout | BadgeStart>(
  name: CollectionName,
  row: Row,
  mapOriginal: (original: Row) => Row,
): Row {
  return row.originals ? { ...row, originals: listOriginals(name, row).map(mapOriginal) } : row;
}

/** The receiver takes a tombstone as the scout's own original, so it has no duplicate's name or `createdAt`. */
function createSharedTombstone(scout: Scout): Scout {
  const original = scout.originals && findOwnOriginal('scouts', scout);
  if (!original) return omitProfile(scout);
  return omitProfile(copySeparations(copyField('scouts', original, scout, 'deleted'), scout));
}

function omitDeletedStartText(start: BadgeStart): BadgeStart {
  const row = mapOriginals('badgeStarts', start, omitDeletedStartText);
  return row.deleted ? omitFields('badgeStarts', row, ['counselorName', 'notes']) : row;
}

/**
 * A deleted scout contributes a tombstone with the first name alone, and none of its records. A deleted
 * badge start has no text.
 */
export function omitDeletedText(records: ScoutRecords): ScoutRecords {
  if (records.scout.deleted) return createScoutRecords(createSharedTombstone(records.scout));
  return { ...records, badgeStarts: records.badgeStarts.map(omitDeletedStartText) };
}

/** Omits the notes and contacts of `original` that `row` does not show: the user erased, replaced or withheld them. */
function omitHiddenText<Row extends Scout | BadgeStart>(
  name: CollectionName,
  row: Row,
  original: Row,
): Row {
  const lines = listNoteLines(row);
  const showsNotes =
    lines.length > 0 && listNoteLines(original).every((line) => lines.includes(line));
  const contactField = name === 'scouts' ? 'familyEmails' : 'counselorName';
  const contact = getFieldValue(original, contactField);
  const showsContact = contact === null || contact === getFieldValue(row, contactField);
  return omitFields(name, original, [
    ...(showsNotes ? [] : ['notes']),
    ...(showsContact ? [] : [contactField]),
  ]);
}

/** Returns `records` for a share of chosen scouts. */
export function omitWithheldText(records: ScoutRecords, includesNotes = false): ScoutRecords {
  function redactRow<Row extends Scout | BadgeStart>(name: CollectionName, storedRow: Row): Row {
    const row = includesNotes ? storedRow : omitFields(name, storedRow, ['notes']);
    return mapOriginals(name, row, (original) => omitHiddenText(name, row, original));
  }
  return {
    ...records,
    scout: redactRow('scouts', records.scout),
    badgeStarts: records.badgeStarts.map((row) => redactRow('badgeStarts', row)),
  };
}
