import { getRankProgress } from '@/domain/advancement/rankProgress';
import {
  groupByItem,
  groupByItemAndDate,
  groupByScout,
  type AwardGroup,
} from '@/domain/awards/awardGroups';
import { AWARD_TYPES, filterByType, type Award } from '@/domain/awards/awards';
import {
  formatAwardDate,
  formatInsigniaName,
  formatOutdatedReport,
  formatRecipientName,
} from '@/formatting/awards';
import { formatAwardName } from '@/formatting/records';
import { formatNumber, joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report, ReportRow, ReportSection } from '../report';

const MIN_SHOPPING_COLUMN_COUNT = 3;
/** A longer list gets more columns, so that it stays on one page. */
const MAX_SHOPPING_COLUMN_LENGTH = 24;

function formatAwardCount(awards: readonly Award[]): string {
  return t('awards.awardCount', { count: awards.length });
}

function formatTotals(awards: readonly Award[]): string {
  const scoutCount = t('common.scoutCount', { count: groupByScout(awards).length });
  return joinDetails(formatAwardCount(awards), scoutCount);
}

function buildAdvancementRow(award: Award): ReportRow {
  return {
    label: formatAwardName(award),
    cells: [
      joinDetails(formatAwardDate(award), formatOutdatedReport(award)),
      formatRecipientName(award),
      award.records.scout.memberId ?? t('awards.report.noMemberId'),
    ],
  };
}

function buildAdvancementReport(awards: readonly Award[]): Report {
  const missingIdCount = groupByScout(
    awards.filter(({ records }) => !records.scout.memberId),
  ).length;
  const tableHeadings = (['award', 'date', 'scout', 'memberId'] as const).map((name) =>
    t(`awards.advancementReport.headings.${name}`),
  );
  const boardRoles = [t('papers.signers.boardChair'), t('papers.signers.boardMember')];
  return {
    title: t('awards.advancementReport.title'),
    subtitle: joinDetails(
      formatTotals(awards),
      missingIdCount > 0 && t('awards.advancementReport.missingIdCount', { count: missingIdCount }),
    ),
    sections: AWARD_TYPES.map((awardType) => ({
      title: t(`awards.types.${awardType}`),
      tableHeadings,
      rows: groupByItemAndDate(filterByType(awards, awardType))
        .flatMap((group) => group.awards)
        .map(buildAdvancementRow),
    })),
    signerRoles: [
      t('papers.signers.scoutmaster'),
      t('papers.signers.advancementChair'),
      ...(filterByType(awards, 'rank').length > 0 ? boardRoles : []),
    ],
  };
}

function buildShoppingList(awards: readonly Award[]): Report {
  const badgeItemCount = groupByItem(filterByType(awards, 'badge')).length;
  const columnCount = Math.max(
    MIN_SHOPPING_COLUMN_COUNT,
    Math.ceil(badgeItemCount / MAX_SHOPPING_COLUMN_LENGTH),
  );
  return {
    title: t('awards.shoppingList.title'),
    subtitle: formatAwardCount(awards),
    sections: AWARD_TYPES.map((awardType) => {
      const typeAwards = filterByType(awards, awardType);
      const rows = groupByItem(typeAwards).map((group) => ({
        marker: formatNumber(group.awards.length),
        label: formatInsigniaName(group.firstAward),
      }));
      return {
        title: t(`awards.types.${awardType}`),
        caption: t('awards.purchase.quantity', { count: typeAwards.length }),
        columnCount,
        rows,
      };
    }),
  };
}

function buildBadgeCallSection(awards: readonly Award[]): ReportSection {
  const countRanks = ({ firstAward }: AwardGroup) =>
    getRankProgress(firstAward.records).awards.length;
  return {
    title: t('awards.types.badge'),
    caption: t('awards.ceremonyScript.badgeCall'),
    tableHeadings: [t('awards.advancementReport.headings.scout'), t('awards.types.badge')],
    rows: groupByScout(filterByType(awards, 'badge'))
      .sort((first, second) => countRanks(first) - countRanks(second))
      .map((group) => ({
        label: formatRecipientName(group.firstAward),
        cells: [joinDetails(...group.awards.map(formatInsigniaName))],
      })),
  };
}

function buildCallSections(awards: readonly Award[], awardType: 'rank' | 'palm'): ReportSection[] {
  return groupByItem(filterByType(awards, awardType)).map((group) => {
    const name = formatInsigniaName(group.firstAward);
    return {
      title: name,
      caption: t(`awards.ceremonyScript.${awardType}Call`, { name }),
      columnCount: 3,
      rows: group.awards.map((award) => ({ label: formatRecipientName(award) })),
    };
  });
}

function buildCeremonyScript(awards: readonly Award[]): Report {
  return {
    title: t('awards.ceremonyScript.title'),
    subtitle: formatTotals(awards),
    sections: [
      buildBadgeCallSection(awards),
      ...buildCallSections(awards, 'rank'),
      ...buildCallSections(awards, 'palm'),
    ],
  };
}

function buildBagSlips(awards: readonly Award[]): Report {
  return {
    title: t('awards.bagSlips.title'),
    subtitle: formatTotals(awards),
    layout: 'slips',
    sections: groupByScout(awards).map((group) => ({
      title: formatRecipientName(group.firstAward),
      caption: group.firstAward.records.scout.patrol ?? undefined,
      rows: group.awards.map((award) => ({
        label: formatInsigniaName(award),
        value: formatAwardDate(award),
      })),
    })),
  };
}

export const AWARD_REPORT_BUILDERS = {
  advancementReport: buildAdvancementReport,
  shoppingList: buildShoppingList,
  ceremonyScript: buildCeremonyScript,
  bagSlips: buildBagSlips,
};

export type AwardReportName = keyof typeof AWARD_REPORT_BUILDERS;
