import { groupBy } from '../arrays';
import { memoizeByReference } from '../memoize';
import { isScoutCollection, type TroopRecord } from '../records/collections';
import { getFieldValue, type FieldValue } from '../records/fields';
import { composePlans, createRecordSet, listRows } from '../records/troop';
import type { WriteOperation, WritePlan } from '../records/types';
import { addSeparations } from './addSeparations';
import { getDeclineKey } from './defaults';
import type { ResolvedPair } from './mergeRows';
import { assignDerivedId } from './originals';
import { getChoice, resolveRecord } from './resolveRecord';
import {
  type Choices,
  type ComparedRecord,
  type Comparison,
  type Difference,
  type RecordGroup,
} from './types';

const listDifferencesWithoutDefault = memoizeByReference(({ listedDifferences }: Comparison) =>
  listedDifferences.filter(({ defaultChoice }) => defaultChoice === null),
);

export function listUnansweredDifferences(comparison: Comparison, choices: Choices): Difference[] {
  return listDifferencesWithoutDefault(comparison).filter(({ key }) => !choices.has(key));
}

const getRootByKey = memoizeByReference(
  ({ activityGroups, groupByScoutId }: Comparison) =>
    new Map<unknown, ComparedRecord>(
      [...activityGroups, ...groupByScoutId.values()].map(({ root }) => [root.pair.key, root]),
    ),
);

/** Returns the difference that keeps the scout or activity `rootId`, and so its records, off this phone. */
export function findOmission(
  rootId: FieldValue,
  comparison: Comparison,
  choices: Choices,
): Difference | undefined {
  return getRootByKey(comparison)
    .get(rootId)
    ?.differences.find(
      (difference) =>
        difference.fieldName === 'deleted' &&
        difference.operation !== 'remove' &&
        getChoice(difference, choices) === 'local',
    );
}

/** Returns the omission of the scout or the activity that `difference` belongs to. */
export function findRootOmission(
  { pair }: Difference,
  comparison: Comparison,
  choices: Choices,
): Difference | undefined {
  return (
    findOmission(pair.scoutId, comparison, choices) ??
    findOmission(getFieldValue(pair.incoming, 'activityId'), comparison, choices)
  );
}

/** True when `difference` changes this phone's records. */
export function isAccepted(
  difference: Difference,
  comparison: Comparison,
  choices: Choices,
): boolean {
  return (
    (getChoice(difference, choices) ?? 'local') !== 'local' &&
    !findRootOmission(difference, comparison, choices)
  );
}

export function listAcceptedDifferences(comparison: Comparison, choices: Choices): Difference[] {
  return comparison.listedDifferences.filter((difference) =>
    isAccepted(difference, comparison, choices),
  );
}

/** Returns the scouts whom `difference` changes, or null for an activity. A merge of duplicates changes the canonical one. */
export function listOwnerIds({ pair, reason }: Difference): (string | null)[] {
  const { scoutId, local, incoming } = pair;
  if (!scoutId) return [null];
  if (reason !== 'separatedDuplicate' || !local)
    return [String(getFieldValue(incoming, 'mergedIntoId') ?? scoutId)];
  return [String(getFieldValue(local, 'mergedIntoId')), ...(incoming.deleted ? [] : [scoutId])];
}

/** A difference in an activity affects each of its attendees. */
export function countAffectedScouts(differences: readonly Difference[]): number {
  const scoutIds = differences.flatMap<string | null>((difference) =>
    difference.pair.scoutId
      ? listOwnerIds(difference)
      : (difference.pair.attendees?.scoutIds ?? []),
  );
  return new Set(scoutIds).size;
}

/** A merge of duplicates loses nothing, so it counts as a change. */
export function countOperations(
  differences: readonly Difference[],
): Record<WriteOperation, number> {
  const counts = { add: 0, change: 0, remove: 0 };
  for (const { operation, reason } of differences)
    counts[reason === 'mergedDuplicate' ? 'change' : operation] += 1;
  return counts;
}

/** A scout who is left out, or who stays deleted, brings no records. */
function acceptsMembers({ pair }: ComparedRecord, resolvedRow: TroopRecord | undefined): boolean {
  return resolvedRow?.deleted === false || pair.local?.deleted === false;
}

/** Returns the rows of `group` that differ from the stored ones. */
export function resolveGroup(
  { root, members }: RecordGroup<ComparedRecord>,
  comparison: Comparison,
  choices: Choices,
): ResolvedPair[] {
  const resolvedPairs: ResolvedPair[] = [];
  const records = acceptsMembers(root, resolveRecord(root, comparison, choices))
    ? [root, ...members]
    : [root];
  for (const record of records) {
    const row = resolveRecord(record, comparison, choices);
    if (row && row !== record.pair.stored) resolvedPairs.push({ pair: record.pair, row });
  }
  return resolvedPairs;
}

function assignId({ pair: { collectionName, stored }, row }: ResolvedPair): TroopRecord {
  return stored ? { ...row, id: stored.id } : assignDerivedId(collectionName, row);
}

/** Drops the attendances of an activity, and the duplicates of a record, that this phone left out. */
function excludeDanglingReferences(
  resolvedPairs: readonly ResolvedPair[],
  { troop }: Comparison,
): ResolvedPair[] {
  const rootById = new Map(
    resolvedPairs
      .filter(({ pair }) => !isScoutCollection(pair.collectionName))
      .map(({ row }) => [row.id, row]),
  );
  function hasValidReference(row: TroopRecord): boolean {
    const id = getFieldValue(row, 'mergedIntoId') ?? getFieldValue(row, 'activityId');
    if (typeof id !== 'string' || troop.recordsByScoutId.has(id) || troop.activityById.has(id))
      return true;
    const target = rootById.get(id);
    return target !== undefined && hasValidReference(target);
  }
  return resolvedPairs.filter(({ row }) => hasValidReference(row));
}

/** True for a refusal that the next merge of the same records would not repeat by default. */
function isDecline(difference: Difference, choices: Choices): boolean {
  const { defaultChoice, reason } = difference;
  return (
    (defaultChoice !== 'local' || reason === 'possibleCopy') &&
    getChoice(difference, choices) === 'local'
  );
}

/** The records of a declined scout or activity are not declined singly, so one choice accepts them all later. */
function listDeclineKeys(comparison: Comparison, choices: Choices): string[] {
  return comparison.listedDifferences
    .filter(
      (difference) =>
        isDecline(difference, choices) &&
        (findRootOmission(difference, comparison, choices) ?? difference) === difference,
    )
    .map((difference) => getDeclineKey(difference, comparison.source));
}

/** Plans the write for `comparison`. An unanswered difference keeps this phone's value. */
export function planReconciliation(
  comparison: Comparison,
  choices: Choices = new Map(),
): WritePlan {
  const { source, separationPlan, activityGroups, groupByScoutId } = comparison;
  const resolvedPairs = [...activityGroups, ...groupByScoutId.values()].flatMap((group) =>
    resolveGroup(group, comparison, choices),
  );
  const pairsByCollection = groupBy(
    excludeDanglingReferences(resolvedPairs, comparison),
    ({ pair }) => pair.collectionName,
  );
  const changes = createRecordSet((name) =>
    (pairsByCollection.get(name) ?? [])
      .map(assignId)
      .concat(listRows(source.fixedChanges ?? {}, name)),
  );
  const plan = separationPlan ? composePlans(separationPlan, { changes }) : { changes };
  return {
    // A duplicate that one phone merged and another deleted takes its records back when it is kept.
    ...addSeparations(comparison.troop, plan),
    settings: source.settings,
    addedDecisionKeys: listDeclineKeys(comparison, choices),
    summary: {
      type: 'reconciliation',
      sourceType: source.type,
      sourceName: source.name,
      counts: countOperations(listAcceptedDifferences(comparison, choices)),
    },
  };
}
