import { POSITIONS } from '@/catalogue';
import { normalizeText } from '../../text';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { TermEntry } from '../types';
import { parseText } from './cells';
import { getCell, type EntryReader, type RowContext } from './RowContext';

const TITLE_BY_ABBREVIATION = new Map([
  ['pl', 'patrol leader'],
  ['apl', 'assistant patrol leader'],
  ['spl', 'senior patrol leader'],
  ['aspl', 'assistant senior patrol leader'],
  ['jasm', 'junior assistant scoutmaster'],
  ['qm', 'quartermaster'],
  ['oa', 'order of the arrow'],
  ['rep', 'representative'],
  ['asst', 'assistant'],
  ['sr', 'senior'],
  ['jr', 'junior'],
]);

const MEMBERSHIP_KEY_PATTERN = /^(scoutsbsa|(boy)?scout|(youth|patrol)?member)$/;
const ADULT_KEY_PATTERN = /^(assistant)?scoutmaster|committee|chair|charter|adult|parent/;
const OPEN_END_PATTERN = /^\s*(present|current|ongoing|now)\s*$/i;

/** Ignores the unit and the patrol, as in "Troop Scribe" and "Patrol Leader [Otter] Patrol". */
function getPositionKey(title: string): string {
  return normalizeText(title)
    .replace(/^(.*)[(,] ?(asst|assistant)\b.*/, '$2 $1')
    .replace(/[[(].*|'s\b|\btroop\b/g, '')
    .replace(/[a-z]+/g, (word) => TITLE_BY_ABBREVIATION.get(word) ?? word)
    .replace(/[^a-z]/g, '');
}

const positionIdByKey = new Map(POSITIONS.map(({ id, title }) => [getPositionKey(title), id]));

export function findPositionId(title: string): string | undefined {
  return positionIdByKey.get(getPositionKey(title));
}

function readTerm(row: TableRow, context: RowContext): Omit<TermEntry, 'positionId'> | null {
  const { indexes, parseDate } = context;
  const date = context.readRequired(row, indexes.startDate, parseDate, 'missingDate');
  if (date === null) return null;
  const term = { rowNumber: row.rowNumber, date };
  const endCell = getCell(row, indexes.endDate);
  const endedOn = OPEN_END_PATTERN.test(endCell) ? null : parseDate(endCell);
  if (endedOn instanceof Rejection) {
    // A term with a planned end is still held. With an unreadable end, it would count forever.
    if (endedOn.reason !== 'futureDate') return context.reportSkip(row, endedOn);
    return { ...term, endedOn: context.reportSkip(row, endedOn, indexes.endDate) };
  }
  return endedOn !== null && endedOn < date
    ? context.reportSkip(row, new Rejection('endBeforeStart', endCell))
    : { ...term, endedOn };
}

/** Reads rows that each give one term in a position of responsibility. */
export function createTermReader(context: RowContext): EntryReader | null {
  if (context.indexes.position === undefined) return null;
  return (row, scout) => {
    const title = context.readOptional(row, context.indexes.position, parseText);
    if (title === null) return;
    const key = getPositionKey(title);
    // "Scribe / Historian" is two terms. A separator in a note, as in "[Fire & Ice]", is none.
    const positionIds = title.split(/[/;&](?![^[(]*[\])])/).map(findPositionId);
    if (positionIds.every((id) => id !== undefined)) {
      const term = readTerm(row, context);
      if (term) scout.terms.push(...positionIds.map((positionId) => ({ ...term, positionId })));
    } else if (MEMBERSHIP_KEY_PATTERN.test(key)) context.untrackedRowCount += 1;
    else if (ADULT_KEY_PATTERN.test(key)) scout.exclusionReason = 'adult';
    else context.reportSkip(row, new Rejection('unknownPosition', title));
  };
}
