import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { useServices, useToday, useTroopStore } from '@/context/contexts';
import { createCompletionCsv } from '@/domain/reports/completionCsv';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSettings } from '@/hooks/useTroop';
import { waitForRender } from '@/hooks/waitForRender';
import { formatInstantDate } from '@/i18n/formatters';

export function ExportCsvRow() {
  const { t } = useTranslation();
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
