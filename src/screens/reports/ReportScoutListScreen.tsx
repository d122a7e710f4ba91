import { useCallback } from 'react';
import { Screen } from '@/components/layout/Screen';
import { RosterList } from '@/components/scouts/RosterList';
import { ScoutRow } from '@/components/scouts/ScoutRow';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';

export function ReportScoutListScreen() {
  const navigation = useTabNavigation();
  const roster = useActiveRoster();
  const openReport = useCallback(
    (scoutId: string) => navigation.navigate('IndividualReport', { scoutId }),
    [navigation],
  );
  return (
    <Screen title={t('reports.individual.chooseScout')}>
      <RosterList
        roster={roster}
        renderRow={(records) => <ScoutRow records={records} onPress={openReport} />}
      />
    </Screen>
  );
}
