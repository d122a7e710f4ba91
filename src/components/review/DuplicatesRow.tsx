import Merge from 'lucide-react-native/icons/merge';
import { listDuplicateSuggestions } from '@/domain/reconciliation/duplicateSuggestions';
import { useCreateFlowLink } from '@/hooks/useLinks';
import { useTroop } from '@/hooks/useTroop';
import { t } from '@/i18n';
import { MenuRow } from '../ui/MenuRow';

/** Links to the duplicate suggestions. With `isOptional`, it renders nothing while there are none. */
export function DuplicatesRow({ isOptional = false }: { isOptional?: boolean }) {
  const createLink = useCreateFlowLink();
  const count = listDuplicateSuggestions(useTroop()).length;
  if (count === 0 && isOptional) return null;
  return (
    <MenuRow
      icon={Merge}
      iconTone={count > 0 ? 'warning' : undefined}
      title={count > 0 ? t('duplicates.suggestionTitle') : t('duplicates.title')}
      detail={count > 0 ? t('duplicates.count', { count }) : t('duplicates.description')}
      onPress={createLink('Duplicates')}
    />
  );
}
