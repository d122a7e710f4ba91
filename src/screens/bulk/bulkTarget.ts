import {
  findPreviousRank,
  getBadge,
  getRequirement,
  type Rank,
  type Requirement,
} from '@/catalogue';
import { isItemHidden, listIncompleteItems } from '@/domain/advancement/bulkCompletions';
import { getCompletionDate, type AdvancementItem } from '@/domain/advancement/completions';
import { getLaterDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDate } from '@/formatting/dates';
import { formatScoutRank } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

/** The items that a bulk flow completes, with their display text. */
export interface BulkTarget {
  items: readonly AdvancementItem[];
  title: string;
  prompt: string;
  /** The rank that a scout must hold for a completion of `items` to be displayed; empty for none. */
  prerequisiteRankTitle: string;
}

export function createBadgeTarget(badgeId: string): BulkTarget {
  return {
    items: [{ type: 'badge', id: badgeId }],
    title: getBadge(badgeId).name,
    prompt: t('bulk.prompt.badge'),
    prerequisiteRankTitle: '',
  };
}

export function createRequirementTarget(
  rank: Rank,
  requirements: readonly Requirement[],
): BulkTarget {
  return {
    items: requirements.map(({ id }) => ({ type: 'requirement', id })),
    title: `${rank.title} ${requirements.map(({ number }) => number).join(', ')}`,
    prompt: t('bulk.prompt.requirement', {
      count: requirements.length,
      label: requirements[0]?.label ?? '',
    }),
    prerequisiteRankTitle: findPreviousRank(rank.code)?.title ?? '',
  };
}

/** True when the flow would add a completion that stays hidden for this scout. */
export function willAddHiddenCompletion(records: ScoutRecords, { items }: BulkTarget): boolean {
  return listIncompleteItems(records, items).some((item) => isItemHidden(records, item));
}

export function holdsAllItems(records: ScoutRecords, { items }: BulkTarget): boolean {
  return listIncompleteItems(records, items).length === 0;
}

/** Describes the items that the scout holds or that would stay hidden. Falls back to the rank. */
export function formatTargetStatus(records: ScoutRecords, target: BulkTarget): string {
  const { items, prerequisiteRankTitle } = target;
  if (holdsAllItems(records, target)) {
    const dates = items.flatMap((item) => getCompletionDate(records, item) ?? []);
    return t('bulk.holdsAll', {
      count: items.length,
      date: formatDate(dates.reduce(getLaterDate)),
    });
  }
  const completedNumbers = items
    .filter((item) => getCompletionDate(records, item) !== null)
    .map(({ id }) => getRequirement(id).number);
  const status = joinDetails(
    completedNumbers.length > 0 && t('bulk.holdsSome', { numbers: completedNumbers.join(', ') }),
    willAddHiddenCompletion(records, target) &&
      t('bulk.hiddenUntil', { rank: prerequisiteRankTitle }),
  );
  return status || formatScoutRank(records);
}
