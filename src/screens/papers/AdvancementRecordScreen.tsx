import { ScoutReportScreen } from '@/components/reports/ScoutReportScreen';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildAdvancementRecord } from '@/reports/builders/advancementRecord';

export function AdvancementRecordScreen({ route }: RouteProps<'AdvancementRecord'>) {
  return (
    <ScoutReportScreen
      title={t('papers.record.title')}
      scoutId={route.params.scoutId}
      buildReport={buildAdvancementRecord}
    />
  );
}
