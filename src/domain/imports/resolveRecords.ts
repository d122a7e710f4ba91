import { findRequirement, getRankRequirements, RANKS } from '@/catalogue';
import type { ItemFields } from '../advancement/itemRecords';
import type { CalendarDate } from '../dates';
import type { Presentation, RecordOf } from '../records/types';
import type { ImportedItem, ImportedRow } from './types';

export const IMPORTED_COLLECTION_NAMES = [
  'requirementCompletions',
  'badgesEarned',
  'badgeStarts',
  'presentations',
] as const;

export type ImportedCollectionName = (typeof IMPORTED_COLLECTION_NAMES)[number];

/** One scout's records without ids, which are slow to derive and which a preview does not need. */
export type RecordDrafts = { [Name in ImportedCollectionName]: ItemFields<RecordOf<Name>>[] };

type DateById = Map<string, CalendarDate>;

function keepEarliestDate(dateById: DateById, id: string, date: CalendarDate): void {
  const previousDate = dateById.get(id);
  if (previousDate === undefined || date < previousDate) dateById.set(id, date);
}

function createDateIndex(): Record<ImportedItem['type'], DateById> {
  return { rank: new Map(), requirement: new Map(), badge: new Map(), badgeRequirement: new Map() };
}

/** A rank's date completes its open requirements and caps the dates of the others. */
function resolveRequirements(rankDates: DateById, requirementDates: DateById) {
  const drafts: RecordDrafts['requirementCompletions'] = [];
  let rankDate: CalendarDate | undefined;
  for (const { code } of [...RANKS].reverse()) {
    // An undated rank takes the date of the nearest dated rank above it.
    rankDate = rankDates.get(code) ?? rankDate;
    for (const { id: requirementId } of getRankRequirements(code)) {
      const ownDate = requirementDates.get(requirementId);
      const isBackfilled = rankDate !== undefined && (ownDate === undefined || ownDate > rankDate);
      const completedOn = isBackfilled ? rankDate : ownDate;
      if (completedOn) drafts.push({ requirementId, completedOn, source: 'group', isBackfilled });
    }
  }
  // The app's own CSV export can hold requirements of a newer catalogue.
  for (const [requirementId, completedOn] of requirementDates) {
    if (findRequirement(requirementId)) continue;
    drafts.push({ requirementId, completedOn, source: 'group', isBackfilled: false });
  }
  return drafts;
}

/** Returns the records that one scout's `rows` stand for. An item's earliest date counts. */
export function resolveRecords(rows: readonly ImportedRow[]): RecordDrafts {
  const dates = createDateIndex();
  const presentationDates = createDateIndex();
  for (const { item, date, presentedOn } of rows) {
    for (const id of item.ids) {
      keepEarliestDate(dates[item.type], id, date);
      if (presentedOn) keepEarliestDate(presentationDates[item.type], id, presentedOn);
    }
  }

  const listPresentations = (awardType: Presentation['awardType']) =>
    [...presentationDates[awardType]].map(([awardId, presentedOn]) => ({
      awardType,
      awardId,
      presentedOn,
    }));
  return {
    requirementCompletions: resolveRequirements(dates.rank, dates.requirement),
    badgesEarned: [...dates.badge].map(([badgeId, earnedOn]) => ({
      badgeId,
      earnedOn,
      source: 'bulk',
    })),
    badgeStarts: [...dates.badgeRequirement]
      .filter(([badgeId]) => !dates.badge.has(badgeId))
      .map(([badgeId, startedOn]) => ({ badgeId, startedOn, counselorName: null, notes: null })),
    presentations: [...listPresentations('rank'), ...listPresentations('badge')],
  };
}

export function countDrafts(drafts: RecordDrafts): number {
  return IMPORTED_COLLECTION_NAMES.reduce((count, name) => count + drafts[name].length, 0);
}
