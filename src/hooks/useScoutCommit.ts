import { getScoutRecords, type ScoutRecords } from '@/domain/records/troop';
import type { WriteContext, WritePlan } from '@/domain/records/types';
import { useCommit } from './useCommit';

/** For a form or sheet that writes one scout's records once. `onClose` follows a successful commit. */
export function useScoutCommit(scoutId: string, onClose: () => void) {
  const { commitPlan, isSaving } = useCommit({ isSingleUse: true });

  async function commitAndClose(
    createPlan: (records: ScoutRecords, context: WriteContext) => WritePlan,
    toastMessage: string,
  ) {
    const plan = await commitPlan(
      (troop, context) => createPlan(getScoutRecords(troop, scoutId), context),
      () => toastMessage,
    );
    if (plan) onClose();
  }

  return { commitAndClose, isSaving };
}
