import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import { v4 as createUuidV4 } from 'uuid';

/** A seeded generator: equal seeds give equal sequences. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const getInteger = (min: number, max: number) => uniformInt(generator, min, max);
  return {
    getInteger,
    createId: () =>
      createUuidV4({ random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)) }),
    getBoolean: (truePercentage: number) => getInteger(1, 100) <= truePercentage,
  };
}

export type Random = ReturnType<typeof createRandom>;
