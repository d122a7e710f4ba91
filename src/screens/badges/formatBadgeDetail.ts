import { getAlternativeBadges, type MeritBadge } from '@/catalogue';
import { formatAlternatives } from '@/formatting/advancement';
import { joinDetails } from '@/formatting/text';
import { t } from '@/i18n';

export function formatBadgeDetail(badge: MeritBadge): string {
  const alternatives = getAlternativeBadges(badge);
  return joinDetails(
    alternatives.length > 0 &&
      t('badges.alternatives', { names: formatAlternatives(alternatives) }),
    badge.formerName && t('badges.formerName', { name: badge.formerName }),
    !badge.active && t('badges.discontinued'),
  );
}
