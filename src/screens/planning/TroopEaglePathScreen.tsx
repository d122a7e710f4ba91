import { useMemo } from 'react';
import { Screen } from '@/components/layout/Screen';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportList } from '@/components/reports/ReportList';
import { useToday } from '@/context/contexts';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';
import { buildTroopEagleReport } from '@/reports/builders/troopEagleReport';

export function TroopEaglePathScreen() {
  const navigation = useTabNavigation();
  const roster = useActiveRoster();
  const today = useToday();
  const report = useMemo(() => buildTroopEagleReport(roster, today), [roster, today]);
  return (
    <Screen title={report.title} actions={<ReportActions buildReport={() => report} />}>
      <ReportList
        report={report}
        onSelectScout={(scoutId) => navigation.navigate('EaglePath', { scoutId })}
      />
    </Screen>
  );
}
