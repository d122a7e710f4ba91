import { searchBadges } from './badgeSearch';

test('a blank query lists the 143 active badges', () => {
  expect(searchBadges(' ')).toHaveLength(143);
});

test('letters of "merit badge" match only the badges whose names contain them', () => {
  expect(searchBadges('mer').map(({ id }) => id)).not.toContain('cooking');
});

test.each([
  ['a former name', 'indian lore', 'american_indian_culture'],
  ['a name typed with an ampersand', 'search & rescue', 'search_and_rescue'],
  ['a name typed without its space', 'woodcarving', 'wood_carving'],
  ['a name typed with an extra space', 'life saving', 'lifesaving'],
  ['a name followed by "merit badge"', 'cooking merit badge', 'cooking'],
  ['a name followed by part of "merit badge"', 'cooking mer', 'cooking'],
  ['a discontinued badge', 'computers', 'computers'],
])('a query finds %s', (_description, query, expectedId) => {
  expect(searchBadges(query).map(({ id }) => id)).toEqual([expectedId]);
});
