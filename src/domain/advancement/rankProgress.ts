import {
  getRank,
  getRankRequirements,
  RANKS,
  RANKS_DESCENDING,
  type Rank,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { getLaterDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { isExactProvenance, type Provenance } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { RequirementCompletion } from '../records/types';

type RankDateStatus = 'known' | 'estimated' | 'unknown';

export interface RankAward {
  rank: Rank;
  /** The latest completion date of the rank. It is only an upper bound when `dateStatus` is unknown. */
  awardedOn: CalendarDate;
  /** Follows the provenance of the rank's last requirement. */
  dateStatus: RankDateStatus;
}

const DATE_STATUS_BY_PROVENANCE: Record<Provenance, RankDateStatus> = {
  implied: 'unknown',
  estimated: 'estimated',
  imported: 'known',
  entered: 'known',
};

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

/**
 * Lowers each inexact date to the date of its rank's last requirement or, when that is implied, to
 * the date of the rank above. The stored rows keep their dates, so no merge order matters.
 */
function capInexactDates(completionByRequirementId: Map<string, RequirementCompletion>): void {
  let higherRankDate: CalendarDate | undefined;
  for (const { code } of RANKS_DESCENDING) {
    const listCompletions = () =>
      getRankRequirements(code).map(({ id }) => completionByRequirementId.get(id));
    const rows = listCompletions();
    const lastRow = rows.at(-1);
    const rankDate = lastRow?.provenance === 'implied' ? undefined : lastRow?.completedOn;
    for (const row of rows) {
      if (!row || isExactProvenance(row.provenance)) continue;
      const maxDate = rankDate ?? (row.provenance === 'implied' ? higherRankDate : undefined);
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
    const rows = getRankRequirements(rank.code).map(({ id }) => completionByRequirementId.get(id));
    const lastRow = rows.at(-1);
    if (!lastRow || !rows.every((row) => row !== undefined)) break;
    awards.push({
      rank,
      awardedOn: rows.map((row) => row.completedOn).reduce(getLaterDate),
      dateStatus: DATE_STATUS_BY_PROVENANCE[lastRow.provenance],
    });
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

/** Returns null when `rankCode` is not earned or its date is unknown. */
export function findRankDate(progress: RankProgress, rankCode: RankCode): CalendarDate | null {
  const award = findRankAward(progress, rankCode);
  return award && award.dateStatus !== 'unknown' ? award.awardedOn : null;
}

/** In handbook order, hidden completions included. */
export function listRankCompletions(
  { completionByRequirementId }: RankProgress,
  rankCode: RankCode,
): RequirementCompletion[] {
  return getRankRequirements(rankCode)
    .map(({ id }) => completionByRequirementId.get(id))
    .filter((row) => row !== undefined);
}

/** Returns the completion of the last requirement of `rankCode`: its board of review or conference. */
export function findFinalCompletion(
  { completionByRequirementId }: RankProgress,
  rankCode: RankCode,
): RequirementCompletion | undefined {
  const requirement = getRankRequirements(rankCode).at(-1);
  return requirement && completionByRequirementId.get(requirement.id);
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
