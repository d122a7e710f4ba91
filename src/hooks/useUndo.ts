import { useCallback } from 'react';
import { useServices, useTroopStore } from '@/context/contexts';
import { formatSkippedRows } from '@/formatting/history';
import { t } from '@/i18n';
import { useAsyncAction } from './ui/useAsyncAction';
import { useFeedback } from './ui/useFeedback';

/** Reverses a History entry and reports the outcome. `undoEntry` resolves to true when all of it was undone. */
export function useUndo() {
  const troopStore = useTroopStore();
  const { playConfirmHaptic } = useServices();
  const { showToast, showDialog } = useFeedback();
  const { runAction, isBusy } = useAsyncAction({ failureKey: 'saveFailure' });

  const undoEntry = useCallback(
    (entryId: number) =>
      runAction(async () => {
        const plan = await troopStore.getState().undoEntry(entryId);
        if (!plan) {
          showToast({ message: t('common.undoExpired') });
        } else if (plan.status === 'undone') {
          playConfirmHaptic();
          showToast({ message: t('common.undone') });
        } else {
          void showDialog({
            title:
              plan.status === 'applied'
                ? t('history.undo.skippedTitle')
                : t('history.undo.partialTitle'),
            message: t('history.undo.skippedMessage', {
              names: formatSkippedRows(plan.skippedRows, troopStore.getState().troop),
            }),
          });
        }
        return plan?.status === 'undone';
      }),
    [playConfirmHaptic, runAction, showDialog, showToast, troopStore],
  );

  return { isUndoing: isBusy, undoEntry };
}
