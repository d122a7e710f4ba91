import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { MenuRow } from '@/components/ui/MenuRow';
import { getFullRoster } from '@/domain/scouts/roster';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { BackupRow } from './BackupRow';

export function SharingSettingsRows() {
  const navigation = useTabNavigation();
  const hasScouts = getFullRoster(useTroop()).length > 0;
  return (
    <>
      <MenuRow
        icon={ArrowLeftRight}
        title={t('sharing.title')}
        detail={t('sharing.description')}
        onPress={() => navigation.navigate('ShareData', { initialTab: 'send' })}
      />
      {hasScouts && <BackupRow />}
      <MenuRow
        icon={ArchiveRestore}
        title={t('sharing.restore.title')}
        detail={t('sharing.restore.description')}
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </>
  );
}
