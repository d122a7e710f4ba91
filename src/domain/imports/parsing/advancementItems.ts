import { findBadge, findRequirement, MERIT_BADGES, RANKS, type Rank } from '@/catalogue';
import { FIELD_SCHEMAS } from '../../records/fieldSchemas';
import { normalizeText } from '../../text';
import { Rejection } from '../errors';
import type { ImportedItem } from '../types';
import { memoizeByText, normalizeCell, type CellParser } from './cells';
import { PARTIAL_NOTE_PATTERN } from './statuses';

/** Returns null for an item that the app does not track, such as a Cub Scout rank. */
export type ItemResolver = CellParser<ImportedItem>;

/** Single requirements until 2025, when each became parts a and b. */
export const SPLIT_REQUIREMENT_IDS = ['scout.6', 'star.6'];

/** No item has a longer name. The limit also bounds the cost of the patterns below. */
const MAX_ITEM_LENGTH = 120;

/** The ranks of Cub Scouts, Venturing and Sea Scouts, and awards that are not ranks or badges. */
const UNTRACKED_PATTERN =
  /\b(cub|lion|tiger|wolf|bear|bobcat|webelos|arrow of light|venturing|discovery|pathfinder|summit|sea scout|apprentice|ordinary|able|quartermaster|palm|(award|adventure|academic)s?)\b/i;

/** Any other note, as in "Eagle (pending)", may say that the item is not earned. */
const NEUTRAL_NOTE_PATTERN =
  /\((ai|[er]|[\d\W]*(|requirements|(discontinued|former|historic|version|eagle|required|elective|mm?\/d).*?))\)/g;

const WORD_BY_ABBREVIATION = new Map([
  ['1st', 'first'],
  ['2nd', 'second'],
  ['cit', 'citizenship'],
  ['env', 'environmental'],
  ['enviro', 'environmental'],
  ['sci', 'science'],
  ['pers', 'personal'],
  ['mgmt', 'management'],
  ['mgt', 'management'],
]);

const PALM_PATTERN = /^eagle palm\D*([1-9]\d?)\b/i;

export function isUntrackedName(name: string): boolean {
  return UNTRACKED_PATTERN.test(name);
}

const toItemText = (cell: string) =>
  normalizeCell(cell).normalize('NFKC').slice(0, MAX_ITEM_LENGTH);

/**
 * Reduces a badge or rank name to its letters, without neutral notes, suffixes or a plural ending.
 * It keeps "?" and "%", which say that the item may not be earned.
 */
function getItemKey(name: string): string {
  return normalizeText(name)
    .replace(/\b(1st|2nd)|[a-z]+/g, (word) => WORD_BY_ABBREVIATION.get(word) ?? word)
    .replace(/\b(e|emergency)\W+prep\b/, 'emergency preparedness')
    .replace(NEUTRAL_NOTE_PATTERN, '')
    .replace(/\b(merit badge|mb|rank|discontinued|version|shooting|and|the|in)\b/g, '')
    .replace(/[^a-z?%]/g, '')
    .replace(/(.)(s|scout)$/, '$1');
}

const rankByItemKey = new Map(RANKS.map((rank) => [getItemKey(rank.title), rank]));

const badgeIdByItemKey = new Map(
  MERIT_BADGES.flatMap(({ id, name, formerName }) =>
    (formerName ? [name, formerName] : [name]).map((alias) => [getItemKey(alias), id] as const),
  ),
);

export function resolveRank(name: string): Rank | null | Rejection {
  const rank = rankByItemKey.get(getItemKey(name));
  return rank ?? (isUntrackedName(name) ? null : new Rejection('unknownRank', name));
}

function resolvePalm(name: string): ImportedItem | null {
  const id = PALM_PATTERN.exec(name)?.[1];
  return id ? { type: 'palm', id } : null;
}

/** Resolves a rank or, given a `number`, one of its requirements. */
function resolveRankItem(name: string, number?: string): ReturnType<ItemResolver> {
  const rank = resolveRank(name);
  if (rank instanceof Rejection) return rank;
  if (number === undefined) return rank ? { type: 'rank', id: rank.code } : resolvePalm(name);
  if (!rank) return null;
  const id = `${rank.code}.${normalizeText(number).replace(/^0+|\.0+$|[ #.()]/g, '')}`;
  return findRequirement(id) || SPLIT_REQUIREMENT_IDS.includes(id)
    ? { type: 'requirement', id }
    : new Rejection('unknownRequirement', `${rank.title} ${number}`);
}

function resolveBadge(name: string): ImportedItem | Rejection {
  const id = badgeIdByItemKey.get(getItemKey(name.replace(PARTIAL_NOTE_PATTERN, '')));
  if (!id) return new Rejection('unknownBadge', name.replace(/ MB\s*$/, ''));
  const year = /\((20\d\d)\b/.exec(name)?.[1];
  return year ? { type: 'badge', id, versionYear: Number(year) } : { type: 'badge', id };
}

function toBadgeRequirement(
  badge: ImportedItem | Rejection,
  number = '',
): ImportedItem | Rejection {
  return badge instanceof Rejection ? badge : { ...badge, type: 'badgeRequirement', number };
}

/** Splits "Camping #1a" or "Camping 1a". A year, a date or a time in the name is no requirement number. */
export function splitRequirementName(cell: string): { name: string; number?: string } {
  const text = toItemText(cell);
  const [, name = text, number] =
    /^(.*?)#(.*)$/.exec(text) ??
    /^(.[^\d(]*?)(?:\breq\w*\.? ?)?(\d\d?(?![\d/:]| ?[ap]m\b).*)$/i.exec(text) ??
    [];
  return { name, number: number?.trim() };
}

/** Resolves the name of a rank, a badge, a Palm or a requirement, for a row that gives no type. */
export const resolveItemName: ItemResolver = (cell) => {
  const text = toItemText(cell);
  const { name, number } = splitRequirementName(text);
  if (rankByItemKey.has(getItemKey(name))) return resolveRankItem(name, number);
  if (isUntrackedName(name)) return resolvePalm(text);
  return number === undefined ? resolveBadge(name) : toBadgeRequirement(resolveBadge(name), number);
};

export function isWholeItemName(text: string): boolean {
  const key = getItemKey(toItemText(text));
  return rankByItemKey.has(key) || badgeIdByItemKey.has(key);
}

const RANK_TYPE_PATTERN = /^rank$/i;
const BADGE_TYPE_PATTERN = /^((merit ?)?badge|mb)$/i;

function findTypeResolver(type: string): ItemResolver | null {
  if (RANK_TYPE_PATTERN.test(type)) {
    return (text) => (text.includes('#') ? resolveItemName(text) : resolveRankItem(text));
  }
  if (BADGE_TYPE_PATTERN.test(type)) {
    return (text) => (text.includes('#') ? resolveItemName(text) : resolveBadge(text));
  }
  if (/^((rank )?requirement|(merit badge|badge|mb) requirement)$/i.test(type)) {
    return (text) => {
      const { name, number = '' } = splitRequirementName(text);
      return /^r/i.test(type)
        ? resolveRankItem(name, number)
        : toBadgeRequirement(resolveBadge(name), number);
    };
  }

  // The 2026 export names the badge or rank in the type, and gives only the number as the item.
  const [, ownerName] = /^(.+) requirement$/i.exec(type) ?? [];
  if (ownerName === undefined) return null;
  if (/ merit badge$/i.test(ownerName)) {
    const badge = resolveBadge(ownerName.replace(/ merit badge$/i, ''));
    return (number) => toBadgeRequirement(badge, number);
  }
  const isRank = / rank$/i.test(ownerName) || rankByItemKey.has(getItemKey(ownerName));
  return isRank ? (number) => resolveRankItem(ownerName, number) : null;
}

export function isAdvancementType(text: string): boolean {
  const type = text.replace(/s$/i, '');
  return RANK_TYPE_PATTERN.test(type) || BADGE_TYPE_PATTERN.test(type);
}

/** Returns the resolver for the items of one Advancement Type. */
export function createItemResolver(typeCell: string): ItemResolver {
  const type = toItemText(typeCell);
  const resolveText = findTypeResolver(type.replace(/s?\.?$/i, ''));
  if (resolveText) return memoizeByText((cell) => resolveText(toItemText(cell)));
  if (isUntrackedName(type)) return /requirement/i.test(type) ? () => null : resolvePalm;
  return (cell) => new Rejection('unknownType', type || cell);
}

/** Resolves a row of the app's own CSV export. */
export function resolveItemId(type: string, id: string, name: string): ImportedItem | Rejection {
  if (type !== 'requirement' && type !== 'badge') return new Rejection('unknownType', type);
  const isInCatalogue = (type === 'badge' ? findBadge(id) : findRequirement(id)) !== undefined;
  // The export names an item from a newer catalogue by its id. Such an item is kept, as in a merge.
  if (isInCatalogue || (name.trim() === id && FIELD_SCHEMAS.itemId.safeParse(id).success)) {
    return { type, id };
  }
  return new Rejection(type === 'badge' ? 'unknownBadge' : 'unknownRequirement', id || name);
}
