import Archive from 'lucide-react-native/icons/archive';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { RosterList } from '@/components/scouts/RosterList';
import { ScoutRow } from '@/components/scouts/ScoutRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { getArchivedRoster } from '@/domain/scouts/roster';
import { useCreateScoutLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';

export function ArchivedScoutsScreen() {
  const roster = getArchivedRoster(useTroop());
  const createScoutLink = useCreateScoutLink();
  return (
    <Screen title={t('scouts.archive.title')}>
      {roster.length > 0 ? (
        <RosterList
          roster={roster}
          renderRow={(records) => <ScoutRow records={records} createLink={createScoutLink} />}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            icon={Archive}
            title={t('scouts.archive.emptyTitle')}
            message={t('scouts.archive.emptyMessage')}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
