import {
  findRequirementByNumber,
  getBadgeEdition,
  type BadgeEdition,
  type BadgeRequirement,
} from '@/catalogue';
import {
  getAttemptByBadgeId,
  getDefaultEditionYear,
  type BadgeAttempt,
} from '@/domain/badgeRequirements/attempts';
import { planRequirementCompletion } from '@/domain/badgeRequirements/requirementChanges';
import type { ScoutRecords } from '@/domain/records/troop';
import { applyPlan, NOW, TODAY } from './builders';

export const CAMP_DATE = '2026-07-08';

export function getBadgeRequirement(edition: BadgeEdition, number: string): BadgeRequirement {
  const requirement = findRequirementByNumber(edition, number);
  if (!requirement)
    throw new Error(`${edition.badgeId} ${edition.year} has no number "${number}".`);
  return requirement;
}

export function getAttempt(records: ScoutRecords, badgeId: string): BadgeAttempt {
  const attempt = getAttemptByBadgeId(records).get(badgeId);
  if (!attempt) throw new Error(`records has no attempt with badgeId "${badgeId}".`);
  return attempt;
}

/** Completes the space-separated `numbers` in the scout's edition, or else in the one of `date`. */
export function addBadgeRequirements(
  records: ScoutRecords,
  badgeId: string,
  numbers: string,
  date = TODAY,
  now = NOW,
): ScoutRecords {
  const year =
    getAttemptByBadgeId(records).get(badgeId)?.editionYear ?? getDefaultEditionYear(date);
  const edition = getBadgeEdition(badgeId, year);
  return numbers.split(' ').reduce((result, number) => {
    const requirement = getBadgeRequirement(edition, number);
    return applyPlan(result, planRequirementCompletion(result, edition, requirement, date, now));
  }, records);
}
