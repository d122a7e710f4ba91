import { useTroopStore } from '@/context/contexts';
import type { WritePlan } from '@/domain/records/types';
import { t } from '@/i18n';
import { useAsyncAction } from './ui/useAsyncAction';
import { useFeedback } from './ui/useFeedback';

/** Reverses a committed plan and reports the outcome in a toast. */
export function useUndo(onUndone?: () => void) {
  const troopStore = useTroopStore();
  const { showToast } = useFeedback();
  const { runAction, isBusy } = useAsyncAction({ failureKey: 'saveFailure' });

  async function undoPlan(plan: WritePlan) {
    const isUndone = await troopStore.getState().undoPlan(plan);
    showToast({ message: isUndone ? t('common.undone') : t('common.undoExpired') });
    if (isUndone) onUndone?.();
  }

  return { isUndoing: isBusy, undoPlan: (plan: WritePlan) => runAction(() => undoPlan(plan)) };
}
