import { ScoutReportScreen } from '@/components/reports/ScoutReportScreen';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildIndividualReport } from '@/reports/builders/individualReport';

export function IndividualReportScreen({ route }: RouteProps<'IndividualReport'>) {
  return (
    <ScoutReportScreen
      title={t('reports.individual.title')}
      scoutId={route.params.scoutId}
      buildReport={buildIndividualReport}
      hasRankTrack
    />
  );
}
