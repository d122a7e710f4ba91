import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { CalendarDate } from '@/domain/dates';
import { listInactiveScouts } from '@/domain/planning/inactiveScouts';
import { listReviewCandidates } from '@/domain/planning/reviewCandidates';
import type { Report, ReportSection } from '@/domain/reports/report';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { t } from '@/i18n';
import { formatDate, formatRankAndPatrol, joinDetails } from '@/i18n/formatters';

export function buildReviewSection(roster: Roster, today: CalendarDate): ReportSection {
  return {
    title: t('planning.boards.ready'),
    emptyText: t('planning.boards.noneReady'),
    rows: listReviewCandidates(roster).map(({ records: { scout }, rank, openReview, readyOn }) => ({
      label: getFullName(scout),
      detail: joinDetails(
        rank.title,
        t(`planning.boards.openReview.${openReview}`),
        t(readyOn > today ? 'planning.boards.readyFrom' : 'planning.boards.readySince', {
          date: formatDate(readyOn),
        }),
      ),
      rankCode: rank.code,
      scoutId: scout.id,
    })),
  };
}

export function buildBoardReport(roster: Roster, context: RuleContext): Report {
  const inactiveRows = listInactiveScouts(roster, context).map(({ records, lastRecordDate }) => ({
    label: getFullName(records.scout),
    detail: formatRankAndPatrol(records),
    value: t('common.since', { date: formatDate(lastRecordDate) }),
    scoutId: records.scout.id,
  }));
  return {
    title: t('planning.boards.title'),
    sections: [
      buildReviewSection(roster, context.today),
      {
        title: t('planning.boards.inactive'),
        emptyText: t('planning.boards.noneInactive'),
        rows: inactiveRows,
      },
    ],
  };
}
