import { listAwards } from '@/domain/awards/awards';
import { addDays, countDaysBetween, type CalendarDate } from '@/domain/dates';
import { upsertItemRecord } from '@/domain/records/edits';
import type { ScoutRecords } from '@/domain/records/troop';
import type { AwardStep } from '@/domain/records/types';

const DAYS_SINCE_REPORT = 25;
const DAYS_SINCE_PURCHASE = 45;
const DAYS_SINCE_PRESENTATION = 75;
const DAYS_BETWEEN_PRESENTATIONS = 119;

/** Each award was presented at the first court of honor after it. The newest awards are still pending. */
export function createSampleAwardSteps(records: ScoutRecords, today: CalendarDate): AwardStep[] {
  return listAwards(records).flatMap(({ awardType, awardId, earnedOn }) => {
    const createStep = (step: AwardStep['step'], daysAgo: number) =>
      upsertItemRecord(
        'awardSteps',
        records,
        { awardType, awardId, step, completedOn: addDays(today, -daysAgo), provenance: 'entered' },
        records.scout.updatedAt,
      );
    const ageInDays = countDaysBetween(earnedOn ?? today, today);
    if (ageInDays < DAYS_SINCE_REPORT) return [];
    const report = createStep('report', ageInDays);
    if (ageInDays < DAYS_SINCE_PURCHASE) return [report];
    if (ageInDays < DAYS_SINCE_PRESENTATION)
      return [report, createStep('purchase', DAYS_SINCE_PURCHASE)];
    const delayInDays = (ageInDays - DAYS_SINCE_PRESENTATION) % DAYS_BETWEEN_PRESENTATIONS;
    return [report, createStep('presentation', ageInDays - delayInDays)];
  });
}
