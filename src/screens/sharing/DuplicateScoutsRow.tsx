import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/ui/MenuRow';
import { listDuplicatePairs } from '@/domain/sharing/duplicateScouts';
import { useTroop } from '@/hooks/useTroop';

/** Renders nothing while no pair is suggested. */
export function DuplicateScoutsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pairCount = listDuplicatePairs(useTroop()).length;
  if (pairCount === 0) return null;
  return (
    <MenuRow
      icon={Merge}
      iconTone="warning"
      title={t('sharing.duplicates.title')}
      detail={t('sharing.duplicates.count', { count: pairCount })}
      onPress={() => navigation.navigate('DuplicateScouts')}
    />
  );
}
