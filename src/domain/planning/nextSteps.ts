import type { Requirement } from '@/catalogue';
import { getRankProgress } from '../advancement/rankProgress';
import type { RuleContext } from '../advancement/ruleContext';
import { getAttemptProgress, listPartials, type BadgeAttempt } from '../badgeRequirements/attempts';
import { findRequirementHint, type RequirementHint } from '../eligibility/requirementHints';
import type { ScoutRecords } from '../records/troop';

const NEXT_STEP_COUNT = 3;

export interface NextStep {
  requirement: Requirement;
  hint: RequirementHint | null;
}

/** Work comes first, then what needs only time, then the conference and the board. */
function getStepOrder({ requirement, hint }: NextStep): number {
  if (requirement.kind === 'conference' || requirement.kind === 'board_of_review') return 2;
  if (!hint || hint.isMet) return 0;
  const isServing = hint.type === 'position' && hint.positionTime.status === 'sufficient';
  return hint.type === 'tenure' || isServing ? 1 : 0;
}

/** Returns up to three incomplete requirements of the next rank. */
export function listNextSteps(records: ScoutRecords, context: RuleContext): NextStep[] {
  return getRankProgress(records)
    .incompleteRequirements.map((requirement) => ({
      requirement,
      hint: findRequirementHint(records, requirement, context),
    }))
    .sort((first, second) => getStepOrder(first) - getStepOrder(second))
    .slice(0, NEXT_STEP_COUNT);
}

/** Returns the badge in progress with the largest completed fraction, if any has a completion. */
export function findClosestPartial(records: ScoutRecords): BadgeAttempt | undefined {
  const getFraction = (attempt: BadgeAttempt) => getAttemptProgress(attempt)?.fraction ?? 0;
  return listPartials(records)
    .filter((attempt) => getFraction(attempt) > 0)
    .sort((first, second) => getFraction(second) - getFraction(first))[0];
}
