// The defaults for two different dates of one record.
import { getRank } from '@/catalogue';
import {
  findFinalCompletion,
  getRankProgress,
  type RankProgress,
} from '../advancement/rankProgress';
import { memoizeByReference } from '../memoize';
import { getCollection, type TroopRecord } from '../records/collections';
import { hasDateStatus, hasRetractedDate } from '../records/dateLog';
import { getFieldValue, getProvenance, getRecordDate } from '../records/fields';
import { combineRows } from './combineRows';
import { compareEvidence, compareProvenances, hasExactDate, sortByField } from './fieldOrder';
import { mergeWinningFields } from './mergeRows';
import { findRankCode, listLastRequirementIds, previewCompletions } from './rankPreview';
import { findResetRefusal } from './resetDefaults';
import type { Decision, DefaultContext, RecordPair, Rule, Side } from './types';

/** A date that was taken back, or that a user has refused, does not return by a later rule. */
function findRetraction(pair: RecordPair, { source }: DefaultContext): Decision | null {
  const { collectionName, local, incoming } = pair;
  const { dateField } = getCollection(collectionName);
  if (!dateField || !local || source.type === 'duplicate') return null;
  const [winner, loser] = sortByField(collectionName, local, incoming, dateField);
  const defaultChoice = winner === local ? 'local' : 'incoming';
  if (compareEvidence(collectionName, winner, loser, dateField) < 0)
    return { defaultChoice, reason: 'retractedDate' };
  const isConfirmed =
    hasDateStatus(collectionName, winner, 'confirmed') &&
    hasRetractedDate(winner, getRecordDate(collectionName, loser));
  return isConfirmed ? { defaultChoice, reason: 'confirmedDate' } : null;
}

/** Returns the side with the earlier date when only the other side's date is too late for its rank. */
function findOrderedSide(pair: RecordPair, progress: RankProgress): Side | null {
  const { collectionName, local, incoming } = pair;
  const rankCode = findRankCode(pair);
  if (!rankCode || !local || local.deleted || incoming.deleted) return null;
  const getDate = (row: TroopRecord) => String(getRecordDate(collectionName, row));
  const [earlierRow, laterRow] =
    getDate(local) < getDate(incoming) ? [local, incoming] : [incoming, local];

  // A rank's date is the latest date of its requirements, so `laterRow` would replace an exact rank
  // date. Whoever corrects a date that they had is told so, and may move that one rank.
  const isCorrection = hasDateStatus(collectionName, earlierRow, 'retracted', laterRow);
  const maxDates = listLastRequirementIds(progress, rankCode)
    .slice(isCorrection ? 1 : 0)
    .flatMap((id) => progress.completionByRequirementId.get(id) ?? [])
    .filter(hasExactDate)
    .map(getDate);
  // Only an exact rank date is evidence enough to prefer an inexact date to a stronger one.
  const higherAward = progress.awards[getRank(rankCode).order];
  if (higherAward && (hasExactDate(earlierRow) || compareProvenances(earlierRow, laterRow) >= 0))
    maxDates.push(higherAward.awardedOn);

  const isTooLate = (row: TroopRecord) => maxDates.some((maxDate) => getDate(row) > maxDate);
  if (!isTooLate(laterRow) || isTooLate(earlierRow)) return null;
  return earlierRow === local ? 'local' : 'incoming';
}

function previewMergedRow(pair: RecordPair, context: DefaultContext): TroopRecord {
  const { collectionName, local, incoming } = pair;
  if (!local) return incoming;
  if (context.source.type === 'duplicate') return combineRows(collectionName, local, incoming);
  if (findResetRefusal(pair, context)) return local.deleted ? incoming : local;
  return mergeWinningFields(pair);
}

/** Returns the ranks that the defaults would give. Each rank's date limits those below, so the highest is decided first. */
const getMergedProgress = memoizeByReference((context: DefaultContext): RankProgress => {
  const orderedRowByPair = new Map<RecordPair, TroopRecord | undefined>();
  const previewProgress = () =>
    getRankProgress(
      previewCompletions(
        context,
        (pair) => orderedRowByPair.get(pair) ?? previewMergedRow(pair, context),
      ),
    );
  let progress = previewProgress();
  for (const lastId of listLastRequirementIds(progress, 'scout').reverse()) {
    const pair = context.group.members.find(
      (member) => getFieldValue(member.incoming, 'requirementId') === lastId,
    );
    const side = pair && !findRetraction(pair, context) && findOrderedSide(pair, progress);
    if (!side) continue;
    orderedRowByPair.set(pair, pair[side]);
    progress = previewProgress();
  }
  return progress;
});

export const acceptRetraction: Rule = ({ pair, fieldName }, context) =>
  fieldName === getCollection(pair.collectionName).dateField ? findRetraction(pair, context) : null;

export const keepRankOrder: Rule = ({ pair, fieldName }, context) => {
  if (fieldName !== 'completedOn' || !findRankCode(pair)) return null;
  const side = findOrderedSide(pair, getMergedProgress(context));
  return side && { defaultChoice: side, reason: 'rankOrder' };
};

/** Of two estimates, the one that a person's rank date gave wins over a newer one from a file. */
export const keepCorrectedEstimate: Rule = ({ pair, fieldName }, context) => {
  const { local, incoming } = pair;
  const rankCode = findRankCode(pair);
  if (!rankCode || fieldName === 'deleted' || !local) return null;
  if ([local, incoming].some((row) => getProvenance(row) !== 'estimated')) return null;
  const lastRow = findFinalCompletion(getMergedProgress(context), rankCode);
  if (lastRow?.provenance !== 'entered') return null;
  const row = [local, incoming].find(
    (side) => getFieldValue(side, fieldName) === lastRow.completedOn,
  );
  return row ? { defaultChoice: row === local ? 'local' : 'incoming', reason: 'provenance' } : null;
};
