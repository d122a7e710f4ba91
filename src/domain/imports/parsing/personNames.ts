import type { ScoutProfile } from '../types';

export type PersonName = Pick<ScoutProfile, 'firstName' | 'lastName' | 'nickname'>;

const NICKNAME_PATTERN = / ["“(]([^"”)]+)["”)]/;
/** A footnote mark, a position or a status after a name. */
const ANNOTATION_PATTERN = / ?\*+$|( ?\(| [–—-] )(a?s?pl|jasm|qm|new|inactive|transfer)\)?$/i;
const SUFFIX_PATTERN = /,? ((?:jr|sr)\.?|ii|iii|iv)$/i;
const INITIAL_PATTERN = /^[a-z]\.?$/i;

const MAX_NAME_WORD_COUNT = 6;
const LETTER_PATTERN = /[a-z\u00C0-\u1FFF\u3040-\uD7FF]/i;
const LABEL_PATTERN =
  /[\d:@]|^(mrs?|ms|dr)\b|\b(tbd|dropped|inactive|aged out|visitors|(sub)?totals?|updated|printed|generated|revised|roster|patrol|troop|scouts|members|notes?|report|as of)\b/i;

export function removeAnnotation(name: string): string {
  return name.replace(ANNOTATION_PATTERN, '') || name;
}

export function extractNickname(name: string) {
  return {
    text: name.replace(NICKNAME_PATTERN, ''),
    nickname: NICKNAME_PATTERN.exec(name)?.[1]?.trim() || null,
  };
}

/** Splits "Quillon, Octavian J." or "Octavian (Tavi) Quillon". Middle initials are dropped. */
export function splitFullName(fullName: string, isLastNameFirst: boolean): PersonName {
  const { text, nickname } = extractNickname(fullName);
  const suffix = SUFFIX_PATTERN.exec(text)?.[1];
  const [leadingWords = [], trailingWords] = text
    .replace(SUFFIX_PATTERN, '')
    .split(isLastNameFirst && !text.includes(',') ? / (?=\S*$)/ : /,(?=[^,]*$)/)
    .map((part) => part.split(/[ ,]+/).filter(Boolean))
    .filter((words) => words.length > 0);

  const givenWords = trailingWords
    ? trailingWords.filter((word, index) => index === 0 || !INITIAL_PATTERN.test(word))
    : leadingWords.slice(0, 1);
  const familyWords = trailingWords
    ? leadingWords
    : leadingWords
        .slice(1)
        .filter((word, index, words) => index === words.length - 1 || !INITIAL_PATTERN.test(word));
  return {
    firstName: givenWords.join(' ') || fullName,
    lastName: [...familyWords, suffix].filter(Boolean).join(' ') || null,
    nickname,
  };
}

/** False for a title, a total or a footnote in a name column. */
export function isPlausibleName(fullName: string): boolean {
  return (
    LETTER_PATTERN.test(fullName) &&
    !LABEL_PATTERN.test(fullName) &&
    fullName.split(' ').length <= MAX_NAME_WORD_COUNT
  );
}
