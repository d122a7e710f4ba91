import { addDays, type CalendarDate } from '@/domain/dates';
import { createScoutRecords, flattenRecords } from '@/domain/records/troop';
import type { Changes } from '@/domain/records/types';
import { createRandom } from './random';
import { archiveMember, createSampleMember } from './sampleMembers';
import { createSampleOutings, listScheduledOutings } from './sampleOutings';
import { createSampleScout } from './sampleScout';
import { concatChanges } from './sampleTroop';

const HISTORY_DAY_COUNT = 3650;
const ARCHIVED_SCOUT_COUNT = 200;
const ACTIVITY_COUNT = 600;

/** Extends the sample `troop` with ten years of history: 200 archived scouts and 600 more activities. */
export function addSampleHistory(troop: Changes, today: CalendarDate): Changes {
  const random = createRandom(10);
  const currentMembers = (troop.scouts ?? []).map((scout) => ({
    ...createScoutRecords(scout),
    lastActiveOn: today,
  }));

  const formerMembers = Array.from({ length: ARCHIVED_SCOUT_COUNT }, (_, index) => {
    const membershipDayCount = random.getInteger(120, 1800);
    const archivedOn = addDays(
      today,
      -random.getInteger(90, HISTORY_DAY_COUNT - membershipDayCount),
    );
    const joinDate = addDays(archivedOn, -membershipDayCount);
    const scout = createSampleScout(currentMembers.length + index, joinDate, random);
    return archiveMember(createSampleMember(scout, archivedOn, random));
  });

  const outings = listScheduledOutings(ACTIVITY_COUNT, today).map((outing, index) => ({
    ...outing,
    occurredOn: addDays(today, -Math.ceil(((index + 1) * HISTORY_DAY_COUNT) / ACTIVITY_COUNT)),
  }));
  return concatChanges([
    troop,
    flattenRecords(formerMembers),
    ...createSampleOutings([...currentMembers, ...formerMembers], outings, today, random),
  ]);
}
