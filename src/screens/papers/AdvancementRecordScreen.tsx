import { Screen } from '@/components/layout/Screen';
import { TitleBanner } from '@/components/layout/TitleBanner';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { MissingScoutScreen } from '@/components/scouts/MissingScoutScreen';
import { getFullName } from '@/domain/scouts/names';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useScoutRecords } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { RouteProps } from '@/navigation/routes';
import { buildAdvancementRecord } from '@/reports/builders/advancementRecord';
import { SIZES } from '@/theme';

export function AdvancementRecordScreen({ route }: RouteProps<'AdvancementRecord'>) {
  const ruleContext = useRuleContext();
  const records = useScoutRecords(route.params.scoutId);
  const title = t('papers.record.title');
  if (!records) return <MissingScoutScreen title={title} />;
  const name = getFullName(records.scout);
  const report = buildAdvancementRecord(records, ruleContext);
  return (
    <Screen title={title} subtitle={name} actions={<ReportActions buildReport={() => report} />}>
      <ReportList
        minHeaderHeight={SIZES.row}
        report={report}
        header={<TitleBanner title={name} subtitle={report.subtitle} />}
      />
    </Screen>
  );
}
