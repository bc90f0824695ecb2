import fc from 'fast-check';
import { buildArbitraryMutation, checkInput, FUZZ_SEED } from './mutations';
import { FUZZ_TARGETS } from './targets';

describe.each(Object.entries(FUZZ_TARGETS))('the %s parser', (_name, { createSamples, parse }) => {
  let samples;

  const checkInputs = arbitraryText =>
    fc.assert(
      fc.asyncProperty(arbitraryText, async text => {
        await checkInput(parse, text);
      }),
      { seed: FUZZ_SEED, numRuns: 200 },
    );

  beforeAll(async () => {
    samples = await createSamples();
  });

  it('accepts its samples', async () => {
    for (const sample of samples) {
      expect([sample, await checkInput(parse, sample)]).toEqual([sample, true]);
    }
  });

  it('gives a value or a KontorError for arbitrary bytes', () =>
    checkInputs(fc.uint8Array({ size: 'medium' }).map(bytes => String.fromCharCode(...bytes))));

  it('gives a value or a KontorError for a mutated sample', () =>
    checkInputs(buildArbitraryMutation(samples)));
});
