import type { CalendarDate } from '../dates';
import { memoizeByReference } from '../memoize';
import type { ScoutRecords, Troop } from '../records/troop';
import { getFullRoster } from '../scouts/roster';
import { listAwards, type Award } from './awards';
import { isStepComplete, isStepPending, type StepName } from './awardSteps';

function mapSteps<Value>(getValue: (stepName: StepName) => Value): Record<StepName, Value> {
  return {
    report: getValue('report'),
    purchase: getValue('purchase'),
    presentation: getValue('presentation'),
  };
}

export const getScoutPendingAwards = memoizeByReference((records: ScoutRecords) =>
  mapSteps((stepName) => listAwards(records).filter((award) => isStepPending(award, stepName))),
);

/** The awards that need each step, in roster order. An archived scout is still owed an award. */
export const getPendingAwards = memoizeByReference((troop: Troop) =>
  mapSteps((stepName): readonly Award[] =>
    getFullRoster(troop).flatMap((records) => getScoutPendingAwards(records)[stepName]),
  ),
);

export function countPendingAwards(troop: Troop): Record<StepName, number> {
  return mapSteps((stepName) => getPendingAwards(troop)[stepName].length);
}

/** Returns the awards that reversing `stepName` would make pending. */
export function listReversibleAwards(troop: Troop, stepName: StepName): Award[] {
  return getFullRoster(troop)
    .flatMap(listAwards)
    .filter((award) => isStepComplete(award, stepName))
    .filter((award) => stepName !== 'purchase' || isStepPending(award, 'presentation'));
}

export function filterByCutoff(awards: readonly Award[], cutoffDate: CalendarDate): Award[] {
  return awards.filter(({ earnedOn }) => earnedOn === null || earnedOn <= cutoffDate);
}
