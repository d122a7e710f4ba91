import { z } from 'zod';
import { BADGE_FILE_LOADERS } from './badgeFiles';
import {
  formatFullNumber,
  formatShortNumber,
  getParentPath,
  getSiblingOrder,
  listCandidatePaths,
} from './badgeNumbers';

/** The bundled editions, ascending. Ids derive from these years, so none is ever removed. */
export const EDITION_YEARS = [2026, 2027] as const;

export type EditionYear = (typeof EDITION_YEARS)[number];

const badgeFileSchema = z.strictObject({
  summary: z.string(),
  url: z.string(),
  /** The year in which the earliest bundled edition took effect. */
  effectiveYear: z.int(),
  requirements: z.array(
    z.strictObject({
      2026: z.string().optional(),
      2027: z.string().optional(),
      label: z.string(),
      requiredCount: z.int().optional(),
    }),
  ),
});

type BadgeFile = z.infer<typeof badgeFileSchema>;
type FileEntry = BadgeFile['requirements'][number];

export interface BadgeRequirement {
  /** The entry's earliest edition and its path there, as in `2026:9.b.4`. Unique within a badge. */
  id: string;
  /** The path in this edition: `9.b.4`. */
  path: string;
  /** `9b(4)` */
  number: string;
  /** The number as shown below its parent: `(4)`. */
  shortNumber: string;
  /** 0 for a top-level requirement. */
  depth: number;
  label: string;
  /** The n of "any n of these". Null when every child is required. */
  choiceCount: number | null;
  children: readonly BadgeRequirement[];
}

export interface BadgeEdition extends Omit<BadgeFile, 'requirements'> {
  badgeId: string;
  year: EditionYear;
  /** The top-level requirements, in official order. */
  requirements: readonly BadgeRequirement[];
  /** The requirements of every depth, each parent before its children. */
  requirementById: ReadonlyMap<string, BadgeRequirement>;
}

/** Lists each parent before its children. A node that fails `isIncluded` is omitted with its subtree. */
export function flattenTree<Node extends { children: readonly Node[] }>(
  nodes: readonly Node[],
  isIncluded: (node: Node) => boolean = () => true,
): Node[] {
  return nodes
    .filter(isIncluded)
    .flatMap((node) => [node, ...flattenTree(node.children, isIncluded)]);
}

function getEntryId(entry: FileEntry): string {
  for (const year of EDITION_YEARS) {
    const path = entry[year];
    if (path) return `${year}:${path}`;
  }
  throw new Error(`The entry with label "${entry.label}" has a path in no edition.`);
}

function buildEdition(badgeId: string, file: BadgeFile, year: EditionYear): BadgeEdition {
  const entries = file.requirements
    .flatMap((entry) => {
      const path = entry[year];
      return path ? [{ entry, path, parentPath: getParentPath(path) }] : [];
    })
    .sort((first, second) => getSiblingOrder(first.path) - getSiblingOrder(second.path));
  const buildChildren = (parentPath: string, depth: number): BadgeRequirement[] =>
    entries
      .filter((candidate) => candidate.parentPath === parentPath)
      .map(({ entry, path }) => ({
        id: getEntryId(entry),
        path,
        number: formatFullNumber(path),
        shortNumber: formatShortNumber(path),
        depth,
        label: entry.label,
        choiceCount: entry.requiredCount ?? null,
        children: buildChildren(path, depth + 1),
      }));
  const requirements = buildChildren('', 0);
  const requirementById = new Map(flattenTree(requirements).map((node) => [node.id, node]));
  return { ...file, badgeId, year, requirements, requirementById };
}

/** False for a discontinued or unknown badge. It loads no file. */
export function hasBadgeRequirements(badgeId: string): boolean {
  return Object.hasOwn(BADGE_FILE_LOADERS, badgeId);
}

const editionCache = new Map<string, BadgeEdition>();

/** Loads the badge's file on first use. Throws unless `hasBadgeRequirements(badgeId)`. */
export function getBadgeEdition(badgeId: string, year: EditionYear): BadgeEdition {
  const loadFile = BADGE_FILE_LOADERS[badgeId];
  if (!loadFile) throw new Error(`The catalogue has no requirements for badgeId "${badgeId}".`);
  const cacheKey = `${badgeId}:${year}`;
  const edition =
    editionCache.get(cacheKey) ?? buildEdition(badgeId, badgeFileSchema.parse(loadFile()), year);
  editionCache.set(cacheKey, edition);
  return edition;
}

/** Returns the bundled edition in effect in `year`, or the earliest one for a year before it. */
export function getEditionYear(year: number): EditionYear {
  return EDITION_YEARS.filter((candidate) => candidate <= year).at(-1) ?? EDITION_YEARS[0];
}

/**
 * Returns the edition that another system calls `versionYear`, such as the 2026 edition for
 * Camping 2024. Returns undefined when that version is not bundled.
 */
export function findEditionByVersion(
  badgeId: string,
  versionYear: number,
): BadgeEdition | undefined {
  if (!hasBadgeRequirements(badgeId)) return undefined;
  const edition = getBadgeEdition(badgeId, getEditionYear(versionYear));
  return edition.effectiveYear <= versionYear && versionYear <= edition.year ? edition : undefined;
}

/** Accepts `9b(4)`, `9b[4]`, `9.b.4` and `5a Opt A`. */
export function findRequirementByNumber(
  edition: BadgeEdition,
  typedNumber: string,
): BadgeRequirement | undefined {
  const requirements = [...edition.requirementById.values()];
  return listCandidatePaths(typedNumber).flatMap((path) =>
    requirements.filter((requirement) => requirement.path === path),
  )[0];
}

/** Returns the parents of the requirement with `requirementId`, outermost first. */
export function listAncestors(edition: BadgeEdition, requirementId: string): BadgeRequirement[] {
  const path = edition.requirementById.get(requirementId)?.path ?? '';
  return flattenTree(edition.requirements, (node) => path.startsWith(`${node.path}.`));
}
