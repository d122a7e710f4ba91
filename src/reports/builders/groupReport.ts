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
import { formatCurrentRank, formatEarnedOn } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatAge, formatScoutRank } from '@/formatting/scouts';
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

/** Omits what `filters` state. The value is the date of the filtered badge, or else of the rank. */
function buildScoutRow(
  records: ScoutRecords,
  filters: readonly ScoutFilter[],
  today: CalendarDate,
): ReportRow {
  const { scout } = records;
  const dimensions = filters.map(({ dimension }) => dimension);
  const badgeId = filters.find((filter) => filter.dimension === 'badge')?.value;
  const earnedOn = badgeId && getCompletionDate(records, { type: 'badge', id: badgeId });
  const rankAward = getRankProgress(records).awards.at(-1);
  return {
    label: getFullName(scout),
    detail: joinDetails(
      scout.patrol,
      !dimensions.includes('age') && formatAge(scout.birthDate, today),
      !dimensions.includes('rank') && formatScoutRank(records),
    ),
    value: earnedOn ? formatDate(earnedOn) : rankAward && formatEarnedOn(rankAward),
  };
}

function buildScoutSection(
  scouts: Roster,
  filters: readonly ScoutFilter[],
  today: CalendarDate,
): ReportSection {
  return {
    title: filters.map(formatFilter).join(', ') || t('troop.filters.allScouts'),
    caption: t('common.scoutCount', { count: scouts.length }),
    rows: scouts.map((records) => buildScoutRow(records, filters, today)),
    columnCount: 2,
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
