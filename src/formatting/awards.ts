import type { Award } from '@/domain/awards/awards';
import { findOutdatedReportDate } from '@/domain/awards/awardSteps';
import { getScoutPendingAwards } from '@/domain/awards/pendingAwards';
import { getFullName } from '@/domain/scouts/names';
import type { Roster } from '@/domain/scouts/roster';
import { t } from '@/i18n';
import { formatDate } from './dates';
import { formatAwardName } from './records';

/** Returns the name of what is bought and presented: a Palm is named by its color. */
export function formatInsigniaName(award: Award): string {
  return award.palmColor ? t(`planning.eagle.palms.${award.palmColor}`) : formatAwardName(award);
}

export function formatAwardDate({ earnedOn }: Award): string {
  return earnedOn ? formatDate(earnedOn) : t('eligibility.dateUnknown');
}

export function formatRecipientName({ records }: Award): string {
  return getFullName(records.scout);
}

export function formatOutdatedReport(award: Award): string | null {
  const reportedDate = findOutdatedReportDate(award);
  return reportedDate && t('awards.report.outdatedDate', { date: formatDate(reportedDate) });
}

/** Returns `hint`, followed by the number of awards that `scouts` are still owed, if there are any. */
export function formatArchiveHint(hint: string, scouts: Roster): string {
  const count = scouts.flatMap((records) => getScoutPendingAwards(records).presentation).length;
  return count > 0 ? `${hint} ${t('awards.unpresented', { count })}` : hint;
}
