import { useCallback } from 'react';
import type { Scout } from '@/domain/records/types';
import { getFullName } from '@/domain/scouts/names';
import { planScoutDeletion } from '@/domain/scouts/scoutChanges';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';
import { useCloseScoutScreens } from './useCloseScoutScreens';

/** Returns a function that asks for confirmation and resolves to whether the scout was deleted. */
export function useDeleteScout(): (scout: Scout) => Promise<boolean> {
  const { showDialog } = useFeedback();
  const { commitPlan } = useCommit();
  const closeScoutScreens = useCloseScoutScreens();
  return useCallback(
    async (scout) => {
      const name = getFullName(scout);
      const isConfirmed = await showDialog({
        title: t('common.deleteTitle', { name }),
        message: t('scouts.deletion.message'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
      const plan = await commitPlan(
        (troop, { now }) => planScoutDeletion(troop, scout.id, now),
        () => t('common.deleted', { name }),
      );
      if (plan) closeScoutScreens(scout.id);
      return plan !== null;
    },
    [closeScoutScreens, commitPlan, showDialog],
  );
}
