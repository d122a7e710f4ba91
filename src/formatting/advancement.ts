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
import { t } from '@/i18n';
import { formatDate } from './dates';

export function formatCurrentRank(rank: Rank | null): string {
  return rank?.title ?? t('common.rankNone');
}

export function formatRankDate({ awardedOn, dateStatus }: RankAward): string {
  return dateStatus === 'unknown' ? t('eligibility.dateUnknown') : formatDate(awardedOn);
}

/** Returns a name such as "Second Class 2f". */
export function formatRequirementName(requirement: Requirement): string {
  return `${getRank(requirement.rankCode).title} ${requirement.number}`;
}

export function formatItemName({ type, id }: AdvancementItem): string {
  return type === 'badge' ? getBadge(id).name : formatRequirementName(getRequirement(id));
}

export function formatAlternatives(badges: readonly MeritBadge[]): string {
  return badges.map((badge) => badge.name).join(t('common.alternativeSeparator'));
}
