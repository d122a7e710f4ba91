import type { WriteOptions } from '@/database/troopRepository';
import { compareRecords } from '@/domain/reconciliation/compareRecords';
import { planReconciliation } from '@/domain/reconciliation/planReconciliation';
import type { Choices, Comparison } from '@/domain/reconciliation/types';
import type { Troop } from '@/domain/records/troop';
import type { WritePlan } from '@/domain/records/types';
import type { TroopStore } from './troopStore';

export interface ReviewResult {
  comparison: Comparison;
  choices: Choices;
  entryId: number | null;
}

/** Plans a reviewed comparison, after comparing again if `troop` has changed since. */
export function planReviewedWrite(
  troop: Troop,
  comparison: Comparison,
  choices: Choices,
): WritePlan {
  const { source, clock } = comparison;
  return planReconciliation(
    troop === comparison.troop ? comparison : compareRecords(troop, source, clock, choices),
    choices,
  );
}

/** `answerKeys` are the additions to `Troop.decisionKeys` for the questions that preceded the review. */
export async function commitReview(
  store: TroopStore,
  comparison: Comparison,
  choices: Choices,
  options?: WriteOptions,
  answerKeys: readonly string[] = [],
): Promise<ReviewResult> {
  const { entryId } = await store.getState().commitPlan((troop, { now }) => {
    // Undo recognizes the user's choices by their version, which must equal the entry's `createdAt`.
    const clock = { ...comparison.clock, now };
    const plan = planReviewedWrite(troop, { ...comparison, clock }, choices);
    return { ...plan, addedDecisionKeys: answerKeys.concat(plan.addedDecisionKeys ?? []) };
  }, options);
  return { comparison, choices, entryId };
}
