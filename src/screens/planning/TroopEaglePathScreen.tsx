import { useMemo } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { useToday } from '@/context/contexts';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { buildTroopEagleReport } from '@/reports/builders/troopEagleReport';

export function TroopEaglePathScreen() {
  const createLink = useCreateLink();
  const roster = useActiveRoster();
  const today = useToday();
  const report = useMemo(() => buildTroopEagleReport(roster, today), [roster, today]);
  return (
    <Screen title={report.title} actions={<ReportActions buildReport={() => report} />}>
      <ReportList report={report} createLink={(scoutId) => createLink('EaglePath', { scoutId })} />
    </Screen>
  );
}
