import {
  listAdvancementInRange,
  type DateRange,
  type ScoutAdvancement,
} from '@/domain/advancement/committee';
import type { CalendarDate } from '@/domain/dates';
import type { Troop } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { getActiveRoster, getFullRoster, type Roster } from '@/domain/scouts/roster';
import { formatRequirementName } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatTotal } from '@/formatting/totals';
import { t } from '@/i18n';
import { addGroupTitle, type Report, type ReportSection } from '../report';
import { buildReviewSections } from './boardReport';
import { buildAtRiskSection } from './troopEagleReport';

function buildScoutSection({
  scout,
  badges,
  requirements,
  hiddenCount,
}: ScoutAdvancement): ReportSection {
  const badgeDetail = t('scoutDetail.completion.meritBadge');
  const hiddenRow = {
    label: t('reports.hiddenCount', { count: hiddenCount }),
    detail: t('reports.committee.hiddenDetail'),
    scoutId: scout.id,
  };
  return {
    title: getFullName(scout),
    caption: t('reports.committee.completionCount', {
      count: requirements.length + badges.length + hiddenCount,
    }),
    rows: [
      ...requirements.map(({ requirement, completedOn }) => ({
        label: formatRequirementName(requirement),
        detail: requirement.label,
        value: formatDate(completedOn),
        scoutId: scout.id,
      })),
      ...badges.map(({ badge, earnedOn }) => ({
        label: badge.name,
        detail: badgeDetail,
        value: formatDate(earnedOn),
        scoutId: scout.id,
      })),
      ...(hiddenCount > 0 ? [hiddenRow] : []),
    ],
  };
}

function buildCurrentStatusSections(roster: Roster, today: CalendarDate): ReportSection[] {
  return addGroupTitle(t('reports.committee.currentStatus', { date: formatDate(today) }), [
    ...buildReviewSections(roster, today),
    buildAtRiskSection(roster, today),
  ]);
}

/**
 * Archived scouts are included, so that the report of a past range does not change. With
 * `statusDate`, the report ends with the boards of review and deadlines as of that date.
 */
export function buildCommitteeReport(
  troop: Troop,
  range: DateRange,
  statusDate?: CalendarDate,
): Report {
  const advancements = listAdvancementInRange(getFullRoster(troop), range);
  const rankRows = advancements.flatMap(({ scout, ranks }) =>
    ranks.map(({ rank, awardedOn }) => ({
      label: getFullName(scout),
      detail: rank.title,
      value: formatDate(awardedOn),
      scoutId: scout.id,
      rankCode: rank.code,
    })),
  );
  const badgeRows = advancements.flatMap(({ scout, badges }) =>
    badges.map(({ badge, earnedOn }) => ({
      label: getFullName(scout),
      detail: badge.name,
      value: formatDate(earnedOn),
      scoutId: scout.id,
      badgeId: badge.id,
    })),
  );
  const requirementCount = advancements.reduce(
    (count, { requirements, hiddenCount }) => count + requirements.length + hiddenCount,
    0,
  );
  const rangeText = t('common.dateRange', {
    start: formatDate(range.start),
    end: formatDate(range.end),
  });
  const scoutSections = addGroupTitle(
    t('reports.committee.byScout'),
    advancements.map(buildScoutSection),
  );
  const emptySection = {
    title: t('reports.committee.completions'),
    rows: [],
    emptyText: t('reports.committee.noCompletions'),
  };

  return {
    title: t('reports.committee.title'),
    subtitle: rangeText,
    subject: t('reports.committee.subject', { range: rangeText }),
    totals: [
      formatTotal('earnedRankCount', rankRows.length),
      formatTotal('earnedBadgeCount', badgeRows.length),
      formatTotal('requirementCount', requirementCount),
    ],
    sections: [
      { title: t('reports.committee.ranks'), rows: rankRows },
      { title: t('reports.committee.badges'), rows: badgeRows },
      ...(advancements.length > 0 ? scoutSections : [emptySection]),
      ...(statusDate ? buildCurrentStatusSections(getActiveRoster(troop), statusDate) : []),
    ],
  };
}
