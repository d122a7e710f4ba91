import { listAwards } from '@/domain/awards/awards';
import {
  planStepCompletion,
  planStepReversal,
  STEP_NAMES,
  type StepName,
} from '@/domain/awards/awardSteps';
import { getPendingAwards } from '@/domain/awards/pendingAwards';
import { buildScout, buildTroop, TODAY, type ScoutOptions } from './builders';
import { importText } from './imports/importText';
import { buildId } from './sharing/recordBuilders';
import { SimulatedPhone } from './sharing/SimulatedPhone';

export const SCOUT_ID = buildId(1);
export const ALL_STEPS = [...STEP_NAMES];
const MINUTE_MS = 60_000;

export class AwardsPhone extends SimulatedPhone {
  listPendingSteps(awardId: string): StepName[] {
    return STEP_NAMES.filter((stepName) =>
      getPendingAwards(this.troop)[stepName].some((award) => award.awardId === awardId),
    );
  }

  completeSteps(awardId: string, stepNames: StepName[], today = TODAY): void {
    for (const stepName of stepNames) {
      const request = { awards: this.findAwards(awardId), stepName, today };
      this.commitPlan(planStepCompletion(this.troop, request, this.now));
    }
  }

  reverseStep(awardId: string, stepName: StepName): void {
    const request = { awards: this.findAwards(awardId), stepName, today: TODAY };
    this.commitPlan(planStepReversal(this.troop, request, this.now));
  }

  private findAwards(awardId: string) {
    return [...this.troop.recordsByScoutId.values()]
      .flatMap(listAwards)
      .filter((award) => award.awardId === awardId);
  }
}

export function createPhone(
  options: ScoutOptions = { badges: { chess: '2026-12-01' } },
): AwardsPhone {
  const phone = new AwardsPhone(MINUTE_MS);
  phone.troop = buildTroop([buildScout({ id: SCOUT_ID, ...options })]);
  return phone;
}

export async function importAwardedLife(): Promise<AwardsPhone> {
  const phone = new AwardsPhone(MINUTE_MS);
  const result = await importText(
    'BSA Member ID,First Name,Last Name,Advancement Type,Advancement,Version,Date Completed,Approved,Awarded\n' +
      '900000001,Tavi,Quillon,Rank,Life Scout Rank,2016,10/07/2025,1,1\n',
  );
  phone.troop = result.troop;
  return phone;
}

export function copyPhone(sender: AwardsPhone): AwardsPhone {
  const phone = new AwardsPhone(2 * MINUTE_MS);
  phone.mergeFrom(sender);
  return phone;
}
