import type { Rank } from '@/catalogue';
import { createStepTombstones } from '../awards/resetSteps';
import type { CalendarDate } from '../dates';
import { createTombstones, upsertItemRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { WritePlan } from '../records/types';
import { getBadgeProgress } from './badgeProgress';
import { getRankProgress } from './rankProgress';

export interface AdvancementItem {
  type: 'requirement' | 'badge';
  id: string;
}

/** Returns null when `item` is incomplete. A hidden completion counts as complete. */
export function getCompletionDate(
  records: ScoutRecords,
  item: AdvancementItem,
): CalendarDate | null {
  const date =
    item.type === 'badge'
      ? getBadgeProgress(records).awardByBadgeId.get(item.id)?.earnedOn
      : getRankProgress(records).completionByRequirementId.get(item.id)?.completedOn;
  return date ?? null;
}

/** Like `getCompletionDate`, but also null for an implied date, which is only an upper bound. */
export function findKnownCompletionDate(
  records: ScoutRecords,
  item: AdvancementItem,
): CalendarDate | null {
  return findCompletion(records, item)?.provenance === 'implied'
    ? null
    : getCompletionDate(records, item);
}

/** The evidence of a date that a person chose. The store adds the person's name. */
export const ENTERED = { provenance: 'entered', enteredBy: null } as const;

/** Returns the rows that complete `items` for one scout on `date`. */
export function upsertCompletions(
  records: ScoutRecords,
  items: readonly AdvancementItem[],
  { date, isBulk }: { date: CalendarDate; isBulk: boolean },
  now: string,
) {
  const listIds = (type: AdvancementItem['type']) =>
    items.filter((item) => item.type === type).map(({ id }) => id);
  return {
    requirementCompletions: listIds('requirement').map((requirementId) =>
      upsertItemRecord(
        'requirementCompletions',
        records,
        { ...ENTERED, requirementId, completedOn: date, source: isBulk ? 'group' : 'individual' },
        now,
      ),
    ),
    badgesEarned: listIds('badge').map((badgeId) =>
      upsertItemRecord(
        'badgesEarned',
        records,
        { ...ENTERED, badgeId, earnedOn: date, source: isBulk ? 'bulk' : 'individual' },
        now,
      ),
    ),
  };
}

/** Completes `items` for one scout, or changes the dates of their completions. */
export function planCompletions(
  records: ScoutRecords,
  items: readonly AdvancementItem[],
  date: CalendarDate,
  now: string,
): WritePlan {
  const changedItems = items.filter((item) => findKnownCompletionDate(records, item) !== date);
  if (changedItems.length === 0) return { changes: {} };
  return { changes: upsertCompletions(records, changedItems, { date, isBulk: false }, now) };
}

export function planCompletion(
  records: ScoutRecords,
  item: AdvancementItem,
  date: CalendarDate,
  now: string,
): WritePlan {
  return planCompletions(records, [item], date, now);
}

/** Returns the live record of `item`. */
export function findCompletion(records: ScoutRecords, item: AdvancementItem) {
  return item.type === 'badge'
    ? records.badgesEarned.find((row) => row.badgeId === item.id && !row.deleted)
    : getRankProgress(records).completionByRequirementId.get(item.id);
}

export function planReset(records: ScoutRecords, item: AdvancementItem, now: string): WritePlan {
  const awardSteps = createStepTombstones(records, item, now);
  if (item.type === 'badge') {
    const rows = records.badgesEarned.filter((row) => row.badgeId === item.id);
    return { changes: { badgesEarned: createTombstones('badgesEarned', rows, now), awardSteps } };
  }
  const rows = records.requirementCompletions.filter((row) => row.requirementId === item.id);
  return {
    changes: {
      requirementCompletions: createTombstones('requirementCompletions', rows, now),
      awardSteps,
    },
  };
}

/** Returns the next rank when `item` is its only incomplete requirement, and otherwise null. */
export function findCompletedRank(records: ScoutRecords, item: AdvancementItem): Rank | null {
  const { nextRank, incompleteRequirements } = getRankProgress(records);
  return incompleteRequirements.every(({ id }) => id === item.id) ? nextRank : null;
}

export interface RankDrop {
  previousRank: Rank;
  resultingRank: Rank | null;
}

/** Returns the change of current rank that resetting `item` would cause, or null for none. */
export function findRankDrop(records: ScoutRecords, item: AdvancementItem): RankDrop | null {
  const previousRank = getRankProgress(records).currentRank;
  if (item.type === 'badge' || previousRank === null) return null;
  const requirementCompletions = records.requirementCompletions.filter(
    (row) => row.requirementId !== item.id,
  );
  const resultingRank = getRankProgress({ ...records, requirementCompletions }).currentRank;
  return resultingRank === previousRank ? null : { previousRank, resultingRank };
}
