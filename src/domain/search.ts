import { normalizeText } from './text';

const APOSTROPHES = /['‘`ʻʼ]/g;
/** Spaces, ASCII punctuation, and the dashes and quotes that a phone keyboard substitutes. */
const WORD_SEPARATORS = /[ -/:-@[-_{-~\u2010-\u2027]+/;

export interface SearchIndex {
  words: readonly string[];
  /** The text from each word to the end, without separators: "woodcarving" and "carving". */
  joinedSuffixes: readonly string[];
}

function splitWords(text: string): string[] {
  return normalizeText(text).replace(APOSTROPHES, '').split(WORD_SEPARATORS);
}

export function createSearchIndex(text: string): SearchIndex {
  const words = splitWords(text);
  return { words, joinedSuffixes: words.map((_word, index) => words.slice(index).join('')) };
}

/**
 * Returns a predicate that accepts text containing every word of `query`, ignoring case, accents,
 * punctuation and spacing. A match that spans words must start at a word boundary, so "ana" does
 * not match "Ryan Adler".
 */
export function createSearchMatcher(query: string): (index: SearchIndex) => boolean {
  const queryWords = splitWords(query);
  return ({ words, joinedSuffixes }) =>
    queryWords.every(
      (queryWord) =>
        words.some((word) => word.includes(queryWord)) ||
        joinedSuffixes.some((suffix) => suffix.startsWith(queryWord)),
    );
}
