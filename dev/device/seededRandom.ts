import type {Random} from '../../src/shared/device';

const MODULUS = 2 ** 32;

/** A 32-bit Weyl sequence with an integer hash, so that adjacent seeds give unrelated output. */
export function createSeededRandom(seed: number): Random {
  /* eslint-disable no-bitwise */
  let state = seed >>> 0;
  return () => {
    state = (state + 0x9e3779b9) >>> 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    return ((hash ^ (hash >>> 16)) >>> 0) / MODULUS;
  };
  /* eslint-enable no-bitwise */
}
