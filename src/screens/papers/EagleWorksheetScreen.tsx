import { Screen } from '@/components/layout/Screen';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { useToday } from '@/context/contexts';
import { getFullName } from '@/domain/scouts/names';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildEagleWorksheet } from '@/reports/builders/eagleWorksheet';
import { SIZES } from '@/theme';

export function EagleWorksheetScreen({ route }: RouteProps<'EagleWorksheet'>) {
  const navigation = useTabNavigation();
  const today = useToday();
  const records = useScoutRecords(route.params.scoutId);
  const title = t('papers.worksheet.title');
  if (!records) return <MissingScoutScreen title={title} />;
  const name = getFullName(records.scout);
  const report = buildEagleWorksheet(records, today);
  return (
    <Screen title={title} subtitle={name} actions={<ReportActions buildReport={() => report} />}>
      <ReportList
        minHeaderHeight={SIZES.row}
        report={report}
        header={<TitleBanner title={name} subtitle={report.subtitle} />}
        onSelectScout={(scoutId) => navigation.navigate('ScoutDetail', { scoutId }, { pop: true })}
      />
    </Screen>
  );
}
