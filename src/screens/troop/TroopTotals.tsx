import { StatGrid } from '@/components/ui/StatGrid';
import { countAwards } from '@/domain/scouts/scoutGroups';
import { formatTotal } from '@/formatting/totals';
import { useActiveRoster } from '@/hooks/useTroop';

export function TroopTotals() {
  const roster = useActiveRoster();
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
