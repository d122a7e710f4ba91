import { FORMULA_PREFIX_PATTERN } from '../../advancement/completionCsv';
import { addMonths } from '../../dates';
import { FIELD_SCHEMAS } from '../../records/fieldSchemas';
import { getFullName, getNormalizedName } from '../../scouts/names';
import { getPatrolKey } from '../../scouts/profileFields';
import { normalizeText } from '../../text';
import { findHeadingRole } from '../columns/headings';
import type { Layout } from '../columns/layout';
import { FIELD_ROLES_BY_GROUP, isNameRole } from '../columns/roles';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { ExclusionReason, ImportedScout, ScoutProfile } from '../types';
import { hasAdultCell, hasInactiveCell, isPossibleTitle, parseBlockTitle } from './blockTitles';
import { normalizeCell } from './cells';
import { findNameNote, isNameList, isPlausibleName, type PersonName } from './personNames';
import { readPersonName, readProfile } from './profileReader';
import { getCell, type RowContext } from './RowContext';
import { isInactiveText } from './statuses';

/** Youth membership ends at 18, but an Eagle board of review can follow that birthday. */
const MIN_ADULT_AGE = 19;

const NAME_HEADING_PATTERN = /^((scout|adult|parent|leader|first|last|full)('?s)? )?name$/;
const DITTO_PATTERN = /^(["”]|''|same( as above)?|ditto)$/;

function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Without a member id or a birth date, only the patrol tells two scouts of one name apart. */
function hasDifferentPatrol(profile: ScoutProfile, other: ScoutProfile | undefined): boolean {
  if (profile.memberId || profile.birthDate || !profile.patrol || !other?.patrol) return false;
  return getPatrolKey(profile.patrol) !== getPatrolKey(other.patrol);
}

/** Finds the scout that each row is about, and collects the table's scouts. */
export function createScoutReader(context: RowContext, { isRosterReport, hasGroupedRows }: Layout) {
  const { indexes, columns, hasRowPerScout } = context;
  const profileIndexes = context.listIndexes('scoutId', ...FIELD_ROLES_BY_GROUP.scout);
  const nameColumn = columns.find(({ role }) => isNameRole(role));
  const nameHeading = normalizeText(nameColumn?.heading ?? '');
  const maxAdultBirthDate = addMonths(context.today, -12 * MIN_ADULT_AGE);
  const scoutByIdentityKey = new Map<string, ImportedScout>();
  const scoutByCells = new Map<string, ImportedScout>();
  let isInOtherTable = false;
  /** The scout of the last row, whom a row without a name can continue. */
  let scoutAbove: ImportedScout | null = null;
  let previous: { cells: readonly string[]; scout?: ImportedScout } = { cells: [] };

  const getCellKey = ({ cells }: TableRow) =>
    profileIndexes.map((index) => cells[index]).join('\0');

  /** Most rows of an export are about the scout of the row above, and this is faster than a lookup. */
  function hasPreviousProfile({ cells }: TableRow): boolean {
    return profileIndexes.every((index) => cells[index] === previous.cells[index]);
  }

  function findExclusionReason(row: TableRow, profile: ScoutProfile): ExclusionReason | null {
    const { birthDate, memberId } = profile;
    if (!birthDate && !memberId && !isPlausibleName(getFullName(profile))) return 'notName';
    if (isNameList(getCell(row, indexes.fullName), nameHeading)) return 'notName';
    if (isPossibleTitle(row, indexes.lastName !== undefined)) return 'notName';
    const blockReason = context.block.exclusionReason;
    const isAdult = birthDate
      ? birthDate <= maxAdultBirthDate
      : blockReason === 'adult' || (hasRowPerScout && hasAdultCell(row, context.allColumns));
    if (isAdult) return 'adult';
    const isInactive =
      blockReason === 'inactive' ||
      isInactiveText(findNameNote(getCell(row, nameColumn?.index).trim())) ||
      (hasRowPerScout && hasInactiveCell(row, context.allColumns));
    return isInactive ? 'inactive' : null;
  }

  function registerScout(row: TableRow, name: PersonName): ImportedScout | null {
    const profile = readProfile(row, name, context);
    const idText = normalizeText(getCell(row, indexes.scoutId));
    const scoutId = (idText && FIELD_SCHEMAS.id.safeParse(idText).data) || null;
    let key = scoutId ?? [profile.memberId, getNormalizedName(profile), profile.birthDate].join();
    if (hasDifferentPatrol(profile, scoutByIdentityKey.get(key)?.profile))
      key += getPatrolKey(profile.patrol ?? '');
    const earlierScout = scoutByIdentityKey.get(key);
    // A history of ranks has a dated row for each.
    if (earlierScout && hasRowPerScout && !getCell(row, indexes.currentRankDate).trim()) {
      return context.reportSkip(row, new Rejection('duplicateScout', getFullName(profile)));
    }
    const scout = earlierScout ?? {
      rowNumber: row.rowNumber,
      scoutId,
      profile: { ...profile, patrol: profile.patrol ?? context.block.patrol },
      nameSplits: name.nameSplits,
      exclusionReason: scoutId ? null : findExclusionReason(row, profile),
      currentRankCode: null,
      completions: [],
      badgeStarts: [],
      attendances: [],
      terms: [],
    };
    scoutByIdentityKey.set(key, scout);
    return scout;
  }

  const isRepeatedHeader = (row: TableRow) =>
    columns.every(({ index, heading, role }) => {
      const text = normalizeText(normalizeCell(getCell(row, index)));
      return normalizeText(heading).endsWith(text) || findHeadingRole(text) === role;
    });

  const isContinuation = (row: TableRow, nameText: string) =>
    DITTO_PATTERN.test(nameText) ||
    (hasGroupedRows &&
      !parseBlockTitle(row) &&
      profileIndexes.every((index) => getCell(row, index).trim() === ''));

  function parseScout(row: TableRow, nameText: string): ImportedScout | null {
    const nextBlock = parseBlockTitle(row);
    if (nextBlock) context.block = { ...context.block, ...nextBlock };
    const isHeader =
      nameHeading !== '' && (nameText === nameHeading || NAME_HEADING_PATTERN.test(nameText));
    if (isHeader) isInOtherTable = !isRepeatedHeader(row);
    if (nextBlock || isHeader) return null;
    if (isInOtherTable && nameText)
      return context.reportSkip(row, new Rejection('otherTable', getCell(row, nameColumn?.index)));

    const name = readPersonName({ ...row, cells: row.cells.map(removeFormulaGuard) }, context);
    if (name instanceof Rejection) return context.reportSkip(row, name);
    if (name) return registerScout(row, name);
    // In a Roster Report, a row without a name continues the row above with further parents.
    const text = isRosterReport ? undefined : row.cells.find(normalizeCell);
    return text ? context.reportSkip(row, new Rejection('missingName', text)) : null;
  }

  return {
    listScouts: () => [...scoutByIdentityKey.values()],

    /** A title above the header row can describe the first block, but excludes nobody. */
    readTitleRow(row: TableRow): void {
      context.block = { ...context.block, ...parseBlockTitle(row), exclusionReason: null };
    },

    /** Returns the scout of an earlier row with the same profile cells. */
    findKnownScout(row: TableRow): ImportedScout | undefined {
      if (isInOtherTable) return undefined;
      if (!hasPreviousProfile(row))
        previous = { cells: row.cells, scout: scoutByCells.get(getCellKey(row)) };
      scoutAbove = previous.scout ?? scoutAbove;
      return previous.scout;
    },

    /** Returns null for a row that names no scout. */
    readScout(row: TableRow): ImportedScout | null {
      if (!row.cells.some(normalizeCell)) return null;
      const nameText = normalizeText(normalizeCell(getCell(row, nameColumn?.index)));
      if (scoutAbove && !hasRowPerScout && isContinuation(row, nameText)) return scoutAbove;
      const scout = parseScout(row, nameText);
      scoutAbove = scout;
      if (scout && !hasRowPerScout) {
        scoutByCells.set(getCellKey(row), scout);
        previous = { cells: row.cells, scout };
      }
      return scout;
    },
  };
}
