import { StatGrid } from '@/components/ui/StatGrid';
import type { Roster } from '@/domain/scouts/roster';
import { countAwards } from '@/domain/scouts/scoutGroups';
import { formatNumber } from '@/formatting/text';
import { t } from '@/i18n';

export function TroopTotals({ roster }: { roster: Roster }) {
  const { rankCount, badgeCount } = countAwards(roster);
  return (
    <StatGrid
      stats={[
        { label: t('troop.totals.scouts'), value: formatNumber(roster.length) },
        { label: t('troop.totals.ranks'), value: formatNumber(rankCount) },
        { label: t('troop.totals.badges'), value: formatNumber(badgeCount) },
      ]}
    />
  );
}
