import { groupBy } from '../arrays';
import { getCollection } from '../records/collections';
import { getFieldValue, getProvenance, listChangedFields } from '../records/fields';
import type { Troop } from '../records/troop';
import type { VersionedRecord, WriteOperation } from '../records/types';
import { getFieldVersion, NO_VERSION } from '../records/versions';
import { isRefusedTombstone } from './canonicalView';
import { decideDefault } from './defaults';
import { compareField } from './fieldOrder';
import { listOriginContexts } from './pairOriginals';
import { pairRecords } from './pairRecords';
import { separateSides, type SeparatedSides } from './separateSides';
import {
  getDifferenceKey,
  type Choices,
  type Clock,
  type ComparedRecord,
  type Comparison,
  type DefaultContext,
  type Difference,
  type RecordGroup,
  type RecordPair,
  type RecordSource,
  type Side,
} from './types';

/** True for a field that was never filled, or that a snapshot left out. A blank `archivedOn` means active. */
function isUnset(row: VersionedRecord, fieldName: string): boolean {
  return (
    fieldName !== 'archivedOn' &&
    getFieldValue(row, fieldName) === null &&
    getFieldVersion(row, fieldName) === NO_VERSION
  );
}

/** True when a file names the approver of a date that was imported without one. */
function addsApprover(local: VersionedRecord, incoming: VersionedRecord): boolean {
  return (
    getFieldValue(incoming, 'enteredBy') !== null &&
    getFieldValue(local, 'enteredBy') === null &&
    getProvenance(local) === 'imported'
  );
}

function listDifferingFields(
  { collectionName, local, incoming }: RecordPair,
  source: RecordSource,
): string[] {
  if (!local) return incoming.deleted ? [] : ['deleted'];
  if (incoming.deleted) return local.deleted ? [] : ['deleted'];
  const { dateField } = getCollection(collectionName);
  const isOmitted = (fieldName: string) =>
    source.type === 'import'
      ? getFieldValue(incoming, fieldName) === null
      : isUnset(incoming, fieldName);
  const changedFields = listChangedFields(collectionName, local, incoming);
  if (source.type === 'import' && changedFields.length === 0 && addsApprover(local, incoming))
    return ['enteredBy'];
  return changedFields.filter(
    (fieldName) => !isOmitted(fieldName) && !(local.deleted && fieldName === dateField),
  );
}

function getOperation(
  { local, incoming }: RecordPair,
  fieldName: string,
  winner: Side,
): WriteOperation {
  if (incoming.deleted) return 'remove';
  const isNew =
    !local || (fieldName === 'deleted' ? winner === 'incoming' : isUnset(local, fieldName));
  return isNew ? 'add' : 'change';
}

function comparePair(pair: RecordPair, context: DefaultContext): ComparedRecord {
  const { collectionName, local, incoming } = pair;
  const isSeparation = pair === context.group.root && context.offeredIds.has(pair.key);
  // The source may have deleted the duplicate after the separation, or left it out.
  const isHiddenSeparation = isSeparation && incoming.deleted;
  const fieldNames = isHiddenSeparation ? ['deleted'] : listDifferingFields(pair, context.source);
  const differences = fieldNames.map((fieldName): Difference => {
    const key = getDifferenceKey(pair.key, fieldName);
    const isLocalNewer = local && compareField(collectionName, local, incoming, fieldName) > 0;
    const winner = isLocalNewer && !isHiddenSeparation ? 'local' : 'incoming';
    const operation =
      isSeparation && fieldName === 'deleted' ? 'change' : getOperation(pair, fieldName, winner);
    const { defaultChoice, reason } = decideDefault(
      { key, pair, fieldName, winner, operation },
      context,
    );
    return { key, pair, fieldName, winner, operation, defaultChoice, reason };
  });
  return { pair, differences };
}

function compareGroup(context: DefaultContext): RecordGroup<ComparedRecord> {
  const { root, members } = context.group;
  const originalsByKey = groupBy(
    listOriginContexts(context).flatMap((originContext) =>
      [originContext.group.root, ...originContext.group.members]
        .filter((pair) => pair !== root)
        .map((pair) => comparePair(pair, originContext)),
    ),
    ({ pair }) => pair.key,
  );
  function compareRecord(pair: RecordPair): ComparedRecord {
    const record = comparePair(pair, context);
    return originalsByKey.size > 0
      ? { ...record, originals: originalsByKey.get(pair.key) }
      : record;
  }
  return { root: compareRecord(root), members: members.map(compareRecord) };
}

/** True when the record is live on this phone, or becomes so by default. */
function isReviewable({ pair: { local }, differences }: ComparedRecord): boolean {
  return (
    local?.deleted === false ||
    differences.some(
      ({ fieldName, defaultChoice }) => fieldName === 'deleted' && defaultChoice === 'incoming',
    )
  );
}

/** A share omits what this phone has already superseded, except a deleted scout, who can be restored. */
function isListed(
  { pair, fieldName, winner, defaultChoice, reason }: Difference,
  source: RecordSource,
): boolean {
  if (winner === 'incoming' || defaultChoice !== 'local' || reason === 'futureVersion') return true;
  if (reason === 'mergedDuplicate') return false;
  const isDeletedScout =
    pair.collectionName === 'scouts' && fieldName === 'deleted' && !pair.incoming.deleted;
  return source.type !== 'share' || isDeletedScout;
}

/** A record that stays off this phone is one question. Its fields and members follow the answer. */
function listOwnDifferences(record: ComparedRecord): readonly Difference[] {
  return isReviewable(record)
    ? record.differences
    : record.differences.filter(({ fieldName }) => fieldName === 'deleted');
}

function listCombinedKeys({ activityPairs, scoutGroups }: ReturnType<typeof pairRecords>) {
  return activityPairs
    .concat(scoutGroups.flatMap(({ root, members }) => [root, ...members]))
    .filter(({ isCombined }) => isCombined)
    .map(({ key }) => key);
}

/** A merge of duplicates from 1.0.0 has no originals, so only this phone's rows suggest what it copied. */
function findPossibleCopyKeys(sides: SeparatedSides, source: RecordSource, choices: Choices) {
  const roots = [...(source.records.scouts ?? []), ...(source.records.activities ?? [])];
  const isRefusedWithoutOriginals = roots.some(
    (row) =>
      isRefusedTombstone(row, choices) &&
      roots.some(({ id, originals }) => id === row.mergedIntoId && !originals),
  );
  if (!isRefusedWithoutOriginals) return new Set<string>();
  const keys = new Set(listCombinedKeys(pairRecords(sides, new Map())));
  for (const key of listCombinedKeys(pairRecords(sides, choices))) keys.delete(key);
  return keys;
}

/**
 * Lists how `source` differs from `troop`, with a default for each difference. Of `choices`, only
 * those for which `isPairingDifference` holds affect the result.
 */
export function compareRecords(
  troop: Troop,
  source: RecordSource,
  clock: Clock,
  choices: Choices = new Map(),
): Comparison {
  const sides = separateSides(troop, source, choices);
  const { separationPlan, separatedTroop, offeredIds } = sides;
  const pairing = pairRecords(sides, choices);
  const possibleCopyKeys = findPossibleCopyKeys(sides, source, choices);
  const compareRootGroup = (group: RecordGroup<RecordPair>) =>
    compareGroup({ troop: separatedTroop, source, clock, group, offeredIds, possibleCopyKeys });
  const activityGroups = pairing.activityPairs.map((root) =>
    compareRootGroup({ root, members: [] }),
  );
  const groupByScoutId = new Map(
    pairing.scoutGroups.map((group) => [group.root.key, compareRootGroup(group)]),
  );

  const omittedActivityIds = new Set<unknown>(
    activityGroups.filter(({ root }) => !isReviewable(root)).map(({ root }) => root.pair.key),
  );
  const listedDifferences: Difference[] = [];
  for (const { root, members } of [...groupByScoutId.values(), ...activityGroups]) {
    for (const record of isReviewable(root) ? [root, ...members] : [root]) {
      if (omittedActivityIds.has(getFieldValue(record.pair.incoming, 'activityId'))) continue;
      for (const difference of listOwnDifferences(record)) {
        if (isListed(difference, source)) listedDifferences.push(difference);
      }
    }
  }
  return {
    troop,
    separationPlan,
    separatedTroop,
    source,
    clock,
    activityGroups,
    groupByScoutId,
    listedDifferences,
  };
}

/** False when nothing differs, or when an empty phone would only take ordinary additions. */
export function needsReview({ troop, listedDifferences }: Comparison): boolean {
  const isEmpty = troop.recordsByScoutId.size === 0;
  return listedDifferences.some(
    ({ operation, defaultChoice }) =>
      !isEmpty || operation !== 'add' || defaultChoice !== 'incoming',
  );
}
