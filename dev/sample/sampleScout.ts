import { addDays, type CalendarDate } from '@/domain/dates';
import { deriveScoutId } from '@/domain/records/ids';
import type { Scout } from '@/domain/records/types';
import { createScout } from '@/domain/scouts/scoutChanges';
import type { Random } from './random';
import { getSampleProfile } from './sampleProfile';

const DAYS_PER_YEAR = 365;

/** Of every ten scouts, two share a household and one has no address. */
function getFamilyEmail(index: number): string | null {
  if (index % 10 === 9) return null;
  return `family${index % 10 === 5 ? index : index + 1}@example.com`;
}

export function createSampleScout(
  index: number,
  membershipDayCount: number,
  today: CalendarDate,
  random: Random,
): Scout {
  const memberId = String(800_000_000 + index);
  const joinDate = addDays(today, -membershipDayCount);
  const birthDate = addDays(joinDate, -11 * DAYS_PER_YEAR - random.getInteger(5, 200));
  return createScout(
    {
      id: deriveScoutId(memberId),
      ...getSampleProfile(index),
      birthDate: index % 40 === 11 ? null : birthDate,
      joinDate,
      memberId,
      familyEmails: getFamilyEmail(index),
    },
    `${joinDate}T18:00:00.000Z`,
  );
}
