import { findRequirement, getRankRequirements, RANKS } from '@/catalogue';
import type { CalendarDate } from '../dates';
import type { ItemFields } from '../records/edits';
import type { Provenance } from '../records/fieldSchemas';
import type { ImportedItem, ImportedRow } from './types';

export const IMPORTED_COLLECTION_NAMES = [
  'requirementCompletions',
  'badgesEarned',
  'badgeStarts',
  'awardSteps',
] as const;

export type ImportedCollectionName = (typeof IMPORTED_COLLECTION_NAMES)[number];

/** One scout's records without ids, which are slow to derive and which a preview does not need. */
export type RecordDrafts = { [Name in ImportedCollectionName]: ItemFields<Name>[] };

type DateById = Map<string, CalendarDate>;

function keepEarliestDate(dateById: DateById, id: string, date: CalendarDate): void {
  const previousDate = dateById.get(id);
  if (previousDate === undefined || date < previousDate) dateById.set(id, date);
}

function createDateIndex(): Record<ImportedItem['type'], DateById> {
  return { rank: new Map(), requirement: new Map(), badge: new Map(), badgeRequirement: new Map() };
}

/** A rank's date completes its remaining requirements and caps the dates of the others. */
function resolveRequirements(rankDates: DateById, requirementDates: DateById) {
  const drafts: RecordDrafts['requirementCompletions'] = [];
  const addDraft = (requirementId: string, completedOn: CalendarDate, provenance: Provenance) =>
    drafts.push({ requirementId, completedOn, source: 'group', provenance, enteredBy: null });
  let rankDate: CalendarDate | undefined;
  for (const { code } of [...RANKS].reverse()) {
    // An undated rank takes the date of the nearest dated rank above it.
    rankDate = rankDates.get(code) ?? rankDate;
    const requirements = getRankRequirements(code);
    for (const requirement of requirements) {
      const ownDate = requirementDates.get(requirement.id);
      if (ownDate && (!rankDate || ownDate <= rankDate))
        addDraft(requirement.id, ownDate, 'imported');
      else if (rankDate && !rankDates.has(code)) addDraft(requirement.id, rankDate, 'implied');
      else if (rankDate)
        addDraft(
          requirement.id,
          rankDate,
          requirement === requirements.at(-1) ? 'imported' : 'estimated',
        );
    }
  }
  // The app's own CSV export can hold requirements of a newer catalogue.
  for (const [requirementId, completedOn] of requirementDates) {
    if (!findRequirement(requirementId)) addDraft(requirementId, completedOn, 'imported');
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

  const listPresentations = (awardType: 'rank' | 'badge') =>
    [...presentationDates[awardType]].map(([awardId, presentedOn]) => ({
      awardType,
      awardId,
      step: 'presentation' as const,
      completedOn: presentedOn,
      provenance: 'imported' as const,
    }));
  return {
    requirementCompletions: resolveRequirements(dates.rank, dates.requirement),
    badgesEarned: [...dates.badge].map(([badgeId, earnedOn]) => ({
      badgeId,
      earnedOn,
      source: 'bulk',
      provenance: 'imported',
      enteredBy: null,
    })),
    badgeStarts: [...dates.badgeRequirement]
      .filter(([badgeId]) => !dates.badge.has(badgeId))
      .map(([badgeId, startedOn]) => ({
        badgeId,
        startedOn,
        editionYear: null,
        counselorName: null,
        notes: null,
      })),
    awardSteps: [...listPresentations('rank'), ...listPresentations('badge')],
  };
}

export function countDrafts(drafts: RecordDrafts): number {
  return IMPORTED_COLLECTION_NAMES.reduce((count, name) => count + drafts[name].length, 0);
}
