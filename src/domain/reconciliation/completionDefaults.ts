import { findRequirement, getRank, getRankRequirements, type RankCode } from '@/catalogue';
import {
  findFinalCompletion,
  findRankAward,
  getRankProgress,
  type RankProgress,
} from '../advancement/rankProgress';
import { toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { getCollection, type TroopRecord } from '../records/collections';
import { getFieldValue, getProvenance, getRecordDate } from '../records/fields';
import { EMPTY_TROOP } from '../records/troop';
import { compareProvenances, hasExactDate } from './fieldOrder';
import { mergeWinningFields, previewScoutRecords } from './mergeRows';
import type { DefaultContext, RecordPair, Rule, Side } from './types';

const getOtherSide = (side: Side): Side => (side === 'local' ? 'incoming' : 'local');

const getResetDate = (tombstone: TroopRecord) => toCalendarDate(new Date(tombstone.updatedAt));

function findRankCode({ collectionName, incoming }: RecordPair) {
  if (collectionName !== 'requirementCompletions') return undefined;
  return findRequirement(String(getFieldValue(incoming, 'requirementId')))?.rankCode;
}

function previewCompletions(
  { troop, group }: DefaultContext,
  getRow: (pair: RecordPair) => TroopRecord,
) {
  const pairs = group.members.filter((pair) => pair.collectionName === 'requirementCompletions');
  return previewScoutRecords(
    troop,
    group.root,
    pairs.map((pair) => ({ pair, row: getRow(pair) })),
  );
}

const getMergedRecords = memoizeByReference((context: DefaultContext) =>
  previewCompletions(context, (pair) => mergeWinningFields(pair)),
);

const getSourceRecords = memoizeByReference((context: DefaultContext) =>
  previewCompletions({ ...context, troop: EMPTY_TROOP }, (pair) => pair.incoming),
);

/** Returns the last requirement of `rankCode` and of each higher rank, as far as they are earned. */
function listLastRequirementIds({ awards }: RankProgress, rankCode: RankCode): string[] {
  return awards
    .slice(getRank(rankCode).order - 1)
    .flatMap(({ rank }) => getRankRequirements(rank.code).at(-1)?.id ?? []);
}

/** True when `liveSide` has an exact date for this rank or a higher one that the other side never had. */
function hasUnseenRankEvidence(pair: RecordPair, liveSide: Side, context: DefaultContext): boolean {
  const rankCode = findRankCode(pair);
  const storedRecords = context.troop.recordsByScoutId.get(context.group.root.key);
  if (!rankCode || !storedRecords) return false;
  const recordsBySide = { local: storedRecords, incoming: getSourceRecords(context) };
  const hasExactRow = (side: Side, requirementId: string) =>
    recordsBySide[side].requirementCompletions.some(
      (row) => row.requirementId === requirementId && hasExactDate(row),
    );
  return listLastRequirementIds(getRankProgress(recordsBySide[liveSide]), rankCode).some(
    (lastId) => hasExactRow(liveSide, lastId) && !hasExactRow(getOtherSide(liveSide), lastId),
  );
}

/**
 * True when `pair` is a rank's last requirement that was removed with the rank's estimates, and
 * `liveSide` has better evidence for one of the removed records.
 */
function isRemovedWithEstimates(
  pair: RecordPair,
  liveSide: Side,
  { group }: DefaultContext,
): boolean {
  const rankCode = findRankCode(pair);
  const lastId = rankCode && getRankRequirements(rankCode).at(-1)?.id;
  if (!lastId || getFieldValue(pair.incoming, 'requirementId') !== lastId) return false;
  const removals = group.members.flatMap((member) => {
    const removed = member[getOtherSide(liveSide)];
    return removed?.deleted && findRankCode(member) === rankCode
      ? [{ removed, live: member[liveSide] }]
      : [];
  });
  return (
    removals.some(({ removed }) => !hasExactDate(removed)) &&
    removals.some(
      ({ removed, live }) => live && !live.deleted && compareProvenances(live, removed) > 0,
    )
  );
}

/** A reset says nothing about better evidence than it removed, or about a later completion. */
export const ignoreUnrelatedReset: Rule = ({ pair, fieldName }, context) => {
  const { collectionName, local, incoming } = pair;
  if (!local || fieldName !== 'deleted' || !getCollection(collectionName).dateField) return null;
  const liveSide = local.deleted ? 'incoming' : 'local';
  const [tombstone, liveRow] = local.deleted ? [local, incoming] : [incoming, local];
  const isWeakerReset = hasExactDate(tombstone)
    ? isRemovedWithEstimates(pair, liveSide, context)
    : compareProvenances(liveRow, tombstone) > 0;
  if (isWeakerReset) return { defaultChoice: liveSide, reason: 'inexactReset' };
  const liveDate = String(getRecordDate(collectionName, liveRow));
  const isEarlierReset =
    getResetDate(tombstone) < liveDate && liveDate !== getRecordDate(collectionName, tombstone);
  return isEarlierReset ? { defaultChoice: liveSide, reason: 'earlierReset' } : null;
};

/** A reset does not take away a rank that the resetting phone never knew to be earned. */
export const keepAwardedRank: Rule = ({ pair, fieldName }, context) => {
  if (!pair.local || fieldName !== 'deleted') return null;
  const liveSide = pair.local.deleted ? 'incoming' : 'local';
  return hasUnseenRankEvidence(pair, liveSide, context)
    ? { defaultChoice: liveSide, reason: 'awardedRank' }
    : null;
};

/** Returns each exact date on which `rankCode` or a rank above it was earned. */
function listExactRankDates(progress: RankProgress, rankCode: RankCode): CalendarDate[] {
  return listLastRequirementIds(progress, rankCode)
    .flatMap((id) => progress.completionByRequirementId.get(id) ?? [])
    .filter(hasExactDate)
    .map(({ completedOn }) => completedOn);
}

export const keepRankOrder: Rule = ({ pair, fieldName, winner }, context) => {
  const rankCode = findRankCode(pair);
  const winningRow = pair[winner];
  const otherRow = pair[getOtherSide(winner)];
  if (!rankCode || fieldName === 'deleted' || !winningRow || !otherRow) return null;
  const progress = getRankProgress(getMergedRecords(context));
  // Only an exact rank date is evidence enough to prefer an inexact date to a stronger one.
  const isOtherWeaker = !hasExactDate(otherRow) && compareProvenances(winningRow, otherRow) > 0;
  const higherRankDate = isOtherWeaker
    ? undefined
    : progress.awards[getRank(rankCode).order]?.awardedOn;
  const maxDates = [higherRankDate, ...listExactRankDates(progress, rankCode)];
  const isTooLate = (row: TroopRecord) =>
    maxDates.some(
      (maxDate) => maxDate !== undefined && String(getFieldValue(row, fieldName)) > maxDate,
    );
  return isTooLate(winningRow) && !isTooLate(otherRow)
    ? { defaultChoice: getOtherSide(winner), reason: 'rankOrder' }
    : null;
};

/** Of two estimates, the one that a person's rank date gave wins over a newer one from a file. */
export const keepCorrectedEstimate: Rule = ({ pair, fieldName, winner }, context) => {
  const rankCode = findRankCode(pair);
  const otherRow = pair[getOtherSide(winner)];
  if (!rankCode || fieldName === 'deleted' || !otherRow) return null;
  if ([pair.local, pair.incoming].some((row) => row && getProvenance(row) !== 'estimated'))
    return null;
  const lastRow = findFinalCompletion(getRankProgress(getMergedRecords(context)), rankCode);
  return lastRow?.provenance === 'entered' &&
    lastRow.completedOn === getFieldValue(otherRow, fieldName)
    ? { defaultChoice: getOtherSide(winner), reason: 'provenance' }
    : null;
};

export const restoreImportedItem: Rule = ({ pair, fieldName }, context) => {
  const { collectionName, local, incoming } = pair;
  const fileDate = getRecordDate(collectionName, incoming);
  if (context.source.type !== 'import' || fieldName !== 'deleted' || !local || !fileDate)
    return null;
  const rankCode = findRankCode(pair);
  // Only Scoutbook's own export has report steps, and it proves them.
  const isDeliberateReset =
    getFieldValue(incoming, 'step') !== 'report' &&
    getProvenance(local) === 'entered' &&
    getResetDate(local) > fileDate &&
    !(rankCode && findRankAward(getRankProgress(getSourceRecords(context)), rankCode));
  return { defaultChoice: isDeliberateReset ? 'local' : 'incoming', reason: 'locallyDeleted' };
};
