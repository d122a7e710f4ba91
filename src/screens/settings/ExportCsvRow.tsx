import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { useServices, useToday, useTroopStore } from '@/context/contexts';
import { createCompletionCsv } from '@/domain/advancement/completionCsv';
import { formatInstantDate } from '@/formatting/dates';
import { useAsyncAction } from '@/hooks/ui/useAsyncAction';
import { waitForRender } from '@/hooks/ui/waitForRender';
import { useSettings } from '@/hooks/useTroop';
import { t } from '@/i18n';

export function ExportCsvRow() {
  const { files } = useServices();
  const troopStore = useTroopStore();
  const today = useToday();
  const { lastExportAt } = useSettings();
  const { runAction, isBusy } = useAsyncAction();

  async function exportCsv() {
    await waitForRender();
    const { troop, commitPlan } = troopStore.getState();
    await files.shareFile({
      name: `trailmark-${today}.csv`,
      mimeType: 'text/csv',
      text: createCompletionCsv(troop),
    });
    await commitPlan((_troop, { now }) => ({ changes: {}, settings: { lastExportAt: now } }));
  }

  return (
    <MenuRow
      icon={FileSpreadsheet}
      title={t('settings.exportCsv.title')}
      detail={
        lastExportAt
          ? t('settings.exportCsv.last', { date: formatInstantDate(lastExportAt) })
          : t('settings.exportCsv.never')
      }
      isBusy={isBusy}
      onPress={() => runAction(exportCsv)}
    />
  );
}
