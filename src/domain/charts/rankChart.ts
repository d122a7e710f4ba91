import { getRankRequirements, type RankCode } from '@/catalogue';
import { planBulkCompletion } from '../advancement/bulkCompletions';
import type { AdvancementItem } from '../advancement/completions';
import { getRankProgress, isRankHidden } from '../advancement/rankProgress';
import { groupBy } from '../arrays';
import { listCompletionWarnings } from '../eligibility/completionWarnings';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import type { Chart, ChartColumn, ChartRow } from './types';

/** In display order. */
const SCOUT_GROUPS = ['working', 'below', 'holder'] as const;

const toItem = ({ id }: ChartColumn): AdvancementItem => ({ type: 'requirement', id });

/** Every scout has a row. A hidden completion counts as completed. */
export function createRankChart(rankCode: RankCode): Chart {
  const columns = getRankRequirements(rankCode);

  function getScoutGroup(records: ScoutRecords): (typeof SCOUT_GROUPS)[number] {
    const progress = getRankProgress(records);
    if (progress.nextRank?.code === rankCode) return 'working';
    return isRankHidden(progress, rankCode) ? 'below' : 'holder';
  }

  function buildRow(records: ScoutRecords): ChartRow {
    const progress = getRankProgress(records);
    const isCompleted = ({ id }: ChartColumn) => progress.completionByRequirementId.has(id);
    return {
      statuses: columns.map((column) => (isCompleted(column) ? 'completed' : 'open')),
      completedCount: columns.filter(isCompleted).length,
      totalCount: columns.length,
      isHidden: isRankHidden(progress, rankCode),
      otherEditionYear: null,
    };
  }

  return {
    subject: { type: 'rank', rankCode },
    columns,
    listScouts(roster) {
      const scoutsByGroup = groupBy(roster, getScoutGroup);
      return SCOUT_GROUPS.flatMap((group) => scoutsByGroup.get(group) ?? []);
    },
    getRow: memoizeByReference(buildRow),
    listWarnings: (selection, date) =>
      listCompletionWarnings(selection.records, selection.columns.map(toItem), date),
    planCompletions(selections, date, now) {
      const requirementCompletions = selections.flatMap(
        (selection) =>
          planBulkCompletion([selection.records], selection.columns.map(toItem), date, now).changes
            .requirementCompletions ?? [],
      );
      return { changes: { requirementCompletions } };
    },
  };
}
