import { useCallback } from 'react';
import { Screen } from '@/components/layout/Screen';
import { RosterList } from '@/components/scouts/RosterList';
import { ScoutRow } from '@/components/scouts/ScoutRow';
import { useCreateLink } from '@/hooks/useLinks';
import { useActiveRoster } from '@/hooks/useTroop';
import { t } from '@/i18n';

export function ReportScoutListScreen() {
  const createLink = useCreateLink();
  const roster = useActiveRoster();
  const createReportLink = useCallback(
    (scoutId: string) => createLink('IndividualReport', { scoutId }),
    [createLink],
  );
  return (
    <Screen title={t('reports.individual.chooseScout')}>
      <RosterList
        roster={roster}
        renderRow={(records) => <ScoutRow records={records} createLink={createReportLink} />}
      />
    </Screen>
  );
}
