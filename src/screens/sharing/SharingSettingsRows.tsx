import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { useTroopStore } from '@/context/contexts';
import { formatInstantDate } from '@/formatting/dates';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { useSettings } from '@/hooks/useTroop';
import { DuplicateScoutsRow } from './DuplicateScoutsRow';
import { useSnapshotExport } from './useSnapshotExport';

export function SharingSettingsRows() {
  const { t } = useTranslation();
  const navigation = useTabNavigation();
  return (
    <>
      <MenuRow
        icon={ArrowLeftRight}
        title={t('sharing.title')}
        detail={t('sharing.description')}
        onPress={() => navigation.navigate('ShareData', { initialTab: 'send' })}
      />
      <DuplicateScoutsRow />
      <BackupRow />
    </>
  );
}

function BackupRow() {
  const { t } = useTranslation();
  const { commitPlan } = useTroopStore().getState();
  const { lastBackupAt } = useSettings();
  const { shareSnapshotFile } = useSnapshotExport();
  const { runAction, isBusy } = useAsyncAction();

  async function createBackup() {
    await shareSnapshotFile({ type: 'backup' });
    await commitPlan((_troop, { now }) => ({ changes: {}, settings: { lastBackupAt: now } }));
  }

  return (
    <MenuRow
      icon={DatabaseBackup}
      title={t('sharing.backup.title')}
      detail={
        lastBackupAt
          ? t('sharing.backup.last', { date: formatInstantDate(lastBackupAt) })
          : t('sharing.backup.never')
      }
      isBusy={isBusy}
      onPress={() => runAction(createBackup)}
    />
  );
}
