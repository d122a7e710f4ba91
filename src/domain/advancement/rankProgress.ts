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

export const getRankProgress = memoizeByReference((records: ScoutRecords): RankProgress => {
  const completionByRequirementId = new Map<string, RequirementCompletion>();
  for (const completion of records.requirementCompletions) {
    if (!completion.deleted) completionByRequirementId.set(completion.requirementId, completion);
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
