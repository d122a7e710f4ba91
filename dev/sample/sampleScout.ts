import { addDays, type CalendarDate } from '@/domain/dates';
import { deriveScoutId } from '@/domain/records/ids';
import type { Scout } from '@/domain/records/types';
import { createScout } from '@/domain/scouts/scoutChanges';
import type { Random } from './random';

// The list lengths are coprime, so the first 1,640 full names are distinct.
const FIRST_NAMES =
  'Maya Luis Ben Zoë Theo June Priya Sam Eli Ada Noor Owen Caleb Iris Mateo Hana Jonah Tessa Dev Wren Felix Nia Arlo Sofía Micah Leah Kai Ruby Omar Clara Silas Amara Finn Lena Rowan Esme Jude Talia Nico Hazel'.split(
    ' ',
  );
const LAST_NAMES =
  'Okafor Delgado Adler Castellan Hartmann Kimura Raman Whitlock Young Brandt Farouk Gale Thornbury Lindqvist Peñaloza Sato McAllister Voss Chaudhary Ellery Novak Abara Pruitt Ibáñez Underhill Rosen Makoa Tran Haddad Jessup Quill Diallo O’Rourke Sorensen Blackwood Fontaine Ostrander Mizrahi Esposito Winslow Yardley'.split(
    ' ',
  );
const PATROLS = ['Otter', 'Wolf', 'Raven', 'Falcon'];

const DAYS_PER_YEAR = 365;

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
      firstName: FIRST_NAMES[index % FIRST_NAMES.length] ?? '',
      lastName: LAST_NAMES[index % LAST_NAMES.length] ?? null,
      patrol: PATROLS[index % PATROLS.length] ?? null,
      birthDate: index % 40 === 11 ? null : birthDate,
      joinDate,
      memberId,
    },
    `${joinDate}T18:00:00.000Z`,
  );
}
