import {
  countAwardQuantities,
  listPendingAwards,
  type PendingAward,
} from '@/domain/planning/pendingAwards';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { formatDate } from '@/formatting/dates';
import { formatNumber } from '@/formatting/text';
import { t } from '@/i18n';
import { addGroupTitle, type Report, type ReportSection } from '../report';

export function buildQuantitySections(awards: readonly PendingAward[]): ReportSection[] {
  const { ranks, badges } = countAwardQuantities(awards);
  return [
    {
      title: t('planning.court.ranks'),
      rows: ranks.map(({ rank, quantity }) => ({
        marker: formatNumber(quantity),
        label: rank.title,
      })),
    },
    {
      title: t('planning.court.badges'),
      rows: badges.map(({ badge, quantity }) => ({
        marker: formatNumber(quantity),
        label: badge.name,
      })),
    },
  ];
}

export function buildCourtOfHonorReport(roster: Roster): Report {
  const awards = roster.flatMap(listPendingAwards);
  const typeLabels = {
    rank: t('planning.court.awardType.rank'),
    badge: t('planning.court.awardType.badge'),
  };
  const scoutSections = roster.map((records) => ({
    title: getFullName(records.scout),
    rows: listPendingAwards(records).map(({ name, awardType, earnedOn }) => ({
      label: name,
      detail: typeLabels[awardType],
      value: formatDate(earnedOn),
    })),
  }));
  return {
    title: t('planning.court.title'),
    subtitle: t('planning.court.awardCount', { count: awards.length }),
    sections: [
      ...addGroupTitle(t('planning.court.ceremony'), scoutSections),
      ...addGroupTitle(t('planning.court.shop'), buildQuantitySections(awards)),
    ],
  };
}
