import { normalizeText } from '../../text';

/** The accepted headings of each column. Error messages name a column by its first heading. */
const HEADINGS_BY_COLUMN = {
  firstName: ['First Name', 'First', 'Given Name', 'Forename', 'FName', 'Scout First Name'],
  lastName: ['Last Name', 'Last', 'Surname', 'Family Name', 'LName', 'Scout Last Name'],
  birthDate: ['Date of Birth', 'Birth Date', 'DOB', 'Birthday', 'Born'],
  joinDate: ['Date Joined', 'Join Date', 'Joined', 'Joined On', 'Joined Date', 'Joining Date'],
  patrol: ['Patrol', 'Patrol Name'],
  memberId: [
    'BSA Member ID',
    'BSA Number',
    'BSA ID',
    'BSA #',
    'Member ID',
    'Member Number',
    'Member No',
    'Member #',
    'Membership ID',
    'Membership Number',
  ],
  advancementType: ['Advancement Type'],
  advancement: ['Advancement'],
  completedDate: ['Date Completed', 'Completed Date', 'Completion Date'],
  approved: ['Approved'],
  awarded: ['Awarded'],
  awardedDate: ['Awarded Date', 'Date Awarded'],
  scoutId: ['scout_id'],
  itemType: ['item_type'],
  itemId: ['item_id'],
  itemName: ['item_name'],
  date: ['date'],
} as const;

export type Column = keyof typeof HEADINGS_BY_COLUMN;

/** The cell index of each column that a header row has. */
export type ColumnIndexes = Partial<Record<Column, number>>;

/** Ignores case, spaces, punctuation and notes in parentheses. Delimiters stay significant. */
function getHeadingKey(heading: string): string {
  return normalizeText(heading).replace(/\(.*\)|[ _.:*"-]/g, '');
}

const columnByHeadingKey = new Map(
  (Object.keys(HEADINGS_BY_COLUMN) as Column[]).flatMap((column) =>
    HEADINGS_BY_COLUMN[column].map((heading) => [getHeadingKey(heading), column] as const),
  ),
);

export function getColumnHeading(column: Column): string {
  return HEADINGS_BY_COLUMN[column][0];
}

export function findColumnIndexes(cells: readonly string[]): ColumnIndexes {
  const indexes: ColumnIndexes = {};
  cells.forEach((cell, index) => {
    const column = columnByHeadingKey.get(getHeadingKey(cell));
    if (column) indexes[column] ??= index;
  });
  return indexes;
}

/** Returns an empty string when the file lacks the column or the row is short. */
export function getCell(cells: readonly string[], index: number | undefined): string {
  return index === undefined ? '' : (cells[index] ?? '');
}
