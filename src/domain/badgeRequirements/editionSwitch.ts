import { getBadgeEdition, type BadgeRequirement, type EditionYear } from '@/catalogue';
import type { BadgeAttempt } from './attempts';

/** The completed requirements of an attempt's edition, split by whether another edition has them. */
export interface EditionSwitch {
  sharedRequirements: readonly BadgeRequirement[];
  /** Their completions stay stored, and count again after a switch back. */
  unsharedRequirements: readonly BadgeRequirement[];
}

export function previewEditionSwitch(
  { badge, editionYear, completionByRequirementId }: BadgeAttempt,
  targetYear: EditionYear,
): EditionSwitch {
  const targetById = getBadgeEdition(badge.id, targetYear).requirementById;
  const completed = [...getBadgeEdition(badge.id, editionYear).requirementById.values()].filter(
    ({ id }) => completionByRequirementId.has(id),
  );
  return {
    sharedRequirements: completed.filter(({ id }) => targetById.has(id)),
    unsharedRequirements: completed.filter(({ id }) => !targetById.has(id)),
  };
}
