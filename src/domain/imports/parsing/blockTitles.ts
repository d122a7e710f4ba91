import { MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import type { Column } from '../columns/roles';
import type { TableRow } from '../tables/table';
import type { ExclusionReason } from '../types';
import { isWholeItemName } from './advancementItems';
import { normalizeCell, parseFlag } from './cells';
import { isInactiveText, isPartialText } from './statuses';

/** What a title row, such as "Otter Patrol" or "Adult leaders", says about the rows below it. */
export interface Block {
  patrol: string | null;
  exclusionReason: ExclusionReason | null;
  hasPartials: boolean;
}

export const DEFAULT_BLOCK: Block = { patrol: null, exclusionReason: null, hasPartials: false };

const ADULT_TITLE_PATTERN =
  /^(troop |registered |assistant )?(adult|leader|parent|guardian|committee|scoutmaster|scouter)s?\b/i;
const YOUTH_TITLE_PATTERN =
  /^(youth( members)?|(new |older |other )?scouts|unassigned|no patrol)$/i;
const PATROL_TITLE_PATTERN = /^(?:patrol ?[:–-] ?(.+)|(?!.*\b(?:by|roster)\b)(\D+) patrol)$/i;
/** Common patrol names. */
const PATROL_NAME_PATTERN =
  /^(wolf|fox|bison|(\w+ )?(wolves|foxes)|(\w+ (?=\w+s$))?(arrow|badger|bear|beaver|bobcat|cobra|dragon|eagle|falcon|hawk|heron|knight|lion|otter|owl|panther|raccoon|raven|scorpion|shark|spartan|tiger|viking|viper|wolverine)s?)$/i;
const COMPLETE_TITLE_PATTERN = /\b(completed?|completions|earned|finished)\b/i;
const ADULT_CELL_PATTERN =
  /^\s*(adults?( leaders?)?|scouter|asm|((assistant|asst\.?) )?scoutmaster|committee( \w+)?)\s*$/i;

const MEMBER_TYPE_HEADING_PATTERN = /^(member(ship)? )?(type|role|category)$/i;
/** Under another heading, such as "OA Status", "Inactive" is not about the troop. */
const MEMBERSHIP_HEADING_PATTERN = /^(member(ship)? )?(status|active\??|role|patrol|notes?)$/i;
/** In another column, these words can describe a scout's contact or position. */
const ADULT_TYPE_PATTERN = /^\s*(parent|guardian|leader|volunteer)\s*$/i;

/** A list of leaders or counselors has the date of each one's Youth Protection Training. */
const ADULT_TRAINING_HEADING_PATTERN = /^(ypt|syt|youth protection|safeguarding youth)\b/i;

/** True when a cell, such as a position or a patrol, says that its row is about an adult. */
export function hasAdultCell({ cells }: TableRow, columns: readonly Column[]): boolean {
  const hasAdultType = columns.some(({ index, heading }) => {
    const cell = cells[index] ?? '';
    if (/^(is )?adult\??$/i.test(heading)) return parseFlag(cell);
    if (ADULT_TRAINING_HEADING_PATTERN.test(heading)) return /\d/.test(cell);
    return MEMBER_TYPE_HEADING_PATTERN.test(heading) && ADULT_TYPE_PATTERN.test(cell);
  });
  return hasAdultType || cells.some((cell) => ADULT_CELL_PATTERN.test(cell));
}

export function hasInactiveCell({ cells }: TableRow, columns: readonly Column[]): boolean {
  return columns.some(
    ({ index, heading }) =>
      MEMBERSHIP_HEADING_PATTERN.test(heading) && isInactiveText(cells[index] ?? ''),
  );
}

/** Returns the text of a row that has exactly one filled cell. */
function findOnlyText({ cells }: TableRow): string | undefined {
  const [text, otherText] = cells.filter((cell) => cell.trim() !== '');
  return text !== undefined && otherText === undefined ? normalizeCell(text) : undefined;
}

/** Returns what the title in `row` changes about the block, or null when it is no title. */
export function parseBlockTitle(row: TableRow): Partial<Block> | null {
  const text = findOnlyText(row);
  if (text === undefined || text.length > MAX_NAME_LENGTH) return null;
  const title = text.replace(/\(.*\)/, '').replace(/^[ *=–—-]+|[ *=:–—-]+$/g, '');
  if (ADULT_TITLE_PATTERN.test(title)) return { patrol: null, exclusionReason: 'adult' };
  if (isInactiveText(title)) return { patrol: null, exclusionReason: 'inactive' };
  if (YOUTH_TITLE_PATTERN.test(title)) return { patrol: null, exclusionReason: null };
  if (COMPLETE_TITLE_PATTERN.test(title))
    return { hasPartials: /\b(not|partially|to be)\b/i.test(title) };
  if (isPartialText(title)) return { hasPartials: true };
  const [, labeledName, name = labeledName] = PATROL_TITLE_PATTERN.exec(title) ?? [];
  const patrol = PATROL_NAME_PATTERN.test(title) && /s$/i.test(title) ? title : name;
  return patrol ? { patrol, exclusionReason: null } : null;
}

/** True for a lone cell that may be a title or a name: "Raven", "Star", or several words in a first name column. */
export function isPossibleTitle(row: TableRow, hasLastNameColumn: boolean): boolean {
  const text = findOnlyText(row);
  if (text === undefined) return false;
  return (
    isWholeItemName(text) ||
    PATROL_NAME_PATTERN.test(text) ||
    (hasLastNameColumn && text.includes(' '))
  );
}
