import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { WRITE_OPERATIONS } from '@/domain/records/types';
import { formatNumber } from '@/formatting/text';
import type { Review } from '@/hooks/useReview';
import { t } from '@/i18n';
import { createSelectionStore } from '@/store/selectionStore';
import { SIZES } from '@/theme';
import { PanelList } from '../layout/PanelList';
import { Callout } from '../ui/Callout';
import { ListRow } from '../ui/ListRow';
import { Chevron } from '../ui/RowMarks';
import { StatGrid } from '../ui/StatGrid';
import { ChooseForAll } from './ChooseForAll';
import { AdditionGroupRow, AdditionRow, QuestionRow } from './DifferenceRows';
import { categorizeDifferences, listReviewRows, type ReviewRow } from './reviewRows';

interface ReviewListProps {
  review: Review;
  header?: ReactNode;
  /** A lower bound of the height of `header`. */
  minHeaderHeight?: number;
  footer?: ReactNode;
  emptyState?: ReactElement;
}

const MIN_COUNTS_HEIGHT = 100;
const MIN_QUESTION_HEIGHT = 124;

const getRowKey = ({ key }: ReviewRow) => key;

/** Lists the differences of any source with their choices. It fills the body of a screen. */
export function ReviewList({
  review,
  header,
  minHeaderHeight = header ? SIZES.row : 0,
  ...listProps
}: ReviewListProps) {
  const [expansionStore] = useState(() => createSelectionStore());
  const { selectedIds: expandedKeys, setSelected: setExpanded } = useStore(expansionStore);
  const { comparison } = review;
  const { questions, counts, hasFutureAdditions } = categorizeDifferences(comparison);
  const sections = useMemo(() => {
    const { questionRows, additionRows, declinedRows } = listReviewRows(comparison, expandedKeys);
    return [
      { key: 'questions', data: questionRows },
      { key: 'additions', title: t('review.sections.additions'), data: additionRows },
      { key: 'declined', data: declinedRows },
    ];
  }, [comparison, expandedKeys]);
  const operations = WRITE_OPERATIONS.filter(
    (operation) => operation !== 'remove' || counts.remove > 0,
  );

  function renderRow(row: ReviewRow) {
    switch (row.type) {
      case 'question':
        return <QuestionRow difference={row.difference} review={review} />;
      case 'addition':
        return <AdditionRow difference={row.difference} review={review} />;
      case 'group':
        return (
          <AdditionGroupRow
            group={row.group}
            review={review}
            isExpanded={row.isExpanded}
            onToggle={() => setExpanded([row.key], !row.isExpanded)}
          />
        );
      case 'declined':
        return (
          <ListRow
            aria-expanded={row.isExpanded}
            title={t('review.declined.title')}
            detail={t('review.declined.detail')}
            value={formatNumber(row.count)}
            trailing={<Chevron direction={row.isExpanded ? 'up' : 'down'} />}
            onPress={() => setExpanded([row.key], !row.isExpanded)}
          />
        );
    }
  }

  return (
    <PanelList
      {...listProps}
      header={
        <>
          {header}
          {comparison.listedDifferences.length > 0 && (
            <StatGrid
              stats={operations.map((operation) => ({
                label: t(`review.counts.${operation}`),
                value: formatNumber(counts[operation]),
              }))}
            />
          )}
          {hasFutureAdditions && (
            <Callout tone="warning" message={t('review.reasons.futureVersion')} />
          )}
          {questions.length > 0 && <ChooseForAll questions={questions} review={review} />}
        </>
      }
      sections={sections}
      getRowKey={getRowKey}
      renderRow={renderRow}
      minHeaderHeight={
        MIN_COUNTS_HEIGHT + minHeaderHeight + (questions.length > 0 ? SIZES.touchTarget : 0)
      }
      minRowHeight={({ type }) => (type === 'question' ? MIN_QUESTION_HEIGHT : SIZES.row)}
    />
  );
}
