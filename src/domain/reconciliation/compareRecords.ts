import { getCollection } from '../records/collections';
import { getFieldValue, getProvenance, listChangedFields } from '../records/fields';
import type { Troop } from '../records/troop';
import type { VersionedRecord, WriteOperation } from '../records/types';
import { getFieldVersion, NO_VERSION } from '../records/versions';
import { isRefusedTombstone } from './canonicalView';
import { decideDefault } from './defaults';
import { compareField } from './fieldOrder';
import { pairRecords } from './pairRecords';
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
  const differences = listDifferingFields(pair, context.source).map((fieldName): Difference => {
    const key = getDifferenceKey(pair.key, fieldName);
    const winner =
      local && compareField(collectionName, local, incoming, fieldName) > 0 ? 'local' : 'incoming';
    const operation = getOperation(pair, fieldName, winner);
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
  return {
    root: comparePair(root, context),
    members: members.map((pair) => comparePair(pair, context)),
  };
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

/**
 * Lists how `source` differs from `troop`, with a default for each difference. Of `choices`, only
 * those with the reason `mergedDuplicate` affect the result.
 */
export function compareRecords(
  troop: Troop,
  source: RecordSource,
  clock: Clock,
  choices: Choices = new Map(),
): Comparison {
  const pairing = pairRecords(troop, source.records, choices);
  const separatedKeys = new Set<string>();
  const roots = [...(source.records.scouts ?? []), ...(source.records.activities ?? [])];
  if (roots.some((row) => row.mergedIntoId !== null && isRefusedTombstone(row, choices))) {
    for (const key of listCombinedKeys(pairRecords(troop, source.records, new Map())))
      separatedKeys.add(key);
    for (const key of listCombinedKeys(pairing)) separatedKeys.delete(key);
  }
  const compareRootGroup = (group: RecordGroup<RecordPair>) =>
    compareGroup({ troop, source, clock, group, separatedKeys });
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
  return { troop, source, clock, activityGroups, groupByScoutId, listedDifferences };
}

/** False when nothing differs, or when an empty phone would only take ordinary additions. */
export function needsReview({ troop, listedDifferences }: Comparison): boolean {
  const isEmpty = troop.recordsByScoutId.size === 0;
  return listedDifferences.some(
    ({ operation, defaultChoice }) =>
      !isEmpty || operation !== 'add' || defaultChoice !== 'incoming',
  );
}
