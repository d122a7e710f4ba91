import { createSearchIndex, createSearchMatcher } from './search';

const isMatch = (query: string, text: string) =>
  createSearchMatcher(query)(createSearchIndex(text));

test.each([
  ['obrien', 'Liam O’Brien'],
  ['o brien', "Liam O'Brien"],
  ['O’Brien', 'Liam OBrien'],
  ['o’brien', 'Liam O Brien'],
  ['ashgrovepike', 'Hana Ashgrove-Pike'],
  ['ashgrove–pike', 'Hana Ashgrove Pike'],
  ['van der berg', 'Piet Vanderberg'],
  ['tj', 'T. J. Marlow'],
  ['kealii', 'Kealiʻi Akana'],
  ['明', '李 明'],
])('the query "%s" matches "%s"', (query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['ana', 'Ryan Adler'],
  ['o’b', 'Bo Marlow'],
  ['liam adler', 'Liam O’Brien'],
  ['王', '李 明'],
])('the query "%s" does not match "%s"', (query, text) => {
  expect(isMatch(query, text)).toBe(false);
});
