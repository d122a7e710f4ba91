import { findRequirement, MERIT_BADGES, RANKS, type Rank } from '@/catalogue';
import { normalizeText } from '../../text';
import { ImportRowError } from '../errors';
import type { ImportedItem } from '../types';
import { memoizeByText, normalizeCell } from './cells';

/**
 * Resolves an Advancement cell. It returns null for an item of another program, and throws
 * `ImportRowError` for a name that the catalogue lacks.
 */
type ItemResolver = (advancement: string) => ImportedItem | null;

/** Single requirements until 2025. */
const SPLIT_REQUIREMENT_IDS = ['scout.6', 'star.6'];

/** The ranks of Cub Scouts, Venturing and Sea Scouts, and Eagle Palms. */
const OTHER_RANK_PATTERN =
  /\b(cub|lion|tiger|wolf|bear|bobcat|webelos|arrow of light|venturing|discovery|pathfinder|summit|sea scout|apprentice|ordinary|able|quartermaster|palm|award)\b/i;

export function isOtherProgramRank(name: string): boolean {
  return OTHER_RANK_PATTERN.test(name);
}

/** Reduces a badge or rank name to its letters, without notes, suffixes or a plural ending. */
function getNameKey(name: string): string {
  return normalizeText(name)
    .replace(/\(.*?\)|\b(merit badge|mb|rank|discontinued|version|and|the|in)\b/g, '')
    .replace(/[^a-z]/g, '')
    .replace(/(.)(s|scout)$/, '$1');
}

const rankByNameKey = new Map(RANKS.map((rank) => [getNameKey(rank.title), rank]));

const badgeIdByNameKey = new Map(
  MERIT_BADGES.flatMap(({ id, name, formerName }) =>
    [name, formerName ?? name].map((alias) => [getNameKey(alias), id] as const),
  ),
);

function resolveRank(name: string): Rank | null {
  const rank = rankByNameKey.get(getNameKey(name));
  if (!rank && !isOtherProgramRank(name)) throw new ImportRowError('unknownRank', name);
  return rank ?? null;
}

function resolveRankItem(name: string): ImportedItem | null {
  const rank = resolveRank(name);
  return rank && { type: 'rank', ids: [rank.code] };
}

function resolveRequirementItem(rankName: string, number: string): ImportedItem | null {
  const rank = resolveRank(rankName);
  if (!rank) return null;
  const id = `${rank.code}.${normalizeText(number).replace(/^0+|\.0+$|[ #.()]/g, '')}`;
  if (SPLIT_REQUIREMENT_IDS.includes(id)) return { type: 'requirement', ids: [`${id}a`, `${id}b`] };
  if (findRequirement(id)) return { type: 'requirement', ids: [id] };
  throw new ImportRowError('unknownRequirement', `${rank.title} ${number}`);
}

function resolveBadgeItem(type: 'badge' | 'badgeRequirement', name: string): ImportedItem {
  const id = badgeIdByNameKey.get(getNameKey(name));
  if (!id) throw new ImportRowError('unknownBadge', name.replace(/ MB\s*$/, ''));
  return { type, ids: [id] };
}

/** Splits "Camping #1a" into the name and the requirement number. */
function splitRequirementName(advancement: string): [name: string, number: string] {
  const text = normalizeCell(advancement);
  const [, name = text, number = ''] = /^(.*?)#(.*)$/.exec(text) ?? /^(\D*)(.*)$/.exec(text) ?? [];
  return [name, number];
}

/** Returns null for an Advancement Type that the app does not track, such as an award. */
export function createItemResolver(advancementType: string): ItemResolver | null {
  const type = normalizeCell(advancementType)
    .normalize('NFKC')
    .replace(/s?\.?$/i, '');
  if (/^rank$/i.test(type)) return memoizeByText(resolveRankItem);
  if (/^((merit ?)?badge|mb)$/i.test(type)) {
    return memoizeByText((name) => resolveBadgeItem('badge', name));
  }

  // The 2026 export names the badge or rank in the type; the other forms name it before a "#".
  const badgeName = /^(.*?) ?merit badge requirement$/i.exec(type)?.[1];
  if (badgeName !== undefined) {
    const resolveName = memoizeByText((name) => resolveBadgeItem('badgeRequirement', name));
    return (advancement) => resolveName(badgeName || splitRequirementName(advancement)[0]);
  }
  if (/^(rank )?requirement$/i.test(type)) {
    return memoizeByText((name) => resolveRequirementItem(...splitRequirementName(name)));
  }
  const rankName = /^(.+) requirement$/i.exec(type)?.[1];
  if (rankName === undefined || isOtherProgramRank(rankName)) return null;
  const isRank = / rank$/i.test(rankName) || rankByNameKey.has(getNameKey(rankName));
  return isRank ? memoizeByText((number) => resolveRequirementItem(rankName, number)) : null;
}
