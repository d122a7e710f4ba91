import { MERIT_BADGES } from '@/catalogue';
import { ALL_STEPS, copyPhone, createPhone } from '@test/AwardsPhone';
import { buildScout, mapIdsToDate, type ScoutOptions } from '@test/builders';
import { listAwards } from './awards';

describe('Palms', () => {
  const badgeIds = MERIT_BADGES.map(({ id }) => id);
  const badges = {
    ...mapIdsToDate(badgeIds.slice(0, 30), '2025-06-01'),
    ...mapIdsToDate(badgeIds.slice(30, 31), '2026-08-01'),
    ...mapIdsToDate(badgeIds.slice(31, 35), '2026-09-01'),
  };
  const listPalms = (options: ScoutOptions) =>
    listAwards(buildScout(options)).filter(({ awardType }) => awardType === 'palm');

  test('are dated by the Eagle board, or by a later fifth badge', () => {
    expect(listPalms({ ranks: { eagle: '2026-02-01' }, badges })).toMatchObject([
      { awardId: '1', palmColor: 'bronze', earnedOn: '2026-02-01' },
      { awardId: '2', palmColor: 'gold', earnedOn: '2026-08-01' },
    ]);
  });

  test('are not earned before Eagle', () => {
    expect(listPalms({ ranks: { life: '2026-02-01' }, badges })).toEqual([]);
  });

  test('keep their steps on another phone', () => {
    const phone = createPhone({ ranks: { eagle: '2026-02-01' }, badges });
    phone.completeSteps('1', ALL_STEPS);

    const otherPhone = copyPhone(phone);

    expect(['1', '2'].map((id) => otherPhone.listPendingSteps(id))).toEqual([[], ALL_STEPS]);
  });
});
