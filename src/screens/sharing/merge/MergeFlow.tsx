import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import type { Snapshot } from '@/domain/sharing/snapshot';
import { useExitGuard } from '@/hooks/ui/useExitGuard';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { MergeFailureScreen } from './MergeFailureScreen';
import { MergeStepScreen } from './MergeStepScreen';
import { RemovalStep } from './RemovalStep';
import { RestoreStep } from './RestoreStep';
import { ResultStep } from './ResultStep';
import { useSnapshotMerge } from './useSnapshotMerge';

interface MergeFlowProps extends PropsWithChildren {
  title: string;
  /** Called when the user taps Merge. Resolving to null keeps the preview open. */
  loadSnapshot: () => Promise<Snapshot | null>;
  /** True when closing the screen would lose a snapshot that cannot be loaded again. */
  isShareConsumed?: boolean;
  /** Shown when the snapshot is invalid. */
  retryButton: ReactElement;
  onDone: () => void;
}

/** The steps of a merge from a code or a file. `children` are the contents of the preview. */
export function MergeFlow({
  title,
  loadSnapshot,
  isShareConsumed = false,
  retryButton,
  onDone,
  children,
}: MergeFlowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const { state, isBusy, writeProgress, startMerge, submitChoices, showPreview } =
    useSnapshotMerge(loadSnapshot);
  const status = { title, isBusy, writeProgress };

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
        <MergeStepScreen
          status={status}
          secondaryButton={
            <Button label={t('common.cancel')} onPress={() => navigation.goBack()} />
          }
          primaryButton={
            <Button variant="primary" label={t('sharing.merge.action')} onPress={startMerge} />
          }
        >
          <ScrollBody>{children}</ScrollBody>
        </MergeStepScreen>
      );
    case 'removals':
    case 'restore': {
      const Step = state.step === 'removals' ? RemovalStep : RestoreStep;
      return (
        <Step
          status={status}
          comparison={state.pendingMerge.comparison}
          onSubmit={(choices) => submitChoices(state.pendingMerge, choices)}
        />
      );
    }
    case 'result':
      return (
        <ResultStep title={title} result={state.result} onUndone={showPreview} onDone={onDone} />
      );
    case 'failure':
      return <MergeFailureScreen title={title} reason={state.reason} retryButton={retryButton} />;
  }
}
