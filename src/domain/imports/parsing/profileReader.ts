import { addMonths } from '../../dates';
import { MAX_EMAIL_LIST_LENGTH } from '../../records/fieldSchemas';
import { normalizeText } from '../../text';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { ScoutProfile } from '../types';
import { parseEmails, parseMemberId, parseName, parsePatrol, parseText } from './cells';
import { extractNickname, removeAnnotation, splitFullName, type PersonName } from './personNames';
import { getCell, type RowContext } from './RowContext';

/** A spreadsheet adds the current year to a birthday that was typed without one. */
const MIN_AGE = 5;

/** Returns null when the row has no name. A part's own column takes precedence over the full name. */
export function readPersonName(
  row: TableRow,
  { indexes, columns }: RowContext,
): PersonName | null | Rejection {
  // The app's own export has the names as stored.
  const isVerbatim = indexes.itemId !== undefined;
  function readName(index: number | undefined) {
    const name = parseName(getCell(row, index));
    return typeof name === 'string' && !isVerbatim ? removeAnnotation(name) : name;
  }
  const fullName = readName(indexes.fullName);
  const firstName = readName(indexes.firstName);
  const lastName = readName(indexes.lastName);
  if (fullName instanceof Rejection) return fullName;
  if (firstName instanceof Rejection) return firstName;
  if (lastName instanceof Rejection) return lastName;

  const isLastNameFirst = columns.some(
    ({ role, heading }) => role === 'fullName' && /last( name)?[ /]+first/i.test(heading),
  );
  const parts = fullName === null ? null : splitFullName(fullName, isLastNameFirst);
  if (firstName) {
    const { text, nickname } = isVerbatim
      ? { text: firstName, nickname: null }
      : extractNickname(firstName);
    // Beside a first name, a "Name" of one word is the last name.
    return {
      firstName: text,
      lastName: lastName ?? parts?.lastName ?? fullName,
      nickname,
      nameSplits: [],
    };
  }
  if (parts && lastName) {
    const split = parts.nameSplits.find((name) => name.lastName === lastName);
    return { ...parts, ...split, lastName, nameSplits: [] };
  }
  if (parts) return parts;
  return lastName === null ? null : new Rejection('missingName', lastName);
}

function readFamilyEmails(row: TableRow, context: RowContext): string | null {
  let emails: string[] = [];
  for (const index of context.listIndexes('familyEmail')) {
    const union = [
      ...new Set([...emails, ...(context.readOptional(row, index, parseEmails) ?? [])]),
    ];
    if (union.join(', ').length <= MAX_EMAIL_LIST_LENGTH) emails = union;
    else context.reportSkip(row, new Rejection('tooLong', getCell(row, index)), index);
  }
  return emails.join(', ') || null;
}

export function readProfile(row: TableRow, name: PersonName, context: RowContext): ScoutProfile {
  const { indexes, parseDate } = context;
  const nickname = context.readOptional(row, indexes.nickname, parseText) ?? name.nickname;
  const parseBirthDate = (cell: string) => {
    const date = parseDate(cell);
    const isTooRecent = typeof date === 'string' && date > addMonths(context.today, -12 * MIN_AGE);
    return isTooRecent ? new Rejection('recentBirthDate', cell) : date;
  };
  const birthDate = context.readOptional(row, indexes.birthDate, parseBirthDate);
  const parseJoinDate = (cell: string) => {
    const date = parseDate(cell);
    const isTooEarly = typeof date === 'string' && birthDate !== null && date < birthDate;
    return isTooEarly ? new Rejection('beforeBirthDate', cell) : date;
  };
  return {
    firstName: name.firstName,
    lastName: name.lastName,
    // Scoutbook repeats the first name for a scout without a nickname.
    nickname: normalizeText(nickname ?? '') === normalizeText(name.firstName) ? null : nickname,
    birthDate,
    joinDate: context.readOptional(row, indexes.joinDate, parseJoinDate),
    patrol: context.readOptional(row, indexes.patrol, parsePatrol),
    memberId: context.readOptional(row, indexes.memberId, parseMemberId),
    familyEmails: readFamilyEmails(row, context),
  };
}
