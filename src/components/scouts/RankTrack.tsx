import { StyleSheet, View } from 'react-native';
import { RANKS, type Rank } from '@/catalogue';
import { countNextRankRequirements, type RankProgress } from '@/domain/advancement/rankProgress';
import { ProgressTrack } from '../ui/ProgressBar';

function getCompletedFraction(progress: RankProgress, rank: Rank): number {
  if (rank !== progress.nextRank) return rank.order <= progress.awards.length ? 1 : 0;
  const { completedCount, totalCount } = countNextRankRequirements(progress);
  return completedCount / totalCount;
}

/** One segment per rank, filled up to the scout's progress. */
export function RankTrack({
  progress,
  isSmall = false,
}: {
  progress: RankProgress;
  isSmall?: boolean;
}) {
  return (
    <View aria-hidden style={[styles.track, isSmall && styles.smallTrack]}>
      {RANKS.map((rank) => (
        <ProgressTrack
          key={rank.code}
          fraction={getCompletedFraction(progress, rank)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 4 },
  smallTrack: { width: 68, gap: 2 },
  segment: { flex: 1, height: 10 },
});
