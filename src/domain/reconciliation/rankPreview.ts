import { findRequirement, getRank, getRankRequirements, type RankCode } from '@/catalogue';
import type { RankProgress } from '../advancement/rankProgress';
import type { TroopRecord } from '../records/collections';
import { getFieldValue } from '../records/fields';
import { previewScoutRecords } from './mergeRows';
import type { DefaultContext, RecordPair } from './types';

export function findRankCode({ collectionName, incoming }: RecordPair) {
  if (collectionName !== 'requirementCompletions') return undefined;
  return findRequirement(String(getFieldValue(incoming, 'requirementId')))?.rankCode;
}

export function previewCompletions(
  { troop, group }: DefaultContext,
  getRow: (pair: RecordPair) => TroopRecord,
) {
  const pairs = group.members.filter((pair) => pair.collectionName === 'requirementCompletions');
  return previewScoutRecords(
    troop,
    group.root,
    pairs.map((pair) => ({ pair, row: getRow(pair) })),
  );
}

/** Returns the last requirement of `rankCode` and of each higher rank, as far as they are earned. */
export function listLastRequirementIds({ awards }: RankProgress, rankCode: RankCode): string[] {
  return awards
    .slice(getRank(rankCode).order - 1)
    .flatMap(({ rank }) => getRankRequirements(rank.code).at(-1)?.id ?? []);
}
