import { getRankRequirements, type RankCode } from '@/catalogue';
import { planBulkCompletion } from '../advancement/bulkCompletions';
import type { AdvancementItem } from '../advancement/completions';
import { getRankProgress, isRankHidden } from '../advancement/rankProgress';
import { listCompletionWarnings } from '../eligibility/completionWarnings';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import type { Chart, ChartColumn, ChartRow } from './types';

const toItem = ({ id }: ChartColumn): AdvancementItem => ({ type: 'requirement', id });

/** Every scout has a row. A hidden completion counts as completed. */
export function createRankChart(rankCode: RankCode): Chart {
  const columns = getRankRequirements(rankCode);

  /** Scouts working on the rank come first, then those below it, then its holders. */
  function getGroupIndex(records: ScoutRecords): number {
    const progress = getRankProgress(records);
    if (progress.nextRank?.code === rankCode) return 0;
    return isRankHidden(progress, rankCode) ? 1 : 2;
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
    listScouts: (roster) => [...roster].sort((first, second) => getGroupIndex(first) - getGroupIndex(second)),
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
