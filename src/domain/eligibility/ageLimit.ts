import { getRankRequirements, type Requirement } from '@/catalogue';
import { getRankProgress } from '../advancement/rankProgress';
import { addMonths, type CalendarDate } from '../dates';
import { isExactProvenance } from '../records/fieldSchemas';
import type { ScoutRecords } from '../records/troop';

const AGE_LIMIT_MONTH_COUNT = 18 * 12;

export function getEighteenthBirthday(birthDate: CalendarDate): CalendarDate {
  return addMonths(birthDate, AGE_LIMIT_MONTH_COUNT);
}

/**
 * Returns those of Eagle 1 to 6 that are dated on or after the 18th birthday. An inexact date is
 * that of the board of review, which may follow the birthday.
 */
export function listLateEagleRequirements(records: ScoutRecords): Requirement[] {
  const { birthDate } = records.scout;
  const { completionByRequirementId } = getRankProgress(records);
  return getRankRequirements('eagle').filter(({ id, kind }) => {
    const row = completionByRequirementId.get(id);
    if (!row || birthDate === null || kind === 'board_of_review') return false;
    return isExactProvenance(row.provenance) && row.completedOn >= getEighteenthBirthday(birthDate);
  });
}
