import { StatGrid } from '@/components/ui/StatGrid';
import type { Roster } from '@/domain/scouts/roster';
import { countAwards } from '@/domain/scouts/scoutGroups';
import { formatTotal } from '@/formatting/totals';

export function TroopTotals({ roster }: { roster: Roster }) {
  const { rankCount, badgeCount } = countAwards(roster);
  return (
    <StatGrid
      stats={[
        formatTotal('scoutCount', roster.length),
        formatTotal('earnedRankCount', rankCount),
        formatTotal('earnedBadgeCount', badgeCount),
      ]}
    />
  );
}
