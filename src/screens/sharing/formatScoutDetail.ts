import type { ScoutRecords } from '@/domain/records/troop';
import { t } from '@/i18n';
import { formatRankAndPatrol, joinDetails } from '@/i18n/formatters';

/** For lists that mix active and archived scouts. */
export function formatScoutDetail(records: ScoutRecords): string {
  return joinDetails(
    formatRankAndPatrol(records),
    records.scout.archivedOn && t('sharing.send.archived'),
  );
}
