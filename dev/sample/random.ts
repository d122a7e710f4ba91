import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';
import { v4 as createUuidV4 } from 'uuid';

/** A seeded generator: equal seeds give equal sequences. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const getInteger = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    getInteger,
    createId: () =>
      createUuidV4({ random: Uint8Array.from({ length: 16 }, () => getInteger(0, 255)) }),
    getBoolean: (truePercentage: number) => getInteger(1, 100) <= truePercentage,
  };
}

export type Random = ReturnType<typeof createRandom>;
