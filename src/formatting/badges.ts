import {
  EDITION_YEARS,
  getBadgeEdition,
  hasBadgeRequirements,
  type BadgeRequirement,
} from '@/catalogue';
import { getAttemptProgress, type BadgeAttempt } from '@/domain/badgeRequirements/attempts';
import {
  listRemainingNumbers,
  type EditionProgress,
} from '@/domain/badgeRequirements/requirementProgress';
import { t } from '@/i18n';
import { formatBadgeStartDetail } from './activities';
import { formatDate } from './dates';
import { formatList, joinDetails } from './text';

const MAX_LISTED_NUMBER_COUNT = 8;

export function formatEditionName(year: number): string {
  return t('badges.edition.name', { year });
}

/** Returns "7 of 10 done". */
export function formatMetCount({ metCount, requiredCount }: EditionProgress): string {
  return t('badges.status.done', { metCount, requiredCount });
}

export function formatStartDate({ startedOn }: BadgeAttempt): string {
  return startedOn
    ? t('activities.badgeStart.started', { date: formatDate(startedOn) })
    : t('activities.badgeStart.unknownDate');
}

/** Returns the start date, counselor and notes. */
export function formatAttemptDetail(attempt: BadgeAttempt): string {
  return joinDetails(
    formatStartDate(attempt),
    attempt.start && formatBadgeStartDetail(attempt.start),
  );
}

/** Says in one line what is left, such as "Needs 3–7, 8d and 10". */
export function formatAttemptStatus(attempt: BadgeAttempt): string {
  const progress = getAttemptProgress(attempt);
  if (!progress) return t('badges.partial');
  if (progress.isMet) return t('badges.status.ready');
  if (progress.fraction === 0)
    return t('badges.status.needsAll', { count: progress.requiredCount });
  const numbers = formatList(listRemainingNumbers(progress), MAX_LISTED_NUMBER_COUNT);
  return t('badges.status.needs', { numbers });
}

/** Returns "Any 2 of these", or undefined when `requirement` is not a choice. */
export function formatChoice({ choiceCount }: BadgeRequirement): string | undefined {
  return choiceCount === null ? undefined : t('badges.requirements.choice', { count: choiceCount });
}

/**
 * Returns the number of a stored completion, which names no edition. A renumbered entry has both
 * numbers: "5b (4c in 2026)". An id from a newer catalogue is returned unchanged.
 */
export function formatCompletionNumber(badgeId: string, requirementId: string): string {
  if (!hasBadgeRequirements(badgeId)) return requirementId;
  const entries = EDITION_YEARS.flatMap((year) => {
    const number = getBadgeEdition(badgeId, year).requirementById.get(requirementId)?.number;
    return number ? { year, number } : [];
  });
  const [earliest] = entries;
  const number = entries.at(-1)?.number ?? requirementId;
  if (!earliest || earliest.number === number) return number;
  return t('badges.requirements.renumbered', {
    number,
    earlierNumber: earliest.number,
    year: earliest.year,
  });
}
