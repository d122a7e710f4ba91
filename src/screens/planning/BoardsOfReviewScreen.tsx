import { useMemo } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { useRuleContext } from '@/hooks/useRuleContext';
import { useActiveRoster } from '@/hooks/useTroop';
import { buildBoardReport } from '@/reports/builders/boardReport';
import { BoardRecordsButton } from './BoardRecordsButton';

export function BoardsOfReviewScreen() {
  const roster = useActiveRoster();
  const ruleContext = useRuleContext();
  const report = useMemo(() => buildBoardReport(roster, ruleContext), [roster, ruleContext]);
  return (
    <Screen title={report.title} actions={<ReportActions buildReport={() => report} />}>
      <ReportList report={report} header={<BoardRecordsButton roster={roster} />} />
    </Screen>
  );
}
