import { RANKS, type Rank } from '@/catalogue';
import { findRankAward, getRankProgress, type RankProgress } from '../advancement/rankProgress';
import type { CalendarDate } from '../dates';
import { previewScoutRecords } from './mergeRows';
import { resolveGroup } from './planReconciliation';
import { getChoice } from './resolveRecord';
import type { Choices, Comparison, Difference, Side } from './types';

/** A null date means that the scout does not hold `rank` with that choice. */
export interface RankEffect {
  rank: Rank;
  localDate: CalendarDate | null;
  incomingDate: CalendarDate | null;
}

/**
 * Returns the highest rank whose award depends on the choice for `differences`, which belong to one
 * scout, or null for none.
 */
export function findRankEffect(
  differences: readonly Difference[],
  comparison: Comparison,
  choices: Choices,
): RankEffect | null {
  const requirementDifferences = differences.filter(
    ({ pair }) => pair.collectionName === 'requirementCompletions',
  );
  const group = comparison.groupByScoutId.get(requirementDifferences[0]?.pair.scoutId ?? '');
  if (!group) return null;

  const getProgress = (side: Side): RankProgress => {
    const groupChoices = new Map(
      [group.root, ...group.members]
        .flatMap((record) => record.differences)
        .map((difference) => [difference.key, getChoice(difference, choices) ?? 'local']),
    );
    for (const { key } of requirementDifferences) groupChoices.set(key, side);
    return getRankProgress(
      previewScoutRecords(
        comparison.troop,
        group.root.pair,
        resolveGroup(group, comparison, groupChoices),
      ),
    );
  };
  const localProgress = getProgress('local');
  const incomingProgress = getProgress('incoming');
  const effects = RANKS.map((rank) => ({
    rank,
    localDate: findRankAward(localProgress, rank.code)?.awardedOn ?? null,
    incomingDate: findRankAward(incomingProgress, rank.code)?.awardedOn ?? null,
  }));
  return effects.filter(({ localDate, incomingDate }) => localDate !== incomingDate).at(-1) ?? null;
}
