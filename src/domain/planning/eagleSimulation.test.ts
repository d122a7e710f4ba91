// Compares the Eagle schedule with a day-by-day simulation that shares no date code with it.
import fc from 'fast-check';
import { addPositionTerms } from '@test/activityBuilders';
import { applyPlan, buildScout, NOW, TODAY } from '@test/builders';
import { planBadgeStart } from '../advancement/badgeStarts';
import { getEagleSchedule, type Deadline } from './eagleSchedule';

const DAY_MS = 86_400_000;
const RANK_CODES = ['second_class', 'first_class', 'star', 'life', 'eagle'] as const;
const MONTH_COUNT_BY_RANK = { second_class: 0, first_class: 0, star: 4, life: 6, eagle: 6 };
const DAY_COUNT_BY_BADGE = { personal_management: 91, family_life: 90, personal_fitness: 84 };
const BADGE_IDS = ['personal_management', 'family_life', 'personal_fitness'] as const;

// A day is an offset from TODAY.
const toInstant = (day: number) => new Date(Date.parse(TODAY) + day * DAY_MS);
const toDate = (day: number) => toInstant(day).toISOString().slice(0, 10);

function haveMonthsPassed(startDay: number, day: number, monthCount: number): boolean {
  const [start, end] = [toInstant(startDay), toInstant(day)];
  const monthDifference =
    (end.getUTCFullYear() - start.getUTCFullYear()) * 12 + end.getUTCMonth() - start.getUTCMonth();
  if (monthDifference !== monthCount) return monthDifference > monthCount;
  return end.getUTCDate() >= start.getUTCDate() || toInstant(day + 1).getUTCDate() === 1;
}

const pastDayArbitrary = fc.integer({ min: -240, max: 0 });
const badgeArbitrary = fc.oneof(fc.constantFrom('earned', 'notStarted'), pastDayArbitrary);
const scenarioArbitrary = fc.noBias(
  fc.record({
    birthDay: fc.integer({ min: -6600, max: -5950 }),
    rankCode: fc.constantFrom(...RANK_CODES.slice(0, -1)),
    rankDay: pastDayArbitrary,
    terms: fc.array(
      fc
        .tuple(fc.constantFrom('scribe', 'bugler'), pastDayArbitrary, fc.option(pastDayArbitrary))
        .map(([positionId, startDay, endDay]) => ({
          positionId,
          startDay,
          endDay: endDay === null ? null : Math.max(startDay, endDay),
        })),
      { minLength: 1, maxLength: 3 },
    ),
    badges: fc.record({
      personal_management: badgeArbitrary,
      family_life: badgeArbitrary,
      personal_fitness: badgeArbitrary,
    }),
  }),
);

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function buildRecords({ birthDay, rankCode, rankDay, terms, badges }: Scenario) {
  let records = buildScout({
    birthDate: toDate(birthDay),
    backfilledRanks: { [rankCode]: toDate(rankDay) },
    badges: Object.fromEntries(
      BADGE_IDS.filter((id) => badges[id] === 'earned').map((id) => [id, TODAY]),
    ),
  });
  for (const badgeId of BADGE_IDS) {
    const startDay = badges[badgeId];
    if (typeof startDay !== 'number') continue;
    const values = { startedOn: toDate(startDay), counselorName: null, notes: null };
    records = applyPlan(records, planBadgeStart(records, badgeId, values, NOW));
  }
  return addPositionTerms(
    records,
    terms.map(({ positionId, startDay, endDay }) => ({
      positionId,
      startedOn: toDate(startDay),
      endedOn: endDay === null ? null : toDate(endDay),
    })),
  );
}

/** Returns the day on which Eagle 1 to 6 are done. The scout acts at once, except as `dayByAction` says. */
function simulateFinishDay(scenario: Scenario, dayByAction: Record<string, number> = {}): number {
  const getActionDay = (action: string) => dayByAction[action] ?? 0;
  const areBadgesDone = (day: number) =>
    BADGE_IDS.every((id) => {
      const state = scenario.badges[id];
      if (state === 'earned') return true;
      return day - (typeof state === 'number' ? state : getActionDay(id)) >= DAY_COUNT_BY_BADGE[id];
    });
  const holdsPosition = (day: number, rankCode: string) =>
    day >= getActionDay('position') ||
    scenario.terms.some(
      ({ positionId, startDay, endDay }) =>
        startDay <= day &&
        day <= (endDay ?? day) &&
        (positionId !== 'bugler' || rankCode !== 'eagle'),
    );

  let day = scenario.rankDay;
  for (const rankCode of RANK_CODES.slice(RANK_CODES.indexOf(scenario.rankCode) + 1)) {
    const monthCount = MONTH_COUNT_BY_RANK[rankCode];
    const previousRankDay = day;
    const servedDays: number[] = [];
    for (; ; day += 1) {
      const firstServedDay = servedDays[0] ?? day;
      const isEarned =
        day >= getActionDay(rankCode) &&
        haveMonthsPassed(previousRankDay, day, monthCount) &&
        haveMonthsPassed(firstServedDay, firstServedDay + servedDays.length, monthCount) &&
        (rankCode !== 'eagle' || areBadgesDone(day));
      if (isEarned) break;
      if (holdsPosition(day, rankCode)) servedDays.push(day);
    }
  }
  return day;
}

const isUnderEighteen = ({ birthDay }: Scenario, day: number) =>
  !haveMonthsPassed(birthDay, day, 18 * 12);

function getAction(deadline: Deadline): string {
  if (deadline.type === 'rank') return deadline.rank.code;
  return deadline.type === 'badgeStart' ? deadline.badge.id : 'position';
}

const PARAMETERS = { seed: 18, numRuns: 200 };

test('the earliest finish and missReason equal those of a simulation that starts every task today', () => {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const { milestones, missReason } = getEagleSchedule(buildRecords(scenario), TODAY);
    const finishDay = simulateFinishDay(scenario);

    expect(milestones.at(-1)?.earliestDate).toBe(toDate(finishDay));
    expect(missReason === null).toBe(isUnderEighteen(scenario, finishDay));
  });

  fc.assert(property, PARAMETERS);
});

test('acting on a deadline finishes in time, and acting a day later does not', () => {
  const checkedTypes = new Set<Deadline['type']>();
  const property = fc.property(scenarioArbitrary, (scenario) => {
    const { deadlines, missReason } = getEagleSchedule(buildRecords(scenario), TODAY);
    fc.pre(missReason === null);
    for (const deadline of deadlines) {
      const dueDay = (Date.parse(deadline.date) - Date.parse(TODAY)) / DAY_MS;
      const isInTime = (day: number) =>
        isUnderEighteen(scenario, simulateFinishDay(scenario, { [getAction(deadline)]: day }));

      expect([isInTime(dueDay), isInTime(dueDay + 1)]).toEqual([true, false]);
      checkedTypes.add(deadline.type);
    }
  });

  fc.assert(property, PARAMETERS);
  expect(checkedTypes).toEqual(new Set(['rank', 'positionStart', 'badgeStart']));
});
