import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import type { WriteContext, WritePlan } from '@/domain/records/types';
import { useDiscardGuard } from '@/hooks/ui/useDiscardGuard';
import { useCommit } from '@/hooks/useCommit';

/** Guards a form that edits one scout's records, and closes it after a successful commit. */
export function useScoutFormCommit(scoutId: string, isDirty: boolean) {
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });
  const { closeScreen } = useDiscardGuard(isDirty);

  async function commitAndClose(
    createPlan: (records: ScoutRecords, context: WriteContext) => WritePlan,
    toastMessage: string,
  ) {
    const plan = await commitPlan(
      (troop, context) => createPlan(getScoutRecords(troop, scoutId), context),
      () => toastMessage,
    );
    if (plan) closeScreen();
  }

  return { commitAndClose, isSaving };
}
