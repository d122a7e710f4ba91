import {
  findRankRequirement,
  getRank,
  getRankRequirements,
  getRequirement,
  type Rank,
  type Requirement,
} from '@/catalogue';
import { getBadgeProgress } from '../advancement/badgeProgress';
import type { AdvancementItem } from '../advancement/completions';
import { findRankAward, getRankProgress } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import { getLaterDate, type CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';
import { getBadgeCounters } from './badgeCounts';
import { areCountersMet, type Counter } from './counters';
import { findTenureDate } from './tenure';

export type CompletionWarning =
  | { type: 'tenure'; eligibleOn: CalendarDate }
  | { type: 'badgeCount'; counters: Counter[] }
  | { type: 'rankDate'; rank: Rank; previousDate: CalendarDate; resultingDate: CalendarDate };

function listBoardWarnings(
  records: ScoutRecords,
  rank: Rank,
  date: CalendarDate,
): CompletionWarning[] {
  const warnings: CompletionWarning[] = [];
  const eligibleOn = findTenureDate(records, rank.code);
  if (eligibleOn && date < eligibleOn) warnings.push({ type: 'tenure', eligibleOn });

  const badgeRequirement = findRankRequirement(rank.code, 'badges');
  const awardsByDate = getBadgeProgress(records).awards.filter(({ earnedOn }) => earnedOn <= date);
  const counters = badgeRequirement ? getBadgeCounters(awardsByDate, badgeRequirement) : [];
  if (!areCountersMet(counters)) warnings.push({ type: 'badgeCount', counters });
  return warnings;
}

function listRankDateWarnings(
  records: ScoutRecords,
  rank: Rank,
  requirements: readonly Requirement[],
  date: CalendarDate,
): CompletionWarning[] {
  const progress = getRankProgress(records);
  const getSavedDate = ({ id }: Requirement) =>
    progress.completionByRequirementId.get(id)?.completedOn;
  const rankRequirements = getRankRequirements(rank.code);
  const dates = rankRequirements.map((requirement) =>
    requirements.includes(requirement) ? date : getSavedDate(requirement),
  );
  // A rank whose final review is recorded has that date, even while another requirement is missing.
  const previousDate =
    findRankAward(progress, rank.code)?.awardedOn ?? rankRequirements.map(getSavedDate).at(-1);
  if (!previousDate || !dates.every((value) => value !== undefined)) return [];

  const resultingDate = dates.reduce(getLaterDate);
  return resultingDate === previousDate
    ? []
    : [{ type: 'rankDate', rank, previousDate, resultingDate }];
}

/** Returns the consequences of completing `items` on `date` that the user should check. None blocks. */
export function listCompletionWarnings(
  records: ScoutRecords,
  items: readonly AdvancementItem[],
  date: CalendarDate,
): CompletionWarning[] {
  const allRequirements = items
    .filter(({ type }) => type === 'requirement')
    .map(({ id }) => getRequirement(id));
  return [...groupBy(allRequirements, ({ rankCode }) => getRank(rankCode))].flatMap(
    ([rank, requirements]) => {
      const hasBoard = requirements.some(({ kind }) => kind === 'board_of_review');
      return [
        ...(hasBoard ? listBoardWarnings(records, rank, date) : []),
        ...listRankDateWarnings(records, rank, requirements, date),
      ];
    },
  );
}
