import { EAGLE_SLOTS, getBadge } from '@/catalogue';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getUnearnedStartByBadgeId } from '@/domain/advancement/badgeStarts';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import {
  EAGLE_ELECTIVE_COUNT,
  getPalmProgress,
  splitEagleAwards,
} from '@/domain/eligibility/badgeCounts';
import { getCampingCounter } from '@/domain/eligibility/campingNights';
import { listDeadlines, TIMED_BADGES } from '@/domain/planning/eagleDeadlines';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDate } from '@/formatting/dates';
import { formatCounters } from '@/formatting/eligibility';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { ReportRow, ReportSection } from '../report';
import { buildEarnedBadgeRow, buildUnfilledSlotRow } from './badgeRows';

const DAYS_PER_WEEK = 7;

function formatDuration(dayCount: number): string {
  return dayCount % DAYS_PER_WEEK === 0
    ? t('planning.eagle.weekCount', { count: dayCount / DAYS_PER_WEEK })
    : t('planning.eagle.dayCount', { count: dayCount });
}

function formatCampingNights(records: ScoutRecords, { activityById }: RuleContext): string {
  const counter = getCampingCounter(records, activityById);
  return counter.actual === 0
    ? t('activities.nightCount', { count: counter.target })
    : formatCounters([counter]);
}

export function buildTimedBadgeSection(records: ScoutRecords, context: RuleContext): ReportSection {
  const { awardByBadgeId } = getBadgeProgress(records);
  const entries = [
    ...TIMED_BADGES.map(({ badge, dayCount }) => ({ badge, duration: formatDuration(dayCount) })),
    { badge: getBadge('camping'), duration: formatCampingNights(records, context) },
  ];
  const rows = entries
    .filter(({ badge }) => !awardByBadgeId.has(badge.id))
    .map(({ badge, duration }): ReportRow => {
      const deadline = listDeadlines(records).find(
        (candidate) => candidate.type === 'badgeStart' && candidate.badge === badge,
      );
      return {
        label: badge.name,
        detail: joinDetails(
          duration,
          deadline && t('planning.eagle.startBy', { date: formatDate(deadline.date) }),
          getUnearnedStartByBadgeId(records).has(badge.id) && t('activities.badgeStart.mark'),
        ),
        badgeId: badge.id,
        status: 'required',
      };
    });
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
