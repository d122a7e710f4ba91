import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { CalendarDate } from '@/domain/dates';
import { getPalmProgress } from '@/domain/eligibility/badgeCounts';
import {
  listAtRiskDeadlines,
  listNextDeadlines,
  type ScoutDeadline,
} from '@/domain/planning/deadlineRisk';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatCurrentRank } from '@/formatting/advancement';
import { t } from '@/i18n';
import type { Report, ReportRow, ReportSection } from '../report';
import { formatDeadline } from './eagleStatus';

function buildScoutRow(records: ScoutRecords, detail: string): ReportRow {
  return {
    label: getFullName(records.scout),
    detail,
    value: formatCurrentRank(getRankProgress(records).currentRank),
    scoutId: records.scout.id,
  };
}

function buildSection(title: string, rows: ReportRow[]): ReportSection {
  return { title, caption: t('common.scoutCount', { count: rows.length }), rows };
}

function buildDeadlineRow({ records, deadline, isMissed }: ScoutDeadline): ReportRow {
  return buildScoutRow(
    records,
    isMissed ? t('planning.eagle.missedSummary') : formatDeadline(deadline),
  );
}

function buildEagleScoutRow(records: ScoutRecords): ReportRow {
  const { palms } = getPalmProgress(getBadgeProgress(records).awards.length);
  return buildScoutRow(records, t('planning.eagle.palmCount', { count: palms.length }));
}

export function buildAtRiskSection(roster: Roster, today: CalendarDate): ReportSection {
  const rows = listAtRiskDeadlines(roster, today).map(buildDeadlineRow);
  return {
    ...buildSection(t('planning.eagle.atRisk'), rows),
    emptyText: t('planning.eagle.noneAtRisk'),
  };
}

export function buildTroopEagleReport(roster: Roster, today: CalendarDate): Report {
  const isEagleScout = (records: ScoutRecords) => getRankProgress(records).nextRank === null;
  const laterDeadlines = listNextDeadlines(roster, today).filter(({ isAtRisk }) => !isAtRisk);
  const scoutsWithoutBirthDate = roster.filter(
    (records) => records.scout.birthDate === null && !isEagleScout(records),
  );
  return {
    title: t('planning.eagle.title'),
    sections: [
      buildAtRiskSection(roster, today),
      buildSection(t('planning.eagle.onSchedule'), laterDeadlines.map(buildDeadlineRow)),
      buildSection(
        t('planning.eagle.eagleScouts'),
        roster.filter(isEagleScout).map(buildEagleScoutRow),
      ),
      buildSection(
        t('planning.eagle.noBirthDate'),
        scoutsWithoutBirthDate.map((records) => buildScoutRow(records, t('common.ageUnknown'))),
      ),
    ],
  };
}
