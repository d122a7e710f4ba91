/*
 * A path is a requirement's number as a badge file stores it, with a dot between levels: `9.b.4`.
 * A capital letter is a named option (`5.A`), and `item3` is an unnumbered bullet.
 */

const BULLET_PREFIX = 'item';
const BULLET = '•';

export function getParentPath(path: string): string {
  return path.split('.').slice(0, -1).join('.');
}

/** Returns the position of `path` among its siblings, which all use digits or all use letters. */
export function getSiblingOrder(path: string): number {
  return Number(/\d+$/.exec(path)?.[0] ?? path.charCodeAt(path.length - 1));
}

function formatSegment(segment: string, depth: number): string {
  if (segment.startsWith(BULLET_PREFIX)) return segment.replace(BULLET_PREFIX, BULLET);
  return depth < 2 ? segment : `(${segment})`;
}

/** Formats `9.b.4` as `9b(4)`. */
export function formatFullNumber(path: string): string {
  return path.split('.').map(formatSegment).join('');
}

/** Formats `9.b` as `9b`, and `9.b.4` as `(4)`. */
export function formatShortNumber(path: string): string {
  const number = formatFullNumber(path);
  return number.includes(BULLET) ? BULLET : number.slice(Math.max(0, number.lastIndexOf('(')));
}

/** Returns the paths that a typed number can mean, most literal first. */
export function listCandidatePaths(typedNumber: string): string[] {
  const [optionText = '', option] = /opt(?:ion)?\.?\s*([a-z])\b/i.exec(typedNumber) ?? [];
  const segments = typedNumber.replace(optionText, '').match(/\d+|[^\s.#()[\]]/g) ?? [];
  const path = segments.join('.');
  if (!option) return [path, path.toLowerCase()];
  const [firstSegment, ...otherSegments] = path.toLowerCase().split('.');
  return [option.toUpperCase(), option.toLowerCase()].map((optionSegment) =>
    [firstSegment, optionSegment, ...otherSegments].join('.'),
  );
}
