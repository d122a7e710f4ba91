import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { MenuRow } from '@/components/ui/MenuRow';
import { getFullRoster } from '@/domain/scouts/roster';
import { useCreateLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { BackupRow } from './BackupRow';

export function SharingSettingsRows() {
  const createLink = useCreateLink();
  const hasScouts = getFullRoster(useTroop()).length > 0;
  return (
    <>
      <MenuRow
        icon={ArrowLeftRight}
        title={t('sharing.title')}
        detail={t('sharing.description')}
        onPress={createLink('ShareData', { initialTab: 'send' })}
      />
      {hasScouts && <BackupRow />}
      <MenuRow
        icon={ArchiveRestore}
        title={t('sharing.restore.title')}
        detail={t('sharing.restore.description')}
        onPress={createLink('RestoreBackup')}
      />
    </>
  );
}
