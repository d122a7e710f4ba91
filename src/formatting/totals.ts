import { t } from '@/i18n';
import { formatNumber } from './text';

type TotalName =
  | 'scoutCount'
  | 'requirementCount'
  | 'badgeCount'
  | 'earnedRankCount'
  | 'earnedBadgeCount'
  | 'addedCount'
  | 'skippedCount'
  | 'activityCount'
  | 'nightCount'
  | 'serviceHours';

/** Returns a cell of a stat grid or a report's totals, whose label agrees in number with `count`. */
export function formatTotal(name: TotalName, count: number): { label: string; value: string } {
  return { label: t(`common.totals.${name}`, { count }), value: formatNumber(count) };
}
