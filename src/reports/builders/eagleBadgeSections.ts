import { EAGLE_SLOTS, getBadge } from '@/catalogue';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import { excludeBeforeJoining } from '@/domain/eligibility/activityCounts';
import {
  EAGLE_ELECTIVE_COUNT,
  getPalmProgress,
  splitEagleAwards,
} from '@/domain/eligibility/badgeCounts';
import { getCampingCounter, listCampouts } from '@/domain/eligibility/campingNights';
import { getEagleSchedule } from '@/domain/planning/eagleSchedule';
import type { BadgeTask } from '@/domain/planning/timedTasks';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDate } from '@/formatting/dates';
import { formatCounters } from '@/formatting/eligibility';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { ReportRow, ReportSection } from '../report';
import { buildEarnedBadgeRow, buildUnfilledSlotRow } from './awardRows';

const DAYS_PER_WEEK = 7;

function formatDaysOrWeeks(dayCount: number): string {
  return dayCount % DAYS_PER_WEEK === 0
    ? t('planning.eagle.weekCount', { count: dayCount / DAYS_PER_WEEK })
    : t('planning.eagle.dayCount', { count: dayCount });
}

function formatCampingNights(records: ScoutRecords, { activityById }: RuleContext): string {
  const counter = getCampingCounter(records, activityById);
  const campouts = listCampouts(records, activityById);
  const excludedCount = campouts.length - excludeBeforeJoining(campouts, records.scout).length;
  return joinDetails(
    counter.actual === 0
      ? t('activities.nightCount', { count: counter.target })
      : formatCounters([counter]),
    excludedCount > 0 && t('eligibility.beforeJoinDate', { count: excludedCount }),
  );
}

function formatBadgeTask({
  dayCount,
  isStarted,
  isStartDateUnknown,
  earliestFinishDate,
  latestStartDate,
}: BadgeTask): string {
  return joinDetails(
    formatDaysOrWeeks(dayCount),
    latestStartDate && t('planning.eagle.startBy', { date: formatDate(latestStartDate) }),
    isStarted && t('activities.badgeStart.mark'),
    isStarted &&
      !isStartDateUnknown &&
      t('planning.eagle.earliestFinish', { date: formatDate(earliestFinishDate) }),
  );
}

export function buildTimedBadgeSection(records: ScoutRecords, context: RuleContext): ReportSection {
  const entries = getEagleSchedule(records, context.today).badgeTasks.map((task) => ({
    badge: task.badge,
    detail: formatBadgeTask(task),
  }));
  if (!getBadgeProgress(records).awardByBadgeId.has('camping'))
    entries.push({ badge: getBadge('camping'), detail: formatCampingNights(records, context) });
  const rows = entries.map(({ badge, detail }): ReportRow => ({
    label: badge.name,
    detail,
    badgeId: badge.id,
    status: 'required',
  }));
  return { title: t('planning.eagle.timedBadges'), rows };
}

export function buildSlotSection(records: ScoutRecords): ReportSection {
  const { awards, unfilledSlots, filledSlotCount } = getBadgeProgress(records);
  return {
    title: t('scoutDetail.badges.required'),
    caption: t('common.progressCount', {
      completedCount: filledSlotCount,
      totalCount: EAGLE_SLOTS.length,
    }),
    rows: [
      ...unfilledSlots.map(buildUnfilledSlotRow),
      ...splitEagleAwards(awards).slotAwards.map(buildEarnedBadgeRow),
    ],
  };
}

export function buildElectiveSection(records: ScoutRecords): ReportSection {
  const { electiveAwards } = splitEagleAwards(getBadgeProgress(records).awards);
  const missingCount = Math.max(0, EAGLE_ELECTIVE_COUNT - electiveAwards.length);
  const missingRows =
    missingCount > 0
      ? [{ label: t('planning.eagle.electivesNeeded', { count: missingCount }) }]
      : [];
  return {
    title: t('scoutDetail.badges.electives'),
    caption: t('common.progressCount', {
      completedCount: EAGLE_ELECTIVE_COUNT - missingCount,
      totalCount: EAGLE_ELECTIVE_COUNT,
    }),
    rows: [...electiveAwards.map(buildEarnedBadgeRow), ...missingRows],
  };
}

export function buildPalmSection(records: ScoutRecords): ReportSection {
  const { palms, nextPalm, missingBadgeCount } = getPalmProgress(
    getBadgeProgress(records).awards.length,
  );
  return {
    title: t('planning.eagle.palmsSection'),
    rows: [
      ...palms.map((palm) => ({
        label: t(`planning.eagle.palms.${palm}`),
        value: t('planning.eagle.palmQualified'),
      })),
      {
        label: t(`planning.eagle.palms.${nextPalm}`),
        value: t('planning.eagle.palmMissing', { count: missingBadgeCount }),
      },
    ],
  };
}
