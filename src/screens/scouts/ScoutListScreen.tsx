import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Panel } from '@/components/Panel';
import { RosterList } from '@/components/RosterList';
import { Screen } from '@/components/Screen';
import { getActiveRoster, getArchivedRoster } from '@/domain/scouts/roster';
import { useOpenScout, useTabNavigation } from '@/hooks/useTabNavigation';
import { useTroop } from '@/hooks/useTroop';
import { SwipeableScoutRow } from './SwipeableScoutRow';
import { useDeleteScout } from './useDeleteScout';

export function ScoutListScreen() {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  const troop = useTroop();
  const openScout = useOpenScout();
  const deleteScout = useDeleteScout();
  const archivedCount = getArchivedRoster(troop).length;
  return (
    <Screen
      title={t('scouts.title')}
      isTabRoot
      actions={
        <IconButton
          label={t('scouts.add')}
          icon={Plus}
          isTinted
          onPress={() => navigation.navigate('ScoutForm')}
        />
      }
    >
      <RosterList
        roster={getActiveRoster(troop)}
        renderRow={(records) => (
          <SwipeableScoutRow records={records} onPress={openScout} onDelete={deleteScout} />
        )}
        footer={
          archivedCount > 0 && (
            <Panel>
              <MenuRow
                icon={Archive}
                title={t('scouts.archive.title')}
                detail={t('common.scoutCount', { count: archivedCount })}
                onPress={() => navigation.navigate('ArchivedScouts')}
              />
            </Panel>
          )
        }
      />
    </Screen>
  );
}
