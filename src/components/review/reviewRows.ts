import { groupBy } from '@/domain/arrays';
import { memoizeByReference } from '@/domain/memoize';
import { countOperations } from '@/domain/reconciliation/planReconciliation';
import {
  isPairingDifference,
  type Comparison,
  type Difference,
} from '@/domain/reconciliation/types';
import { compareStrings } from '@/domain/text';
import { formatOwnerName } from '@/formatting/differences';

/** The additions of one scout, or of the troop's activities when `scoutId` is null. */
export interface AdditionGroup {
  key: string;
  scoutId: string | null;
  title: string;
  differences: readonly Difference[];
}

export type ReviewRow =
  | { type: 'question' | 'addition'; key: string; difference: Difference }
  | { type: 'group'; key: string; group: AdditionGroup; isExpanded: boolean }
  | { type: 'declined'; key: string; count: number; isExpanded: boolean };

const DECLINED_KEY = 'declined';

function getCategory(difference: Difference) {
  const { operation, defaultChoice, reason } = difference;
  if (reason === 'declined') return 'declined';
  // A merge or a separation of duplicates is listed first, because its answer changes the rows below it.
  if (defaultChoice === null || isPairingDifference(difference)) return 'priority';
  return operation === 'add' && defaultChoice === 'incoming' ? 'addition' : 'question';
}

const toQuestionRow = (difference: Difference): ReviewRow => ({
  type: 'question',
  key: difference.key,
  difference,
});

export const categorizeDifferences = memoizeByReference((comparison: Comparison) => {
  const differencesByCategory = groupBy(comparison.listedDifferences, getCategory);
  const additions = differencesByCategory.get('addition') ?? [];
  const questions = [
    ...(differencesByCategory.get('priority') ?? []),
    ...(differencesByCategory.get('question') ?? []),
  ];
  return {
    questions,
    questionRows: questions.map(toQuestionRow),
    declinedRows: (differencesByCategory.get('declined') ?? []).map(toQuestionRow),
    additionGroups: Array.from(
      groupBy(additions, ({ pair }) => pair.scoutId),
      ([scoutId, differences]): AdditionGroup => ({
        key: scoutId ?? 'activities',
        scoutId,
        title: formatOwnerName(scoutId, comparison),
        differences,
      }),
    ).sort((first, second) => compareStrings(first.title, second.title)),
    counts: countOperations([...additions, ...questions]),
    hasFutureAdditions: additions.some(({ reason }) => reason === 'futureVersion'),
  };
});

export function listReviewRows(comparison: Comparison, expandedKeys: ReadonlySet<string>) {
  const { questionRows, declinedRows, additionGroups } = categorizeDifferences(comparison);
  const additionRows = additionGroups.flatMap((group): ReviewRow[] => {
    const isExpanded = expandedKeys.has(group.key);
    const memberRows = (isExpanded ? group.differences : []).map((difference): ReviewRow => ({
      type: 'addition',
      key: difference.key,
      difference,
    }));
    return [{ type: 'group', key: group.key, group, isExpanded }, ...memberRows];
  });
  const isExpanded = expandedKeys.has(DECLINED_KEY);
  const declinedHeader: ReviewRow = {
    type: 'declined',
    key: DECLINED_KEY,
    count: declinedRows.length,
    isExpanded,
  };
  return {
    questionRows,
    additionRows,
    declinedRows:
      declinedRows.length === 0 ? [] : [declinedHeader, ...(isExpanded ? declinedRows : [])],
  };
}
