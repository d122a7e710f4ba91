import { getAlternativeBadges, type MeritBadge } from '@/catalogue';
import { t } from '@/i18n';
import { formatAlternatives, joinDetails } from '@/i18n/formatters';

export function formatBadgeDetail(badge: MeritBadge): string {
  const alternatives = getAlternativeBadges(badge);
  return joinDetails(
    alternatives.length > 0 &&
      t('badges.alternatives', { names: formatAlternatives(alternatives) }),
    badge.formerName && t('badges.formerName', { name: badge.formerName }),
    !badge.active && t('badges.discontinued'),
  );
}
