import fc from 'fast-check';

const SEED = 20270108;

/** Checks a fast-check `property` with a fixed seed, so that every run tests the same cases. */
export function assertProperty(property, runCount = 200) {
  return fc.assert(property, {seed: SEED, numRuns: runCount});
}
