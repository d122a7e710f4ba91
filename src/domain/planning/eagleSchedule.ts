// The one calculation behind every Eagle headline, list and notice.
import { getRank, RANKS, type MeritBadge, type Rank } from '@/catalogue';
import { findRankAward, getRankProgress, type RankAward } from '../advancement/rankProgress';
import { addDays, addMonths, getLaterDate, getLatestStartDate, type CalendarDate } from '../dates';
import { getEighteenthBirthday, listLateEagleRequirements } from '../eligibility/ageLimit';
import { findTenureDate, getTenureMonthCount } from '../eligibility/tenure';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import { compareStrings } from '../text';
import {
  findPositionTask,
  getFitnessFinishDate,
  listBadgeTasks,
  type BadgeTask,
  type PositionTask,
} from './timedTasks';

const BOARD_EXTENSION_MONTH_COUNT = 24;
const MILESTONE_RANKS = RANKS.slice(getRank('first_class').order - 1);

interface Milestone {
  rank: Rank;
  award: RankAward | undefined;
  /** Null for an earned rank. */
  earliestDate: CalendarDate | null;
  /** The last date from which the remaining months still fit. Null without a birth date. */
  latestDate: CalendarDate | null;
}

export type Deadline = { date: CalendarDate } & (
  | { type: 'rank'; rank: Rank }
  /** `rank` is earned on an unknown date, which may be after `date`. */
  | { type: 'undatedRank'; rank: Rank }
  | { type: 'positionStart'; isRecorded: boolean }
  | { type: 'badgeStart'; badge: MeritBadge }
  | { type: 'eagleBoard' }
);

export interface EagleSchedule {
  /** First Class to Eagle. */
  milestones: readonly Milestone[];
  positionTask: PositionTask | null;
  badgeTasks: readonly BadgeTask[];
  /** Ascending by date. Empty for an Eagle Scout and for a scout without a birth date. */
  deadlines: readonly Deadline[];
  /** Why Eagle 1 to 6 cannot be complete before the 18th birthday, or null when they can. */
  missReason: 'lateFinish' | 'lateCompletion' | null;
}

/** Returns the last date of `rank` from which the months of the higher ranks end by `lastDay`. */
function getLatestRankDate(rank: Rank, lastDay: CalendarDate): CalendarDate {
  return RANKS.slice(rank.order)
    .map(({ code }) => getTenureMonthCount(code))
    .reduceRight(getLatestStartDate, lastDay);
}

type Timeline = Pick<EagleSchedule, 'milestones' | 'positionTask' | 'badgeTasks'>;

/** `lastDay` is the day before the 18th birthday. */
function buildTimeline(
  records: ScoutRecords,
  today: CalendarDate,
  lastDay: CalendarDate | null,
): Timeline {
  const progress = getRankProgress(records);
  const getLatestDate = (rank: Rank | null) => rank && lastDay && getLatestRankDate(rank, lastDay);
  const positionTask = findPositionTask(records, today, getLatestDate(progress.nextRank));
  const badgeTasks = listBadgeTasks(records, today, lastDay);

  function getEarliestDate(rank: Rank, previousEarliestDate?: CalendarDate | null): CalendarDate {
    if (rank.code === 'first_class') return getFitnessFinishDate(records, today);
    const tenureDate = previousEarliestDate
      ? addMonths(previousEarliestDate, getTenureMonthCount(rank.code))
      : findTenureDate(records, rank.code);
    const tasks = [
      ...(positionTask?.rank === rank ? [positionTask] : []),
      ...(rank.code === 'eagle' ? badgeTasks : []),
    ];
    return [tenureDate ?? today, ...tasks.map((task) => task.earliestFinishDate)].reduce(
      getLaterDate,
      today,
    );
  }

  const milestones: Milestone[] = [];
  for (const rank of MILESTONE_RANKS) {
    const award = findRankAward(progress, rank.code);
    const earliestDate = award ? null : getEarliestDate(rank, milestones.at(-1)?.earliestDate);
    milestones.push({ rank, award, earliestDate, latestDate: getLatestDate(rank) });
  }
  return { milestones, positionTask, badgeTasks };
}

function listDeadlines(
  { milestones, positionTask, badgeTasks }: Timeline,
  currentRank: Rank | null,
): Deadline[] {
  const deadlines: Deadline[] = [];
  for (const { rank, award, latestDate: date } of milestones) {
    if (date === null) continue;
    if (!award) deadlines.push({ type: 'rank', rank, date });
    else if (rank === currentRank && award.dateStatus === 'unknown' && award.awardedOn > date)
      deadlines.push({ type: 'undatedRank', rank, date });
  }
  if (positionTask?.latestStartDate) {
    const { isRecorded, latestStartDate: date } = positionTask;
    deadlines.push({ type: 'positionStart', isRecorded, date });
  }
  for (const { badge, latestStartDate: date } of badgeTasks) {
    if (date) deadlines.push({ type: 'badgeStart', badge, date });
  }
  return deadlines.sort((first, second) => compareStrings(first.date, second.date));
}

function buildEagleSchedule(records: ScoutRecords, today: CalendarDate): EagleSchedule {
  const { birthDate } = records.scout;
  const { currentRank, nextRank, incompleteRequirements } = getRankProgress(records);
  if (birthDate === null || nextRank === null)
    return { ...buildTimeline(records, today, null), deadlines: [], missReason: null };

  const birthday = getEighteenthBirthday(birthDate);
  const timeline = buildTimeline(records, today, addDays(birthday, -1));
  const isAwaitingBoard =
    nextRank.code === 'eagle' &&
    incompleteRequirements.every(({ kind }) => kind === 'board_of_review');
  const finishDate = isAwaitingBoard
    ? findTenureDate(records, 'eagle')
    : timeline.milestones.at(-1)?.earliestDate;
  const deadlines: Deadline[] = isAwaitingBoard
    ? [{ type: 'eagleBoard', date: addMonths(birthday, BOARD_EXTENSION_MONTH_COUNT) }]
    : listDeadlines(timeline, currentRank);
  if (listLateEagleRequirements(records).length > 0)
    return { ...timeline, deadlines, missReason: 'lateCompletion' };
  return {
    ...timeline,
    deadlines,
    missReason: finishDate && finishDate >= birthday ? 'lateFinish' : null,
  };
}

const getScheduleCache = memoizeByReference<ScoutRecords, Map<CalendarDate, EagleSchedule>>(
  () => new Map(),
);

export function getEagleSchedule(records: ScoutRecords, today: CalendarDate): EagleSchedule {
  const scheduleByDate = getScheduleCache(records);
  const schedule = scheduleByDate.get(today) ?? buildEagleSchedule(records, today);
  scheduleByDate.set(today, schedule);
  return schedule;
}
