import { useStore } from 'zustand';
import { useTroopStore } from '@/context/contexts';
import type { WritePlan } from '@/domain/records/types';
import { t } from '@/i18n';
import { useAsyncAction } from './useAsyncAction';
import { useFeedback } from './useFeedback';

/** Reverses the committed `plan` and reports the outcome in a toast. */
export function useUndo(plan: WritePlan, onUndone?: () => void) {
  const troopStore = useTroopStore();
  const { showToast } = useFeedback();
  const { runAction, isBusy } = useAsyncAction({ failureKey: 'saveFailure' });
  const canUndo = useStore(troopStore, (state) => state.undoEntry?.plan === plan);

  async function undoPlan() {
    const isUndone = await troopStore.getState().undoPlan(plan);
    showToast({ message: isUndone ? t('common.undone') : t('common.undoExpired') });
    if (isUndone) onUndone?.();
  }

  return { canUndo, isUndoing: isBusy, undoPlan: () => runAction(undoPlan) };
}
