import { normalizeText } from '../../text';
import { Rejection } from '../errors';
import type { TableRow } from '../tables/table';
import {
  createItemResolver,
  resolveItemId,
  resolveItemName,
  splitRequirementName,
  type ItemResolver,
} from './advancementItems';
import { memoizeByText, normalizeCell } from './cells';
import { getCell, type ColumnIndexes } from './RowContext';
import { isPartialText } from './statuses';

type ItemResult = ReturnType<ItemResolver>;

const WHOLE_ITEM_PATTERN = /^\W*$|^(all|completed?|earned|rank|badge|bor|board of review)$/i;
const LETTER_RANGE_PATTERN = /^(\d\d?)([a-z]) ?[–-] ?\1?([a-z])$/i;
const NUMBER_RANGE_PATTERN = /^(\d\d?) ?[–-] ?(\d\d?)$/;
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';

/** Returns an empty array when `text` is no ascending range. */
function expandRange(text: string): string[] {
  const [, number, firstLetter = '', lastLetter = ''] =
    LETTER_RANGE_PATTERN.exec(text.toLowerCase()) ?? [];
  if (number) {
    const letters = LETTERS.slice(LETTERS.indexOf(firstLetter), LETTERS.indexOf(lastLetter) + 1);
    return Array.from(letters, (letter) => number + letter);
  }
  const [, first = 1, last = 0] = NUMBER_RANGE_PATTERN.exec(text)?.map(Number) ?? [];
  return Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
}

/** Splits a list such as "1a, 2 and 4a-c". */
function listRequirementNumbers(text: string): string[] {
  return normalizeCell(text)
    .split(/[,;&]| and /i)
    .map((part) => part.trim())
    .filter(Boolean)
    .flatMap((part) => {
      const numbers = expandRange(part);
      return numbers.length > 0 ? numbers : part;
    });
}

/** Resolves one item, or a list such as "Art, Chess" or "Tenderfoot 1a, 1b". */
function resolveItemList(cell: string): ItemResult[] {
  const items = cell
    .split(/[,;\n]/)
    .filter(normalizeCell)
    .map(resolveItemName);
  if (items.length > 1 && !items.some((item) => item instanceof Rejection)) {
    return isPartialText(cell) ? [new Rejection('unknownStatus', cell)] : items;
  }
  const { name, number = '' } = splitRequirementName(cell);
  const numbers = listRequirementNumbers(number);
  return numbers.length > 1
    ? numbers.map((part) => resolveItemName(`${name} #${part}`))
    : [resolveItemName(cell)];
}

/** Returns a function that lists the ranks, badges or requirements that a row names. */
export function createItemReader(indexes: ColumnIndexes): (row: TableRow) => ItemResult[] {
  const getItemResolver = memoizeByText(createItemResolver);
  const resolveName = memoizeByText(resolveItemName);
  const resolveList = memoizeByText(resolveItemList);
  const normalizeId = memoizeByText(normalizeText);
  return (row) => {
    const type = getCell(row, indexes.itemType);
    const name = getCell(row, indexes.item);
    if (indexes.itemId !== undefined) {
      return [resolveItemId(normalizeId(type), normalizeId(getCell(row, indexes.itemId)), name)];
    }
    const resolveItem = indexes.itemType === undefined ? resolveName : getItemResolver(type);
    const numberList = getCell(row, indexes.requirementNumber).trim();
    if (numberList && !WHOLE_ITEM_PATTERN.test(numberList)) {
      return listRequirementNumbers(numberList).map((number) => resolveItem(`${name} #${number}`));
    }
    return indexes.itemType === undefined ? resolveList(name) : [resolveItem(name)];
  };
}
