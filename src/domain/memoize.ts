/**
 * Caches `compute` by the identity of its argument. Records are immutable, so a write invalidates
 * only the results of the scouts that it changed.
 */
export function memoizeByReference<Input extends object, Output extends object | string>(
  compute: (input: Input) => Output,
): (input: Input) => Output {
  const cache = new WeakMap<Input, Output>();
  return (input) => {
    let output = cache.get(input);
    if (output === undefined) {
      output = compute(input);
      cache.set(input, output);
    }
    return output;
  };
}
