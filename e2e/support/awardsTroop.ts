import { EAGLE_SLOTS, MERIT_BADGES } from '@/catalogue';
import { addPositionTerms } from '@test/activityBuilders';
import { addBadgeRequirements, CAMP_DATE } from '@test/badgeBuilders';
import { buildScout, mapIdsToDate } from '@test/builders';
import type { AppPage } from './AppPage';
import { openTroop } from './openTroop';

const REQUIRED_IDS = EAGLE_SLOTS.flatMap(({ badges }) => badges[0]?.id ?? []);
const ELECTIVE_IDS = MERIT_BADGES.filter(({ required, active }) => active && !required).map(
  ({ id }) => id,
);
const FIRST_NAMES = ['Ada', 'Ben', 'Luis', 'Nia', 'Priya', 'Wren'];
const LAST_NAMES = ['Abara', 'Delgado', 'Whitfield-Okonkwo'];

/** Has 7 ranks, 30 badges, 1 Palm and 1 partial. */
function buildEagleScout() {
  const records = buildScout({
    firstName: 'Theodora',
    lastName: 'Quillon',
    memberId: '900000112',
    birthDate: '2009-05-20',
    joinDate: '2020-09-28',
    ranks: {
      scout: '2020-11-30',
      tenderfoot: '2021-03-22',
      second_class: '2021-11-29',
      first_class: '2022-05-23',
      star: '2023-03-20',
      life: '2024-05-20',
      eagle: '2026-11-30',
    },
    badges: mapIdsToDate([...REQUIRED_IDS, ...ELECTIVE_IDS.slice(0, 17)], '2022-12-20'),
  });
  return addPositionTerms(addBadgeRequirements(records, 'chess', '1 2', CAMP_DATE), [
    { positionId: 'scribe', startedOn: '2022-09-01', endedOn: '2023-03-20' },
    { positionId: 'patrol_leader', startedOn: '2023-03-21', endedOn: '2024-03-20' },
    {
      positionId: 'assistant_senior_patrol_leader',
      startedOn: '2024-03-21',
      endedOn: '2025-03-20',
    },
    { positionId: 'senior_patrol_leader', startedOn: '2025-03-21' },
  ]);
}

/** Returns 18 scouts with 18 ranks and 55 different badges. Every sixth has no member id. */
function buildNewScouts() {
  const names = LAST_NAMES.flatMap((lastName) =>
    FIRST_NAMES.map((firstName) => ({ firstName, lastName })),
  );
  return names.map((name, index) => {
    const badgeIds = ELECTIVE_IDS.slice(-55).filter(
      (_id, badgeIndex) => badgeIndex % names.length === index,
    );
    return buildScout({
      ...name,
      patrol: 'Heron',
      memberId: index % 6 === 1 ? null : String(900_000_200 + index),
      ranks: { scout: '2026-11-17' },
      badges: mapIdsToDate(badgeIds, '2026-12-15'),
    });
  });
}

/** Opens the app with 111 pending awards, 38 of them Theodora Quillon's. */
export async function openAwardsTroop(app: AppPage): Promise<void> {
  await openTroop(app, [buildEagleScout(), ...buildNewScouts()]);
}
