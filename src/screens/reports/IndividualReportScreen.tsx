import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MissingScoutScreen } from '@/components/MissingScoutScreen';
import { RankTrack } from '@/components/RankTrack';
import { ReportActions } from '@/components/ReportActions';
import { ReportList } from '@/components/ReportList';
import { Screen } from '@/components/Screen';
import { TitleBanner } from '@/components/TitleBanner';
import { getRankProgress } from '@/domain/advancement/rankProgress';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useScoutRecords } from '@/hooks/useTroop';
import { buildIndividualReport } from '@/reports/individualReport';

export function IndividualReportScreen({ route }: StaticScreenProps<{ scoutId: string }>) {
  const { t } = useTranslation();
  const ruleContext = useRuleContext();
  const records = useScoutRecords(route.params.scoutId);
  if (!records) return <MissingScoutScreen title={t('reports.individual.title')} />;
  const report = buildIndividualReport(records, ruleContext);
  return (
    <Screen
      title={t('reports.individual.title')}
      actions={<ReportActions buildReport={() => report} />}
    >
      <ReportList
        report={report}
        header={
          <TitleBanner title={report.title} subtitle={report.subtitle}>
            <RankTrack progress={getRankProgress(records)} />
          </TitleBanner>
        }
      />
    </Screen>
  );
}
