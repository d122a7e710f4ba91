import { formatList } from './text';

test.each([
  { items: ['3', '5', '6'], expected: '3, 5 and 6' },
  { items: ['3', '5', '6', '7'], expected: '3, 5, 6 and 7' },
  { items: ['3', '5', '6', '7', '9'], expected: '3, 5, 6 and 2 more' },
])('formatList with a maxItemCount of 3 returns "$expected"', ({ items, expected }) => {
  expect(formatList(items, 3)).toBe(expected);
});
