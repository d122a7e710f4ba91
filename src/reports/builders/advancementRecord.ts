import { getRankRequirements, RANKS, type Rank } from '@/catalogue';
import { getActivityTotals } from '@/domain/activities/activityTotals';
import { listAttendedActivities } from '@/domain/activities/attendance';
import { listHeldPositions } from '@/domain/activities/positionTerms';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import {
  getRankProgress,
  isRankHidden,
  listRankCompletions,
  type RankProgress,
} from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import { filterByType, listAwards } from '@/domain/awards/awards';
import {
  getAttemptProgress,
  listPartials,
  type BadgeAttempt,
} from '@/domain/badgeRequirements/attempts';
import { listRemainingNumbers } from '@/domain/badgeRequirements/requirementProgress';
import { isExactProvenance } from '@/domain/records/fieldSchemas';
import type { ScoutRecords } from '@/domain/records/troop';
import type { RequirementCompletion, Scout } from '@/domain/records/types';
import { listFamilyEmails } from '@/domain/scouts/families';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatTermDates } from '@/formatting/activities';
import { formatAwardDate, formatInsigniaName } from '@/formatting/awards';
import { formatStartDate } from '@/formatting/badges';
import { formatDate } from '@/formatting/dates';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { formatList, joinDetails } from '@/formatting/text';
import { formatTotal } from '@/formatting/totals';
import { t } from '@/i18n';
import type { Report, ReportRow, ReportSection } from '../report';
import { buildEarnedBadgeRow, buildEarnedRankRow } from './awardRows';

function buildMembershipSection({ memberId, joinDate, birthDate }: Scout): ReportSection {
  const blankText = t('papers.notRecorded');
  return {
    title: t('papers.record.membership'),
    columnCount: 3,
    rows: [
      { label: t('papers.fields.memberId'), value: memberId ?? blankText },
      { label: t('papers.fields.joinDate'), value: joinDate ? formatDate(joinDate) : blankText },
      { label: t('papers.fields.birthDate'), value: birthDate ? formatDate(birthDate) : blankText },
    ],
  };
}

/** An inexact date is the date of a rank, and a signed record must not give it as a requirement's own. */
function formatExactDate(completion: RequirementCompletion | undefined): string {
  if (!completion) return t('papers.record.incomplete');
  return isExactProvenance(completion.provenance)
    ? formatDate(completion.completedOn)
    : t('eligibility.dateUnknown');
}

function buildRequirementSection(progress: RankProgress, rank: Rank): ReportSection {
  const requirements = getRankRequirements(rank.code);
  const completions = listRankCompletions(progress, rank.code);
  const undatedCount = completions.filter((row) => !isExactProvenance(row.provenance)).length;
  return {
    title: t('papers.record.requirements', { rank: rank.title }),
    caption: t('common.progressCount', {
      completedCount: completions.length,
      totalCount: requirements.length,
    }),
    emptyText: t('papers.record.allUndated'),
    rows: (undatedCount < requirements.length ? requirements : []).map(({ id, number, label }) => ({
      marker: number,
      label,
      value: formatExactDate(progress.completionByRequirementId.get(id)),
      status: progress.completionByRequirementId.has(id) ? 'earned' : 'pending',
    })),
  };
}

/** On paper, a requirement is only its number and date, so that every rank fits on one page. */
function omitLabels(section: ReportSection): ReportSection {
  const rows = section.rows.map(({ marker, value = '' }) => ({ marker, label: value }));
  return { ...section, rows, columnCount: 6 };
}

function buildHiddenCountSection(progress: RankProgress): ReportSection {
  const count = RANKS.filter(({ code }) => isRankHidden(progress, code)).flatMap(({ code }) =>
    listRankCompletions(progress, code),
  ).length;
  return {
    title: t('papers.record.laterRanks'),
    rows: count > 0 ? [{ label: t('reports.hiddenCount', { count }) }] : [],
  };
}

/** It lists every remaining number, because the next counselor has only this paper. */
function buildPartialRow(partial: BadgeAttempt): ReportRow {
  const { badge, start, editionYear } = partial;
  const progress = getAttemptProgress(partial);
  const numbers = progress && listRemainingNumbers(progress);
  return {
    label: badge.name,
    detail: joinDetails(
      numbers &&
        t('papers.record.remaining', {
          count: numbers.length,
          numbers: formatList(numbers),
          editionYear,
        }),
      start?.counselorName &&
        t('activities.badgeStart.counselorDetail', { name: start.counselorName }),
    ),
    value: formatStartDate(partial),
    badgeId: badge.id,
    status: 'pending',
  };
}

function buildSummarySections(records: ScoutRecords): ReportSection[] {
  const badgeAwards = getBadgeProgress(records).awards;
  const emptyText = t('papers.none');
  return [
    buildMembershipSection(records.scout),
    {
      title: t('awards.types.rank'),
      columnCount: 4,
      emptyText,
      rows: getRankProgress(records).awards.map(buildEarnedRankRow),
    },
    {
      title: t('awards.types.badge'),
      caption: t('common.badgeCount', { count: badgeAwards.length }),
      columnCount: 3,
      emptyText,
      rows: badgeAwards.map(buildEarnedBadgeRow),
    },
    {
      title: t('awards.types.palm'),
      columnCount: 3,
      rows: filterByType(listAwards(records), 'palm').map((palm) => ({
        label: formatInsigniaName(palm),
        value: formatAwardDate(palm),
      })),
    },
    { title: t('papers.record.partials'), rows: listPartials(records).map(buildPartialRow) },
    {
      title: t('papers.record.positions'),
      columnCount: 2,
      emptyText,
      rows: listHeldPositions(records).map(({ position, term }) => ({
        label: position.title,
        value: formatTermDates(term),
      })),
    },
  ];
}

export function buildAdvancementRecord(
  records: ScoutRecords,
  { activityById }: RuleContext,
): Report & Required<Pick<Report, 'printedParts'>> {
  const progress = getRankProgress(records);
  const { nightCount, serviceHours } = getActivityTotals(
    listAttendedActivities(records, activityById),
  );
  const summarySections = buildSummarySections(records);
  const requirementSections = RANKS.filter(({ code }) => !isRankHidden(progress, code)).map(
    (rank) => buildRequirementSection(progress, rank),
  );
  const hiddenCountSection = buildHiddenCountSection(progress);
  const report = {
    title: t('papers.record.reportTitle', { name: getFullName(records.scout) }),
    subtitle: formatRankAndPatrol(records),
    recipients: listFamilyEmails(records.scout),
    totals: [formatTotal('nightCount', nightCount), formatTotal('serviceHours', serviceHours)],
    sections: [...summarySections, ...requirementSections, hiddenCountSection],
    signerRoles: [t('papers.signers.scoutmaster'), t('papers.signers.advancementChair')],
  };
  const printedSections = [
    ...summarySections,
    ...requirementSections.map(omitLabels),
    hiddenCountSection,
  ];
  return { ...report, printedParts: [{ ...report, sections: printedSections }] };
}

/** For print only. */
export function buildAdvancementRecords(scouts: Roster, context: RuleContext): Report {
  return {
    title: t('papers.records.title'),
    sections: [],
    printedParts: scouts.flatMap(
      (records) => buildAdvancementRecord(records, context).printedParts,
    ),
  };
}
