import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

export function NoMatchingBadges({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('badges.noMatchTitle')}
      message={t('badges.noMatchMessage')}
    >
      <Button label={t('badges.showAll')} onPress={onClear} />
    </EmptyState>
  );
}
