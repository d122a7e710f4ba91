import { groupBy } from '../arrays';
import { isScoutCollection, type TroopRecord } from '../records/collections';
import { getFieldValue, getRecordKey } from '../records/fields';
import { deriveItemRecordId } from '../records/ids';
import { createRecordSet, listRows } from '../records/troop';
import type { WriteOperation, WritePlan } from '../records/types';
import { getDeclineKey } from './defaults';
import type { ResolvedPair } from './mergeRows';
import { getChoice, resolveRecord } from './resolveRecord';
import {
  UNASSIGNED_ID,
  type Choices,
  type ComparedRecord,
  type Comparison,
  type Difference,
  type RecordGroup,
} from './types';

export function listUnansweredDifferences(
  { listedDifferences }: Comparison,
  choices: Choices,
): Difference[] {
  return listedDifferences.filter(
    ({ key, defaultChoice }) => defaultChoice === null && !choices.has(key),
  );
}

/** Returns the listed differences that change this phone's records. */
export function listAcceptedDifferences(comparison: Comparison, choices: Choices): Difference[] {
  const omittedScoutIds = new Set<string | null>();
  for (const [scoutId, { root }] of comparison.groupByScoutId) {
    if (!acceptsMembers(root, resolveRecord(root, comparison, choices)))
      omittedScoutIds.add(scoutId);
  }
  return comparison.listedDifferences.filter(
    (difference) =>
      (getChoice(difference, choices) ?? 'local') !== 'local' &&
      !omittedScoutIds.has(difference.pair.scoutId),
  );
}

export function countOperations(
  differences: readonly Difference[],
): Record<WriteOperation, number> {
  const counts = { add: 0, change: 0, remove: 0 };
  for (const { operation } of differences) counts[operation] += 1;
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

function assignId({ pair: { collectionName, scoutId, stored }, row }: ResolvedPair): TroopRecord {
  if (stored) return { ...row, id: stored.id };
  if (row.id !== UNASSIGNED_ID || scoutId === null) return row;
  return { ...row, id: deriveItemRecordId(scoutId, getRecordKey(collectionName, row)) };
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

/** Plans the write for `comparison`. An unanswered difference keeps this phone's value. */
export function planReconciliation(
  comparison: Comparison,
  choices: Choices = new Map(),
): WritePlan {
  const { source, activityGroups, groupByScoutId, listedDifferences } = comparison;
  const resolvedPairs = [...activityGroups, ...groupByScoutId.values()].flatMap((group) =>
    resolveGroup(group, comparison, choices),
  );
  const pairsByCollection = groupBy(
    excludeDanglingReferences(resolvedPairs, comparison),
    ({ pair }) => pair.collectionName,
  );
  return {
    changes: createRecordSet((name) =>
      (pairsByCollection.get(name) ?? [])
        .map(assignId)
        .concat(listRows(source.fixedChanges ?? {}, name)),
    ),
    settings: source.settings,
    addedDeclinedKeys: listedDifferences
      .filter(
        (difference) =>
          difference.defaultChoice !== 'local' && getChoice(difference, choices) === 'local',
      )
      .map((difference) => getDeclineKey(difference, source)),
    summary: {
      type: 'reconciliation',
      sourceType: source.type,
      sourceName: source.name,
      counts: countOperations(listAcceptedDifferences(comparison, choices)),
    },
  };
}
