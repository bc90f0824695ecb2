import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../dev/server/projectPaths';

export function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

/** Returns the path of the bundle. */
export function buildReleaseBundle(platform: string, outputDirectory: string): string {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

export function listBundleSources(bundlePath: string): string[] {
  return JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
}
