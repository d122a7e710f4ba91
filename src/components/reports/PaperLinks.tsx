import { useNavigation } from '@react-navigation/native';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { t } from '@/i18n';
import { MenuRow } from '../ui/MenuRow';

export function AdvancementRecordLink({ scoutId, detail }: { scoutId: string; detail?: string }) {
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={FileBadge}
      iconTone="accent"
      title={t('papers.record.title')}
      detail={detail ?? t('papers.record.description')}
      onPress={() => navigation.navigate('AdvancementRecord', { scoutId })}
    />
  );
}

export function EagleWorksheetLink({ scoutId }: { scoutId: string }) {
  const navigation = useTabNavigation();
  return (
    <MenuRow
      icon={FilePenLine}
      iconTone="accent"
      title={t('papers.worksheet.title')}
      detail={t('papers.worksheet.description')}
      onPress={() => navigation.navigate('EagleWorksheet', { scoutId })}
    />
  );
}
