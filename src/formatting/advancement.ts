import {
  getBadge,
  getRank,
  getRequirement,
  type MeritBadge,
  type Rank,
  type Requirement,
} from '@/catalogue';
import type { AdvancementItem } from '@/domain/advancement/completions';
import type { RankAward } from '@/domain/advancement/rankProgress';
import { groupBy } from '@/domain/arrays';
import type { RequirementCompletion } from '@/domain/records/types';
import { t } from '@/i18n';
import { formatDate } from './dates';
import { joinDetails } from './text';

/** Names the date of `items`, which are all of one type. */
export function formatDateLabel(items: readonly AdvancementItem[]): string {
  return t(`common.dateLabels.${items[0]?.type === 'badge' ? 'earnedOn' : 'completedOn'}`);
}

export function formatCurrentRank(rank: Rank | null): string {
  return rank?.title ?? t('common.rankNone');
}

export function formatRankDate({ awardedOn, dateStatus }: RankAward): string {
  return dateStatus === 'unknown' ? t('eligibility.dateUnknown') : formatDate(awardedOn);
}

export function formatEarnedOn({ awardedOn, dateStatus }: RankAward): string {
  return dateStatus === 'unknown'
    ? t('scoutDetail.ranks.earnedUndated')
    : t('scoutDetail.ranks.earnedOn', { date: formatDate(awardedOn) });
}

/** An implied date is only an upper bound, so it is not shown. */
export function formatCompletionDate({ completedOn, provenance }: RequirementCompletion): string {
  return provenance === 'implied' ? t('eligibility.dateUnknown') : formatDate(completedOn);
}

/** Returns a name such as "Second Class 2f". */
export function formatRequirementName(requirement: Requirement): string {
  return `${getRank(requirement.rankCode).title} ${requirement.number}`;
}

/** Returns a text such as "Scout 4a, 4b · Tenderfoot 3a". */
export function formatRequirementNames(requirements: readonly Requirement[]): string {
  const groups = [...groupBy(requirements, ({ rankCode }) => getRank(rankCode))];
  return joinDetails(
    ...groups.map(
      ([rank, group]) => `${rank.title} ${group.map(({ number }) => number).join(', ')}`,
    ),
  );
}

export function formatItemName({ type, id }: AdvancementItem): string {
  return type === 'badge' ? getBadge(id).name : formatRequirementName(getRequirement(id));
}

export function formatAlternatives(badges: readonly MeritBadge[]): string {
  return badges.map((badge) => badge.name).join(t('common.alternativeSeparator'));
}
