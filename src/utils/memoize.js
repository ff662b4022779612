/** Caches `compute(input)` for as long as the object `input` lives. */
export function memoizeByIdentity(compute) {
  const resultsByInput = new WeakMap();
  return (input) => {
    if (!resultsByInput.has(input)) resultsByInput.set(input, compute(input));
    return resultsByInput.get(input);
  };
}
