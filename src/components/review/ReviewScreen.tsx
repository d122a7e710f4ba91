import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { Choices, Comparison } from '@/domain/reconciliation/types';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useReview } from '@/hooks/useReview';
import { t } from '@/i18n';
import { Screen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';
import { CommitActions } from './CommitActions';
import { ReviewList } from './ReviewList';

interface ReviewScreenProps {
  comparison: Comparison;
  subtitle: string;
  commitLabel: string;
  progressFraction: number | null;
  header?: ReactNode;
  minHeaderHeight?: number;
  onCommit: (comparison: Comparison, choices: Choices) => unknown;
}

export function ReviewScreen({
  comparison,
  subtitle,
  commitLabel,
  progressFraction,
  header,
  minHeaderHeight,
  onCommit,
}: ReviewScreenProps) {
  const review = useReview(comparison);
  useAnnouncement(t('review.title'));
  return (
    <Screen
      title={t('review.title')}
      subtitle={subtitle}
      footer={
        <CommitActions
          label={commitLabel}
          progressFraction={progressFraction}
          unansweredCount={review.unansweredCount}
          onCommit={() => onCommit(review.comparison, review.choices)}
        />
      }
    >
      <ReviewList
        review={review}
        header={header}
        minHeaderHeight={minHeaderHeight}
        emptyState={
          <EmptyState
            icon={Check}
            title={t('review.noDifferences.title')}
            message={t('review.noDifferences.message')}
          />
        }
      />
    </Screen>
  );
}
