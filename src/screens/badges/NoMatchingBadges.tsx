import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

export function NoMatchingBadges({ onClear }: { onClear: () => void }) {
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
