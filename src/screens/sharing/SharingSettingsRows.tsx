import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { useTabNavigation } from '@/hooks/useTabNavigation';
import { BackupRow } from './BackupRow';
import { DuplicateScoutsRow } from './DuplicateScoutsRow';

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
