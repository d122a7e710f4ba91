import { findRequirement, getRankRequirements, RANKS_DESCENDING, type RankCode } from '@/catalogue';
import { AWARD_TYPES } from '../../awards/awards';
import type { CalendarDate } from '../../dates';
import type { ItemFields } from '../../records/edits';
import type { Provenance } from '../../records/fieldSchemas';
import { SPLIT_REQUIREMENT_IDS } from '../parsing/advancementItems';
import type { CompletionEntry, FileOrigin, ImportedItem } from '../types';

type Evidence = Pick<CompletionEntry, 'date' | 'approverName'>;

export function keepEarliestEntry(
  entryById: Map<string, CompletionEntry>,
  id: string,
  entry: CompletionEntry,
): void {
  const previous = entryById.get(id);
  if (!previous || entry.date < previous.date) entryById.set(id, entry);
}

/** Returns the earliest entry of each item of `type`. */
function indexEntries(entries: readonly CompletionEntry[], type: ImportedItem['type']) {
  const entryById = new Map<string, CompletionEntry>();
  for (const entry of entries) {
    if (entry.item.type === type) keepEarliestEntry(entryById, entry.item.id, entry);
  }
  return entryById;
}

function indexRequirementEntries(entries: readonly CompletionEntry[]) {
  const entryById = indexEntries(entries, 'requirement');
  for (const id of SPLIT_REQUIREMENT_IDS) {
    const entry = entryById.get(id);
    if (entry) for (const part of ['a', 'b']) keepEarliestEntry(entryById, id + part, entry);
    entryById.delete(id);
  }
  return entryById;
}

/**
 * A rank's date completes its remaining requirements and caps the dates of the others. An undated
 * rank is implied by the nearest dated rank above it, or else by `currentRankCode` as of `today`.
 */
export function listRequirementDrafts(
  entries: readonly CompletionEntry[],
  currentRankCode: RankCode | null,
  today: CalendarDate,
) {
  const rankEntries = indexEntries(entries, 'rank');
  const requirementEntries = indexRequirementEntries(entries);
  const drafts: ItemFields<'requirementCompletions'>[] = [];
  const addDraft = (
    requirementId: string,
    { date, approverName }: Evidence,
    provenance: Provenance,
  ) =>
    drafts.push({
      requirementId,
      completedOn: date,
      source: 'group',
      provenance,
      enteredBy: provenance === 'imported' ? approverName : null,
    });

  let upperBound: Evidence | undefined;
  for (const { code } of RANKS_DESCENDING) {
    if (code === currentRankCode) upperBound ??= { date: today, approverName: null };
    upperBound = rankEntries.get(code) ?? upperBound;
    const requirements = getRankRequirements(code);
    for (const { id } of requirements) {
      const entry = requirementEntries.get(id);
      if (entry?.isDateUnknown) addDraft(id, entry, 'implied');
      else if (entry && (!upperBound || entry.date <= upperBound.date))
        addDraft(id, entry, 'imported');
      else if (!upperBound) continue;
      else if (!rankEntries.has(code)) addDraft(id, upperBound, 'implied');
      else addDraft(id, upperBound, id === requirements.at(-1)?.id ? 'imported' : 'estimated');
    }
  }
  // The app's own CSV export can hold requirements of a newer catalogue.
  requirementEntries.forEach((entry, id) => {
    if (!findRequirement(id)) addDraft(id, entry, entry.isDateUnknown ? 'implied' : 'imported');
  });
  return drafts;
}

export function listBadgeDrafts(entries: readonly CompletionEntry[]): ItemFields<'badgesEarned'>[] {
  return Array.from(indexEntries(entries, 'badge').values(), ({ item, date, approverName }) => ({
    badgeId: item.id,
    earnedOn: date,
    source: 'bulk',
    provenance: 'imported',
    enteredBy: approverName,
  }));
}

/** A report step has the date of the award as Scoutbook records it. A camp's file gives no steps. */
export function listAwardStepDrafts(
  entries: readonly CompletionEntry[],
  origin: FileOrigin | null,
): ItemFields<'awardSteps'>[] {
  const awardEntries =
    origin === 'camp' ? [] : entries.filter(({ item }) => item.type !== 'requirement');
  const entriesByStep = {
    report: origin === 'scoutbook' ? awardEntries.filter(({ isApproved }) => isApproved) : [],
    presentation: awardEntries.flatMap((entry) =>
      entry.isPresented ? { ...entry, date: entry.presentedOn ?? entry.date } : [],
    ),
  };
  return (['report', 'presentation'] as const).flatMap((step) =>
    AWARD_TYPES.flatMap((awardType) =>
      Array.from(
        indexEntries(entriesByStep[step], awardType).values(),
        ({ item, date, presentedOn }) => ({
          awardType,
          awardId: item.id,
          step,
          completedOn: date,
          provenance: step === 'presentation' && !presentedOn ? 'implied' : 'imported',
        }),
      ),
    ),
  );
}
