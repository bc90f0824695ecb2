// Usage: npm run fuzz [-- TARGET...]. Each target runs in a child process, so that a hang or an
// exhausted heap ends only that target.
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { FUZZ_TARGETS } from './targets';

const MAX_HEAP_MEGABYTES = 256;
const TARGET_TIMEOUT_MS = 10 * 60_000;

const allNames = Object.keys(FUZZ_TARGETS);
const requestedNames = process.argv.slice(2);

for (const name of requestedNames.length > 0 ? requestedNames : allNames) {
  if (!allNames.includes(name)) {
    throw new RangeError(`TARGET must be one of ${allNames.join(', ')}; received ${name}`);
  }
  const { status, signal } = spawnSync(
    process.execPath,
    [
      `--max-old-space-size=${MAX_HEAP_MEGABYTES}`,
      '--import=tsx',
      path.join(__dirname, 'fuzzTarget.ts'),
      name,
    ],
    { stdio: 'inherit', timeout: TARGET_TIMEOUT_MS, killSignal: 'SIGKILL' },
  );
  if (status !== 0) {
    console.error(`${name} ended with ${signal ?? `exit code ${status}`}`);
    process.exitCode = 1;
  }
}
