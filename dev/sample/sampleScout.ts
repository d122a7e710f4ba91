import { addDays, type CalendarDate } from '@/domain/dates';
import { deriveScoutId } from '@/domain/records/ids';
import type { Scout } from '@/domain/records/types';
import { createScout } from '@/domain/scouts/scoutChanges';
import type { Random } from './random';
import { getHouseholdIndex, getSampleProfile } from './sampleProfile';

const DAYS_PER_YEAR = 365;

/** Scouts with one `householdIndex` share a last name and an address. Every tenth has no address. */
export function createSampleScout(
  index: number,
  joinDate: CalendarDate,
  random: Random,
  householdIndex = getHouseholdIndex(index),
): Scout {
  const memberId = String(800_000_000 + index);
  const birthDate = addDays(joinDate, -11 * DAYS_PER_YEAR - random.getInteger(5, 200));
  return createScout(
    {
      id: deriveScoutId(memberId),
      ...getSampleProfile(index, householdIndex),
      birthDate: index % 40 === 11 ? null : birthDate,
      joinDate,
      memberId,
      familyEmails: index % 10 === 7 ? null : `family${householdIndex + 1}@example.com`,
    },
    `${joinDate}T18:00:00.000Z`,
  );
}
