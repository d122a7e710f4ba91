import { getRankRequirements } from '@/catalogue';
import { getBadgeProgress } from '@/domain/advancement/badgeProgress';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { ScoutRecords } from '@/domain/records/troop';
import type { Report, ReportSection } from '@/domain/reports/report';
import { getFullName } from '@/domain/scouts/names';
import { t } from '@/i18n';
import {
  formatAge,
  formatAlternatives,
  formatDate,
  formatRankAndPatrol,
  joinDetails,
} from '@/i18n/formatters';

function buildNextRankSections(records: ScoutRecords): ReportSection[] {
  const { nextRank, openRequirements, completionByRequirementId } = getRankProgress(records);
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
      title: t('reports.individual.openRequirements', { rank: nextRank.title }),
      caption: t('reports.individual.openCount', { count: openRequirements.length }),
      rows: openRequirements.map(({ number, label }) => ({ marker: number, label })),
    },
    {
      title: t('reports.individual.completedRequirements', { rank: nextRank.title }),
      rows: getRankRequirements(nextRank.code).flatMap(({ id, number, label }) => {
        const completion = completionByRequirementId.get(id);
        return completion
          ? [{ marker: number, label, value: formatDate(completion.completedOn) }]
          : [];
      }),
    },
  ];
}

function buildBadgeSections(records: ScoutRecords): ReportSection[] {
  const { openSlots, awards } = getBadgeProgress(records);
  return [
    {
      title: t('reports.individual.openBadges'),
      caption: t('reports.individual.openCount', { count: openSlots.length }),
      rows: openSlots.map(({ badges }) => ({
        label: formatAlternatives(badges),
        badgeId: badges[0]?.id,
      })),
      emptyText: t('reports.individual.noOpenBadges'),
    },
    {
      title: t('reports.individual.earnedBadges'),
      caption: t('common.badgeCount', { count: awards.length }),
      rows: awards.map(({ badge, earnedOn }) => ({
        label: badge.name,
        value: formatDate(earnedOn),
        badgeId: badge.id,
      })),
      emptyText: t('reports.individual.noEarnedBadges'),
    },
  ];
}

function buildEarnedRanksSection(records: ScoutRecords): ReportSection {
  return {
    title: t('reports.individual.earnedRanks'),
    rows: getRankProgress(records).awards.map(({ rank, awardedOn }) => ({
      label: rank.title,
      value: formatDate(awardedOn),
      rankCode: rank.code,
    })),
  };
}

export function buildIndividualReport(records: ScoutRecords, { today }: RuleContext): Report {
  const name = getFullName(records.scout);
  return {
    title: name,
    subtitle: joinDetails(formatRankAndPatrol(records), formatAge(records.scout.birthDate, today)),
    subject: t('reports.individual.subject', { name, date: formatDate(today) }),
    sections: [
      ...buildNextRankSections(records),
      ...buildBadgeSections(records),
      buildEarnedRanksSection(records),
    ],
  };
}
