import { useToday } from '@/context/contexts';
import type { Roster } from '@/domain/scouts/roster';
import { planScoutUpdates } from '@/domain/scouts/scoutChanges';
import { formatArchiveHint } from '@/formatting/awards';
import { formatScoutNames } from '@/formatting/scouts';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useCommit } from '@/hooks/useCommit';
import { t } from '@/i18n';
import { useCloseScoutScreens } from './useCloseScoutScreens';

/** Archives several scouts after a confirmation, then calls `onArchived`. */
export function useArchiveScouts(onArchived: () => void) {
  const today = useToday();
  const { showDialog } = useFeedback();
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const closeScoutScreens = useCloseScoutScreens();

  async function archiveScouts(scouts: Roster) {
    const count = scouts.length;
    const isConfirmed = await showDialog({
      title: t('scouts.selection.archiveTitle', { count }),
      message: formatArchiveHint(
        t('scouts.selection.archiveMessage', { names: formatScoutNames(scouts) }),
        scouts,
      ),
      confirmLabel: t('scouts.selection.archiveConfirm', { count }),
    });
    if (!isConfirmed) return;
    const scoutIds = scouts.map(({ scout }) => scout.id);
    const plan = await commitPlan(
      (troop, { now }) => planScoutUpdates(troop, scoutIds, { archivedOn: today }, now),
      () => t('scouts.selection.archived', { count }),
    );
    if (!plan) return;
    scoutIds.forEach(closeScoutScreens);
    onArchived();
  }

  return { archiveScouts, isSaving };
}
