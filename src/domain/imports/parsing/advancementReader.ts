import { ImportFileError, ImportRowError } from '../errors';
import { createItemResolver, isOtherProgramRank } from './advancementItems';
import { memoizeByText, readFlag, readMemberId } from './cells';
import { getCell } from './columns';
import {
  memoizeScoutReader,
  readNameProfile,
  type ReaderContext,
  type RowReader,
} from './rowReader';

/** A member id at the start of a line in a cell: the record that followed a truncated one. */
const EMBEDDED_RECORD_PATTERN = /\n"?\d{6,}("|,|$)/;

function hasEmbeddedRecord(cell: string): boolean {
  return cell.includes('\n') && EMBEDDED_RECORD_PATTERN.test(cell);
}

/** Reads Scoutbook's 2026 and legacy advancement exports, and summer camp results. */
export function createAdvancementReader(context: ReaderContext): RowReader {
  const { columns, dateReader, registerScout } = context;
  const getItemResolver = memoizeByText(createItemResolver);
  const isOtherRank = memoizeByText(isOtherProgramRank);
  const isFlagSet = memoizeByText(readFlag);
  const readScout = memoizeScoutReader(
    [columns.memberId, columns.firstName, columns.lastName],
    (cells, rowNumber) =>
      registerScout(rowNumber, {
        ...readNameProfile(getCell(cells, columns.firstName), getCell(cells, columns.lastName)),
        memberId: readMemberId(getCell(cells, columns.memberId)),
      }),
  );

  return ({ cells, isMalformed }, rowNumber) => {
    const advancement = getCell(cells, columns.advancement);
    const type = getCell(cells, columns.advancementType);
    const resolveItem = getItemResolver(type);
    if (resolveItem ? hasEmbeddedRecord(advancement) : cells.some(hasEmbeddedRecord)) {
      throw new ImportFileError('embeddedRecord', String(rowNumber));
    }
    const isUntrackedType = !resolveItem && type.trim() !== '';
    if (isUntrackedType) return;
    if (isMalformed) throw new ImportRowError('malformedRow');

    const dateCell = getCell(cells, columns.completedDate);
    if (dateReader.isBlank(dateCell)) {
      // A scout who has completed nothing yet is still a member of the troop.
      if (resolveItem && !isOtherRank(advancement)) readScout(cells, rowNumber);
      return;
    }
    if (!resolveItem) throw new ImportRowError('unknownType', advancement);
    const item = resolveItem(advancement);
    const date = item && dateReader.readDate(dateCell);
    if (!item || !date) return;

    const isApproved = isFlagSet(getCell(cells, columns.approved));
    const presentedOn = isFlagSet(getCell(cells, columns.awarded))
      ? (dateReader.findDate(getCell(cells, columns.awardedDate)) ?? date)
      : null;
    readScout(cells, rowNumber).rows.push({ rowNumber, item, date, isApproved, presentedOn });
  };
}
