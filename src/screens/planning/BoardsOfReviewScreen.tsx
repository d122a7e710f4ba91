import { useMemo } from 'react';
import { ReportActions } from '@/components/ReportActions';
import { ReportList } from '@/components/ReportList';
import { Screen } from '@/components/Screen';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useActiveRoster } from '@/hooks/useTroop';
import { buildBoardReport } from '@/reports/boardReport';

export function BoardsOfReviewScreen() {
  const roster = useActiveRoster();
  const ruleContext = useRuleContext();
  const report = useMemo(() => buildBoardReport(roster, ruleContext), [roster, ruleContext]);
  return (
    <Screen title={report.title} actions={<ReportActions buildReport={() => report} />}>
      <ReportList report={report} />
    </Screen>
  );
}
