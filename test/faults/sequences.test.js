import fc from 'fast-check';
import {STEPS, runSequence} from './sequences/runSequence';

const RUN_COUNT = Number(process.env.FAULTS_RUN_COUNT ?? 25);
const SEED = Number(process.env.FAULTS_SEED ?? 1);
const MAX_RUN_DURATION_MS = 30_000;

const stepName = fc.oneof(
  ...Object.entries(STEPS).map(([name, [weight]]) => ({
    weight,
    arbitrary: fc.constant(name),
  })),
);

// Most steps act on the first case, so that they build on each other.
const caseIndex = fc.constantFrom(0, 0, 0, 1);
const choice = fc.nat({max: 9999});
const sequence = fc.array(fc.tuple(stepName, caseIndex, choice), {
  maxLength: 60,
  size: 'max',
});

test(
  'no sequence of actions and faults loses, repeats or revives evidence',
  async () => {
    await expect(
      fc.assert(fc.asyncProperty(sequence, runSequence), {
        numRuns: RUN_COUNT,
        seed: SEED,
        unbiased: true,
        includeErrorInReport: true,
      }),
    ).resolves.toBeUndefined();
  },
  RUN_COUNT * MAX_RUN_DURATION_MS,
);
