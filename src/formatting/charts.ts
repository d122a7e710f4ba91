import { getBadge, getBadgeEdition, getRank, getRequirement, listAncestors } from '@/catalogue';
import type { ChartColumn, ChartRow, ChartSubject } from '@/domain/charts/types';
import { memoizeByReference } from '@/domain/memoize';
import { t } from '@/i18n';
import { formatChoice } from './badges';
import { joinDetails } from './text';

export function formatChartSubject(subject: ChartSubject): string {
  if (subject.type === 'rank') return getRank(subject.rankCode).title;
  return `${getBadge(subject.badgeId).name} (${subject.editionYear})`;
}

export const formatRowProgress = memoizeByReference(
  ({ completedCount, totalCount, otherEditionYear }: ChartRow) =>
    joinDetails(
      t('common.progressCount', { completedCount, totalCount }),
      otherEditionYear?.toString(),
    ),
);

/** Returns what a column's label omits: a rank requirement's details, or a badge entry's parents. */
export function formatColumnDetails(subject: ChartSubject, { id }: ChartColumn): string {
  if (subject.type === 'rank') return getRequirement(id).details;
  return listAncestors(getBadgeEdition(subject.badgeId, subject.editionYear), id)
    .map((parent) =>
      joinDetails(
        t('badges.chart.parent', { number: parent.number, label: parent.label }),
        formatChoice(parent),
      ),
    )
    .join('\n');
}
