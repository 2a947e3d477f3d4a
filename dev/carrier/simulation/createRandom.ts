import {createHash} from 'node:crypto';

/** Returns a generator of reproducible numbers in [0, 1). */
export function createRandom(seed: number | string): () => number {
  let drawCount = 0;
  return () =>
    createHash('sha256').update(`${seed}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}
