import { EAGLE_SLOTS, getRequirement } from '@/catalogue';
import { buildScout, mapIdsToDate } from '@test/builders';
import { getBadgeProgress } from '../advancement/badgeProgress';
import { getBadgeCounters, getPalmProgress, splitEagleAwards } from './badgeCounts';
import { areCountersMet } from './counters';

const buildAwards = (badgeIds: string[]) =>
  getBadgeProgress(buildScout({ badges: mapIdsToDate(badgeIds, '2026-01-01') })).awards;

const SLOT_BADGE_IDS = EAGLE_SLOTS.flatMap(({ badges }) => badges[0]?.id ?? []);
const ELECTIVE_IDS = [
  'art',
  'chess',
  'archery',
  'astronomy',
  'basketry',
  'canoeing',
  'climbing',
  'kayaking',
];

describe('Lifesaving, then Emergency Preparedness', () => {
  const { awards } = getBadgeProgress(
    buildScout({ badges: { emergency_preparedness: '2026-02-01', lifesaving: '2026-01-01' } }),
  );

  test('for Eagle the earlier fills the slot and the later is an elective', () => {
    expect(splitEagleAwards(awards)).toMatchObject({
      slotAwards: [{ badge: { id: 'lifesaving' } }],
      electiveAwards: [{ badge: { id: 'emergency_preparedness' } }],
    });
  });

  test('for Star both are required', () => {
    expect(getBadgeCounters(awards, getRequirement('star.3'))).toContainEqual({
      unit: 'requiredBadges',
      actual: 2,
      target: 4,
    });
  });
});

test('Star 3 can be met with only 3 Eagle slots', () => {
  const awards = buildAwards(['swimming', 'cycling', 'first_aid', 'cooking', 'art', 'chess']);

  expect(areCountersMet(getBadgeCounters(awards, getRequirement('star.3')))).toBe(true);
  expect(splitEagleAwards(awards).slotAwards).toHaveLength(3);
});

test('13 slots and 8 electives meet Eagle 3 without Citizenship in Society', () => {
  const awards = buildAwards([...SLOT_BADGE_IDS, ...ELECTIVE_IDS]);

  expect(areCountersMet(getBadgeCounters(awards, getRequirement('eagle.3')))).toBe(true);
});

test('a second badge of a group does not replace a missing slot for Eagle 3', () => {
  const awards = buildAwards([
    ...SLOT_BADGE_IDS.filter((id) => id !== 'camping'),
    'swimming',
    ...ELECTIVE_IDS,
  ]);

  expect(areCountersMet(getBadgeCounters(awards, getRequirement('eagle.3')))).toBe(false);
});

test.each([
  [0, []],
  [25, []],
  [31, ['bronze', 'gold']],
  [41, ['bronze', 'gold', 'silver', 'bronze']],
])('%d badges qualify for the Palms %j', (badgeCount, expectedPalms) => {
  expect(getPalmProgress(badgeCount).palms).toEqual(expectedPalms);
});
