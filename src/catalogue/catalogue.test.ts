import { EAGLE_SLOTS, getRankRequirements, MERIT_BADGES, RANKS } from '.';

// Rank is derived from these ids, so adding one would demote every holder of its rank.
const EXPECTED_NUMBERS_BY_RANK = {
  scout: '1a 1b 1c 1d 1e 1f 2a 2b 2c 2d 3a 3b 4a 4b 5 6a 6b 7',
  tenderfoot: '1a 1b 1c 2a 2b 2c 3a 3b 3c 3d 4a 4b 4c 4d 5a 5b 5c 5d 6a 6b 6c 7a 7b 8 9 10 11',
  second_class:
    '1a 1b 1c 2a 2b 2c 2d 2e 2f 2g 3a 3b 3c 3d 4 5a 5b 5c 5d 6a 6b 6c 6d 6e 7a 7b 7c 8a 8b 8c 8d 8e 9a 9b 10 11 12',
  first_class:
    '1a 1b 2a 2b 2c 2d 2e 3a 3b 3c 3d 4a 4b 5a 5b 5c 5d 6a 6b 6c 6d 6e 7a 7b 7c 7d 7e 7f 8a 8b 9a 9b 9c 9d 10 11 12 13',
  star: '1 2 3 4 5 6a 6b 7 8',
  life: '1 2 3 4 5 6 7 8',
  eagle: '1 2 3 4 5 6 7',
};

test.each(RANKS)('the requirement ids of $title are unchanged', ({ code }) => {
  const expectedIds = EXPECTED_NUMBERS_BY_RANK[code]
    .split(' ')
    .map((number) => `${code}.${number}`);

  expect(getRankRequirements(code).map(({ id }) => id)).toEqual(expectedIds);
});

test('146 badges have distinct ids', () => {
  expect(new Set(MERIT_BADGES.map(({ id }) => id)).size).toBe(146);
});

test('17 required badges fill 13 Eagle slots', () => {
  expect(EAGLE_SLOTS).toHaveLength(13);
  expect(EAGLE_SLOTS.flatMap(({ badges }) => badges)).toHaveLength(17);
});
