/** Numbers from 0 to 1 that are the same on every run (the Park-Miller generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  const multiplier = 48271;
  // Small seeds would all start near 0, so they are spread over the range first.
  let state = 1 + (((seed + 1) * 1_327_217_885) % (modulus - 1));
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}
