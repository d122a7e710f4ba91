import { getRankRequirements } from '@/catalogue';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import { findRequirementHint } from '@/domain/eligibility/requirementHints';
import type { ScoutRecords } from '@/domain/records/troop';
import { listFamilyEmails } from '@/domain/scouts/families';
import { getFullName } from '@/domain/scouts/names';
import { formatCompletionDate } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import { formatHint } from '@/formatting/eligibility';
import { formatAge, formatRankAndPatrol } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report, ReportSection } from '../report';
import { buildEarnedBadgeRow, buildEarnedRankRow, buildUnfilledSlotRow } from './awardRows';
import { buildPartialSections } from './partialSections';

function buildNextRankSections(records: ScoutRecords, context: RuleContext): ReportSection[] {
  const { nextRank, incompleteRequirements, completionByRequirementId } = getRankProgress(records);
  if (!nextRank)
    return [
      {
        title: t('reports.individual.eagleTitle'),
        rows: [],
        emptyText: t('reports.individual.eagleMessage'),
      },
    ];
  return [
    {
      title: t('reports.individual.incompleteRequirements', { rank: nextRank.title }),
      caption: t('reports.individual.incompleteCount', { count: incompleteRequirements.length }),
      rows: incompleteRequirements.map((requirement) => ({
        marker: requirement.number,
        label: requirement.label,
        detail: formatHint(findRequirementHint(records, requirement, context)),
      })),
    },
    {
      title: t('reports.individual.completedRequirements', { rank: nextRank.title }),
      rows: getRankRequirements(nextRank.code).flatMap(({ id, number, label }) => {
        const completion = completionByRequirementId.get(id);
        return completion
          ? [{ marker: number, label, value: formatCompletionDate(completion) }]
          : [];
      }),
    },
  ];
}

function buildBadgeSections(records: ScoutRecords): ReportSection[] {
  const { unfilledSlots, awards } = getBadgeProgress(records);
  return [
    {
      title: t('reports.individual.unearnedBadges'),
      caption: t('reports.individual.incompleteCount', { count: unfilledSlots.length }),
      rows: unfilledSlots.map(buildUnfilledSlotRow),
      emptyText: t('reports.individual.noUnfilledSlots'),
      columnCount: 3,
    },
    {
      title: t('reports.individual.earnedBadges'),
      caption: t('common.badgeCount', { count: awards.length }),
      rows: awards.map(buildEarnedBadgeRow),
      emptyText: t('reports.individual.noEarnedBadges'),
      columnCount: 3,
    },
  ];
}

function buildEarnedRanksSection(records: ScoutRecords): ReportSection {
  return {
    title: t('reports.individual.earnedRanks'),
    columnCount: 3,
    rows: getRankProgress(records).awards.map(buildEarnedRankRow),
  };
}

export function buildIndividualReport(records: ScoutRecords, context: RuleContext): Report {
  const { today } = context;
  const name = getFullName(records.scout);
  return {
    title: name,
    subtitle: joinDetails(formatRankAndPatrol(records), formatAge(records.scout.birthDate, today)),
    recipients: listFamilyEmails(records.scout),
    subject: t('reports.individual.subject', { name, date: formatDate(today) }),
    sections: [
      ...buildNextRankSections(records, context),
      ...buildPartialSections(records),
      ...buildBadgeSections(records),
      buildEarnedRanksSection(records),
    ],
  };
}
