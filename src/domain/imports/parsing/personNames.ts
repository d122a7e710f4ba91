import type { ScoutName } from '../../scouts/names';
import { Rejection } from '../errors';
import type { ImportedScout, ScoutProfile } from '../types';
import { resolveRank } from './advancementItems';
import { isInactiveText } from './statuses';
import { findPositionId } from './termReader';

export type PersonName = Pick<ScoutProfile, 'firstName' | 'lastName' | 'nickname'> &
  Pick<ImportedScout, 'nameSplits'>;

const NICKNAME_PATTERN = / ["“(]([^"”)]+)["”)]/;
/** A list number before a name, or a footnote mark after it. */
const MARK_PATTERN = /^\d+[.)] | ?\*+$/g;
const NOTE_PATTERN = / ?\(([^()]+)\)$| [–—-] (.+)$/;
const SUFFIX_PATTERN = /,? ((?:jr|sr)\.?|ii|iii|iv)$/i;
/** A last name in capitals before a first name that is not, as in "PIKE Ida". "TJ" is too short for one. */
const CAPITALIZED_LAST_NAME_PATTERN = /^[A-ZÀ-Þ'’ -]*[A-ZÀ-Þ]{3}(?= [A-ZÀ-Þ][a-zß-ÿ][^,]*$)/;
const INITIAL_PATTERN = /^[a-z]\.?$/i;
/** A word that starts a last name or continues it, as in "de la Cruz". */
const PARTICLE_PATTERN =
  /^(d[aeiou]|del|della|den|der|d[ao]s|la|las|los|mac|mc|san|st\.?|ter|v[ao]n)$/i;

const MAX_NAME_WORD_COUNT = 6;
const LETTER_PATTERN = /[a-z\u00C0-\u1FFF\u3040-\uD7FF]/i;
const LABEL_PATTERN =
  /[\d:@&]| and |^(mrs?|ms|dr)\b|\b(tbd|dropped|inactive|aged out|visitors|(sub)?totals?|updated|printed|generated|revised|roster|patrol|troop|scouts|members|notes?|report|as of)\b/i;

/** Returns the text in parentheses, or after a dash, at the end of `name`. */
export function findNameNote(name: string): string {
  const [, enclosedNote, note = enclosedNote] = NOTE_PATTERN.exec(name) ?? [];
  return note ?? '';
}

/** True for a rank, a position or a status, and false for what may be a nickname or a last name. */
function isAnnotation(note: string): boolean {
  const rank = resolveRank(note);
  return (
    (rank !== null && !(rank instanceof Rejection)) ||
    findPositionId(note) !== undefined ||
    isInactiveText(note) ||
    /\d|^(new|transfer)\b|\bpatrol$/i.test(note)
  );
}

export function removeAnnotation(name: string): string {
  const text = name.replace(MARK_PATTERN, '');
  const note = findNameNote(text);
  return (note && isAnnotation(note) ? text.replace(NOTE_PATTERN, '') : text) || name;
}

export function extractNickname(name: string) {
  return {
    text: name.replace(NICKNAME_PATTERN, ''),
    nickname: NICKNAME_PATTERN.exec(name)?.[1]?.trim() || null,
  };
}

/** Drops the initials after the first word, unless that is one too, as in "T. J.". */
function excludeMiddleInitials(words: readonly string[]): readonly string[] {
  if (INITIAL_PATTERN.test(words[0] ?? '')) return words;
  return words.filter((word) => !INITIAL_PATTERN.test(word));
}

type WordSplit = [givenWords: readonly string[], familyWords: readonly string[]];

/** Lists where the last name can start in "First Last", from the shortest last name to the longest. */
function listWordSplits(allWords: readonly string[]): WordSplit[] {
  const words = [...excludeMiddleInitials(allWords.slice(0, -1)), ...allWords.slice(-1)];
  const splits: WordSplit[] = [];
  for (const [index, word] of words.entries()) {
    if (index === 0 || (INITIAL_PATTERN.test(word) && index < words.length - 1)) continue;
    splits.unshift([words.slice(0, index), words.slice(index)]);
    if (PARTICLE_PATTERN.test(word)) break;
  }
  return splits.length > 0 ? splits : [[words, []]];
}

/** Splits "Quillon, Octavian J." or "Octavian (Tavi) Quillon". */
export function splitFullName(fullName: string, isLastNameFirst: boolean): PersonName {
  const { text, nickname } = extractNickname(fullName);
  const suffix = SUFFIX_PATTERN.exec(text)?.[1];
  const nameText = text.replace(SUFFIX_PATTERN, '').replace(CAPITALIZED_LAST_NAME_PATTERN, '$&,');
  const [leadingWords = [], trailingWords] = nameText
    .split(isLastNameFirst && !nameText.includes(',') ? / (?=\S*$)/ : /,(?=[^,]*$)/)
    .map((part) => part.split(/[ ,]+/).filter(Boolean))
    .filter((words) => words.length > 0);

  const wordSplits: WordSplit[] = trailingWords
    ? [[excludeMiddleInitials(trailingWords), leadingWords]]
    : listWordSplits(leadingWords);
  const names = wordSplits.map(([givenWords, familyWords]): ScoutName => ({
    firstName: givenWords.join(' ') || fullName,
    lastName: [...familyWords, suffix].filter(Boolean).join(' ') || null,
  }));
  const [name = { firstName: fullName, lastName: null }] = names;
  return { ...name, nickname, nameSplits: names.length > 1 ? names : [] };
}

/** True for "Ida, Remy, Tavi" and, under a plural heading, for "Ida Pike, Remy Oakhollow". */
export function isNameList(cell: string, heading: string): boolean {
  const parts = cell
    .split(',')
    .map((part) => part.trim())
    .filter((part) => part && !SUFFIX_PATTERN.test(` ${part}`) && !INITIAL_PATTERN.test(part));
  const hasFullNames = parts.length === 2 && parts.every((part) => /\w\w \w\w/.test(part));
  return parts.length > 2 || (hasFullNames && heading.endsWith('s'));
}

/** False for a title, a total or a footnote in a name column. */
export function isPlausibleName(fullName: string): boolean {
  return (
    LETTER_PATTERN.test(fullName) &&
    !LABEL_PATTERN.test(fullName) &&
    fullName.split(' ').length <= MAX_NAME_WORD_COUNT
  );
}
