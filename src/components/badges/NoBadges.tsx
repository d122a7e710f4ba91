import Award from 'lucide-react-native/icons/award';
import { t } from '@/i18n';
import { EmptyState } from '../ui/EmptyState';

export function NoBadges() {
  return (
    <EmptyState
      icon={Award}
      title={t('troop.charts.noBadgesTitle')}
      message={t('troop.charts.noBadgesMessage')}
    />
  );
}
