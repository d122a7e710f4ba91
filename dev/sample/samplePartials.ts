import { findRequirementByNumber, getBadgeEdition } from '@/catalogue';
import { upsertBadgeStart } from '@/domain/advancement/badgeStarts';
import { getDefaultEditionYear } from '@/domain/badgeRequirements/attempts';
import { createRequirementCompletion } from '@/domain/badgeRequirements/requirementChanges';
import { listCompletionTargets } from '@/domain/badgeRequirements/requirementProgress';
import { addDays, type CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Changes } from '@/domain/records/types';
import { isActiveOn, type SampleMember } from './sampleMembers';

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
    counselorName: 'Gil Navarro',
    ageInDays: 4,
    interval: 6,
    completedNumbers: ['1 2', '1 2', '1'],
  },
  {
    badgeId: 'family_life',
    counselorName: 'Marta Lindgren',
    notes: 'Finish the 90-day chore log.',
    ageInDays: 32,
    interval: 12,
    completedNumbers: ['1 2', '1'],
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
  records: ScoutRecords,
  template: (typeof PARTIAL_TEMPLATES)[number],
  index: number,
  startedOn: CalendarDate,
): Changes {
  const { badgeId, counselorName, notes = null, completedNumbers } = template;
  const now = `${startedOn}T00:00:00.000Z`;
  const edition = getBadgeEdition(badgeId, getDefaultEditionYear(startedOn));
  const fields = { badgeId, completedOn: startedOn, source: 'group' } as const;
  return {
    badgeStarts: [upsertBadgeStart(records, badgeId, { startedOn, counselorName, notes }, now)],
    badgeRequirementCompletions: (completedNumbers[index % completedNumbers.length] ?? '')
      .split(' ')
      .flatMap((number) => findRequirementByNumber(edition, number) ?? [])
      .flatMap(listCompletionTargets)
      .map(({ id }) => createRequirementCompletion(records, { ...fields, requirementId: id }, now)),
  };
}

/** Returns partials from summer camp and from two recent classes. */
export function createSamplePartials(
  members: readonly SampleMember[],
  today: CalendarDate,
): Changes[] {
  return PARTIAL_TEMPLATES.flatMap((template) => {
    const startedOn = addDays(today, -template.ageInDays);
    return members
      .filter((member) => isActiveOn(member, startedOn))
      .filter(({ badgesEarned }) => badgesEarned.every((row) => row.badgeId !== template.badgeId))
      .filter((_member, index) => index % template.interval === 0)
      .map((member, index) => createPartial(member, template, index, startedOn));
  });
}
