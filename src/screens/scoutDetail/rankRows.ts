import {
  findPreviousRank,
  getRankRequirements,
  RANKS,
  type Rank,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { hasBackfill } from '@/domain/advancement/rankBackfill';
import {
  countNextRankRequirements,
  findRankAward,
  getRankProgress,
  isRankHidden,
  listRankCompletions,
} from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import { findRequirementHint } from '@/domain/eligibility/requirementHints';
import { memoizeByReference } from '@/domain/memoize';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Scout } from '@/domain/records/types';
import { formatCompletionDate, formatEarnedOn } from '@/formatting/advancement';
import { formatHint } from '@/formatting/eligibility';
import { t } from '@/i18n';

export interface RankHeaderDescriptor {
  type: 'rankHeader';
  key: RankCode;
  rank: Rank;
  state: 'locked' | 'collapsed' | 'expanded';
  statusText: string;
  /** The number of saved completions of a locked rank. */
  hiddenCount?: number;
  isFirst: boolean;
}

export interface RequirementDescriptor {
  type: 'requirement';
  /** The requirement's id. */
  key: string;
  panelPosition: 'following';
  requirement: Requirement;
  /** Undefined for an incomplete requirement. */
  dateText: string | undefined;
  hintText: string | undefined;
  isHintMet: boolean;
}

export interface BackfillDescriptor {
  type: 'backfill';
  key: string;
  rank: Rank;
  action: 'backfill' | 'addBackfillDate' | 'changeBackfillDate';
}

export type RanksTabRow =
  | RankHeaderDescriptor
  | RequirementDescriptor
  | BackfillDescriptor
  | {
      type: 'toolbar';
      key: string;
      panelPosition: 'following';
      hasCompletions: boolean;
      areCompletedHidden: boolean;
    }
  | { type: 'reportLinks'; key: string; scoutId: string; hasLifeRank: boolean }
  | { type: 'profile'; key: string; scout: Scout };

/** The user's choices. Without one, only the next rank is expanded. */
export type IsExpandedByRankCode = Partial<Record<RankCode, boolean>>;

const formatLockedStatus = memoizeByReference((previousRank: Rank) =>
  t('scoutDetail.ranks.locked', { rank: previousRank.title }),
);

function describeRankHeader(
  records: ScoutRecords,
  rank: Rank,
  isExpandedByRankCode: IsExpandedByRankCode,
): Pick<RankHeaderDescriptor, 'state' | 'statusText' | 'hiddenCount'> {
  const progress = getRankProgress(records);
  const previousRank = findPreviousRank(rank.code);
  if (previousRank && isRankHidden(progress, rank.code))
    return {
      state: 'locked',
      statusText: formatLockedStatus(previousRank),
      hiddenCount: listRankCompletions(progress, rank.code).length,
    };

  const award = findRankAward(progress, rank.code);
  const isExpanded = isExpandedByRankCode[rank.code] ?? rank === progress.nextRank;
  return {
    state: isExpanded ? 'expanded' : 'collapsed',
    statusText: award
      ? formatEarnedOn(award)
      : t('scoutDetail.ranks.incompleteCount', { count: progress.incompleteRequirements.length }),
  };
}

function listRequirementRows(
  records: ScoutRecords,
  rank: Rank,
  ruleContext: RuleContext,
  areCompletedHidden: boolean,
): RanksTabRow[] {
  const progress = getRankProgress(records);
  const isNextRank = rank === progress.nextRank;
  const requirements =
    isNextRank && areCompletedHidden
      ? progress.incompleteRequirements
      : getRankRequirements(rank.code);
  const rows = requirements.map((requirement): RanksTabRow => {
    const completion = progress.completionByRequirementId.get(requirement.id);
    const hint = completion ? null : findRequirementHint(records, requirement, ruleContext);
    return {
      type: 'requirement',
      key: requirement.id,
      panelPosition: 'following',
      requirement,
      dateText: completion && formatCompletionDate(completion),
      hintText: formatHint(hint),
      isHintMet: hint?.isMet ?? false,
    };
  });
  if (!isNextRank) return rows;
  const hasCompletions = countNextRankRequirements(progress).completedCount > 0;
  return [
    {
      type: 'toolbar',
      key: 'toolbar',
      panelPosition: 'following',
      hasCompletions,
      areCompletedHidden,
    },
    ...rows,
  ];
}

/** The offer to add an unknown date also shows while the rank is collapsed. */
function listBackfillRows(records: ScoutRecords, rank: Rank, isExpanded: boolean): RanksTabRow[] {
  const award = findRankAward(getRankProgress(records), rank.code);
  const row = { type: 'backfill', key: `${rank.code}.backfill`, rank } as const;
  if (award?.dateStatus === 'unknown') return [{ ...row, action: 'addBackfillDate' }];
  if (!isExpanded) return [];
  if (!award) return [{ ...row, action: 'backfill' }];
  return hasBackfill(records, rank.code) ? [{ ...row, action: 'changeBackfillDate' }] : [];
}

/** Returns the rows of the Ranks tab: the next rank, then earned ranks, then locked ranks. */
export function listRanksTabRows(
  records: ScoutRecords,
  ruleContext: RuleContext,
  isExpandedByRankCode: IsExpandedByRankCode,
  areCompletedHidden: boolean,
): RanksTabRow[] {
  const progress = getRankProgress(records);
  const lockedRanks = RANKS.filter((rank) => isRankHidden(progress, rank.code));
  const unlockedRanks = RANKS.filter((rank) => !lockedRanks.includes(rank)).reverse();
  const [firstSection = [], ...otherSections] = [...unlockedRanks, ...lockedRanks].map(
    (rank, index): RanksTabRow[] => {
      const header = describeRankHeader(records, rank, isExpandedByRankCode);
      return [
        { type: 'rankHeader', key: rank.code, rank, isFirst: index === 0, ...header },
        ...(header.state === 'expanded'
          ? listRequirementRows(records, rank, ruleContext, areCompletedHidden)
          : []),
        ...listBackfillRows(records, rank, header.state === 'expanded'),
      ];
    },
  );
  return [
    ...firstSection,
    {
      type: 'reportLinks',
      key: 'reportLinks',
      scoutId: records.scout.id,
      hasLifeRank: findRankAward(progress, 'life') !== undefined,
    },
    ...otherSections.flat(),
    { type: 'profile', key: 'profile', scout: records.scout },
  ];
}
