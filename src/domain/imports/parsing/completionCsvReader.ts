import { findBadge, findRequirement } from '@/catalogue';
import { FORMULA_PREFIX_PATTERN } from '../../advancement/completionCsv';
import { FIELD_SCHEMAS } from '../../records/fieldSchemas';
import { normalizeText } from '../../text';
import { ImportRowError } from '../errors';
import type { ImportedItem } from '../types';
import { memoizeByText } from './cells';
import { getCell } from './columns';
import {
  memoizeScoutReader,
  readNameProfile,
  type ReaderContext,
  type RowReader,
} from './rowReader';

const scoutIdSchema = FIELD_SCHEMAS.id;
const itemIdSchema = FIELD_SCHEMAS.itemId;

function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PREFIX_PATTERN.test(cell.slice(1)) ? cell.slice(1) : cell;
}

function resolveItem(type: string, id: string, name: string): ImportedItem {
  if (type !== 'requirement' && type !== 'badge') throw new ImportRowError('unknownType', type);
  const isInCatalogue = (type === 'badge' ? findBadge(id) : findRequirement(id)) !== undefined;
  // The export names an item from a newer catalogue by its id. Such an item is kept, as in a merge.
  if (isInCatalogue || (name.trim() === id && itemIdSchema.safeParse(id).success)) {
    return { type, ids: [id] };
  }
  throw new ImportRowError(type === 'badge' ? 'unknownBadge' : 'unknownRequirement', id || name);
}

/** Reads the output of `createCompletionCsv`. */
export function createCompletionCsvReader(context: ReaderContext): RowReader {
  const { columns, dateReader, registerScout } = context;
  const normalizeCell = memoizeByText(normalizeText);
  const readScout = memoizeScoutReader(
    [columns.scoutId, columns.firstName, columns.lastName],
    (cells, rowNumber) => {
      const profile = readNameProfile(
        removeFormulaGuard(getCell(cells, columns.firstName)),
        removeFormulaGuard(getCell(cells, columns.lastName)),
      );
      const scoutId = scoutIdSchema.safeParse(normalizeCell(getCell(cells, columns.scoutId))).data;
      return registerScout(rowNumber, profile, scoutId);
    },
  );

  return ({ cells, isMalformed }, rowNumber) => {
    if (isMalformed) throw new ImportRowError('malformedRow');
    const date = dateReader.readDate(getCell(cells, columns.date));
    if (date === null) return;
    const item = resolveItem(
      normalizeCell(getCell(cells, columns.itemType)),
      normalizeCell(getCell(cells, columns.itemId)),
      getCell(cells, columns.itemName),
    );
    const row = { rowNumber, item, date, isApproved: true, presentedOn: null };
    readScout(cells, rowNumber).rows.push(row);
  };
}
