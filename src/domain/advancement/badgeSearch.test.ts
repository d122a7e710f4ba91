import { searchBadges } from './badgeSearch';

test('a blank query lists the 143 active badges', () => {
  expect(searchBadges(' ')).toHaveLength(143);
});

test.each([
  ['a former name', 'indian lore', 'american_indian_culture'],
  ['a discontinued badge', 'computers', 'computers'],
])('a query finds %s', (_description, query, expectedId) => {
  expect(searchBadges(query).map(({ id }) => id)).toEqual([expectedId]);
});
