import type { EagleSlot } from '@/catalogue';
import type { BadgeAward } from '@/domain/advancement/badgeProgress';
import { formatAlternatives } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import type { ReportRow } from '../report';

export function buildEarnedBadgeRow({ badge, earnedOn }: BadgeAward): ReportRow {
  return { label: badge.name, value: formatDate(earnedOn), badgeId: badge.id, status: 'earned' };
}

export function buildUnfilledSlotRow({ badges }: EagleSlot): ReportRow {
  return { label: formatAlternatives(badges), badgeId: badges[0]?.id, status: 'required' };
}
