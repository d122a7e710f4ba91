import type { Rank } from '@/catalogue';
import type { CalendarDate } from '@/domain/dates';
import { previewBackfill } from '@/domain/eligibility/completionWarnings';
import type { ScoutRecords } from '@/domain/records/troop';
import { formatDate } from '@/formatting/dates';
import { formatWarnings } from '@/formatting/recordIssues';
import { t } from '@/i18n';
import { Callout } from '../ui/Callout';

interface BackfillWarningsProps {
  records: ScoutRecords;
  rank: Rank;
  date: CalendarDate;
}

/** Shows what the user should check before `rank` is backfilled on `date`. */
export function BackfillWarnings({ records, rank, date }: BackfillWarningsProps) {
  const { rankDate, issues } = previewBackfill(records, rank.code, date);
  return (
    <>
      {rankDate !== null && rankDate !== date && (
        <Callout
          tone="warning"
          title={t('scoutDetail.backfill.laterTitle', {
            rank: rank.title,
            date: formatDate(rankDate),
          })}
          message={t('scoutDetail.backfill.laterMessage')}
        />
      )}
      {issues.length > 0 && (
        <Callout
          tone="warning"
          title={t('eligibility.warnings.title')}
          message={formatWarnings(issues)}
        />
      )}
    </>
  );
}
