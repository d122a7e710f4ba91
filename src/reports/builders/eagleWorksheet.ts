import dayjs from 'dayjs';
import type { CalendarDate } from '@/domain/dates';
import { listRecordIssues } from '@/domain/eligibility/recordChecks/recordIssues';
import {
  getEagleApplication,
  type ApplicationPosition,
  type BadgeLine,
  type EagleApplication,
} from '@/domain/planning/eagleApplication';
import type { ScoutRecords } from '@/domain/records/troop';
import { listFamilyEmails } from '@/domain/scouts/families';
import { getFullName } from '@/domain/scouts/names';
import { formatAlternatives } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatRecordIssue } from '@/formatting/recordIssues';
import { t } from '@/i18n';
import type { Report, ReportRow } from '../report';

type DateName = keyof EagleApplication['dates'];

/** In the form's order. The badges and positions come between the two groups. */
const LEADING_DATE_NAMES: DateName[] = [
  'joinDate',
  'firstClassBoard',
  'starBoard',
  'birthDate',
  'lifeBoard',
];
const TRAILING_DATE_NAMES: DateName[] = ['project', 'conference'];

function formatFormDate(date: CalendarDate): string {
  return dayjs(date).format('MM/DD/YY');
}

function buildDateRow({ dates }: EagleApplication, dateName: DateName): ReportRow {
  const { status, date } = dates[dateName];
  return {
    label: t(`papers.fields.${dateName}`),
    detail: status === 'estimated' ? t('papers.worksheet.statuses.estimated') : undefined,
    value: date === null ? t(`papers.worksheet.statuses.${status}`) : formatFormDate(date),
  };
}

function buildBadgeRow({ requiredBadges, award }: BadgeLine, index: number): ReportRow {
  const marker = String(index + 1);
  if (award)
    return {
      marker,
      label: award.badge.name,
      value: formatFormDate(award.earnedOn),
      status: 'earned',
    };
  return {
    marker,
    label: formatAlternatives(requiredBadges) || t('papers.worksheet.elective'),
    value: t('papers.worksheet.statuses.missing'),
    status: 'pending',
  };
}

function buildPositionRow({ term, position, countsFrom }: ApplicationPosition): ReportRow {
  return {
    label: position.title,
    detail:
      term.startedOn < countsFrom
        ? t('papers.worksheet.heldEarlier', { date: formatFormDate(term.startedOn) })
        : undefined,
    value: t('common.dateRange', {
      start: formatFormDate(countsFrom),
      end: term.endedOn ? formatFormDate(term.endedOn) : t('papers.worksheet.ongoing'),
    }),
  };
}

function buildProblemRows(
  records: ScoutRecords,
  application: EagleApplication,
  today: CalendarDate,
): ReportRow[] {
  const { dates, badgeLines, positions, ranksCompletedAfterBoard } = application;
  const missingBadgeCount = badgeLines.filter(({ award }) => !award).length;
  const rows: (ReportRow | false)[] = [
    ...listRecordIssues(records, today).map((issue) => ({ label: formatRecordIssue(issue) })),
    ...ranksCompletedAfterBoard.map(({ rank, awardedOn }) => ({
      label: t('papers.worksheet.lateRequirement', {
        rank: rank.title,
        date: formatDate(awardedOn),
      }),
    })),
    !records.scout.memberId && {
      label: t('papers.fields.memberId'),
      detail: t('papers.worksheet.advice.missing'),
    },
    ...[...LEADING_DATE_NAMES, ...TRAILING_DATE_NAMES].map((dateName) => {
      const { status } = dates[dateName];
      return (
        status !== 'known' && {
          label: t(`papers.fields.${dateName}`),
          detail: t(`papers.worksheet.advice.${status}`),
        }
      );
    }),
    missingBadgeCount > 0 && {
      label: t('papers.worksheet.missingBadges', { count: missingBadgeCount }),
    },
    positions.length === 0 && { label: t('papers.worksheet.noPosition') },
  ];
  return rows.flatMap((row) => (row ? { ...row, scoutId: records.scout.id } : []));
}

export function buildEagleWorksheet(records: ScoutRecords, today: CalendarDate): Report {
  const application = getEagleApplication(records);
  const name = getFullName(records.scout);
  const buildDateRows = (dateNames: DateName[]) =>
    dateNames.map((dateName) => buildDateRow(application, dateName));
  return {
    title: t('papers.worksheet.reportTitle', { name }),
    subtitle: t('papers.worksheet.subtitle'),
    recipients: listFamilyEmails(records.scout),
    sections: [
      {
        title: t('papers.worksheet.problems'),
        rows: buildProblemRows(records, application, today),
        emptyText: t('papers.worksheet.noProblems'),
      },
      {
        title: t('papers.worksheet.applicant'),
        columnCount: 2,
        rows: [
          { label: t('papers.fields.name'), value: name },
          {
            label: t('papers.fields.memberId'),
            value: records.scout.memberId ?? t('papers.worksheet.statuses.missing'),
          },
          ...buildDateRows(LEADING_DATE_NAMES),
        ],
      },
      {
        title: t('awards.types.badge'),
        columnCount: 2,
        rows: application.badgeLines.map(buildBadgeRow),
      },
      {
        title: t('papers.worksheet.positions'),
        rows: application.positions.map(buildPositionRow),
        emptyText: t('papers.none'),
      },
      {
        title: t('papers.worksheet.finalSteps'),
        columnCount: 2,
        rows: buildDateRows(TRAILING_DATE_NAMES),
      },
    ],
  };
}
