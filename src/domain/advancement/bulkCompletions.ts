import { getRequirement } from '@/catalogue';
import type { CalendarDate } from '../dates';
import type { ScoutRecords } from '../records/troop';
import type { WritePlan } from '../records/types';
import type { Roster } from '../scouts/roster';
import { getCompletionDate, upsertCompletions, type AdvancementItem } from './completions';
import { getRankProgress, isRankHidden } from './rankProgress';

/** Both counts are of pairs of a scout and an item. */
export interface BulkCounts {
  addedCount: number;
  skippedCount: number;
}

export function listIncompleteItems(
  records: ScoutRecords,
  items: readonly AdvancementItem[],
): AdvancementItem[] {
  return items.filter((item) => getCompletionDate(records, item) === null);
}

export function isItemHidden(records: ScoutRecords, item: AdvancementItem): boolean {
  return (
    item.type === 'requirement' &&
    isRankHidden(getRankProgress(records), getRequirement(item.id).rankCode)
  );
}

export function countBulkCompletions(
  scouts: Roster,
  items: readonly AdvancementItem[],
): BulkCounts {
  const addedCount = scouts.flatMap((records) => listIncompleteItems(records, items)).length;
  return { addedCount, skippedCount: scouts.length * items.length - addedCount };
}

/** Completes `items` for `scouts` on `date`. An item that a scout already holds keeps its date. */
export function planBulkCompletion(
  scouts: Roster,
  items: readonly AdvancementItem[],
  date: CalendarDate,
  now: string,
): WritePlan & BulkCounts {
  const parts = scouts.map((records) =>
    upsertCompletions(records, listIncompleteItems(records, items), { date, isBulk: true }, now),
  );
  return {
    changes: {
      requirementCompletions: parts.flatMap((part) => part.requirementCompletions),
      badgesEarned: parts.flatMap((part) => part.badgesEarned),
    },
    ...countBulkCompletions(scouts, items),
  };
}

export interface HiddenCompletion {
  records: ScoutRecords;
  item: AdvancementItem;
  date: CalendarDate;
}

export function listHiddenCompletions(
  roster: Roster,
  items: readonly AdvancementItem[],
): HiddenCompletion[] {
  return roster.flatMap((records) =>
    items.flatMap((item) => {
      const date = getCompletionDate(records, item);
      return date !== null && isItemHidden(records, item) ? [{ records, item, date }] : [];
    }),
  );
}
