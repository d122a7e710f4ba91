import { memo } from 'react';
import { StatGrid } from '@/components/ui/StatGrid';
import { countAwards } from '@/domain/scouts/scoutGroups';
import { formatTotal } from '@/formatting/totals';
import { useActiveRoster } from '@/hooks/useTroop';

export function TroopTotals() {
  const roster = useActiveRoster();
  return <TotalsGrid scoutCount={roster.length} {...countAwards(roster)} />;
}

const TotalsGrid = memo(function TotalsGrid({
  scoutCount,
  rankCount,
  badgeCount,
}: Record<'scoutCount' | 'rankCount' | 'badgeCount', number>) {
  return (
    <StatGrid
      stats={[
        formatTotal('scoutCount', scoutCount),
        formatTotal('earnedRankCount', rankCount),
        formatTotal('earnedBadgeCount', badgeCount),
      ]}
    />
  );
});
