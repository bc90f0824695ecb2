import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { resolveProjectPath } from '../dev/server/projectPaths';
import { buildReleaseBundle, listBundleSources, runCommand } from './releaseBundle';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'scripts', 'test'];

/** The hosts for which hermes-compiler ships a binary. */
const HERMESC_PATHS: Partial<Record<string, string>> = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
};

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<string, object | null> }>;
}

function checkAutolinking(): void {
  const { dependencies }: AutolinkingConfig = JSON.parse(runCommand('react-native', ['config']));
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    const missingPlatform = PLATFORMS.find(platform => !platforms[platform]);
    if (missingPlatform) {
      throw new Error(`${name} is not autolinked on ${missingPlatform}`);
    }
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries on both platforms`);
}

function checkCodegen(outputDirectory: string): void {
  runCommand('react-native', ['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);
  console.log('Codegen: passed');
}

function checkBundleSources(bundlePath: string): void {
  const sources = listBundleSources(bundlePath);
  const developmentModules = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      source.startsWith(resolveProjectPath(directory) + path.sep),
    ),
  );
  if (developmentModules.length > 0) {
    throw new Error(`The release bundle contains ${developmentModules.join(', ')}`);
  }
  console.log(`${path.basename(bundlePath)}: ${sources.length} modules, no development code`);
}

function compileBytecode(bundlePath: string): void {
  const host = `${process.platform}-${process.arch}`;
  const hermescPath = HERMESC_PATHS[host];
  if (!hermescPath) {
    console.warn(`${path.basename(bundlePath)}: not compiled, there is no hermesc for ${host}`);
    return;
  }
  runCommand(resolveProjectPath(`node_modules/hermes-compiler/hermesc/${hermescPath}`), [
    '-emit-binary',
    // As in a release build, which keeps the debug information out of the bytecode.
    '-O',
    '-output-source-map',
    '-w',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  const megabytes = (statSync(`${bundlePath}.hbc`).size / 2 ** 20).toFixed(1);
  console.log(`${path.basename(bundlePath)}: compiled to ${megabytes} MB of Hermes bytecode`);
}

function checkNative(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'kontor-native-'));
  try {
    checkAutolinking();
    checkCodegen(outputDirectory);
    for (const platform of PLATFORMS) {
      const bundlePath = buildReleaseBundle(platform, outputDirectory);
      checkBundleSources(bundlePath);
      compileBytecode(bundlePath);
    }
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

checkNative();
