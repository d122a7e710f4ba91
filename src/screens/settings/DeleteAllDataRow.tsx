import Trash from 'lucide-react-native/icons/trash';
import { MenuRow } from '@/components/ui/MenuRow';
import { useServices, useTroopStore } from '@/context/contexts';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { useFeedback } from '@/hooks/ui/useFeedback';
import { t } from '@/i18n';

export function DeleteAllDataRow() {
  const { files, shareClient, playConfirmHaptic } = useServices();
  const troopStore = useTroopStore();
  const { showDialog, showToast } = useFeedback();
  const { runAction } = useAsyncAction();

  async function deleteAllData() {
    const isConfirmed = await showDialog({
      title: t('settings.deleteAll.title'),
      message: t('settings.deleteAll.message'),
      confirmLabel: t('settings.deleteAll.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await troopStore.getState().deleteAllData();
    files.deleteCachedFiles();
    shareClient?.deleteTokens();
    playConfirmHaptic();
    showToast({ message: t('settings.deleteAll.done') });
  }

  return (
    <MenuRow
      icon={Trash}
      iconTone="danger"
      titleTone="danger"
      title={t('settings.deleteAll.action')}
      detail={t('settings.deleteAll.description')}
      trailing={null}
      onPress={() => runAction(deleteAllData)}
    />
  );
}
