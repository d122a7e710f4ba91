import { Screen } from '@/components/layout/Screen';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { RankTrack } from '@/components/scouts/RankTrack';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { getFullName } from '@/domain/scouts/names';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildIndividualReport } from '@/reports/builders/individualReport';

export function IndividualReportScreen({ route }: RouteProps<'IndividualReport'>) {
  const ruleContext = useRuleContext();
  const records = useScoutRecords(route.params.scoutId);
  if (!records) return <MissingScoutScreen title={t('reports.individual.title')} />;
  const report = buildIndividualReport(records, ruleContext);
  return (
    <Screen
      title={t('reports.individual.title')}
      subtitle={getFullName(records.scout)}
      actions={<ReportActions buildReport={() => report} />}
    >
      <ReportList
        report={report}
        minHeaderHeight={100}
        header={
          <TitleBanner title={report.title} subtitle={report.subtitle}>
            <RankTrack progress={getRankProgress(records)} />
          </TitleBanner>
        }
      />
    </Screen>
  );
}
