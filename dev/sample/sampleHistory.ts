import { addDays, type CalendarDate } from '@/domain/dates';
import type { TroopRecord } from '@/domain/records/collections';
import { reviseRecord } from '@/domain/records/edits';
import { createRecordSet } from '@/domain/records/troop';
import type { Changes } from '@/domain/records/types';
import { createRandom } from './random';
import { createSampleOutings } from './sampleActivities';
import { createSampleAdvancement } from './sampleAdvancement';
import { createSampleScout } from './sampleScout';

const HISTORY_DAY_COUNT = 3650;
const ARCHIVED_SCOUT_COUNT = 200;
const ACTIVITY_COUNT = 600;

/** Extends the sample `troop` with ten years of history: 200 archived scouts and 600 more activities. */
export function addSampleHistory(troop: Changes, today: CalendarDate): Changes {
  const random = createRandom(10);
  const activeScouts = troop.scouts ?? [];

  const formerMembers = Array.from({ length: ARCHIVED_SCOUT_COUNT }, (_, index) => {
    const membershipDayCount = random.getInteger(120, 1800);
    const archivedOn = addDays(
      today,
      -random.getInteger(90, HISTORY_DAY_COUNT - membershipDayCount),
    );
    const scout = createSampleScout(
      activeScouts.length + index,
      membershipDayCount,
      archivedOn,
      random,
    );
    return {
      ...createSampleAdvancement(scout, archivedOn, random),
      scouts: [reviseRecord('scouts', scout, { archivedOn }, `${archivedOn}T18:00:00.000Z`)],
    };
  });

  const activityDates = Array.from({ length: ACTIVITY_COUNT }, (_, index) =>
    addDays(today, -Math.ceil(((index + 1) * HISTORY_DAY_COUNT) / ACTIVITY_COUNT)),
  );
  const allScouts = [...activeScouts, ...formerMembers.flatMap(({ scouts }) => scouts)];
  const parts: Changes[] = [
    troop,
    ...formerMembers,
    createSampleOutings(allScouts, activityDates, today, random),
  ];
  return createRecordSet((name) =>
    parts.flatMap((part): readonly TroopRecord[] => part[name] ?? []),
  );
}
