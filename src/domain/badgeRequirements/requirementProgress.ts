import { flattenTree, type BadgeEdition, type BadgeRequirement } from '@/catalogue';

export type CompletedIds = Pick<ReadonlySet<string>, 'has'>;

export interface RequirementProgress {
  requirement: BadgeRequirement;
  /** True when it has a completion of its own, or `requiredCount` of its children are met. */
  isMet: boolean;
  /** The met children, at most `requiredCount`. */
  metCount: number;
  /** 0 for a requirement without children. */
  requiredCount: number;
  /** From 0 to 1. A partly met child counts in part. */
  fraction: number;
  children: readonly RequirementProgress[];
}

/** The progress of a whole badge: its children are the top-level requirements. */
export interface EditionProgress extends Omit<RequirementProgress, 'requirement'> {
  edition: BadgeEdition;
}

function evaluateGroup(
  requirements: readonly BadgeRequirement[],
  choiceCount: number | null,
  completedIds: CompletedIds,
): Omit<RequirementProgress, 'requirement'> {
  const children = requirements.map((requirement) => ({
    requirement,
    ...evaluateGroup(requirement.children, requirement.choiceCount, completedIds),
    ...(completedIds.has(requirement.id) && { isMet: true, fraction: 1 }),
  }));
  const requiredCount = choiceCount ?? children.length;
  const metCount = Math.min(requiredCount, children.filter(({ isMet }) => isMet).length);
  const fractionSum = children
    .map(({ fraction }) => fraction)
    .sort((first, second) => second - first)
    .slice(0, requiredCount)
    .reduce((sum, fraction) => sum + fraction, 0);
  return {
    isMet: requiredCount > 0 && metCount === requiredCount,
    metCount,
    requiredCount,
    fraction: fractionSum / Math.max(1, requiredCount),
    children,
  };
}

export function computeEditionProgress(
  edition: BadgeEdition,
  completedIds: CompletedIds,
): EditionProgress {
  return { edition, ...evaluateGroup(edition.requirements, null, completedIds) };
}

export function getMetIds({ children }: EditionProgress): ReadonlySet<string> {
  const metNodes = flattenTree(children).filter(({ isMet }) => isMet);
  return new Set(metNodes.map(({ requirement }) => requirement.id));
}

/** Returns every requirement that still counts, each parent before its children. */
export function listUnmetRequirements({ children }: EditionProgress): RequirementProgress[] {
  return flattenTree(children, ({ isMet }) => !isMet);
}

/**
 * Returns what is left as an outline, each parent before its children. A parent without progress
 * stands for its children, and a choice lists only the options that are begun.
 */
export function listRemainingRequirements(
  parent: EditionProgress | RequirementProgress,
): RequirementProgress[] {
  const isChoice = parent.requiredCount < parent.children.length;
  return parent.children
    .filter(({ isMet, fraction }) => !isMet && (!isChoice || fraction > 0))
    .flatMap((child) => [child, ...(child.fraction > 0 ? listRemainingRequirements(child) : [])]);
}

const MIN_RANGE_LENGTH = 3;

function collapseToRange(numbers: readonly string[]): readonly string[] {
  return numbers.length < MIN_RANGE_LENGTH ? numbers : [[numbers[0], numbers.at(-1)].join('–')];
}

/** Returns the fewest numbers and ranges that name what is left, such as 3–7, 8d and 10. */
export function listRemainingNumbers(parent: EditionProgress | RequirementProgress): string[] {
  const numbers: string[] = [];
  let consecutiveNumbers: string[] = [];
  for (const child of parent.children) {
    const { isMet, fraction, requirement } = child;
    if (!isMet && (fraction === 0 || requirement.choiceCount !== null)) {
      consecutiveNumbers.push(requirement.number);
      continue;
    }
    numbers.push(...collapseToRange(consecutiveNumbers));
    consecutiveNumbers = [];
    if (!isMet) numbers.push(...listRemainingNumbers(child));
  }
  return [...numbers, ...collapseToRange(consecutiveNumbers)];
}

/**
 * Returns the requirements that get a completion when `requirement` is completed whole. A parent
 * that needs every child is stored as those children, so that each carries over to another edition
 * by itself. A choice is stored as itself, because the chosen options are unknown.
 */
export function listCompletionTargets(requirement: BadgeRequirement): BadgeRequirement[] {
  return requirement.children.length > 0 && requirement.choiceCount === null
    ? requirement.children.flatMap(listCompletionTargets)
    : [requirement];
}
