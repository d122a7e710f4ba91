import dayjs from 'dayjs';
import { REQUIREMENTS, type Requirement } from '@/catalogue';
import { getLaterDate, toCalendarDate, type CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import { isExactProvenance } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';
import type { Scout } from '../records/types';
import type { Roster } from '../scouts/roster';
import { getBadgeProgress, type BadgeAward } from './badgeProgress';
import { getRankProgress, isRankHidden, type RankAward, type RankProgress } from './rankProgress';

/** Both ends are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

export const RANGE_PRESETS = ['thisMonth', 'lastMonth', 'thisYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

export function getPresetRange(preset: RangePreset, today: CalendarDate): DateRange {
  const end =
    preset === 'lastMonth' ? dayjs(today).subtract(1, 'month').endOf('month') : dayjs(today);
  const start = end.startOf(preset === 'thisYear' ? 'year' : 'month');
  return { start: toCalendarDate(start.toDate()), end: toCalendarDate(end.toDate()) };
}

export interface ScoutAdvancement {
  scout: Scout;
  /** Without ranks whose date is unknown. */
  ranks: RankAward[];
  badges: BadgeAward[];
  /** In handbook order, without hidden or backfilled completions. */
  requirements: { requirement: Requirement; completedOn: CalendarDate }[];
  hiddenCount: number;
}

const getLatestCompletionDate = memoizeByReference((progress: RankProgress) =>
  Array.from(progress.completionByRequirementId.values(), (row) => row.completedOn).reduce(
    getLaterDate,
    '',
  ),
);

function getScoutAdvancement(records: ScoutRecords, { start, end }: DateRange): ScoutAdvancement {
  const isInRange = (date: CalendarDate) => date >= start && date <= end;
  const progress = getRankProgress(records);
  const requirements: ScoutAdvancement['requirements'] = [];
  let hiddenCount = 0;
  // In a troop with a long history, most scouts have no completion as late as `start`.
  const candidates = getLatestCompletionDate(progress) < start ? [] : REQUIREMENTS;
  for (const requirement of candidates) {
    const row = progress.completionByRequirementId.get(requirement.id);
    if (!row || !isInRange(row.completedOn) || !isExactProvenance(row.provenance)) continue;
    if (isRankHidden(progress, requirement.rankCode)) hiddenCount += 1;
    else requirements.push({ requirement, completedOn: row.completedOn });
  }
  return {
    scout: records.scout,
    ranks: progress.awards.filter(
      ({ awardedOn, dateStatus }) => dateStatus !== 'unknown' && isInRange(awardedOn),
    ),
    badges: getBadgeProgress(records).awards.filter(({ earnedOn }) => isInRange(earnedOn)),
    requirements,
    hiddenCount,
  };
}

/** Returns what each scout completed within `range`, omitting scouts with nothing. */
export function listAdvancementInRange(roster: Roster, range: DateRange): ScoutAdvancement[] {
  return roster
    .map((records) => getScoutAdvancement(records, range))
    .filter(
      ({ ranks, badges, requirements, hiddenCount }) =>
        ranks.length + badges.length + requirements.length + hiddenCount > 0,
    );
}
