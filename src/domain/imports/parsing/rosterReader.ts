import { getFullName } from '../../scouts/names';
import { ImportRowError } from '../errors';
import type { ScoutProfile } from '../types';
import { isPlaceholder, normalizeCell, readMemberId, readText } from './cells';
import { findColumnIndexes, getCell } from './columns';
import { findSectionTitle } from './layout';
import { readNameProfile, type ReaderContext, type RowReader } from './rowReader';

const TOTAL_LABEL_PATTERN = /^(grand |sub)?totals?\b/i;
const LETTER_PATTERN = /[a-z\u00C0-\uFFFF]/i;

function readProfile(cells: readonly string[], context: ReaderContext): ScoutProfile {
  const { columns, dateReader } = context;
  const name = readNameProfile(getCell(cells, columns.firstName), getCell(cells, columns.lastName));
  if (!LETTER_PATTERN.test(name.firstName))
    throw new ImportRowError('missingName', getFullName(name));

  const birthDate = dateReader.readDate(getCell(cells, columns.birthDate));
  const joinDate = dateReader.readDate(getCell(cells, columns.joinDate));
  if (birthDate && joinDate && joinDate < birthDate) {
    throw new ImportRowError('beforeBirthDate', getCell(cells, columns.joinDate));
  }
  const patrol = readText(getCell(cells, columns.patrol));
  return {
    ...name,
    birthDate,
    joinDate,
    patrol: patrol === null || isPlaceholder(patrol) ? null : patrol,
    memberId: readMemberId(getCell(cells, columns.memberId)),
  };
}

/** Reads one scout from each row. Blank rows, totals and repeated headers are ignored. */
export function createTypedRosterReader(context: ReaderContext): RowReader {
  return ({ cells, isMalformed }, rowNumber) => {
    if (isMalformed) throw new ImportRowError('malformedRow');
    if ('firstName' in findColumnIndexes([getCell(cells, context.columns.firstName)])) return;
    const firstText = cells.map(normalizeCell).find(Boolean);
    if (firstText === undefined || TOTAL_LABEL_PATTERN.test(firstText)) return;

    const profile = readProfile(cells, context);
    if (context.registerScout(rowNumber, profile).rowNumber !== rowNumber) {
      throw new ImportRowError('duplicateScout', getFullName(profile));
    }
  };
}

/** Reads from the header of the youth section to the title of the next section. */
export function createRosterReportReader(context: ReaderContext): RowReader {
  const { firstName, lastName } = context.columns;
  const readScoutRow = createTypedRosterReader(context);
  let isInYouthSection = true;
  return (row, rowNumber) => {
    if (findSectionTitle(row.cells)) isInYouthSection = false;
    // A row without a name continues the row above with further parents, which are not stored.
    const hasName =
      normalizeCell(getCell(row.cells, firstName) + getCell(row.cells, lastName)) !== '';
    if (isInYouthSection && (hasName || row.isMalformed)) readScoutRow(row, rowNumber);
  };
}
