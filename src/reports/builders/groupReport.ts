import { getBadge, getRank } from '@/catalogue';
import { getCompletionDate } from '@/domain/advancement/completions';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { CalendarDate } from '@/domain/dates';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import {
  listNonEmptyGroups,
  type GroupDimension,
  type ScoutFilter,
} from '@/domain/scouts/scoutGroups';
import { formatCurrentRank } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatAge } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report, ReportRow, ReportSection } from '../report';

export function formatFilter(filter: ScoutFilter): string {
  switch (filter.dimension) {
    case 'rank':
      return formatCurrentRank(filter.value && getRank(filter.value));
    case 'age':
      return filter.value === null
        ? t('common.ageUnknown')
        : t('common.age', { age: filter.value });
    case 'badge':
      return getBadge(filter.value).name;
  }
}

/** With `badgeId`, the row's value is the date of that badge. */
function buildScoutRow(
  records: ScoutRecords,
  badgeId: string | undefined,
  today: CalendarDate,
): ReportRow {
  const { scout } = records;
  const award = getRankProgress(records).awards.at(-1);
  const rankText =
    award && award.dateStatus !== 'unknown'
      ? t('reports.group.rankSince', { rank: award.rank.title, date: formatDate(award.awardedOn) })
      : formatCurrentRank(award?.rank ?? null);
  const earnedOn = badgeId && getCompletionDate(records, { type: 'badge', id: badgeId });
  return {
    label: getFullName(scout),
    detail: joinDetails(rankText, formatAge(scout.birthDate, today), scout.patrol),
    value: earnedOn ? formatDate(earnedOn) : undefined,
  };
}

function buildScoutSection(
  scouts: Roster,
  filters: readonly ScoutFilter[],
  today: CalendarDate,
): ReportSection {
  const badgeId = filters.find((filter) => filter.dimension === 'badge')?.value;
  return {
    title: filters.map(formatFilter).join(', ') || t('troop.filters.allScouts'),
    caption: t('common.scoutCount', { count: scouts.length }),
    rows: scouts.map((records) => buildScoutRow(records, badgeId, today)),
    emptyText: t('common.scoutFilter.noMatchTitle'),
  };
}

export function buildGroupReport(
  roster: Roster,
  dimension: GroupDimension,
  today: CalendarDate,
): Report {
  return {
    title: t(`reports.group.reportTitle.${dimension}`),
    subtitle: t('common.scoutCount', { count: roster.length }),
    sections: listNonEmptyGroups(roster, dimension, today).map(({ scouts, filter }) =>
      buildScoutSection(scouts, [filter], today),
    ),
  };
}

export function buildFilteredScoutsReport(
  scouts: Roster,
  filters: readonly ScoutFilter[],
  today: CalendarDate,
): Report {
  const section = buildScoutSection(scouts, filters, today);
  return { title: t('troop.filters.reportTitle', { filters: section.title }), sections: [section] };
}
