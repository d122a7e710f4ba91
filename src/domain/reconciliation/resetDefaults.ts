// The defaults for a dated record that is live on one side and a tombstone on the other.
import { getRankRequirements } from '@/catalogue';
import { findRankAward, getRankProgress } from '../advancement/rankProgress';
import { toCalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { getCollection, type TroopRecord } from '../records/collections';
import { hasDateStatus, hasRetractedDate } from '../records/dateLog';
import { getFieldValue, getProvenance, getRecordDate } from '../records/fields';
import { EMPTY_TROOP } from '../records/troop';
import { compareProvenances, hasExactDate } from './fieldOrder';
import { isResetOfDate } from './outrankedDates';
import { findRankCode, listLastRequirementIds, previewCompletions } from './rankPreview';
import {
  getOtherSide,
  type Decision,
  type DefaultContext,
  type Reason,
  type RecordPair,
  type Rule,
  type Side,
} from './types';

const getResetDate = (tombstone: TroopRecord) => toCalendarDate(new Date(tombstone.updatedAt));

const getSourceRecords = memoizeByReference((context: DefaultContext) =>
  previewCompletions({ ...context, troop: EMPTY_TROOP }, (pair) => pair.incoming),
);

/** True when `liveSide` has this rank or a higher one, or an exact date for it, that the other side never had. */
function hasUnseenRankEvidence(pair: RecordPair, liveSide: Side, context: DefaultContext): boolean {
  const rankCode = findRankCode(pair);
  const storedRecords = context.troop.recordsByScoutId.get(context.group.root.key);
  if (!rankCode || !storedRecords) return false;
  const recordsBySide = { local: storedRecords, incoming: getSourceRecords(context) };
  return listLastRequirementIds(getRankProgress(recordsBySide[liveSide]), rankCode).some(
    (lastId) => {
      const [liveRow, otherRow] = [liveSide, getOtherSide(liveSide)].map((side) =>
        recordsBySide[side].requirementCompletions.find((row) => row.requirementId === lastId),
      );
      return !otherRow || (liveRow && hasExactDate(liveRow) && !hasExactDate(otherRow));
    },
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

/** A reset says nothing about better evidence than it removed, a later completion, or a date that it never had. */
function findUnrelatedResetReason(
  pair: RecordPair,
  liveSide: Side,
  context: DefaultContext,
): Reason | null {
  const { collectionName } = pair;
  const liveRow = pair[liveSide];
  const tombstone = pair[getOtherSide(liveSide)];
  if (!liveRow || !tombstone || hasDateStatus(collectionName, liveRow, 'retracted', tombstone))
    return null;
  const isWeakerReset = hasExactDate(tombstone)
    ? isRemovedWithEstimates(pair, liveSide, context)
    : compareProvenances(liveRow, tombstone) > 0;
  if (isWeakerReset) return 'inexactReset';
  const liveDate = String(getRecordDate(collectionName, liveRow));
  if (isResetOfDate(collectionName, tombstone, liveDate)) return null;
  if (getResetDate(tombstone) < liveDate) return 'earlierReset';
  const isIndependent =
    context.source.type !== 'import' &&
    !hasRetractedDate(liveRow, getRecordDate(collectionName, tombstone));
  return isIndependent ? 'unrelatedReset' : null;
}

/** Returns the default that keeps the live side of `pair` against a reset, or null for none. */
export function findResetRefusal(pair: RecordPair, context: DefaultContext): Decision | null {
  const { collectionName, local, incoming } = pair;
  if (!local || local.deleted === incoming.deleted || !getCollection(collectionName).dateField)
    return null;
  const liveSide = local.deleted ? 'incoming' : 'local';
  const reason =
    findUnrelatedResetReason(pair, liveSide, context) ??
    (hasUnseenRankEvidence(pair, liveSide, context) ? 'awardedRank' : null);
  return reason && { defaultChoice: liveSide, reason };
}

export const refuseUninformedReset: Rule = ({ pair }, context) => findResetRefusal(pair, context);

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
