import { ScoutReportScreen } from '@/components/reports/ScoutReportScreen';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildEagleWorksheet } from '@/reports/builders/eagleWorksheet';

export function EagleWorksheetScreen({ route }: RouteProps<'EagleWorksheet'>) {
  return (
    <ScoutReportScreen
      title={t('papers.worksheet.title')}
      scoutId={route.params.scoutId}
      buildReport={(records, { today }) => buildEagleWorksheet(records, today)}
    />
  );
}
