import type { EagleSlot } from '@/catalogue';
import type { BadgeAward } from '@/domain/advancement/badgeProgress';
import type { ReportRow } from '@/domain/reports/report';
import { formatAlternatives, formatDate } from '@/i18n/formatters';

export function buildEarnedBadgeRow({ badge, earnedOn }: BadgeAward): ReportRow {
  return { label: badge.name, value: formatDate(earnedOn), badgeId: badge.id, status: 'earned' };
}

export function buildOpenSlotRow({ badges }: EagleSlot): ReportRow {
  return { label: formatAlternatives(badges), badgeId: badges[0]?.id, status: 'required' };
}
