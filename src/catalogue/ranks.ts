import { z } from 'zod';
import { createLookup } from './createLookup';
import rankData from './ranks.json';

export const rankCodeSchema = z.enum([
  'scout',
  'tenderfoot',
  'second_class',
  'first_class',
  'star',
  'life',
  'eagle',
]);

const rankSchema = z.object({ code: rankCodeSchema, order: z.int(), title: z.string() });

export type RankCode = z.infer<typeof rankCodeSchema>;
export type Rank = z.infer<typeof rankSchema>;

/** Ascending by `order`, which starts at 1. */
export const RANKS: readonly Rank[] = z.array(rankSchema).parse(rankData);
export const RANKS_DESCENDING: readonly Rank[] = [...RANKS].reverse();

export const { get: getRank } = createLookup('rank', RANKS, (rank) => rank.code);

export function findPreviousRank(rankCode: RankCode): Rank | undefined {
  return RANKS.find((rank) => rank.order === getRank(rankCode).order - 1);
}
