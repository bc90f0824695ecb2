import { build } from 'esbuild';
import getPort from 'get-port';
import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { cp, mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AGGREGATION_SECRETS, PURCHASE_SECRETS } from '../../functions/src/releaseSettings';
import { LOOPBACK_HOST } from './loopbackServer';
import { resolveProjectPath } from './projectPaths';

/** The `demo-` prefix keeps the CLI from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-kontor';
const FUNCTIONS_REGION = 'europe-west3';

/** For a declared secret without a local value, the CLI would query Secret Manager. */
const PLACEHOLDER_SECRETS = Object.fromEntries(
  [...PURCHASE_SECRETS, ...AGGREGATION_SECRETS].map(name => [name, 'placeholder']),
);

export interface Emulator {
  port: number;
  /** Returns everything that the CLI and the functions have logged. */
  getOutput(): string;
  stop(): Promise<void>;
}

export interface FunctionsEmulator extends Emulator {
  /** The base URL of the functions. */
  url: string;
}

export interface FunctionsEmulatorOptions {
  /** The module that exports the functions, relative to the project directory. */
  entryPoint?: string;
  /** The functions' environment variables. */
  environment?: Record<string, string>;
}

async function reserveAddress(): Promise<{ host: string; port: number }> {
  return { host: LOOPBACK_HOST, port: await getPort({ host: LOOPBACK_HOST }) };
}

function formatEnvironmentFile(variables: Record<string, string>): string {
  return Object.entries(variables)
    .map(([name, value]) => `${name}=${JSON.stringify(value)}\n`)
    .join('');
}

/** By default the CLI contacts outside hosts. With this environment it uses only loopback. */
async function createOfflineEnvironment(
  directory: string,
  hubPort: number,
): Promise<NodeJS.ProcessEnv> {
  await mkdir(path.join(directory, 'configstore'));
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: directory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    VSCODE_WEBHOOK_PORT: String(hubPort),
  };
}

function waitUntilReady(
  cli: ChildProcessWithoutNullStreams,
  getOutput: () => string,
): Promise<void> {
  return new Promise((resolve, reject) => {
    cli.stdout.on('data', () => {
      if (getOutput().includes('Failed to load function definition')) {
        reject(new Error(`The emulator could not load the functions:\n${getOutput()}`));
      } else if (getOutput().includes('All emulators ready')) {
        resolve();
      }
    });
    cli.on('error', cause =>
      reject(new Error('Cannot run `firebase`; the README lists the prerequisites', { cause })),
    );
    cli.on('close', exitCode =>
      reject(new Error(`firebase exited with code ${exitCode}:\n${getOutput()}`)),
    );
  });
}

/** The only place that starts the Firebase CLI. `stop` deletes `directory`. */
async function startEmulator(
  name: 'functions' | 'firestore',
  directory: string,
  productConfig: object,
): Promise<Emulator> {
  const emulators = {
    ui: { enabled: false },
    hub: await reserveAddress(),
    logging: await reserveAddress(),
    eventarc: await reserveAddress(),
    tasks: await reserveAddress(),
    functions: await reserveAddress(),
    firestore: { ...(await reserveAddress()), websocketPort: (await reserveAddress()).port },
  };
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify({ [name]: productConfig, emulators }),
  );

  const cli = spawn(
    'firebase',
    ['emulators:start', '--only', name, '--project', EMULATOR_PROJECT_ID],
    {
      cwd: directory,
      env: await createOfflineEnvironment(directory, emulators.hub.port),
    },
  );
  const termination = new Promise(resolve => cli.on('close', resolve));
  let output = '';
  cli.stdout.on('data', chunk => (output += chunk));
  cli.stderr.on('data', chunk => (output += chunk));

  const emulator: Emulator = {
    port: emulators[name].port,
    getOutput: () => output,
    async stop() {
      cli.kill('SIGINT');
      await termination;
      await rm(directory, { recursive: true, force: true });
    },
  };
  try {
    await waitUntilReady(cli, emulator.getOutput);
  } catch (error) {
    await emulator.stop();
    throw error;
  }
  return emulator;
}

/** Each run has its own Firebase project directory and ports, so that several can run at once. */
function createRunDirectory(): Promise<string> {
  return mkdtemp(path.join(tmpdir(), 'kontor-emulator-'));
}

export async function startFunctionsEmulator({
  entryPoint = 'functions/src/index.ts',
  environment = {},
}: FunctionsEmulatorOptions): Promise<FunctionsEmulator> {
  const directory = await createRunDirectory();
  const resolveRunPath = (relativePath: string): string => path.join(directory, relativePath);
  await build({
    entryPoints: [resolveProjectPath(entryPoint)],
    outfile: resolveRunPath('functions/lib/index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
  });
  await cp(resolveProjectPath('functions/package.json'), resolveRunPath('functions/package.json'));
  await symlink(
    resolveProjectPath('functions/node_modules'),
    resolveRunPath('functions/node_modules'),
    'junction',
  );
  await writeFile(resolveRunPath('functions/.env.local'), formatEnvironmentFile(environment));
  await writeFile(
    resolveRunPath('functions/.secret.local'),
    formatEnvironmentFile(PLACEHOLDER_SECRETS),
  );

  const emulator = await startEmulator('functions', directory, { source: 'functions' });
  return {
    ...emulator,
    url: `http://${LOOPBACK_HOST}:${emulator.port}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}

export async function startFirestoreEmulator(): Promise<Emulator> {
  const directory = await createRunDirectory();
  await cp(resolveProjectPath('firestore.rules'), path.join(directory, 'firestore.rules'));
  return startEmulator('firestore', directory, { rules: 'firestore.rules' });
}
