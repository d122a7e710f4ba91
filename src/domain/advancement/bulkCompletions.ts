import { getRequirement } from '@/catalogue';
import type { CalendarDate } from '../dates';
import { upsertItemRecord } from '../records/edits';
import type { ScoutRecords } from '../records/troop';
import type { BadgeEarned, RequirementCompletion, WritePlan } from '../records/types';
import type { Roster } from '../scouts/roster';
import { ENTERED, getCompletionDate, type AdvancementItem } from './completions';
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
  const requirementCompletions: RequirementCompletion[] = [];
  const badgesEarned: BadgeEarned[] = [];
  for (const records of scouts) {
    for (const { type, id } of listIncompleteItems(records, items)) {
      if (type === 'badge') {
        badgesEarned.push(
          upsertItemRecord(
            'badgesEarned',
            records,
            { ...ENTERED, badgeId: id, earnedOn: date, source: 'bulk' },
            now,
          ),
        );
      } else {
        requirementCompletions.push(
          upsertItemRecord(
            'requirementCompletions',
            records,
            { ...ENTERED, requirementId: id, completedOn: date, source: 'group' },
            now,
          ),
        );
      }
    }
  }
  return {
    changes: { requirementCompletions, badgesEarned },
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
