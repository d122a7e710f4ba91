import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { RosterList } from '@/components/scouts/RosterList';
import { ScoutRow } from '@/components/scouts/ScoutRow';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useActiveRoster } from '@/hooks/useTroop';

export function ReportScoutListScreen() {
  const { t } = useTranslation();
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
