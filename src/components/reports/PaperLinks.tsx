import FileBadge from 'lucide-react-native/icons/file-badge';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useCreateFlowLink, useCreateLink } from '@/hooks/useLinks';
import { t } from '@/i18n';
import { MenuRow } from '../ui/MenuRow';

export function AdvancementRecordLink({ scoutId, detail }: { scoutId: string; detail?: string }) {
  const createLink = useCreateFlowLink();
  return (
    <MenuRow
      icon={FileBadge}
      iconTone="accent"
      title={t('papers.record.title')}
      detail={detail ?? t('papers.record.description')}
      onPress={createLink('AdvancementRecord', { scoutId })}
    />
  );
}

export function EagleWorksheetLink({ scoutId }: { scoutId: string }) {
  const createLink = useCreateLink();
  return (
    <MenuRow
      icon={FilePenLine}
      iconTone="accent"
      title={t('papers.worksheet.title')}
      detail={t('papers.worksheet.description')}
      onPress={createLink('EagleWorksheet', { scoutId })}
    />
  );
}
