import { MAX_NAME_LENGTH } from '../../records/fieldSchemas';
import type { TableRow } from '../tables/table';
import { normalizeCell } from './cells';

/** What a title row, such as "Otter Patrol" or "Adult leaders", says about the rows below it. */
export interface Block {
  patrol: string | null;
  hasAdults: boolean;
}

export const DEFAULT_BLOCK: Block = { patrol: null, hasAdults: false };

const ADULT_TITLE_PATTERN =
  /^(troop |registered |assistant )?(adult|leader|parent|guardian|committee|scoutmaster|scouter)s?\b/i;
const YOUTH_TITLE_PATTERN =
  /^(youth( members)?|(new |older |other )?scouts|unassigned|no patrol)$/i;
const PATROL_TITLE_PATTERN = /^(?:patrol ?[:–-] ?(.+)|(?!.*\b(?:by|roster)\b)(\D+) patrol)$/i;
/** Common patrol names, in the plural, which no scout has as a first name. */
const PLURAL_PATROL_PATTERN =
  /^(\w+ )?(wolves|foxes|bison|(arrow|badger|bear|beaver|bobcat|cobra|dragon|eagle|falcon|hawk|heron|knight|lion|otter|owl|panther|raccoon|raven|scorpion|shark|spartan|tiger|viking|viper|wolverine)s)$/i;

/** Returns the text of a row that has exactly one filled cell. */
function findOnlyText({ cells }: TableRow): string | undefined {
  const [text, otherText] = cells.filter((cell) => cell.trim() !== '');
  return text !== undefined && otherText === undefined ? normalizeCell(text) : undefined;
}

/** Returns the block that `row` starts, or null when it is no title. */
export function parseBlockTitle(row: TableRow): Block | null {
  const text = findOnlyText(row);
  if (text === undefined || text.length > MAX_NAME_LENGTH) return null;
  const title = text.replace(/\(.*\)/, '').replace(/^[ *=–—-]+|[ *=:–—-]+$/g, '');
  if (ADULT_TITLE_PATTERN.test(title)) return { patrol: null, hasAdults: true };
  if (YOUTH_TITLE_PATTERN.test(title)) return DEFAULT_BLOCK;
  const [, labeledName, name = labeledName] = PATROL_TITLE_PATTERN.exec(title) ?? [];
  const patrol = PLURAL_PATROL_PATTERN.test(title) ? title : name;
  return patrol ? { patrol, hasAdults: false } : null;
}
