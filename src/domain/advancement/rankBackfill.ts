// A backfill records a rank that was earned elsewhere, where only the date of the rank is known.
// Its records are provisional, so they never replace exact dates on another phone.
import { getRank, getRankRequirements, RANKS, type RankCode } from '@/catalogue';
import { getLaterDate, type CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';
import type { RequirementCompletion, WritePlan } from '../records/types';
import {
  createTombstones,
  isProvisional,
  reviseRecord,
  toProvisionalInstant,
} from '../records/versions';
import { createPresentation, createRequirementCompletion } from './itemRecords';
import { findRankAward, getRankProgress } from './rankProgress';

function listRankCodesThrough(rankCode: RankCode): RankCode[] {
  return RANKS.slice(0, getRank(rankCode).order).map((rank) => rank.code);
}

function listRankCompletions(records: ScoutRecords, rankCode: RankCode): RequirementCompletion[] {
  const { completionByRequirementId } = getRankProgress(records);
  return getRankRequirements(rankCode).flatMap(({ id }) => completionByRequirementId.get(id) ?? []);
}

/** Completes every open requirement through `rankCode` on `date`, and marks those ranks presented. */
export function planRankBackfill(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
): WritePlan {
  const provisionalNow = toProvisionalInstant(now);
  const progress = getRankProgress(records);
  const unearnedRankCodes = listRankCodesThrough(rankCode).filter(
    (code) => !findRankAward(progress, code),
  );
  const requirementCompletions = unearnedRankCodes
    .flatMap(getRankRequirements)
    .filter(({ id }) => !progress.completionByRequirementId.has(id))
    .map(({ id }) =>
      createRequirementCompletion(
        records,
        { requirementId: id, completedOn: date, source: 'individual', isBackfilled: true },
        provisionalNow,
      ),
    );
  const presentations = unearnedRankCodes.map((awardId) =>
    createPresentation(records, { awardType: 'rank', awardId, presentedOn: date }, provisionalNow),
  );
  return { changes: { requirementCompletions, presentations } };
}

/** Returns the latest date among the backfilled completions of `rankCode`, or null for none. */
export function findBackfillDate(records: ScoutRecords, rankCode: RankCode): CalendarDate | null {
  const dates = listRankCompletions(records, rankCode)
    .filter((row) => row.isBackfilled)
    .map((row) => row.completedOn);
  return dates.length > 0 ? dates.reduce(getLaterDate) : null;
}

/**
 * Moves the backfilled completions of `rankCode` to `date`. Backfilled completions of lower ranks
 * move too when they share the previous date or would otherwise be later than `date`.
 */
export function planBackfillDateChange(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
  now: string,
): WritePlan {
  const provisionalNow = toProvisionalInstant(now);
  const previousDate = findBackfillDate(records, rankCode);
  const requirementCompletions = listRankCodesThrough(rankCode).flatMap((code) =>
    listRankCompletions(records, code)
      .filter(({ isBackfilled, completedOn }) => isBackfilled && completedOn !== date)
      .filter(
        ({ completedOn }) =>
          code === rankCode || completedOn === previousDate || completedOn > date,
      )
      .map((row) => reviseRecord(row, { completedOn: date }, provisionalNow)),
  );
  return { changes: { requirementCompletions } };
}

/** Deletes the backfilled completions of `rankCode` and every higher rank, with their presentations. */
export function planBackfillRemoval(
  records: ScoutRecords,
  rankCode: RankCode,
  now: string,
): WritePlan {
  const provisionalNow = toProvisionalInstant(now);
  const ranks = RANKS.slice(getRank(rankCode).order - 1);
  const completions = ranks
    .flatMap(({ code }) => listRankCompletions(records, code))
    .filter((row) => row.isBackfilled);
  const presentations = records.presentations.filter(
    (row) => isProvisional(row) && ranks.some(({ code }) => code === row.awardId),
  );
  return {
    changes: {
      requirementCompletions: createTombstones(completions, provisionalNow),
      presentations: createTombstones(presentations, provisionalNow),
    },
  };
}

/** Returns the rank date after a backfill on `date`: an individual completion may be later. */
export function getRankDateAfterBackfill(
  records: ScoutRecords,
  rankCode: RankCode,
  date: CalendarDate,
): CalendarDate {
  return listRankCompletions(records, rankCode)
    .filter((row) => !row.isBackfilled)
    .map((row) => row.completedOn)
    .reduce(getLaterDate, date);
}
