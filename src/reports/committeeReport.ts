import type { Troop } from '@/domain/records/troop';
import {
  listAdvancementInRange,
  type DateRange,
  type ScoutAdvancement,
} from '@/domain/reports/committee';
import type { Report, ReportSection } from '@/domain/reports/report';
import { getFullName } from '@/domain/scouts/names';
import { getFullRoster } from '@/domain/scouts/roster';
import { t } from '@/i18n';
import { formatDate, formatNumber, formatRequirementName } from '@/i18n/formatters';

function buildScoutSection(
  { scout, badges, requirements }: ScoutAdvancement,
  index: number,
): ReportSection {
  const badgeDetail = t('scoutDetail.completion.meritBadge');
  return {
    groupTitle: index === 0 ? t('reports.committee.byScout') : undefined,
    title: getFullName(scout),
    caption: t('reports.committee.completionCount', { count: requirements.length + badges.length }),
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
    ],
  };
}

/** Archived scouts are included, so that the report of a past range does not change. */
export function buildCommitteeReport(troop: Troop, range: DateRange): Report {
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
    (count, { requirements }) => count + requirements.length,
    0,
  );
  const rangeText = t('reports.committee.range', {
    start: formatDate(range.start),
    end: formatDate(range.end),
  });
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
      { label: t('reports.committee.ranks'), value: formatNumber(rankRows.length) },
      { label: t('reports.committee.badges'), value: formatNumber(badgeRows.length) },
      { label: t('reports.committee.requirements'), value: formatNumber(requirementCount) },
    ],
    sections: [
      { title: t('reports.committee.ranks'), rows: rankRows },
      { title: t('reports.committee.badges'), rows: badgeRows },
      ...(advancements.length > 0 ? advancements.map(buildScoutSection) : [emptySection]),
    ],
  };
}
