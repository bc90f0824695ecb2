import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import {
  buildArbitraryMutation,
  buildArbitraryRepetition,
  checkInput,
  FUZZ_SEED,
} from './mutations';
import { FUZZ_TARGETS } from './targets';

const BATCH_COUNT = 100;
const MUTATIONS_PER_BATCH = 1000;
const REPETITIONS_PER_BATCH = 10;
const REPETITION_LENGTH = 100_000;
const MAX_INPUT_CPU_MS = 2000;

function getCpuMs() {
  return process.cpuUsage().user / 1000;
}

function* generateInputs(samples) {
  const arbitraryMutation = buildArbitraryMutation(samples);
  const arbitraryRepetition = buildArbitraryRepetition(samples, REPETITION_LENGTH);
  for (let seed = FUZZ_SEED; seed < FUZZ_SEED + BATCH_COUNT; seed++) {
    yield* fc.sample(arbitraryMutation, { seed, numRuns: MUTATIONS_PER_BATCH });
    yield* fc.sample(arbitraryRepetition, { seed, numRuns: REPETITIONS_PER_BATCH });
  }
}

function saveInput(name, text) {
  const filePath = path.join(fs.mkdtempSync(path.join(os.tmpdir(), 'kontor-fuzz-')), name);
  fs.writeFileSync(filePath, text, 'latin1');
  return filePath;
}

/** Returns whether every input gave a value or a `KontorError` in time. */
async function fuzzTarget(name) {
  const { createSamples, parse } = FUZZ_TARGETS[name];
  const totals = { inputCount: 0, acceptedCount: 0, maxCpuMs: 0 };
  for (const text of generateInputs(await createSamples())) {
    const startCpuMs = getCpuMs();
    try {
      totals.inputCount++;
      totals.acceptedCount += Number(await checkInput(parse, text));
      totals.maxCpuMs = Math.max(totals.maxCpuMs, Math.round(getCpuMs() - startCpuMs));
      if (totals.maxCpuMs > MAX_INPUT_CPU_MS) {
        throw new Error(`input took ${totals.maxCpuMs} ms, the limit is ${MAX_INPUT_CPU_MS} ms`);
      }
    } catch (error) {
      console.error(`${name} failed on ${saveInput(name, text)}:`, error);
      return false;
    }
  }
  console.log(name, totals);
  return true;
}

fuzzTarget(process.argv[2]).then(hasPassed => (process.exitCode = hasPassed ? 0 : 1));
