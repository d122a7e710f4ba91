import {
  EAGLE_SLOTS,
  getRankRequirements,
  RANKS,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { ENTERED } from '@/domain/advancement/completions';
import { addDays, getLaterDate, type CalendarDate } from '@/domain/dates';
import { upsertItemRecord } from '@/domain/records/edits';
import { createScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import type { BadgeEarned, RequirementCompletion, Scout } from '@/domain/records/types';
import type { Random } from './random';
import { createSampleAwardSteps } from './sampleAwardSteps';
import { roundDownToWeekday, WEEKDAYS } from './sampleDates';

const TYPICAL_DAY_COUNT_BY_RANK: Record<RankCode, number> = {
  scout: 100,
  tenderfoot: 190,
  second_class: 260,
  first_class: 300,
  star: 330,
  life: 380,
  eagle: 420,
};
const ELECTIVE_IDS =
  'leatherwork kayaking archery fingerprinting wood_carving chess canoeing rifle_shooting astronomy basketry climbing geocaching photography robotics weather fishing programming game_design search_and_rescue art'.split(
    ' ',
  );
/** The required badges that take years or an older scout, in the order in which most earn them. */
const LATE_BADGE_IDS = [
  'cooking',
  'camping',
  'communication',
  'family_life',
  'personal_fitness',
  'personal_management',
];
/** The badges earned after Eagle. The first completes a Palm. */
const PALM_BADGE_COUNT = 2;
const DAYS_PER_PALM_BADGE = 140;

/** Returns the day, counted from the previous rank, on which `requirement` is completed. */
function getCompletionDay({ kind }: Requirement, rankDayCount: number, random: Random): number {
  if (kind === 'board_of_review') return rankDayCount;
  if (kind === 'conference') return rankDayCount - 12;
  if (kind === 'tenure' || kind === 'position' || kind === 'badges') return rankDayCount - 30;
  return random.getInteger(1, rankDayCount - 30);
}

function removeRandomItem(items: string[], random: Random): string[] {
  // The minimum of two draws favors early items, which makes some badges more common.
  const index = Math.min(
    random.getInteger(0, items.length - 1),
    random.getInteger(0, items.length - 1),
  );
  return items.splice(index, 1);
}

/** Simulates the scout's whole path to an Eagle Palm and returns the records dated up to `today`. */
export function createSampleAdvancement(
  scout: Scout,
  today: CalendarDate,
  random: Random,
): ScoutRecords {
  const records = createScoutRecords(scout);
  const now = scout.updatedAt;
  const joinDate = scout.joinDate ?? today;
  const requiredIds = EAGLE_SLOTS.flatMap(
    ({ badges }) => badges[random.getInteger(0, badges.length - 1)]?.id ?? [],
  ).sort((first, second) => LATE_BADGE_IDS.indexOf(first) - LATE_BADGE_IDS.indexOf(second));
  const electiveIds = [...ELECTIVE_IDS];
  const requirementCompletions: RequirementCompletion[] = [];
  const badgesEarned: BadgeEarned[] = [];
  const commonFields = { ...ENTERED, source: 'individual' } as const;

  const getMeetingDate = (date: CalendarDate) =>
    getLaterDate(joinDate, roundDownToWeekday(date, WEEKDAYS.tuesday));

  function completeRequirement(requirementId: string, date: CalendarDate) {
    if (date > today) return;
    const fields = { ...commonFields, requirementId, completedOn: getMeetingDate(date) };
    requirementCompletions.push(upsertItemRecord('requirementCompletions', records, fields, now));
  }

  function earnBadge(badgeId: string, date: CalendarDate) {
    if (date > today) return;
    const fields = { ...commonFields, badgeId, earnedOn: getMeetingDate(date) };
    badgesEarned.push(upsertItemRecord('badgesEarned', records, fields, now));
  }

  const durationFactor = random.getInteger(75, 190) / 100;
  let startDate = joinDate;
  for (const rank of RANKS) {
    if (startDate > today) break;
    const rankDayCount = Math.round(TYPICAL_DAY_COUNT_BY_RANK[rank.code] * durationFactor);
    for (const requirement of getRankRequirements(rank.code)) {
      const completionDay = getCompletionDay(requirement, rankDayCount, random);
      completeRequirement(requirement.id, addDays(startDate, completionDay));
    }

    const badgePools =
      rank.code === 'scout' ? [requiredIds] : [requiredIds, requiredIds, electiveIds, electiveIds];
    for (const badgeId of badgePools.flatMap((pool) => removeRandomItem(pool, random))) {
      earnBadge(badgeId, addDays(startDate, random.getInteger(30, rankDayCount - 30)));
    }

    startDate = addDays(startDate, rankDayCount);
  }
  for (const [index, badgeId] of electiveIds.slice(0, PALM_BADGE_COUNT).entries()) {
    earnBadge(badgeId, addDays(startDate, (index + 1) * DAYS_PER_PALM_BADGE));
  }
  const advancement = { ...records, requirementCompletions, badgesEarned };
  return { ...advancement, awardSteps: createSampleAwardSteps(advancement, today) };
}
