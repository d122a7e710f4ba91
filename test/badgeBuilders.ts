import { findRequirementByNumber, type BadgeEdition, type BadgeRequirement } from '@/catalogue';

export function getBadgeRequirement(edition: BadgeEdition, number: string): BadgeRequirement {
  const requirement = findRequirementByNumber(edition, number);
  if (!requirement)
    throw new Error(`${edition.badgeId} ${edition.year} has no number "${number}".`);
  return requirement;
}
