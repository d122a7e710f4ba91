import {
  findPreviousRank,
  getRankRequirements,
  RANKS,
  type Rank,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { findBackfillDate } from '@/domain/advancement/rankBackfill';
import { findRankAward, getRankProgress, isRankHidden } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { CalendarDate } from '@/domain/dates';
import { findRequirementHint } from '@/domain/eligibility/requirementHints';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Scout } from '@/domain/records/types';
import { formatDate } from '@/formatting/dates';
import { formatHint } from '@/formatting/eligibility';
import { t } from '@/i18n';

export interface RankHeaderDescriptor {
  type: 'rankHeader';
  key: RankCode;
  rank: Rank;
  state: 'locked' | 'collapsed' | 'expanded';
  statusText: string;
  isFirst: boolean;
}

export interface RequirementDescriptor {
  type: 'requirement';
  /** The requirement's id. */
  key: string;
  requirement: Requirement;
  completedOn: CalendarDate | undefined;
  hintText: string | undefined;
  isHintMet: boolean;
}

export type RanksTabRow =
  | RankHeaderDescriptor
  | RequirementDescriptor
  | { type: 'backfill'; key: string; rank: Rank; isEarned: boolean }
  | { type: 'eaglePath'; key: string; scoutId: string }
  | { type: 'profile'; key: string; scout: Scout };

/** The user's choices. Without one, only the next rank is expanded. */
export type IsExpandedByRankCode = Partial<Record<RankCode, boolean>>;

function describeRankHeader(
  records: ScoutRecords,
  rank: Rank,
  isExpandedByRankCode: IsExpandedByRankCode,
): Pick<RankHeaderDescriptor, 'state' | 'statusText'> {
  const progress = getRankProgress(records);
  const previousRank = findPreviousRank(rank.code);
  if (previousRank && isRankHidden(progress, rank.code))
    return {
      state: 'locked',
      statusText: t('scoutDetail.ranks.locked', { rank: previousRank.title }),
    };

  const award = findRankAward(progress, rank.code);
  const isExpanded = isExpandedByRankCode[rank.code] ?? rank === progress.nextRank;
  return {
    state: isExpanded ? 'expanded' : 'collapsed',
    statusText: award
      ? t('scoutDetail.ranks.earnedOn', { date: formatDate(award.awardedOn) })
      : t('scoutDetail.ranks.incompleteCount', { count: progress.incompleteRequirements.length }),
  };
}

function listRankContents(
  records: ScoutRecords,
  rank: Rank,
  ruleContext: RuleContext,
): RanksTabRow[] {
  const progress = getRankProgress(records);
  const rows = getRankRequirements(rank.code).map((requirement): RanksTabRow => {
    const completedOn = progress.completionByRequirementId.get(requirement.id)?.completedOn;
    const hint = completedOn ? null : findRequirementHint(records, requirement, ruleContext);
    return {
      type: 'requirement',
      key: requirement.id,
      requirement,
      completedOn,
      hintText: formatHint(hint),
      isHintMet: hint?.isMet ?? false,
    };
  });
  const isEarned = rank !== progress.nextRank;
  if (isEarned && findBackfillDate(records, rank.code) === null) return rows;
  return [...rows, { type: 'backfill', key: `${rank.code}.backfill`, rank, isEarned }];
}

/** Returns the rows of the Ranks tab: the next rank, then earned ranks, then locked ranks. */
export function listRanksTabRows(
  records: ScoutRecords,
  ruleContext: RuleContext,
  isExpandedByRankCode: IsExpandedByRankCode,
): RanksTabRow[] {
  const progress = getRankProgress(records);
  const lockedRanks = RANKS.filter((rank) => isRankHidden(progress, rank.code));
  const unlockedRanks = RANKS.filter((rank) => !lockedRanks.includes(rank)).reverse();
  const [firstSection = [], ...otherSections] = [...unlockedRanks, ...lockedRanks].map(
    (rank, index): RanksTabRow[] => {
      const header = describeRankHeader(records, rank, isExpandedByRankCode);
      return [
        { type: 'rankHeader', key: rank.code, rank, isFirst: index === 0, ...header },
        ...(header.state === 'expanded' ? listRankContents(records, rank, ruleContext) : []),
      ];
    },
  );
  return [
    ...firstSection,
    { type: 'eaglePath', key: 'eaglePath', scoutId: records.scout.id },
    ...otherSections.flat(),
    { type: 'profile', key: 'profile', scout: records.scout },
  ];
}
