import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { CalendarDate } from '@/domain/dates';
import { listInactiveScouts } from '@/domain/planning/inactiveScouts';
import { groupReviewCandidates, type ReviewCandidate } from '@/domain/planning/reviewCandidates';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatRequirementNames } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatWarnings } from '@/formatting/recordIssues';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report, ReportRow, ReportSection } from '../report';

function buildCandidateRow(
  { records: { scout }, rank, pendingReview, readyOn, timedRequirements, issues }: ReviewCandidate,
  today: CalendarDate,
): ReportRow {
  const isReady = readyOn <= today;
  const summary = joinDetails(
    t(`planning.boards.pendingReview.${pendingReview}`, { rank: rank.title }),
    t(isReady ? 'planning.boards.readySince' : 'planning.boards.readyFrom', {
      date: formatDate(readyOn),
    }),
    isReady &&
      timedRequirements.length > 0 &&
      t('planning.boards.canBeSigned', { items: formatRequirementNames(timedRequirements) }),
  );
  return {
    label: getFullName(scout),
    detail: issues.length > 0 ? `${summary}. ${formatWarnings(issues)}` : summary,
    rankCode: rank.code,
    scoutId: scout.id,
  };
}

export function buildReviewSections(roster: Roster, today: CalendarDate): ReportSection[] {
  const { boardCandidates, conferenceCandidates, flaggedCandidates, laterCandidates } =
    groupReviewCandidates(roster, today);
  const buildRows = (candidates: ReviewCandidate[]) =>
    candidates.map((candidate) => buildCandidateRow(candidate, today));
  return [
    {
      title: t('planning.boards.ready'),
      rows: buildRows(boardCandidates),
      emptyText: t('planning.boards.noneReady'),
    },
    { title: t('planning.boards.readyForConference'), rows: buildRows(conferenceCandidates) },
    { title: t('planning.boards.flagged'), rows: buildRows(flaggedCandidates) },
    { title: t('planning.boards.readyLater'), rows: buildRows(laterCandidates) },
  ];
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
      ...buildReviewSections(roster, context.today),
      {
        title: t('planning.boards.inactive'),
        emptyText: t('planning.boards.noneInactive'),
        rows: inactiveRows,
      },
    ],
  };
}
