import type { EagleSlot } from '@/catalogue';
import type { BadgeAward } from '@/domain/advancement/badgeProgress';
import type { RankAward } from '@/domain/advancement/rankProgress';
import { formatAlternatives, formatRankDate } from '@/formatting/advancement';
import { formatDate } from '@/formatting/dates';
import type { ReportRow } from '../report';

export function buildEarnedRankRow(award: RankAward): ReportRow {
  const { title, code } = award.rank;
  return { label: title, value: formatRankDate(award), rankCode: code, status: 'earned' };
}

export function buildEarnedBadgeRow({ badge, earnedOn }: BadgeAward): ReportRow {
  return { label: badge.name, value: formatDate(earnedOn), badgeId: badge.id, status: 'earned' };
}

export function buildUnfilledSlotRow({ badges }: EagleSlot): ReportRow {
  return { label: formatAlternatives(badges), badgeId: badges[0]?.id, status: 'required' };
}
