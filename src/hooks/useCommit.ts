import { useCallback } from 'react';
import { useServices, useTroopStore } from '@/context/contexts';
import type { WritePlan } from '@/domain/records/types';
import { t } from '@/i18n';
import type { Planner } from '@/store/troopStore';
import { useAsyncAction, type AsyncActionOptions } from './ui/useAsyncAction';
import { useFeedback } from './ui/useFeedback';
import { useUndo } from './useUndo';

/**
 * Commits a user's write with haptic feedback. With `getToastMessage` it also shows a toast that
 * offers Undo. `commitPlan` resolves to null when the write failed or was a repeated tap.
 */
export function useCommit({ isSingleUse }: Pick<AsyncActionOptions, 'isSingleUse'> = {}) {
  const troopStore = useTroopStore();
  const { playConfirmHaptic } = useServices();
  const { showToast, hideToast } = useFeedback();
  const { undoEntry } = useUndo();
  const { runAction, isBusy } = useAsyncAction({ isSingleUse, failureKey: 'saveFailure' });

  const commitPlan = useCallback(
    <Plan extends WritePlan>(createPlan: Planner<Plan>, getToastMessage?: (plan: Plan) => string) =>
      runAction(async () => {
        const plan = await troopStore.getState().commitPlan(createPlan);
        playConfirmHaptic();
        const { entryId } = plan;
        const action =
          entryId === null
            ? undefined
            : { label: t('common.undo'), onPress: () => undoEntry(entryId) };
        if (getToastMessage) showToast({ message: getToastMessage(plan), action });
        // The Undo of an earlier toast would appear to reverse this write.
        else if (action) hideToast();
        return plan;
      }),
    [hideToast, playConfirmHaptic, runAction, showToast, troopStore, undoEntry],
  );

  return { commitPlan, isSaving: isBusy };
}
