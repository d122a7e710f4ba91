import Archive from 'lucide-react-native/icons/archive';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/EmptyState';
import { RosterList } from '@/components/RosterList';
import { ScoutRow } from '@/components/ScoutRow';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { getArchivedRoster } from '@/domain/scouts/roster';
import { useOpenScout } from '@/hooks/useTabNavigation';
import { useTroop } from '@/hooks/useTroop';

export function ArchivedScoutsScreen() {
  const { t } = useTranslation();
  const roster = getArchivedRoster(useTroop());
  const openScout = useOpenScout();
  return (
    <Screen title={t('scouts.archive.title')}>
      {roster.length > 0 ? (
        <RosterList
          roster={roster}
          renderRow={(records) => <ScoutRow records={records} onPress={openScout} />}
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
