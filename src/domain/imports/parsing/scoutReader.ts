import { FORMULA_PREFIX_PATTERN } from '../../advancement/completionCsv';
import { addMonths } from '../../dates';
import { FIELD_SCHEMAS } from '../../records/fieldSchemas';
import { getFullName, getNormalizedName } from '../../scouts/names';
import { normalizeText } from '../../text';
import { FIELD_ROLES_BY_GROUP, isNameRole } from '../columns/roles';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import type { ExclusionReason, ImportedScout, ScoutProfile } from '../types';
import { DEFAULT_BLOCK, hasAdultCell, isPossibleTitle, parseBlockTitle } from './blockTitles';
import { normalizeCell } from './cells';
import { isPlausibleName } from './personNames';
import { readPersonName, readProfile } from './profileReader';
import { getCell, type RowContext } from './RowContext';

/** Youth membership ends at 18, but an Eagle board of review can follow that birthday. */
const MIN_ADULT_AGE = 19;

function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

/** Finds the scout that each row is about, and collects the table's scouts. */
export function createScoutReader(context: RowContext, isRosterReport: boolean) {
  const { indexes, columns, hasRowPerScout } = context;
  const profileIndexes = context.listIndexes('scoutId', ...FIELD_ROLES_BY_GROUP.scout);
  const nameColumn = columns.find(({ role }) => isNameRole(role));
  const nameHeading = normalizeText(nameColumn?.heading ?? '');
  const maxAdultBirthDate = addMonths(context.today, -12 * MIN_ADULT_AGE);
  const scoutByIdentityKey = new Map<string, ImportedScout>();
  const scoutByCells = new Map<string, ImportedScout>();
  let block = DEFAULT_BLOCK;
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
    if (isPossibleTitle(row, indexes.lastName !== undefined)) return 'notName';
    const isAdult = birthDate
      ? birthDate <= maxAdultBirthDate
      : block.hasAdults || (hasRowPerScout && hasAdultCell(row, context.allColumns));
    return isAdult ? 'adult' : null;
  }

  function registerScout(row: TableRow, profile: ScoutProfile): ImportedScout | null {
    const idText = normalizeText(getCell(row, indexes.scoutId));
    const scoutId = (idText && FIELD_SCHEMAS.id.safeParse(idText).data) || null;
    const key = scoutId ?? [profile.memberId, getNormalizedName(profile), profile.birthDate].join();
    const earlierScout = scoutByIdentityKey.get(key);
    if (earlierScout && hasRowPerScout) {
      return context.reportSkip(row, new Rejection('duplicateScout', getFullName(profile)));
    }
    const scout = earlierScout ?? {
      rowNumber: row.rowNumber,
      scoutId,
      profile: { ...profile, patrol: profile.patrol ?? block.patrol },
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

  function parseScout(row: TableRow): ImportedScout | null {
    const nextBlock = parseBlockTitle(row);
    block = nextBlock ?? block;
    const nameText = normalizeText(normalizeCell(getCell(row, nameColumn?.index)));
    const isRepeatedHeader = nameHeading !== '' && nameText === nameHeading;
    if (nextBlock || isRepeatedHeader) return null;

    const name = readPersonName({ ...row, cells: row.cells.map(removeFormulaGuard) }, context);
    if (name instanceof Rejection) return context.reportSkip(row, name);
    if (name) return registerScout(row, readProfile(row, name, context));
    // In a Roster Report, a row without a name continues the row above with further parents.
    const text = isRosterReport ? undefined : row.cells.find(normalizeCell);
    return text ? context.reportSkip(row, new Rejection('missingName', text)) : null;
  }

  return {
    listScouts: () => [...scoutByIdentityKey.values()],

    /** A title above the header row can name the patrol of the first block. */
    readTitleRow(row: TableRow): void {
      block = { ...block, patrol: parseBlockTitle(row)?.patrol ?? block.patrol };
    },

    /** Returns the scout of an earlier row with the same profile cells. */
    findKnownScout(row: TableRow): ImportedScout | undefined {
      if (!hasPreviousProfile(row))
        previous = { cells: row.cells, scout: scoutByCells.get(getCellKey(row)) };
      return previous.scout;
    },

    /** Returns null for a row that names no scout. */
    readScout(row: TableRow): ImportedScout | null {
      const scout = parseScout(row);
      if (scout && !hasRowPerScout) {
        scoutByCells.set(getCellKey(row), scout);
        previous = { cells: row.cells, scout };
      }
      return scout;
    },
  };
}
