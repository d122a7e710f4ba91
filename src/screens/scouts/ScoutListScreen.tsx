import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { Screen } from '@/components/layout/Screen';
import { RosterList } from '@/components/scouts/RosterList';
import { IconButton } from '@/components/ui/IconButton';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { getActiveRoster, getArchivedRoster } from '@/domain/scouts/roster';
import { useCreateLink, useCreateScoutLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { RosterActions } from './RosterActions';
import { SwipeableScoutRow } from './SwipeableScoutRow';
import { useDeleteScout } from './useDeleteScout';

export function ScoutListScreen() {
  const createLink = useCreateLink();
  const troop = useTroop();
  const createScoutLink = useCreateScoutLink();
  const deleteScout = useDeleteScout();
  const roster = getActiveRoster(troop);
  const archivedCount = getArchivedRoster(troop).length;
  return (
    <Screen
      title={t('scouts.title')}
      isTabRoot
      actions={
        <>
          {roster.length > 0 && <RosterActions />}
          <IconButton
            label={t('scouts.add')}
            icon={Plus}
            isTinted
            onPress={createLink('ScoutForm')}
          />
        </>
      }
    >
      <RosterList
        roster={roster}
        renderRow={(records) => (
          <SwipeableScoutRow
            records={records}
            createLink={createScoutLink}
            onDelete={deleteScout}
          />
        )}
        footer={
          archivedCount > 0 && (
            <Panel>
              <MenuRow
                icon={Archive}
                title={t('scouts.archive.title')}
                detail={t('common.scoutCount', { count: archivedCount })}
                onPress={createLink('ArchivedScouts')}
              />
            </Panel>
          )
        }
      />
    </Screen>
  );
}
