import { RANKS, type Rank } from '@/catalogue';
import { countNextRankRequirements, type RankProgress } from '@/domain/advancement/rankProgress';
import { SegmentedTrack } from '../ui/SegmentedTrack';

function getCompletedFraction(progress: RankProgress, rank: Rank): number {
  if (rank !== progress.nextRank) return rank.order <= progress.awards.length ? 1 : 0;
  const { completedCount, totalCount } = countNextRankRequirements(progress);
  return completedCount / totalCount;
}

/** One segment per rank, filled up to the scout's progress. */
export function RankTrack({ progress, isSmall }: { progress: RankProgress; isSmall?: boolean }) {
  const fractions = RANKS.map((rank) => getCompletedFraction(progress, rank));
  return <SegmentedTrack fractions={fractions} isSmall={isSmall} />;
}
