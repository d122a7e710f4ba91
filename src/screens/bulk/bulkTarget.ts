import { findPreviousRank, getBadge, getRequirement, type Requirement } from '@/catalogue';
import { isItemHidden, listIncompleteItems } from '@/domain/advancement/bulkCompletions';
import {
  findKnownCompletionDate,
  getCompletionDate,
  type AdvancementItem,
} from '@/domain/advancement/completions';
import { getLaterDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatRequirementNames } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatScoutRank } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

/** The items that a bulk flow completes, with their display text. */
export interface BulkTarget {
  items: readonly AdvancementItem[];
  title: string;
  prompt: string;
}

export function createBadgeTarget(badgeId: string): BulkTarget {
  return {
    items: [{ type: 'badge', id: badgeId }],
    title: getBadge(badgeId).name,
    prompt: t('bulk.prompt.badge'),
  };
}

export function createRequirementTarget(requirements: readonly Requirement[]): BulkTarget {
  return {
    items: requirements.map(({ id }) => ({ type: 'requirement', id })),
    title: formatRequirementNames(requirements),
    prompt: t('bulk.prompt.requirement', {
      count: requirements.length,
      label: requirements[0]?.label ?? '',
    }),
  };
}

/** Returns the rank that reveals the first hidden completion that the flow would add, if any. */
export function findRevealingRank(records: ScoutRecords, { items }: BulkTarget) {
  const hiddenItem = listIncompleteItems(records, items).find((item) =>
    isItemHidden(records, item),
  );
  return hiddenItem && findPreviousRank(getRequirement(hiddenItem.id).rankCode);
}

export function holdsAllItems(records: ScoutRecords, { items }: BulkTarget): boolean {
  return listIncompleteItems(records, items).length === 0;
}

/** Describes the items that the scout holds or that would stay hidden. Falls back to the rank. */
export function formatTargetStatus(records: ScoutRecords, target: BulkTarget): string {
  const { items } = target;
  if (holdsAllItems(records, target)) {
    const dates = items.flatMap((item) => findKnownCompletionDate(records, item) ?? []);
    if (dates.length < items.length) return t('bulk.holdsAllUndated', { count: items.length });
    return t('bulk.holdsAll', {
      count: items.length,
      date: formatDate(dates.reduce(getLaterDate)),
    });
  }
  const completedRequirements = items
    .filter((item) => getCompletionDate(records, item) !== null)
    .map(({ id }) => getRequirement(id));
  const revealingRank = findRevealingRank(records, target);
  const status = joinDetails(
    completedRequirements.length > 0 &&
      t('bulk.holdsSome', { items: formatRequirementNames(completedRequirements) }),
    revealingRank && t('bulk.hiddenUntil', { rank: revealingRank.title }),
  );
  return status || formatScoutRank(records);
}
