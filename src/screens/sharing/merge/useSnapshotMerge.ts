import { useState } from 'react';
import { useServices, useTroopStore } from '@/context/contexts';
import { compareRecords, needsReview } from '@/domain/reconciliation/compareRecords';
import type { Choices, Comparison } from '@/domain/reconciliation/types';
import { SnapshotError, type Snapshot, type SnapshotErrorReason } from '@/domain/sharing/snapshot';
import { createSnapshotSource } from '@/domain/sharing/snapshotSource';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { waitForRender } from '@/hooks/ui/waitForRender';
import { useClock } from '@/hooks/useClock';
import { commitReview, type ReviewResult } from '@/store/commitReview';

type MergeState =
  | { step: 'preview' }
  | { step: 'review'; comparison: Comparison }
  | { step: 'result'; result: ReviewResult }
  | { step: 'failure'; reason: SnapshotErrorReason };

/** Compares a snapshot with this phone, and merges it in one transaction. A failed write keeps the step. */
export function useSnapshotMerge(loadSnapshot: () => Promise<Snapshot | null>) {
  const troopStore = useTroopStore();
  const { playConfirmHaptic } = useServices();
  const readClock = useClock();
  const { runAction, isBusy } = useAsyncAction({ failureKey: 'saveFailure' });
  const [state, setState] = useState<MergeState>({ step: 'preview' });
  const [writeProgress, setWriteProgress] = useState(0);

  async function commitMerge(comparison: Comparison, choices: Choices) {
    const result = await commitReview(troopStore, comparison, choices, {
      onProgress: setWriteProgress,
    });
    playConfirmHaptic();
    setState({ step: 'result', result });
  }

  async function compareSnapshot() {
    const snapshot = await loadSnapshot();
    if (!snapshot) return;
    const { troop, settings } = troopStore.getState();
    const clock = readClock();
    const comparison = compareRecords(
      troop,
      createSnapshotSource(snapshot, troop, settings, clock.now),
      clock,
    );
    if (needsReview(comparison)) setState({ step: 'review', comparison });
    else await commitMerge(comparison, new Map());
  }

  const runStep = (step: () => Promise<void>) =>
    runAction(async () => {
      setWriteProgress(0);
      await waitForRender();
      await step().catch((error: unknown) => {
        if (!(error instanceof SnapshotError)) throw error;
        setState({ step: 'failure', reason: error.reason });
      });
    });

  return {
    state,
    progressFraction: isBusy ? writeProgress : null,
    showPreview: () => setState({ step: 'preview' }),
    startMerge: () => runStep(compareSnapshot),
    submitChoices: (comparison: Comparison, choices: Choices) =>
      runStep(() => commitMerge(comparison, choices)),
  };
}
