import { z } from 'zod';
import rankData from './ranks.json';
import { createLookup } from './createLookup';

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

export const { get: getRank } = createLookup('rank', RANKS, (rank) => rank.code);
