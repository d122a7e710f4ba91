import { RANKS, type Rank } from '@/catalogue';
import {
  findRankAward,
  findRankDate,
  getRankProgress,
  type RankProgress,
} from '../advancement/rankProgress';
import { getFieldValue } from '../records/fields';
import { findCanonicalScout } from '../records/troop';
import { previewScoutRecords } from './mergeRows';
import { resolveGroup } from './planReconciliation';
import { getChoice } from './resolveRecord';
import { separateSides } from './separateSides';
import {
  getDifferenceKey,
  type Choice,
  type Choices,
  type ComparedRecord,
  type Comparison,
  type Difference,
  type RecordGroup,
} from './types';

/** A choice decides whether the scout holds `rank` at all, or only its date. */
export interface RankEffect {
  rank: Rank;
  type: 'award' | 'date';
  /** Set when the rank is not that of the difference's own scout. */
  scoutId?: string;
}

type ChoiceGetter = (difference: Difference) => Choice | null;

const isRequirement = ({ pair }: Difference) => pair.collectionName === 'requirementCompletions';

function previewProgress(
  group: RecordGroup<ComparedRecord>,
  comparison: Comparison,
  getGroupChoice: ChoiceGetter,
): RankProgress {
  const { root } = group;
  const members = group.members.filter(
    ({ pair }) => pair.collectionName === 'requirementCompletions',
  );
  const choices = new Map(
    [root, ...members]
      .flatMap((record) => record.differences)
      .map((difference) => [difference.key, getGroupChoice(difference) ?? 'local']),
  );
  const resolvedPairs = resolveGroup({ root, members }, comparison, choices);
  return getRankProgress(previewScoutRecords(comparison.separatedTroop, root.pair, resolvedPairs));
}

/** Returns the highest of `ranks` in which the two differ. */
function findChangedRank(
  first: RankProgress,
  second: RankProgress,
  ranks: readonly Rank[] = RANKS,
): RankEffect | null {
  for (const rank of [...ranks].reverse()) {
    if (!findRankAward(first, rank.code) !== !findRankAward(second, rank.code))
      return { rank, type: 'award' };
    if (findRankDate(first, rank.code) !== findRankDate(second, rank.code))
      return { rank, type: 'date' };
  }
  return null;
}

/** Compares the two sides of `differences`, which belong to one scout. */
function compareSides(
  differences: readonly Difference[],
  comparison: Comparison,
  getOtherChoice: ChoiceGetter,
): RankEffect | null {
  const requirementDifferences = new Set(differences.filter(isRequirement));
  const group = comparison.groupByScoutId.get(differences[0]?.pair.scoutId ?? '');
  if (!group || requirementDifferences.size === 0) return null;
  const previewSide = (side: Choice) =>
    previewProgress(group, comparison, (difference) =>
      requirementDifferences.has(difference) ? side : getOtherChoice(difference),
    );
  return findChangedRank(previewSide('local'), previewSide('incoming'));
}

/** Returns a rank that one of two scouts holds here, and that the source's merge of them changes. */
function findDuplicateMergeEffect(
  { pair }: Difference,
  comparison: Comparison,
  getOtherChoice: ChoiceGetter,
): RankEffect | null {
  const canonicalId = String(getFieldValue(pair.incoming, 'mergedIntoId'));
  const group = comparison.groupByScoutId.get(canonicalId);
  if (!group?.root.pair.isCombined) return null;
  const mergedProgress = previewProgress(group, comparison, getOtherChoice);
  const effects = [canonicalId, pair.key]
    .flatMap((id) => comparison.separatedTroop.recordsByScoutId.get(id) ?? [])
    .map(getRankProgress)
    .flatMap((progress) => {
      const earnedRanks = progress.awards.map(({ rank }) => rank);
      return findChangedRank(progress, mergedProgress, earnedRanks) ?? [];
    });
  return effects[0] ?? null;
}

/** Returns a rank that the canonical scout holds here only with the records of a separated duplicate. */
function findSeparationEffect(
  { pair }: Difference,
  { troop, source }: Comparison,
): RankEffect | null {
  const scoutId = findCanonicalScout(troop, pair.key)?.scout.id ?? '';
  const choices = new Map([[getDifferenceKey(pair.key, 'deleted'), 'incoming' as const]]);
  const [merged, separated] = [troop, separateSides(troop, source, choices).separatedTroop].map(
    ({ recordsByScoutId }) => recordsByScoutId.get(scoutId),
  );
  const effect =
    merged && separated && findChangedRank(getRankProgress(merged), getRankProgress(separated));
  return effect ? { ...effect, scoutId } : null;
}

/** Returns the highest rank that depends on the choice for `difference`, or null for none. */
export function findRankEffect(
  difference: Difference,
  comparison: Comparison,
  choices: Choices,
): RankEffect | null {
  const getCurrentChoice: ChoiceGetter = (other) => getChoice(other, choices);
  if (difference.reason === 'mergedDuplicate')
    return findDuplicateMergeEffect(difference, comparison, getCurrentChoice);
  if (difference.reason === 'separatedDuplicate')
    return findSeparationEffect(difference, comparison);
  // Two accepted changes that each move a rank would otherwise hide each other's effect.
  const refuseOtherChanges: ChoiceGetter = (other) =>
    isRequirement(other) && other.operation !== 'add' ? 'local' : getCurrentChoice(other);
  return (
    compareSides([difference], comparison, getCurrentChoice) ??
    compareSides([difference], comparison, refuseOtherChanges)
  );
}

/** Returns the highest rank that one scout gains from `additions`. */
export function findEarnedRank(
  additions: readonly Difference[],
  comparison: Comparison,
  choices: Choices,
): Rank | null {
  const effect = compareSides(additions, comparison, (other) => getChoice(other, choices));
  return effect?.type === 'award' ? effect.rank : null;
}
