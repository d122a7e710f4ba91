import {
  EAGLE_SLOTS,
  getRankRequirements,
  RANKS,
  type RankCode,
  type Requirement,
} from '@/catalogue';
import { ENTERED } from '@/domain/advancement/completions';
import { addDays, type CalendarDate } from '@/domain/dates';
import { upsertItemRecord } from '@/domain/records/edits';
import { createScoutRecords } from '@/domain/records/troop';
import type { BadgeEarned, RequirementCompletion, Scout } from '@/domain/records/types';
import type { Random } from './random';
import { createSampleAwardSteps } from './sampleAwardSteps';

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

/** Simulates the scout's whole path to Eagle and returns the records dated up to `today`. */
export function createSampleAdvancement(scout: Scout, today: CalendarDate, random: Random) {
  const records = createScoutRecords(scout);
  const now = scout.updatedAt;
  const requiredIds = EAGLE_SLOTS.flatMap(
    ({ badges }) => badges[random.getInteger(0, badges.length - 1)]?.id ?? [],
  );
  const electiveIds = [...ELECTIVE_IDS];
  const requirementCompletions: RequirementCompletion[] = [];
  const badgesEarned: BadgeEarned[] = [];

  const durationFactor = random.getInteger(75, 190) / 100;
  let startDate = scout.joinDate ?? today;
  for (const rank of RANKS) {
    if (startDate > today) break;
    const rankDayCount = Math.round(TYPICAL_DAY_COUNT_BY_RANK[rank.code] * durationFactor);
    for (const requirement of getRankRequirements(rank.code)) {
      const completedOn = addDays(startDate, getCompletionDay(requirement, rankDayCount, random));
      if (completedOn > today) continue;
      requirementCompletions.push(
        upsertItemRecord(
          'requirementCompletions',
          records,
          { ...ENTERED, requirementId: requirement.id, completedOn, source: 'individual' },
          now,
        ),
      );
    }

    const badgePools =
      rank.code === 'scout' ? [requiredIds] : [requiredIds, requiredIds, electiveIds, electiveIds];
    for (const badgeId of badgePools.flatMap((pool) => removeRandomItem(pool, random))) {
      const earnedOn = addDays(startDate, random.getInteger(30, rankDayCount - 30));
      if (earnedOn > today) continue;
      badgesEarned.push(
        upsertItemRecord(
          'badgesEarned',
          records,
          { ...ENTERED, badgeId, earnedOn, source: 'individual' },
          now,
        ),
      );
    }

    startDate = addDays(startDate, rankDayCount);
  }
  const awardSteps = createSampleAwardSteps(
    { ...records, requirementCompletions, badgesEarned },
    today,
  );
  return { requirementCompletions, badgesEarned, awardSteps };
}
