import { findRequirementByNumber, getBadgeEdition } from '@/catalogue';
import { upsertBadgeStart } from '@/domain/advancement/badgeStarts';
import { getDefaultEditionYear } from '@/domain/badgeRequirements/attempts';
import { createRequirementCompletion } from '@/domain/badgeRequirements/requirementChanges';
import { listCompletionTargets } from '@/domain/badgeRequirements/requirementProgress';
import { addDays, type CalendarDate } from '@/domain/dates';
import { createScoutRecords } from '@/domain/records/troop';
import type { Changes, Scout } from '@/domain/records/types';

/** Every `interval`th eligible scout has the partial, and they take `completedNumbers` in turn. */
const PARTIAL_TEMPLATES = [
  {
    badgeId: 'camping',
    counselorName: 'Dana Wexley',
    ageInDays: 195,
    interval: 6,
    completedNumbers: ['1 2 3b 4 5 6 7 8a 8b 8c 9b(2) 9c', '1 2 5a', '1 2 3a 6 7a'],
  },
  {
    badgeId: 'chess',
    counselorName: 'Priya Raman',
    ageInDays: 4,
    interval: 6,
    completedNumbers: ['1 2', '1 2', '1'],
  },
  {
    badgeId: 'basketry',
    counselorName: 'Walt Hendry',
    ageInDays: 193,
    interval: 30,
    completedNumbers: ['1 2 3'],
  },
];

function createPartial(
  scout: Scout,
  template: (typeof PARTIAL_TEMPLATES)[number],
  index: number,
  startedOn: CalendarDate,
) {
  const { badgeId, counselorName, completedNumbers } = template;
  const records = createScoutRecords(scout);
  const now = `${startedOn}T00:00:00.000Z`;
  const edition = getBadgeEdition(badgeId, getDefaultEditionYear(startedOn));
  const fields = { badgeId, completedOn: startedOn, source: 'group' } as const;
  return {
    start: upsertBadgeStart(records, badgeId, { startedOn, counselorName }, now),
    completions: (completedNumbers[index % completedNumbers.length] ?? '')
      .split(' ')
      .flatMap((number) => findRequirementByNumber(edition, number) ?? [])
      .flatMap(listCompletionTargets)
      .map(({ id }) => createRequirementCompletion(records, { ...fields, requirementId: id }, now)),
  };
}

/** Returns `troop` with partials from summer camp and a class that began this week. */
export function addSamplePartials(troop: Changes, today: CalendarDate): Changes {
  const { scouts = [], badgesEarned = [], badgeStarts = [] } = troop;
  const partials = PARTIAL_TEMPLATES.flatMap((template) => {
    const startedOn = addDays(today, -template.ageInDays);
    const holderIds = new Set(
      badgesEarned.filter(({ badgeId }) => badgeId === template.badgeId).map((row) => row.scoutId),
    );
    return scouts
      .filter(({ id, joinDate }) => !holderIds.has(id) && (joinDate ?? today) <= startedOn)
      .filter((_scout, index) => index % template.interval === 0)
      .map((scout, index) => createPartial(scout, template, index, startedOn));
  });
  const earnedKeys = new Set(badgesEarned.map(({ scoutId, badgeId }) => `${scoutId}:${badgeId}`));
  const unearnedStarts = badgeStarts.filter(
    ({ scoutId, badgeId }) => !earnedKeys.has(`${scoutId}:${badgeId}`),
  );
  return {
    ...troop,
    badgeStarts: [...unearnedStarts, ...partials.map(({ start }) => start)],
    badgeRequirementCompletions: partials.flatMap(({ completions }) => completions),
  };
}
