import {
  EDITION_YEARS,
  findEditionByVersion,
  findRequirementByNumber,
  type BadgeEdition,
} from '@/catalogue';
import { groupBy } from '../../arrays';
import { getAttemptByBadgeId, type BadgeAttempt } from '../../badgeRequirements/attempts';
import { listCompletionTargets } from '../../badgeRequirements/requirementProgress';
import type { CalendarDate } from '../../dates';
import { memoizeByReference } from '../../memoize';
import type { ItemFields } from '../../records/edits';
import { MAX_NOTES_LENGTH } from '../../records/fieldSchemas';
import type { ScoutRecords } from '../../records/troop';
import { compareStrings } from '../../text';
import { memoizeByText } from '../parsing/cells';
import type { BadgeStartEntry, CompletionEntry } from '../types';
import { keepEarliestEntry } from './advancementDrafts';

interface PartialEntries {
  starts: readonly BadgeStartEntry[];
  requirements: readonly CompletionEntry[];
}

/** Returns a function that maps a requirement number to the ids that it completes, if any. */
const getTargetLookup = memoizeByReference((edition: BadgeEdition) =>
  memoizeByText((number) => {
    const requirement = findRequirementByNumber(edition, number);
    return requirement ? listCompletionTargets(requirement).map(({ id }) => id) : [];
  }),
);

/** This text is stored, and must be equal on every phone, so it is no string resource. */
function formatUnmatchedNumbers(entries: readonly CompletionEntry[]): string[] {
  return Array.from(
    groupBy(entries, ({ versionYear }) => versionYear),
    ([versionYear, group]) => {
      const numbers = [...new Set(group.map(({ item }) => item.number ?? ''))].sort(
        (first, second) =>
          parseInt(first, 10) - parseInt(second, 10) || compareStrings(first, second),
      );
      return `${numbers.join(', ')} of the ${versionYear ? `${versionYear} ` : ''}requirements`;
    },
  );
}

function resolvePartial(
  badgeId: string,
  { starts, requirements }: PartialEntries,
  stored: BadgeAttempt | undefined,
  today: CalendarDate,
) {
  const entries = [...starts, ...requirements];
  const [startedOn = null] = entries
    .flatMap(({ date }) => date ?? [])
    .concat(stored?.startedOn ?? [])
    .sort();
  const startYear = EDITION_YEARS.find((year) => (startedOn ?? today).startsWith(String(year)));
  function findEdition({ versionYear }: { versionYear: number | null }) {
    const year = versionYear ?? startYear;
    return year ? findEditionByVersion(badgeId, year) : undefined;
  }

  const entryByRequirementId = new Map<string, CompletionEntry>();
  const unmatchedEntries: CompletionEntry[] = [];
  for (const entry of requirements) {
    const edition = findEdition(entry);
    const ids = edition ? getTargetLookup(edition)(entry.item.number ?? '') : [];
    for (const id of ids) keepEarliestEntry(entryByRequirementId, id, entry);
    if (ids.length === 0 && entry.item.number) unmatchedEntries.push(entry);
  }

  const notes = [
    ...new Set(starts.flatMap((entry) => entry.notes ?? [])),
    ...formatUnmatchedNumbers(unmatchedEntries),
  ];
  const editionEntry = entries.find(findEdition);
  const editionYear = stored
    ? stored.start?.editionYear
    : editionEntry && findEdition(editionEntry)?.year;
  const start: ItemFields<'badgeStarts'> = {
    badgeId,
    startedOn,
    editionYear: editionYear ?? null,
    counselorName: starts.find(({ counselorName }) => counselorName)?.counselorName ?? null,
    notes: notes.join('\n').slice(0, MAX_NOTES_LENGTH) || null,
  };
  const completions = Array.from(
    entryByRequirementId,
    ([requirementId, { date, approverName }]): ItemFields<'badgeRequirementCompletions'> => ({
      badgeId,
      requirementId,
      completedOn: date,
      source: 'group',
      provenance: 'imported',
      enteredBy: approverName,
    }),
  );
  return { start, completions };
}

/** Returns the start and the requirements of each badge in progress. A stored attempt keeps its edition. */
export function listPartialDrafts(
  { starts, requirements }: PartialEntries,
  earnedBadgeIds: ReadonlySet<string>,
  stored: ScoutRecords | undefined,
  today: CalendarDate,
) {
  const startsByBadgeId = groupBy(starts, ({ badgeId }) => badgeId);
  const requirementsByBadgeId = groupBy(requirements, ({ item }) => item.id);
  return [...new Set([...startsByBadgeId.keys(), ...requirementsByBadgeId.keys()])]
    .filter((badgeId) => !earnedBadgeIds.has(badgeId))
    .map((badgeId) =>
      resolvePartial(
        badgeId,
        {
          starts: startsByBadgeId.get(badgeId) ?? [],
          requirements: requirementsByBadgeId.get(badgeId) ?? [],
        },
        stored && getAttemptByBadgeId(stored).get(badgeId),
        today,
      ),
    );
}
