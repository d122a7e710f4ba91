import { z } from 'zod';
import { createLookup } from './createLookup';
import positionData from './positions.json';
import { rankCodeSchema } from './ranks';

const positionSchema = z.object({
  id: z.string(),
  title: z.string(),
  qualifyingRankCodes: z.array(rankCodeSchema),
});

export type Position = z.infer<typeof positionSchema>;

export const POSITIONS: readonly Position[] = z.array(positionSchema).parse(positionData);

export const { find: findPosition } = createLookup(
  'position',
  POSITIONS,
  (position) => position.id,
);
