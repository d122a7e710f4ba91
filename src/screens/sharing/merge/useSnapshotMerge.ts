import { useState } from 'react';
import { useServices, useTroopStore } from '@/context/contexts';
import type { WritePlan } from '@/domain/records/types';
import {
  compareSnapshot,
  DEFAULT_MERGE_CHOICES,
  planSnapshotMerge,
  type MergeChoices,
  type SnapshotComparison,
} from '@/domain/sharing/mergeSnapshot';
import { summarizeMerge, type MergeSummary } from '@/domain/sharing/mergeSummary';
import { SnapshotError, type Snapshot, type SnapshotErrorReason } from '@/domain/sharing/snapshot';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { waitForRender } from '@/hooks/ui/waitForRender';

interface PendingMerge {
  comparison: SnapshotComparison;
  /** The choices that the user has made so far. */
  choices: Partial<MergeChoices>;
}

export interface MergeResult {
  plan: WritePlan;
  summary: MergeSummary;
  keptCount: number;
  isBackup: boolean;
}

type MergeState =
  | { step: 'preview' }
  | { step: 'removals' | 'restore'; pendingMerge: PendingMerge }
  | { step: 'result'; result: MergeResult }
  | { step: 'failure'; reason: SnapshotErrorReason };

/** Collects the user's choices, then merges in one transaction. A failed write keeps the step. */
export function useSnapshotMerge(loadSnapshot: () => Promise<Snapshot | null>) {
  const troopStore = useTroopStore();
  const { playConfirmHaptic } = useServices();
  const { runAction, isBusy } = useAsyncAction({ failureKey: 'saveFailure' });
  const [state, setState] = useState<MergeState>({ step: 'preview' });
  const [writeProgress, setWriteProgress] = useState(0);

  async function commitMerge({ comparison, choices }: PendingMerge): Promise<MergeResult> {
    const { snapshot } = comparison;
    const plan = await troopStore.getState().commitPlan(
      (troop, { now }) => ({
        previousTroop: troop,
        ...planSnapshotMerge(
          // The user can edit records in another tab while a question is open.
          troop === comparison.troop ? comparison : compareSnapshot(troop, snapshot),
          { ...DEFAULT_MERGE_CHOICES, ...choices },
          troopStore.getState().settings,
          now,
        ),
      }),
      { onProgress: setWriteProgress },
    );
    playConfirmHaptic();
    const summary = summarizeMerge(plan.previousTroop, troopStore.getState().troop, snapshot);
    return { plan, summary, keptCount: plan.keptCount, isBackup: snapshot.backupSettings !== null };
  }

  async function advanceMerge(pendingMerge: PendingMerge) {
    const { comparison, choices } = pendingMerge;
    if (comparison.removals.length > 0 && !choices.removedIds) {
      setState({ step: 'removals', pendingMerge });
    } else if (comparison.restorableScouts.length > 0 && !choices.restoredScoutIds) {
      setState({ step: 'restore', pendingMerge });
    } else {
      setState({ step: 'result', result: await commitMerge(pendingMerge) });
    }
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

  const startMerge = () =>
    runStep(async () => {
      const snapshot = await loadSnapshot();
      if (!snapshot) return;
      await advanceMerge({
        comparison: compareSnapshot(troopStore.getState().troop, snapshot),
        choices: {},
      });
    });

  const submitChoices = (
    { comparison, choices }: PendingMerge,
    newChoices: Partial<MergeChoices>,
  ) => runStep(() => advanceMerge({ comparison, choices: { ...choices, ...newChoices } }));

  const showPreview = () => setState({ step: 'preview' });

  return { showPreview, state, isBusy, writeProgress, startMerge, submitChoices };
}
