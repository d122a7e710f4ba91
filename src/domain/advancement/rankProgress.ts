import {
  getRank,
  getRankRequirements,
  RANKS,
  type Rank,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { getLaterDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { isExactProvenance } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { RequirementCompletion } from '../records/types';

export interface RankAward {
  rank: Rank;
  /** The latest completion date among the rank's requirements. */
  awardedOn: CalendarDate;
}

export interface RankProgress {
  /** Completions that are not deleted, hidden ones included. */
  completionByRequirementId: ReadonlyMap<string, RequirementCompletion>;
  /** Earned ranks, lowest first. */
  awards: readonly RankAward[];
  currentRank: Rank | null;
  /** Null for an Eagle Scout. */
  nextRank: Rank | null;
  /** The incomplete requirements of `nextRank`. */
  incompleteRequirements: readonly Requirement[];
}

const RANKS_DESCENDING = [...RANKS].reverse();

/**
 * Lowers each inexact date to the exact date of its rank's last requirement, and each implied date
 * to the date of the rank above. The stored rows keep their dates, so no merge order matters.
 */
function capInexactDates(completionByRequirementId: Map<string, RequirementCompletion>): void {
  let higherRankDate: CalendarDate | undefined;
  for (const { code } of RANKS_DESCENDING) {
    const listCompletions = () =>
      getRankRequirements(code).map(({ id }) => completionByRequirementId.get(id));
    const rows = listCompletions();
    const lastRow = rows.at(-1);
    const exactDate =
      lastRow && isExactProvenance(lastRow.provenance) ? lastRow.completedOn : undefined;
    for (const row of rows) {
      if (!row || isExactProvenance(row.provenance)) continue;
      const maxDate = exactDate ?? (row.provenance === 'implied' ? higherRankDate : undefined);
      if (maxDate && row.completedOn > maxDate)
        completionByRequirementId.set(row.requirementId, { ...row, completedOn: maxDate });
    }
    const dates = listCompletions().map((row) => row?.completedOn);
    if (dates.every((date) => date !== undefined)) higherRankDate = dates.reduce(getLaterDate);
  }
}

export const getRankProgress = memoizeByReference((records: ScoutRecords): RankProgress => {
  const completionByRequirementId = new Map<string, RequirementCompletion>();
  for (const completion of records.requirementCompletions) {
    if (!completion.deleted) completionByRequirementId.set(completion.requirementId, completion);
  }

  if (records.requirementCompletions.some(({ provenance }) => !isExactProvenance(provenance))) {
    capInexactDates(completionByRequirementId);
  }

  const awards: RankAward[] = [];
  for (const rank of RANKS) {
    const dates = getRankRequirements(rank.code).map(
      ({ id }) => completionByRequirementId.get(id)?.completedOn,
    );
    if (!dates.every((date) => date !== undefined)) break;
    awards.push({ rank, awardedOn: dates.reduce(getLaterDate) });
  }

  const nextRank = RANKS[awards.length] ?? null;
  const nextRequirements = nextRank ? getRankRequirements(nextRank.code) : [];
  return {
    completionByRequirementId,
    awards,
    currentRank: awards.at(-1)?.rank ?? null,
    nextRank,
    incompleteRequirements: nextRequirements.filter(({ id }) => !completionByRequirementId.has(id)),
  };
});

export function findRankAward(progress: RankProgress, rankCode: RankCode): RankAward | undefined {
  return progress.awards.find(({ rank }) => rank.code === rankCode);
}

/** Completions of a rank above `progress.nextRank` are stored but not displayed. */
export function isRankHidden(progress: RankProgress, rankCode: RankCode): boolean {
  return getRank(rankCode).order > progress.awards.length + 1;
}

/** Both counts are 0 when there is no next rank. */
export function countNextRankRequirements({ nextRank, incompleteRequirements }: RankProgress) {
  const totalCount = nextRank ? getRankRequirements(nextRank.code).length : 0;
  return { completedCount: totalCount - incompleteRequirements.length, totalCount };
}
