import DatabaseBackup from 'lucide-react-native/icons/database-backup';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Sheet } from '@/components/overlays/Sheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { useServices, useTroopStore } from '@/context/contexts';
import { formatInstantDate } from '@/formatting/dates';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { useSettings } from '@/hooks/useTroop';
import { t } from '@/i18n';
import type { Tone } from '@/theme';
import { useSnapshotExport } from './useSnapshotExport';

export function BackupRow({ title, iconTone }: { title?: string; iconTone?: Tone }) {
  const { playConfirmHaptic } = useServices();
  const { commitPlan } = useTroopStore().getState();
  const { lastBackupAt } = useSettings();
  const { saveSnapshotFile, shareSnapshotFile } = useSnapshotExport();
  const { showToast } = useFeedback();
  const { runAction, isBusy } = useAsyncAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function saveBackup() {
    setIsSheetOpen(false);
    const isSaved = await saveSnapshotFile({ type: 'backup' });
    if (!isSaved) return;
    await commitPlan((_troop, { now }) => ({ changes: {}, settings: { lastBackupAt: now } }));
    playConfirmHaptic();
    showToast({ message: t('sharing.backup.saved') });
  }

  /** The share sheet does not report a cancel, so `lastBackupAt` is left unchanged. */
  async function shareBackup() {
    setIsSheetOpen(false);
    await shareSnapshotFile({ type: 'backup' });
  }

  return (
    <>
      <MenuRow
        icon={DatabaseBackup}
        iconTone={iconTone}
        title={title ?? t('sharing.backup.title')}
        detail={
          lastBackupAt
            ? t('sharing.backup.last', { date: formatInstantDate(lastBackupAt) })
            : t('sharing.backup.never')
        }
        isBusy={isBusy}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet
          title={t('sharing.backup.sheetTitle')}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <>
              <Button
                variant="primary"
                icon={FolderDown}
                label={t('sharing.backup.save')}
                onPress={() => runAction(saveBackup)}
              />
              <Button
                icon={Share}
                label={t('sharing.backup.share')}
                onPress={() => runAction(shareBackup)}
              />
            </>
          }
        >
          <AppText tone="secondary">{t('sharing.backup.advice')}</AppText>
          <AppText variant="caption" tone="secondary">
            {t('sharing.backup.shareNote')}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
