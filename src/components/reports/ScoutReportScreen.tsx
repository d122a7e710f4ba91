import { getRankProgress } from '@/domain/advancement/rankProgress';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import type { ScoutRecords } from '@/domain/records/troop';
import { getFullName } from '@/domain/scouts/names';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useScoutRecords } from '@/hooks/useTroop';
import type { Report } from '@/reports/report';
import { Screen } from '../layout/Screen';
import { TitleBanner } from '../layout/TitleBanner';
import { MissingScoutScreen } from '../scouts/MissingScoutScreen';
import { RankTrack } from '../scouts/RankTrack';
import { ReportActions } from './ReportActions';
import { ReportList } from './ReportList';

const MIN_BANNER_HEIGHT = 90;

interface ScoutReportScreenProps {
  title: string;
  scoutId: string;
  buildReport: (records: ScoutRecords, ruleContext: RuleContext) => Report;
  hasRankTrack?: boolean;
}

/** Shows a report about one scout, with Print and Email. */
export function ScoutReportScreen({
  title,
  scoutId,
  buildReport,
  hasRankTrack = false,
}: ScoutReportScreenProps) {
  const navigation = useTabNavigation();
  const ruleContext = useRuleContext();
  const records = useScoutRecords(scoutId);
  if (!records) return <MissingScoutScreen title={title} />;
  const name = getFullName(records.scout);
  const report = buildReport(records, ruleContext);
  return (
    <Screen title={title} subtitle={name} actions={<ReportActions buildReport={() => report} />}>
      <ReportList
        report={report}
        minHeaderHeight={MIN_BANNER_HEIGHT}
        header={
          <TitleBanner title={name} subtitle={report.subtitle}>
            {hasRankTrack && <RankTrack progress={getRankProgress(records)} />}
          </TitleBanner>
        }
        createLink={() => () => navigation.navigate('ScoutDetail', { scoutId }, { pop: true })}
      />
    </Screen>
  );
}
