import { getCollection, isScoutCollection, type TroopRecord } from '../records/collections';
import { getFieldValue } from '../records/fields';
import type { Scout } from '../records/types';
import {
  copyField,
  getFieldVersion,
  isInvalidVersion,
  setFieldVersions,
} from '../records/versions';
import { addPatrolMove } from '../scouts/patrolMoves';
import { compareProvenances, overrideField } from './fieldOrder';
import { keepEarlierCreation, mergeWinningFields } from './mergeRows';
import { joinNotes } from './notes';
import { getOriginKey, listOriginals, setOriginals } from './originals';
import { logLosingDates } from './outrankedDates';
import { copySeparations } from './separationMarks';
import type {
  Choice,
  Choices,
  Clock,
  ComparedRecord,
  Comparison,
  Difference,
  Reason,
  RecordPair,
} from './types';

/** A refusal for one of these reasons stays on this phone: it writes no edit. */
const LOCAL_REFUSAL_REASONS: readonly Reason[] = ['futureDate', 'declined', 'fewMissingAttendees'];

/** Returns null while a difference without a default is unanswered. */
export function getChoice(difference: Difference, choices: Choices): Choice | null {
  // Hashing the key is most of the cost of a large merge that has no choices.
  return (choices.size > 0 ? choices.get(difference.key) : undefined) ?? difference.defaultChoice;
}

function restampInvalidVersions(
  { collectionName }: RecordPair,
  row: TroopRecord,
  clock: Clock,
): TroopRecord {
  if (!isInvalidVersion(row.updatedAt)) return row;
  return setFieldVersions(collectionName, { ...row, updatedAt: clock.now }, (fieldName) => {
    const version = getFieldVersion(row, fieldName);
    return isInvalidVersion(version) ? clock.now : version;
  });
}

/** Merges what no user would see: the versions and evidence of equal values, two tombstones, and `createdAt`. */
function mergeInvisibleFields(
  pair: RecordPair,
  local: TroopRecord,
  { source }: Comparison,
): TroopRecord {
  const { collectionName, incoming } = pair;
  const { versionedFields, dateField } = getCollection(collectionName);
  const fieldNames = versionedFields.filter((fieldName) => {
    if (isInvalidVersion(getFieldVersion(incoming, fieldName))) return false;
    if (local.deleted && incoming.deleted) return true;
    if (
      local.deleted ||
      incoming.deleted ||
      getFieldValue(local, fieldName) !== getFieldValue(incoming, fieldName)
    )
      return false;
    // Importing a file again must not renew its dates.
    return (
      source.type !== 'import' ||
      (fieldName === dateField && compareProvenances(incoming, local) > 0)
    );
  });
  const row = mergeWinningFields({ ...pair, local }, fieldNames);
  return isScoutCollection(collectionName)
    ? row
    : copySeparations(keepEarlierCreation(row, incoming), incoming);
}

function applyChoice(
  row: TroopRecord,
  difference: Difference,
  choice: Choice,
  { source, clock }: Comparison,
): TroopRecord {
  const { pair, fieldName, operation, winner, defaultChoice, reason } = difference;
  const { collectionName, incoming } = pair;
  if (choice === 'both') return joinNotes(collectionName, row, incoming);

  const isLocalRefusal =
    source.type === 'import' || operation === 'add' || LOCAL_REFUSAL_REASONS.includes(reason);
  if (choice === 'local' && isLocalRefusal) return row;

  const isOverruled = choice !== defaultChoice;
  // An overruled default becomes an edit, so that the same default on another phone does not undo it.
  const isEdit =
    choice !== winner ||
    reason === 'invalidVersion' ||
    (isOverruled && defaultChoice !== null && operation !== 'add');
  if (!isEdit) {
    if (choice === 'local') return row;
    return copyField(collectionName, row, restampInvalidVersions(pair, incoming, clock), fieldName);
  }

  const [chosen, refused] = choice === 'local' ? [row, incoming] : [incoming, row];
  const result = overrideField(collectionName, row, {
    fieldName,
    chosen,
    refused,
    now: isOverruled ? clock.now : undefined,
  });
  // A file has no moves, so the patrol that it replaces would otherwise be lost.
  return source.type === 'import' && collectionName === 'scouts' && fieldName === 'patrol'
    ? addPatrolMove(result as Scout, row as Scout, clock.now)
    : result;
}

/** A tombstone that the user confirms takes the refused date, so that it counts as the reset of that date. */
function keepTombstone(
  tombstone: TroopRecord,
  existence: Difference,
  comparison: Comparison,
): TroopRecord {
  if (existence.defaultChoice === 'local') return tombstone;
  const { collectionName, incoming } = existence.pair;
  const { dateField } = getCollection(collectionName);
  const row = applyChoice(tombstone, existence, 'local', comparison);
  if (!dateField || row === tombstone) return row;
  return logLosingDates(
    { collectionName, local: tombstone, incoming },
    copyField(collectionName, row, incoming, dateField),
    comparison.source.type,
  );
}

function resolveFields(
  { pair, differences }: ComparedRecord,
  comparison: Comparison,
  choices: Choices,
): TroopRecord | undefined {
  const { collectionName, local } = pair;
  const existence = differences.find(({ fieldName }) => fieldName === 'deleted');
  const isRefused = existence !== undefined && getChoice(existence, choices) !== 'incoming';
  if (isRefused && !local) return undefined;
  if (isRefused && local?.deleted) return keepTombstone(local, existence, comparison);

  const incoming = restampInvalidVersions(pair, pair.incoming, comparison.clock);
  if (!local) return incoming;

  let row = local;
  for (const difference of differences) {
    row = applyChoice(row, difference, getChoice(difference, choices) ?? 'local', comparison);
  }
  const { dateField } = getCollection(collectionName);
  if (dateField && row.deleted !== local.deleted)
    row = copyField(collectionName, row, incoming, dateField);
  row = mergeInvisibleFields(pair, row, comparison);
  return logLosingDates({ collectionName, local, incoming }, row, comparison.source.type);
}

/** A choice between two values also applies to an original that has those two values. */
function selectOriginalChoices(
  { pair }: ComparedRecord,
  original: ComparedRecord,
  choices: Choices,
): Choices {
  return new Map(
    original.differences.map(({ key, fieldName, defaultChoice, winner }) => {
      const hasSameValues = (['local', 'incoming'] as const).every(
        (side) =>
          getFieldValue(original.pair[side] ?? {}, fieldName) ===
          getFieldValue(pair[side] ?? {}, fieldName),
      );
      return [key, (hasSameValues ? choices.get(key) : undefined) ?? defaultChoice ?? winner];
    }),
  );
}

/** Returns the record that results from `choices`, or undefined when this phone does not take it. */
export function resolveRecord(
  record: ComparedRecord,
  comparison: Comparison,
  choices: Choices,
): TroopRecord | undefined {
  const row = resolveFields(record, comparison, choices);
  if (!row || !record.originals) return row;
  const { collectionName, local, incoming } = record.pair;
  // A scout who stays deleted takes no profile.
  if (collectionName === 'scouts' && row.deleted && !incoming.deleted) return row;

  const originals = record.originals.flatMap(
    (original) =>
      resolveFields(original, comparison, selectOriginalChoices(record, original, choices)) ?? [],
  );
  const originalByKey = new Map(
    [...(local ? listOriginals(collectionName, local) : []), ...originals].map((original) => [
      getOriginKey(collectionName, original),
      original,
    ]),
  );
  return setOriginals(collectionName, row, [...originalByKey.values()]);
}
