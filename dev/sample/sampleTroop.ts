import { addDays, type CalendarDate } from '@/domain/dates';
import { createRecordSet, flattenRecords, listRows } from '@/domain/records/troop';
import type { Changes } from '@/domain/records/types';
import { createRandom, type Random } from './random';
import { createSampleMeetings } from './sampleMeetings';
import { archiveMember, createSampleMember, type SampleMember } from './sampleMembers';
import { createSampleOutings, listScheduledOutings } from './sampleOutings';
import { createSamplePartials } from './samplePartials';
import { createSamplePositions } from './samplePositions';
import { createSampleScout } from './sampleScout';

/** The sample of this size shows every feature. A larger one is for timing, and has a short past. */
export const FULL_SAMPLE_SCOUT_COUNT = 40;
/** A sample up to this size is one family. */
const MAX_FAMILY_SCOUT_COUNT = 3;
const MAX_MEMBERSHIP_DAY_COUNT = 2300;
const INACTIVE_SCOUT = { index: 37, inactiveDayCount: 230 };
const LONG_PAST = { outingCount: 96, electionCount: 14 };
const SHORT_PAST = { outingCount: 6, electionCount: 1 };

/** One turned 18, and one moved away. */
const FORMER_MEMBERS = [
  { firstName: 'Grant', lastName: 'Vasquez', daysSinceJoining: 2700, daysSinceArchiving: 150 },
  { firstName: 'Petra', lastName: 'Nakamura', daysSinceJoining: 1250, daysSinceArchiving: 40 },
];

export function concatChanges(parts: readonly Changes[]): Changes {
  return createRecordSet((name) => parts.flatMap((part) => listRows(part, name)));
}

function createCurrentMembers(scoutCount: number, today: CalendarDate, random: Random) {
  const householdIndex = scoutCount <= MAX_FAMILY_SCOUT_COUNT ? 0 : undefined;
  const scouts = Array.from({ length: scoutCount }, (_, index) => {
    // A troop has more new scouts than senior ones.
    const maxDayCount = random.getBoolean(35)
      ? MAX_MEMBERSHIP_DAY_COUNT / 4
      : MAX_MEMBERSHIP_DAY_COUNT;
    const joinDate = addDays(today, -random.getInteger(20, maxDayCount));
    return createSampleScout(index, joinDate, random, householdIndex);
  });
  return scouts.map((scout, index) => {
    const inactiveDayCount = index === INACTIVE_SCOUT.index ? INACTIVE_SCOUT.inactiveDayCount : 0;
    return createSampleMember(scout, addDays(today, -inactiveDayCount), random);
  });
}

function createFormerMembers(today: CalendarDate, random: Random): SampleMember[] {
  return FORMER_MEMBERS.map(({ daysSinceJoining, daysSinceArchiving, ...name }, index) => {
    const joinDate = addDays(today, -daysSinceJoining);
    const scout = {
      ...createSampleScout(FULL_SAMPLE_SCOUT_COUNT + index, joinDate, random),
      ...name,
    };
    return archiveMember(createSampleMember(scout, addDays(today, -daysSinceArchiving), random));
  });
}

/**
 * Returns an invented troop of `scoutCount` active scouts, whose dates are relative to `today`. It is
 * deterministic in `seed`.
 */
export function createSampleTroop(scoutCount: number, today: CalendarDate, seed = 214): Changes {
  const random = createRandom(seed);
  const members = [
    ...createCurrentMembers(scoutCount, today, random),
    ...(scoutCount === FULL_SAMPLE_SCOUT_COUNT ? createFormerMembers(today, random) : []),
  ];
  const { outingCount, electionCount } =
    scoutCount <= FULL_SAMPLE_SCOUT_COUNT ? LONG_PAST : SHORT_PAST;
  return concatChanges([
    flattenRecords(members),
    ...createSampleOutings(members, listScheduledOutings(outingCount, today), today, random),
    createSampleMeetings(members, today),
    createSamplePositions(members, electionCount, today, random),
    ...createSamplePartials(members, today),
  ]);
}
