import type { ScoutRecords } from '@/domain/records/troop';
import { formatRankAndPatrol } from '@/formatting/scouts';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

/** For lists that mix active and archived scouts. */
export function formatScoutDetail(records: ScoutRecords): string {
  return joinDetails(
    formatRankAndPatrol(records),
    records.scout.archivedOn && t('sharing.send.archived'),
  );
}
