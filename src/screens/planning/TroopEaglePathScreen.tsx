import { useMemo } from 'react';
import { ReportActions } from '@/components/ReportActions';
import { ReportList } from '@/components/ReportList';
import { Screen } from '@/components/Screen';
import { useToday } from '@/context/contexts';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';
import { buildTroopEagleReport } from '@/reports/troopEagleReport';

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
