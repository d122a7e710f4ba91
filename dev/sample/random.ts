import { mersenne, unsafeUniformIntDistribution } from 'pure-rand';

/** A seeded generator: equal seeds give equal sequences. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);
  const getInteger = (min: number, max: number) =>
    unsafeUniformIntDistribution(min, max, generator);
  return {
    getInteger,
    getBoolean: (truePercentage: number) => getInteger(1, 100) <= truePercentage,
  };
}

export type Random = ReturnType<typeof createRandom>;
