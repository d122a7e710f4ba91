import { getRankRequirements, type RankCode } from '@/catalogue';
import { planBulkCompletion } from '../advancement/bulkCompletions';
import type { AdvancementItem } from '../advancement/completions';
import { findRankAward, getRankProgress, isRankHidden } from '../advancement/rankProgress';
import { listCompletionWarnings } from '../eligibility/completionWarnings';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords } from '../records/troop';
import type { Chart, ChartColumn, ChartRow } from './types';

const toItem = ({ id }: ChartColumn): AdvancementItem => ({ type: 'requirement', id });

/** Every scout has a row; those who hold the rank come last. A hidden completion counts as completed. */
export function createRankChart(rankCode: RankCode): Chart {
  const columns = getRankRequirements(rankCode);
  const holdsRank = (records: ScoutRecords) =>
    findRankAward(getRankProgress(records), rankCode) !== undefined;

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
    listScouts: (roster) => [
      ...roster.filter((records) => !holdsRank(records)),
      ...roster.filter(holdsRank),
    ],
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
