import Award from 'lucide-react-native/icons/award';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';

export function NoBadges() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Award}
      title={t('troop.charts.noBadgesTitle')}
      message={t('troop.charts.noBadgesMessage')}
    />
  );
}
