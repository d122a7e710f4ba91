import type { CalendarDate } from '@/domain/dates';
import type { Changes } from '@/domain/records/types';
import { createRandom } from './random';
import { createSampleActivities } from './sampleActivities';
import { createSampleAdvancement } from './sampleAdvancement';
import { addSamplePartials } from './samplePartials';
import { createSampleScout } from './sampleScout';

const MAX_MEMBERSHIP_DAY_COUNT = 2300;

/** Returns an invented troop whose dates are relative to `today`. It is deterministic in `seed`. */
export function createSampleTroop(scoutCount: number, today: CalendarDate, seed = 214): Changes {
  const random = createRandom(seed);
  const scouts = Array.from({ length: scoutCount }, (_, index) => {
    // A troop has more new scouts than senior ones.
    const maxDayCount = random.getBoolean(35)
      ? MAX_MEMBERSHIP_DAY_COUNT / 4
      : MAX_MEMBERSHIP_DAY_COUNT;
    return createSampleScout(index, random.getInteger(20, maxDayCount), today, random);
  });
  const advancements = scouts.map((scout) => createSampleAdvancement(scout, today, random));
  const troop = {
    scouts,
    ...createSampleActivities(scouts, today, random),
    requirementCompletions: advancements.flatMap((records) => records.requirementCompletions),
    badgesEarned: advancements.flatMap((records) => records.badgesEarned),
    awardSteps: advancements.flatMap((records) => records.awardSteps),
  };
  return addSamplePartials(troop, today);
}
