import type { PropsWithChildren, ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { CommitActions } from '@/components/review/CommitActions';
import { ReviewScreen } from '@/components/review/ReviewScreen';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { formatSnapshotOrigin } from '@/formatting/differences';
import { useExitGuard } from '@/hooks/ui/useExitGuard';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { t } from '@/i18n';
import { MergeFailureScreen } from './MergeFailureScreen';
import { ResultStep } from './ResultStep';
import { useSnapshotMerge } from './useSnapshotMerge';

interface MergeFlowProps extends PropsWithChildren {
  title: string;
  /** Called when the user taps Merge. Resolving to null keeps the preview open. */
  loadSnapshot: () => Promise<Snapshot | null>;
  /** True when closing the screen would lose a snapshot that cannot be loaded again. */
  isShareConsumed?: boolean;
  /** True while `loadSnapshot` runs a download, which shows its own progress and can be left. */
  isDownloading?: boolean;
  /** Shown when the snapshot is invalid. */
  retryButton: ReactElement;
  onDone: () => void;
}

/** The steps of a merge from a code or a file. `children` are the contents of the preview. */
export function MergeFlow({
  title,
  loadSnapshot,
  isShareConsumed = false,
  isDownloading = false,
  retryButton,
  onDone,
  children,
}: MergeFlowProps) {
  const { showDialog } = useFeedback();
  const { state, progressFraction, startMerge, submitChoices, showPreview } =
    useSnapshotMerge(loadSnapshot);
  const isBusy = progressFraction !== null && !isDownloading;

  const isFinished = state.step === 'result' || state.step === 'failure';
  useExitGuard(isBusy || (isShareConsumed && !isFinished), async () => {
    if (isBusy) return false;
    return showDialog({
      title: t('sharing.receive.leave.title'),
      message: t('sharing.receive.leave.message'),
      confirmLabel: t('sharing.receive.leave.confirm'),
      cancelLabel: t('sharing.receive.leave.cancel'),
      isDestructive: true,
    });
  });

  switch (state.step) {
    case 'preview':
      return (
        <Screen
          title={title}
          footer={
            !isDownloading && (
              <CommitActions
                label={t('sharing.merge.action')}
                progressFraction={progressFraction}
                onCommit={startMerge}
              />
            )
          }
        >
          <ScrollBody>{children}</ScrollBody>
        </Screen>
      );
    case 'review':
      return (
        <ReviewScreen
          comparison={state.comparison}
          subtitle={formatSnapshotOrigin(state.comparison)}
          commitLabel={t('sharing.merge.action')}
          progressFraction={progressFraction}
          onCommit={submitChoices}
        />
      );
    case 'result':
      return (
        <ResultStep title={title} result={state.result} onUndone={showPreview} onDone={onDone} />
      );
    case 'failure':
      return <MergeFailureScreen title={title} reason={state.reason} retryButton={retryButton} />;
  }
}
