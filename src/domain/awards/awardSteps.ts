// The steps of an award are independent, so a troop may skip one. A report step stores the award's
// date as it was reported; the other steps store the day on which they were done.
import { getLaterDate, type CalendarDate } from '../dates';
import { reviseRecord, upsertItemRecord } from '../records/edits';
import { isExactProvenance } from '../records/fieldSchemas';
import { getScoutRecords, type Troop } from '../records/troop';
import type { AwardStep, WritePlan } from '../records/types';
import { listAwards, type Award } from './awards';

export type StepName = AwardStep['step'];

export const STEP_NAMES = ['report', 'purchase', 'presentation'] as const satisfies StepName[];

function findStepRow({ stepRows }: Award, stepName: StepName): AwardStep | undefined {
  return stepRows.find(({ step }) => step === stepName);
}

/** Returns null unless the step is stored with an exact date. */
export function findStepDate(award: Award, stepName: StepName): CalendarDate | null {
  const row = findStepRow(award, stepName);
  return row && !row.deleted && isExactProvenance(row.provenance) ? row.completedOn : null;
}

/** Returns the date with which `award` was reported, when the award has another date now. */
export function findOutdatedReportDate(award: Award): CalendarDate | null {
  // A Palm's date is computed, so the council's date may differ from it.
  if (award.earnedOn === null || award.awardType === 'palm') return null;
  const reportedDate = findStepDate(award, 'report');
  return reportedDate === award.earnedOn ? null : reportedDate;
}

function isStepOutdated(award: Award, stepName: StepName): boolean {
  if (stepName === 'report') return findOutdatedReportDate(award) !== null;
  // The badge was earned again, after a reset on a phone that had not received this step.
  const row = findStepRow(award, stepName);
  return (
    award.awardType === 'badge' &&
    row?.provenance === 'entered' &&
    award.earnedOn !== null &&
    row.completedOn < award.earnedOn
  );
}

export function isStepComplete(award: Award, stepName: StepName): boolean {
  const row = findStepRow(award, stepName);
  if (row && !row.deleted) return !isStepOutdated(award, stepName);
  // Only a user's reversal overrides the defaults below.
  if (row?.provenance === 'entered') return false;
  if (award.isImplied) return true;
  // A rank entered as already earned and presented was reported when it was earned.
  const presentation = findStepRow(award, 'presentation');
  return presentation?.deleted === false && presentation.provenance === 'estimated';
}

/** A presented award needs no purchase, but it still needs its report. */
export function isStepPending(award: Award, stepName: StepName): boolean {
  if (stepName === 'purchase' && isStepComplete(award, 'presentation')) return false;
  return !isStepComplete(award, stepName);
}

/** Returns `awards` as they are in `troop`, which may be newer than the screen that listed them. */
function reloadAwards(troop: Troop, awards: readonly Award[]): Award[] {
  return awards.flatMap(
    ({ key, records }) =>
      listAwards(getScoutRecords(troop, records.scout.id)).find((award) => award.key === key) ?? [],
  );
}

export interface StepRequest {
  awards: readonly Award[];
  stepName: StepName;
  today: CalendarDate;
}

function createStepRow(award: Award, { stepName, today }: StepRequest, now: string): AwardStep {
  const { records, awardType, awardId } = award;
  const earnedOn = award.earnedOn ?? today;
  const completedOn = stepName === 'report' ? earnedOn : getLaterDate(earnedOn, today);
  return upsertItemRecord(
    'awardSteps',
    records,
    { awardType, awardId, step: stepName, completedOn, provenance: 'entered' },
    now,
  );
}

export function planStepCompletion(troop: Troop, request: StepRequest, now: string): WritePlan {
  const awardSteps = reloadAwards(troop, request.awards)
    .filter((award) => !isStepComplete(award, request.stepName))
    .map((award) => createStepRow(award, request, now));
  return { changes: { awardSteps } };
}

/** A step that is complete by default has no row, and gets a tombstone too. */
export function planStepReversal(troop: Troop, request: StepRequest, now: string): WritePlan {
  const awardSteps = reloadAwards(troop, request.awards)
    .filter((award) => isStepComplete(award, request.stepName))
    .map((award) => findStepRow(award, request.stepName) ?? createStepRow(award, request, now))
    .map((row) => reviseRecord('awardSteps', row, { deleted: true, provenance: 'entered' }, now));
  return { changes: { awardSteps } };
}
