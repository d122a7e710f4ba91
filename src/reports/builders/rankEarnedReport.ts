import { findPreviousRank } from '@/catalogue';
import type { RankAward } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import { measureDuration } from '@/domain/dates';
import { findPreviousRankDate } from '@/domain/eligibility/tenure';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { formatRankDate } from '@/formatting/advancement';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';
import type { Report } from '../report';
import { buildIndividualReport } from './individualReport';

/** Returns a text such as "Jan 9, 2027 · 7 months after Tenderfoot". */
export function formatAwardTiming(records: ScoutRecords, award: RankAward): string {
  const previousRank = findPreviousRank(award.rank.code);
  const previousDate = findPreviousRankDate(records, award.rank.code);
  if (!previousRank || !previousDate || award.dateStatus === 'unknown')
    return formatRankDate(award);
  const { monthCount } = measureDuration(previousDate, award.awardedOn);
  return joinDetails(
    formatRankDate(award),
    monthCount > 0 &&
      t('scoutDetail.rankEarned.monthsAfter', { count: monthCount, rank: previousRank.title }),
  );
}

/** Announces `award` to the scout's family, followed by what is left to do for the next rank. */
export function buildRankEarnedReport(
  records: ScoutRecords,
  award: RankAward,
  context: RuleContext,
): Report {
  const individualReport = buildIndividualReport(records, context);
  const title = t('scoutDetail.completion.rankEarned', {
    name: getFullName(records.scout),
    rank: award.rank.title,
  });
  return {
    ...individualReport,
    title,
    subtitle: formatAwardTiming(records, award),
    subject: title,
    sections: individualReport.sections.slice(0, 1),
  };
}
