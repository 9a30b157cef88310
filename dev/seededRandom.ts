const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a Park-Miller generator of numbers in [0, 1), so that generated data repeats from run to run. */
export function createSeededRandom(seed = 20270113): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
